import {ITEM_CATEGORIES} from '@gallihaat/models/categories';
import type {GlobalProduct} from '@gallihaat/models/product';
import type {StoreItem} from '@gallihaat/models/storeItem';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AlertBanner} from '../../../components/AlertBanner';
import {FormAmountField, FormTextField} from '../../../components/FormTextField';
import {PhotoField} from '../../../components/PhotoField';
import {ProgressBar} from '../../../components/ProgressBar';
import {SelectField} from '../../../components/SelectField';
import {SwitchRow} from '../../../components/SwitchRow';
import {ITEM_CATEGORY_ICONS} from '../../../utils/categoryIcons';
import type {ItemForm} from '../useItemForm';
import {useUnitOptions} from '../useUnitOptions';
import {ProductSuggestions} from './ProductSuggestions';

interface ItemFieldsProps {
  itemForm: ItemForm;
  /** Undefined for a new item. */
  savedItem?: StoreItem;
}

export function ItemFields({
  itemForm: {form, uploadProgress},
  savedItem,
}: ItemFieldsProps): React.JSX.Element {
  const {t} = useTranslation(['catalog', 'common', 'terms']);
  const unitOptions = useUnitOptions();
  const {control, setValue} = form;
  const [name, unit, category, photo, inStock] = useWatch({
    control,
    name: ['name', 'unit', 'category', 'photo', 'inStock'],
  });

  function applyProduct(product: GlobalProduct): void {
    setValue('name', product.name);
    setValue('unit', product.defaultUnit);
    setValue('category', product.category);
    form.setFocus('priceMinor');
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        placeholder={t('fields.namePlaceholder')}
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('priceMinor')}
      />
      {!savedItem && <ProductSuggestions name={name} onSelect={applyProduct} />}
      <View className="flex-row gap-3">
        <FormAmountField
          control={control}
          name="priceMinor"
          label={t('fields.price')}
          className="flex-1"
        />
        <SelectField
          label={t('fields.unit')}
          options={unitOptions}
          value={unit}
          onChange={value => setValue('unit', value)}
          className="flex-1"
        />
      </View>
      {savedItem && savedItem.unit !== unit && (
        <AlertBanner tone="warning" message={t('sheet.unitChange')} />
      )}
      <PhotoField
        label={t('fields.photo')}
        value={photo}
        onChange={value => setValue('photo', value)}
      />
      {uploadProgress !== null && (
        <ProgressBar label={t('common:photo.uploading')} fraction={uploadProgress} />
      )}
      <SelectField
        label={t('fields.category')}
        options={ITEM_CATEGORIES.map(value => ({
          value,
          label: t(`terms:itemCategories.${value}`),
          icon: ITEM_CATEGORY_ICONS[value],
        }))}
        value={category}
        onChange={value => setValue('category', value)}
      />
      <SwitchRow
        label={t('inStock')}
        value={inStock}
        onChange={value => setValue('inStock', value)}
      />
    </>
  );
}
