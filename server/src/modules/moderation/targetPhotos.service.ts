import type {ReportTarget} from '@gallihaat/models/moderation';
import {sql} from 'kysely';
import type {Database} from '../../database/database';
import {REPORTED_MEDIA_IDS} from '../media/mediaCleanup.service';

/** The photos that the target has now, and those that it had when it was reported. */
export async function listTargetPhotoIds(
  database: Database,
  {targetType, targetId}: ReportTarget,
): Promise<string[]> {
  const postPhotos = sql`SELECT media_id FROM post_photos JOIN posts ON posts.id = post_id`;
  const currentPhotoQueries = {
    post: [sql`${postPhotos} WHERE posts.id = ${targetId}`],
    comment: [],
    message: [sql`SELECT photo_id FROM messages WHERE id = ${targetId}`],
    store: [
      sql`SELECT photo_id FROM stores WHERE id = ${targetId}`,
      sql`SELECT photo_id FROM store_items WHERE store_id = ${targetId}`,
      sql`${postPhotos} WHERE store_id = ${targetId}`,
    ],
    group: [sql`${postPhotos} WHERE group_id = ${targetId}`],
  }[targetType];
  const reportedPhotoQuery = sql`
    SELECT ${REPORTED_MEDIA_IDS} AS id FROM reports
    WHERE target_id = ${targetId} AND target_type = ${targetType} AND resolved_at IS NULL`;

  const {rows} = await sql<{id: string | null}>`
    ${sql.join([reportedPhotoQuery, ...currentPhotoQueries], sql` UNION `)}
  `.execute(database);
  return rows.flatMap(row => row.id ?? []);
}
