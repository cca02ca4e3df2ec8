import {expect, test} from 'vitest';
import {uploadTestPhoto} from '../../../test/imageFixtures';
import {
  createTestCatalog,
  insertCustomPrice,
  insertNumberedItems,
} from '../../../test/itemFixtures';
import {createTestItem, createTestOffer, createTestStore} from '../../../test/storeFixtures';
import {setUpTestServer, TEST_START_TIME} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';

const server = setUpTestServer({PUBLIC_URL: 'https://gallihaat.example'});

async function getStoreHtml(store, query, client = server.anonymous) {
  return (await client.get(`/s/${store.id}`, query)).body;
}

async function uploadStorePhoto(seller, store) {
  const url = await uploadTestPhoto(seller);
  await seller.patch(`/stores/${store.id}`, {photoUrl: url});
  return url;
}

function findNextPageQuery(html) {
  return /rel="next" href="([^"]+)"/.exec(html)?.[1].replaceAll('&amp;', '&');
}

test('shows an item with its list price and unit', async () => {
  const {store} = await createTestStore(server);
  await createTestItem(server, store.id, {name: 'Paithani', priceMinor: 12_345_650, unit: 'piece'});

  expect(await getStoreHtml(store)).toMatch(/Paithani.*₹1,23,456\.50.*\/ piece/s);
});

test('omits an item that is out of stock', async () => {
  const {store} = await createTestStore(server);
  await createTestItem(server, store.id, {name: 'Paithani', inStock: false});

  expect(await getStoreHtml(store)).not.toContain('Paithani');
});

test('shows only the offers that are valid now', async () => {
  const {store} = await createTestStore(server);
  await createTestOffer(server, store.id, {value: 10, minOrderMinor: 50_000});
  await createTestOffer(server, store.id, {value: 35, endedAt: TEST_START_TIME});

  const html = await getStoreHtml(store);

  expect(html).toContain('10% off on ₹500 or more');
  expect(html).not.toContain('35% off');
});

test('shows the opening hours', async () => {
  const hours = [{weekday: 1, opensAt: '09:00', closesAt: '21:00'}];
  const {store} = await createTestStore(server, {hours});

  expect(await getStoreHtml(store)).toMatch(/Mon.*9:00\sam – 9:00\spm/);
});

test('links to the store in the app', async () => {
  const {store} = await createTestStore(server);

  expect(await getStoreHtml(store)).toContain(`href="gallihaat://s/${store.id}">Open in GalliHaat`);
});

test('has Open Graph tags for a link preview', async () => {
  const {seller, store} = await createTestStore(server);
  const photoUrl = await uploadStorePhoto(seller, store);

  const tags = (await getStoreHtml(store)).matchAll(/property="og:(\w+)" content="([^"]*)"/g);

  expect(Object.fromEntries([...tags].map(tag => tag.slice(1)))).toMatchObject({
    title: 'Test Kirana',
    url: `https://gallihaat.example/s/${store.id}`,
    image: photoUrl,
  });
});

test('keeps markup in store and item names as text', async () => {
  const {store} = await createTestStore(server, {name: '<b>"Raju" & Sons</b>'});
  await createTestItem(server, store.id, {name: '<script>alert(1)</script>'});
  const expectedName = '&lt;b&gt;&quot;Raju&quot; &amp; Sons&lt;/b&gt;';

  const html = await getStoreHtml(store);

  expect(html).toContain(`<h1>${expectedName}</h1>`);
  expect(html).toContain(`property="og:title" content="${expectedName}"`);
  expect(html).not.toMatch(/<b>|<script/);
});

test('shows no phone, UPI ID or custom price, even to the buyer who has that price', async () => {
  const {seller, store} = await createTestStore(server, {upiId: 'raju@okbank'});
  const buyer = await createTestUser(server);
  await insertCustomPrice(server, buyer, await createTestItem(server, store.id), 9100);

  const html = await getStoreHtml(store, {}, buyer);

  expect(html).toContain('₹100');
  expect(html).not.toMatch(new RegExp(`₹91|okbank|${seller.phone.slice(3)}`));
});

test.each([
  {header: 'hi-IN,en;q=0.8', query: {}, expectedName: 'प्याज'},
  {header: 'hi', query: {lang: 'mr'}, expectedName: 'कांदा'},
  {header: 'mr', query: {lang: 'fr', utm_source: 'chat'}, expectedName: 'कांदा'},
  {header: 'ta', query: {}, expectedName: 'Onion'},
])('shows $expectedName for $header and $query', async ({header, query, expectedName}) => {
  const {store, addItem} = await createTestCatalog(server);
  await addItem('Onion');

  const html = await getStoreHtml(store, query, server.anonymous.withLanguage(header));

  expect(html).toContain(expectedName);
});

test('the next-page links reach each item once', async () => {
  const {store} = await createTestStore(server);
  await insertNumberedItems(server, store.id, 70);

  const names = [];
  for (let query = '?lang=en'; query;) {
    const {body} = await server.anonymous.get(`/s/${store.id}${query}`);
    names.push(...body.match(/item \d+/g));
    query = findNextPageQuery(body);
  }

  expect(names).toHaveLength(70);
  expect(new Set(names).size).toBe(70);
});

test('stays under 50 KB with the longest names, photos and many offers', async () => {
  const {seller, store} = await createTestStore(server, {name: '"'.repeat(60)});
  const [photoId] = /[0-9a-f-]{36}/.exec(await uploadStorePhoto(seller, store));
  for (let index = 0; index < 65; index++) {
    const columns = {name: '"'.repeat(120), priceMinor: 999_999_999, photoId};
    await createTestItem(server, store.id, columns);
    await createTestOffer(server, store.id, {minOrderMinor: 999_999_999});
  }
  const secondPageQuery = findNextPageQuery(await getStoreHtml(store, {lang: 'mr'}));

  const response = await server.anonymous.get(`/s/${store.id}${secondPageQuery}`);

  expect(response.status).toBe(200);
  expect(response.rawBody.length).toBeLessThan(50 * 1024);
});

test('answers 404 for a deleted store', async () => {
  const {seller, store} = await createTestStore(server);
  await seller.delete(`/stores/${store.id}`);

  expect((await server.anonymous.get(`/s/${store.id}`)).status).toBe(404);
});
