import type {ScreenLoaders} from '../../navigations/routeTypes';

export type CatalogParamList = {
  AddFromGlobal: undefined;
  BulkPriceUpdate: undefined;
};

export const CATALOG_SCREENS: ScreenLoaders<CatalogParamList> = {};
