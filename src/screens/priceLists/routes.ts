import type {ScreenLoaders} from '../../navigations/routeTypes';
import {PriceListImportScreen} from './priceListImport.screen';

export type PriceListParamList = {
  PriceListImport: undefined;
};

export const PRICE_LIST_SCREENS: ScreenLoaders<PriceListParamList> = {
  PriceListImport: () => PriceListImportScreen,
};
