import type {CreatePostInput, Post} from '@gallihaat/models/post';
import {sql} from 'kysely';
import type {ServiceContext} from '../../context';
import type {Database} from '../../database/database';
import {ApiError} from '../../http/apiError';
import {assertSameRequest, hashRequest} from '../../http/idempotency';
import {assertGroupMember, lockGroup} from '../groups/groupAccess.service';
import {requireOwnedMediaId} from '../media/media.service';
import {insertOffer} from '../offers/offerLifecycle.service';
import {requireOwnedStore} from '../stores/storeAccess.service';
import {lockUserAgainstDeletion} from '../users/userLock';
import {getUser} from '../users/users.service';
import {getPost} from './feeds.service';

/** Waits for any earlier attempt with the same id, so a refusal proves that no post exists. */
async function isPostReplay(
  transaction: Database,
  postId: string,
  requestHash: string,
): Promise<boolean> {
  await sql`SELECT pg_advisory_xact_lock(hashtext('posts'), hashtext(${postId}))`.execute(
    transaction,
  );
  const existingPost = await transaction
    .selectFrom('posts')
    .select(['id', 'requestHash'])
    .where('id', '=', postId)
    .executeTakeFirst();
  if (existingPost) {
    assertSameRequest(existingPost, requestHash);
  }
  return existingPost !== undefined;
}

/** The store in whose name the post is published. An offer implies the author's own store. */
async function resolveStoreId(
  database: Database,
  authorId: string,
  input: CreatePostInput,
): Promise<string | null> {
  if (input.storeId || !input.offer) {
    return input.storeId;
  }
  const {storeId} = await getUser(database, authorId);
  if (!storeId) {
    throw new ApiError('OFFER_REQUIRES_STORE', `User ${authorId} owns no store`);
  }
  return storeId;
}

/** The locks make the posts of a feed commit in `sequenceNumber` order, so paging skips none. */
async function lockWritableFeed(
  transaction: Database,
  authorId: string,
  {storeId, groupId}: Pick<CreatePostInput, 'storeId' | 'groupId'>,
): Promise<void> {
  if (storeId) {
    // FOR NO KEY UPDATE does not wait for the key-share locks of checkouts.
    await transaction
      .selectFrom('stores')
      .select('id')
      .where('id', '=', storeId)
      .forNoKeyUpdate()
      .execute();
    await requireOwnedStore(transaction, storeId, authorId);
  }
  if (groupId) {
    await lockGroup(transaction, groupId);
    await assertGroupMember(transaction, groupId, authorId);
  }
}

async function insertPostPhotos(
  context: Pick<ServiceContext, 'database' | 'settings'>,
  authorId: string,
  {id: postId, photoUrls}: CreatePostInput,
): Promise<void> {
  for (const [photoIndex, photoUrl] of photoUrls.entries()) {
    const mediaId = await requireOwnedMediaId(context, authorId, photoUrl);
    await context.database.insertInto('postPhotos').values({postId, photoIndex, mediaId}).execute();
  }
}

/** Creates the post and its offer, or returns the post that the same request created earlier. */
export async function createPost(
  context: ServiceContext,
  authorId: string,
  input: CreatePostInput,
): Promise<Post> {
  const {clock, database, settings} = context;
  const {id, text, groupId, offer} = input;
  const requestHash = hashRequest(authorId, input);

  await database.transaction().execute(async transaction => {
    await lockUserAgainstDeletion(transaction, authorId);
    if (await isPostReplay(transaction, id, requestHash)) {
      return;
    }
    const storeId = await resolveStoreId(transaction, authorId, input);
    await lockWritableFeed(transaction, authorId, {storeId, groupId});

    const createdAt = clock.getTimestamp();
    const offerId =
      offer && storeId ? await insertOffer(transaction, storeId, offer, createdAt) : null;
    await transaction
      .insertInto('posts')
      .values({id, requestHash, authorId, storeId, groupId, text, offerId, createdAt})
      .execute();
    await insertPostPhotos({database: transaction, settings}, authorId, input);
  });
  return getPost(context, authorId, id);
}
