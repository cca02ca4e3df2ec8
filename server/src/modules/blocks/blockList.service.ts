import type {BlockedUser} from '@gallihaat/models/moderation';
import type {Page, PageQuery} from '@gallihaat/models/pagination';
import type {ServiceContext} from '../../context';
import type {Database} from '../../database/database';
import {ApiError} from '../../http/apiError';
import {buildPage} from '../../http/pagination';
import {decodeSequenceCursor, getSequenceKey} from '../../http/sequenceCursor';
import {lockUserAgainstDeletion} from '../users/userLock';

export async function blockUser(
  {clock, database}: ServiceContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId) {
    throw new ApiError('SELF_BLOCK', `blockerId and blockedId are both ${blockerId}`);
  }
  await database.transaction().execute(async transaction => {
    await lockUserAgainstDeletion(transaction, blockedId);
    await transaction
      .insertInto('userBlocks')
      .values({blockerId, blockedId, createdAt: clock.getTimestamp()})
      .onConflict(conflict => conflict.doNothing())
      .execute();
  });
}

export async function unblockUser(
  database: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await database
    .deleteFrom('userBlocks')
    .where(builder => builder.and({blockerId, blockedId}))
    .execute();
}

/** Most recently blocked first. */
export async function listBlockedUsers(
  database: Database,
  blockerId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<BlockedUser>> {
  const rows = await database
    .selectFrom('userBlocks')
    .innerJoin('users', 'users.id', 'userBlocks.blockedId')
    .leftJoin('stores', 'stores.ownerId', 'users.id')
    .select(['sequenceNumber', 'users.id as userId', 'users.name', 'stores.name as storeName'])
    .where('blockerId', '=', blockerId)
    .where('sequenceNumber', '<', decodeSequenceCursor(cursor) ?? Number.MAX_SAFE_INTEGER)
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1)
    .execute();
  return buildPage(rows, limit, getSequenceKey, row => row);
}
