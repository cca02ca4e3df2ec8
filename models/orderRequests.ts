import {z} from 'zod';
import {MAX_ORDER_LINE_COUNT} from './limits';
import {amountMinorSchema, nonNegativeAmountMinorSchema} from './money';
import {paymentMethodSchema} from './order';
import {idSchema} from './primitives';
import {qtySchema} from './quantity';
import {itemNameSchema} from './storeItem';
import {buildTextSchema} from './text';
import {unitSchema} from './units';
import {withMessage} from './validation';

export const COURIER_NAMES = [
  'India Post',
  'Delhivery',
  'Blue Dart',
  'DTDC',
  'Ekart',
  'XpressBees',
  'Shadowfax',
  'Porter',
] as const;
export const courierNameSchema = z.enum(COURIER_NAMES, withMessage('courierRequired'));
export const trackingRefSchema = buildTextSchema(1, 200);

const actionRequestSchema = z.object({
  /** A repeat of a request with the same `requestId` and content returns the order unchanged. */
  requestId: idSchema.optional(),
  /** The amount due on the caller's screen, negative for an excess. Any other refuses the action. */
  expectedDueMinor: z.int().optional(),
});

const lineChangeSchema = z.object({
  id: idSchema,
  unitPriceMinor: amountMinorSchema.optional(),
  qty: qtySchema.optional(),
  name: itemNameSchema.optional(),
  unit: unitSchema.optional(),
  isUnavailable: z.boolean().optional(),
  addToCatalog: z.boolean().optional(),
});
export type LineChange = z.infer<typeof lineChangeSchema>;

const setPricesSchema = actionRequestSchema.extend({
  action: z.literal('set_prices'),
  lines: z
    .array(lineChangeSchema)
    .max(MAX_ORDER_LINE_COUNT)
    .refine(lines => new Set(lines.map(line => line.id)).size === lines.length)
    .default([]),
  deliveryFeeMinor: nonNegativeAmountMinorSchema.optional(),
});
export type SetPricesInput = z.infer<typeof setPricesSchema>;

/** Own delivery has neither `courierName` nor `trackingRef`; a courier needs both. */
const dispatchSchema = actionRequestSchema
  .extend({
    action: z.literal('dispatch'),
    courierName: courierNameSchema.optional(),
    trackingRef: trackingRefSchema.optional(),
  })
  .refine(input => !input.courierName || input.trackingRef, {
    path: ['trackingRef'],
    ...withMessage('trackingRefRequired'),
  })
  .refine(input => !input.trackingRef || input.courierName, {
    path: ['courierName'],
    ...withMessage('courierRequired'),
  });

const completeSchema = actionRequestSchema.extend({
  action: z.literal('complete'),
  /** Also performs the payment action `confirm`, in the same transaction. */
  paidMinor: amountMinorSchema.optional(),
  /** Then performs the payment action `charge_to_ledger`, in the same transaction. */
  shouldChargeToLedger: z.boolean().optional(),
});
export type CompleteInput = z.infer<typeof completeSchema>;

export const transitionInputSchema = z.discriminatedUnion('action', [
  actionRequestSchema.extend({
    action: z.enum(['accept', 'mark_ready', 'mark_returned', 'reject', 'cancel']),
  }),
  setPricesSchema,
  actionRequestSchema.extend({
    action: z.literal('confirm_prices'),
    expectedTotalMinor: nonNegativeAmountMinorSchema,
  }),
  dispatchSchema,
  completeSchema,
]);
export type TransitionInput = z.infer<typeof transitionInputSchema>;

export const paymentInputSchema = z.discriminatedUnion('action', [
  actionRequestSchema.extend({action: z.enum(['dispute', 'refund', 'charge_to_ledger'])}),
  actionRequestSchema.extend({action: z.literal('claim'), paidMinor: amountMinorSchema}),
  actionRequestSchema.extend({
    action: z.literal('confirm'),
    paidMinor: amountMinorSchema.optional(),
  }),
  actionRequestSchema.extend({
    action: z.literal('change_method'),
    paymentMethod: paymentMethodSchema.exclude(['khata']),
  }),
]);
export type PaymentInput = z.infer<typeof paymentInputSchema>;
