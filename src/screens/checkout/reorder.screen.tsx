import {useTranslation} from 'react-i18next';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import type {StackScreenProps} from '../../navigations/routeTypes';
import {useGetOrderQuery} from '../../services/ordersApi';
import {ReorderReview} from './components/ReorderReview';

export function ReorderScreen({navigation, route}: StackScreenProps<'Reorder'>): React.JSX.Element {
  const {t} = useTranslation('checkout');
  const orderQuery = useGetOrderQuery(route.params.orderId);

  return (
    <Screen title={t('reorder.title')} subtitle={orderQuery.currentData?.storeName}>
      <QueryView query={orderQuery}>
        {order => (
          <ReorderReview
            order={order}
            onAdded={() => navigation.replace('Cart', {storeId: order.storeId})}
          />
        )}
      </QueryView>
    </Screen>
  );
}
