import {formatAmountInput} from '@gallihaat/models/money';
import type {CreateItemInput, StoreItem, UpdateItemInput} from '@gallihaat/models/storeItem';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {useShowToast} from '../../../context/toastContext';
import {useUpdateItemMutation} from '../../../services/catalogApi';
import {useItemForm, type ItemFormValues} from '../useItemForm';
import {DeleteItemSheet} from './DeleteItemSheet';
import {ItemFormSheet} from './ItemFormSheet';

interface EditItemSheetProps {
  item: StoreItem;
  onClose: () => void;
}

function buildFormValues({
  name,
  priceMinor,
  unit,
  category,
  photoUrl,
  inStock,
}: StoreItem): ItemFormValues {
  return {
    name,
    priceMinor: formatAmountInput(priceMinor),
    unit,
    category,
    photo: photoUrl,
    inStock,
  };
}

/** Unchanged fields are left out, so a cached `item` cannot undo an edit made on another phone. */
function selectChangedFields(item: StoreItem, input: CreateItemInput): UpdateItemInput {
  return Object.fromEntries(
    Object.entries(input).filter(
      ([field, value]) => value !== item[field as keyof CreateItemInput],
    ),
  );
}

export function EditItemSheet({item, onClose}: EditItemSheetProps): React.JSX.Element {
  const {t} = useTranslation('catalog');
  const showToast = useShowToast();
  const [updateItem, {error}] = useUpdateItemMutation();
  const [isDeleting, setIsDeleting] = useState(false);
  const itemForm = useItemForm({
    draftKey: `item:${item.id}`,
    savedValues: buildFormValues(item),
    saveItem,
    onClose,
  });

  async function saveItem(input: CreateItemInput): Promise<boolean> {
    const changes = selectChangedFields(item, input);
    const {data: savedItem} = await updateItem({
      storeId: item.storeId,
      itemId: item.id,
      ...changes,
    });
    if (savedItem) {
      showToast({tone: 'success', message: t('sheet.saved', {name: savedItem.name})});
    }
    return savedItem !== undefined;
  }

  return (
    <ItemFormSheet itemForm={itemForm} savedItem={item} saveError={error}>
      {item.autoAdded && (
        <AppText variant="secondary" tone="muted">
          {t('sheet.autoAddedHint')}
        </AppText>
      )}
      <AppButton
        variant="danger"
        icon="trash-can-outline"
        label={t('delete.action')}
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && (
        <DeleteItemSheet
          item={item}
          onDeleted={itemForm.closeForm}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </ItemFormSheet>
  );
}
