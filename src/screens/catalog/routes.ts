import type {ScreenLoaders} from '../../navigations/routeTypes';
import {AddFromGlobalScreen} from './addFromGlobal.screen';
import {BulkPriceUpdateScreen} from './bulkPriceUpdate.screen';

export type CatalogParamList = {
  AddFromGlobal: undefined;
  BulkPriceUpdate: undefined;
};

export const CATALOG_SCREENS: ScreenLoaders<CatalogParamList> = {
  AddFromGlobal: () => AddFromGlobalScreen,
  BulkPriceUpdate: () => BulkPriceUpdateScreen,
};
