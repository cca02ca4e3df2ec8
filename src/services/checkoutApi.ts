import type {CreateOrderInput} from '@gallihaat/models/checkout';
import type {OrderDetail} from '@gallihaat/models/order';
import type {Quote, QuoteInput} from '@gallihaat/models/quote';
import {api} from './api';
import type {HttpRequest} from './httpClient';
import {isRefusal} from './requestFailure';

function buildQuoteRequest(data: QuoteInput): HttpRequest {
  return {method: 'POST', url: '/orders/quote', data};
}

export const checkoutApi = api.injectEndpoints({
  endpoints: build => ({
    getCartQuote: build.query<Quote, QuoteInput>({
      query: buildQuoteRequest,
      // One entry per store, so that editing a cart does not fill the persisted cache.
      serializeQueryArgs: ({queryArgs}) => ({storeId: queryArgs.storeId}),
      providesTags: ['Quote'],
    }),
    getReorderQuote: build.query<Quote, QuoteInput>({
      query: buildQuoteRequest,
      providesTags: ['Quote'],
    }),
    placeOrder: build.mutation<OrderDetail, CreateOrderInput>({
      query: data => ({method: 'POST', url: '/orders', data}),
      invalidatesTags: (_order, error) =>
        isRefusal(error) ? ['Quote', 'Store', 'Item'] : ['Order', 'Badge'],
    }),
  }),
});

export const {useGetCartQuoteQuery, useGetReorderQuoteQuery} = checkoutApi;
