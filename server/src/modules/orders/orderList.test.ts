import {beforeAll, expect, test} from 'vitest';
import {
  addTestOrder,
  createOrderParties,
  createTestOrder,
  updateRow,
} from '../../../test/orderFixtures';
import {setUpTestServer, TEST_START_TIME} from '../../../test/testServer';
import {listUnsettledOrders} from './orderList.service';

const server = setUpTestServer();
const LIST_OPTIONS = {language: 'en', limit: 20};

const labelsByOrderId = new Map();
let parties;

async function addLabelledOrder(label, orderParties, options) {
  const fixture = await addTestOrder(orderParties, options);
  labelsByOrderId.set(fixture.order.id, label);
  return fixture;
}

function getLabels(orders) {
  return orders.map(order => labelsByOrderId.get(order.id));
}

beforeAll(async () => {
  parties = await createOrderParties(server);
  const {buyer, seller} = parties;
  await addLabelledOrder('placed', parties);
  await addLabelledOrder('completed', parties, {state: 'completed'});
  const claimed = await addLabelledOrder('claimed', parties, {
    state: 'rejected',
    paymentMethod: 'upi',
  });
  await claimed.sendPayment(buyer, 'claim', {paidMinor: 10_000});
  const refundDue = await addLabelledOrder('refundDue', parties, {state: 'cancelled'});
  await refundDue.sendPayment(seller, 'confirm');
  await addLabelledOrder('otherStore', {...(await createOrderParties(server)), buyer});
});

test.each([
  [{role: 'buyer'}, ['otherStore', 'refundDue', 'claimed', 'completed', 'placed']],
  [{role: 'seller'}, ['refundDue', 'claimed', 'completed', 'placed']],
  [{role: 'seller', state: 'placed'}, ['placed']],
  [{role: 'seller', state: 'placed,completed'}, ['completed', 'placed']],
  [{role: 'seller', payment: 'claimed'}, ['claimed']],
  [{role: 'seller', payment: 'refund_due'}, ['refundDue']],
])('GET /orders with %j lists %j', async (query, expectedLabels) => {
  const {body} = await parties[query.role].get('/orders', query);

  expect(getLabels(body.items)).toEqual(expectedLabels);
});

test("storeId limits a buyer's orders to that store", async () => {
  const {body} = await parties.buyer.get('/orders', {role: 'buyer', storeId: parties.store.id});

  expect(getLabels(body.items)).toEqual(['refundDue', 'claimed', 'completed', 'placed']);
});

test("storeId gives no access to another user's store", async () => {
  const {body} = await parties.buyer.get('/orders', {role: 'seller', storeId: parties.store.id});

  expect(body.items).toEqual([]);
});

test('a summary names the first three lines and omits the lines themselves', async () => {
  const lines = ['Rice', 'Gud', 'Salt', 'Oil'].map(requestText => ({
    requestText,
    qty: 1,
    unit: 'kg',
  }));
  const {buyer} = await createTestOrder(server, {lines});

  const [summary] = (await buyer.get('/orders', {role: 'buyer', view: 'summary'})).body.items;

  expect(summary).toMatchObject({
    lineCount: 4,
    linePreview: 'Rice, Gud, Salt',
    hasUnpricedLine: true,
  });
  expect(summary).not.toHaveProperty('lines');
});

test('the default view has the lines', async () => {
  const {buyer, order} = await createTestOrder(server);

  expect((await buyer.get('/orders', {role: 'buyer'})).body.items[0].lines).toEqual(order.lines);
});

test('an order placed between two pages shifts nothing', async () => {
  const fixture = await createTestOrder(server);
  await addTestOrder(fixture);
  const query = {role: 'buyer', limit: 1};
  const {nextCursor} = (await fixture.buyer.get('/orders', query)).body;
  await addTestOrder(fixture);

  const {body} = await fixture.buyer.get('/orders', {...query, cursor: nextCursor});

  expect(body).toMatchObject({items: [{id: fixture.order.id}], nextCursor: null});
});

test.each([
  {role: 'admin'},
  {role: 'buyer', state: ''},
  {role: 'buyer', state: 'placed,lost'},
  {role: 'buyer', cursor: Buffer.from('[1e30]').toString('base64url')},
])('GET /orders returns 400 for %j', async query => {
  expect((await parties.buyer.get('/orders', query)).status).toBe(400);
});

test("a store's unsettled orders are open, claimed or due a refund", async () => {
  const orders = await listUnsettledOrders(
    server.context,
    {storeId: parties.store.id},
    LIST_OPTIONS,
  );

  expect(getLabels(orders)).toEqual(['refundDue', 'claimed', 'placed']);
});

test("an open order at a removed store is not among the buyer's unsettled orders", async () => {
  const {buyer, store} = await createTestOrder(server);
  await updateRow(server, 'stores', store.id, {hiddenAt: TEST_START_TIME});

  expect(await listUnsettledOrders(server.context, {buyerId: buyer.id}, LIST_OPTIONS)).toEqual([]);
});
