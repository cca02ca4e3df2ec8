import {expect, test} from 'vitest';
import {createTestCatalog} from '../../../test/itemFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {upsertItems} from './itemImport.service';

const server = setUpTestServer();

function importNames(store, names) {
  const drafts = names.map(name => ({name, priceMinor: 4500, unit: 'kg'}));
  return server.database
    .transaction()
    .execute(transaction => upsertItems(transaction, store, drafts, 'en'));
}

test('a translated name updates the price of the existing item and keeps its stock', async () => {
  const {store, addItem, listItems} = await createTestCatalog(server);
  await addItem('Onion', {priceMinor: 4000, inStock: false});

  await importNames(store, ['कांदा']);

  expect(await listItems()).toMatchObject([{name: 'Onion', priceMinor: 4500, inStock: false}]);
});

test('reports a draft that names the item of an earlier draft', async () => {
  const {store} = await createTestCatalog(server);

  const result = await importNames(store, ['Onion', 'Tomato', 'कांदा']);

  expect(result).toEqual({
    createdCount: 2,
    updatedCount: 0,
    duplicates: [{index: 2, firstIndex: 0}],
  });
});

test('a second import of several batches creates nothing', async () => {
  const {store} = await createTestCatalog(server);
  const names = Array.from({length: 1001}, (_, index) => `Screw ${index}`);
  await importNames(store, names);

  expect(await importNames(store, names)).toEqual({
    createdCount: 0,
    updatedCount: 1001,
    duplicates: [],
  });
});
