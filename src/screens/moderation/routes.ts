import type {ScreenLoaders} from '../../navigations/routeTypes';
import {BlockedUsersScreen} from './blockedUsers.screen';

export type ModerationParamList = {
  BlockedUsers: undefined;
};

export const MODERATION_SCREENS: ScreenLoaders<ModerationParamList> = {
  BlockedUsers: () => BlockedUsersScreen,
};
