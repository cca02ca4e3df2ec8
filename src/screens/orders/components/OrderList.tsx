import type {OrderFilter} from '@gallihaat/models/order';
import type {ReactElement} from 'react';
import {OrderCard} from '../../../components/orders/OrderCard';
import {PaginatedList} from '../../../components/PaginatedList';
import {useListOrdersInfiniteQuery} from '../../../services/ordersApi';

interface OrderListProps {
  filter: OrderFilter;
  emptyState: ReactElement;
}

export function OrderList({filter, emptyState}: OrderListProps): React.JSX.Element {
  const ordersQuery = useListOrdersInfiniteQuery(filter);
  return (
    <PaginatedList
      query={ordersQuery}
      keyExtractor={order => order.id}
      renderItem={({item}) => <OrderCard order={item} role={filter.role} />}
      emptyState={emptyState}
    />
  );
}
