import type {Coordinates} from '@gallihaat/models/geo';
import type {Locality} from '@gallihaat/models/locality';
import type {Page} from '@gallihaat/models/pagination';
import {api} from './api';
import {createPageQuery, CURSOR_PAGINATION, type Cursor} from './pagination';

const localitiesApi = api.injectEndpoints({
  endpoints: build => ({
    searchLocalities: build.infiniteQuery<Page<Locality>, {query: string}, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: createPageQuery(params => ({url: '/localities', params})),
    }),
    getNearestLocality: build.query<Locality, Coordinates>({
      query: params => ({url: '/localities/nearest', params}),
    }),
  }),
});

export const {useSearchLocalitiesInfiniteQuery, useLazyGetNearestLocalityQuery} = localitiesApi;
