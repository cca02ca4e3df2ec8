import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {buildOrderInput} from '../checkoutFixtures';
import {createTestLedger} from '../ledgerFixtures';
import {interleaveRequests} from '../lockFixtures';
import {createTestOrder} from '../orderFixtures';
import {createTestItem} from '../storeFixtures';
import {setUpTestServer} from '../testServer';

const server = setUpTestServer();

// Checkout and every order action write this table last, after all of their checks.
const BEFORE_LAST_WRITE = 'LOCK TABLE order_events IN SHARE MODE';

function runRace(...requestStarters) {
  return interleaveRequests(server.database, BEFORE_LAST_WRITE, requestStarters);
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

test('a credit limit of ₹150 counts a khata order of ₹100 that is not yet committed', async () => {
  const {seller, store, ledger, buyer} = await createTestLedger(server);
  await seller.patch(ledger.url, {creditLimitMinor: 15_000});
  const lines = [{storeItemId: (await createTestItem(server, store.id)).id, qty: 1}];
  const input = await buildOrderInput(buyer, store.id, lines, {paymentMethod: 'khata'});
  const placeOrder = () => buyer.post('/orders', {...input, id: randomUUID()});

  const responses = await runRace(placeOrder, placeOrder);

  expect(responses.map(response => response.status)).toEqual([201, 409]);
});
