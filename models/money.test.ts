import fc from 'fast-check';
import {expect, test} from 'vitest';
import {MAX_AMOUNT_MINOR} from './limits';
import {
  amountFieldSchema,
  formatAmountInput,
  formatMoney,
  optionalAmountFieldSchema,
  parseAmount,
} from './money';
import {describeIssue} from './validation';

test.each([
  [12_345_650, '₹1,23,456.50'],
  [14_000, '₹140'],
  [5, '₹0.05'],
  [0, '₹0'],
  [-2050, '−₹20.50'],
  [500_000_000_000, '₹5,00,00,00,000'],
])('formatMoney(%i) returns %s', (amountMinor, expectedText) => {
  expect(formatMoney(amountMinor)).toBe(expectedText);
});

test.each([
  ['25,000', 2_500_000],
  ['1,23,456.50', 12_345_650],
  ['₹ 140', 14_000],
  ['Rs 300', 30_000],
  ['rs.300/-', 30_000],
  ['125/-', 12_500],
  ['19.99', 1999],
  ['19.9', 1990],
  ['.5', 50],
  ['२५०', 25_000],
  ['५० रुपये', 5000],
  ['480.00 INR', 48_000],
])('an amount field reads %s as %i paise', (text, expectedMinor) => {
  expect(amountFieldSchema.parse(text)).toBe(expectedMinor);
});

test.each([
  ['', 'required'],
  ['0', 'amountIsZero'],
  ['-5', 'invalidAmount'],
  ['1e3', 'invalidAmount'],
  ['12.345', 'invalidAmount'],
  ['12,50', 'invalidAmount'],
  ['₹', 'invalidAmount'],
  ['.', 'invalidAmount'],
  ['1,00,00,000.01', 'amountTooLarge'],
  ['99999999999999999999', 'amountTooLarge'],
])('an amount field refuses "%s" with %s', (text, expectedKey) => {
  const [issue] = amountFieldSchema.safeParse(text).error.issues;

  expect(describeIssue(issue).key).toBe(expectedKey);
});

test('an optional amount field reads blank text as null', () => {
  expect(optionalAmountFieldSchema.parse('  ')).toBeNull();
});

test.each([
  ['formatMoney', formatMoney],
  ['formatAmountInput', formatAmountInput],
])('parseAmount inverts %s', (_name, formatAmount) => {
  fc.assert(
    fc.property(fc.integer({min: 0, max: MAX_AMOUNT_MINOR}), amountMinor => {
      expect(parseAmount(formatAmount(amountMinor))).toBe(amountMinor);
    }),
    {seed: 1},
  );
});
