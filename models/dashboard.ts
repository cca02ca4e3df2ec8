import {z} from 'zod';
import {calendarDateSchema} from './calendar';
import {unitSchema} from './units';

/** Top items come from at most this many recent sales, which bounds the query for any store. */
export const TOP_ITEMS_ORDER_LIMIT = 200;

const salesTotalsSchema = z.object({salesMinor: z.int(), orderCount: z.int()});
export type SalesTotals = z.infer<typeof salesTotalsSchema>;

const daySalesSchema = salesTotalsSchema.extend({date: calendarDateSchema});
export type DaySales = z.infer<typeof daySalesSchema>;

const topItemSchema = z.object({
  name: z.string(),
  unit: unitSchema,
  qty: z.number(),
  /** Before order discounts. */
  salesMinor: z.int(),
});
export type TopItem = z.infer<typeof topItemSchema>;

export const dashboardSchema = z.object({
  today: salesTotalsSchema,
  last7Days: salesTotalsSchema,
  last30Days: salesTotalsSchema,
  /** Each of the last 30 days, oldest first. */
  dailySales: z.array(daySalesSchema),
  topItems: z.array(topItemSchema),
  /** Orders in any open state. */
  pendingOrderCount: z.int(),
  /** Orders that the seller has yet to accept, price or reject. */
  placedOrderCount: z.int(),
  claimedPaymentCount: z.int(),
  refundDueCount: z.int(),
  /** What customers owe on the ledger; advances are not subtracted. */
  dueMinor: z.int(),
  hasItems: z.boolean(),
  hasOrders: z.boolean(),
  hasSales: z.boolean(),
});
export type StoreDashboard = z.infer<typeof dashboardSchema>;
