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
      invalidatesTags: (_result, _error, path) => (path === '/me' ? [] : ['CurrentUser']),
    }),
  }),
});

export const {useGetDeletionPreviewQuery, useDeleteResourceMutation} = deletionApi;
