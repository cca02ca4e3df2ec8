import type {Page} from '@gallihaat/models/pagination';
import type {
  CreateStoreInput,
  NearbyStore,
  NearbyStoreFilter,
  Store,
  UpdateStoreInput,
} from '@gallihaat/models/store';
import {api} from './api';
import {CURSOR_PAGINATION, type Cursor} from './pagination';

const storesApi = api.injectEndpoints({
  endpoints: build => ({
    listNearbyStores: build.infiniteQuery<Page<NearbyStore>, NearbyStoreFilter, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({queryArg, pageParam}) => ({
        url: '/stores',
        params: {...queryArg, cursor: pageParam},
      }),
      providesTags: ['Store'],
    }),
    getStore: build.query<Store, string>({
      query: storeId => ({url: `/stores/${storeId}`}),
      providesTags: ['Store'],
    }),
    createStore: build.mutation<Store, CreateStoreInput>({
      query: data => ({method: 'POST', url: '/stores', data}),
      // Tags are invalidated after a failure too, which finds a store whose response was lost.
      invalidatesTags: ['CurrentUser', 'Store'],
    }),
    updateStore: build.mutation<Store, UpdateStoreInput & {storeId: string}>({
      query: ({storeId, ...data}) => ({method: 'PATCH', url: `/stores/${storeId}`, data}),
      invalidatesTags: ['CurrentUser', 'Store'],
    }),
  }),
});

export const {
  useListNearbyStoresInfiniteQuery,
  useGetStoreQuery,
  useCreateStoreMutation,
  useUpdateStoreMutation,
} = storesApi;
