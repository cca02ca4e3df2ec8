import Papa from 'papaparse';
import {beforeAll, expect, test} from 'vitest';
import {setUpTestServer} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';
import {readDataFile} from '../../search/dataFile';

const server = setUpTestServer();
let user;

beforeAll(async () => {
  user = await createTestUser(server);
});

async function searchLocalities(parameters, language = 'en') {
  return (await user.withLanguage(language).get('/localities', parameters)).body.items;
}

test.each([
  ['kothrud', 'Kothrud', 'Pune'],
  ['Kothrud, Pune', 'Kothrud', 'Pune'],
  ['pune kothrud maharashtra', 'Kothrud', 'Pune'],
  ['कोथरूड', 'Kothrud', 'Pune'],
  ['पुणे', 'Pune', 'Pune'],
  ['Pune, Maharashtra', 'Pune', 'Pune'],
  ['Bombay', 'Mumbai', 'Mumbai'],
  ['Dadar Bombay', 'Dadar', 'Mumbai'],
  ['Aurangabad', 'Chhatrapati Sambhajinagar', 'Chhatrapati Sambhajinagar'],
  ['civil lines nagpur', 'Civil Lines', 'Nagpur'],
  ['vaishalinagar', 'Vaishali Nagar', 'Jaipur'],
  ['Indira Nagar, Bangalore', 'Indiranagar', 'Bengaluru'],
  ['koramang', 'Koramangala', 'Bengaluru'],
])('the query "%s" resolves to %s in %s', async (query, name, city) => {
  expect((await searchLocalities({query}))[0]).toMatchObject({name, city});
});

test('a locality is translated and has its coordinates', async () => {
  expect(await searchLocalities({query: 'kothrud'}, 'mr')).toEqual([
    {name: 'कोथरूड', city: 'पुणे', state: 'महाराष्ट्र', lat: 18.507, lng: 73.808},
  ]);
});

test('a city is listed before a village of the same name', async () => {
  expect((await searchLocalities({query: 'Gorakhpur'}))[0].state).toBe('Uttar Pradesh');
});

test('an empty query lists the largest cities', async () => {
  const localities = await searchLocalities({query: '', limit: 2});

  expect(localities.map(({name}) => name)).toEqual(['Mumbai', 'Delhi']);
});

test('a neighbourhood that GeoNames also lists appears once', async () => {
  expect(await searchLocalities({query: 'Karol Bagh'})).toHaveLength(1);
});

test('the second page continues from exact matches into partial ones', async () => {
  const expectedLocalities = await searchLocalities({query: 'kota', limit: 20});
  const firstPage = await user.get('/localities', {query: 'kota', limit: 1});

  const localities = await searchLocalities({
    query: 'kota',
    limit: 19,
    cursor: firstPage.body.nextCursor,
  });

  expect(localities).toEqual(expectedLocalities.slice(1));
});

test.each(['neighbourhoods.csv', 'cities.csv'])('every row of %s is loaded', async fileName => {
  const {data: rows} = Papa.parse(await readDataFile(`localities/${fileName}`), {
    header: true,
    skipEmptyLines: true,
  });
  const localities = await server.database
    .selectFrom('localities')
    .select(['name', 'city'])
    .execute();
  const loadedLabels = new Set(localities.map(({name, city}) => `${name}, ${city}`));

  expect(rows.filter(({name, city = name}) => !loadedLabels.has(`${name}, ${city}`))).toEqual([]);
});

test('GET /localities/nearest names a position', async () => {
  const response = await user.get('/localities/nearest', {lat: 18.5074, lng: 73.8077});

  expect(response.body).toMatchObject({name: 'Kothrud', city: 'Pune'});
});

test('GET /localities/nearest returns 404 far from every locality', async () => {
  expect((await user.get('/localities/nearest', {lat: 15, lng: 65})).status).toBe(404);
});

test('GET /localities/nearest refuses an empty lat', async () => {
  expect((await user.get('/localities/nearest', {lat: '', lng: 73.8})).status).toBe(400);
});
