import type {ScreenLoaders} from '../../navigations/routeTypes';

export type GroupParamList = {
  GroupDetail: {groupId: string};
  JoinGroup: {inviteCode?: string};
};

export const GROUP_SCREENS: ScreenLoaders<GroupParamList> = {};
