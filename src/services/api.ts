import {createApi, type BaseQueryApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import {REHYDRATE} from 'redux-persist';
import type {ThunkServices} from '../features/reduxStore';
import type {HttpRequest} from './httpClient';
import {convertToRequestFailure, type RequestFailure} from './requestFailure';

export async function sendApiRequest<Body>(
  request: HttpRequest,
  {extra, signal}: BaseQueryApi,
): Promise<{data: Body} | {error: RequestFailure}> {
  try {
    return {
      data: await (extra as ThunkServices).httpClient.sendRequest<Body>({...request, signal}),
    };
  } catch (error) {
    return {error: convertToRequestFailure(error)};
  }
}

/** Each area adds its endpoints with `injectEndpoints`. Cached data shows while it is refetched. */
export const api = createApi({
  baseQuery: sendApiRequest as BaseQueryFn<HttpRequest, unknown, RequestFailure>,
  tagTypes: [
    'Badge',
    'Balance',
    'Block',
    'Comment',
    'CurrentUser',
    'Customer',
    'CustomPrice',
    'Dashboard',
    'Group',
    'Item',
    'LedgerEntry',
    'Message',
    'Order',
    'Post',
    'Quote',
    'Store',
    'Thread',
  ],
  // The default, 'delayed', holds every invalidation until no request or upload is in flight.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: (action, {reducerPath}) =>
    action.type === REHYDRATE && action.key === reducerPath ? (action.payload as never) : undefined,
  endpoints: () => ({}),
});

export type CacheTags = Parameters<typeof api.util.invalidateTags>[0];
