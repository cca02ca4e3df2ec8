import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {buildOrderInput} from '../checkoutFixtures';
import {createTestLedger} from '../ledgerFixtures';
import {interleaveRequests} from '../lockFixtures';
import {addTestOrder, createTestOrder} from '../orderFixtures';
import {createTestItem} from '../storeFixtures';
import {setUpTestServer} from '../testServer';

const server = setUpTestServer();

// Checkout and every order action write this table last, after all of their checks.
const BEFORE_LAST_WRITE = 'LOCK TABLE order_events IN SHARE MODE';

function runRace(...requestStarters) {
  return interleaveRequests(server.database, BEFORE_LAST_WRITE, requestStarters);
}

/** A buyer with a credit limit of ₹150, and cart `lines` of ₹100. */
async function createLimitedCustomer() {
  const {seller, store, ledger, buyer} = await createTestLedger(server);
  await seller.patch(ledger.url, {creditLimitMinor: 15_000});
  const lines = [{storeItemId: (await createTestItem(server, store.id)).id, qty: 1}];
  const input = await buildOrderInput(buyer, store.id, lines, {paymentMethod: 'khata'});
  const placeOrder = () => buyer.post('/orders', {...input, id: randomUUID()});
  return {seller, store, buyer, lines, placeOrder};
}

test.each([
  ['accept', 'cancel'],
  ['cancel', 'accept'],
])(
  'an uncommitted %s and a %s leave a cancelled khata order and no balance',
  async (...actions) => {
    const {seller, sendTransition, getOrder, getBalanceMinor} = await createTestOrder(server, {
      paymentMethod: 'khata',
    });

    await runRace(...actions.map(action => () => sendTransition(seller, action)));

    expect([(await getOrder()).state, await getBalanceMinor()]).toEqual(['cancelled', 0]);
  },
);

test('the credit limit counts a khata order that is not yet committed', async () => {
  const {placeOrder} = await createLimitedCustomer();

  const responses = await runRace(placeOrder, placeOrder);

  expect(responses.map(response => response.status)).toEqual([201, 409]);
});

test('the credit limit counts a khata order that is being accepted', async () => {
  const parties = await createLimitedCustomer();
  const {seller, sendTransition} = await addTestOrder(parties, {paymentMethod: 'khata'});

  const responses = await runRace(() => sendTransition(seller, 'accept'), parties.placeOrder);

  expect(responses.map(response => response.status)).toEqual([200, 409]);
});
