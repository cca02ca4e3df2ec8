import type {Page} from '@gallihaat/models/pagination';
import {
  MAX_ITEM_BATCH_SIZE,
  type BulkPriceUpdateInput,
  type CreateItemBatchInput,
  type CreateItemInput,
  type ItemBatch,
  type StoreItem,
  type StoreProduct,
  type UpdateItemInput,
} from '@gallihaat/models/storeItem';
import {api} from './api';
import {commitItemPatches, patchItemLists} from './itemCache';
import {ITEM_SUMMARY_TAG, type ItemArguments} from './itemsApi';
import {createPageQuery, CURSOR_PAGINATION, type Cursor} from './pagination';

interface StoreArguments {
  storeId: string;
}

/** The owner's endpoints. Each caller shows its own failure. */
export const catalogApi = api.injectEndpoints({
  endpoints: build => ({
    listStoreProducts: build.infiniteQuery<
      Page<StoreProduct>,
      StoreArguments & {query?: string},
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: createPageQuery(({storeId, query}) => ({
        url: `/stores/${storeId}/products`,
        params: {query},
      })),
      providesTags: ['Item'],
    }),
    createItem: build.mutation<StoreItem, StoreArguments & CreateItemInput>({
      query: ({storeId, ...data}) => ({method: 'POST', url: `/stores/${storeId}/items`, data}),
      invalidatesTags: ['Item', 'Dashboard'],
    }),
    /** Takes any number of items. After a failure, resending the saved batches creates nothing. */
    createItemBatch: build.mutation<null, StoreArguments & CreateItemBatchInput>({
      queryFn: async ({storeId, items}, _api, _options, sendRequest) => {
        for (let start = 0; start < items.length; start += MAX_ITEM_BATCH_SIZE) {
          const {error} = await sendRequest({
            method: 'POST',
            url: `/stores/${storeId}/items/batch`,
            data: {items: items.slice(start, start + MAX_ITEM_BATCH_SIZE)},
          });
          if (error) {
            return {error};
          }
        }
        return {data: null};
      },
      invalidatesTags: ['Item', 'Dashboard'],
    }),
    updateItem: build.mutation<StoreItem, ItemArguments & UpdateItemInput>({
      query: ({storeId, itemId, ...data}) => ({
        method: 'PATCH',
        url: `/stores/${storeId}/items/${itemId}`,
        data,
      }),
      onQueryStarted: async ({storeId, itemId}, {dispatch, queryFulfilled}) => {
        const result = await queryFulfilled.catch(() => null);
        if (result) {
          await dispatch(commitItemPatches(storeId, new Map([[itemId, result.data]])));
        }
      },
      // A new name or category moves the item, and a failed request may have been committed.
      invalidatesTags: (_item, error, {name, category}) =>
        error || name || category ? ['Item'] : [ITEM_SUMMARY_TAG],
    }),
    setItemStock: build.mutation<StoreItem, ItemArguments & {inStock: boolean}>({
      query: ({storeId, itemId, inStock}) => ({
        method: 'PATCH',
        url: `/stores/${storeId}/items/${itemId}`,
        data: {inStock},
      }),
      onQueryStarted: async ({storeId, itemId, inStock}, {dispatch, queryFulfilled}) => {
        dispatch(patchItemLists(storeId, new Map([[itemId, {inStock}]])));
        const result = await queryFulfilled.catch(() => null);
        const patch = result?.data ?? {inStock: !inStock};
        await dispatch(commitItemPatches(storeId, new Map([[itemId, patch]])));
      },
      invalidatesTags: (_item, error) => (error ? ['Item'] : [ITEM_SUMMARY_TAG]),
    }),
    updatePrices: build.mutation<ItemBatch, StoreArguments & BulkPriceUpdateInput>({
      query: ({storeId, ...data}) => ({method: 'PATCH', url: `/stores/${storeId}/items`, data}),
      onQueryStarted: async ({storeId}, {dispatch, queryFulfilled}) => {
        const result = await queryFulfilled.catch(() => null);
        const patches = new Map(result?.data.items.map(item => [item.id, item]));
        await dispatch(commitItemPatches(storeId, patches));
      },
      invalidatesTags: (_batch, error) => (error ? ['Item'] : [ITEM_SUMMARY_TAG]),
    }),
    deleteItem: build.mutation<void, ItemArguments>({
      query: ({storeId, itemId}) => ({method: 'DELETE', url: `/stores/${storeId}/items/${itemId}`}),
      onQueryStarted: async ({storeId, itemId}, {dispatch, queryFulfilled}) => {
        if (await queryFulfilled.catch(() => null)) {
          await dispatch(commitItemPatches(storeId, new Map([[itemId, null]])));
        }
      },
      invalidatesTags: (_result, error) => [
        error ? 'Item' : ITEM_SUMMARY_TAG,
        'CustomPrice',
        'Dashboard',
      ],
    }),
  }),
});

export const {
  useListStoreProductsInfiniteQuery,
  useCreateItemMutation,
  useCreateItemBatchMutation,
  useUpdateItemMutation,
  useSetItemStockMutation,
  useUpdatePricesMutation,
  useDeleteItemMutation,
} = catalogApi;
