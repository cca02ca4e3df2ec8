import type {Page, PageQuery} from '@gallihaat/models/pagination';
import type {Post} from '@gallihaat/models/post';
import type {ServiceContext} from '../../context';
import type {Database} from '../../database/database';
import {buildPage} from '../../http/pagination';
import {decodeSequenceCursor, getSequenceKey} from '../../http/sequenceCursor';
import {hasBlockedUser} from '../blocks/blocks.service';
import {assertGroupMember} from '../groups/groupAccess.service';
import {requireStore} from '../stores/storeAccess.service';
import {mapPost, requireReadablePost, selectPostRecords} from './postRecords';

type FeedFilter = {groupId: string} | {groupId: null; storeId: string};

/** Newest first, with the extra row that `buildPage` needs. */
export function selectFeedPage(
  database: Database,
  viewerId: string,
  feedFilter: FeedFilter,
  {cursor, limit}: PageQuery,
): ReturnType<typeof selectPostRecords> {
  return selectPostRecords(database, viewerId)
    .where(builder => builder.and(feedFilter))
    .where('sequenceNumber', '<', decodeSequenceCursor(cursor) ?? Number.MAX_SAFE_INTEGER)
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1);
}

async function listFeedPosts(
  context: ServiceContext,
  viewerId: string,
  feedFilter: FeedFilter,
  pageQuery: PageQuery,
): Promise<Page<Post>> {
  const records = await selectFeedPage(context.database, viewerId, feedFilter, pageQuery).execute();
  return buildPage(records, pageQuery.limit, getSequenceKey, record =>
    mapPost(context, record, viewerId),
  );
}

export async function listStorePosts(
  context: ServiceContext,
  viewerId: string,
  storeId: string,
  pageQuery: PageQuery,
): Promise<Page<Post>> {
  const store = await requireStore(context.database, storeId);
  // The owner wrote every post, so the per-row block filter would scan the whole feed.
  if (await hasBlockedUser(context.database, viewerId, store.ownerId)) {
    return {items: [], nextCursor: null};
  }
  return listFeedPosts(context, viewerId, {groupId: null, storeId}, pageQuery);
}

export async function listGroupPosts(
  context: ServiceContext,
  viewerId: string,
  groupId: string,
  pageQuery: PageQuery,
): Promise<Page<Post>> {
  await assertGroupMember(context.database, groupId, viewerId);
  return listFeedPosts(context, viewerId, {groupId}, pageQuery);
}

export async function getPost(
  context: ServiceContext,
  viewerId: string,
  postId: string,
): Promise<Post> {
  return mapPost(context, await requireReadablePost(context.database, postId, viewerId), viewerId);
}
