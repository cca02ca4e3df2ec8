import {act, screen} from '@testing-library/react-native';
import {openScreen} from '../../src/navigations/navigationRef';
import {buildOrderDetail, ORDER_ID} from './orderResponses';
import {BUYER, renderApp, SELLER, STORE_ID} from './renderApp';

export const GET_ORDER = `GET /orders/${ORDER_ID}`;
export const POST_TRANSITION = `POST /orders/${ORDER_ID}/transitions`;
export const POST_PAYMENT = `POST /orders/${ORDER_ID}/payment`;

export const UPI_FIELDS = {
  paymentMethod: 'upi',
  upiId: 'kirana@okbank',
  upiPayeeName: 'Test Kirana',
};

/** Opens the order screen. A restart does not reopen it. */
export async function renderOrder(fields, params = {}) {
  const order = buildOrderDetail(fields);
  const app = await renderApp({
    user: order.role === 'seller' ? SELLER : BUYER,
    routes: {[GET_ORDER]: order, [POST_TRANSITION]: order, [POST_PAYMENT]: order},
  });
  await act(async () => openScreen('OrderDetail', {orderId: ORDER_ID, ...params}));
  await screen.findByText('Order #1001');

  return {
    ...app,
    pressButton: app.pressLastButton,
    changeOrder: async changes => {
      app.api.routes[GET_ORDER] = {...order, ...changes};
      await act(async () => {
        app.socketServer.emitEvent('order:state', {
          orderId: ORDER_ID,
          storeId: STORE_ID,
          state: 'placed',
          action: 'place',
          actorId: BUYER.id,
        });
        await jest.advanceTimersByTimeAsync(1000);
      });
    },
  };
}
