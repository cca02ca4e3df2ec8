import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {AlertBanner} from '../../../components/AlertBanner';
import {useShowToast} from '../../../context/toastContext';
import {orderPlaced, selectPendingOrders, type PendingOrder} from '../../../features/cartsSlice';
import {useAppDispatch, useAppSelector} from '../../../hooks/reduxHooks';
import {useGetOrderQuery} from '../../../services/ordersApi';
import {useGetStoreQuery} from '../../../services/storesApi';

/** Only looks the order up. Sending it again is left to the cart, which can show a refusal. */
function PendingOrderBanner({input}: Pick<PendingOrder, 'input'>): React.JSX.Element {
  const {t} = useTranslation('checkout');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const {currentData: store} = useGetStoreQuery(input.storeId);
  const {currentData: order} = useGetOrderQuery(input.id);

  useEffect(() => {
    if (order) {
      dispatch(orderPlaced(order));
      showToast({
        tone: 'success',
        message: t('placed', {storeName: order.storeName}),
        onPress: () => navigation.navigate('OrderDetail', {orderId: order.id}),
      });
    }
  }, [dispatch, navigation, order, showToast, t]);

  return (
    <View className="border-t border-border bg-surface px-3 py-2">
      <AlertBanner
        tone="warning"
        icon="progress-clock"
        title={store?.name}
        message={t('pending.unconfirmed')}
        action={{
          label: t('pending.check'),
          onPress: () => navigation.navigate('Cart', {storeId: input.storeId}),
        }}
      />
    </View>
  );
}

/** One banner for each order that the server has not answered, also after a restart. */
export function PendingOrderBanners(): React.JSX.Element[] {
  const pendingOrders = useAppSelector(selectPendingOrders, shallowEqual);
  // Every order is pending while the cart sends it, which needs no lookup from the screens below.
  const isFocused = useIsFocused();
  return isFocused
    ? pendingOrders.map(({input}) => <PendingOrderBanner key={input.id} input={input} />)
    : [];
}
