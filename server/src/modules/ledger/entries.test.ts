import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {listAllPages} from '../../../test/apiClient';
import {addUnregisteredCustomer, createTestLedger} from '../../../test/ledgerFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {ensureCustomer} from './customerLifecycle.service';

const server = setUpTestServer();

describe('recording an entry', () => {
  test('pages entries newest first with running balances', async () => {
    const {seller, ledger} = await createTestLedger(server);
    await ledger.addEntry('credit', 30_000);
    await ledger.addEntry('payment', 20_000);
    await ledger.addEntry('adjustment', 15_000, {direction: 'decrease'});
    await ledger.addEntry('adjustment', 1000, {direction: 'increase'});

    const entries = await listAllPages(seller, `${ledger.url}/ledger-entries`, {limit: 2});

    expect(entries.map(entry => entry.runningBalanceMinor)).toEqual([-4000, -5000, 10_000, 30_000]);
  });

  test('keeps a balance beyond 32 bits exact under concurrent entries', async () => {
    const {ledger} = await createTestLedger(server);

    await Promise.all([1, 2, 3, 4, 5].map(() => ledger.addEntry('credit', 999_999_999)));

    expect((await ledger.getCustomer()).balanceMinor).toBe(4_999_999_995);
  });

  test.each([
    ['a zero amount', 'credit', 0, {}],
    ['a negative amount', 'payment', -500, {}],
    ['a fraction of a paisa', 'credit', 10.5, {}],
    ['an amount over the limit', 'credit', 1_000_000_001, {}],
    ['an adjustment without a direction', 'adjustment', 100, {}],
    ['a credit that decreases', 'credit', 100, {direction: 'decrease'}],
    ['a note over the limit', 'credit', 100, {note: 'x'.repeat(201)}],
  ])('refuses %s', async (_description, type, amountMinor, fields) => {
    const {ledger} = await createTestLedger(server);

    expect((await ledger.addEntry(type, amountMinor, fields)).status).toBe(400);
  });

  test('ignores the credit switch and limit', async () => {
    const {seller, ledger} = await createTestLedger(server);
    await seller.patch(ledger.url, {creditAllowed: false, creditLimitMinor: 100});

    expect((await ledger.addEntry('credit', 30_000)).status).toBe(201);
  });

  test('writes concurrent identical requests once', async () => {
    const {ledger} = await createTestLedger(server);
    const id = randomUUID();

    const responses = await Promise.all([1, 2, 3].map(() => ledger.addEntry('credit', 100, {id})));

    expect(responses.map(response => response.body.id)).toEqual([id, id, id]);
    expect((await ledger.getCustomer()).balanceMinor).toBe(100);
  });

  test('refuses the same id with another amount', async () => {
    const {ledger} = await createTestLedger(server);
    const {id} = (await ledger.addEntry('credit', 100)).body;

    expect((await ledger.addEntry('credit', 200, {id})).body.code).toBe('ID_CONFLICT');
  });

  test('accepts an id for only one of two customers', async () => {
    const {seller, store, ledger} = await createTestLedger(server);
    const otherLedger = await addUnregisteredCustomer(seller, store.id);
    const id = randomUUID();

    const responses = await Promise.all(
      [ledger, otherLedger].map(client => client.addEntry('credit', 100, {id})),
    );

    expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
  });

  test('never dates an entry before the preceding one', async () => {
    const {ledger} = await createTestLedger(server);
    await ledger.addEntry('credit', 100);
    server.clock.freezeAt('2027-03-10T06:29:59.000Z');

    const response = await ledger.addEntry('credit', 100);

    expect(response.body.createdAt).toBe('2027-03-10T06:30:00.000Z');
  });
});

describe('reversing an entry', () => {
  async function createCredit() {
    const {ledger} = await createTestLedger(server);
    return {ledger, credit: (await ledger.addEntry('credit', 30_000)).body};
  }

  test('appends an opposite adjustment and keeps the original', async () => {
    const {ledger, credit} = await createCredit();

    await ledger.reverseEntry(credit.id);

    expect(await ledger.listEntries()).toMatchObject([
      {
        type: 'adjustment',
        direction: 'decrease',
        reversedEntryId: credit.id,
        runningBalanceMinor: 0,
      },
      {id: credit.id, amountMinor: 30_000, isReversed: true},
    ]);
  });

  test('returns the same reversal to a retry', async () => {
    const {ledger, credit} = await createCredit();
    const reversal = (await ledger.reverseEntry(credit.id)).body;

    expect((await ledger.reverseEntry(credit.id, reversal.id)).body).toEqual(reversal);
  });

  test('accepts only one of two concurrent reversals', async () => {
    const {ledger, credit} = await createCredit();

    const responses = await Promise.all([1, 2].map(() => ledger.reverseEntry(credit.id)));

    expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
  });

  test('refuses to reverse a reversal', async () => {
    const {ledger, credit} = await createCredit();
    const reversal = (await ledger.reverseEntry(credit.id)).body;

    expect((await ledger.reverseEntry(reversal.id)).body.code).toBe('ENTRY_NOT_REVERSIBLE');
  });

  test("does not find another customer's entry", async () => {
    const {credit} = await createCredit();
    const {ledger} = await createCredit();

    expect((await ledger.reverseEntry(credit.id)).status).toBe(404);
  });
});

describe('dueSince', () => {
  const FIRST_CREDIT_TIME = '2027-03-10T06:30:00.000Z';
  const SECOND_CREDIT_TIME = '2027-03-15T06:30:00.000Z';

  async function createTwoCredits() {
    const {ledger} = await createTestLedger(server);
    await ledger.addEntry('credit', 10_000);
    server.clock.freezeAt(SECOND_CREDIT_TIME);
    const secondCredit = (await ledger.addEntry('credit', 20_000)).body;
    server.clock.freezeAt('2027-03-20T06:30:00.000Z');
    return {ledger, secondCredit};
  }

  test.each([
    [9999, FIRST_CREDIT_TIME],
    [10_000, SECOND_CREDIT_TIME],
    [30_000, null],
    [40_000, null],
  ])('after a payment of %i is %s', async (paymentMinor, expectedDueSince) => {
    const {ledger} = await createTwoCredits();

    await ledger.addEntry('payment', paymentMinor);

    expect((await ledger.getCustomer()).dueSince).toBe(expectedDueSince);
  });

  test('is restored when a payment is reversed', async () => {
    const {ledger} = await createTwoCredits();
    const payment = (await ledger.addEntry('payment', 30_000)).body;

    await ledger.reverseEntry(payment.id);

    expect((await ledger.getCustomer()).dueSince).toBe(FIRST_CREDIT_TIME);
  });

  test('does not advance when a later credit is reversed', async () => {
    const {ledger, secondCredit} = await createTwoCredits();

    await ledger.reverseEntry(secondCredit.id);

    expect((await ledger.getCustomer()).dueSince).toBe(FIRST_CREDIT_TIME);
  });
});

describe('a buyer', () => {
  test('sees their balance at a store without its notes', async () => {
    const {buyer, store, ledger} = await createTestLedger(server);
    await ledger.addEntry('credit', 30_000, {note: 'Pays late'});

    expect((await buyer.get('/me/balances')).body.items).toEqual([
      {
        storeId: store.id,
        storeName: 'Test Kirana',
        storeCategory: 'grocery',
        storePhotoUrl: null,
        balanceMinor: 30_000,
        dueSince: '2027-03-10T06:30:00.000Z',
      },
    ]);
  });

  async function createBuyerWithTwoLedgers() {
    const {buyer, ledger} = await createTestLedger(server);
    await ledger.addEntry('payment', 5000);
    const {seller, store} = await createTestLedger(server);
    const contact = {storeId: store.id, buyerId: buyer.id, isPhoneShared: true};
    const customerId = await ensureCustomer(server.database, contact, server.clock.getTimestamp());
    await seller.post(`/stores/${store.id}/customers/${customerId}/ledger-entries`, {
      id: randomUUID(),
      type: 'credit',
      amountMinor: 30_000,
    });
    return buyer;
  }

  test('pages their stores by balance', async () => {
    const balances = await listAllPages(await createBuyerWithTwoLedgers(), '/me/balances', {
      limit: 1,
    });

    expect(balances.map(balance => balance.balanceMinor)).toEqual([30_000, -5000]);
  });

  test('sees totals across stores', async () => {
    const buyer = await createBuyerWithTwoLedgers();

    expect((await buyer.get('/me/balance-summary')).body).toEqual({
      dueMinor: 30_000,
      advanceMinor: 5000,
    });
  });

  test('cannot read their own entries', async () => {
    const {buyer, ledger} = await createTestLedger(server);

    expect((await buyer.get(`${ledger.url}/ledger-entries`)).status).toBe(403);
  });

  test('cannot record a payment', async () => {
    const {buyer, ledger} = await createTestLedger(server);
    const input = {id: randomUUID(), type: 'payment', amountMinor: 100};

    expect((await buyer.post(`${ledger.url}/ledger-entries`, input)).status).toBe(403);
  });
});

test("a seller cannot reach another store's customer through their own store", async () => {
  const {ledger} = await createTestLedger(server);
  const {seller, store} = await createTestLedger(server);

  const response = await seller.get(
    `/stores/${store.id}/customers/${ledger.customerId}/ledger-entries`,
  );

  expect(response.status).toBe(404);
});

test.each([
  'UPDATE ledger_entries SET amount_minor = 1',
  'DELETE FROM ledger_entries',
  'TRUNCATE ledger_entries',
])('the database refuses "%s"', async statement => {
  await expect(sql.raw(statement).execute(server.database)).rejects.toThrow('append-only');
});
