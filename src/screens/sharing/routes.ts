import type {ScreenLoaders} from '../../navigations/routeTypes';
import {ShareCatalogScreen} from './shareCatalog.screen';

export type SharingParamList = {
  /** `itemIds` are the items that the card starts with. */
  ShareCatalog: {storeId: string; itemIds?: string[]};
};

export const SHARING_SCREENS: ScreenLoaders<SharingParamList> = {
  ShareCatalog: () => ShareCatalogScreen,
};
