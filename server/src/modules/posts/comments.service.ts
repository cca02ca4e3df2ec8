import type {Page, PageQuery} from '@gallihaat/models/pagination';
import type {CreateCommentInput, PostComment} from '@gallihaat/models/post';
import type {SelectQueryBuilder} from 'kysely';
import type {ServiceContext} from '../../context';
import type {Database, Row, Tables} from '../../database/database';
import {ApiError} from '../../http/apiError';
import {assertSameRequest, hashRequest} from '../../http/idempotency';
import {buildPage} from '../../http/pagination';
import {decodeSequenceCursor, getSequenceKey} from '../../http/sequenceCursor';
import {assertNotBlocked, buildNotBlockedFilter} from '../blocks/blocks.service';
import {lockUserAgainstDeletion} from '../users/userLock';
import {canModeratePost, requireReadablePost, type PostRecord} from './postRecords';

type CommentRecord = Row<'comments'> & {authorName: string};

function selectCommentRecords(
  database: Database,
): SelectQueryBuilder<Tables, 'comments' | 'users', CommentRecord> {
  return database
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'comments.authorId')
    .selectAll('comments')
    .select('users.name as authorName');
}

function requireCommentRecord(database: Database, commentId: string): Promise<CommentRecord> {
  return selectCommentRecords(database)
    .where('comments.id', '=', commentId)
    .executeTakeFirstOrThrow(
      () => new ApiError('NOT_FOUND', `Comment ${commentId} does not exist`),
    );
}

function mapComment(record: CommentRecord, post: PostRecord, viewerId: string): PostComment {
  return {
    id: record.id,
    postId: record.postId,
    authorId: record.authorId,
    authorName: record.authorId === post.authorId ? post.authorName : record.authorName,
    text: record.text,
    canDelete: record.authorId === viewerId || canModeratePost(post, viewerId),
    createdAt: record.createdAt,
  };
}

/** Oldest first. */
export async function listComments(
  database: Database,
  viewerId: string,
  postId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<PostComment>> {
  const post = await requireReadablePost(database, postId, viewerId);
  const records = await selectCommentRecords(database)
    .where('postId', '=', postId)
    .where(buildNotBlockedFilter('comments.authorId', viewerId))
    .where('sequenceNumber', '>', decodeSequenceCursor(cursor) ?? 0)
    .orderBy('sequenceNumber')
    .limit(limit + 1)
    .execute();
  return buildPage(records, limit, getSequenceKey, record => mapComment(record, post, viewerId));
}

export async function requireReadableComment(
  database: Database,
  commentId: string,
  viewerId: string,
): Promise<PostComment> {
  const record = await requireCommentRecord(database, commentId);
  return mapComment(record, await requireReadablePost(database, record.postId, viewerId), viewerId);
}

/** Creates the comment, or returns the one that the same request created earlier. */
export function createComment(
  {clock, database}: ServiceContext,
  authorId: string,
  postId: string,
  input: CreateCommentInput,
): Promise<PostComment> {
  const requestHash = hashRequest(authorId, {postId, ...input});

  return database.transaction().execute(async transaction => {
    await lockUserAgainstDeletion(transaction, authorId);
    // The lock orders the post's comments, and keeps a new one from outliving the post's deletion.
    await transaction
      .selectFrom('posts')
      .select('id')
      .where('id', '=', postId)
      .forUpdate()
      .execute();
    const post = await requireReadablePost(transaction, postId, authorId);
    await assertNotBlocked(transaction, authorId, post.authorId);

    await transaction
      .insertInto('comments')
      .values({...input, requestHash, postId, authorId, createdAt: clock.getTimestamp()})
      .onConflict(conflict => conflict.column('id').doNothing())
      .execute();
    const record = await requireCommentRecord(transaction, input.id);
    assertSameRequest(record, requestHash);
    return mapComment(record, post, authorId);
  });
}

export async function eraseComment(database: Database, commentId: string): Promise<void> {
  await database.deleteFrom('comments').where('id', '=', commentId).execute();
}

export async function deleteComment(
  database: Database,
  userId: string,
  commentId: string,
): Promise<void> {
  const comment = await requireReadableComment(database, commentId, userId);
  if (!comment.canDelete) {
    throw new ApiError('FORBIDDEN', `User ${userId} cannot delete comment ${commentId}`);
  }
  await eraseComment(database, commentId);
}
