import {expect, test} from 'vitest';
import {
  addRegisteredCustomer,
  addUnregisteredCustomer,
  createTestLedger,
} from '../../../test/ledgerFixtures';
import {createTestStore} from '../../../test/storeFixtures';
import {setUpTestServer, TEST_START_TIME} from '../../../test/testServer';

const server = setUpTestServer();

async function createDuplicates(openingBalanceMinor = 45_000) {
  const {seller, store, buyer, ledger} = await createTestLedger(server);
  const source = await addUnregisteredCustomer(seller, store.id, {
    phone: buyer.phone,
    openingBalanceMinor,
  });
  return {seller, store, source, target: ledger};
}

test('a merge is suggested on both records when their phones match', async () => {
  const {source, target} = await createDuplicates();

  expect((await source.getCustomer()).duplicateCustomerId).toBe(target.customerId);
  expect((await target.getCustomer()).duplicateCustomerId).toBe(source.customerId);
});

test('a merge is not suggested for a buyer whose phone the store may not see', async () => {
  const {seller, store} = await createTestStore(server);
  const {buyer} = await addRegisteredCustomer(server, seller, store.id, false);

  const source = await addUnregisteredCustomer(seller, store.id, {phone: buyer.phone});

  expect((await source.getCustomer()).duplicateCustomerId).toBeNull();
});

test.each([
  [45_000, 55_000],
  [-45_000, -35_000],
  [0, 10_000],
])('a merge moves a balance of %i and leaves one customer', async (sourceMinor, expectedMinor) => {
  const {seller, store, source, target} = await createDuplicates(sourceMinor);
  await target.addEntry('credit', 10_000);

  await target.mergeCustomer(source);

  expect((await seller.get(`/stores/${store.id}/customers`)).body.items).toMatchObject([
    {id: target.customerId, balanceMinor: expectedMinor, duplicateCustomerId: null},
  ]);
});

test('a merge keeps the earlier due date', async () => {
  const {source, target} = await createDuplicates();
  server.clock.freezeAt('2027-03-20T06:30:00.000Z');
  await target.addEntry('credit', 10_000);

  const response = await target.mergeCustomer(source);

  expect(response.body.dueSince).toBe(TEST_START_TIME);
});

test("a merge gives the source's phone to an unregistered target without one", async () => {
  const {seller, store} = await createTestStore(server);
  const source = await addUnregisteredCustomer(seller, store.id, {phone: '9876543210'});
  const target = await addUnregisteredCustomer(seller, store.id);

  expect((await target.mergeCustomer(source)).body.phone).toBe('+919876543210');
});

test('a merge lets only one of two opposite merges succeed', async () => {
  const {seller, store} = await createTestStore(server);
  const first = await addUnregisteredCustomer(seller, store.id, {openingBalanceMinor: 100});
  const second = await addUnregisteredCustomer(seller, store.id, {openingBalanceMinor: 200});

  const responses = await Promise.all([first.mergeCustomer(second), second.mergeCustomer(first)]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 404]);
  expect((await seller.get(`/stores/${store.id}/customers`)).body.items).toMatchObject([
    {balanceMinor: 300},
  ]);
});

test('a merge refuses a registered source', async () => {
  const {source, target} = await createDuplicates();

  expect((await source.mergeCustomer(target)).body.code).toBe('INVALID_MERGE');
});

test('a merge refuses a source that is the target', async () => {
  const {source} = await createDuplicates();

  expect((await source.mergeCustomer(source)).body.code).toBe('INVALID_MERGE');
});

test("a merge refuses another store's customer as the source", async () => {
  const {source} = await createDuplicates();
  const {target} = await createDuplicates();

  expect((await target.mergeCustomer(source)).status).toBe(404);
});

test('a merge closes the source to new entries', async () => {
  const {source, target} = await createDuplicates();
  await target.mergeCustomer(source);

  expect((await source.addEntry('credit', 100)).status).toBe(404);
});

test('a repeated merge succeeds and moves the balance once', async () => {
  const {source, target} = await createDuplicates();
  await target.mergeCustomer(source);

  expect((await target.mergeCustomer(source)).body.balanceMinor).toBe(45_000);
});

test('a merged source cannot be merged into a second customer', async () => {
  const {seller, store, source, target} = await createDuplicates();
  const otherTarget = await addUnregisteredCustomer(seller, store.id);
  await target.mergeCustomer(source);

  expect((await otherTarget.mergeCustomer(source)).status).toBe(404);
});

test("a merged source's entries stay readable", async () => {
  const {source, target} = await createDuplicates();

  await target.mergeCustomer(source);

  expect(await source.listEntries()).toMatchObject([
    {source: 'merge'},
    {source: 'opening_balance'},
  ]);
});

test('a merged source still has a statement', async () => {
  const {seller, source, target} = await createDuplicates();
  await target.mergeCustomer(source);

  const response = await seller.get(`${source.url}/statement`, {
    startDate: '2027-03-01',
    endDate: '2027-03-31',
  });

  expect(response.headers['content-type']).toBe('application/pdf');
});

test('mergedIntoCustomerId lists every source of a chain of merges', async () => {
  const {seller, store, source, target} = await createDuplicates();
  await source.mergeCustomer(await addUnregisteredCustomer(seller, store.id, {name: 'Oldest'}));
  await target.mergeCustomer(source);

  const response = await seller.get(`/stores/${store.id}/customers`, {
    mergedIntoCustomerId: target.customerId,
  });

  expect(response.body.items.map(customer => customer.name).sort()).toEqual(['Oldest', 'Walk-in']);
});

test("account deletion removes a merged record's name from the ledger export", async () => {
  const {seller, store, buyer, ledger} = await createTestLedger(server);
  const source = await addUnregisteredCustomer(seller, store.id, {
    name: 'Walk-in Name',
    openingBalanceMinor: 45_000,
  });
  await ledger.mergeCustomer(source);
  await ledger.addEntry('payment', 45_000);

  await buyer.delete('/me');

  expect(await seller.get(`/stores/${store.id}/exports/ledger`)).toMatchObject({
    status: 200,
    body: expect.not.stringContaining('Walk-in Name'),
  });
});
