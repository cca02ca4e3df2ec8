import type {Order, OrderDetail, OrderFilter} from '@gallihaat/models/order';
import type {Page} from '@gallihaat/models/pagination';
import {api} from './api';
import {CURSOR_PAGINATION, type Cursor} from './pagination';

export const ordersApi = api.injectEndpoints({
  endpoints: build => ({
    listOrders: build.infiniteQuery<Page<Order>, OrderFilter & {limit?: number}, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({queryArg, pageParam}) => ({
        url: '/orders',
        params: {...queryArg, state: queryArg.state?.join(','), cursor: pageParam},
      }),
      providesTags: ['Order'],
    }),
    getOrder: build.query<OrderDetail, string>({
      query: orderId => ({url: `/orders/${orderId}`}),
      providesTags: ['Order'],
    }),
  }),
});

export const {useListOrdersInfiniteQuery, useGetOrderQuery} = ordersApi;
