import {isCourierOrder, type OrderSummary} from '@gallihaat/models/order';
import {useTranslation} from 'react-i18next';
import type {StatusTone} from '../../utils/theme';
import {StatusBadge} from '../StatusBadge';
import {getPaymentSummary, STATE_STYLES, type PaymentSummary} from './orderStatus';

const PAYMENT_TONES: Record<PaymentSummary, StatusTone> = {
  unpaid: 'foreground',
  claimed: 'warning',
  paid: 'success',
  partlyPaid: 'warning',
  refundDue: 'danger',
  khata: 'accent',
  nothingDue: 'foreground',
};

export function StateBadge({order}: {order: OrderSummary}): React.JSX.Element {
  const {t} = useTranslation('orders');
  return <StatusBadge label={t(`states.${order.state}`)} {...STATE_STYLES[order.state]} />;
}

export function PaymentBadge({order}: {order: OrderSummary}): React.JSX.Element {
  const {t} = useTranslation('orders');
  const summary = getPaymentSummary(order);
  return <StatusBadge label={t(`payment.badges.${summary}`)} tone={PAYMENT_TONES[summary]} />;
}

export function FulfilmentBadge({order}: {order: OrderSummary}): React.JSX.Element {
  const {t} = useTranslation('terms');
  const fulfilment = isCourierOrder(order) ? 'courier' : order.fulfilment;
  return <StatusBadge label={t(`fulfilments.${fulfilment}`)} tone="foreground" />;
}
