import {z} from 'zod';

export const UNITS = [
  'kg',
  'l',
  'piece',
  'dozen',
  'pack',
  'bunch',
  'plate',
  'pair',
  'metre',
] as const;
export const unitSchema = z.enum(UNITS);
export type Unit = z.infer<typeof unitSchema>;

const FRACTIONAL_UNITS: readonly Unit[] = ['kg', 'l', 'dozen', 'metre'];

export function isFractionalUnit(unit: Unit): boolean {
  return FRACTIONAL_UNITS.includes(unit);
}

/** One thousandth of a unit. Users type and read it, but it is never stored or priced. */
export type Subunit = 'g' | 'ml';
export const SUBUNITS: Partial<Record<Unit, Subunit>> = {kg: 'g', l: 'ml'};
