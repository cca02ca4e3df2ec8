import {expect, test} from 'vitest';
import {createTestItem, createTestStore} from '../../../test/storeFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';
import {listNamesAndAliases, parseCsvRows, readDataFile} from '../../search/dataFile';
import {defaultProductSchema, replaceDefaultProducts} from './defaultProducts';
import {findOrCreateProducts, findProductsByNames} from './products.service';

const server = setUpTestServer();

function loadRow(row) {
  return replaceDefaultProducts(
    server.database,
    `category,unit,name,nameHi,nameMr,aliases\n${row}`,
  );
}

async function findProduct(name) {
  return (await findProductsByNames(server.database, [name])).get(name);
}

async function createUserProduct(name) {
  const creator = await createTestUser(server);
  const products = await findOrCreateProducts(server.database, creator.id, [{name, unit: 'kg'}]);
  return {creator, product: products.get(name)};
}

test('every name and alias in the data file resolves to its own row', async () => {
  const csvContent = await readDataFile('products.csv');
  const rows = parseCsvRows(csvContent, defaultProductSchema);
  await replaceDefaultProducts(server.database, csvContent);

  const products = await findProductsByNames(server.database, rows.flatMap(listNamesAndAliases));

  const ambiguousNames = rows.flatMap(row =>
    listNamesAndAliases(row).filter(name => products.get(name).name !== row.name),
  );
  expect(ambiguousNames).toEqual([]);
});

test("a new row takes over a user's product that has its key", async () => {
  const {product} = await createUserProduct('metkoot');

  await loadRow('spices,pack,Metkut,मेतकूट,मेतकूट,');

  expect(await findProduct('मेतकूट')).toMatchObject({
    id: product.id,
    name: 'Metkut',
    isDefault: true,
  });
});

test("a new alias hides a user's product of that name", async () => {
  const {creator} = await createUserProduct('Kharda');

  await loadRow('spices,pack,Thecha,ठेचा,ठेचा,kharda');

  expect((await creator.get('/products', {query: 'kharda'})).body.items).toMatchObject([
    {name: 'Thecha'},
  ]);
});

test('a removed row becomes an ordinary product', async () => {
  await loadRow('fruits,kg,Phalsa,फालसा,फालसा,');

  await loadRow('fruits,kg,Karonda,करौंदा,करवंद,');

  expect(await findProduct('Phalsa')).toMatchObject({isDefault: false});
});

test.each([
  ['an unrenamed item gets', {nameHi: 'कैथा', nameMr: 'कवट'}, 'कवठ'],
  ['a renamed item ignores', {nameHi: null, nameMr: null}, null],
])('%s a corrected translation', async (_title, translations, expectedNameMr) => {
  await loadRow('fruits,kg,Wood apple,कैथा,कवट,');
  const globalProductId = (await findProduct('Wood apple')).id;
  const {store} = await createTestStore(server);
  const {id} = await createTestItem(server, store.id, {globalProductId, ...translations});

  await loadRow('fruits,kg,Wood apple,कैथा,कवठ,');

  const item = await server.database
    .selectFrom('storeItems')
    .select('nameMr')
    .where('id', '=', id)
    .executeTakeFirst();
  expect(item.nameMr).toBe(expectedNameMr);
});

test('a row with a missing column is refused', async () => {
  await expect(loadRow('fruits,kg,Phalsa')).rejects.toThrow('CSV row at index 0 is malformed');
});
