import type {ItemCategory} from '@gallihaat/models/categories';
import type {CategoryCount, ItemFilters, StoreItem} from '@gallihaat/models/storeItem';
import {useState} from 'react';
import type {PaginatedQuery} from '../../components/PaginatedList';
import {useListItemCategoriesQuery, useListItemsInfiniteQuery} from '../../services/itemsApi';

export type CatalogFilter = 'all' | 'outOfStock' | 'autoAdded' | ItemCategory;

export interface CatalogSearch {
  query: string;
  setQuery: (query: string) => void;
  filter: CatalogFilter;
  setFilter: (filter: CatalogFilter) => void;
  categoryCounts: CategoryCount[];
  itemsQuery: PaginatedQuery<StoreItem>;
  /** A React key that returns the list to its top when the search changes. */
  listKey: string;
}

export function sumCounts(
  categoryCounts: CategoryCount[],
  countName: Exclude<keyof CategoryCount, 'category'>,
): number {
  return categoryCounts.reduce((total, counts) => total + counts[countName], 0);
}

function buildItemFilters(filter: CatalogFilter): ItemFilters {
  switch (filter) {
    case 'all':
      return {};
    case 'outOfStock':
      return {inStock: false};
    case 'autoAdded':
      return {autoAdded: true};
    default:
      return {category: filter};
  }
}

/** The items of `storeId` under a search text and one filter chip. */
export function useCatalogSearch(storeId: string): CatalogSearch {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<CatalogFilter>('all');
  const {data: categoryCounts = []} = useListItemCategoriesQuery(storeId);
  const itemsQuery = useListItemsInfiniteQuery({
    storeId,
    query: query || undefined,
    ...buildItemFilters(filter),
  });
  return {
    query,
    setQuery,
    filter,
    setFilter,
    categoryCounts,
    itemsQuery,
    listKey: `${filter} ${query}`,
  };
}
