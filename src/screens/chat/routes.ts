import type {ScreenLoaders} from '../../navigations/routeTypes';
import {ThreadScreen} from './thread.screen';

export type ChatParamList = {
  /** `storeItemId` opens the thread ready to ask about, or propose a price for, that item. */
  Thread: {storeId: string; buyerId: string; storeItemId?: string};
};

export const CHAT_SCREENS: ScreenLoaders<ChatParamList> = {Thread: () => ThreadScreen};
