import fc from 'fast-check';
import {expect, test} from 'vitest';
import {selectTable} from './tableSelection';

function buildSheet(lines, name = '') {
  return {name, rows: lines.map((line, index) => ({rowNumber: index + 1, cells: line.split('|')}))};
}

function selectFromLines(lines, options = {}) {
  return selectTable([buildSheet(lines)], options);
}

function expectRefusal(lines, code, options) {
  expect(() => selectFromLines(lines, options)).toThrow(expect.objectContaining({code}));
}

test.each([
  'Item name*|Purchase price|Sale price',
  'ITEMNAME|MRP|SALESPRICE',
  'product_name|cost_price|selling_price_inr',
  'Particulars|GST Rate|Rate (Rs.)',
  'Name of Item|Rate %|M.R.P.',
  'Item|Price excl. GST|Price (incl. GST)',
  "Vegetable|Old Rate|Today's Rate",
  'सामान का नाम|खरीद भाव|बिक्री भाव',
  'वस्तूचे नाव|खरेदी दर|किंमत (रु.)',
])('the selling price is the last column of %s', header => {
  expect(selectFromLines([header, 'Tea|80|95']).columnMapping).toEqual({name: 0, price: 2});
});

test.each(['Purchase price', 'Cost', 'Price (purchase)', 'Wholesale rate', 'खरेदी किंमत'])(
  'never takes "%s" as the price',
  header => expectRefusal([`Item|${header}`, 'Tea|80'], 'IMPORT_PRICE_COLUMN_MISSING'),
);

test('prefers a full price column to a mostly empty sale_price', () => {
  const lines = ['title|price|sale_price', 'Figs|900|850', 'Dates|300|', 'Raisins|280|'];

  expect(selectFromLines(lines).columnMapping.price).toBe(1);
});

test.each(['Rate per kg', 'Price (Rs/kg)', 'Rate (kg)', 'Price (per kg)'])(
  'reads the unit in the header "%s"',
  header => expect(selectFromLines([`Item|${header}`, 'Tea|95']).headerUnitText).toBe('kg'),
);

test('keeps a sale price column with unreadable cells, so that MRP never replaces it', () => {
  const lines = ['Item|MRP|Sale price', 'Figs|900|850 only', 'Dates|300|280 only'];

  expect(selectFromLines(lines).columnMapping.price).toBe(2);
});

test('refuses to choose between two equal price columns', () => {
  expectRefusal(['Item|Price 1|Price 2', 'Tea|80|95'], 'IMPORT_COLUMNS_AMBIGUOUS');
});

test('a description beside an item code is the name', () => {
  expect(selectFromLines(['Code|Description|Rate', 'T1|Green tea|95']).columnMapping.name).toBe(1);
});

test('refuses to choose between a description and names under an unknown header', () => {
  expectRefusal(['Blend|Description|Rate', 'Green tea|Mild taste|95'], 'IMPORT_COLUMNS_AMBIGUOUS');
});

test.each([
  ['empty', ['Item name|Description|Rate', '|Mild taste|95']],
  ['empty beside "Item description"', ['Name|Item description|Rate', '|Mild taste|95']],
  ['mostly empty', ['Name|Description|Rate', 'Tea|Mild|95', '|Iodised|20', '|Refined|45']],
  ['missing', ['id|description|availability|price', 'T1|Mild taste|in stock|95']],
])('asks for the name column when it is %s', (_description, lines) => {
  expectRefusal(lines, 'IMPORT_NAME_COLUMN_UNCERTAIN');
});

test.each(['Description', 'Item description'])(
  'the only text column, "%s", is the name',
  header => {
    const lines = [`No.|${header}|Unit|Rate`, '1|Green tea|kg|Rs 95'];

    expect(selectFromLines(lines).columnMapping.name).toBe(1);
  },
);

test('columnMapping can choose the description beside an empty name column', () => {
  const columnMapping = {name: 1, price: 2};
  const table = selectFromLines(['Name|Description|Rate', '|Green tea|95'], {columnMapping});

  expect(table.columnMapping).toEqual(columnMapping);
});

test('refuses to guess the columns of a sheet without a header', () => {
  expectRefusal(['Tea|95', 'Salt|20'], 'IMPORT_NAME_COLUMN_MISSING');
});

test('with columnMapping, every row of a sheet without a header is data', () => {
  const table = selectFromLines(['Book|95', 'Salt|20'], {columnMapping: {name: 0, price: 1}});

  expect(table.dataRows).toHaveLength(2);
});

test('refuses a columnMapping that names an empty column', () => {
  expectRefusal(['Tea|95'], 'IMPORT_COLUMN_EMPTY', {columnMapping: {name: 0, price: 7}});
});

test('title rows and repeated headers are not data', () => {
  const table = selectFromLines(['Rates', 'Item|Rate', 'Tea|95', 'Item|Rate', 'Salt|20']);

  expect(table.dataRows.map(row => row.rowNumber)).toEqual([3, 5]);
});

test('selects the first sheet that has a header and rows', () => {
  const sheets = [['Read me'], ['Item|Rate'], ['Item|Rate', 'Tea|95']].map(lines =>
    buildSheet(lines),
  );

  expect(selectTable(sheets, {}).layout.sheetIndex).toBe(2);
});

test('finds the columns in any order, among any other columns', () => {
  const headers = ['Item name', 'Sale price', 'Unit', 'Purchase price', 'MRP', 'Tax Rate', 'Brand'];

  fc.assert(
    fc.property(fc.shuffledSubarray(headers, {minLength: headers.length}), order => {
      expect(selectFromLines([order.join('|'), '5|5|5|5|5|5|5']).columnMapping).toEqual({
        name: order.indexOf('Item name'),
        price: order.indexOf('Sale price'),
        unit: order.indexOf('Unit'),
      });
    }),
    {seed: 20_270_310},
  );
});
