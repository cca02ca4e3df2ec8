import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {listAllPages} from '../../../test/apiClient';
import {
  createTestCatalog,
  insertCustomPrice,
  insertProposalPrice,
  PROPOSAL_EXPIRY_TIME,
} from '../../../test/itemFixtures';
import {createTestItem} from '../../../test/storeFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';

const server = setUpTestServer();

async function createCatalogWith(names) {
  const catalog = await createTestCatalog(server);
  const items = names.map(name => ({name, priceMinor: 10_000, unit: 'kg'}));
  await catalog.seller.post(`${catalog.itemsUrl}/batch`, {items});
  return catalog;
}

describe('listing', () => {
  test('pages through items in category order, then by name', async () => {
    const {seller, itemsUrl} = await createCatalogWith([
      'Milk',
      'Toor dal',
      'Tomato',
      'Onion',
      'Sugar',
    ]);

    const items = await listAllPages(seller, itemsUrl, {limit: 2});

    expect(items.map(item => item.name)).toEqual(['Onion', 'Tomato', 'Toor dal', 'Sugar', 'Milk']);
  });

  test.each([
    [{category: 'dairy'}, ['Curd']],
    [{inStock: false}, ['Broom']],
    [{inStock: true}, ['Curd', 'Soap']],
    [{autoAdded: true}, ['Soap']],
    [{autoAdded: true, query: 'curd'}, []],
  ])('filters by %o', async (filters, expectedNames) => {
    const {store, listNames} = await createTestCatalog(server);
    await createTestItem(server, store.id, {name: 'Curd', category: 'dairy'});
    await createTestItem(server, store.id, {name: 'Broom', inStock: false});
    await createTestItem(server, store.id, {name: 'Soap', autoAdded: true});

    expect(await listNames(filters)).toEqual(expectedNames);
  });

  test('corrects a typing error when nothing matches', async () => {
    const {addItem, listNames} = await createTestCatalog(server);
    await addItem('Sugar');

    expect(await listNames({query: 'suger'})).toEqual(['Sugar']);
  });

  test('counts items per category', async () => {
    const {seller, store} = await createTestCatalog(server);
    await createTestItem(server, store.id, {name: 'Curd', category: 'dairy', inStock: false});
    await createTestItem(server, store.id, {name: 'Milk', category: 'dairy'});
    await createTestItem(server, store.id, {name: 'Fig', category: 'fruits', autoAdded: true});

    const response = await seller.get(`/stores/${store.id}/item-categories`);

    expect(response.body.items).toEqual([
      {category: 'fruits', itemCount: 1, outOfStockCount: 0, autoAddedCount: 1},
      {category: 'dairy', itemCount: 2, outOfStockCount: 1, autoAddedCount: 0},
    ]);
  });

  test('returns 404 for an unknown store', async () => {
    const buyer = await createTestUser(server);

    expect((await buyer.get(`/stores/${randomUUID()}/items`)).status).toBe(404);
  });

  test('returns 404 for a hidden store that has items', async () => {
    const {seller, store, itemsUrl} = await createTestCatalog(server, {
      hiddenAt: server.clock.getTimestamp(),
    });
    await createTestItem(server, store.id);

    expect((await seller.get(itemsUrl)).status).toBe(404);
  });

  test('returns 404 for an item of another store', async () => {
    const {seller, itemsUrl} = await createTestCatalog(server);
    const otherItem = await (await createTestCatalog(server)).addItem('Onion');

    expect((await seller.get(`${itemsUrl}/${otherItem.id}`)).status).toBe(404);
  });

  test('refuses a listing cursor in a search', async () => {
    const {seller, itemsUrl} = await createCatalogWith(['Onion', 'Tomato']);
    const {nextCursor} = (await seller.get(itemsUrl, {limit: 1})).body;

    const response = await seller.get(itemsUrl, {query: 'onion', cursor: nextCursor});

    expect(response.body.code).toBe('INVALID_CURSOR');
  });

  test('marks the global products that the store carries', async () => {
    const {seller, store} = await createCatalogWith(['Toor dal']);

    const products = await listAllPages(seller, `/stores/${store.id}/products`, {query: 'dal'});

    expect(products.filter(product => product.isCarried)).toMatchObject([{name: 'Toor dal'}]);
  });
});

describe('search', () => {
  test.each([
    ['tur dal', 'Toor dal'],
    ['Toor Dal', 'Toor dal'],
    ['तूर डाळ', 'Toor dal'],
    ['dal arhar', 'Toor dal'],
    ['कांदा', 'Onion'],
    ['kanda', 'Onion'],
    ['oni', 'Onion'],
    ['1.5', 'Zingo 1.5 l'],
  ])('"%s" finds %s', async (query, expectedName) => {
    const {listNames} = await createCatalogWith(['Masoor dal', 'Toor dal', 'Onion', 'Zingo 1.5 l']);

    expect(await listNames({query})).toEqual([expectedName]);
  });

  test('pages through matches with the exact name first', async () => {
    const {seller, itemsUrl} = await createCatalogWith(['Milkshake mix', 'Almond milk', 'Milk']);

    const items = await listAllPages(seller, itemsUrl, {query: 'milk', limit: 1});

    expect(items.map(item => item.name)).toEqual(['Milk', 'Almond milk', 'Milkshake mix']);
  });

  test('finds no item of another store', async () => {
    await createCatalogWith(['Onion']);
    const {listNames} = await createCatalogWith(['Tomato']);

    expect(await listNames({query: 'onion'})).toEqual([]);
  });

  test.each(['%', '_', "'", '\\', ':* & !', '#', '|', '\u200d'])(
    'treats %j as text',
    async query => {
      const {listNames} = await createCatalogWith(['Onion']);

      expect(await listNames({query})).toEqual([]);
    },
  );
});

describe('price resolution', () => {
  async function createItemWithCustomPrice() {
    const catalog = await createTestCatalog(server);
    const item = await catalog.addItem('Onion', {priceMinor: 10_000});
    const buyer = await createTestUser(server);
    await insertCustomPrice(server, buyer, item, 9000);
    return {...catalog, item, buyer};
  }

  test('a custom price replaces the list price', async () => {
    const {buyer, listItems} = await createItemWithCustomPrice();

    expect(await listItems({}, buyer)).toMatchObject([
      {priceMinor: 10_000, resolvedPriceMinor: 9000, priceSource: 'custom', priceExpiresAt: null},
    ]);
  });

  test('an accepted proposal replaces the custom price, even when it is higher', async () => {
    const {buyer, item, listItems} = await createItemWithCustomPrice();
    await insertProposalPrice(server, buyer, item, 9500);

    expect(await listItems({}, buyer)).toMatchObject([
      {resolvedPriceMinor: 9500, priceSource: 'proposal', priceExpiresAt: PROPOSAL_EXPIRY_TIME},
    ]);
  });

  test('the custom price returns when the proposal expires', async () => {
    const {buyer, item, listItems} = await createItemWithCustomPrice();
    await insertProposalPrice(server, buyer, item, 8500);

    server.clock.freezeAt(PROPOSAL_EXPIRY_TIME);

    expect(await listItems({}, buyer)).toMatchObject([
      {resolvedPriceMinor: 9000, priceExpiresAt: null},
    ]);
  });

  test('another buyer gets the list price', async () => {
    const {buyer, item, listItems} = await createItemWithCustomPrice();
    await insertProposalPrice(server, buyer, item, 8500);

    const items = await listItems({}, await createTestUser(server));

    expect(items).toMatchObject([{resolvedPriceMinor: 10_000, priceSource: 'list'}]);
  });
});
