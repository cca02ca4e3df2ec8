import {z} from 'zod';
import {getDisplayQuantity, isQuantityValidForUnit, parseDecimal, qtySchema} from './quantity';
import {isFractionalUnit, SUBUNITS, UNITS, unitSchema, type Subunit, type Unit} from './units';
import {withMessage} from './validation';

const FRACTIONAL_STEPS = [0.5, 1, 1.5];
const SUBUNIT_STEPS = [0.25, ...FRACTIONAL_STEPS];

function listSmallSteps(unit: Unit): number[] {
  if (SUBUNITS[unit]) {
    return SUBUNIT_STEPS;
  }
  return isFractionalUnit(unit) ? FRACTIONAL_STEPS : [];
}

/** Steps through 250 g, 500 g, 1 kg and 1.5 kg, then through whole numbers. */
export function getNextQuantity(qty: number, unit: Unit): number {
  return Math.min(Math.floor(qty) + 1, ...listSmallSteps(unit).filter(step => step > qty));
}

/** Returns 0 below the smallest step. */
export function getPreviousQuantity(qty: number, unit: Unit): number {
  return Math.max(Math.ceil(qty) - 1, ...listSmallSteps(unit).filter(step => step < qty));
}

/** A quantity as it is typed, in a unit that can be grams or millilitres. */
export interface TypedQuantity {
  qty: string;
  unit: Unit | Subunit;
}

export function getTypedQuantity({qty, unit}: {qty: number; unit: Unit}): TypedQuantity {
  const displayQuantity = getDisplayQuantity(qty, unit);
  return {qty: String(displayQuantity.count), unit: displayQuantity.unit};
}

function convertTypedQuantity(typed: TypedQuantity): {qty: number; unit: Unit} {
  const count = parseDecimal(typed.qty) ?? 0;
  const baseUnit = UNITS.find(unit => SUBUNITS[unit] === typed.unit);
  return baseUnit ? {qty: count / 1000, unit: baseUnit} : {qty: count, unit: typed.unit as Unit};
}

/** A typed quantity in, `qty` in a stored unit out. */
export const typedQuantitySchema = z
  .custom<TypedQuantity>()
  .transform(convertTypedQuantity)
  .pipe(
    z
      .object({qty: qtySchema, unit: unitSchema})
      .refine(({qty, unit}) => isQuantityValidForUnit(qty, unit), {
        ...withMessage('quantityNotWhole'),
        path: ['qty'],
      }),
  );
