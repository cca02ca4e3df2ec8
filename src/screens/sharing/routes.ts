import type {ScreenLoaders} from '../../navigations/routeTypes';

export type SharingParamList = {
  ShareCatalog: {storeId: string; itemIds?: string[]};
};

export const SHARING_SCREENS: ScreenLoaders<SharingParamList> = {};
