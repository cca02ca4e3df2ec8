import type {Offer} from '@gallihaat/models/offer';
import type {Post} from '@gallihaat/models/post';
import type {Timestamp} from '@gallihaat/models/primitives';
import {sql, type SelectQueryBuilder} from 'kysely';
import {jsonObjectFrom} from 'kysely/helpers/postgres';
import type {ServiceContext} from '../../context';
import type {Database, Row, Tables} from '../../database/database';
import {ApiError} from '../../http/apiError';
import {buildNotBlockedFilter} from '../blocks/blocks.service';
import {buildAdminId, buildIsMember} from '../groups/groupAccess.service';
import {getMediaUrl} from '../media/media.service';

export interface PostRecord extends Row<'posts'> {
  authorName: string;
  groupAdminId: string | null;
  photoIds: string[];
  offer: Row<'offers'> | null;
  commentCount: number;
}

/** The posts that are neither deleted nor written by a user whom `viewerId` has blocked. */
export function selectPostRecords(
  database: Database,
  viewerId: string,
): SelectQueryBuilder<Tables, 'posts', PostRecord> {
  // Subqueries in the select list run only for the rows of the page, whatever the feed's size.
  return database
    .selectFrom('posts')
    .selectAll('posts')
    .select(builder => [
      sql<string>`coalesce(
        (SELECT name FROM stores WHERE id = posts.store_id),
        (SELECT name FROM users WHERE id = posts.author_id)
      )`.as('authorName'),
      buildAdminId('posts.groupId').$castTo<string | null>().as('groupAdminId'),
      sql<string[]>`ARRAY(
        SELECT media_id FROM post_photos WHERE post_id = posts.id ORDER BY photo_index
      )`.as('photoIds'),
      jsonObjectFrom(
        builder
          .selectFrom('offers')
          .selectAll('offers')
          .whereRef('offers.id', '=', 'posts.offerId'),
      ).as('offer'),
      sql<number>`(
        SELECT count(*) FROM comments
        WHERE post_id = posts.id AND ${buildNotBlockedFilter('comments.authorId', viewerId)}
      )`.as('commentCount'),
    ])
    .where('posts.deletedAt', 'is', null)
    .where(buildNotBlockedFilter('posts.authorId', viewerId));
}

/** A group's post is readable by its members, and a store's post while the store is visible. */
export function requireReadablePost(
  database: Database,
  postId: string,
  viewerId: string,
): Promise<PostRecord> {
  return selectPostRecords(database, viewerId)
    .where('posts.id', '=', postId)
    .where(
      sql<boolean>`CASE WHEN posts.group_id IS NULL
        THEN EXISTS (SELECT FROM stores WHERE id = posts.store_id AND hidden_at IS NULL)
        ELSE ${buildIsMember('posts.groupId', viewerId)}
      END`,
    )
    .executeTakeFirstOrThrow(
      () => new ApiError('NOT_FOUND', `Post ${postId} does not exist for user ${viewerId}`),
    );
}

/** The author and the group's admin can delete a post and any comment on it. */
export function canModeratePost(record: PostRecord, userId: string): boolean {
  return userId === record.authorId || userId === record.groupAdminId;
}

function mapOffer(offer: Row<'offers'>, timestamp: Timestamp): Offer {
  // Inside JSON, PostgreSQL writes a timestamp in the session's time zone.
  const expiresAt = new Date(offer.expiresAt).toISOString();
  return {...offer, expiresAt, active: offer.endedAt === null && expiresAt > timestamp};
}

export function mapPost(
  {clock, settings}: ServiceContext,
  record: PostRecord,
  viewerId: string,
): Post {
  return {
    id: record.id,
    authorId: record.authorId,
    authorName: record.authorName,
    storeId: record.storeId,
    groupId: record.groupId,
    text: record.text,
    photoUrls: record.photoIds.map(photoId => getMediaUrl(settings, photoId)),
    offer: record.offer && mapOffer(record.offer, clock.getTimestamp()),
    commentCount: record.commentCount,
    canDelete: canModeratePost(record, viewerId),
    createdAt: record.createdAt,
  };
}
