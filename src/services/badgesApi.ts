import type {BadgeCounts} from '@gallihaat/models/badges';
import {api} from './api';

const badgesApi = api.injectEndpoints({
  endpoints: build => ({
    getBadgeCounts: build.query<BadgeCounts, void>({
      query: () => ({url: '/me/badges'}),
      // Order and group mutations change the counts too, also while the socket is disconnected.
      providesTags: ['Badge', 'Group', 'Order'],
    }),
  }),
});

export const {useGetBadgeCountsQuery} = badgesApi;
