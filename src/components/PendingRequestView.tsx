import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {AlertBanner} from './AlertBanner';
import {AppButton} from './AppButton';
import {ErrorBanner} from './ErrorBanner';
import {FooterBar} from './FooterBar';
import {ScrollContent} from './ScrollContent';

interface PendingRequestViewProps extends PropsWithChildren {
  request: {isSending: boolean; error: unknown; resendRequest: () => void};
  sendingLabel: string;
  unconfirmedMessage: string;
}

/** Replaces a form while its `useReplayableRequest` is unanswered. `children` show what was sent. */
export function PendingRequestView({
  request: {isSending, error, resendRequest},
  sendingLabel,
  unconfirmedMessage,
  children,
}: PendingRequestViewProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <>
      <ScrollContent>
        {!isSending && <AlertBanner tone="warning" message={unconfirmedMessage} />}
        {children}
      </ScrollContent>
      <FooterBar>
        <ErrorBanner error={error} />
        <AppButton
          requiresNetwork
          icon="refresh"
          label={isSending ? sendingLabel : t('retry')}
          isLoading={isSending}
          onPress={resendRequest}
        />
      </FooterBar>
    </>
  );
}
