import type {ScreenLoaders} from '../../navigations/routeTypes';
import {SellerOnboardingScreen} from './sellerOnboarding.screen';
import {StoreSettingsScreen} from './storeSettings.screen';

export type StoreParamList = {
  SellerOnboarding: undefined;
  StoreSettings: undefined;
};

export const STORE_SCREENS: ScreenLoaders<StoreParamList> = {
  SellerOnboarding: () => SellerOnboardingScreen,
  StoreSettings: () => StoreSettingsScreen,
};
