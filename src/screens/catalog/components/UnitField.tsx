import {UNITS, type Unit} from '@gallihaat/models/units';
import {useTranslation} from 'react-i18next';
import type {ChoiceOption} from '../../../components/choice';
import type {FieldFrameProps} from '../../../components/FieldFrame';
import {SelectField} from '../../../components/SelectField';

interface UnitFieldProps extends Partial<FieldFrameProps> {
  value: Unit | undefined;
  onChange: (unit: Unit) => void;
}

export function useUnitOptions(): ChoiceOption<Unit>[] {
  const {t} = useTranslation('terms');
  return UNITS.map(unit => ({value: unit, label: t(`units.${unit}`)}));
}

export function UnitField({label, ...fieldProps}: UnitFieldProps): React.JSX.Element {
  const {t} = useTranslation('catalog');
  const options = useUnitOptions();
  return <SelectField label={label ?? t('fields.unit')} options={options} {...fieldProps} />;
}
