import type {ScreenLoaders} from '../../navigations/routeTypes';

export type StoreParamList = {
  SellerOnboarding: undefined;
  StoreSettings: undefined;
};

export const STORE_SCREENS: ScreenLoaders<StoreParamList> = {};
