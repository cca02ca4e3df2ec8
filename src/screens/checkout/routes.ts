import type {ScreenLoaders} from '../../navigations/routeTypes';
import {CartScreen} from './cart.screen';
import {ReorderScreen} from './reorder.screen';

export type CheckoutParamList = {
  Cart: {storeId: string};
  Reorder: {orderId: string};
};

export const CHECKOUT_SCREENS: ScreenLoaders<CheckoutParamList> = {
  Cart: () => CartScreen,
  Reorder: () => ReorderScreen,
};
