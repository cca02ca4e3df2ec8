import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildSearchKey, buildSearchTerms} from './searchKey';

test.each([
  ['Toor Dal', 'tur dal'],
  ['तूर डाळ', 'tur dal'],
  ['कांदा', 'kanda'],
  ['आंबा', 'amba'],
  ['प्याज़', 'piaj'],
  ['Pyaaz', 'piaj'],
  ['मॅगी', 'magi'],
  ['लक्ष्मी', 'laksmi'],
  ['Laxmi', 'laksmi'],
  ["Raju's Café", 'rajus cafe'],
  ['Parle-G 250g', 'parle g 250 g'],
  ['दूध १.५', 'dud 1.5'],
  ['Mango 🥭', 'mango'],
  ['  ', ''],
])('the key of "%s" is "%s"', (text, expectedKey) => {
  expect(buildSearchKey(text)).toBe(expectedKey);
});

test.each([
  ['1.5 l', '15 l'],
  ['100 g', '10 g'],
  ['AA battery', 'AAA battery'],
  ['Shirt XL', 'Shirt XXL'],
  ['bhindi', 'bindi'],
  ['🥭', '🍎'],
  ['அரிசி', 'பருப்பு'],
])('"%s" and "%s" have different keys', (firstText, secondText) => {
  expect(buildSearchKey(firstText)).not.toBe(buildSearchKey(secondText));
});

test('any text that is not blank has a key of ASCII words without LIKE wildcards', () => {
  const texts = fc
    .oneof(fc.string(), fc.string({unit: 'binary'}))
    .filter(text => text.trim() !== '');

  fc.assert(
    fc.property(texts, text => {
      expect(buildSearchKey(text)).toMatch(/^[a-z0-9.]+( [a-z0-9.]+)*$/);
    }),
    {seed: 1, numRuns: 2000},
  );
});

test('a key is bounded when normalization expands the text', () => {
  expect(buildSearchKey('㌀'.repeat(120))).toHaveLength(600);
});

test('search terms list each distinct key once', () => {
  expect(buildSearchTerms(['Onion', 'कांदा', 'kanda', ''])).toBe('onion | kanda');
});
