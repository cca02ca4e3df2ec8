import type {TypedQuantity} from '@gallihaat/models/quantityEntry';
import {SUBUNITS, type Unit} from '@gallihaat/models/units';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from './AppText';
import {FieldFrame} from './FieldFrame';
import {SegmentedControl} from './SegmentedControl';
import {SelectField} from './SelectField';
import {TextField} from './TextField';

interface QuantityFieldProps {
  /** Grams and millilitres are offered beside kg and l. */
  units: readonly Unit[];
  value: TypedQuantity;
  onChange: (value: TypedQuantity) => void;
  errorMessage?: string;
}

export function QuantityField({
  units,
  value,
  onChange,
  errorMessage,
}: QuantityFieldProps): React.JSX.Element {
  const {t} = useTranslation(['checkout', 'terms']);
  const options = units
    .flatMap(unit => [unit, SUBUNITS[unit] ?? []].flat())
    .map(unit => ({value: unit, label: t(`terms:units.${unit}`)}));
  const unitProps = {
    label: t('line.unit'),
    options,
    value: value.unit,
    onChange: (unit: TypedQuantity['unit']) => onChange({...value, unit}),
  };

  return (
    <View className="flex-row gap-3">
      <TextField
        className="flex-1"
        label={t('line.quantity')}
        value={value.qty}
        onChangeText={qty => onChange({...value, qty})}
        errorMessage={errorMessage}
        keyboardType="decimal-pad"
        selectTextOnFocus
        trailing={options.length === 1 && <AppText tone="muted">{options[0]?.label}</AppText>}
      />
      {options.length === 2 && (
        <FieldFrame label={unitProps.label} className="flex-1">
          <View className="min-h-14 justify-center">
            <SegmentedControl {...unitProps} />
          </View>
        </FieldFrame>
      )}
      {options.length > 2 && <SelectField className="flex-1" {...unitProps} />}
    </View>
  );
}
