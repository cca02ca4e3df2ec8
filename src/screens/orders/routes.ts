import type {ScreenLoaders} from '../../navigations/routeTypes';
import {FilteredOrdersScreen} from './filteredOrders.screen';
import {OrderDetailScreen} from './orderDetail.screen';
import type {OrderFilterName} from './orderFilters';
import {StoreOrdersScreen} from './storeOrders.screen';

export type OrderParamList = {
  /** The seller's orders behind one of the dashboard's counts. */
  FilteredOrders: {filterName: OrderFilterName};
  /** `shouldStartPayment` opens the UPI app once, right after checkout. */
  OrderDetail: {orderId: string; shouldStartPayment?: boolean};
  /** The buyer's orders at one store. */
  StoreOrders: {storeId: string; storeName: string};
};

export const ORDER_SCREENS: ScreenLoaders<OrderParamList> = {
  FilteredOrders: () => FilteredOrdersScreen,
  OrderDetail: () => OrderDetailScreen,
  StoreOrders: () => StoreOrdersScreen,
};
