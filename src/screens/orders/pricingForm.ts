import {
  amountFieldSchema,
  formatAmountInput,
  nonNegativeAmountMinorSchema,
  parseAmount,
} from '@gallihaat/models/money';
import type {Order, OrderLine} from '@gallihaat/models/order';
import {
  calculateLineTotal,
  getDisplayQuantity,
  isQuantityValidForUnit,
  parseDecimal,
  qtySchema,
} from '@gallihaat/models/quantity';
import {itemNameSchema} from '@gallihaat/models/storeItem';
import {unitSchema, type Subunit, type Unit} from '@gallihaat/models/units';
import {withMessage} from '@gallihaat/models/validation';
import {z} from 'zod';

/** A line as the seller types it. `qty` is in `unit`, and `unitPriceMinor` is text in rupees. */
export interface LineFields {
  id: string;
  name: string;
  qty: string;
  unit: Unit | Subunit;
  unitPriceMinor: string;
  isUnavailable: boolean;
  addToCatalog: boolean;
}

export function getStoredUnit(unit: Unit | Subunit): Unit {
  if (unit === 'g') {
    return 'kg';
  }
  return unit === 'ml' ? 'l' : unit;
}

function convertQuantity(fields: LineFields): {qty: number | null; unit: Unit} {
  const unit = getStoredUnit(fields.unit);
  const count = parseDecimal(fields.qty);
  return {qty: count && (unit === fields.unit ? count : count / 1000), unit};
}

const availableLineSchema = z
  .object({
    id: z.string(),
    isUnavailable: z.literal(false),
    name: itemNameSchema,
    qty: qtySchema,
    unit: unitSchema,
    unitPriceMinor: amountFieldSchema,
    addToCatalog: z.boolean(),
  })
  .refine(line => isQuantityValidForUnit(line.qty, line.unit), {
    path: ['qty'],
    ...withMessage('quantityNotWhole'),
  });

const unavailableLineSchema = z.object({id: z.string(), isUnavailable: z.literal(true)});

const lineSchema = z
  .custom<LineFields>()
  .transform(fields =>
    fields.isUnavailable
      ? {id: fields.id, isUnavailable: true}
      : {...fields, ...convertQuantity(fields)},
  )
  .pipe(z.discriminatedUnion('isUnavailable', [availableLineSchema, unavailableLineSchema]));

const deliveryFeeSchema = z
  .string()
  .transform(text => parseAmount(text.trim() || '0'))
  .pipe(nonNegativeAmountMinorSchema);

export const pricingFormSchema = z.object({
  lines: z
    .array(lineSchema)
    .refine(lines => lines.some(line => !line.isUnavailable), withMessage('noAvailableLine')),
  deliveryFeeMinor: deliveryFeeSchema,
});
export type PricingFields = z.input<typeof pricingFormSchema>;
export type PricingOutput = z.output<typeof pricingFormSchema>;

function buildLineFields(line: OrderLine): LineFields {
  const {count, unit} = getDisplayQuantity(line.qty, line.unit);
  return {
    id: line.id,
    name: line.name,
    qty: String(count),
    unit,
    unitPriceMinor: line.unitPriceMinor ? formatAmountInput(line.unitPriceMinor) : '',
    isUnavailable: line.isUnavailable,
    addToCatalog: line.unitPriceMinor === null,
  };
}

export function buildPricingFields({lines, deliveryFeeMinor}: Order): PricingFields {
  return {
    lines: lines.map(buildLineFields),
    deliveryFeeMinor: deliveryFeeMinor ? formatAmountInput(deliveryFeeMinor) : '',
  };
}

/** Null while the line is unavailable or one of its fields is invalid. */
export function previewLineTotal(fields: LineFields): number | null {
  const line = lineSchema.safeParse(fields).data;
  return line && !line.isUnavailable ? calculateLineTotal(line.qty, line.unitPriceMinor) : null;
}

/** The total before offers, which only the server applies. */
export function previewTotal({lines, deliveryFeeMinor}: PricingFields): number {
  const feeMinor = deliveryFeeSchema.safeParse(deliveryFeeMinor).data ?? 0;
  return lines.reduce((sum, line) => sum + (previewLineTotal(line) ?? 0), feeMinor);
}
