import {formatMoney} from '@gallihaat/models/money';
import {isAwaitingPrices, type OrderDetail, type TransitionAction} from '@gallihaat/models/order';
import {getAmountDueMinor} from '@gallihaat/models/orderPayment';
import {useTranslation} from 'react-i18next';
import {AlertBanner} from '../../../components/AlertBanner';
import {OrderActionButton} from './OrderActionButton';
import {CompletionSheet} from './CompletionSheet';
import {ConfirmedActionButton} from './ConfirmedActionButton';
import {DispatchSheet} from './DispatchSheet';
import {PricingSheet} from './PricingSheet';
import {SheetButton} from './SheetButton';

/** What ending `order` without a sale does to money that was already paid or owed. */
function ReversalNotice({order}: {order: OrderDetail}): React.JSX.Element | null {
  const {t} = useTranslation('orders');
  if (order.hasLedgerCredit && !order.isLedgerCreditReversed) {
    const amount = formatMoney(order.totalMinor);
    return <AlertBanner tone="accent" message={t('confirmations.reversalNote', {amount})} />;
  }
  if (order.paidMinor > 0) {
    const amount = formatMoney(order.paidMinor);
    return <AlertBanner tone="warning" message={t('confirmations.refundNote', {amount})} />;
  }
  return null;
}

function isPaymentOutstanding(order: OrderDetail): boolean {
  return (
    order.paymentMethod !== 'khata' &&
    (order.paymentStatus === 'claimed' || getAmountDueMinor(order) > 0)
  );
}

interface TransitionButtonProps {
  order: OrderDetail;
  action: TransitionAction;
  variant: 'primary' | 'secondary';
}

/** The control for `action`: a button, with a sheet when the action needs input or confirmation. */
export function TransitionButton({
  order,
  action,
  variant,
}: TransitionButtonProps): React.JSX.Element {
  const {t} = useTranslation('orders');
  const labelKey = action === 'set_prices' && !isAwaitingPrices(order) ? 'changePrices' : action;
  const buttonProps = {
    variant,
    label: t(`actions.${labelKey}`, {amount: formatMoney(order.totalMinor)}),
  };

  switch (action) {
    case 'accept':
    case 'mark_ready':
      return <OrderActionButton order={order} input={{action}} {...buttonProps} />;
    case 'confirm_prices': {
      const input = {action, expectedTotalMinor: order.totalMinor};
      return <OrderActionButton order={order} input={input} {...buttonProps} />;
    }
    case 'set_prices':
      return (
        <SheetButton {...buttonProps}>
          {closeSheet => <PricingSheet order={order} onClose={closeSheet} />}
        </SheetButton>
      );
    case 'dispatch':
      return (
        <SheetButton {...buttonProps}>
          {closeSheet => <DispatchSheet order={order} onClose={closeSheet} />}
        </SheetButton>
      );
    case 'complete':
      return isPaymentOutstanding(order) ? (
        <SheetButton {...buttonProps}>
          {closeSheet => <CompletionSheet order={order} onClose={closeSheet} />}
        </SheetButton>
      ) : (
        <OrderActionButton order={order} input={{action}} {...buttonProps} />
      );
    case 'mark_returned':
    case 'reject':
    case 'cancel':
      return (
        <ConfirmedActionButton order={order} action={action} variant="danger">
          <ReversalNotice order={order} />
        </ConfirmedActionButton>
      );
  }
}
