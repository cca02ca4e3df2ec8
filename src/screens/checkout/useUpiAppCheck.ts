import {useTranslation} from 'react-i18next';
import {usePlatformServices} from '../../context/platformContext';
import {useShowToast} from '../../context/toastContext';

/** Returns a function that resolves to whether a UPI app is installed, with a toast when none is. */
export function useUpiAppCheck(): () => Promise<boolean> {
  const {t} = useTranslation('checkout');
  const {urlOpener} = usePlatformServices();
  const showToast = useShowToast();

  return async () => {
    const hasUpiApp = await urlOpener.canOpenUrl('upi://pay');
    if (!hasUpiApp) {
      showToast({tone: 'warning', message: t('payment.noUpiApp')});
    }
    return hasUpiApp;
  };
}
