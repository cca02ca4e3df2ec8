import type {ReportTarget} from '@gallihaat/models/moderation';
import type {Timestamp} from '@gallihaat/models/primitives';
import type {ServiceContext} from '../../context';
import type {Database} from '../../database/database';
import {deleteUserSessions} from '../auth/sessions.service';
import {deleteMessage} from '../chat/messages.service';
import {deleteStoreData} from '../deletion/deletion.service';
import {deleteGroup} from '../groups/members.service';
import {eraseComment} from '../posts/comments.service';
import {clearMediaOwners} from '../media/media.service';
import {erasePost} from '../posts/postDeletion.service';
import {setOwnedStoreHiddenAt} from '../stores/stores.service';
import {setUserSuspendedAt} from '../users/users.service';
import {resolveReports} from './reports.service';
import {listTargetPhotoIds} from './targetPhotos.service';

export interface OperatorContext extends Pick<ServiceContext, 'clock' | 'database'> {
  /** Closes the user's sockets in every server process. */
  disconnectUser: (userId: string) => Promise<void>;
}

const CONTENT_TYPES = {
  post: {table: 'posts', deleteContent: erasePost},
  comment: {table: 'comments', deleteContent: eraseComment},
  message: {table: 'messages', deleteContent: deleteMessage},
  store: {table: 'stores', deleteContent: deleteStoreData},
  group: {table: 'groups', deleteContent: deleteGroup},
} as const;

export async function dismissReport(
  {clock, database}: OperatorContext,
  reportId: string,
): Promise<void> {
  if ((await resolveReports(database, {id: reportId}, 'dismissed', clock.getTimestamp())) === 0) {
    throw new Error(`No open report has id ${reportId}`);
  }
}

async function findStoreOwnerId(database: Database, storeId: string): Promise<string | null> {
  const store = await database
    .selectFrom('stores')
    .select('ownerId')
    .where('id', '=', storeId)
    .executeTakeFirst();
  return store?.ownerId ?? null;
}

async function deleteTarget(
  transaction: Database,
  target: ReportTarget,
  timestamp: Timestamp,
): Promise<void> {
  const {table, deleteContent} = CONTENT_TYPES[target.targetType];
  const row = await transaction
    .selectFrom(table)
    .select('id')
    .where('id', '=', target.targetId)
    .forUpdate()
    .executeTakeFirst();
  await clearMediaOwners(transaction, await listTargetPhotoIds(transaction, target));
  if (row) {
    await deleteContent(transaction, target.targetId, timestamp);
  }
  // The reports of content that its author has already deleted are resolved too.
  const reportCount = await resolveReports(transaction, target, 'removed', timestamp);
  if (!row && reportCount === 0) {
    throw new Error(`No ${target.targetType} has id ${target.targetId}`);
  }
}

/** Deletes the target, reported or not, and resolves its open reports. */
export async function removeContent(
  {clock, database, disconnectUser}: OperatorContext,
  target: ReportTarget,
): Promise<void> {
  const ownerId =
    target.targetType === 'store' ? await findStoreOwnerId(database, target.targetId) : null;
  await database
    .transaction()
    .execute(transaction => deleteTarget(transaction, target, clock.getTimestamp()));
  if (ownerId) {
    // The app reconnects, refetches a profile without a storeId, and leaves the seller screens.
    await disconnectUser(ownerId);
  }
}

/** Revokes the user's sessions, refuses new sign-ins and hides their store. Deletes no content. */
export async function suspendUser(
  {clock, database, disconnectUser}: OperatorContext,
  userId: string,
): Promise<void> {
  await database.transaction().execute(async transaction => {
    await setUserSuspendedAt(transaction, userId, clock.getTimestamp());
    await setOwnedStoreHiddenAt(transaction, userId, clock.getTimestamp());
    await deleteUserSessions(transaction, userId);
  });
  await disconnectUser(userId);
}

export function restoreUser({database}: OperatorContext, userId: string): Promise<void> {
  return database.transaction().execute(async transaction => {
    await setUserSuspendedAt(transaction, userId, null);
    await setOwnedStoreHiddenAt(transaction, userId, null);
  });
}
