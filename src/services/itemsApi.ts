import type {Page} from '@gallihaat/models/pagination';
import type {CategoryCount, ItemFilters, StoreItem} from '@gallihaat/models/storeItem';
import {api} from './api';
import {createPageQuery, CURSOR_PAGINATION, type Cursor} from './pagination';

const ITEM_PAGE_SIZE = 50;

/** Invalidates category counts and single items, but no paged list. */
export const ITEM_SUMMARY_TAG = {type: 'Item', id: 'SUMMARY'} as const;

export interface ItemListArguments extends ItemFilters {
  storeId: string;
}

export interface ItemArguments {
  storeId: string;
  itemId: string;
}

export const itemsApi = api.injectEndpoints({
  endpoints: build => ({
    listItems: build.infiniteQuery<Page<StoreItem>, ItemListArguments, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: createPageQuery(({storeId, ...params}) => ({
        url: `/stores/${storeId}/items`,
        params,
        pageSize: ITEM_PAGE_SIZE,
      })),
      providesTags: ['Item'],
    }),
    listItemCategories: build.query<CategoryCount[], string>({
      query: storeId => ({url: `/stores/${storeId}/item-categories`}),
      transformResponse: (page: Page<CategoryCount>) => page.items,
      providesTags: [ITEM_SUMMARY_TAG],
    }),
    getItem: build.query<StoreItem, ItemArguments>({
      query: ({storeId, itemId}) => ({url: `/stores/${storeId}/items/${itemId}`}),
      providesTags: [ITEM_SUMMARY_TAG],
    }),
  }),
});

export const {useListItemsInfiniteQuery, useListItemCategoriesQuery, useGetItemQuery} = itemsApi;
