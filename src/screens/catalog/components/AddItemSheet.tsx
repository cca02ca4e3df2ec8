import type {CreateItemInput} from '@gallihaat/models/storeItem';
import {useTranslation} from 'react-i18next';
import {useShowToast} from '../../../context/toastContext';
import {useCreateItemMutation} from '../../../services/catalogApi';
import {useItemForm, type ItemFormValues} from '../useItemForm';
import {ItemFormSheet} from './ItemFormSheet';

const EMPTY_VALUES: Omit<ItemFormValues, 'name'> = {
  priceMinor: '',
  unit: 'piece',
  category: undefined,
  photo: null,
  inStock: true,
};

interface AddItemSheetProps {
  storeId: string;
  /** The initial text of the name field. */
  name?: string;
  onClose: () => void;
}

export function AddItemSheet({storeId, name = '', onClose}: AddItemSheetProps): React.JSX.Element {
  const {t} = useTranslation('catalog');
  const showToast = useShowToast();
  const [createItem, {error}] = useCreateItemMutation();
  const itemForm = useItemForm({
    draftKey: 'newItem',
    savedValues: {...EMPTY_VALUES, name},
    saveItem,
    onClose,
  });

  async function saveItem(input: CreateItemInput): Promise<boolean> {
    const {data: item} = await createItem({storeId, ...input});
    if (item) {
      showToast({tone: 'success', message: t('sheet.added', {name: item.name})});
    }
    return item !== undefined;
  }

  return <ItemFormSheet itemForm={itemForm} saveError={error} />;
}
