import {useTranslation} from 'react-i18next';
import {useOwnStoreId} from '../../context/currentUserContext';
import {useShowToast} from '../../context/toastContext';
import {DeletionReview} from './components/DeletionReview';

export function DeleteStoreScreen(): React.JSX.Element {
  const {t} = useTranslation('account');
  const showToast = useShowToast();
  const storeId = useOwnStoreId();

  return (
    <DeletionReview
      path={`/stores/${storeId}`}
      title={t('deleteStore.title')}
      consequences={[t('deleteStore.content'), t('deleteStore.orders'), t('deleteStore.account')]}
      onDeleted={() => showToast({tone: 'success', message: t('deleteStore.deleted')})}
    />
  );
}
