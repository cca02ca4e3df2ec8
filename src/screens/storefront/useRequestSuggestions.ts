import type {StoreCategory} from '@gallihaat/models/categories';
import {MAX_SEARCH_QUERY_LENGTH} from '@gallihaat/models/limits';
import type {GlobalProduct} from '@gallihaat/models/product';
import type {StoreItem} from '@gallihaat/models/storeItem';
import {useEffect, useState} from 'react';
import {useAppDispatch} from '../../hooks/reduxHooks';
import {useListItemsInfiniteQuery} from '../../services/itemsApi';
import {useListProductsInfiniteQuery} from '../../services/productsApi';
import {abortSearchRequests} from '../../services/searchRequests';

const DEBOUNCE_MS = 250;
const MAX_ITEM_COUNT = 2;

/** Searches the global products and the store's own items for `name`, once typing pauses. */
export function useRequestSuggestions(
  storeId: string,
  storeCategory: StoreCategory | undefined,
  name: string,
): {products: GlobalProduct[]; items: StoreItem[]} {
  const dispatch = useAppDispatch();
  const typedQuery = name.slice(0, MAX_SEARCH_QUERY_LENGTH);
  const [query, setQuery] = useState(typedQuery);

  useEffect(() => {
    if (typedQuery === query) {
      return undefined;
    }
    const timer = setTimeout(() => {
      dispatch(abortSearchRequests(query));
      setQuery(typedQuery);
    }, DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [dispatch, query, typedQuery]);

  const productsQuery = useListProductsInfiniteQuery({storeCategory, query: query || undefined});
  const itemsQuery = useListItemsInfiniteQuery({storeId, query}, {skip: query === ''});
  const items = itemsQuery.currentData?.pages[0]?.items ?? [];
  return {
    products: productsQuery.data?.pages[0]?.items ?? [],
    items: items.filter(item => item.inStock).slice(0, MAX_ITEM_COUNT),
  };
}
