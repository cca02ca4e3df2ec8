import {formatAmountInput, formatMoney} from '@gallihaat/models/money';
import type {UpiPayment} from '@gallihaat/models/upi';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AlertBanner} from '../../../components/AlertBanner';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {Sheet} from '../../../components/Sheet';
import {useAppDispatch} from '../../../hooks/reduxHooks';
import {clearActivePayment, discardUpiAttempt, saveUpiAttempt} from '../upiAttempts';
import {useOrderAction} from '../useOrderAction';
import {MethodChangeButton} from './BuyerPaymentActions';
import {CopyableRow} from './CopyableRow';
import type {OrderSheetProps} from './SheetButton';

interface UpiPaymentSheetProps extends OrderSheetProps {
  payment: UpiPayment;
  /** The amount of the link that the buyer last opened, which repricing does not change. */
  attemptedMinor: number | null;
  onOpenUpiApp: () => void;
}

export function UpiPaymentSheet({
  order,
  payment,
  attemptedMinor,
  onOpenUpiApp,
  onClose,
}: UpiPaymentSheetProps): React.JSX.Element {
  const {t} = useTranslation(['orders', 'common']);
  const dispatch = useAppDispatch();
  const {sendAction, error, isLoading} = useOrderAction(order, () =>
    dispatch(discardUpiAttempt(order.id)),
  );
  const paidMinor = attemptedMinor ?? payment.amountMinor;
  const amount = formatMoney(paidMinor);

  useEffect(
    () => () => {
      dispatch(clearActivePayment());
    },
    [dispatch],
  );

  function startManualPayment(): void {
    dispatch(saveUpiAttempt(order.id, payment.amountMinor));
  }

  return (
    <Sheet
      title={t('upi.title')}
      action={{
        label: t('actions.claim', {amount}),
        isLoading,
        requiresNetwork: true,
        onPress: () => sendAction({action: 'claim', paidMinor}),
      }}
      cancelLabel={t('common:goBack')}
      error={error}
      onClose={onClose}>
      <View className="items-center">
        <AppText variant="total">{formatMoney(payment.amountMinor)}</AppText>
        <AppText tone="muted" className="text-center">
          {t('upi.recipient', {storeName: order.storeName})}
        </AppText>
      </View>
      {attemptedMinor !== null && (
        <AlertBanner tone="warning" message={t('payment.attemptQuestion', {amount})} />
      )}
      <AppButton
        variant="secondary"
        icon="open-in-new"
        label={t('upi.openApp')}
        onPress={onOpenUpiApp}
      />
      <AppText variant="secondary" tone="muted">
        {t('upi.manualHint')}
      </AppText>
      <CopyableRow
        label={t('upi.id')}
        text={payment.upiId}
        copyLabel={t('upi.copyId')}
        onCopy={startManualPayment}
      />
      <CopyableRow
        label={t('upi.amount')}
        text={formatAmountInput(payment.amountMinor)}
        copyLabel={t('upi.copyAmount')}
        onCopy={startManualPayment}
      />
      <MethodChangeButton order={order} paymentMethod="cash" />
    </Sheet>
  );
}
