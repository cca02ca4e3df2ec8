import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {useShowToast} from '../../../context/toastContext';
import {useShowErrorToast} from '../../../hooks/useErrorMessage';
import {useRequestCodeMutation} from '../../../services/sessionApi';

const RESEND_DELAY_SECONDS = 30;

export function ResendButton({phone}: {phone: string}): React.JSX.Element {
  const {t} = useTranslation('auth');
  const showToast = useShowToast();
  const showErrorToast = useShowErrorToast();
  const [requestCode, {isLoading}] = useRequestCodeMutation();
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    // Timers pause while the user is in the SMS app, so counting ticks would lose that time.
    const sentAt = Date.now();
    const timer = setInterval(
      () => setElapsedSeconds(differenceInSeconds(Date.now(), sentAt, {roundingMethod: 'round'})),
      1000,
    );
    return () => clearInterval(timer);
  }, [isWaiting]);

  async function resendCode(): Promise<void> {
    const {error} = await requestCode({phone});
    if (error) {
      showErrorToast(error);
      return;
    }
    setElapsedSeconds(0);
    showToast({tone: 'success', message: t('code.resent')});
  }

  return (
    <AppButton
      variant="text"
      label={isWaiting ? t('code.resendIn', {seconds: remainingSeconds}) : t('code.resend')}
      isDisabled={isWaiting}
      isLoading={isLoading}
      onPress={resendCode}
    />
  );
}
