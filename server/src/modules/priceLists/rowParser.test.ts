import {formatAmountInput, formatMoney} from '@gallihaat/models/money';
import {skippedRowSchema} from '@gallihaat/models/priceList';
import {createItemSchema} from '@gallihaat/models/storeItem';
import {UNITS, unitSchema} from '@gallihaat/models/units';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {getTranslator} from '../../locales/translator';
import {parseRow} from './rowParser';

function parseCells(cells, headerUnitText = '') {
  const columnMapping = {name: 0, price: 1, unit: 2};
  return parseRow({rowNumber: 2, cells}, {columnMapping, headerUnitText});
}

describe('price', () => {
  test.each([
    ['480.00 INR', 48_000],
    ['₹ 1,23,456.50', 12_345_650],
    ['Rs.125/-', 12_500],
    ['२५०', 25_000],
    ['45.5000', 4550],
    ['19.989999999999998', 1999],
    ["'60", 6000],
    ['₹40/kg', 4000],
    ['40/- per kg', 4000],
  ])('%s is %i paise', (cell, priceMinor) => {
    expect(parseCells(['Jaggery', cell])).toMatchObject({priceMinor});
  });

  test.each([
    ['', 'missing_price'],
    ['0.00', 'zero_price'],
    ['-5', 'invalid_price'],
    ['1e3', 'invalid_price'],
    ['40-50', 'invalid_price'],
    ['40/45', 'invalid_price'],
    ['9.99 USD', 'invalid_price'],
    ['1.250', 'ambiguous_price'],
    ['12,50', 'ambiguous_price'],
    ['8901000000000', 'price_too_large'],
  ])('"%s" is skipped as %s', (cell, reason) => {
    expect(parseCells(['Jaggery', cell])).toMatchObject({reason, value: cell});
  });
});

describe('unit', () => {
  test.each([
    ['NUMBERS', 'piece'],
    ['BOTTLES', 'piece'],
    ['Pcs.', 'piece'],
    ['BOX', 'pack'],
    ['GRAMMES', 'pack'],
    ['gms', 'pack'],
    ['MILILITRE', 'pack'],
    ['PAIRS', 'pair'],
    ['DOZENS', 'dozen'],
    ['ltr', 'l'],
    ['1 Kg', 'kg'],
    ['per kg', 'kg'],
    ['KILOGRAMS (Kg)', 'kg'],
    ['KGS-KILOGRAMS', 'kg'],
    ['-', null],
  ])('%s is %s at the same price', (cell, unit) => {
    expect(parseCells(['Jaggery', '60', cell])).toEqual({
      rowNumber: 2,
      name: 'Jaggery',
      priceMinor: 6000,
      unit,
    });
  });

  test.each(['en', 'hi', 'mr'])("reads each of the app's unit labels in %s", language => {
    const labels = UNITS.map(unit => getTranslator(language, 'terms')(`units.${unit}`));

    expect(labels.map(label => parseCells(['Jaggery', '60', label]).unit)).toEqual(UNITS);
  });

  test.each([
    [['Jaggery', '60', '500 g'], 'Jaggery 500 g'],
    [['Jaggery', '60', '5kg'], 'Jaggery 5 kg'],
    [['Jaggery', '60', '1/2 kg'], 'Jaggery 1/2 kg'],
    [['Jaggery', '60', 'QUINTAL'], 'Jaggery 1 quintal'],
    [['Jaggery', '60/250gm'], 'Jaggery 250 gm'],
    [['Jaggery 500gm', '60', '500 g'], 'Jaggery 500gm'],
  ])('%j is a pack named %s', (cells, name) => {
    expect(parseCells(cells)).toMatchObject({name, unit: 'pack', priceMinor: 6000});
  });

  test("the price header's unit applies to a row without one", () => {
    expect(parseCells(['Jaggery', '60'], 'kg').unit).toBe('kg');
  });

  test('an unknown unit skips the row', () => {
    expect(parseCells(['Tile', '60', 'sq ft'])).toMatchObject({
      reason: 'unknown_unit',
      value: 'sq ft',
    });
  });
});

test.each([
  ['', 'missing_name'],
  ['Grand Total', 'total_row'],
  ['एकूण', 'total_row'],
  ['???? 1 kg', 'invalid_name'],
  ['Tea\0', 'invalid_name'],
  ['a'.repeat(121), 'name_too_long'],
])('the name %j is skipped as %s', (name, reason) => {
  expect(parseCells([name, '60']).reason).toBe(reason);
});

describe('generated rows', () => {
  const options = {seed: 20_270_310, numRuns: 2000};

  test('any cells give a valid item or a skip reason', () => {
    const itemSchema = createItemSchema.extend({unit: unitSchema.nullable()});
    const fragment = fc.constantFrom(...'0 1 25 . , / - ₹ kg gm per ५ ( ) e'.split(' '), ' ');
    const cell = fc.oneof(fc.string({unit: 'binary'}), fc.string({unit: fragment, maxLength: 4}));

    fc.assert(
      fc.property(fc.array(cell, {maxLength: 4}), cells => {
        const result = parseCells(cells);
        const schema = 'reason' in result ? skippedRowSchema : itemSchema;
        expect(schema.safeParse(result).error).toBeUndefined();
      }),
      options,
    );
  });

  test('a formatted price reads back as the same paise', () => {
    const formatter = fc.constantFrom(formatMoney, formatAmountInput, priceMinor =>
      (priceMinor / 100).toFixed(12),
    );

    fc.assert(
      fc.property(fc.integer({min: 1, max: 1e9}), formatter, (priceMinor, formatPrice) => {
        expect(parseCells(['Jaggery', formatPrice(priceMinor)]).priceMinor).toBe(priceMinor);
      }),
      options,
    );
  });
});
