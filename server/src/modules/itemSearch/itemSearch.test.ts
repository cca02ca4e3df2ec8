import {KM_PER_DEGREE} from '@gallihaat/models/geo';
import {beforeEach, expect, test} from 'vitest';
import {listAllPages} from '../../../test/apiClient';
import {
  createTestCatalog,
  insertCustomPrice,
  insertNumberedItems,
} from '../../../test/itemFixtures';
import {interleaveRequests} from '../../../test/lockFixtures';
import {createTestItem} from '../../../test/storeFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';
import {MAX_AREA_MATCH_COUNT} from './candidateStores';

const server = setUpTestServer();
const origin = {lat: 10, lng: 78};
let buyer;

// Each test searches far from the stores of the others.
beforeEach(async () => {
  origin.lat += 1;
  buyer = await createTestUser(server);
});

function getLocationAt(distanceKm) {
  return {...origin, lat: origin.lat + distanceKm / KM_PER_DEGREE};
}

function createCatalogAt(distanceKm, storeColumns = {}) {
  return createTestCatalog(server, {...getLocationAt(distanceKm), ...storeColumns});
}

function searchItems(query, parameters = {}, client = buyer) {
  return listAllPages(client, '/items', {...origin, radiusKm: 5, query, ...parameters});
}

test('returns the price for the buyer with the unit, store and distance', async () => {
  const {addItem, store} = await createCatalogAt(1, {name: 'Ganesh Kirana'});
  await insertCustomPrice(server, buyer, await addItem('Onion'), 3500);

  expect(await searchItems('kanda')).toMatchObject([
    {
      storeId: store.id,
      storeName: 'Ganesh Kirana',
      distanceKm: 1,
      resolvedPriceMinor: 3500,
      unit: 'kg',
    },
  ]);
});

test('corrects a typing error when nothing matches', async () => {
  await (await createCatalogAt(1)).addItem('Sugar');

  expect(await searchItems('suger')).toMatchObject([{name: 'Sugar'}]);
});

test('names the item in the language of the buyer', async () => {
  await (await createCatalogAt(1)).addItem('Onion');

  expect(await searchItems('onion', {}, buyer.withLanguage('mr'))).toMatchObject([{name: 'कांदा'}]);
});

test('lists stores by distance up to and including the radius', async () => {
  for (const distanceKm of [5.001, 5, 0.5, 1.5, 0]) {
    await (await createCatalogAt(distanceKm)).addItem('Onion');
  }

  const items = await searchItems('oni');

  expect(items.map(item => item.distanceKm)).toEqual([0, 0.5, 1.5, 5]);
});

test.each([1, 2, 20])(
  'lists the named product before other matches, in pages of %i',
  async limit => {
    for (const distanceKm of [3, 1]) {
      const {addItem} = await createCatalogAt(distanceKm);
      await Promise.all(['Almond milk', 'Milk', 'Milkshake mix'].map(name => addItem(name)));
    }

    const items = await searchItems('milk', {limit});

    expect(items.map(item => `${item.name} ${item.distanceKm}`)).toEqual([
      'Milk 1',
      'Milk 3',
      'Almond milk 1',
      'Milkshake mix 1',
      'Almond milk 3',
      'Milkshake mix 3',
    ]);
  },
);

test('pages through stores at the same distance', async () => {
  const catalogs = await Promise.all([1, 1, 1].map(distanceKm => createCatalogAt(distanceKm)));
  await Promise.all(catalogs.map(catalog => catalog.addItem('Onion')));

  const items = await searchItems('onion', {limit: 1});

  expect(items.map(item => item.storeId)).toEqual(catalogs.map(({store}) => store.id).sort());
});

test.each([
  ['butter 500 g', ['Amul butter 500 g']],
  ['500 g', ['Amul butter 500 g']],
  ['butter kg', ['Amul butter 1 kg']],
  ['butter 500 kg', []],
  ['zenith butter 500 g', []],
])('%j finds %j', async (query, expectedNames) => {
  const {addItem} = await createCatalogAt(1);
  await addItem('Amul butter 500 g');
  await addItem('Amul butter 1 kg');

  expect((await searchItems(query)).map(item => item.name)).toEqual(expectedNames);
});

test('finds the nearest store when the area has more matches than one lookup reads', async () => {
  const largeStore = await createCatalogAt(1.1);
  await insertNumberedItems(server, largeStore.store.id, MAX_AREA_MATCH_COUNT + 1);
  await (await createCatalogAt(1)).addItem('Item box');

  const {body} = await buyer.get('/items', {...origin, radiusKm: 5, query: 'item', limit: 1});

  expect(body.items).toMatchObject([{name: 'Item box'}]);
});

test('finds the items of a store that has moved from another area', async () => {
  const {seller, store, addItem} = await createCatalogAt(30);
  await addItem('Onion');

  await seller.patch(`/stores/${store.id}`, getLocationAt(1));

  expect(await searchItems('onion')).toMatchObject([{distanceKm: 1}]);
});

test('finds an item that was added while its store moved', async () => {
  const {seller, store, addItem} = await createCatalogAt(30);

  // The item is inserted before its product's use_count is updated.
  await interleaveRequests(
    server.database,
    "SELECT FROM global_products WHERE name = 'Onion' FOR NO KEY UPDATE",
    [() => addItem('Onion'), () => seller.patch(`/stores/${store.id}`, getLocationAt(1))],
  );

  expect(await searchItems('onion')).toMatchObject([{distanceKm: 1}]);
});

test('omits an out-of-stock item', async () => {
  await (await createCatalogAt(1)).addItem('Onion', {inStock: false});

  expect(await searchItems('onion')).toEqual([]);
});

test('omits a hidden store', async () => {
  const {store} = await createCatalogAt(1, {hiddenAt: server.clock.getTimestamp()});
  await createTestItem(server, store.id, {name: 'Onion'});

  expect(await searchItems('onion')).toEqual([]);
});

test('omits the store of a blocked user', async () => {
  const {seller, addItem} = await createCatalogAt(1);
  await addItem('Onion');
  await server.database
    .insertInto('userBlocks')
    .values({blockerId: buyer.id, blockedId: seller.id, createdAt: server.clock.getTimestamp()})
    .execute();

  expect(await searchItems('onion')).toEqual([]);
});

test('marks an item of a closed store', async () => {
  await (await createCatalogAt(1, {isOpen: false})).addItem('Onion');

  expect(await searchItems('onion')).toMatchObject([{isStoreOpenNow: false}]);
});

test.each([{query: ' '}, {radiusKm: 1000}, {cursor: 'invalid'}])(
  'returns 400 for %o',
  async parameters => {
    const response = await buyer.get('/items', {
      ...origin,
      radiusKm: 5,
      query: 'onion',
      ...parameters,
    });

    expect(response.status).toBe(400);
  },
);
