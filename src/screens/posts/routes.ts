import type {ScreenLoaders} from '../../navigations/routeTypes';
import {PostComposerScreen} from './postComposer.screen';
import {PostDetailScreen} from './postDetail.screen';
import {StoreFeedScreen} from './storeFeed.screen';

export type PostParamList = {
  StoreFeed: {storeId: string};
  PostDetail: {postId: string};
  /** Without `groupId`, the initial target is the feed of the user's own store. */
  PostComposer: {groupId?: string};
};

export const POST_SCREENS: ScreenLoaders<PostParamList> = {
  StoreFeed: () => StoreFeedScreen,
  PostDetail: () => PostDetailScreen,
  PostComposer: () => PostComposerScreen,
};
