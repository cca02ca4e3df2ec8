import {expect, test} from 'vitest';
import {buildQuoteDiff} from './quoteDiff';

const LINE = {storeItemId: 'onion', name: 'Onion', unitPriceMinor: 4000, unavailableReason: null};
const QUOTE = {lines: [LINE], discountMinor: 400, totalMinor: 3600};

test('equal quotes have no changes', () => {
  expect(buildQuoteDiff(QUOTE, QUOTE)).toEqual([]);
});

test('lists a changed unit price', () => {
  expect(buildQuoteDiff(QUOTE, {...QUOTE, lines: [{...LINE, unitPriceMinor: 4500}]})).toEqual([
    {kind: 'price', name: 'Onion', previousMinor: 4000, currentMinor: 4500},
  ]);
});

test('names a removed item as the previous quote did', () => {
  const removedLine = {...LINE, name: '', unitPriceMinor: null, unavailableReason: 'removed'};

  expect(buildQuoteDiff(QUOTE, {...QUOTE, lines: [removedLine]})).toEqual([
    {kind: 'unavailable', name: 'Onion', reason: 'removed'},
  ]);
});

test('lists the discount and the total after an offer ends', () => {
  expect(buildQuoteDiff(QUOTE, {...QUOTE, discountMinor: 0, totalMinor: 4000})).toEqual([
    {kind: 'discount', previousMinor: 400, currentMinor: 0},
    {kind: 'total', previousMinor: 3600, currentMinor: 4000},
  ]);
});
