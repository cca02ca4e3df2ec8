import {formatMoney} from '@gallihaat/models/money';
import {calculateLineTotal} from '@gallihaat/models/quantity';
import {getTypedQuantity, typedQuantitySchema} from '@gallihaat/models/quantityEntry';
import {noteSchema} from '@gallihaat/models/text';
import type {Unit} from '@gallihaat/models/units';
import type {PropsWithChildren} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';
import type {CartLine} from '../../features/cartLines';
import {useFormatters} from '../../hooks/useFormatters';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {AppButton} from '../AppButton';
import {AppText} from '../AppText';
import {FormSheet} from '../FormSheet';
import {FormTextField} from '../FormTextField';
import {QuantityField} from '../QuantityField';

const lineFormSchema = z.object({quantity: typedQuantitySchema, note: noteSchema});

interface LineSheetProps extends PropsWithChildren {
  line: CartLine;
  /** The units that the buyer can choose from. Defaults to the line's own. */
  units?: readonly Unit[];
  onSave: (line: CartLine) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** Takes a typed quantity and a note for one line. */
export function LineSheet({
  line,
  units = [line.unit],
  onSave,
  onRemove,
  onClose,
  children,
}: LineSheetProps): React.JSX.Element {
  const {t} = useTranslation(['checkout', 'common']);
  const {formatUnitPrice} = useFormatters();
  const form = useSchemaForm(lineFormSchema, {quantity: getTypedQuantity(line), note: line.note});
  const {field} = useController({control: form.control, name: 'quantity'});
  const qty = typedQuantitySchema.safeParse(field.value).data?.qty ?? 0;

  const saveLine = form.handleSubmit(({quantity, note}) => {
    onSave({...line, ...quantity, note});
    onClose();
  });

  function removeLine(): void {
    onRemove();
    onClose();
  }

  return (
    <FormSheet
      title={line.name}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      action={{label: t('common:save'), onPress: saveLine}}>
      <QuantityField
        units={units}
        value={field.value}
        onChange={field.onChange}
        errorMessage={form.formState.errors.quantity?.qty?.message}
      />
      {line.unitPriceMinor !== null && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 rounded-control bg-surface-raised px-3 py-2">
          <AppText>{formatUnitPrice(line.unitPriceMinor, line.unit)}</AppText>
          <AppText variant="title">
            {formatMoney(calculateLineTotal(qty, line.unitPriceMinor))}
          </AppText>
        </View>
      )}
      <FormTextField
        control={form.control}
        name="note"
        label={t('line.note')}
        placeholder={t('line.notePlaceholder')}
      />
      {children}
      <AppButton
        variant="danger"
        icon="trash-can-outline"
        label={t('line.remove')}
        onPress={removeLine}
      />
    </FormSheet>
  );
}
