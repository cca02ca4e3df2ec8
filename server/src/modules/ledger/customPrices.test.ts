import {expect, test} from 'vitest';
import {listAllPages} from '../../../test/apiClient';
import {addUnregisteredCustomer, createTestLedger} from '../../../test/ledgerFixtures';
import {createTestItem} from '../../../test/storeFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';

const server = setUpTestServer();

/** An item with a list price of ₹100 and a custom price of ₹90. */
async function createCustomPrice() {
  const fixture = await createTestLedger(server);
  const item = await createTestItem(server, fixture.store.id, {name: 'Toor dal'});
  const priceUrl = `${fixture.ledger.url}/prices/${item.id}`;
  await fixture.seller.put(priceUrl, {priceMinor: 9000});
  return {...fixture, item, priceUrl};
}

async function getQuotedPrice(buyer, item) {
  const lines = [{storeItemId: item.id, qty: 1}];
  return (await buyer.post('/orders/quote', {storeId: item.storeId, lines})).body.totalMinor;
}

test('a custom price applies to that buyer only', async () => {
  const {buyer, item} = await createCustomPrice();

  expect(await getQuotedPrice(buyer, item)).toBe(9000);
  expect(await getQuotedPrice(await createTestUser(server), item)).toBe(10_000);
});

test('setting a price again replaces it', async () => {
  const {seller, buyer, item, priceUrl} = await createCustomPrice();

  await seller.put(priceUrl, {priceMinor: 8500});

  expect(await getQuotedPrice(buyer, item)).toBe(8500);
});

test('deleting a price restores the list price', async () => {
  const {seller, buyer, item, priceUrl} = await createCustomPrice();

  await seller.delete(priceUrl);

  expect(await getQuotedPrice(buyer, item)).toBe(10_000);
});

test('prices are paged by item name, each with its list price', async () => {
  const {seller, store, ledger} = await createCustomPrice();
  const item = await createTestItem(server, store.id, {name: 'Atta', priceMinor: 4500});
  await seller.put(`${ledger.url}/prices/${item.id}`, {priceMinor: 4000});

  expect(await listAllPages(seller, `${ledger.url}/prices`, {limit: 1})).toMatchObject([
    {name: 'Atta', priceMinor: 4000, listPriceMinor: 4500},
    {name: 'Toor dal', priceMinor: 9000, listPriceMinor: 10_000},
  ]);
});

test('a buyer cannot set their own price', async () => {
  const {buyer, priceUrl} = await createCustomPrice();

  expect((await buyer.put(priceUrl, {priceMinor: 1})).status).toBe(403);
});

test("a seller cannot price another store's item", async () => {
  const {item} = await createCustomPrice();
  const {seller, ledger} = await createTestLedger(server);

  expect((await seller.put(`${ledger.url}/prices/${item.id}`, {priceMinor: 1})).status).toBe(404);
});

test('an unregistered customer cannot have a price', async () => {
  const {seller, store, item} = await createCustomPrice();
  const ledger = await addUnregisteredCustomer(seller, store.id);

  const response = await seller.put(`${ledger.url}/prices/${item.id}`, {priceMinor: 9000});

  expect(response.body.code).toBe('CUSTOMER_NOT_REGISTERED');
});
