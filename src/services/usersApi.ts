import type {UpdateUserInput, User} from '@gallihaat/models/user';
import {api} from './api';

export const usersApi = api.injectEndpoints({
  endpoints: build => ({
    getCurrentUser: build.query<User, void>({
      query: () => ({url: '/me'}),
      providesTags: ['CurrentUser'],
    }),
    updateCurrentUser: build.mutation<User, UpdateUserInput>({
      query: data => ({method: 'PATCH', url: '/me', data}),
      onQueryStarted: async (_input, {dispatch, queryFulfilled}) => {
        // The caller shows a failure.
        const result = await queryFulfilled.catch(() => null);
        if (result) {
          dispatch(usersApi.util.updateQueryData('getCurrentUser', undefined, () => result.data));
        }
      },
    }),
  }),
});

export const {useGetCurrentUserQuery, useUpdateCurrentUserMutation} = usersApi;
