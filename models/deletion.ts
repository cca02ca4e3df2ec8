import {z} from 'zod';
import {balanceSummarySchema} from './ledger';
import {orderSchema} from './order';

/** What deleting an account or a store would meet. */
export const deletionPreviewSchema = z.object({
  /** The newest orders that are open, have an unanswered payment claim or have a refund due. */
  blockingOrders: z.array(orderSchema),
  /** The caller's balances at other stores. Null when only the store is deleted. */
  buyerBalances: balanceSummarySchema.nullable(),
  /** The balances of the store's customers. Null for a user without a store. */
  storeBalances: balanceSummarySchema.nullable(),
});
export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;
