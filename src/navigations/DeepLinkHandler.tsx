import {useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatformServices} from '../context/platformContext';
import {useShowToast} from '../context/toastContext';
import {parseDeepLink, type DeepLinkRoute} from './deepLinks';
import {navigationRef, openScreen} from './navigationRef';

/** Opens store and invite links. The latest link waits until sign-in and profile setup are done. */
export function DeepLinkHandler(): null {
  const {t} = useTranslation('sharing');
  const {incomingLinks, crashReporter} = usePlatformServices();
  const showToast = useShowToast();
  const pendingRouteRef = useRef<DeepLinkRoute | null>(null);

  const openPendingRoute = useEffectEvent((): void => {
    const route = pendingRouteRef.current;
    // A navigator is mounted only for a signed-in user with a complete profile.
    if (route && navigationRef.isReady()) {
      pendingRouteRef.current = null;
      openScreen(route.name, route.params);
    }
  });

  const handleUrl = useEffectEvent((url: string): void => {
    const route = parseDeepLink(url);
    if (!route) {
      showToast({tone: 'warning', message: t('invalidLink')});
      return;
    }
    pendingRouteRef.current = route;
    openPendingRoute();
  });

  useEffect(() => {
    incomingLinks
      .getInitialUrl()
      .then(url => url && handleUrl(url))
      .catch(error => crashReporter.reportError(error));
    return incomingLinks.subscribe(url => handleUrl(url));
  }, [crashReporter, incomingLinks]);

  useEffect(() => navigationRef.addListener('state', () => openPendingRoute()), []);

  return null;
}
