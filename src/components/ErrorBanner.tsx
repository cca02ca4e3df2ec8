import {useTranslation} from 'react-i18next';
import {useErrorMessage} from '../hooks/useErrorMessage';
import {isRequestFailure} from '../services/requestFailure';
import {AlertBanner} from './AlertBanner';

interface ErrorBannerProps {
  /** The error of a mutation. Nothing renders while it is undefined. */
  error: unknown;
  /** Offered after a timeout, a network failure or a 5xx. */
  onRetry?: () => void;
}

export function ErrorBanner({error, onRetry}: ErrorBannerProps): React.JSX.Element | null {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) {
    return null;
  }
  const isClientError = isRequestFailure(error) && error.status !== null && error.status < 500;

  return (
    <AlertBanner
      tone="danger"
      message={getErrorMessage(error)}
      action={onRetry && !isClientError ? {label: t('retry'), onPress: onRetry} : undefined}
    />
  );
}
