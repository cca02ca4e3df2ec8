import type {ItemCategory} from '@gallihaat/models/categories';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChipGroup} from '../../../components/ChipGroup';
import {useListItemCategoriesQuery} from '../../../services/itemsApi';
import {ITEM_CATEGORY_ICONS} from '../../../utils/categoryIcons';

interface CategoryFilterProps {
  storeId: string;
  value: ItemCategory | null;
  onChange: (category: ItemCategory | null) => void;
}

export function CategoryFilter({
  storeId,
  value,
  onChange,
}: CategoryFilterProps): React.JSX.Element | null {
  const {t} = useTranslation(['storefront', 'common', 'terms']);
  const {currentData: categoryCounts = []} = useListItemCategoriesQuery(storeId);
  if (categoryCounts.length < 2 && value === null) {
    return null;
  }
  const options = categoryCounts.map(({category}) => ({
    value: category,
    label: t(`terms:itemCategories.${category}`),
    icon: ITEM_CATEGORY_ICONS[category],
  }));

  return (
    <View className="-mx-4 -my-1.5">
      <ChipGroup
        isScrollable
        label={t('categories')}
        options={[{value: null, label: t('common:all')}, ...options]}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}
