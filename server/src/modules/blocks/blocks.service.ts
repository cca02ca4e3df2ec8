import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../database/database';
import {prepareQuery, type Operands} from '../../database/preparedQuery';
import {ApiError} from '../../http/apiError';

const findBlocksBetween = prepareQuery(
  (database, {userId, otherUserId}: Operands<{userId: string; otherUserId: string}>) =>
    database
      .selectFrom('userBlocks')
      .select('blockerId')
      .where('blockerId', 'in', [userId, otherUserId])
      .where('blockedId', 'in', [userId, otherUserId]),
);

/** Throws USER_BLOCKED when either user has blocked the other. */
export async function assertNotBlocked(
  database: Database,
  userId: string,
  otherUserId: string,
): Promise<void> {
  const [block] = await findBlocksBetween(database, {userId, otherUserId});
  if (block) {
    throw new ApiError('USER_BLOCKED', `A block exists between users ${userId} and ${otherUserId}`);
  }
}

export async function hasBlockedUser(
  database: Database,
  blockerId: string,
  blockedId: string,
): Promise<boolean> {
  const block = await database
    .selectFrom('userBlocks')
    .select('blockerId')
    .where(builder => builder.and({blockerId, blockedId}))
    .executeTakeFirst();
  return block !== undefined;
}

/** True for a row whose `userIdColumn` is not a user whom `viewerId` has blocked. */
export function buildNotBlockedFilter(userIdColumn: string, viewerId: string): RawBuilder<boolean> {
  return sql`${sql.ref(userIdColumn)} NOT IN (
    SELECT blocked_id FROM user_blocks WHERE blocker_id = ${viewerId}
  )`;
}
