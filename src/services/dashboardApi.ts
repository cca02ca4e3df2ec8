import type {StoreDashboard} from '@gallihaat/models/dashboard';
import {api} from './api';

const dashboardApi = api.injectEndpoints({
  endpoints: build => ({
    getStoreDashboard: build.query<StoreDashboard, string>({
      query: storeId => ({url: `/stores/${storeId}/dashboard`}),
      // The response summarizes orders, balances and the catalog, so a change to any refetches it.
      providesTags: ['Dashboard', 'Order', 'Customer', 'Item'],
    }),
  }),
});

export const {useGetStoreDashboardQuery} = dashboardApi;
