import type {StoreCategory} from '@gallihaat/models/categories';
import type {GlobalProduct} from '@gallihaat/models/product';
import {getTypedQuantity, typedQuantitySchema} from '@gallihaat/models/quantityEntry';
import {parseListEntry} from '@gallihaat/models/shoppingList/entryParser';
import {
  convertEntryQuantity,
  getRequestQuantity,
} from '@gallihaat/models/shoppingList/quantityConversion';
import {itemNameSchema} from '@gallihaat/models/storeItem';
import {noteSchema} from '@gallihaat/models/text';
import {UNITS} from '@gallihaat/models/units';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';
import {AlertBanner} from '../../../components/AlertBanner';
import {ChipGroup} from '../../../components/ChipGroup';
import {FormSheet} from '../../../components/FormSheet';
import {FormTextField} from '../../../components/FormTextField';
import {Icon} from '../../../components/Icon';
import {MenuRow} from '../../../components/MenuRow';
import {QuantityField} from '../../../components/QuantityField';
import {SectionTitle} from '../../../components/SectionTitle';
import {TextField} from '../../../components/TextField';
import {buildItemLine, buildRequestLine, type CartLine} from '../../../features/cartLines';
import {useCartEditor} from '../../../hooks/useCartEditor';
import {useFormatters} from '../../../hooks/useFormatters';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {ITEM_CATEGORY_ICONS} from '../../../utils/categoryIcons';
import {useRequestSuggestions} from '../useRequestSuggestions';

const requestFormSchema = z.object({
  text: z
    .string()
    .transform(text => parseListEntry(text).name)
    .pipe(itemNameSchema),
  quantity: typedQuantitySchema,
  note: noteSchema,
});

interface RequestItemSheetProps {
  storeId: string;
  storeCategory: StoreCategory | undefined;
  initialText: string;
  onClose: () => void;
}

/** Adds something that the catalog does not list. The typed text fills the quantity fields. */
export function RequestItemSheet({
  storeId,
  storeCategory,
  initialText,
  onClose,
}: RequestItemSheetProps): React.JSX.Element {
  const {t} = useTranslation(['storefront', 'checkout']);
  const {formatQuantity, formatUnitPrice} = useFormatters();
  const {addLines} = useCartEditor(storeId);
  const form = useSchemaForm(requestFormSchema, {
    text: initialText,
    quantity: getTypedQuantity(getRequestQuantity(parseListEntry(initialText))),
    note: '',
  });
  const {errors, isDirty} = form.formState;
  const {field: textField} = useController({control: form.control, name: 'text'});
  const {field: quantityField} = useController({control: form.control, name: 'quantity'});

  const entry = parseListEntry(textField.value);
  const quantity = typedQuantitySchema.safeParse(quantityField.value).data;
  const {products, items} = useRequestSuggestions(storeId, storeCategory, entry.productName);
  const product = products.find(({name}) => name.toLowerCase() === entry.name.toLowerCase());

  function changeText(text: string): void {
    textField.onChange(text);
    const newEntry = parseListEntry(text);
    if (newEntry.qty !== entry.qty || newEntry.unit !== entry.unit) {
      quantityField.onChange(getTypedQuantity(getRequestQuantity(newEntry, product)));
    }
  }

  function selectProduct(selectedProduct: GlobalProduct | undefined): void {
    if (selectedProduct) {
      // Replacing only the name keeps a typed quantity, pack size or price.
      const hasName = entry.productName !== '' && entry.text.includes(entry.productName);
      textField.onChange(
        hasName
          ? entry.text.replace(entry.productName, () => selectedProduct.name)
          : selectedProduct.name,
      );
      quantityField.onChange(getTypedQuantity(getRequestQuantity(entry, selectedProduct)));
    }
  }

  function getNote(): string {
    return noteSchema.safeParse(form.getValues('note')).data || entry.note;
  }

  function addLine(line: CartLine): void {
    if (addLines([line])) {
      onClose();
    }
  }

  const addRequest = form.handleSubmit(values => {
    const fields = {name: values.text, ...values.quantity, note: getNote()};
    addLine(buildRequestLine(fields, product?.id ?? null));
  });

  return (
    <FormSheet
      title={t('request.title')}
      isDirty={isDirty}
      onClose={onClose}
      action={{label: t('request.submit'), onPress: addRequest}}>
      <TextField
        ref={textField.ref}
        label={t('request.text')}
        placeholder={t('request.placeholder')}
        value={textField.value}
        onChangeText={changeText}
        errorMessage={errors.text?.message}
        autoCorrect={false}
        autoFocus
      />
      {products.length > 0 && (
        <View className="-mx-4 -my-1.5">
          <ChipGroup
            isScrollable
            label={t('request.suggestions')}
            options={products.map(({id, name}) => ({value: id, label: name}))}
            value={product?.id}
            onChange={productId => selectProduct(products.find(({id}) => id === productId))}
          />
        </View>
      )}
      {items.length > 0 && <SectionTitle title={t('request.inStore')} />}
      {items.map(item => {
        const qty = convertEntryQuantity(entry, item)?.qty ?? 1;
        const price = formatUnitPrice(item.resolvedPriceMinor, item.unit);
        return (
          <MenuRow
            key={item.id}
            icon={ITEM_CATEGORY_ICONS[item.category]}
            label={item.name}
            description={`${formatQuantity(qty, item.unit)} · ${price}`}
            trailing={<Icon name="plus" tone="accent" />}
            onPress={() => addLine(buildItemLine(item, qty, getNote()))}
          />
        );
      })}
      <QuantityField
        units={UNITS}
        value={quantityField.value}
        onChange={quantityField.onChange}
        errorMessage={errors.quantity?.qty?.message}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('checkout:line.note')}
        placeholder={entry.note || t('checkout:line.notePlaceholder')}
      />
      {entry.productName !== '' && quantity && (
        <AlertBanner
          tone="accent"
          icon="basket-plus-outline"
          title={`${entry.name} · ${formatQuantity(quantity.qty, quantity.unit)}`}
          message={t('request.hint')}
        />
      )}
    </FormSheet>
  );
}
