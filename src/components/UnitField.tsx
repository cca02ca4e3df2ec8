import {UNITS, type Unit} from '@gallihaat/models/units';
import {useTranslation} from 'react-i18next';
import type {FieldFrameProps} from './FieldFrame';
import {SelectField} from './SelectField';

interface UnitFieldProps extends Partial<FieldFrameProps> {
  value: Unit | undefined;
  onChange: (unit: Unit) => void;
}

export function UnitField({label, ...fieldProps}: UnitFieldProps): React.JSX.Element {
  const {t} = useTranslation(['catalog', 'terms']);
  return (
    <SelectField
      label={label ?? t('fields.unit')}
      options={UNITS.map(unit => ({value: unit, label: t(`terms:units.${unit}`)}))}
      {...fieldProps}
    />
  );
}
