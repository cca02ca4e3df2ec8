import type {ScreenLoaders} from '../../navigations/routeTypes';

export type PostParamList = {
  StoreFeed: {storeId: string};
  PostComposer: {groupId?: string};
};

export const POST_SCREENS: ScreenLoaders<PostParamList> = {};
