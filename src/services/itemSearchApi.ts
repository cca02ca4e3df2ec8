import type {NearbyItem, NearbyItemFilter} from '@gallihaat/models/itemSearch';
import type {Page} from '@gallihaat/models/pagination';
import {api} from './api';
import {createPageQuery, CURSOR_PAGINATION, type Cursor} from './pagination';

const itemSearchApi = api.injectEndpoints({
  endpoints: build => ({
    searchNearbyItems: build.infiniteQuery<Page<NearbyItem>, NearbyItemFilter, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: createPageQuery(params => ({url: '/items', params})),
      providesTags: ['Item'],
    }),
  }),
});

export const {useSearchNearbyItemsInfiniteQuery} = itemSearchApi;
