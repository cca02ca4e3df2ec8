import {z} from 'zod';
import {MAX_QTY} from './limits';
import {convertToLatinDigits} from './text';
import {isFractionalUnit, SUBUNITS, type Subunit, type Unit} from './units';
import {withMessage} from './validation';

function convertToThousandths(qty: number): number {
  return Math.round(qty * 1000);
}

/** Rounds to 3 decimals, which removes the floating-point error of adding quantities. */
export function roundQuantity(qty: number): number {
  return convertToThousandths(qty) / 1000;
}

export const qtySchema = z
  .number(withMessage('invalidQuantity'))
  .positive(withMessage('invalidQuantity'))
  .max(MAX_QTY, withMessage('quantityTooLarge'))
  .refine(qty => roundQuantity(qty) === qty, withMessage('quantityTooPrecise'));

export function isQuantityValidForUnit(qty: number, unit: Unit): boolean {
  return isFractionalUnit(unit) || Number.isInteger(qty);
}

/** Reads a plain decimal number in Latin or Devanagari digits. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const numberText = convertToLatinDigits(text).trim();
  return /^(?:\d+(?:\.\d*)?|\.\d+)$/.test(numberText) ? Number(numberText) : null;
}

/** Rounds half up to the paisa. The product can exceed 2^53, so it is computed as a bigint. */
export function calculateLineTotal(qty: number, unitPriceMinor: number): number {
  return Number((BigInt(convertToThousandths(qty)) * BigInt(unitPriceMinor) + 500n) / 1000n);
}

/** Quantities under 1 kg or 1 l read as grams or millilitres. */
export function getDisplayQuantity(qty: number, unit: Unit): {count: number; unit: Unit | Subunit} {
  const subunit = SUBUNITS[unit];
  return subunit && qty < 1
    ? {count: convertToThousandths(qty), unit: subunit}
    : {count: qty, unit};
}
