import {expect, test} from 'vitest';
import {calculateDiscount, selectBestOffer} from './offer';

const percentOffer = {id: 'percent', kind: 'percent', value: 10, minOrderMinor: 50_000};
const flatOffer = {id: 'flat', kind: 'flat', value: 6000, minOrderMinor: 0};

test.each([
  [45_000, 0],
  [50_000, 5000],
  [55_000, 5500],
  [55_009, 5500],
])('a 10%% offer from ₹500 discounts a subtotal of %i by %i', (subtotalMinor, expectedMinor) => {
  expect(calculateDiscount(percentOffer, subtotalMinor)).toBe(expectedMinor);
});

test('a flat discount never exceeds the subtotal', () => {
  expect(calculateDiscount(flatOffer, 4000)).toBe(4000);
});

test.each([
  [55_000, {offerId: 'flat', discountMinor: 6000}],
  [70_000, {offerId: 'percent', discountMinor: 7000}],
  [0, {offerId: null, discountMinor: 0}],
])('selectBestOffer for a subtotal of %i returns %o', (subtotalMinor, expectedOffer) => {
  expect(selectBestOffer([percentOffer, flatOffer], subtotalMinor)).toEqual(expectedOffer);
});
