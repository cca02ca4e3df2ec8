import {sql} from 'kysely';
import {describe, expect, test} from 'vitest';
import {buildOrderInput} from '../../../test/checkoutFixtures';
import {createTestLedger} from '../../../test/ledgerFixtures';
import {createTestItem} from '../../../test/storeFixtures';
import {setUpTestServer, TEST_START_TIME} from '../../../test/testServer';
import {lockCustomer} from './customerAccess.service';
import {appendLedgerEntry, buildReversal} from './entryWriter.service';
import {recordOrderCredit} from './orderCredit.service';

const server = setUpTestServer();

/** A customer with `customerSettings` at a store that sells one item at ₹100 a kg. */
async function createCreditStore(customerSettings = {}, storeColumns = {}) {
  const {seller, store, buyer, ledger} = await createTestLedger(server, storeColumns);
  const item = await createTestItem(server, store.id);
  await seller.patch(ledger.url, customerSettings);

  async function placeKhataOrder(qty) {
    const lines = [{storeItemId: item.id, qty}];
    return buyer.post(
      '/orders',
      await buildOrderInput(buyer, store.id, lines, {paymentMethod: 'khata'}),
    );
  }
  const transitionOrder = (order, action) =>
    seller.post(`/orders/${order.id}/transitions`, {action});
  return {ledger, placeKhataOrder, transitionOrder};
}

async function createAcceptedOrder() {
  const fixture = await createCreditStore();
  const order = (await fixture.placeKhataOrder(3)).body;
  await fixture.transitionOrder(order, 'accept');
  return {...fixture, order};
}

async function countBlockedConnections() {
  const {rows} = await sql`
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
  `.execute(server.database);
  return rows.length;
}

test.each([
  [true, null, 201],
  [true, false, 409],
  [false, null, 409],
  [false, true, 201],
])(
  'with store creditAllowed %s and override %s, a khata order gets %i',
  async (storeValue, override, expectedStatus) => {
    const {placeKhataOrder} = await createCreditStore(
      {creditAllowed: override},
      {creditAllowed: storeValue},
    );

    expect((await placeKhataOrder(1)).status).toBe(expectedStatus);
  },
);

describe('a credit limit of ₹500', () => {
  const LIMIT = {creditLimitMinor: 50_000};

  test('allows an order that reaches it exactly', async () => {
    const {placeKhataOrder} = await createCreditStore(LIMIT);

    expect((await placeKhataOrder(5)).status).toBe(201);
  });

  test('counts the balance and the orders not yet accepted', async () => {
    const {ledger, placeKhataOrder} = await createCreditStore(LIMIT);
    await ledger.addEntry('credit', 15_000);
    await placeKhataOrder(2);

    expect((await placeKhataOrder(2)).body).toMatchObject({
      code: 'CREDIT_LIMIT_EXCEEDED',
      message: expect.stringContaining('₹150 left'),
    });
  });

  test('does not count a rejected order', async () => {
    const {placeKhataOrder, transitionOrder} = await createCreditStore(LIMIT);
    await transitionOrder((await placeKhataOrder(4)).body, 'reject');

    expect((await placeKhataOrder(4)).status).toBe(201);
  });

  test('passes only one of several concurrent orders of ₹300', async () => {
    const {placeKhataOrder} = await createCreditStore(LIMIT);

    const responses = await Promise.all([3, 3, 3, 3].map(placeKhataOrder));

    expect(responses.map(response => response.status).sort()).toEqual([201, 409, 409, 409]);
  });
});

describe("an accepted order's credit", () => {
  test('links to the order', async () => {
    const {ledger, order} = await createAcceptedOrder();

    expect(await ledger.listEntries()).toMatchObject([
      {type: 'credit', amountMinor: 30_000, orderId: order.id, orderNumber: order.number},
    ]);
  });

  test('is not reversed again by a cancellation after the seller reversed it', async () => {
    const {ledger, order, transitionOrder} = await createAcceptedOrder();
    const [credit] = await ledger.listEntries();
    await ledger.reverseEntry(credit.id);

    const response = await transitionOrder(order, 'cancel');

    expect(response.body.state).toBe('cancelled');
    expect((await ledger.getCustomer()).balanceMinor).toBe(0);
  });

  test('is not reversed again by a cancellation that waited for a concurrent reversal', async () => {
    const {ledger, order, transitionOrder} = await createAcceptedOrder();
    const [credit] = await ledger.listEntries();
    let cancellation;

    await server.database.transaction().execute(async transaction => {
      const customer = await lockCustomer(transaction, credit);
      cancellation = transitionOrder(order, 'cancel');
      await expect.poll(countBlockedConnections, {timeout: 10_000}).toBe(1);
      await appendLedgerEntry(transaction, customer, buildReversal(credit, TEST_START_TIME));
    });

    expect((await cancellation).body.state).toBe('cancelled');
    expect((await ledger.getCustomer()).balanceMinor).toBe(0);
  });

  test('is the only one that the database accepts for the order', async () => {
    const {order} = await createAcceptedOrder();

    await expect(recordOrderCredit(server.database, order, 100, TEST_START_TIME)).rejects.toThrow(
      'ledger_entries_by_order',
    );
  });
});
