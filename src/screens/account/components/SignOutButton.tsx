import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AlertBanner} from '../../../components/AlertBanner';
import {AppButton, type AppButtonProps} from '../../../components/AppButton';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {selectUnsentMessageCount} from '../../../features/outboxSlice';
import {signOut} from '../../../features/sessionThunks';
import {useAppDispatch, useAppSelector} from '../../../hooks/reduxHooks';
import {useHasPendingLedgerWrite} from '../../../hooks/useLedgerWrite';

export function SignOutButton({
  variant = 'danger',
}: Pick<AppButtonProps, 'variant'>): React.JSX.Element {
  const {t} = useTranslation('account');
  const dispatch = useAppDispatch();
  const unsentMessageCount = useAppSelector(selectUnsentMessageCount);
  const hasPendingLedgerWrite = useHasPendingLedgerWrite();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <AppButton
        variant={variant}
        icon="logout"
        label={t('signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('signOut.title')}
          message={t('signOut.message')}
          action={{label: t('signOut.action'), onPress: () => dispatch(signOut())}}
          onClose={() => setIsConfirming(false)}>
          {unsentMessageCount > 0 && (
            <AlertBanner
              tone="warning"
              message={t('signOut.unsentMessages', {count: unsentMessageCount})}
            />
          )}
          {hasPendingLedgerWrite && (
            <AlertBanner tone="warning" message={t('signOut.pendingLedgerWrite')} />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
