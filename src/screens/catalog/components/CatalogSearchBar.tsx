import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChipGroup} from '../../../components/ChipGroup';
import type {ChoiceOption} from '../../../components/choice';
import {SearchField} from '../../../components/SearchField';
import {ITEM_CATEGORY_ICONS} from '../../../utils/categoryIcons';
import {sumCounts, type CatalogFilter, type CatalogSearch} from '../useCatalogSearch';

export function CatalogSearchBar({search}: {search: CatalogSearch}): React.JSX.Element {
  const {t} = useTranslation(['catalog', 'common', 'terms']);
  const {categoryCounts, filter} = search;

  const countedOptions: (ChoiceOption<CatalogFilter> & {count: number})[] = [
    {
      value: 'autoAdded',
      label: t('autoAdded'),
      icon: 'auto-fix',
      count: sumCounts(categoryCounts, 'autoAddedCount'),
    },
    {
      value: 'outOfStock',
      label: t('outOfStock'),
      icon: 'package-variant-remove',
      count: sumCounts(categoryCounts, 'outOfStockCount'),
    },
    ...categoryCounts.map(({category, itemCount}) => ({
      value: category,
      label: t(`terms:itemCategories.${category}`),
      icon: ITEM_CATEGORY_ICONS[category],
      count: itemCount,
    })),
  ];
  const options = countedOptions
    .filter(option => option.count > 0 || option.value === filter)
    .map(option => ({...option, label: `${option.label} · ${option.count}`}));

  return (
    <View className="gap-1 pt-3">
      <View className="px-4">
        <SearchField label={t('searchItems')} onQueryChange={search.setQuery} />
      </View>
      {options.length > 0 && (
        <ChipGroup
          isScrollable
          label={t('filterLabel')}
          options={[{value: 'all', label: t('common:all')}, ...options]}
          value={filter}
          onChange={search.setFilter}
        />
      )}
    </View>
  );
}
