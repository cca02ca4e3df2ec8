import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {buildOrderInput, createTestCart} from '../../../test/checkoutFixtures';
import {countLockWaiters} from '../../../test/lockFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';
import {ensureCustomer} from '../ledger/customerLifecycle.service';

const server = setUpTestServer();

/** A ₹100 khata order, not yet sent, by a buyer whose credit limit is ₹150. */
async function createCheckout() {
  const cart = await createTestCart(server, {creditAllowed: true});
  const {buyer, store, lines} = cart;
  const contact = {storeId: store.id, buyerId: buyer.id, isPhoneShared: true};
  const customerId = await ensureCustomer(server.database, contact, server.clock.getTimestamp());
  await updateRow(server.database, 'customers', customerId, {creditLimitMinor: 15_000});
  const input = await buildOrderInput(buyer, store.id, lines, {paymentMethod: 'khata'});
  return {...cart, customerId, input};
}

function updateRow(database, tableName, id, columns) {
  return database.updateTable(tableName).set(columns).where('id', '=', id).execute();
}

function selectForUpdate(database, tableName, id) {
  return database.selectFrom(tableName).select('id').where('id', '=', id).forUpdate();
}

function listOrders(store) {
  return server.database
    .selectFrom('orders')
    .select('id')
    .where('storeId', '=', store.id)
    .execute();
}

function waitForLockWaiters(expectedCount) {
  return expect
    .poll(() => countLockWaiters(server.database), {timeout: 10_000})
    .toBe(expectedCount);
}

/** Starts the checkout and suspends it inside its transaction, at the customer lock. */
async function startSuspendedCheckout({buyer, customerId, input}) {
  const transaction = await server.database.startTransaction().execute();
  await selectForUpdate(transaction, 'customers', customerId).execute();
  const response = buyer.post('/orders', input);
  await waitForLockWaiters(1);
  return async function resumeCheckout() {
    await transaction.commit().execute();
    return response;
  };
}

describe('replay', () => {
  test('50 identical parallel checkouts all return one order', async () => {
    const {buyer, store, input} = await createCheckout();

    const responses = await Promise.all(
      Array.from({length: 50}, () => buyer.post('/orders', input)),
    );

    expect(responses.map(response => response.body.id)).toEqual(Array(50).fill(input.id));
    expect(await listOrders(store)).toHaveLength(1);
  });

  test.each([
    ['storeItems', 'item', {priceMinor: 12_000}],
    ['storeItems', 'item', {inStock: false}],
    ['stores', 'store', {isOpen: false}],
    ['stores', 'store', {creditAllowed: false}],
    ['stores', 'store', {hiddenAt: '2027-03-10T06:30:00.000Z'}],
  ])('returns the order after %s (%s) changed to %j', async (tableName, rowName, columns) => {
    const checkout = await createCheckout();
    const {buyer, input} = checkout;
    await buyer.post('/orders', input);
    await updateRow(server.database, tableName, checkout[rowName].id, columns);

    const response = await buyer.post('/orders', input);

    expect(response.body).toMatchObject({id: input.id, totalMinor: 10_000});
  });

  test('a retry waits for an uncommitted attempt instead of refusing a new price', async () => {
    const checkout = await createCheckout();
    const resumeCheckout = await startSuspendedCheckout(checkout);
    await updateRow(server.database, 'storeItems', checkout.item.id, {priceMinor: 12_000});

    const retryResponse = checkout.buyer.post('/orders', checkout.input);
    await waitForLockWaiters(2);
    await resumeCheckout();

    expect((await retryResponse).body.id).toBe(checkout.input.id);
  });

  test('refuses the same id with other content', async () => {
    const {buyer, input} = await createCheckout();
    await buyer.post('/orders', input);

    const response = await buyer.post('/orders', {...input, paymentMethod: 'cash'});

    expect(response.body.code).toBe('ID_CONFLICT');
  });

  test('refuses the same id from another user', async () => {
    const {buyer, input} = await createCheckout();
    await buyer.post('/orders', input);

    const response = await (await createTestUser(server)).post('/orders', input);

    expect(response.body.code).toBe('ID_CONFLICT');
  });
});

test('only one of several parallel khata orders passes the credit limit', async () => {
  const {buyer, input} = await createCheckout();

  const responses = await Promise.all(
    Array.from({length: 4}, () => buyer.post('/orders', {...input, id: randomUUID()})),
  );

  expect(responses.map(response => response.status).sort()).toEqual([201, 409, 409, 409]);
});

describe('deletion', () => {
  test.each([
    ['stores', 'store'],
    ['users', 'buyer'],
  ])('a running checkout keeps FOR UPDATE off its row in %s', async (tableName, rowName) => {
    const checkout = await createCheckout();
    const resumeCheckout = await startSuspendedCheckout(checkout);

    const lockableRows = await selectForUpdate(server.database, tableName, checkout[rowName].id)
      .skipLocked()
      .execute();
    await resumeCheckout();

    expect(lockableRows).toEqual([]);
  });

  test('a checkout that waited for the deletion of its store returns 404', async () => {
    const {buyer, store, input} = await createCheckout();
    const deletion = await server.database.startTransaction().execute();
    await selectForUpdate(deletion, 'stores', store.id).execute();

    const response = buyer.post('/orders', input);
    await waitForLockWaiters(1);
    await updateRow(deletion, 'stores', store.id, {hiddenAt: server.clock.getTimestamp()});
    await deletion.commit().execute();

    expect((await response).status).toBe(404);
  });
});
