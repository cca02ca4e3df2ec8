import {sql} from 'kysely';
import {saveAutoAddedItems} from '../src/modules/items/autoAddedItems.service';
import {ensureCustomer} from '../src/modules/ledger/customerLifecycle.service';
import {findProductsByNames} from '../src/modules/products/products.service';
import {createTestStore} from './storeFixtures';

/** A store with functions that create and list its items through the API. */
export async function createTestCatalog(server, storeColumns = {}) {
  const {seller, store} = await createTestStore(server, storeColumns);
  const itemsUrl = `/stores/${store.id}/items`;
  const postItem = (name, fields = {}, client = seller) =>
    client.post(itemsUrl, {name, priceMinor: 10_000, unit: 'kg', ...fields});
  const listItems = async (query = {}, client = seller) =>
    (await client.get(itemsUrl, query)).body.items;
  return {
    seller,
    store,
    itemsUrl,
    postItem,
    listItems,
    addItem: async (...args) => (await postItem(...args)).body,
    patchItem: (item, fields, client = seller) => client.patch(`${itemsUrl}/${item.id}`, fields),
    listNames: async (...args) => (await listItems(...args)).map(item => item.name),
  };
}

/** Inserts `itemCount` items named `item 1`, `item 2` and so on. */
export function insertNumberedItems(server, storeId, itemCount) {
  return sql`
    INSERT INTO store_items (store_id, name, search_key, search_terms, category, price_minor, unit)
    SELECT ${storeId}, name, name, name, 'other', 100, 'piece'
    FROM generate_series(1, ${itemCount}::int) AS number, concat('item ', number) AS name
  `.execute(server.database);
}

export async function findProduct(server, name) {
  return (await findProductsByNames(server.database, [name])).get(name);
}

export async function insertCustomPrice(server, buyer, item, priceMinor) {
  const customerId = await ensureCustomer(
    server.database,
    {storeId: item.storeId, buyerId: buyer.id, isPhoneShared: false},
    server.clock.getTimestamp(),
  );
  await server.database
    .insertInto('customPrices')
    .values({customerId, storeItemId: item.id, priceMinor})
    .execute();
}

export const PROPOSAL_EXPIRY_TIME = '2027-03-11T06:30:00.000Z';

export function insertProposalPrice(server, buyer, item, priceMinor) {
  return server.database
    .insertInto('proposalPrices')
    .values({buyerId: buyer.id, storeItemId: item.id, priceMinor, expiresAt: PROPOSAL_EXPIRY_TIME})
    .execute();
}

export function priceRequestLines(server, store, lines) {
  const defaults = {globalProductId: null, unit: 'kg', priceMinor: 14_000, createdItemId: null};
  const completeLines = lines.map(line => ({...defaults, ...line}));
  return server.database
    .transaction()
    .execute(transaction => saveAutoAddedItems(transaction, store, completeLines));
}
