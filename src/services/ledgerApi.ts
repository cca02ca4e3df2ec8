import type {
  Customer,
  CustomerParams,
  CustomerSort,
  CustomPrice,
  CustomPriceParams,
  UpdateCustomerInput,
} from '@gallihaat/models/customer';
import type {BalanceSummary, LedgerEntry, StoreBalance} from '@gallihaat/models/ledger';
import type {Page} from '@gallihaat/models/pagination';
import {api} from './api';
import {createPageQuery, CURSOR_PAGINATION, type Cursor} from './pagination';

/** The queries that a ledger entry changes. */
export const LEDGER_TAGS = ['Balance', 'Customer', 'LedgerEntry'] as const;

interface CustomerListArguments {
  storeId: string;
  sort?: CustomerSort;
  query?: string;
  excludedCustomerId?: string;
  mergedIntoCustomerId?: string;
}

export function getCustomerPath({storeId, customerId}: CustomerParams): string {
  return `/stores/${storeId}/customers/${customerId}`;
}

export function getCustomerParams(customer: Customer): CustomerParams {
  return {storeId: customer.storeId, customerId: customer.id};
}

const ledgerApi = api.injectEndpoints({
  endpoints: build => ({
    listBalances: build.infiniteQuery<Page<StoreBalance>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: createPageQuery(() => ({url: '/me/balances'})),
      providesTags: ['Balance'],
    }),
    getBuyerBalanceSummary: build.query<BalanceSummary, void>({
      query: () => ({url: '/me/balance-summary'}),
      providesTags: ['Balance'],
    }),
    getStoreBalanceSummary: build.query<BalanceSummary, string>({
      query: storeId => ({url: `/stores/${storeId}/balance-summary`}),
      providesTags: ['Customer'],
    }),
    listCustomers: build.infiniteQuery<Page<Customer>, CustomerListArguments, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: createPageQuery(({storeId, ...params}) => ({
        url: `/stores/${storeId}/customers`,
        params,
      })),
      providesTags: ['Customer'],
    }),
    getCustomer: build.query<Customer, CustomerParams>({
      query: params => ({url: getCustomerPath(params)}),
      providesTags: ['Customer'],
    }),
    updateCustomer: build.mutation<Customer, CustomerParams & {changes: UpdateCustomerInput}>({
      query: params => ({method: 'PATCH', url: getCustomerPath(params), data: params.changes}),
      invalidatesTags: ['Customer', 'Thread'],
    }),
    mergeCustomers: build.mutation<Customer, CustomerParams & {sourceCustomerId: string}>({
      query: ({sourceCustomerId, ...params}) => ({
        method: 'POST',
        url: `${getCustomerPath(params)}/merge`,
        data: {sourceCustomerId},
      }),
      invalidatesTags: LEDGER_TAGS,
    }),
    listLedgerEntries: build.infiniteQuery<Page<LedgerEntry>, CustomerParams, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: createPageQuery(params => ({url: `${getCustomerPath(params)}/ledger-entries`})),
      providesTags: ['LedgerEntry'],
    }),
    listCustomPrices: build.infiniteQuery<Page<CustomPrice>, CustomerParams, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: createPageQuery(params => ({url: `${getCustomerPath(params)}/prices`})),
      providesTags: ['CustomPrice'],
    }),
    setCustomPrice: build.mutation<CustomPrice, CustomPriceParams & {priceMinor: number}>({
      query: ({priceMinor, ...params}) => ({
        method: 'PUT',
        url: `${getCustomerPath(params)}/prices/${params.itemId}`,
        data: {priceMinor},
      }),
      invalidatesTags: ['CustomPrice'],
    }),
    deleteCustomPrice: build.mutation<CustomPrice, CustomPriceParams>({
      query: params => ({
        method: 'DELETE',
        url: `${getCustomerPath(params)}/prices/${params.itemId}`,
      }),
      invalidatesTags: ['CustomPrice'],
    }),
  }),
});

export const {
  useDeleteCustomPriceMutation,
  useGetBuyerBalanceSummaryQuery,
  useGetCustomerQuery,
  useGetStoreBalanceSummaryQuery,
  useListBalancesInfiniteQuery,
  useListCustomersInfiniteQuery,
  useListCustomPricesInfiniteQuery,
  useListLedgerEntriesInfiniteQuery,
  useMergeCustomersMutation,
  useSetCustomPriceMutation,
  useUpdateCustomerMutation,
} = ledgerApi;
