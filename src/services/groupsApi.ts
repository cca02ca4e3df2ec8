import type {Coordinates} from '@gallihaat/models/geo';
import type {
  CreateGroupInput,
  Group,
  GroupUser,
  GroupUserKey,
  JoinGroupInput,
} from '@gallihaat/models/group';
import {MAX_PAGE_SIZE} from '@gallihaat/models/limits';
import type {Page} from '@gallihaat/models/pagination';
import {api} from './api';
import {CURSOR_PAGINATION, type Cursor} from './pagination';

const groupsApi = api.injectEndpoints({
  endpoints: build => ({
    listNearbyGroups: build.infiniteQuery<Page<Group>, Coordinates, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({queryArg, pageParam: cursor}) => ({url: '/groups', params: {...queryArg, cursor}}),
      providesTags: ['Group'],
    }),
    listOwnGroups: build.infiniteQuery<Page<Group>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({pageParam: cursor}) => ({url: '/me/groups', params: {cursor, limit: MAX_PAGE_SIZE}}),
      providesTags: ['Group'],
    }),
    getGroup: build.query<Group, string>({
      query: groupId => ({url: `/groups/${groupId}`}),
      providesTags: ['Group'],
    }),
    createGroup: build.mutation<Group, CreateGroupInput>({
      query: data => ({method: 'POST', url: '/groups', data}),
      invalidatesTags: ['Group'],
    }),
    joinGroup: build.mutation<Group, JoinGroupInput>({
      query: data => ({method: 'POST', url: '/groups/join', data}),
      invalidatesTags: ['Group'],
    }),
    listGroupMembers: build.infiniteQuery<Page<GroupUser>, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({queryArg: groupId, pageParam: cursor}) => ({
        url: `/groups/${groupId}/members`,
        params: {cursor},
      }),
      providesTags: ['Group'],
    }),
    removeGroupMember: build.mutation<void, GroupUserKey>({
      query: ({groupId, userId}) => ({
        method: 'DELETE',
        url: `/groups/${groupId}/members/${userId}`,
      }),
      invalidatesTags: ['Group'],
    }),
    listJoinRequests: build.infiniteQuery<Page<GroupUser>, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({queryArg: groupId, pageParam: cursor}) => ({
        url: `/groups/${groupId}/join-requests`,
        params: {cursor},
      }),
      providesTags: ['Group'],
    }),
    createJoinRequest: build.mutation<Group, string>({
      query: groupId => ({method: 'POST', url: `/groups/${groupId}/join-requests`, data: {}}),
      invalidatesTags: ['Group'],
    }),
    approveJoinRequest: build.mutation<void, GroupUserKey>({
      query: ({groupId, userId}) => ({
        method: 'POST',
        url: `/groups/${groupId}/join-requests/${userId}/approve`,
        data: {},
      }),
      invalidatesTags: ['Group'],
    }),
    deleteJoinRequest: build.mutation<void, GroupUserKey>({
      query: ({groupId, userId}) => ({
        method: 'DELETE',
        url: `/groups/${groupId}/join-requests/${userId}`,
      }),
      invalidatesTags: ['Group'],
    }),
  }),
});

export const {
  useListNearbyGroupsInfiniteQuery,
  useListOwnGroupsInfiniteQuery,
  useGetGroupQuery,
  useCreateGroupMutation,
  useJoinGroupMutation,
  useListGroupMembersInfiniteQuery,
  useRemoveGroupMemberMutation,
  useListJoinRequestsInfiniteQuery,
  useCreateJoinRequestMutation,
  useApproveJoinRequestMutation,
  useDeleteJoinRequestMutation,
} = groupsApi;
