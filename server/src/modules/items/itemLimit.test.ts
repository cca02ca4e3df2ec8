import {beforeAll, expect, test} from 'vitest';
import {
  createTestCatalog,
  insertNumberedItems,
  priceRequestLines,
} from '../../../test/itemFixtures';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();
let catalog;
let lastItemResponses;

beforeAll(async () => {
  catalog = await createTestCatalog(server);
  await insertNumberedItems(server, catalog.store.id, 19_999);
  lastItemResponses = await Promise.all(
    ['Onion', 'Tomato', 'Potato'].map(name => catalog.postItem(name)),
  );
});

test('one of three concurrent requests creates item 20,000', () => {
  expect(lastItemResponses.map(response => response.status).sort()).toEqual([201, 409, 409]);
});

test('the refusal names the limit', async () => {
  const response = await catalog.postItem('Milk');

  expect(response.body).toMatchObject({
    code: 'ITEM_LIMIT',
    message: expect.stringContaining('20,000'),
  });
});

test('a retry of the last create succeeds', async () => {
  const {body: item} = lastItemResponses.find(response => response.status === 201);

  expect(await catalog.addItem(item.name)).toEqual(item);
});

test('a request line is priced without creating an item', async () => {
  const results = await priceRequestLines(server, catalog.store, [{name: 'Milk'}]);

  expect(results).toMatchObject([{storeItemId: null}]);
});
