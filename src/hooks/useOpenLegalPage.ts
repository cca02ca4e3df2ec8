import {useAppSettings, usePlatformServices} from '../context/platformContext';
import {useAppSelector} from './reduxHooks';

/** Returns a function that opens one of the server's legal pages in the browser. */
export function useOpenLegalPage(): (page: 'privacy' | 'terms') => void {
  const {apiUrl} = useAppSettings();
  const {urlOpener} = usePlatformServices();
  const language = useAppSelector(state => state.preferences.language);
  return page => urlOpener.openUrl(`${apiUrl}/${page}?lang=${language}`);
}
