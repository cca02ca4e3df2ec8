import {getThumbnailUrl} from '@gallihaat/models/media';
import {idSchema} from '@gallihaat/models/primitives';
import {sql, type RawBuilder} from 'kysely';
import type {ServiceContext} from '../../context';
import type {Operand} from '../../database/preparedQuery';
import type {Database} from '../../database/database';
import {ApiError} from '../../http/apiError';
import {consumeRateLimit} from '../../http/rateLimits';
import type {Settings} from '../../settings';

export function getMediaUrl(settings: Settings, mediaId: string): string;
export function getMediaUrl(settings: Settings, mediaId: string | null): string | null;
export function getMediaUrl(settings: Settings, mediaId: string | null): string | null {
  return mediaId && `${settings.PUBLIC_URL}/media/${mediaId}.jpg`;
}

const MEDIA_ID_PLACEHOLDER = '{mediaId}';

export function getMediaUrlTemplate(settings: Settings): string {
  return getMediaUrl(settings, MEDIA_ID_PLACEHOLDER);
}

/** The SQL form of `getMediaUrl`. `template` is the result of `getMediaUrlTemplate`. */
export function buildMediaUrl(
  template: Operand<string>,
  mediaIdColumn: string,
): RawBuilder<string | null> {
  const mediaId = sql`${sql.ref(mediaIdColumn)}::text`;
  return sql`replace(${template}, ${sql.lit(MEDIA_ID_PLACEHOLDER)}, ${mediaId})`;
}

/** Stores an uploaded image and its thumbnail, and returns its URL. */
export async function saveImage(
  context: ServiceContext,
  userId: string,
  content: Buffer,
): Promise<string> {
  // sharp is loaded on the first upload, which keeps it out of start-up time.
  const {processImage} = await import('./imageProcessing');
  const {image, thumbnail} = await processImage(content);
  await consumeRateLimit(context.rateLimiters.uploadsPerUser, userId, 'UPLOAD_LIMIT');

  // The row is inserted first, so that the clean-up job finds the files of a failed upload.
  const {id} = await context.database
    .insertInto('media')
    .values({ownerId: userId, createdAt: context.clock.getTimestamp()})
    .returning('id')
    .executeTakeFirstOrThrow();
  try {
    await context.mediaStorage.writeFile(`${id}.jpg`, image);
    await context.mediaStorage.writeFile(getThumbnailUrl(`${id}.jpg`), thumbnail);
  } catch (error) {
    throw new ApiError('MEDIA_UNAVAILABLE', `Writing media ${id} failed`, {cause: error});
  }
  return getMediaUrl(context.settings, id);
}

/** Maps a photo URL in a request to the id of media that `userId` uploaded. */
export async function requireOwnedMediaId(
  {database, settings}: Pick<ServiceContext, 'database' | 'settings'>,
  userId: string,
  photoUrl: string,
): Promise<string> {
  const mediaId = idSchema.safeParse(/([^/]*)\.jpg$/.exec(photoUrl)?.[1]).data;
  const media =
    mediaId && getMediaUrl(settings, mediaId) === photoUrl
      ? await database
          .selectFrom('media')
          .select('id')
          .where('id', '=', mediaId)
          .where('ownerId', '=', userId)
          .executeTakeFirst()
      : undefined;
  if (!media) {
    throw new ApiError('INVALID_PHOTO_URL', `photoUrl is not media uploaded by user ${userId}`);
  }
  return media.id;
}

/** For an optional `photoUrl`: undefined (unchanged) and null (removed) pass through. */
export async function resolvePhotoId(
  context: Pick<ServiceContext, 'database' | 'settings'>,
  userId: string,
  photoUrl: string | null | undefined,
): Promise<string | null | undefined> {
  return typeof photoUrl === 'string' ? requireOwnedMediaId(context, userId, photoUrl) : photoUrl;
}

/** Nobody can attach media without an owner, and the clean-up job deletes it on its next run. */
export async function clearMediaOwners(database: Database, mediaIds: string[]): Promise<void> {
  await database
    .updateTable('media')
    .set({ownerId: null})
    .where(builder => builder('id', '=', builder.fn.any(builder.val(mediaIds))))
    .execute();
}
