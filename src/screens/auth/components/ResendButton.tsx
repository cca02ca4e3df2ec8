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
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    const timer = setInterval(() => setRemainingSeconds(seconds => Math.max(seconds - 1, 0)), 1000);
    return () => clearInterval(timer);
  }, []);

  async function resendCode(): Promise<void> {
    const {error} = await requestCode({phone});
    if (error) {
      showErrorToast(error);
      return;
    }
    setRemainingSeconds(RESEND_DELAY_SECONDS);
    showToast({tone: 'success', message: t('code.resent')});
  }

  return (
    <AppButton
      variant="text"
      label={
        remainingSeconds > 0 ? t('code.resendIn', {seconds: remainingSeconds}) : t('code.resend')
      }
      isDisabled={remainingSeconds > 0}
      isLoading={isLoading}
      onPress={resendCode}
    />
  );
}
