import type {ScreenLoaders} from '../../navigations/routeTypes';
import {OrderDetailScreen} from './orderDetail.screen';
import {StoreOrdersScreen} from './storeOrders.screen';

export type OrderParamList = {
  /** `shouldStartPayment` opens the UPI app once, right after checkout. */
  OrderDetail: {orderId: string; shouldStartPayment?: boolean};
  /** The buyer's orders at one store. */
  StoreOrders: {storeId: string; storeName: string};
};

export const ORDER_SCREENS: ScreenLoaders<OrderParamList> = {
  OrderDetail: () => OrderDetailScreen,
  StoreOrders: () => StoreOrdersScreen,
};
