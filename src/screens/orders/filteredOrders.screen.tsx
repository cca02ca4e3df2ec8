import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import type {StackScreenProps} from '../../navigations/routeTypes';
import {NoOrders} from './components/NoOrders';
import {OrderList} from './components/OrderList';
import {ORDER_FILTERS} from './orderFilters';

export function FilteredOrdersScreen({
  navigation,
  route,
}: StackScreenProps<'FilteredOrders'>): React.JSX.Element {
  const {t} = useTranslation(['orders', 'common']);
  const {filterName} = route.params;

  return (
    <Screen title={t('common:tabs.Orders')} subtitle={t(`filters.${filterName}`)}>
      <OrderList
        filter={{role: 'seller', ...ORDER_FILTERS[filterName]}}
        emptyState={
          <NoOrders scope="filter" onPress={() => navigation.popTo('Tabs', {screen: 'Orders'})} />
        }
      />
    </Screen>
  );
}
