import type {ScreenLoaders} from '../../navigations/routeTypes';
import {CartScreen} from './cart.screen';

export type CheckoutParamList = {
  Cart: {storeId: string};
  Reorder: {orderId: string};
};

export const CHECKOUT_SCREENS: ScreenLoaders<CheckoutParamList> = {
  Cart: () => CartScreen,
};
