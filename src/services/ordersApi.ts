import type {OrderDetail, OrderFilter, OrderSummary} from '@gallihaat/models/order';
import type {PaymentInput, TransitionInput} from '@gallihaat/models/orderRequests';
import {ORDER_TRANSITIONS} from '@gallihaat/models/orderTransitions';
import type {Page} from '@gallihaat/models/pagination';
import {api} from './api';
import {listOrderActionTags} from './orderTags';
import {createPageQuery, CURSOR_PAGINATION, type Cursor} from './pagination';

export type OrderActionInput = TransitionInput | PaymentInput;

export const ordersApi = api.injectEndpoints({
  endpoints: build => ({
    listOrders: build.infiniteQuery<Page<OrderSummary>, OrderFilter & {limit?: number}, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: createPageQuery(({limit, ...filter}) => ({
        url: '/orders',
        params: {...filter, state: filter.state?.join(','), view: 'summary'},
        pageSize: limit,
      })),
      providesTags: ['Order'],
    }),
    getOrder: build.query<OrderDetail, string>({
      query: orderId => ({url: `/orders/${orderId}`}),
      providesTags: ['Order', 'Balance'],
    }),
    performOrderAction: build.mutation<OrderDetail, {orderId: string; input: OrderActionInput}>({
      query: ({orderId, input}) => ({
        method: 'POST',
        url: `/orders/${orderId}/${input.action in ORDER_TRANSITIONS ? 'transitions' : 'payment'}`,
        data: input,
      }),
      onQueryStarted: async ({orderId}, {dispatch, queryFulfilled}) => {
        // The caller shows a failure.
        const result = await queryFulfilled.catch(() => null);
        if (result) {
          dispatch(ordersApi.util.updateQueryData('getOrder', orderId, () => result.data));
        }
      },
      // A failure invalidates too: the action may have committed, or the order may have changed.
      invalidatesTags: (_order, _error, {input}) => listOrderActionTags(input.action),
    }),
  }),
});

export const {useListOrdersInfiniteQuery, useGetOrderQuery, usePerformOrderActionMutation} =
  ordersApi;
