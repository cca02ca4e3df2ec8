import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '../../context/currentUserContext';
import {useShowToast} from '../../context/toastContext';
import {signOut} from '../../features/sessionThunks';
import {useAppDispatch} from '../../hooks/reduxHooks';
import {DeletionReview} from './components/DeletionReview';

export function DeleteAccountScreen(): React.JSX.Element {
  const {t} = useTranslation('account');
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const {storeId} = useCurrentUser();

  function endDeletedSession(): void {
    dispatch(signOut());
    showToast({tone: 'success', message: t('deleteAccount.deleted')});
  }

  return (
    <DeletionReview
      path="/me"
      title={t('deleteAccount.title')}
      consequences={[
        t('deleteAccount.content'),
        t('deleteAccount.orders'),
        t('deleteAccount.balances'),
        ...(storeId ? [t('deleteStore.content')] : []),
      ]}
      onDeleted={endDeletedSession}
    />
  );
}
