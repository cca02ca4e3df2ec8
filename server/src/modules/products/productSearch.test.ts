import {STORE_CATEGORIES} from '@gallihaat/models/categories';
import {beforeAll, expect, test} from 'vitest';
import {setUpTestServer} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';
import {findOrCreateProducts} from './products.service';

const server = setUpTestServer();
let buyer;

beforeAll(async () => {
  buyer = await createTestUser(server);
});

async function searchNames(client, parameters) {
  const response = await client.get('/products', parameters);
  return response.body.items.map(product => product.name);
}

async function createUserProduct(name, useCount) {
  const creator = await createTestUser(server);
  await findOrCreateProducts(server.database, creator.id, [{name, unit: 'pack'}]);
  await server.database
    .updateTable('globalProducts')
    .set({useCount})
    .where('name', '=', name)
    .execute();
  return {creator};
}

test.each([
  ['tur dal', 'Toor dal'],
  ['Toor Dal', 'Toor dal'],
  ['तूर डाळ', 'Toor dal'],
  ['dal toor', 'Toor dal'],
  ['arhar', 'Toor dal'],
  ['tuvar daal', 'Toor dal'],
  ['कांदा', 'Onion'],
  ['kanda', 'Onion'],
  ['pyaaz', 'Onion'],
  ['ONIONS', 'Onion'],
  ['oni', 'Onion'],
  ['ande', 'Eggs'],
  ['andi', 'Eggs'],
  ['anda', 'Eggs'],
  ['doodh', 'Milk'],
  ['bhindi', 'Okra'],
  ['bindi', 'Bindi'],
  ['rice', 'Rice'],
  ['dal', 'Toor dal'],
  ['shengdane', 'Peanuts'],
  ['suger', 'Sugar'],
  ['tomoto', 'Tomato'],
  ['basmti rice', 'Basmati rice'],
])('the query "%s" lists %s first', async (query, expectedName) => {
  expect((await searchNames(buyer, {query}))[0]).toBe(expectedName);
});

test.each([
  ['hi', 'प्याज़'],
  ['mr', 'कांदा'],
])('names are translated for the language %s', async (language, expectedName) => {
  expect((await searchNames(buyer.withLanguage(language), {query: 'onion'}))[0]).toBe(expectedName);
});

test('storeCategory without a query lists everyday products first', async () => {
  const names = await searchNames(buyer, {storeCategory: 'vegetables_fruits', limit: 3});

  expect(names).toEqual(['Onion', 'Potato', 'Tomato']);
});

test.each(STORE_CATEGORIES)('storeCategory %s has a full page of products', async storeCategory => {
  expect(await searchNames(buyer, {storeCategory})).toHaveLength(20);
});

test('storeCategory breaks ties between matches', async () => {
  const names = await searchNames(buyer, {query: 'chick', storeCategory: 'restaurant'});

  expect(names[0]).toBe('Chicken biryani');
});

test('a query finds products outside storeCategory', async () => {
  expect(await searchNames(buyer, {query: 'onion', storeCategory: 'furniture'})).toContain('Onion');
});

test('the second page continues where the first ended', async () => {
  const expectedNames = await searchNames(buyer, {query: 'masala', limit: 10});
  const firstPage = await buyer.get('/products', {query: 'masala', limit: 5});

  const names = await searchNames(buyer, {
    query: 'masala',
    limit: 5,
    cursor: firstPage.body.nextCursor,
  });

  expect(names).toEqual(expectedNames.slice(5));
});

test('the second page of a misspelled query continues the corrected one', async () => {
  const expectedNames = await searchNames(buyer, {query: 'masala', limit: 10});
  const {nextCursor} = (await buyer.get('/products', {query: 'masela', limit: 5})).body;

  const names = await searchNames(buyer, {query: 'masela', limit: 5, cursor: nextCursor});

  expect(names).toEqual(expectedNames.slice(5));
});

test('a query with a match is not corrected', async () => {
  const {creator} = await createUserProduct('Potata wafers', 1);

  expect(await searchNames(creator, {query: 'potata'})).toEqual(['Potata wafers']);
});

test('a product is visible to its creator', async () => {
  const {creator} = await createUserProduct('Metkut', 1);

  expect(await searchNames(creator, {query: 'metkut'})).toEqual(['Metkut']);
});

test('a product that 2 stores carry is hidden from other users', async () => {
  await createUserProduct('Kurdai', 2);

  expect(await searchNames(buyer, {query: 'kurdai'})).not.toContain('Kurdai');
});

test('a product that 3 stores carry is visible to other users', async () => {
  await createUserProduct('Sandge', 3);

  expect(await searchNames(buyer, {query: 'sandge'})).toEqual(['Sandge']);
});
