import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import type {StackScreenProps} from '../../navigations/routeTypes';
import {NoOrders} from './components/NoOrders';
import {OrderList} from './components/OrderList';

export function StoreOrdersScreen({
  navigation,
  route,
}: StackScreenProps<'StoreOrders'>): React.JSX.Element {
  const {t} = useTranslation('orders');
  const {storeId, storeName} = route.params;

  return (
    <Screen title={storeName} subtitle={t('list.storeSubtitle')}>
      <OrderList
        filter={{role: 'buyer', storeId}}
        emptyState={
          <NoOrders scope="store" onPress={() => navigation.navigate('Storefront', {storeId})} />
        }
      />
    </Screen>
  );
}
