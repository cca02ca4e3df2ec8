import {expect, test} from 'vitest';
import {calculateQuoteTotals} from './quote';

const TEN_PERCENT = {id: 'ten-percent', kind: 'percent', value: 10, minOrderMinor: 0};

function buildFlatOffer(id, value, minOrderMinor) {
  return {id, kind: 'flat', value, minOrderMinor};
}

function getNextOffer(offers, subtotalMinor) {
  const lines = [{lineTotalMinor: subtotalMinor, isUnavailable: false}];
  return calculateQuoteTotals(lines, offers).nextOffer;
}

test('nextOffer is the offer with the nearest minimum', () => {
  const offers = [buildFlatOffer('far', 20_000, 100_000), buildFlatOffer('near', 5000, 50_000)];

  expect(getNextOffer(offers, 45_000)).toMatchObject({offer: {id: 'near'}, shortfallMinor: 5000});
});

test('nextOffer skips an offer that the applied one would match at its minimum', () => {
  expect(getNextOffer([TEN_PERCENT, buildFlatOffer('flat', 5000, 50_000)], 30_000)).toBeNull();
});

test('nextOffer is null at exactly the minimum', () => {
  expect(getNextOffer([buildFlatOffer('flat', 5000, 50_000)], 50_000)).toBeNull();
});
