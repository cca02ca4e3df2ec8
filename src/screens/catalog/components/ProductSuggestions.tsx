import type {GlobalProduct} from '@gallihaat/models/product';
import {skipToken} from '@reduxjs/toolkit/query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChipGroup} from '../../../components/ChipGroup';
import {useDebouncedQuery} from '../../../hooks/useDebouncedQuery';
import {useListProductsInfiniteQuery} from '../../../services/productsApi';
import {ITEM_CATEGORY_ICONS} from '../../../utils/categoryIcons';

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 5;

interface ProductSuggestionsProps {
  name: string;
  onSelect: (product: GlobalProduct) => void;
}

/** Global products that match the `name` being typed. */
export function ProductSuggestions({
  name,
  onSelect,
}: ProductSuggestionsProps): React.JSX.Element | null {
  const {t} = useTranslation('catalog');
  const query = useDebouncedQuery(name.trim());
  const isSearching = query.length >= MIN_QUERY_LENGTH;
  // `data` keeps the previous result during a request, so the fields below do not jump.
  const {data} = useListProductsInfiniteQuery(isSearching ? {query} : skipToken);
  const products = data?.pages[0]?.items.slice(0, MAX_SUGGESTION_COUNT) ?? [];
  if (!isSearching || products.length === 0) {
    return null;
  }

  function selectProduct(productName: string): void {
    const product = products.find(candidate => candidate.name === productName);
    if (product) {
      onSelect(product);
    }
  }

  return (
    <View className="-mx-4 -my-2">
      <ChipGroup
        isScrollable
        label={t('sheet.suggestions')}
        options={products.map(product => ({
          value: product.name,
          label: product.name,
          icon: ITEM_CATEGORY_ICONS[product.category],
        }))}
        value={name}
        onChange={selectProduct}
      />
    </View>
  );
}
