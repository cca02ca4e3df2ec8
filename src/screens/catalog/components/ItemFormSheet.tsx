import type {StoreItem} from '@gallihaat/models/storeItem';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../../components/FormSheet';
import type {ItemForm} from '../useItemForm';
import {ItemFields} from './ItemFields';

interface ItemFormSheetProps extends PropsWithChildren {
  itemForm: ItemForm;
  /** Undefined for a new item. */
  savedItem?: StoreItem;
  saveError: unknown;
  onClose: () => void;
}

export function ItemFormSheet({
  itemForm,
  savedItem,
  saveError,
  onClose,
  children,
}: ItemFormSheetProps): React.JSX.Element {
  const {t} = useTranslation(['catalog', 'common']);
  return (
    <FormSheet
      title={t(savedItem ? 'sheet.editTitle' : 'sheet.addTitle')}
      isDirty={itemForm.isDirty}
      error={itemForm.uploadError ?? saveError}
      action={{
        label: t('common:save'),
        requiresNetwork: true,
        isLoading: itemForm.form.formState.isSubmitting,
        onPress: itemForm.submitForm,
      }}
      onClose={onClose}>
      <ItemFields itemForm={itemForm} savedItem={savedItem} />
      {children}
    </FormSheet>
  );
}
