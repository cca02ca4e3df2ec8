import type {ScreenLoaders} from '../../navigations/routeTypes';
import {CreateGroupScreen} from './createGroup.screen';
import {GroupDetailScreen} from './groupDetail.screen';
import {GroupMembersScreen} from './groupMembers.screen';
import {JoinGroupScreen} from './joinGroup.screen';
import {JoinRequestsScreen} from './joinRequests.screen';

export type GroupParamList = {
  CreateGroup: undefined;
  GroupDetail: {groupId: string};
  GroupMembers: {groupId: string};
  JoinGroup: {inviteCode?: string};
  JoinRequests: {groupId: string};
};

export const GROUP_SCREENS: ScreenLoaders<GroupParamList> = {
  CreateGroup: () => CreateGroupScreen,
  GroupDetail: () => GroupDetailScreen,
  GroupMembers: () => GroupMembersScreen,
  JoinGroup: () => JoinGroupScreen,
  JoinRequests: () => JoinRequestsScreen,
};
