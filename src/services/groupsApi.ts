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
import {createPageQuery, CURSOR_PAGINATION, type Cursor} from './pagination';

const groupsApi = api.injectEndpoints({
  endpoints: build => ({
    listNearbyGroups: build.infiniteQuery<Page<Group>, Coordinates, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: createPageQuery(params => ({url: '/groups', params})),
      providesTags: ['Group'],
    }),
    listOwnGroups: build.infiniteQuery<Page<Group>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: createPageQuery(() => ({url: '/me/groups', pageSize: MAX_PAGE_SIZE})),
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
      queryFn: createPageQuery(groupId => ({url: `/groups/${groupId}/members`})),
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
      queryFn: createPageQuery(groupId => ({url: `/groups/${groupId}/join-requests`})),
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
