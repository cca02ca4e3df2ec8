import {z} from 'zod';
import {MAX_AMOUNT_MINOR} from './limits';
import {convertToLatinDigits} from './text';
import {withMessage} from './validation';

const CURRENCY_PREFIX = /^(?:₹|rs\.?|inr|रु\.?|रू\.?)\s*/i;
const CURRENCY_SUFFIX = /(?:\/-|₹|rs\.?|inr|रुपये|रुपए|रु\.?|रू\.?)$/i;
// A comma is only a group separator, so "12,50" is refused and never read as 1250.
const DECIMAL_AMOUNT = /^(\d+|\d{1,3}(?:,\d{2,3})*,\d{3}|(?=\.\d))(?:\.(\d{0,2}))?$/;

// The mr-IN locale groups digits in threes, so every language uses en-IN.
const RUPEE_FORMAT = new Intl.NumberFormat('en-IN');

/** `₹1,23,456.50`, or `₹140` for whole rupees. */
export function formatMoney(amountMinor: number): string {
  const sign = amountMinor < 0 ? '−' : '';
  const rupees = RUPEE_FORMAT.format(Math.floor(Math.abs(amountMinor) / 100));
  const paise = Math.abs(amountMinor) % 100;
  return `${sign}₹${rupees}${paise === 0 ? '' : `.${String(paise).padStart(2, '0')}`}`;
}

/** `1234.50`: two decimals without grouping, as in a UPI link. */
export function formatDecimalAmount(amountMinor: number): string {
  return (amountMinor / 100).toFixed(2);
}

/** The initial text of an amount field: `140` or `19.90`. */
export function formatAmountInput(amountMinor: number): string {
  return formatDecimalAmount(amountMinor).replace(/\.00$/, '');
}

/** Reads a non-negative rupee amount as paise. Returns null when `text` is not an amount. */
export function parseAmount(text: string): number | null {
  const numberText = convertToLatinDigits(text)
    .trim()
    .replace(CURRENCY_PREFIX, '')
    .replace(CURRENCY_SUFFIX, '')
    .trim();
  const match = DECIMAL_AMOUNT.exec(numberText);
  if (!match) {
    return null;
  }
  const [, rupees = '', paise = ''] = match;
  return Number(rupees.replaceAll(',', '')) * 100 + Number(paise.padEnd(2, '0'));
}

export const nonNegativeAmountMinorSchema = z
  .number(withMessage('invalidAmount'))
  .max(MAX_AMOUNT_MINOR, withMessage('amountTooLarge'))
  .int()
  .min(0, withMessage('invalidAmount'));

/** A positive amount in paise, as a request carries it. */
export const amountMinorSchema = nonNegativeAmountMinorSchema.min(1, withMessage('amountIsZero'));

/** An amount field: typed rupees in, positive paise out. */
export const amountFieldSchema = z
  .string()
  .trim()
  .min(1)
  .transform(parseAmount)
  .pipe(amountMinorSchema);

/** An amount field that may stay empty, which outputs null. */
export const optionalAmountFieldSchema = z
  .string()
  .trim()
  .transform(text => text || null)
  .pipe(amountFieldSchema.nullable());
