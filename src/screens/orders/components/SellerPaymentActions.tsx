import {formatMoney} from '@gallihaat/models/money';
import type {OrderDetail} from '@gallihaat/models/order';
import {getAmountDueMinor, listPaymentActions} from '@gallihaat/models/orderPayment';
import {getDueUpiPayment} from '@gallihaat/models/upi';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {OrderActionButton} from './OrderActionButton';
import {ConfirmedActionButton} from './ConfirmedActionButton';
import {PaymentQrSheet} from './PaymentQrSheet';
import {ReceivedAmountSheet} from './ReceivedAmountSheet';
import {SheetButton} from './SheetButton';

export function SellerPaymentActions({order}: {order: OrderDetail}): React.JSX.Element {
  const {t} = useTranslation('orders');
  const {paidMinor} = order;
  const actions = listPaymentActions(order);
  const dueMinor = getAmountDueMinor(order);
  const isClaimed = order.paymentStatus === 'claimed';
  // What remains to collect is unknown until the claim is answered.
  const upiPayment = isClaimed ? null : getDueUpiPayment(order);
  // A UPI payment can arrive after the order was cancelled; cash cannot.
  const canHavePayment = dueMinor > 0 || paidMinor > 0 || order.paymentMethod === 'upi';

  return (
    <>
      {actions.includes('confirm') && isClaimed && (
        <OrderActionButton
          order={order}
          input={{action: 'confirm', paidMinor}}
          variant="success"
          icon="check"
          label={t('actions.confirm', {amount: formatMoney(paidMinor)})}
        />
      )}
      {actions.includes('refund') && (
        <ConfirmedActionButton
          order={order}
          action="refund"
          variant="primary"
          amountMinor={-dueMinor}
        />
      )}
      {actions.includes('charge_to_ledger') && (
        <ConfirmedActionButton
          order={order}
          action="charge_to_ledger"
          variant="primary"
          amountMinor={dueMinor}
        />
      )}
      {actions.includes('confirm') && canHavePayment && (
        <View className="flex-row flex-wrap gap-2">
          <SheetButton
            variant="secondary"
            label={t(paidMinor > 0 ? 'actions.correctAmount' : 'actions.recordPayment')}
            className="grow">
            {closeSheet => <ReceivedAmountSheet order={order} onClose={closeSheet} />}
          </SheetButton>
          {actions.includes('dispute') && paidMinor > 0 && (
            <ConfirmedActionButton
              order={order}
              action="dispute"
              variant="danger"
              amountMinor={paidMinor}
              className="grow"
            />
          )}
          {upiPayment && (
            <SheetButton
              variant="secondary"
              label={t('actions.showQrCode')}
              requiresNetwork={false}
              className="grow">
              {closeSheet => (
                <PaymentQrSheet order={order} payment={upiPayment} onClose={closeSheet} />
              )}
            </SheetButton>
          )}
        </View>
      )}
    </>
  );
}
