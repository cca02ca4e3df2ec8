import {formatMoney} from '@gallihaat/models/money';
import type {OrderDetail} from '@gallihaat/models/order';
import {getAmountDueMinor, listPaymentActions} from '@gallihaat/models/orderPayment';
import {useTranslation} from 'react-i18next';
import {AlertBanner} from '../../../components/AlertBanner';
import {AppButton} from '../../../components/AppButton';
import {useAppDispatch, useAppSelector} from '../../../hooks/reduxHooks';
import {discardUpiAttempt, selectAttemptedAmountMinor} from '../upiAttempts';
import {OrderActionButton} from './OrderActionButton';

interface MethodChangeButtonProps {
  order: OrderDetail;
  paymentMethod: 'cash' | 'upi';
}

export function MethodChangeButton({
  order,
  paymentMethod,
}: MethodChangeButtonProps): React.JSX.Element {
  const {t} = useTranslation('orders');
  const dispatch = useAppDispatch();
  return (
    <OrderActionButton
      order={order}
      input={{action: 'change_method', paymentMethod}}
      variant="neutral"
      label={t(`actions.change_method.${paymentMethod}`)}
      onSuccess={() => dispatch(discardUpiAttempt(order.id))}
    />
  );
}

export function BuyerPaymentActions({order}: {order: OrderDetail}): React.JSX.Element | null {
  const {t} = useTranslation('orders');
  const dispatch = useAppDispatch();
  const attemptedMinor = useAppSelector(state => selectAttemptedAmountMinor(state, order.id));
  const actions = listPaymentActions(order);

  function discardAttempt(): void {
    dispatch(discardUpiAttempt(order.id));
  }

  if (attemptedMinor !== null && actions.includes('claim')) {
    const amount = formatMoney(attemptedMinor);
    return (
      <>
        <AlertBanner tone="warning" message={t('payment.attemptQuestion', {amount})} />
        <OrderActionButton
          order={order}
          input={{action: 'claim', paidMinor: attemptedMinor}}
          label={t('actions.claim', {amount})}
          onSuccess={discardAttempt}
        />
        <AppButton variant="neutral" label={t('actions.notPaid')} onPress={discardAttempt} />
      </>
    );
  }
  if (!actions.includes('change_method') || getAmountDueMinor(order) <= 0) {
    return null;
  }
  return (
    <>
      {order.paymentMethod !== 'upi' && order.isUpiAccepted && (
        <MethodChangeButton order={order} paymentMethod="upi" />
      )}
      {order.paymentMethod !== 'cash' && <MethodChangeButton order={order} paymentMethod="cash" />}
    </>
  );
}
