import fc from 'fast-check';
import Papa from 'papaparse';
import {describe, expect, test} from 'vitest';
import {buildWorkbook} from '../../../test/priceListFixtures';
import {readSheets} from './sheetReader';

const SEED = 20_270_310;

async function readCells(content) {
  const [sheet] = await readSheets(Buffer.from(content));
  return sheet.rows.map(row => row.cells);
}

describe('CSV', () => {
  test.each([',', ';', '\t', '|'])('finds the delimiter %j under title rows', async delimiter => {
    const rows = [['Shree Stores, Pune'], ['Rates'], ['Item', 'Rate'], ['Rice, old', '1,200']];

    expect(await readCells(Papa.unparse(rows, {delimiter}))).toEqual(rows);
  });

  test('numbers rows as a spreadsheet does, across empty rows and line breaks', async () => {
    const [sheet] = await readSheets(Buffer.from('Item,Rate\r\n\n"Green\ntea",95\r,\nSalt,20'));

    expect(sheet.rows.slice(1)).toEqual([
      {rowNumber: 3, cells: ['Green tea', '95']},
      {rowNumber: 5, cells: ['Salt', '20']},
    ]);
  });

  test('ignores a delimiter that occurs only inside quotes', async () => {
    expect(await readCells('Tea,"hot;""green"", loose",95')).toEqual([
      ['Tea', 'hot;"green", loose', '95'],
    ]);
  });

  test('keeps an inch mark inside a name', async () => {
    expect(await readCells('Scale 12",25')).toEqual([['Scale 12"', '25']]);
  });

  test('names the row of an unclosed quote', async () => {
    await expect(readCells('Item,Rate\n"Tea,95\nSalt,20')).rejects.toMatchObject({
      code: 'IMPORT_MALFORMED_QUOTES',
      options: {values: {rowNumber: 2}},
    });
  });
});

describe('XLSX', () => {
  test('rounds a computed number to the paisa', async () => {
    expect(await readCells(buildWorkbook({Rates: [['Tea', 100 / 1.18]]}))).toEqual([
      ['Tea', '84.75'],
    ]);
  });

  test('returns every row of a workbook whose cells exceed the pipe buffer', async () => {
    const rows = Array.from({length: 20_000}, (_, index) => [`Item ${index}`, String(index)]);

    expect(await readCells(buildWorkbook({Rates: rows}))).toEqual(rows);
  });

  test('refuses a workbook that unpacks to over 50 MB', async () => {
    const workbook = buildWorkbook({Rates: [['a'.repeat(50 * 1024 * 1024)]]});

    await expect(readSheets(workbook)).rejects.toMatchObject({code: 'IMPORT_UNPACKED_TOO_LARGE'});
  });

  test('refuses a small workbook whose used range has a billion cells', async () => {
    const lastRow = Object.assign([], {16_383: 'stray'});
    const workbook = buildWorkbook({Rates: Object.assign([['Item', 'Rate']], {65_535: lastRow})});

    await expect(readSheets(workbook)).rejects.toMatchObject({code: 'IMPORT_TOO_MANY_CELLS'});
  });
});

test.each([
  ['an .xls file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'IMPORT_FILE_LEGACY_EXCEL'],
  ['a photo', Buffer.from('ffd8ffe000104a46', 'hex'), 'IMPORT_FILE_NOT_UTF8'],
  ['UTF-16 text', Buffer.from('\uFEFFItem,Rate', 'utf16le'), 'IMPORT_FILE_NOT_UTF8'],
  ['half a workbook', buildWorkbook({Rates: [['Tea']]}).subarray(0, 300), 'IMPORT_FILE_UNREADABLE'],
])('refuses %s', async (_, content, code) => {
  await expect(readSheets(content)).rejects.toMatchObject({code});
});

test('refuses a file while ten others are queued', async () => {
  const results = await Promise.allSettled(Array.from({length: 13}, () => readCells('Tea,95')));

  expect(results.flatMap(result => result.reason?.code ?? [])).toEqual(['IMPORT_BUSY']);
});

describe('generated files', () => {
  const cell = fc.string({unit: fc.constantFrom(...'ab1,;|"\'<&=₹कां'), minLength: 1});
  const rows = fc.sample(fc.tuple(cell, cell, cell), {seed: SEED, numRuns: 1000});

  test.each([
    ['CSV', Papa.unparse(rows)],
    ['XLSX', buildWorkbook({Rates: rows})],
  ])('any text survives %s', async (_, content) => {
    expect(await readCells(content)).toEqual(rows);
  });

  const workbook = buildWorkbook({Rates: [['Tea', 95]]});
  const mutation = fc.tuple(fc.nat(workbook.length - 1), fc.nat(255));

  test.each(fc.sample(mutation, {seed: SEED, numRuns: 8, unbiased: true}))(
    'a workbook with byte %i set to %i is read or refused',
    async (offset, byte) => {
      const outcome = await readSheets(Buffer.from(workbook.with(offset, byte))).then(
        () => 'read',
        error => error.code,
      );

      expect(outcome).toMatch(/^(read|IMPORT_\w+)$/);
    },
  );
});
