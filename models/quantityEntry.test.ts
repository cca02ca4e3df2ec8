import {describe, expect, test} from 'vitest';
import {getNextQuantity, getPreviousQuantity, typedQuantitySchema} from './quantityEntry';

describe.each([
  ['kg', [0, 0.25, 0.5, 1, 1.5, 2, 3]],
  ['dozen', [0, 0.5, 1, 1.5, 2, 3]],
  ['pack', [0, 1, 2, 3]],
])('the stepper for %s', (unit, steps) => {
  test('increases through its steps', () => {
    expect(steps.slice(0, -1).map(qty => getNextQuantity(qty, unit))).toEqual(steps.slice(1));
  });

  test('decreases through its steps', () => {
    expect(steps.slice(1).map(qty => getPreviousQuantity(qty, unit))).toEqual(steps.slice(0, -1));
  });
});

test.each([
  ['1.238', 1.238],
  ['.5', 0.5],
  ['२', 2],
  ['10000', 10_000],
])('a quantity field reads %s as %d', (text, expectedQty) => {
  expect(typedQuantitySchema.parse({qty: text, unit: 'kg'}).qty).toBe(expectedQty);
});

test.each(['', '0', '-1', '1e3', '1.2345', '1,5', '10001'])(
  'a quantity field refuses "%s"',
  text => {
    expect(typedQuantitySchema.safeParse({qty: text, unit: 'kg'}).success).toBe(false);
  },
);

test('millilitres convert to litres', () => {
  expect(typedQuantitySchema.parse({qty: '1250', unit: 'ml'})).toEqual({qty: 1.25, unit: 'l'});
});

test.each(['', '0', '-1', '1e3', '0.5'])('"%s" grams is refused', qty => {
  expect(typedQuantitySchema.safeParse({qty, unit: 'g'}).success).toBe(false);
});
