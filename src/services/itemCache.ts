import type {Page} from '@gallihaat/models/pagination';
import type {StoreItem} from '@gallihaat/models/storeItem';
import type {ThunkAction, UnknownAction} from '@reduxjs/toolkit';
import type {RootState} from '../features/reduxStore';
import {itemsApi} from './itemsApi';

type CacheThunk<Result = void> = ThunkAction<
  Result,
  Pick<RootState, 'api'>,
  unknown,
  UnknownAction
>;

/** The changed fields of each item, by id. Null removes the item. */
type ItemPatches = Map<string, Partial<StoreItem> | null>;

function patchPage(page: Page<StoreItem>, patches: ItemPatches): void {
  page.items.forEach(item => Object.assign(item, patches.get(item.id)));
  const remainingItems = page.items.filter(item => patches.get(item.id) !== null);
  // RTK Query clones an assigned array's items, which would re-render every card of the page.
  if (remainingItems.length < page.items.length) {
    page.items = remainingItems;
  }
}

/** Edits the cached lists of `storeId` in place; an invalidation would refetch the loaded items. */
export function patchItemLists(storeId: string, patches: ItemPatches): CacheThunk {
  return (dispatch, getState) => {
    const cachedArguments = itemsApi.util.selectCachedArgsForQuery(getState(), 'listItems');
    for (const listArguments of cachedArguments.filter(cached => cached.storeId === storeId)) {
      dispatch(
        itemsApi.util.updateQueryData('listItems', listArguments, ({pages}) => {
          pages.forEach(page => patchPage(page, patches));
        }),
      );
    }
  };
}

/** Applies committed changes, and again after running requests, which restore their older pages. */
export function commitItemPatches(
  storeId: string,
  patches: ItemPatches,
): CacheThunk<Promise<void>> {
  return async dispatch => {
    dispatch(patchItemLists(storeId, patches));
    const listRequests = dispatch(itemsApi.util.getRunningQueriesThunk()).filter(request =>
      request.queryCacheKey.startsWith('listItems('),
    );
    if (listRequests.length > 0) {
      await Promise.all(listRequests);
      dispatch(patchItemLists(storeId, patches));
    }
  };
}
