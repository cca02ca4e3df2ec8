import {expect, test} from 'vitest';
import {
  addUnregisteredCustomer,
  createTestLedger,
  insertCredits,
} from '../../../test/ledgerFixtures';
import {connectSocket, waitForSocketEvent} from '../../../test/socketFixtures';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();

/** Resolves to the balance:update event that `user` receives after `sendRequest`. */
async function captureBalanceEvent(user, sendRequest) {
  const socket = await connectSocket(server.url, {token: user.getAccessToken()});
  const [event] = await Promise.all([waitForSocketEvent(socket, 'balance:update'), sendRequest()]);
  return event;
}

test.each(['buyer', 'seller'])('a manual entry sends the %s only the storeId', async role => {
  const parties = await createTestLedger(server);

  const event = await captureBalanceEvent(parties[role], () =>
    parties.ledger.addEntry('payment', 20_000, {note: 'Private'}),
  );

  expect(event).toEqual({storeId: parties.store.id});
});

test('a reversal notifies the buyer', async () => {
  const {buyer, store, ledger} = await createTestLedger(server);
  await insertCredits(server, ledger.customerId, 1);
  const [credit] = await ledger.listEntries();

  const event = await captureBalanceEvent(buyer, () => ledger.reverseEntry(credit.id));

  expect(event).toEqual({storeId: store.id});
});

test('a merge notifies the buyer', async () => {
  const {seller, buyer, store, ledger} = await createTestLedger(server);
  const source = await addUnregisteredCustomer(seller, store.id, {openingBalanceMinor: 45_000});

  const event = await captureBalanceEvent(buyer, () => ledger.mergeCustomer(source));

  expect(event).toEqual({storeId: store.id});
});
