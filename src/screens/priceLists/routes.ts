import type {ScreenLoaders} from '../../navigations/routeTypes';

export type PriceListParamList = {
  PriceListImport: undefined;
};

export const PRICE_LIST_SCREENS: ScreenLoaders<PriceListParamList> = {};
