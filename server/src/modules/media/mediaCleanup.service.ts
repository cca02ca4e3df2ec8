import {getThumbnailUrl} from '@gallihaat/models/media';
import {NIL_UUID} from '@gallihaat/models/primitives';
import {subHours} from 'date-fns/subHours';
import {sql} from 'kysely';
import type {ServiceContext} from '../../context';
import type {Database} from '../../database/database';

type MediaContext = Pick<ServiceContext, 'database' | 'mediaStorage'>;

/** Every foreign key to `media`. A test compares this list with the schema. */
export const MEDIA_REFERENCES = [
  {tableName: 'messages', columnName: 'photo_id'},
  {tableName: 'post_photos', columnName: 'media_id'},
  {tableName: 'store_items', columnName: 'photo_id'},
  {tableName: 'stores', columnName: 'photo_id'},
];

/** Expands a `reports` row into the media ids of its photo URLs. */
export const REPORTED_MEDIA_IDS = sql`substring(unnest(photo_urls) FROM '([0-9a-f-]{36})[.]jpg$')::uuid`;

// A draft or an unsent message on a phone can hold a URL that no row refers to yet.
const UNUSED_MEDIA_RETENTION_HOURS = 30 * 24;
const BATCH_SIZE = 1000;

async function deleteMedia({database, mediaStorage}: MediaContext, mediaId: string): Promise<void> {
  // The row goes last, so that a failed file deletion is tried again.
  await mediaStorage.deleteFile(`${mediaId}.jpg`);
  await mediaStorage.deleteFile(getThumbnailUrl(`${mediaId}.jpg`));
  await database.deleteFrom('media').where('id', '=', mediaId).execute();
}

/** Deletes the uploads of deleted accounts, and those of content that the operator removed. */
export async function deleteOwnerlessMedia(context: MediaContext): Promise<void> {
  const rows = await context.database
    .selectFrom('media')
    .select('id')
    .where('ownerId', 'is', null)
    .execute();
  for (const {id} of rows) {
    await deleteMedia(context, id);
  }
}

/** The subset of `mediaIds` that no row refers to and no open report holds as evidence. */
async function filterUnusedMediaIds(database: Database, mediaIds: string[]): Promise<string[]> {
  const exclusions = MEDIA_REFERENCES.map(
    ({tableName, columnName}) => sql`
      EXCEPT SELECT ${sql.ref(columnName)} FROM ${sql.table(tableName)}
      WHERE ${sql.ref(columnName)} = ANY(${mediaIds})`,
  );
  const {rows} = await sql<{id: string}>`
    SELECT unnest(${mediaIds}::uuid[]) AS id
    ${sql.join(exclusions, sql` `)}
    EXCEPT SELECT ${REPORTED_MEDIA_IDS} FROM reports WHERE resolved_at IS NULL
  `.execute(database);
  return rows.map(row => row.id);
}

async function deleteMediaIfUnused(
  {database, mediaStorage}: MediaContext,
  mediaId: string,
): Promise<void> {
  await database.transaction().execute(async transaction => {
    // FOR UPDATE waits for a write that is adding a reference, which the deletion would cascade to.
    await transaction
      .selectFrom('media')
      .select('id')
      .where('id', '=', mediaId)
      .forUpdate()
      .execute();
    const unusedIds = await filterUnusedMediaIds(transaction, [mediaId]);
    if (unusedIds.includes(mediaId)) {
      await deleteMedia({database: transaction, mediaStorage}, mediaId);
    }
  });
}

/** Deletes old uploads that were never used, or whose store, item, post or message dropped them. */
export async function deleteUnusedMedia(context: ServiceContext): Promise<void> {
  const {clock, database} = context;
  const cutoff = subHours(clock.getTimestamp(), UNUSED_MEDIA_RETENTION_HOURS).toISOString();
  let lastId: string | undefined = NIL_UUID;
  while (lastId) {
    const rows: {id: string}[] = await database
      .selectFrom('media')
      .select('id')
      .where('id', '>', lastId)
      .where('createdAt', '<=', cutoff)
      .orderBy('id')
      .limit(BATCH_SIZE)
      .execute();
    const mediaIds = rows.map(row => row.id);
    for (const mediaId of await filterUnusedMediaIds(database, mediaIds)) {
      await deleteMediaIfUnused(context, mediaId);
    }
    lastId = mediaIds.at(-1);
  }
}
