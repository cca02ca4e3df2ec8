import type {Database} from '../../database/database';
import {ApiError} from '../../http/apiError';

/** Throws USER_BLOCKED when either user has blocked the other. */
export async function assertNotBlocked(
  database: Database,
  userId: string,
  otherUserId: string,
): Promise<void> {
  const block = await database
    .selectFrom('userBlocks')
    .select('blockerId')
    .where('blockerId', 'in', [userId, otherUserId])
    .where('blockedId', 'in', [userId, otherUserId])
    .executeTakeFirst();
  if (block) {
    throw new ApiError('USER_BLOCKED', `A block exists between users ${userId} and ${otherUserId}`);
  }
}
