import {useErrorAnnouncement} from '../hooks/useErrorAnnouncement';
import {AppText} from './AppText';

interface FieldErrorProps {
  message: string | undefined;
  className?: string;
}

export function FieldError({message, className}: FieldErrorProps): React.JSX.Element | null {
  useErrorAnnouncement(message);

  return message ? (
    <AppText
      role="alert"
      accessibilityLiveRegion="polite"
      variant="secondary"
      tone="danger"
      className={className}>
      {message}
    </AppText>
  ) : null;
}
