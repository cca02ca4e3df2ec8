import {setupListeners} from '@reduxjs/toolkit/query';
import {AppState} from 'react-native';
import type {AppThunk} from '../features/reduxStore';
import type {Unsubscribe} from '../platform/platformServices';

/** Refetches the queries on screen when the app returns to the foreground or to the network. */
export function subscribeToDeviceEvents(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, {httpClient, platformServices, flushPersistedState}) =>
    setupListeners(dispatch, (_dispatch, {onFocus, onOnline, onOffline}) => {
      const appStateSubscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') {
          dispatch(onFocus());
        } else {
          // The system can end a background process without notice.
          flushPersistedState();
        }
      });
      const unsubscribeFromNetwork = platformServices.networkStatus.subscribe(isOnline => {
        dispatch(isOnline ? onOnline() : onOffline());
        if (isOnline) {
          httpClient.revokeEndedSession();
        }
      });
      return () => {
        appStateSubscription.remove();
        unsubscribeFromNetwork();
      };
    });
}
