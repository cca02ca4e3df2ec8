import {usePlatformServices} from '../context/platformContext';
import {useCopyText} from './useCopyText';

/** Returns a function that opens the dialler, or copies `phone` on a device without one. */
export function useCallPhone(): (phone: string) => Promise<void> {
  const {urlOpener} = usePlatformServices();
  const copyText = useCopyText();

  return async phone => {
    if (!(await urlOpener.openUrl(`tel:${phone}`))) {
      copyText(phone);
    }
  };
}
