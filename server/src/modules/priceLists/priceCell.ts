import {MAX_AMOUNT_MINOR} from '@gallihaat/models/limits';
import {parseAmount} from '@gallihaat/models/money';
import type {SkipReason} from '@gallihaat/models/priceList';
import {splitUnitSuffix} from './unitCell';

type ParsedPrice = {priceMinor: number; unitText: string} | {reason: SkipReason};

// Billing programs write four or more decimals, which cannot be a group of thousands.
const LONG_DECIMAL = /^\d+\.\d{4,}$/;

// The separator in "1.250" or "12,50" can mark either decimals or thousands.
const AMBIGUOUS_SEPARATOR = /\d(?:\.\d{3}|,\d{1,2})\D*$/;

export function parsePriceCell(cell: string): ParsedPrice {
  // A leading apostrophe is how a spreadsheet marks a number as text.
  const {text, unitText} = splitUnitSuffix(cell.replace(/^'/, ''));
  if (text === '' || text === '-') {
    return {reason: 'missing_price'};
  }
  const priceMinor = parseAmount(LONG_DECIMAL.test(text) ? Number(text).toFixed(2) : text);
  if (priceMinor === null) {
    return {reason: AMBIGUOUS_SEPARATOR.test(text) ? 'ambiguous_price' : 'invalid_price'};
  }
  if (priceMinor === 0) {
    return {reason: 'zero_price'};
  }
  return priceMinor > MAX_AMOUNT_MINOR ? {reason: 'price_too_large'} : {priceMinor, unitText};
}
