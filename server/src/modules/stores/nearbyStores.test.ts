import {calculateDistanceKm, KM_PER_DEGREE} from '@gallihaat/models/geo';
import {beforeEach, expect, test} from 'vitest';
import {createTestOffer, createTestStore} from '../../../test/storeFixtures';
import {setUpTestServer, TEST_START_TIME} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';

const server = setUpTestServer();
const origin = {lat: 10, lng: 78};
let buyer;

// Each test searches an area of its own.
beforeEach(async () => {
  origin.lat += 0.5;
  buyer = await createTestUser(server);
});

function createStoreAt(distanceKm, columns = {}) {
  const lat = origin.lat + distanceKm / KM_PER_DEGREE;
  return createTestStore(server, {...origin, lat, ...columns});
}

function searchStores(query = {}) {
  return buyer.get('/stores', {...origin, radiusKm: 10, ...query});
}

async function listFieldValues(fieldName, query) {
  return (await searchStores(query)).body.items.map(store => store[fieldName]);
}

async function listAllPages(limit) {
  let page = (await searchStores({limit})).body;
  const stores = [...page.items];
  while (page.nextCursor) {
    page = (await searchStores({limit, cursor: page.nextCursor})).body;
    stores.push(...page.items);
  }
  return stores;
}

test('sorts stores by distance', async () => {
  await Promise.all([7, 0, 1.5, 0.5, 2.25].map(distanceKm => createStoreAt(distanceKm)));

  expect(await listFieldValues('distanceKm')).toEqual([0, 0.5, 1.5, 2.25, 7]);
});

test('includes the radius boundary, after rounding to the metre', async () => {
  await createStoreAt(1.0004);
  await createStoreAt(1.0006);

  expect(await listFieldValues('distanceKm', {radiusKm: 1})).toEqual([1]);
});

test.each([
  [2, 2, true],
  [2.001, 2, false],
  [0, 0, false],
])(
  'at %s km with deliveryRadiusKm %s, isDeliveryAvailable is %s',
  async (distanceKm, deliveryRadiusKm, expected) => {
    await createStoreAt(distanceKm, {deliveryRadiusKm});

    expect(await listFieldValues('isDeliveryAvailable')).toEqual([expected]);
  },
);

test('filters by category', async () => {
  await createStoreAt(1, {category: 'grocery'});
  await createStoreAt(8, {category: 'studio'});

  expect(await listFieldValues('category', {category: 'studio'})).toEqual(['studio']);
});

test.each(['deshmukh', 'KIRANA desh', 'देशमुख'])('the query "%s" finds देशमुख किराणा', async query => {
  const {seller, store} = await createStoreAt(1);
  await seller.patch(`/stores/${store.id}`, {name: 'देशमुख किराणा'});
  await createStoreAt(1, {name: 'Patil Kirana'});

  expect(await listFieldValues('name', {query})).toEqual(['देशमुख किराणा']);
});

test.each(['%', '_', '\\'])('the query "%s" is not a pattern', async query => {
  await createStoreAt(1);

  expect(await listFieldValues('name', {query})).toEqual([]);
});

test('lists a store whose isOpen is false', async () => {
  await createStoreAt(1, {isOpen: false});

  expect(await listFieldValues('isOpenNow')).toEqual([false]);
});

test('omits a hidden store', async () => {
  await createStoreAt(1, {hiddenAt: TEST_START_TIME});

  expect(await listFieldValues('id')).toEqual([]);
});

test('omits the store of a user whom the buyer has blocked', async () => {
  const {seller} = await createStoreAt(1);
  await server.database
    .insertInto('userBlocks')
    .values({blockerId: buyer.id, blockedId: seller.id, createdAt: TEST_START_TIME})
    .execute();

  expect(await listFieldValues('id')).toEqual([]);
});

test('omits upiId', async () => {
  await createStoreAt(1, {upiId: '9876543210@ybl'});

  expect(await listFieldValues('upiId')).toEqual([undefined]);
});

test('gives each store its own valid offers', async () => {
  const {store} = await createStoreAt(1);
  await createStoreAt(2);
  await createTestOffer(server, store.id, {value: 15});
  await createTestOffer(server, store.id, {value: 20, expiresAt: TEST_START_TIME});

  expect(await listFieldValues('offers')).toMatchObject([[{value: 15}], []]);
});

test('pages through stores at one distance without repeats', async () => {
  const results = await Promise.all([1, 2, 3, 4, 5].map(() => createStoreAt(1.234)));

  const stores = await listAllPages(2);

  expect(stores.map(store => store.id)).toEqual(results.map(({store}) => store.id).sort());
});

test('pages through stores in every direction as a full scan would', async () => {
  const points = Array.from({length: 60}, (_, index) => ({
    lat: origin.lat + index * 0.0017 * Math.sin(index),
    lng: origin.lng + index * 0.0017 * Math.cos(index),
  }));
  for (const point of points) {
    await createTestStore(server, point);
  }
  const expectedDistances = points
    .map(point => calculateDistanceKm(origin, point))
    .filter(distanceKm => distanceKm <= 10)
    .sort((first, second) => first - second);

  const stores = await listAllPages(7);

  expect(stores.map(store => store.distanceKm)).toEqual(expectedDistances);
});

test('returns no cursor when the last page is exactly full', async () => {
  await createStoreAt(1);

  expect((await searchStores({limit: 1})).body.nextCursor).toBeNull();
});

test.each([{lat: 90}, {lat: -90}, {lng: 180}, {lat: 1e-320, lng: 1e-320}])(
  'answers at %j',
  async point => {
    await createTestStore(server, {...origin, ...point});

    expect(await listFieldValues('distanceKm', point)).toEqual([0]);
  },
);

test('answers when a coordinate difference is too small to square', async () => {
  await createTestStore(server, {lat: 1e-200, lng: 50});

  expect(await listFieldValues('distanceKm', {lat: 0, lng: 50})).toEqual([0]);
});

test.each([{lat: ''}, {lat: 'NaN'}, {radiusKm: 21}, {limit: 101}, {cursor: 'invalid'}])(
  'returns 400 for %j',
  async query => {
    expect((await searchStores(query)).status).toBe(400);
  },
);
