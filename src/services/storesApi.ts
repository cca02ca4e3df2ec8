import type {Page} from '@gallihaat/models/pagination';
import type {
  CreateStoreInput,
  NearbyStore,
  NearbyStoreFilter,
  Store,
  UpdateStoreInput,
} from '@gallihaat/models/store';
import {api} from './api';
import {createPageQuery, CURSOR_PAGINATION, type Cursor} from './pagination';
import {usersApi} from './usersApi';

const storesApi = api.injectEndpoints({
  endpoints: build => ({
    listNearbyStores: build.infiniteQuery<Page<NearbyStore>, NearbyStoreFilter, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: createPageQuery(params => ({url: '/stores', params})),
      providesTags: ['Store', 'Block'],
    }),
    getStore: build.query<Store, string>({
      query: storeId => ({url: `/stores/${storeId}`}),
      providesTags: ['Store'],
    }),
    createStore: build.mutation<Store, CreateStoreInput>({
      query: data => ({method: 'POST', url: '/stores', data}),
      // Tags are invalidated after a failure too, which finds a store whose response was lost.
      invalidatesTags: ['CurrentUser', 'Store'],
      // The navigator leaves onboarding once the user has a storeId, even if the refetch fails.
      onQueryStarted: async (_input, {dispatch, queryFulfilled}) => {
        const store = (await queryFulfilled.catch(() => null))?.data;
        if (store) {
          dispatch(
            usersApi.util.updateQueryData('getCurrentUser', undefined, user => ({
              ...user,
              storeId: store.id,
              storeName: store.name,
            })),
          );
        }
      },
    }),
    updateStore: build.mutation<Store, UpdateStoreInput & {storeId: string}>({
      query: ({storeId, ...data}) => ({method: 'PATCH', url: `/stores/${storeId}`, data}),
      invalidatesTags: ['CurrentUser', 'Store'],
      // Shows the saved values without waiting for the refetch. The caller shows a failure.
      onQueryStarted: async ({storeId}, {dispatch, queryFulfilled}) => {
        const result = await queryFulfilled.catch(() => null);
        if (result) {
          dispatch(storesApi.util.updateQueryData('getStore', storeId, () => result.data));
        }
      },
    }),
  }),
});

export const {
  useListNearbyStoresInfiniteQuery,
  useGetStoreQuery,
  useCreateStoreMutation,
  useUpdateStoreMutation,
} = storesApi;
