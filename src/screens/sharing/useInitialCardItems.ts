import type {StoreItem} from '@gallihaat/models/storeItem';
import {skipToken} from '@reduxjs/toolkit/query';
import {useListItemsInfiniteQuery} from '../../services/itemsApi';
import type {QueryResult} from '../../services/queryResult';
import {useGetItemsByIdsQuery} from '../../services/sharingApi';

export const MAX_CARD_ITEM_COUNT = 12;
const DEFAULT_CARD_ITEM_COUNT = 6;

function selectDefaultItems(items: StoreItem[]): StoreItem[] {
  const availableItems = items.filter(item => item.inStock);
  return [
    ...availableItems.filter(item => item.photoUrl),
    ...availableItems.filter(item => !item.photoUrl),
  ].slice(0, DEFAULT_CARD_ITEM_COUNT);
}

/** The items of `itemIds`, or else a selection from the first page of the catalog. */
export function useInitialCardItems(storeId: string, itemIds?: string[]): QueryResult<StoreItem[]> {
  const requestedItemsQuery = useGetItemsByIdsQuery(
    itemIds ? {storeId, itemIds: itemIds.slice(0, MAX_CARD_ITEM_COUNT)} : skipToken,
  );
  // The unfiltered list is the one that the catalog screens cache, so it is available offline.
  const catalogQuery = useListItemsInfiniteQuery(itemIds ? skipToken : {storeId});
  if (itemIds) {
    return requestedItemsQuery;
  }
  const firstPage = catalogQuery.currentData?.pages[0];
  return {...catalogQuery, currentData: firstPage && selectDefaultItems(firstPage.items)};
}
