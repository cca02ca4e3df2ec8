import type {Page} from '@gallihaat/models/pagination';
import type {GlobalProduct, ProductQuery} from '@gallihaat/models/product';
import {api} from './api';
import {createPageQuery, CURSOR_PAGINATION, type Cursor} from './pagination';

type ProductFilters = Pick<ProductQuery, 'query' | 'storeCategory'>;

const productsApi = api.injectEndpoints({
  endpoints: build => ({
    listProducts: build.infiniteQuery<Page<GlobalProduct>, ProductFilters, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: createPageQuery(params => ({url: '/products', params})),
    }),
  }),
});

export const {useListProductsInfiniteQuery} = productsApi;
