import type {DeletionPreview} from '@gallihaat/models/deletion';
import {api} from './api';

/** The path of the account or of a store. */
export type DeletionPath = '/me' | `/stores/${string}`;

const deletionApi = api.injectEndpoints({
  endpoints: build => ({
    getDeletionPreview: build.query<DeletionPreview, DeletionPath>({
      query: path => ({url: `${path}/deletion-preview`}),
      providesTags: ['Order', 'Balance'],
    }),
    deleteResource: build.mutation<void, DeletionPath>({
      query: path => ({method: 'DELETE', url: path}),
      // After a failure, the preview may have a new blocking order.
      invalidatesTags: (_result, error, path) =>
        path === '/me' && !error ? [] : ['CurrentUser', 'Order'],
    }),
  }),
});

export const {useGetDeletionPreviewQuery, useDeleteResourceMutation} = deletionApi;
