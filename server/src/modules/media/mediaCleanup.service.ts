import {getThumbnailUrl} from '@gallihaat/models/media';
import type {ServiceContext} from '../../context';

async function deleteMedia(
  {database, mediaStorage}: ServiceContext,
  mediaId: string,
): Promise<void> {
  // The row goes last, so that a failed file deletion is tried again.
  await mediaStorage.deleteFile(`${mediaId}.jpg`);
  await mediaStorage.deleteFile(getThumbnailUrl(`${mediaId}.jpg`));
  await database.deleteFrom('media').where('id', '=', mediaId).execute();
}

/** Deletes the uploads of deleted accounts. */
export async function deleteOwnerlessMedia(context: ServiceContext): Promise<void> {
  const rows = await context.database
    .selectFrom('media')
    .select('id')
    .where('ownerId', 'is', null)
    .execute();
  for (const {id} of rows) {
    await deleteMedia(context, id);
  }
}
