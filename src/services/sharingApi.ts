import type {StoreItem} from '@gallihaat/models/storeItem';
import {api} from './api';

const sharingApi = api.injectEndpoints({
  endpoints: build => ({
    /** Those of a few `itemIds` that still exist, in that order. */
    getItemsByIds: build.query<StoreItem[], {storeId: string; itemIds: string[]}>({
      queryFn: async ({storeId, itemIds}, _queryApi, _options, sendRequest) => {
        const results = await Promise.all(
          itemIds.map(itemId => sendRequest({url: `/stores/${storeId}/items/${itemId}`})),
        );
        const error = results.find(result => result.error && result.error.status !== 404)?.error;
        return error ? {error} : {data: results.flatMap(({data}) => (data as StoreItem) ?? [])};
      },
      providesTags: ['Item'],
    }),
  }),
});

export const {useGetItemsByIdsQuery} = sharingApi;
