import {useTranslation} from 'react-i18next';
import {AlertBanner} from '../../../components/AlertBanner';
import {useIsOnline} from '../../../context/networkStatusContext';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {formatLedgerWrite, useUnconfirmedLedgerWrite} from '../../../hooks/useLedgerWrite';

export function UnconfirmedWriteBanner(): React.JSX.Element | null {
  const {t} = useTranslation(['ledger', 'common']);
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const {write, resendWrite, dismissWrite, isResending, isStorageFull, refusal} =
    useUnconfirmedLedgerWrite();
  if (!write) {
    return null;
  }
  const entry = formatLedgerWrite(write);
  if (refusal) {
    return (
      <AlertBanner
        tone="danger"
        title={t('write.refused', {entry})}
        message={getErrorMessage(refusal)}
        action={{label: t('common:close'), onPress: dismissWrite}}
      />
    );
  }
  const canResend = isOnline && !isResending;
  return (
    <AlertBanner
      tone="warning"
      icon="cloud-sync-outline"
      title={entry}
      message={t(isStorageFull ? 'write.storageFull' : 'write.unconfirmed')}
      action={canResend ? {label: t('common:retry'), onPress: resendWrite} : undefined}
    />
  );
}
