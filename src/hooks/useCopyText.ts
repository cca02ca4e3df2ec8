import {useTranslation} from 'react-i18next';
import {usePlatformServices} from '../context/platformContext';
import {useShowToast} from '../context/toastContext';

/** Returns a function that copies text and confirms it with a toast. */
export function useCopyText(): (text: string) => void {
  const {t} = useTranslation();
  const {clipboard} = usePlatformServices();
  const showToast = useShowToast();

  return text => {
    clipboard.copyText(text);
    showToast({tone: 'success', message: t('copied', {text})});
  };
}
