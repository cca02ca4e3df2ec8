import {formatMoney} from '@gallihaat/models/money';
import type {OrderDetail} from '@gallihaat/models/order';
import {buildUpiUrl, type UpiPayment} from '@gallihaat/models/upi';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {usePlatformServices} from '../../../context/platformContext';
import {useShowToast} from '../../../context/toastContext';
import {useAppDispatch, useAppSelector} from '../../../hooks/reduxHooks';
import {useShowErrorToast} from '../../../hooks/useErrorMessage';
import {STORAGE_FAILURE} from '../../../services/requestFailure';
import {discardUpiAttempt, saveUpiAttempt, selectAttemptedAmountMinor} from '../upiAttempts';
import {UpiPaymentSheet} from './UpiPaymentSheet';

interface UpiPaymentButtonProps {
  order: OrderDetail;
  payment: UpiPayment;
  /** Starts the payment without a press. */
  shouldStart: boolean;
}

/** Opens the buyer's UPI app over the payment sheet, which is what they see on returning. */
export function UpiPaymentButton({
  order,
  payment,
  shouldStart,
}: UpiPaymentButtonProps): React.JSX.Element {
  const {t} = useTranslation('orders');
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showErrorToast = useShowErrorToast();
  const {urlOpener} = usePlatformServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const attemptedMinor = useAppSelector(state => selectAttemptedAmountMinor(state, order.id));

  /** Without a stored attempt, a restart behind the UPI app would offer to pay a second time. */
  async function persistAttempt(): Promise<boolean> {
    const isSaved = await dispatch(saveUpiAttempt(order.id, payment.amountMinor));
    if (!isSaved) {
      showErrorToast(STORAGE_FAILURE);
      if (attemptedMinor === null) {
        dispatch(discardUpiAttempt(order.id));
      } else {
        dispatch(saveUpiAttempt(order.id, attemptedMinor));
      }
    }
    return isSaved;
  }

  async function openUpiApp(): Promise<void> {
    const url = buildUpiUrl(payment);
    const hasUpiApp = await urlOpener.canOpenUrl(url);
    if (hasUpiApp && !(await persistAttempt())) {
      return;
    }
    if (!hasUpiApp || !(await urlOpener.openUrl(url))) {
      showToast({tone: 'warning', message: t('upi.noApp')});
    }
  }

  function startPayment(): void {
    setIsSheetOpen(true);
    // After an earlier attempt the sheet first asks whether it succeeded, to prevent paying twice.
    if (attemptedMinor === null) {
      openUpiApp();
    }
  }

  const startPaymentFromEffect = useEffectEvent(startPayment);
  useEffect(() => {
    if (shouldStart) {
      startPaymentFromEffect();
    }
  }, [shouldStart]);

  return (
    <>
      <AppButton
        requiresNetwork
        variant={attemptedMinor === null ? 'primary' : 'secondary'}
        label={t('actions.pay', {amount: formatMoney(payment.amountMinor)})}
        onPress={startPayment}
      />
      {isSheetOpen && (
        <UpiPaymentSheet
          order={order}
          payment={payment}
          attemptedMinor={attemptedMinor}
          onOpenUpiApp={openUpiApp}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
