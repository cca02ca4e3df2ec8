import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {uploadTestPhoto} from '../../../test/imageFixtures';
import {createTestCatalog, findProduct} from '../../../test/itemFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';

const server = setUpTestServer();

test('creates an in-stock item with its photo', async () => {
  const {seller, postItem} = await createTestCatalog(server);
  const photoUrl = await uploadTestPhoto(seller);

  const response = await postItem('  Aaji special mix ', {
    priceMinor: 12_050,
    unit: 'pack',
    photoUrl,
  });

  expect(response).toMatchObject({
    status: 201,
    body: {
      name: 'Aaji special mix',
      priceMinor: 12_050,
      unit: 'pack',
      photoUrl,
      inStock: true,
      autoAdded: false,
    },
  });
});

test.each([
  [{priceMinor: 0}, 'The amount must be more than ₹0.'],
  [{priceMinor: 1_000_000_001}, 'The amount can be at most ₹1,00,00,000.'],
  [{name: '  '}, 'Please fill this in.'],
  [{name: 'a'.repeat(121)}, 'Use at most 120 characters.'],
  [
    {photoUrl: 'https://example.invalid/a.jpg'},
    "We couldn't find this photo. Please add it again.",
  ],
  [{globalProductId: randomUUID()}, "We couldn't find this. It may have been removed."],
])('refuses %o', async (fields, expectedMessage) => {
  const {postItem, listItems} = await createTestCatalog(server);

  const response = await postItem('Onion', fields);

  expect(response.body.message).toBe(expectedMessage);
  expect(await listItems()).toEqual([]);
});

test('returns 403 to a user who does not own the store', async () => {
  const {postItem} = await createTestCatalog(server);

  expect((await postItem('Onion', {}, await createTestUser(server))).status).toBe(403);
});

describe('products', () => {
  test('an item named like a default product takes its category and translations', async () => {
    const {seller, addItem, listItems} = await createTestCatalog(server);

    await addItem('ONION');

    expect(await listItems({}, seller.withLanguage('mr'))).toMatchObject([
      {name: 'कांदा', category: 'vegetables'},
    ]);
  });

  test('a default product named in Marathi by a Marathi seller shows in English', async () => {
    const {seller, addItem, listNames} = await createTestCatalog(server);

    await addItem('कांदा', {}, seller.withLanguage('mr'));

    expect(await listNames()).toEqual(['Onion']);
  });

  test('an alias stays as typed and is found by the name of its product', async () => {
    const {seller, addItem, listNames} = await createTestCatalog(server);

    await addItem('Kanda');

    expect(await listNames({query: 'onion'}, seller.withLanguage('hi'))).toEqual(['Kanda']);
  });

  test.each([
    [2, 'Zorbo chikki', 0],
    [3, 'Quibble papad', 1],
  ])(
    'with %i stores carrying "%s", other users find %i products',
    async (storeCount, name, expectedCount) => {
      for (let index = 0; index < storeCount; index += 1) {
        await (await createTestCatalog(server)).addItem(name);
      }
      const buyer = await createTestUser(server);

      expect((await buyer.get('/products', {query: name})).body.items).toHaveLength(expectedCount);
    },
  );
});

describe('duplicates', () => {
  test('concurrent identical requests return one item', async () => {
    const {addItem, listItems} = await createTestCatalog(server);

    const responses = await Promise.all(Array.from({length: 20}, () => addItem('Gizmo soap')));

    const items = await listItems();
    expect(items).toHaveLength(1);
    expect(responses).toEqual(Array(20).fill(items[0]));
  });

  test.each(['Onion', 'onion', 'कांदा'])(
    'refuses "%s" at another price when the store has Onion',
    async name => {
      const {addItem, postItem} = await createTestCatalog(server);
      await addItem('Onion', {priceMinor: 4000});

      const response = await postItem(name, {priceMinor: 4500});

      expect(response).toMatchObject({
        status: 409,
        body: {code: 'ITEM_EXISTS', message: expect.stringContaining('“Onion”')},
      });
    },
  );

  test('the same name in another unit is another item', async () => {
    const {addItem, listNames} = await createTestCatalog(server);

    await addItem('Eggs', {unit: 'piece'});
    await addItem('Eggs', {unit: 'dozen'});

    expect(await listNames()).toEqual(['Eggs', 'Eggs']);
  });
});

describe('batch', () => {
  test('a product picked by id is translated whatever the language of its name', async () => {
    const {seller, itemsUrl} = await createTestCatalog(server);
    const {id: globalProductId} = await findProduct(server, 'Onion');

    const response = await seller.post(`${itemsUrl}/batch`, {
      items: [{globalProductId, name: 'कांदा', priceMinor: 4000, unit: 'kg'}],
    });

    expect(response.body.items).toMatchObject([{globalProductId, name: 'Onion'}]);
  });

  test('creates nothing when one item is refused', async () => {
    const {seller, itemsUrl, addItem, listNames} = await createTestCatalog(server);
    await addItem('Onion', {priceMinor: 4000});

    await seller.post(`${itemsUrl}/batch`, {
      items: ['Tomato', 'Onion'].map(name => ({name, priceMinor: 3000, unit: 'kg'})),
    });

    expect(await listNames()).toEqual(['Onion']);
  });
});
