import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton, type AppButtonProps} from '../../../components/AppButton';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {signOut} from '../../../features/sessionThunks';
import {useAppDispatch} from '../../../hooks/reduxHooks';

export function SignOutButton({
  variant = 'danger',
}: Pick<AppButtonProps, 'variant'>): React.JSX.Element {
  const {t} = useTranslation('account');
  const dispatch = useAppDispatch();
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
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
