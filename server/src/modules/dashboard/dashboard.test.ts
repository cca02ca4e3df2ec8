import {randomUUID} from 'node:crypto';
import {afterEach, expect, test, vi} from 'vitest';
import {createTestCart, placeTestOrder} from '../../../test/checkoutFixtures';
import {createTestItem, createTestOffer, createTestStore} from '../../../test/storeFixtures';
import {setUpTestServer, TEST_START_TIME} from '../../../test/testServer';

const server = setUpTestServer();
const COMPLETION_ACTIONS = ['accept', 'mark_ready', 'complete'];

afterEach(() => vi.unstubAllEnvs());

async function applyActions(seller, orderId, actions) {
  for (const action of actions) {
    const response = await seller.post(`/orders/${orderId}/transitions`, {action});
    expect(response.status).toBe(200);
  }
}

async function createOrder({seller, store, buyer, lines}, actions, fields) {
  const order = await placeTestOrder(buyer, store.id, lines, fields);
  await applyActions(seller, order.id, actions);
  return order;
}

async function createCompletedOrder(cart, completedAt = TEST_START_TIME) {
  server.clock.freezeAt(completedAt);
  await createOrder(cart, COMPLETION_ACTIONS);
  server.clock.freezeAt(TEST_START_TIME);
}

async function recordLedgerEntry({seller, store}, type, amountMinor) {
  const customer = await seller.post(`/stores/${store.id}/customers`, {name: `Customer ${type}`});
  const response = await seller.post(
    `/stores/${store.id}/customers/${customer.body.id}/ledger-entries`,
    {id: randomUUID(), type, amountMinor},
  );
  expect(response.status).toBe(201);
}

async function getDashboard({seller, store}) {
  return (await seller.get(`/stores/${store.id}/dashboard`)).body;
}

test('a new store has no activity', async () => {
  expect(await getDashboard(await createTestStore(server))).toMatchObject({
    last30Days: {salesMinor: 0, orderCount: 0},
    topItems: [],
    pendingOrderCount: 0,
    dueMinor: 0,
    hasItems: false,
    hasOrders: false,
    hasSales: false,
  });
});

test('returns 403 to a buyer', async () => {
  const {buyer, store} = await createTestCart(server);

  expect((await buyer.get(`/stores/${store.id}/dashboard`)).status).toBe(403);
});

test('a sale counts at its total after the discount', async () => {
  const cart = await createTestCart(server);
  await createTestOffer(server, cart.store.id, {value: 10});

  await createCompletedOrder(cart);

  expect((await getDashboard(cart)).today).toEqual({salesMinor: 9000, orderCount: 1});
});

test.each(['UTC', 'America/Los_Angeles'])(
  'sales at 23:55 and 00:05 IST fall on different days with the server in %s',
  async timeZone => {
    vi.stubEnv('TZ', timeZone);
    const cart = await createTestCart(server);

    await createCompletedOrder(cart, '2027-03-09T23:55:00+05:30');
    await createCompletedOrder(cart, '2027-03-10T00:05:00+05:30');

    expect((await getDashboard(cart)).dailySales.slice(-2)).toEqual([
      {date: '2027-03-09', salesMinor: 10_000, orderCount: 1},
      {date: '2027-03-10', salesMinor: 10_000, orderCount: 1},
    ]);
  },
);

test.each([
  ['03-10T00:00:00.000', [1, 1, 1]],
  ['03-09T23:59:59.999', [0, 1, 1]],
  ['03-04T00:00:00.000', [0, 1, 1]],
  ['03-03T23:59:59.999', [0, 0, 1]],
  ['02-09T00:00:00.000', [0, 0, 1]],
  ['02-08T23:59:59.999', [0, 0, 0]],
])('a sale at %s IST counts as %j in today, 7 and 30 days', async (time, expectedCounts) => {
  const cart = await createTestCart(server);
  await createCompletedOrder(cart, `2027-${time}+05:30`);

  const {today, last7Days, last30Days} = await getDashboard(cart);

  expect([today, last7Days, last30Days].map(totals => totals.orderCount)).toEqual(expectedCounts);
});

test('a sale is dated by its completion', async () => {
  const cart = await createTestCart(server);
  const order = await createOrder(cart, ['accept', 'mark_ready']);
  server.clock.freezeAt('2027-03-12T06:30:00.000Z');

  await applyActions(cart.seller, order.id, ['complete']);

  expect((await getDashboard(cart)).today.orderCount).toBe(1);
});

test.each([
  [['accept', 'mark_ready']],
  [['reject']],
  [['accept', 'cancel']],
  [['accept', 'mark_ready', 'mark_returned']],
])('an order after %j is not a sale', async actions => {
  const cart = await createTestCart(server);

  await createOrder(cart, actions);

  expect(await getDashboard(cart)).toMatchObject({
    today: {salesMinor: 0},
    hasOrders: true,
    hasSales: false,
  });
});

test("another store's sale is not counted", async () => {
  await createCompletedOrder(await createTestCart(server));

  expect(await getDashboard(await createTestStore(server))).toMatchObject({
    today: {salesMinor: 0},
    topItems: [],
  });
});

test('a sale older than 30 days sets hasSales but gives no top item', async () => {
  const cart = await createTestCart(server);

  await createCompletedOrder(cart, '2027-01-01T06:30:00.000Z');

  expect(await getDashboard(cart)).toMatchObject({hasSales: true, topItems: []});
});

test('counts open orders, and the placed ones among them', async () => {
  const cart = await createTestCart(server);
  await createOrder(cart, []);
  await createOrder(cart, ['accept']);
  await createCompletedOrder(cart);

  expect(await getDashboard(cart)).toMatchObject({pendingOrderCount: 2, placedOrderCount: 1});
});

test('counts a payment claim on a rejected order', async () => {
  const cart = await createTestCart(server, {upiId: 'joshi@oksbi'});
  const order = await createOrder(cart, ['reject'], {paymentMethod: 'upi'});

  await cart.buyer.post(`/orders/${order.id}/payment`, {action: 'claim', paidMinor: 10_000});

  expect((await getDashboard(cart)).claimedPaymentCount).toBe(1);
});

test('counts a paid order that was cancelled as a refund due', async () => {
  const cart = await createTestCart(server);
  const order = await createOrder(cart, ['accept']);
  await cart.seller.post(`/orders/${order.id}/payment`, {action: 'confirm'});

  await applyActions(cart.seller, order.id, ['cancel']);

  expect((await getDashboard(cart)).refundDueCount).toBe(1);
});

test("one customer's advance does not reduce dueMinor", async () => {
  const cart = await createTestCart(server);
  await recordLedgerEntry(cart, 'credit', 30_000);
  await recordLedgerEntry(cart, 'payment', 5000);

  expect((await getDashboard(cart)).dueMinor).toBe(30_000);
});

test('a ledger payment is not a sale', async () => {
  const cart = await createTestCart(server);

  await recordLedgerEntry(cart, 'payment', 5000);

  expect((await getDashboard(cart)).today.salesMinor).toBe(0);
});

test('top items are summed across sales and ranked by amount', async () => {
  const cart = await createTestCart(server);
  const ghee = await createTestItem(server, cart.store.id, {name: 'Ghee', priceMinor: 60_000});
  await createCompletedOrder(cart);
  await createCompletedOrder({...cart, lines: [...cart.lines, {storeItemId: ghee.id, qty: 0.5}]});

  expect((await getDashboard(cart)).topItems).toEqual([
    {name: 'Ghee', unit: 'kg', qty: 0.5, salesMinor: 30_000},
    {name: 'Test item', unit: 'kg', qty: 2, salesMinor: 20_000},
  ]);
});

test('a renamed item is one top item under its newest name', async () => {
  const cart = await createTestCart(server);
  await createCompletedOrder(cart, '2027-03-09T06:30:00.000Z');
  await cart.seller.patch(`/stores/${cart.store.id}/items/${cart.item.id}`, {name: 'House blend'});
  await createCompletedOrder(cart);

  expect((await getDashboard(cart)).topItems).toMatchObject([{name: 'House blend', qty: 2}]);
});

test("top items are named in the seller's language", async () => {
  const cart = await createTestCart(server);
  const onion = await createTestItem(server, cart.store.id, {
    name: 'Onion',
    nameHi: 'प्याज़',
    nameMr: 'कांदा',
  });
  await createCompletedOrder({...cart, lines: [{storeItemId: onion.id, qty: 1}]});

  const {topItems} = await getDashboard({...cart, seller: cart.seller.withLanguage('mr')});

  expect(topItems).toMatchObject([{name: 'कांदा'}]);
});
