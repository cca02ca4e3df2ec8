import type {StoreCategory} from '@gallihaat/models/categories';
import type {GlobalProduct} from '@gallihaat/models/product';
import type {StoreItem} from '@gallihaat/models/storeItem';
import {useDebouncedQuery} from '../../hooks/useDebouncedQuery';
import {useListItemsInfiniteQuery} from '../../services/itemsApi';
import {useListProductsInfiniteQuery} from '../../services/productsApi';

const MAX_ITEM_COUNT = 2;

/** Searches the global products and the store's own items for `name`, once typing pauses. */
export function useRequestSuggestions(
  storeId: string,
  storeCategory: StoreCategory | undefined,
  name: string,
): {products: GlobalProduct[]; items: StoreItem[]} {
  const query = useDebouncedQuery(name);
  const productsQuery = useListProductsInfiniteQuery({storeCategory, query: query || undefined});
  const itemsQuery = useListItemsInfiniteQuery({storeId, query}, {skip: query === ''});
  const items = itemsQuery.currentData?.pages[0]?.items ?? [];
  return {
    products: productsQuery.data?.pages[0]?.items ?? [],
    items: items.filter(item => item.inStock).slice(0, MAX_ITEM_COUNT),
  };
}
