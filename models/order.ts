import {z} from 'zod';
import {storeCategorySchema} from './categories';
import {mediaUrlSchema} from './media';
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
export const orderStateSchema = z.enum(ORDER_STATES);
export type OrderState = z.infer<typeof orderStateSchema>;

export const OPEN_ORDER_STATES: readonly OrderState[] = [
  'placed',
  'priced',
  'accepted',
  'ready',
  'out_for_delivery',
];

export const fulfilmentSchema = z.enum(['delivery', 'pickup']);
export type Fulfilment = z.infer<typeof fulfilmentSchema>;

export const paymentMethodSchema = z.enum(['cash', 'upi', 'khata']);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const paymentStatusSchema = z.enum(['unpaid', 'claimed', 'confirmed']);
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
  note: z.string(),
  isUnavailable: z.boolean(),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const orderEventSchema = z.object({
  action: z.string(),
  role: roleSchema,
  state: orderStateSchema,
  amountMinor: z.int().nullable(),
  createdAt: timestampSchema,
});
export type OrderEvent = z.infer<typeof orderEventSchema>;

export const orderSchema = z.object({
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
  lines: z.array(orderLineSchema),
  offerId: idSchema.nullable(),
  subtotalMinor: z.int(),
  discountMinor: z.int(),
  deliveryFeeMinor: z.int(),
  totalMinor: z.int(),
  fulfilment: fulfilmentSchema,
  address: z.string().nullable(),
  /** Set on courier orders only. */
  pincode: z.string().nullable(),
  paymentMethod: paymentMethodSchema,
  paymentStatus: paymentStatusSchema,
  paidMinor: z.int(),
  isRefundDue: z.boolean(),
  state: orderStateSchema,
  courierName: z.string().nullable(),
  trackingRef: z.string().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Order = z.infer<typeof orderSchema>;

export const orderDetailSchema = orderSchema.extend({
  events: z.array(orderEventSchema),
  /** The store's UPI ID, on UPI orders only. */
  upiId: z.string().nullable(),
});
export type OrderDetail = z.infer<typeof orderDetailSchema>;
