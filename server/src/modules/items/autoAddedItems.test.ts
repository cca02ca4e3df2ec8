import {expect, test} from 'vitest';
import {
  createTestCatalog,
  findProduct,
  insertCustomPrice,
  priceRequestLines,
} from '../../../test/itemFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';

const server = setUpTestServer();

test('a priced request becomes an auto-added item of its default product', async () => {
  const {store, listItems} = await createTestCatalog(server);

  const [{storeItemId}] = await priceRequestLines(server, store, [
    {name: 'कांदा', priceMinor: 4000},
  ]);

  expect(await listItems()).toMatchObject([
    {id: storeItemId, name: 'Onion', category: 'vegetables', priceMinor: 4000, autoAdded: true},
  ]);
});

test('an existing item of the product in that unit is linked and keeps its price', async () => {
  const {store, addItem, listItems} = await createTestCatalog(server);
  const {id: globalProductId} = await findProduct(server, 'Onion');
  const item = await addItem('Lasalgaon red', {globalProductId});

  const results = await priceRequestLines(server, store, [{name: 'kanda', priceMinor: 1}]);

  expect(results).toEqual([{storeItemId: item.id, globalProductId, createdItemId: null}]);
  expect(await listItems()).toEqual([item]);
});

test('the same product in another unit is added', async () => {
  const {store, addItem, listItems} = await createTestCatalog(server);
  await addItem('Eggs', {unit: 'piece'});

  await priceRequestLines(server, store, [{name: 'Eggs', unit: 'dozen'}]);

  expect(await listItems({autoAdded: true})).toMatchObject([{unit: 'dozen'}]);
});

test('two lines for one product create one item', async () => {
  const {store, listNames} = await createTestCatalog(server);

  await priceRequestLines(server, store, [{name: 'Toor dal'}, {name: 'tur dal'}]);

  expect(await listNames()).toEqual(['Toor dal']);
});

test('concurrent orders for one product create one item', async () => {
  const {store, listNames} = await createTestCatalog(server);

  await Promise.all(
    Array.from({length: 5}, () => priceRequestLines(server, store, [{name: 'Gizmo soap'}])),
  );

  expect(await listNames()).toEqual(['Gizmo soap']);
});

test('repricing corrects the name, unit and price of the created item', async () => {
  const {store, listItems} = await createTestCatalog(server);
  const [{createdItemId}] = await priceRequestLines(server, store, [{name: 'the usual one'}]);

  await priceRequestLines(server, store, [
    {createdItemId, name: 'Milk', unit: 'l', priceMinor: 6000},
  ]);

  expect(await listItems()).toMatchObject([
    {id: createdItemId, name: 'Milk', category: 'dairy', unit: 'l', priceMinor: 6000},
  ]);
});

test('repricing in another unit removes custom prices', async () => {
  const {store, listItems} = await createTestCatalog(server);
  const buyer = await createTestUser(server);
  const [{createdItemId}] = await priceRequestLines(server, store, [{name: 'Eggs', unit: 'piece'}]);
  await insertCustomPrice(server, buyer, {id: createdItemId, storeId: store.id}, 600);

  await priceRequestLines(server, store, [
    {createdItemId, name: 'Eggs', unit: 'dozen', priceMinor: 8400},
  ]);

  expect(await listItems({}, buyer)).toMatchObject([{resolvedPriceMinor: 8400}]);
});

test('correcting a line to an existing item removes the item that it created', async () => {
  const {store, addItem, listItems} = await createTestCatalog(server);
  const onion = await addItem('Onion');
  const [{createdItemId}] = await priceRequestLines(server, store, [{name: 'onoin'}]);

  await priceRequestLines(server, store, [{createdItemId, name: 'Onion'}]);

  expect(await listItems()).toEqual([onion]);
});
