import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../context/networkStatusContext';
import {useShowToast} from '../context/toastContext';
import {isRequestFailure, STORAGE_FAILURE} from '../services/requestFailure';

/** Returns a function that gives the user's text for a failed query or mutation. */
export function useErrorMessage(): (error: unknown) => string {
  const {t} = useTranslation();
  const isOnline = useIsOnline();

  return useCallback(
    error => {
      if (!isRequestFailure(error)) {
        return t('errors.unexpected');
      }
      if (error.code === STORAGE_FAILURE.code) {
        return t('errors.storageFull');
      }
      return error.message ?? t(isOnline ? 'errors.unreachable' : 'errors.offline');
    },
    [isOnline, t],
  );
}

export function useShowErrorToast(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  const showToast = useShowToast();
  return useCallback(
    error => showToast({tone: 'danger', message: getErrorMessage(error)}),
    [getErrorMessage, showToast],
  );
}
