import type {StoreItem} from '@gallihaat/models/storeItem';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FormSheet} from '../../../components/FormSheet';
import type {ItemForm} from '../useItemForm';
import {ItemFields} from './ItemFields';

interface ItemFormSheetProps extends PropsWithChildren {
  itemForm: ItemForm;
  /** Undefined for a new item. */
  savedItem?: StoreItem;
  saveError: unknown;
}

export function ItemFormSheet({
  itemForm,
  savedItem,
  saveError,
  children,
}: ItemFormSheetProps): React.JSX.Element {
  const {t} = useTranslation(['catalog', 'common']);
  const {isSubmitting} = itemForm.form.formState;
  return (
    <FormSheet
      title={t(savedItem ? 'sheet.editTitle' : 'sheet.addTitle')}
      isDirty={itemForm.isDirty}
      error={itemForm.uploadError ?? saveError}
      action={{
        label: t('common:save'),
        requiresNetwork: true,
        isLoading: isSubmitting,
        onPress: itemForm.submitForm,
      }}
      onClose={itemForm.closeForm}>
      <View className={`gap-3 ${isSubmitting ? 'pointer-events-none' : ''}`}>
        <ItemFields itemForm={itemForm} savedItem={savedItem} />
        {children}
      </View>
    </FormSheet>
  );
}
