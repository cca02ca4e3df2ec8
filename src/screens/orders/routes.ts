import type {ScreenLoaders} from '../../navigations/routeTypes';

export type OrderParamList = {
  /** `shouldStartPayment` opens the UPI app once, right after checkout. */
  OrderDetail: {orderId: string; shouldStartPayment?: boolean};
  /** The buyer's orders at one store. */
  StoreOrders: {storeId: string; storeName: string};
};

export const ORDER_SCREENS: ScreenLoaders<OrderParamList> = {};
