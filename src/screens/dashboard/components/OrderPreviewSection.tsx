import type {OrderSummary} from '@gallihaat/models/order';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {OrderCard} from '../../../components/orders/OrderCard';
import type {PaginatedQuery} from '../../../components/PaginatedList';
import {SectionTitle} from '../../../components/SectionTitle';
import {usePageItems} from '../../../hooks/usePageItems';

interface OrderPreviewSectionProps {
  title: string;
  query: PaginatedQuery<OrderSummary>;
  onViewAll: () => void;
}

/** The first page of `query`. Nothing renders while that page is empty. */
export function OrderPreviewSection({
  title,
  query,
  onViewAll,
}: OrderPreviewSectionProps): React.JSX.Element | null {
  const {t} = useTranslation('dashboard');
  const orders = usePageItems(query) ?? [];
  if (orders.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={title} />
      {orders.map(order => (
        <OrderCard key={order.id} order={order} role="seller" />
      ))}
      {query.hasNextPage && (
        <AppButton variant="secondary" label={t('viewAllOrders')} onPress={onViewAll} />
      )}
    </>
  );
}
