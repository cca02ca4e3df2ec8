import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {buildMessage, SELLER_ORIGIN, THREAD, THREAD_KEY} from '../../dev/testing/chatFixtures';
import {buildPage, installFakeApi} from '../../dev/testing/fakeApi';
import {CREDIT, CUSTOMER, CUSTOMER_PATH} from '../../dev/testing/ledgerFixtures';
import {buildOrderDetail, ORDER_ID} from '../../dev/testing/orderResponses';
import {BUYER, renderApp, SELLER, STORE_ID} from '../../dev/testing/renderApp';
import {buildStore} from '../../dev/testing/storeBuilders';
import {ITEMS} from '../../dev/testing/storefrontFixtures';
import {openScreen} from '../navigations/navigationRef';

const STORE_PATH = `/stores/${STORE_ID}`;
const ROUTES = {
  'GET /stores': buildPage([buildStore({distanceKm: 1})]),
  [`GET ${STORE_PATH}`]: buildStore(),
  [`GET ${STORE_PATH}/items`]: buildPage(ITEMS),
  'GET /orders': buildPage([buildOrderDetail()]),
  [`GET /orders/${ORDER_ID}`]: buildOrderDetail(),
  [`GET ${CUSTOMER_PATH}`]: CUSTOMER,
  [`GET ${CUSTOMER_PATH}/ledger-entries`]: buildPage([{...CREDIT, note: 'Cooking oil'}]),
  'GET /threads': buildPage([{...THREAD, lastMessage: buildMessage(2)}]),
  'POST /threads': THREAD,
  [`GET /threads/${THREAD.id}/messages`]: buildPage([buildMessage(2), buildMessage(1)]),
};

/** Triggers everything that makes RTK Query remove or refetch an entry. */
async function invalidateCache(socketServer) {
  socketServer.failHandshake();
  socketServer.acceptHandshake();
  socketServer.emitEvent('order:state', {orderId: ORDER_ID, action: 'accept'});
  socketServer.emitEvent('proposal:update', buildMessage(2), SELLER_ORIGIN);
  socketServer.dropConnection();
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
  await jest.advanceTimersByTimeAsync(61_000);
}

beforeEach(() => AppState.addEventListener.mockClear());

test.each([
  ['nearby stores', BUYER, 'Tabs', {screen: 'Home'}, 'Test Kirana'],
  ['a catalog', BUYER, 'Storefront', {storeId: STORE_ID}, 'Onion'],
  ['the order list', BUYER, 'Tabs', {screen: 'Orders'}, /#1001/],
  ['an order', BUYER, 'OrderDetail', {orderId: ORDER_ID}, 'Rice'],
  ['a ledger', SELLER, 'CustomerLedger', {customerId: CUSTOMER.id}, 'Cooking oil'],
  ['the thread list', BUYER, 'Tabs', {screen: 'Chats'}, 'Text 2'],
  ['a thread', BUYER, 'Thread', THREAD_KEY, 'Text 1'],
])(
  'an offline cold start shows %s that the socket and foregrounding had invalidated',
  async (_title, user, screenName, params, expectedText) => {
    const {device, restartApp, socketServer} = await renderApp({
      user,
      screenName,
      params,
      routes: ROUTES,
    });
    await screen.findByText(expectedText);
    await act(async () => openScreen('Tabs'));
    installFakeApi({});
    await act(() => invalidateCache(socketServer));

    act(() => device.setOnline(false));
    await restartApp();

    expect(await screen.findByText(expectedText)).toBeVisible();
  },
);
