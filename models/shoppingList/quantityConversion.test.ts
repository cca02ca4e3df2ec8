import {expect, test} from 'vitest';
import {parseListEntry} from './entryParser';
import {convertEntryQuantity, getRequestQuantity} from './quantityConversion';

function convertText(text, name, unit, category = 'other') {
  return convertEntryQuantity(parseListEntry(text), {name, unit, category});
}

test.each([
  ['dal 500 g', 'Dal', 'kg', 0.5],
  ['dal 1 kg', 'Dal 500g', 'pack', 2],
  ['milk 500ml x 3', 'Milk', 'l', 1.5],
  ['2 Parle-G 250g', 'Parle-G 250 gm', 'pack', 2],
  ['6 eggs', 'Eggs', 'dozen', 0.5],
  ['2 dozen eggs', 'Eggs', 'piece', 24],
  ['1 dozen eggs', 'Eggs (6 pcs)', 'pack', 2],
  ['bread', 'Bread', 'pack', 1],
])('"%s" is exact for "%s" by the %s', (text, name, unit, qty) => {
  expect(convertText(text, name, unit)).toEqual({qty, isAssumed: false});
});

test.each([
  ['sugar', 'Sugar', 'kg', 1],
  ['12 eggs', 'Eggs pack of 6', 'pack', 2],
  ['sugar 5', 'Sugar', 'kg', 5],
  ['jeera 100', 'Cumin', 'kg', 0.1],
  ['1 kilo tel', 'Oil', 'l', 1],
  ['Parle-G 250g', 'Parle-G', 'pack', 1],
  ['2 pcs bread', 'Bread', 'pack', 2],
])('"%s" is assumed for "%s" by the %s', (text, name, unit, qty) => {
  expect(convertText(text, name, unit)).toEqual({qty, isAssumed: true});
});

test.each([
  ['dal 750 g', 'Dal 500g', 'pack', 'pulses'],
  ['2 packets milk', 'Milk', 'l', 'dairy'],
  ['6 apples', 'Apple', 'kg', 'fruits'],
  ['coriander 100 g', 'Coriander', 'bunch', 'vegetables'],
])('"%s" does not convert to "%s" by the %s', (text, name, unit, category) => {
  expect(convertText(text, name, unit, category)).toBeNull();
});

test("a request without a unit takes the product's", () => {
  const product = {name: 'Milk', defaultUnit: 'l', category: 'dairy'};

  expect(getRequestQuantity(parseListEntry('milk 2'), product)).toMatchObject({qty: 2, unit: 'l'});
});
