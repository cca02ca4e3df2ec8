import type {Timestamp} from '@gallihaat/models/primitives';
import type {ServiceContext} from '../../context';
import type {Database} from '../../database/database';
import {ApiError} from '../../http/apiError';
import {endPostOffers, endStoreOffers} from '../offers/offerLifecycle.service';
import {canModeratePost, requireReadablePost} from './postRecords';

/**
 * Erases the post's content and ends its offer. The row stays, so that a delayed retry of the
 * request that created it cannot publish it again.
 */
export async function erasePost(
  transaction: Database,
  postId: string,
  deletedAt: Timestamp,
): Promise<void> {
  await endPostOffers(transaction, {id: postId}, deletedAt);
  await transaction
    .updateTable('posts')
    .set({text: '', deletedAt})
    .where('id', '=', postId)
    .execute();
  await transaction.deleteFrom('postPhotos').where('postId', '=', postId).execute();
  await transaction.deleteFrom('comments').where('postId', '=', postId).execute();
}

export async function deletePost(
  {clock, database}: ServiceContext,
  userId: string,
  postId: string,
): Promise<void> {
  const post = await requireReadablePost(database, postId, userId);
  if (!canModeratePost(post, userId)) {
    throw new ApiError('FORBIDDEN', `User ${userId} cannot delete post ${postId}`);
  }
  await database
    .transaction()
    .execute(transaction => erasePost(transaction, postId, clock.getTimestamp()));
}

/** For store deletion: ends its offers and deletes its posts, those in groups included. */
export async function deleteStorePosts(
  transaction: Database,
  storeId: string,
  timestamp: Timestamp,
): Promise<void> {
  await endStoreOffers(transaction, storeId, timestamp);
  await transaction.deleteFrom('posts').where('storeId', '=', storeId).execute();
}
