import {expect, test} from 'vitest';
import {calculateLineTotal, getDisplayQuantity, isQuantityValidForUnit} from './quantity';

test.each([
  [1.238, 4500, 5571],
  [1.15, 6000, 6900],
  [0.125, 4500, 563],
  [9999.999, 999_999_999, 9_999_998_990_000],
])('calculateLineTotal(%d, %i) returns %i', (qty, unitPriceMinor, expectedMinor) => {
  expect(calculateLineTotal(qty, unitPriceMinor)).toBe(expectedMinor);
});

test.each(['kg', 'l', 'dozen', 'metre'])('unit %s allows a fractional qty', unit => {
  expect(isQuantityValidForUnit(1.5, unit)).toBe(true);
});

test.each(['piece', 'pack', 'bunch', 'plate', 'pair'])('unit %s refuses a fractional qty', unit => {
  expect(isQuantityValidForUnit(1.5, unit)).toBe(false);
});

test.each([
  [0.125, 'kg', {count: 125, unit: 'g'}],
  [0.5, 'l', {count: 500, unit: 'ml'}],
  [1.25, 'kg', {count: 1.25, unit: 'kg'}],
  [0.5, 'dozen', {count: 0.5, unit: 'dozen'}],
])('getDisplayQuantity(%d, %s) returns %o', (qty, unit, expectedQuantity) => {
  expect(getDisplayQuantity(qty, unit)).toEqual(expectedQuantity);
});
