import {UNITS, type Unit} from '@gallihaat/models/units';
import {useTranslation} from 'react-i18next';
import type {ChoiceOption} from '../../components/choice';

export function useUnitOptions(): ChoiceOption<Unit>[] {
  const {t} = useTranslation('terms');
  return UNITS.map(unit => ({value: unit, label: t(`units.${unit}`)}));
}
