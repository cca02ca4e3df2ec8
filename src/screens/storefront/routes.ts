import type {ScreenLoaders} from '../../navigations/routeTypes';
import {StorefrontScreen} from './storefront.screen';

export type StorefrontParamList = {
  /** `query` filters the catalog; `requestText` opens the request sheet with that text. */
  Storefront: {storeId: string; query?: string; requestText?: string};
};

export const STOREFRONT_SCREENS: ScreenLoaders<StorefrontParamList> = {
  Storefront: () => StorefrontScreen,
};
