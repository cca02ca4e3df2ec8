import {z} from 'zod';
import {roleSchema} from './primitives';

export const badgeCountsSchema = z.record(
  roleSchema,
  z.object({
    /** Orders that wait for this role: `placed` for the seller, `priced` for the buyer. */
    waitingOrderCount: z.int(),
    unreadThreadCount: z.int(),
  }),
);
export type BadgeCounts = z.infer<typeof badgeCountsSchema>;
