import type {StoreItem} from '@gallihaat/models/storeItem';
import {useTranslation} from 'react-i18next';
import {ConfirmRequestSheet} from '../../../components/ConfirmRequestSheet';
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
  const [deleteItem] = useDeleteItemMutation();

  async function sendDeletion(): Promise<{error?: unknown}> {
    const {error} = await deleteItem({storeId: item.storeId, itemId: item.id});
    // NOT_FOUND follows an earlier attempt whose response was lost.
    return isRefusal(error) && error.code === 'NOT_FOUND' ? {} : {error};
  }

  return (
    <ConfirmRequestSheet
      title={t('delete.title')}
      message={t('delete.message', {name: item.name})}
      actionLabel={t('common:delete')}
      successMessage={t('delete.done', {name: item.name})}
      sendRequest={sendDeletion}
      onSuccess={onDeleted}
      onClose={onClose}
    />
  );
}
