import {z} from 'zod';
import {storeCategorySchema} from './categories';
import {customerSchema} from './customer';
import {mediaUrlSchema} from './media';
import {buildPageSchema, pageQuerySchema} from './pagination';
import {idSchema, roleSchema, timestampSchema} from './primitives';
import {unitSchema} from './units';

export const ORDER_STATES = [
  'placed',
  'priced',
  'accepted',
  'ready',
  'out_for_delivery',
  'completed',
  'cancelled',
  'rejected',
  'returned',
] as const;
const orderStateSchema = z.enum(ORDER_STATES);
export type OrderState = z.infer<typeof orderStateSchema>;

export const OPEN_ORDER_STATES: readonly OrderState[] = [
  'placed',
  'priced',
  'accepted',
  'ready',
  'out_for_delivery',
];

/** The final states in which the buyer received nothing, and therefore owes nothing. */
export const VOID_ORDER_STATES: readonly OrderState[] = ['cancelled', 'rejected', 'returned'];

export const TRANSITION_ACTIONS = [
  'accept',
  'set_prices',
  'confirm_prices',
  'mark_ready',
  'dispatch',
  'complete',
  'mark_returned',
  'reject',
  'cancel',
] as const;
export type TransitionAction = (typeof TRANSITION_ACTIONS)[number];

export const PAYMENT_ACTIONS = [
  'claim',
  'confirm',
  'dispute',
  'refund',
  'change_method',
  'charge_to_ledger',
] as const;
export type PaymentAction = (typeof PAYMENT_ACTIONS)[number];

export const fulfilmentSchema = z.enum(['delivery', 'pickup']);

export const paymentMethodSchema = z.enum(['cash', 'upi', 'khata']);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

const paymentStatusSchema = z.enum(['unpaid', 'claimed', 'confirmed']);
export type PaymentStatus = z.infer<typeof paymentStatusSchema>;

export const orderParamsSchema = z.object({orderId: idSchema});

export const orderLineSchema = z.object({
  id: idSchema,
  storeItemId: idSchema.nullable(),
  globalProductId: idSchema.nullable(),
  requestText: z.string().nullable(),
  name: z.string(),
  qty: z.number(),
  unit: unitSchema,
  unitPriceMinor: z.int().nullable(),
  lineTotalMinor: z.int().nullable(),
  /** The line as the buyer placed it. Null until the seller first prices the order. */
  originalQty: z.number().nullable(),
  originalUnit: unitSchema.nullable(),
  originalUnitPriceMinor: z.int().nullable(),
  note: z.string(),
  /** True when the buyer asked for something that the catalog did not list. */
  isRequest: z.boolean(),
  isUnavailable: z.boolean(),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

const orderEventSchema = z.object({
  action: z.enum(['place', ...TRANSITION_ACTIONS, ...PAYMENT_ACTIONS]),
  role: roleSchema,
  state: orderStateSchema,
  amountMinor: z.int().nullable(),
  /** Tells a client that lost a response that its request was applied. */
  requestId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type OrderEvent = z.infer<typeof orderEventSchema>;

export const PREVIEW_LINE_COUNT = 3;

/** What a list row shows of an order. Its size does not depend on the number of lines. */
export const orderSummarySchema = z.object({
  id: idSchema,
  /** The short reference that users read out and that UPI payments carry. */
  number: z.int(),
  storeId: idSchema,
  storeName: z.string(),
  storeCategory: storeCategorySchema,
  storePhotoUrl: mediaUrlSchema.nullable(),
  /** Null once the buyer has deleted their account. */
  buyerId: idSchema.nullable(),
  buyerName: z.string(),
  lineCount: z.int(),
  /** The names of the first `PREVIEW_LINE_COUNT` lines, separated by commas. */
  linePreview: z.string(),
  hasUnpricedLine: z.boolean(),
  totalMinor: z.int(),
  fulfilment: fulfilmentSchema,
  /** Set on courier orders only. */
  pincode: z.string().nullable(),
  paymentMethod: paymentMethodSchema,
  paymentStatus: paymentStatusSchema,
  paidMinor: z.int(),
  isRefundDue: z.boolean(),
  state: orderStateSchema,
  createdAt: timestampSchema,
});
export type OrderSummary = z.infer<typeof orderSummarySchema>;

export const orderSchema = orderSummarySchema.extend({
  lines: z.array(orderLineSchema),
  offerId: idSchema.nullable(),
  subtotalMinor: z.int(),
  discountMinor: z.int(),
  deliveryFeeMinor: z.int(),
  address: z.string().nullable(),
  courierName: z.string().nullable(),
  trackingRef: z.string().nullable(),
  updatedAt: timestampSchema,
});
export type Order = z.infer<typeof orderSchema>;

export const orderDetailSchema = orderSchema.extend({
  events: z.array(orderEventSchema),
  /** The caller's role in this order. */
  role: roleSchema,
  /** Only the seller receives it. */
  buyerPhone: z.string().nullable(),
  /** The store's record of the buyer. Only the seller receives it. */
  customer: customerSchema.pick({id: true, balanceMinor: true}).nullable(),
  /** The store's UPI ID. A buyer receives it on UPI orders only. */
  upiId: z.string().nullable(),
  /** The store's name in ASCII. Set together with `upiId`. */
  upiPayeeName: z.string().nullable(),
  /** Whether the store has a UPI ID. */
  isUpiAccepted: z.boolean(),
  hasLedgerCredit: z.boolean(),
  /** True after a cancellation or a return, or after the seller reversed the ledger entry. */
  isLedgerCreditReversed: z.boolean(),
  /** True once the store is deleted or removed. No action applies to such an order. */
  isReadOnly: z.boolean(),
});
export type OrderDetail = z.infer<typeof orderDetailSchema>;

const orderFilterSchema = z.object({
  role: roleSchema,
  /** One state, or several separated by commas. */
  state: z
    .string()
    .transform((text): readonly string[] => text.split(','))
    .pipe(z.array(orderStateSchema).max(ORDER_STATES.length).readonly())
    .optional(),
  storeId: idSchema.optional(),
  /** Selects the orders whose payment awaits the seller. */
  payment: z.enum(['claimed', 'refund_due']).optional(),
});
export type OrderFilter = z.infer<typeof orderFilterSchema>;

export const orderListQuerySchema = orderFilterSchema.extend({
  ...pageQuerySchema.shape,
  view: z.enum(['full', 'summary']).default('full'),
});
export type OrderListQuery = z.infer<typeof orderListQuerySchema>;

export const orderPageSchema = z.discriminatedUnion('view', [
  buildPageSchema(orderSchema).extend({view: z.literal('full')}),
  buildPageSchema(orderSummarySchema).extend({view: z.literal('summary')}),
]);
export type OrderPage = z.infer<typeof orderPageSchema>;

export function isCourierOrder(order: Pick<Order, 'pincode'>): boolean {
  return order.pincode !== null;
}

export function isLineUnpriced(line: Pick<OrderLine, 'unitPriceMinor' | 'isUnavailable'>): boolean {
  return line.unitPriceMinor === null && !line.isUnavailable;
}

/** True while the seller has yet to price a line or to set the courier fee. */
export function isAwaitingPrices(order: OrderSummary): boolean {
  return order.state === 'placed' && (isCourierOrder(order) || order.hasUnpricedLine);
}

/** True once the buyer has seen and chosen to pay the order's current total. */
export function isTotalAgreed(order: OrderSummary): boolean {
  return order.state !== 'priced' && !isAwaitingPrices(order);
}
