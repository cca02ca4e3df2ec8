import {z} from 'zod';

const roleBadgeCountsSchema = z.object({
  /** Orders that wait for this role: `placed` for the seller, `priced` for the buyer. */
  waitingOrderCount: z.int(),
  unreadThreadCount: z.int(),
});

export const badgeCountsSchema = z.object({
  buyer: roleBadgeCountsSchema,
  seller: roleBadgeCountsSchema,
  /** Pending requests to join the groups of which the user is the admin. */
  joinRequestCount: z.int(),
});
export type BadgeCounts = z.infer<typeof badgeCountsSchema>;
