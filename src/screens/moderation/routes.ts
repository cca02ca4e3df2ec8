import type {ScreenLoaders} from '../../navigations/routeTypes';

export type ModerationParamList = {
  BlockedUsers: undefined;
};

export const MODERATION_SCREENS: ScreenLoaders<ModerationParamList> = {};
