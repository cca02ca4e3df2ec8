import type {StoreItem} from '@gallihaat/models/storeItem';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {useShowToast} from '../../../context/toastContext';
import {useDeleteItemMutation} from '../../../services/catalogApi';
import {isRefusal} from '../../../services/requestFailure';

interface DeleteItemSheetProps {
  item: StoreItem;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteItemSheet({
  item,
  onDeleted,
  onClose,
}: DeleteItemSheetProps): React.JSX.Element {
  const {t} = useTranslation(['catalog', 'common']);
  const showToast = useShowToast();
  const [deleteItem, deletion] = useDeleteItemMutation();

  async function confirmDeletion(): Promise<void> {
    const {error} = await deleteItem({storeId: item.storeId, itemId: item.id});
    // NOT_FOUND follows an earlier attempt whose response was lost.
    if (!error || (isRefusal(error) && error.code === 'NOT_FOUND')) {
      onDeleted();
      showToast({tone: 'success', message: t('delete.done', {name: item.name})});
    }
  }

  return (
    <ConfirmSheet
      title={t('delete.title')}
      message={t('delete.message', {name: item.name})}
      error={deletion.error}
      action={{
        label: t('common:delete'),
        requiresNetwork: true,
        isLoading: deletion.isLoading,
        onPress: confirmDeletion,
      }}
      onClose={onClose}
    />
  );
}
