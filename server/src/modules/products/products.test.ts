import {expect, test} from 'vitest';
import {createTestItem, createTestStore} from '../../../test/storeFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';
import {findOrCreateProducts, findProductsByIds, findProductsByNames} from './products.service';
import {syncProductUseCounts} from './useCounts.service';

const server = setUpTestServer();

async function resolveProducts(names) {
  const user = await createTestUser(server);
  const drafts = names.map(name => ({name, unit: 'pack'}));
  const products = await server.database
    .transaction()
    .execute(transaction => findOrCreateProducts(transaction, user.id, drafts));
  return names.map(name => products.get(name));
}

function addItems(storeId, productIds) {
  return server.database.transaction().execute(async transaction => {
    const items = [];
    for (const globalProductId of productIds) {
      items.push(await createTestItem({database: transaction}, storeId, {globalProductId}));
    }
    await syncProductUseCounts(transaction, storeId, productIds);
    return items;
  });
}

function deleteItem(item) {
  return server.database.transaction().execute(async transaction => {
    await transaction.deleteFrom('storeItems').where('id', '=', item.id).execute();
    await syncProductUseCounts(transaction, item.storeId, [item.globalProductId]);
  });
}

async function getUseCount(productId) {
  return (await findProductsByIds(server.database, [productId])).get(productId).useCount;
}

async function createProductWithTwoItems(name) {
  const [product] = await resolveProducts([name]);
  const {store} = await createTestStore(server);
  return {product, items: await addItems(store.id, [product.id, product.id])};
}

test.each(['TOOR DAAL', 'तूर डाळ', 'arhar'])('"%s" resolves to the default Toor dal', async name => {
  expect(await resolveProducts([name])).toMatchObject([{name: 'Toor dal', isDefault: true}]);
});

test('a name that only contains an alias matches no product', async () => {
  expect((await findProductsByNames(server.database, ['Organic toor dal'])).size).toBe(0);
});

test('an unknown name creates a product', async () => {
  expect(await resolveProducts(['Metkut'])).toMatchObject([
    {name: 'Metkut', category: 'other', defaultUnit: 'pack', isDefault: false, useCount: 0},
  ]);
});

test('two spellings in one batch create one product', async () => {
  const products = await resolveProducts(['Kurdai', 'koordaai']);

  expect(products.map(product => product.name)).toEqual(['Kurdai', 'Kurdai']);
});

test('concurrent batches in opposite orders get the same products', async () => {
  const names = Array.from({length: 2000}, (_, index) => `Bolt ${index}`);

  const [products, reversedProducts] = await Promise.all([
    resolveProducts(names),
    resolveProducts(names.toReversed()),
  ]);

  expect(reversedProducts.toReversed()).toEqual(products);
});

test('a store with two items of a product counts once', async () => {
  const {product} = await createProductWithTwoItems('Sandge');

  expect(await getUseCount(product.id)).toBe(1);
});

test('a store still counts after one of its two items is deleted', async () => {
  const {product, items} = await createProductWithTwoItems('Thecha');

  await deleteItem(items[0]);

  expect(await getUseCount(product.id)).toBe(1);
});

test('a store stops counting when both of its items are deleted concurrently', async () => {
  const {product, items} = await createProductWithTwoItems('Kharvas');

  await Promise.all(items.map(deleteItem));

  expect(await getUseCount(product.id)).toBe(0);
});

test('stores that add products concurrently in opposite orders are all counted', async () => {
  const productIds = (await resolveProducts(['Chirote', 'Ambapoli'])).map(({id}) => id);
  const stores = await Promise.all(Array.from({length: 8}, () => createTestStore(server)));

  await Promise.all(
    stores.map(({store}, index) =>
      addItems(store.id, index % 2 ? productIds : productIds.toReversed()),
    ),
  );

  expect(await Promise.all(productIds.map(getUseCount))).toEqual([8, 8]);
});
