import {describe, expect, test} from 'vitest';
import {createTestCatalog, insertNumberedItems} from '../../../test/itemFixtures';
import {buildNumberedCsv, buildWorkbook} from '../../../test/priceListFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';

const server = setUpTestServer();

async function createImporter(language = 'en') {
  const catalog = await createTestCatalog(server);
  const client = catalog.seller.withLanguage(language);
  const bindUpload = route => (content, fields) =>
    client.uploadFile(`${catalog.itemsUrl}/${route}`, content, 'prices', fields);
  return {
    ...catalog,
    client,
    previewFile: bindUpload('import-preview'),
    importFile: bindUpload('import'),
    listPrices: async () =>
      (await catalog.listItems())
        .map(item => `${item.name} ${item.priceMinor}/${item.unit}`)
        .sort(),
  };
}

describe('export formats', () => {
  test('a Vyapar export imports its sale prices and base units', async () => {
    const {importFile, listPrices} = await createImporter();

    await importFile(
      buildWorkbook({
        'Export Items': [
          ['Item name*', 'Default Mrp', 'Sale price', 'Purchase price', 'Base Unit (x)'],
          ['Brass Latch', 210, 185, 140, 'NUMBERS'],
          ['Mint Drops 40g', null, 12.5, 9.1, 'GRAMMES'],
          ['Marker Blue', null, 0, 18, null],
        ],
      }),
    );

    expect(await listPrices()).toEqual(['Brass Latch 18500/piece', 'Mint Drops 40g 1250/pack']);
  });

  test("a billing counter's export imports its first sheet, without category rows", async () => {
    const {importFile, listPrices} = await createImporter();
    const header = ['CATEGORY', 'BARCODE', 'ITEMNAME', 'SALESPRICE', 'MRP', 'DESCRIPTION'];

    await importFile(
      buildWorkbook({
        ItemList: [header, ['DRINKS'], ['DRINKS', '8900000000017', 'Hill Tea 100gm', 52, 55], []],
        Drinks: [header, ['DRINKS', '8900000000024', 'Lime Soda', 20, 20]],
      }),
    );

    expect(await listPrices()).toEqual(['Hill Tea 100gm 5200/piece']);
  });

  test('a hand-made sheet imports its MRP from under a title row', async () => {
    const {importFile, listPrices} = await createImporter();

    await importFile(
      buildWorkbook({
        List: [
          [null, 'SCHOOL BOOKS'],
          ['NO', 'BOOK NAME', ' BOOK MRP'],
          [1, 'ATLAS 4', 135],
        ],
      }),
    );

    expect(await listPrices()).toEqual(['ATLAS 4 13500/piece']);
  });

  test('a Meta catalog imports from under its comment row', async () => {
    const {importFile, listPrices} = await createImporter();

    await importFile(
      [
        '\uFEFF# Required | An id,# Required | A title,# Required | Details; short,# Optional | A price',
        'id,title,description,price',
        'A1,खारीक पावडर 200g,"Fine, sweet",165.00 INR',
      ].join('\r\n'),
    );

    expect(await listPrices()).toEqual(['खारीक पावडर 200g 16500/piece']);
  });

  test.each(['en', 'hi', 'mr'])('our own export changes nothing in %s', async language => {
    const {client, store, addItem, listItems, importFile} = await createImporter(language);
    const names = ['Onion', 'बटाटा', '=1+1', '007', 'Total', 'Name', 'Pickle, "hot"', 'घरचे  लोणचे'];
    for (const name of names) {
      await addItem(name, {priceMinor: 1999}, client);
    }
    await addItem('Onion', {unit: 'plate', inStock: false});
    const expectedItems = await listItems();
    const {rawBody} = await client.get(`/stores/${store.id}/exports/items`);

    const {body} = await importFile(rawBody);

    expect(body).toEqual({createdCount: 0, updatedCount: 9, skippedRows: []});
    expect(await listItems()).toEqual(expectedItems);
  });
});

describe('preview', () => {
  test('writes nothing', async () => {
    const {previewFile, listPrices} = await createImporter();

    const {status} = await previewFile('Item,Rate\nBrass Latch,185');

    expect(status).toBe(200);
    expect(await listPrices()).toEqual([]);
  });

  test('shows the current price of an item that the store has', async () => {
    const {addItem, previewFile} = await createImporter();
    await addItem('Onion', {priceMinor: 3000});

    const {body} = await previewFile('वस्तू,भाव\nकांदा,३५');

    expect(body.rows).toEqual([
      {rowNumber: 2, name: 'कांदा', priceMinor: 3500, unit: 'kg', currentPriceMinor: 3000},
    ]);
  });

  test('uses the chosen sheet and columns', async () => {
    const {previewFile} = await createImporter();
    const workbook = buildWorkbook({Notes: [['Read me']], Rates: [[185, 'Brass Latch']]});

    const {body} = await previewFile(workbook, {
      sheetIndex: '1',
      columnMapping: '{"name":1,"price":0}',
    });

    expect(body.rows).toMatchObject([{name: 'Brass Latch', priceMinor: 18_500}]);
  });

  test('an ambiguous file names the columns and returns its layout', async () => {
    const {previewFile} = await createImporter();

    const {body} = await previewFile('Item,Rate 1,Rate 2\nTea,80,95');

    expect(body.message).toContain('B (Rate 1), C (Rate 2)');
    expect(body.details.columns[2]).toEqual({index: 2, header: 'Rate 2', sample: '95'});
  });
});

describe('import', () => {
  test('a second import updates prices without duplicating items', async () => {
    const {importFile, listPrices} = await createImporter();
    await importFile('Item,Rate\nBrass Latch,185');

    const {body} = await importFile('Item,Rate\nBRASS LATCH,190\nHinge,40');

    expect(body).toEqual({createdCount: 1, updatedCount: 1, skippedRows: []});
    expect(await listPrices()).toEqual(['Brass Latch 19000/piece', 'Hinge 4000/piece']);
  });

  test("a row without a unit updates the store's item in its own unit", async () => {
    const {addItem, importFile, listPrices} = await createImporter();
    await addItem('Lace Border', {unit: 'metre'});

    await importFile('Item,Rate\nLace Border,22');

    expect(await listPrices()).toEqual(['Lace Border 2200/metre']);
  });

  test.each([
    ['loose goods', 'Sugar,44\nOnion,30', 'Almonds 11000/kg'],
    ['branded goods', 'Hill Tea 100gm,52\nMint Drops 40g,10', 'Almonds 11000/piece'],
  ])('a row without a unit among %s takes their kind of unit', async (_, lines, expectedItem) => {
    const {importFile, listPrices} = await createImporter();

    await importFile(`Item,Rate\nAlmonds,110\n${lines}`);

    expect(await listPrices()).toContain(expectedItem);
  });

  test('a name repeated at another price keeps the first price and is reported', async () => {
    const {importFile, listPrices} = await createImporter();

    const {body} = await importFile('Item,Rate\nOnion,30\nonion,30\nकांदा,35');

    expect(await listPrices()).toEqual(['Onion 3000/kg']);
    expect(body.skippedRows).toMatchObject([
      {rowNumber: 3, reason: 'repeated_item'},
      {rowNumber: 4, reason: 'conflicting_price', firstRow: {rowNumber: 2, priceMinor: 3000}},
    ]);
  });

  test('two concurrent imports of one file create each item once', async () => {
    const {importFile, listPrices} = await createImporter();

    await Promise.all([importFile(buildNumberedCsv(5)), importFile(buildNumberedCsv(5))]);

    expect(await listPrices()).toHaveLength(5);
  });

  test('a file that would exceed the item limit changes no price', async () => {
    const {store, addItem, importFile, listItems} = await createImporter();
    await addItem('Onion', {priceMinor: 3000});
    await insertNumberedItems(server, store.id, 19_999);

    const {body} = await importFile('Item,Rate\nOnion,35\nHinge,40');

    expect(body.code).toBe('ITEM_LIMIT');
    expect(await listItems({query: 'onion'})).toMatchObject([{priceMinor: 3000}]);
  });

  test('a file without a usable row imports nothing and gives the reasons', async () => {
    const {importFile} = await createImporter();

    expect((await importFile('Item,Rate\nHinge,0')).body).toMatchObject({
      createdCount: 0,
      skippedRows: [{rowNumber: 2, reason: 'zero_price'}],
    });
  });
});

describe('refusals', () => {
  test.each(['import', 'import-preview'])('%s is for the owner only', async route => {
    const {itemsUrl} = await createImporter();
    const otherUser = await createTestUser(server);

    const response = await otherUser.uploadFile(`${itemsUrl}/${route}`, buildNumberedCsv(1));

    expect(response.status).toBe(403);
  });

  test('empty rows do not count towards the 20,000 rows', async () => {
    const {previewFile} = await createImporter();

    const {body} = await previewFile(buildNumberedCsv(20_000).replaceAll('\n', '\n,\n'));

    expect(body.rows).toHaveLength(20_000);
  });

  test.each([
    ['20,000', buildNumberedCsv(20_001)],
    ['5 MB', Buffer.alloc(5 * 1024 * 1024 + 1)],
  ])('names the limit of %s', async (limit, content) => {
    const {importFile} = await createImporter();

    const response = await importFile(content);

    expect(response.status).toBe(413);
    expect(response.body.message).toContain(limit);
  });

  test('an empty file is refused', async () => {
    const {importFile} = await createImporter();

    expect((await importFile('')).body.code).toBe('IMPORT_FILE_EMPTY');
  });

  test.each(['{', '{"name":0}', '{"name":0,"price":0}', '{"name":-1,"price":1}'])(
    'columnMapping %s is invalid',
    async columnMapping => {
      const {importFile} = await createImporter();

      const {body} = await importFile(buildNumberedCsv(1), {columnMapping});

      expect(body.code).toBe('INVALID_INPUT');
    },
  );
});
