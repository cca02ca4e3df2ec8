import type {BlockedUser, ContentReport, CreateReportInput} from '@gallihaat/models/moderation';
import type {Page} from '@gallihaat/models/pagination';
import {api} from './api';
import {createPageQuery, CURSOR_PAGINATION, type Cursor} from './pagination';

const BLOCK_TAGS = ['Block', 'Comment', 'Post'] as const;

const moderationApi = api.injectEndpoints({
  endpoints: build => ({
    reportContent: build.mutation<ContentReport, CreateReportInput>({
      query: data => ({method: 'POST', url: '/reports', data}),
    }),
    listBlockedUsers: build.infiniteQuery<Page<BlockedUser>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: createPageQuery(() => ({url: '/me/blocks'})),
      providesTags: ['Block'],
    }),
    blockUser: build.mutation<void, string>({
      query: userId => ({method: 'PUT', url: `/me/blocks/${userId}`, data: {}}),
      invalidatesTags: BLOCK_TAGS,
    }),
    unblockUser: build.mutation<void, string>({
      query: userId => ({method: 'DELETE', url: `/me/blocks/${userId}`}),
      invalidatesTags: BLOCK_TAGS,
    }),
  }),
});

export const {
  useReportContentMutation,
  useListBlockedUsersInfiniteQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
} = moderationApi;
