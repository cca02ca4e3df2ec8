import {STORE_CATEGORIES, type StoreCategory} from '@gallihaat/models/categories';
import {useTranslation} from 'react-i18next';
import type {ChoiceOption} from '../components/choice';
import {STORE_CATEGORY_ICONS} from '../utils/categoryIcons';

export function useStoreCategoryOptions(): ChoiceOption<StoreCategory>[] {
  const {t} = useTranslation('terms');
  return STORE_CATEGORIES.map(value => ({
    value,
    label: t(`storeCategories.${value}`),
    icon: STORE_CATEGORY_ICONS[value],
  }));
}
