import type {ScreenLoaders} from '../../navigations/routeTypes';

export type CheckoutParamList = {
  Cart: {storeId: string};
  Reorder: {orderId: string};
};

export const CHECKOUT_SCREENS: ScreenLoaders<CheckoutParamList> = {};
