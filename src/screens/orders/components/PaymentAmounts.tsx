import type {OrderDetail} from '@gallihaat/models/order';
import {getAmountDueMinor} from '@gallihaat/models/orderPayment';
import {useTranslation} from 'react-i18next';
import {AmountRow} from '../../../components/AmountRow';
import {AppText} from '../../../components/AppText';

/** What the buyer claimed or the seller confirmed. */
export function PaidAmount({order}: {order: OrderDetail}): React.JSX.Element | null {
  const {t} = useTranslation('orders');
  if (order.paymentStatus === 'claimed') {
    return (
      <>
        <AmountRow label={t('payment.claimedAmount')} amountMinor={order.paidMinor} />
        <AppText variant="secondary" tone="muted">
          {t(`payment.claimHint.${order.role}`)}
        </AppText>
      </>
    );
  }
  return order.paidMinor > 0 ? (
    <AmountRow label={t('payment.receivedAmount')} amountMinor={order.paidMinor} />
  ) : null;
}

/** The difference between what is payable and what was paid, which both parties see. */
export function PaymentDifference({order}: {order: OrderDetail}): React.JSX.Element | null {
  const {t} = useTranslation('orders');
  const dueMinor = getAmountDueMinor(order);

  if (dueMinor < 0) {
    return (
      <AmountRow
        isEmphasized
        tone="danger"
        label={t('payment.excessAmount')}
        amountMinor={-dueMinor}
      />
    );
  }
  if (order.hasLedgerCredit) {
    const label = t(
      order.isLedgerCreditReversed ? 'payment.reversedAmount' : 'payment.ledgerAmount',
    );
    return dueMinor > 0 ? <AmountRow label={label} amountMinor={dueMinor} /> : null;
  }
  if (order.paymentMethod === 'khata' && ['placed', 'priced'].includes(order.state)) {
    return <AppText tone="muted">{t('payment.ledgerPending')}</AppText>;
  }
  // Until something is paid or the order is completed, the amount due equals totalMinor.
  if (dueMinor > 0 && (order.paidMinor > 0 || order.state === 'completed')) {
    return (
      <AmountRow
        isEmphasized
        tone="warning"
        label={t('payment.dueAmount')}
        amountMinor={dueMinor}
      />
    );
  }
  return null;
}
