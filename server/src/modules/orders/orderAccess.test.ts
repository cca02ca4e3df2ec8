import {describe, expect, test} from 'vitest';
import {COURIER_FIELDS, createTestOrder, updateRow} from '../../../test/orderFixtures';
import {createTestStore} from '../../../test/storeFixtures';
import {setUpTestServer, TEST_START_TIME} from '../../../test/testServer';
import {anonymizeBuyerOrders} from './orderAnonymization.service';

const server = setUpTestServer();

test('an order is unknown to another seller on every route', async () => {
  const {order, sendTransition, sendPayment} = await createTestOrder(server);
  const {seller: otherSeller} = await createTestStore(server);

  const responses = [
    await otherSeller.get(`/orders/${order.id}`),
    await sendTransition(otherSeller, 'cancel'),
    await sendPayment(otherSeller, 'confirm'),
  ];

  expect(responses.map(response => response.status)).toEqual([404, 404, 404]);
});

test("the seller receives the buyer's phone and address", async () => {
  const {buyer, seller, getOrder} = await createTestOrder(server);

  expect(await getOrder(seller)).toMatchObject({buyerPhone: buyer.phone, address: '12 Test Lane'});
});

test.each(['buyer', 'seller'])(
  "the %s receives neither the seller's phone nor coordinates",
  async role => {
    const fixture = await createTestOrder(server, {paymentMethod: 'upi'});
    const user = fixture[role];

    const json = JSON.stringify([
      await fixture.getOrder(user),
      (await user.get('/orders', {role})).body,
    ]);

    expect(json).not.toContain(fixture.seller.phone);
    expect(json).not.toMatch(/"(lat|lng)"/);
  },
);

test.each([
  ['buyer', 'upi', 'kirana@okbank'],
  ['buyer', 'cash', null],
  ['buyer', 'khata', null],
  ['seller', 'cash', 'kirana@okbank'],
])('the %s of a %s order receives upiId %s', async (role, paymentMethod, expectedUpiId) => {
  const fixture = await createTestOrder(server, {paymentMethod});

  expect((await fixture.getOrder(fixture[role])).upiId).toBe(expectedUpiId);
});

describe('an order from a deleted store', () => {
  async function createOrphanedOrder() {
    const fixture = await createTestOrder(server, {state: 'completed', paymentMethod: 'upi'});
    await updateRow(server, 'stores', fixture.store.id, {ownerId: null, hiddenAt: TEST_START_TIME});
    return fixture;
  }

  test('stays readable, without the UPI ID', async () => {
    const {getOrder} = await createOrphanedOrder();

    expect(await getOrder()).toMatchObject({
      storeName: 'Test Kirana',
      isReadOnly: true,
      upiId: null,
    });
  });

  test('refuses an action', async () => {
    const {buyer, sendPayment} = await createOrphanedOrder();

    expect((await sendPayment(buyer, 'claim', {paidMinor: 100})).body.code).toBe('ORDER_READ_ONLY');
  });
});

describe('an anonymized order', () => {
  test('has no name, phone or address', async () => {
    const {buyer, seller, getOrder} = await createTestOrder(server, {
      state: 'rejected',
      ...COURIER_FIELDS,
    });

    await anonymizeBuyerOrders(server.database, buyer.id);

    expect(await getOrder(seller)).toMatchObject({
      buyerId: null,
      buyerName: '',
      buyerPhone: null,
      address: null,
      pincode: null,
    });
  });

  test.each([
    ['confirm', 200],
    ['charge_to_ledger', 409],
  ])('answers %s with %i', async (action, expectedStatus) => {
    const {buyer, seller, sendPayment} = await createTestOrder(server, {state: 'completed'});
    await anonymizeBuyerOrders(server.database, buyer.id);

    expect((await sendPayment(seller, action)).status).toBe(expectedStatus);
  });
});
