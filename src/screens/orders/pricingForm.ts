import {amountFieldSchema, formatAmountInput} from '@gallihaat/models/money';
import type {Order, OrderLine} from '@gallihaat/models/order';
import {calculateLineTotal} from '@gallihaat/models/quantity';
import {
  getTypedQuantity,
  typedQuantitySchema,
  type TypedQuantity,
} from '@gallihaat/models/quantityEntry';
import {itemNameSchema} from '@gallihaat/models/storeItem';
import type {Unit} from '@gallihaat/models/units';
import {withMessage} from '@gallihaat/models/validation';
import {z} from 'zod';
import {amountOrZeroFieldSchema} from '../../utils/fieldSchemas';

/** A line as the seller types it. */
interface LineFields {
  id: string;
  name: string;
  quantity: TypedQuantity;
  unitPrice: string;
  isUnavailable: boolean;
  addToCatalog: boolean;
}

/** The unit that the price is for: kg for a quantity typed in grams, and l for millilitres. */
export function getPricedUnit({unit}: TypedQuantity): Unit {
  return typedQuantitySchema.parse({qty: '1', unit}).unit;
}

const availableLineSchema = z
  .object({
    id: z.string(),
    isUnavailable: z.literal(false),
    name: itemNameSchema,
    quantity: typedQuantitySchema,
    unitPrice: amountFieldSchema,
    addToCatalog: z.boolean(),
  })
  .transform(({quantity, unitPrice, ...line}) => ({
    ...line,
    ...quantity,
    unitPriceMinor: unitPrice,
  }));

const unavailableLineSchema = z.object({id: z.string(), isUnavailable: z.literal(true)});

const lineSchema = z
  .custom<LineFields>()
  .transform(fields => (fields.isUnavailable ? {id: fields.id, isUnavailable: true} : fields))
  .pipe(z.discriminatedUnion('isUnavailable', [availableLineSchema, unavailableLineSchema]));

export const pricingFormSchema = z.object({
  lines: z
    .array(lineSchema)
    .refine(lines => lines.some(line => !line.isUnavailable), withMessage('noAvailableLine')),
  deliveryFeeMinor: amountOrZeroFieldSchema,
});
export type PricingFields = z.input<typeof pricingFormSchema>;
export type PricingOutput = z.output<typeof pricingFormSchema>;

function buildLineFields(line: OrderLine): LineFields {
  return {
    id: line.id,
    name: line.name,
    quantity: getTypedQuantity(line),
    unitPrice: line.unitPriceMinor ? formatAmountInput(line.unitPriceMinor) : '',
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
  const feeMinor = amountOrZeroFieldSchema.safeParse(deliveryFeeMinor).data ?? 0;
  return lines.reduce((sum, line) => sum + (previewLineTotal(line) ?? 0), feeMinor);
}
