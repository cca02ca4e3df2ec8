import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {listAllPages} from '../../../test/apiClient';
import {
  addRegisteredCustomer,
  addUnregisteredCustomer,
  createTestLedger,
} from '../../../test/ledgerFixtures';
import {createTestStore} from '../../../test/storeFixtures';
import {setUpTestServer, TEST_START_TIME} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';
import {
  archiveStoreCustomers,
  detachBuyerCustomers,
  ensureCustomer,
} from './customerLifecycle.service';

const server = setUpTestServer();

describe('adding a customer', () => {
  test.each([
    [45_000, 'increase'],
    [-45_000, 'decrease'],
  ])('records an opening balance of %i as an entry', async (openingBalanceMinor, direction) => {
    const {seller, store} = await createTestStore(server);

    const ledger = await addUnregisteredCustomer(seller, store.id, {openingBalanceMinor});

    expect(await ledger.listEntries()).toMatchObject([
      {
        source: 'opening_balance',
        direction,
        amountMinor: 45_000,
        runningBalanceMinor: openingBalanceMinor,
      },
    ]);
  });

  test('creates one customer and one opening balance for concurrent identical requests', async () => {
    const {seller, store} = await createTestStore(server);
    const url = `/stores/${store.id}/customers`;
    const input = {id: randomUUID(), name: 'Ramesh', openingBalanceMinor: 45_000};

    const responses = await Promise.all([1, 2, 3, 4].map(() => seller.post(url, input)));

    expect(responses.map(response => response.status)).toEqual([201, 201, 201, 201]);
    expect((await seller.get(url)).body.items).toMatchObject([{balanceMinor: 45_000}]);
  });

  test('refuses the same id with other content', async () => {
    const {seller, store} = await createTestStore(server);
    const id = randomUUID();
    await addUnregisteredCustomer(seller, store.id, {id});

    const response = await seller.post(`/stores/${store.id}/customers`, {id, name: 'Other'});

    expect(response.body.code).toBe('ID_CONFLICT');
  });

  test('does not link a phone that has an account', async () => {
    const {seller, store} = await createTestStore(server);
    const user = await createTestUser(server);

    const ledger = await addUnregisteredCustomer(seller, store.id, {
      phone: user.phone,
      openingBalanceMinor: 100,
    });

    expect(await ledger.getCustomer()).toMatchObject({
      buyerId: null,
      name: 'Walk-in',
      duplicateCustomerId: null,
    });
    expect((await user.get('/me/balances')).body.items).toEqual([]);
  });
});

describe('a registered customer', () => {
  test('has no phone after a chat', async () => {
    const {seller, store} = await createTestStore(server);

    const ledger = await addRegisteredCustomer(server, seller, store.id, false);

    expect((await ledger.getCustomer()).phone).toBeNull();
  });

  test('gains the phone with the first order', async () => {
    const {seller, store} = await createTestStore(server);
    const ledger = await addRegisteredCustomer(server, seller, store.id, false);
    const contact = {storeId: store.id, buyerId: ledger.buyer.id, isPhoneShared: true};

    await ensureCustomer(server.database, contact, TEST_START_TIME);

    expect((await ledger.getCustomer()).phone).toBe(ledger.buyer.phone);
  });

  test('has a phone that the seller cannot change', async () => {
    const {seller, ledger} = await createTestLedger(server);

    const response = await seller.patch(ledger.url, {phone: '9876543210'});

    expect(response.body.code).toBe('CUSTOMER_PHONE_READ_ONLY');
  });
});

describe('the customer list', () => {
  test('pages by balance without skipping ties', async () => {
    const {seller, store} = await createTestStore(server);
    for (const openingBalanceMinor of [100, -50, 300, 100, 100]) {
      await addUnregisteredCustomer(seller, store.id, {openingBalanceMinor});
    }

    const customers = await listAllPages(seller, `/stores/${store.id}/customers`, {
      sort: 'balance',
      limit: 2,
    });

    expect(customers.map(customer => customer.balanceMinor)).toEqual([300, 100, 100, 100, -50]);
  });

  test('pages by latest activity by default', async () => {
    const {seller, store} = await createTestStore(server);
    const first = await addUnregisteredCustomer(seller, store.id, {name: 'First'});
    server.clock.freezeAt('2027-03-11T06:30:00.000Z');
    await addUnregisteredCustomer(seller, store.id, {name: 'Second'});
    server.clock.freezeAt('2027-03-12T06:30:00.000Z');
    await first.addEntry('credit', 100);

    const customers = await listAllPages(seller, `/stores/${store.id}/customers`, {limit: 1});

    expect(customers.map(customer => customer.name)).toEqual(['First', 'Second']);
  });

  test.each(['ramesh', 'पाटील', '98765 43', '०९८७६५', '+91 98765'])(
    'finds a customer by "%s"',
    async query => {
      const {seller, store} = await createTestStore(server);
      await addUnregisteredCustomer(seller, store.id, {name: 'रमेश पाटील', phone: '9876543210'});
      await addUnregisteredCustomer(seller, store.id, {name: 'Sunita', phone: '9123456780'});

      const response = await seller.get(`/stores/${store.id}/customers`, {query});

      expect(response.body.items).toMatchObject([{name: 'रमेश पाटील'}]);
    },
  );

  test('finds a customer by a changed name', async () => {
    const {seller, store, ledger} = await createTestLedger(server);
    await seller.patch(ledger.url, {name: 'Joshi kaka'});

    const response = await seller.get(`/stores/${store.id}/customers`, {query: 'joshi'});

    expect(response.body.items).toHaveLength(1);
  });

  test('omits the customer named by excludedCustomerId', async () => {
    const {seller, store, ledger} = await createTestLedger(server);
    await addUnregisteredCustomer(seller, store.id);

    const response = await seller.get(`/stores/${store.id}/customers`, {
      excludedCustomerId: ledger.customerId,
    });

    expect(response.body.items).toMatchObject([{name: 'Walk-in'}]);
  });

  test('refuses a cursor with a time that PostgreSQL cannot read', async () => {
    const {seller, store} = await createTestStore(server);
    const key = JSON.stringify(['0000-01-01T00:00:00.000Z', randomUUID()]);

    const response = await seller.get(`/stores/${store.id}/customers`, {
      cursor: Buffer.from(key).toString('base64url'),
    });

    expect(response.body.code).toBe('INVALID_CURSOR');
  });

  test('totals dues and advances separately', async () => {
    const {seller, store} = await createTestStore(server);
    for (const openingBalanceMinor of [30_000, 20_000, -5000]) {
      await addUnregisteredCustomer(seller, store.id, {openingBalanceMinor});
    }

    const response = await seller.get(`/stores/${store.id}/balance-summary`);

    expect(response.body).toEqual({dueMinor: 50_000, advanceMinor: 5000});
  });
});

describe('deletion', () => {
  function readCustomerRow(customerId) {
    return server.database
      .selectFrom('customers')
      .selectAll()
      .where('id', '=', customerId)
      .executeTakeFirst();
  }

  test('of an account keeps a customer with a balance as unregistered', async () => {
    const {buyer, ledger} = await createTestLedger(server);
    await ledger.addEntry('credit', 100);

    await detachBuyerCustomers(server.database, buyer.id, TEST_START_TIME);

    expect(await ledger.getCustomer()).toMatchObject({
      buyerId: null,
      name: 'Test User',
      phone: buyer.phone,
      balanceMinor: 100,
    });
  });

  test('of an account anonymizes a customer without a balance', async () => {
    const {buyer, ledger} = await createTestLedger(server);

    await detachBuyerCustomers(server.database, buyer.id, TEST_START_TIME);

    expect(await readCustomerRow(ledger.customerId)).toMatchObject({
      name: '',
      searchKey: '',
      phone: null,
      archivedAt: TEST_START_TIME,
    });
  });

  test('of an account anonymizes the records that were merged into its customer', async () => {
    const {seller, store, buyer, ledger} = await createTestLedger(server);
    const source = await addUnregisteredCustomer(seller, store.id, {phone: buyer.phone});
    await ledger.mergeCustomer(source);

    await detachBuyerCustomers(server.database, buyer.id, TEST_START_TIME);

    expect(await readCustomerRow(source.customerId)).toMatchObject({name: '', phone: null});
  });

  test('of a store anonymizes its customers', async () => {
    const {store, ledger} = await createTestLedger(server);
    await ledger.addEntry('credit', 100);

    await archiveStoreCustomers(server.database, store.id, TEST_START_TIME);

    expect(await readCustomerRow(ledger.customerId)).toMatchObject({
      buyerId: null,
      name: '',
      phone: null,
    });
  });
});
