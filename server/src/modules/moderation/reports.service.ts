import type {ContentReport, CreateReportInput, ReportTarget} from '@gallihaat/models/moderation';
import type {Timestamp} from '@gallihaat/models/primitives';
import type {ServiceContext} from '../../context';
import type {Database, Row} from '../../database/database';
import {ApiError} from '../../http/apiError';
import {requireReadableMessage} from '../chat/messages.service';
import {requireGroupRecord} from '../groups/groupQueries.service';
import {getMediaUrl} from '../media/media.service';
import {requireReadableComment} from '../posts/comments.service';
import {requireReadablePost} from '../posts/postRecords';
import {requireStore} from '../stores/storeAccess.service';

interface ReportedContent {
  authorId: string;
  text: string;
  photoIds: (string | null)[];
}

/** Throws NOT_FOUND unless `reporterId` can read the target. */
async function readReportedContent(
  database: Database,
  reporterId: string,
  {targetType, targetId}: ReportTarget,
): Promise<ReportedContent> {
  switch (targetType) {
    case 'post':
      return requireReadablePost(database, targetId, reporterId);
    case 'comment':
      return {...(await requireReadableComment(database, targetId, reporterId)), photoIds: []};
    case 'message': {
      const message = await requireReadableMessage(database, targetId, reporterId);
      return {authorId: message.senderId, text: message.body, photoIds: [message.photoId]};
    }
    case 'store': {
      const store = await requireStore(database, targetId);
      return {authorId: store.ownerId, text: store.name, photoIds: [store.photoId]};
    }
    case 'group': {
      const group = await requireGroupRecord(database, targetId, reporterId);
      return {authorId: group.adminId, text: `${group.name}\n${group.description}`, photoIds: []};
    }
  }
}

/** Reporting the same target again updates the reporter's open report. */
export async function createReport(
  {clock, database, settings}: ServiceContext,
  reporterId: string,
  input: CreateReportInput,
): Promise<ContentReport> {
  const {authorId, text, photoIds} = await readReportedContent(database, reporterId, input);
  if (authorId === reporterId) {
    throw new ApiError('SELF_REPORT', `User ${reporterId} is the author of ${input.targetId}`);
  }
  return database
    .insertInto('reports')
    .values({
      ...input,
      reporterId,
      authorId,
      contentText: text,
      photoUrls: photoIds.flatMap(photoId => getMediaUrl(settings, photoId) ?? []),
      createdAt: clock.getTimestamp(),
    })
    .onConflict(conflict =>
      conflict
        .columns(['targetId', 'targetType', 'reporterId'])
        .where('resolvedAt', 'is', null)
        .doUpdateSet({reason: input.reason, note: input.note}),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export interface OpenReport extends Row<'reports'> {
  authorName: string;
  authorSuspendedAt: Timestamp | null;
  /** The number of open reports, including those past the limit. */
  totalCount: number;
}

/** Oldest first. */
export function listOpenReports(database: Database, limit: number): Promise<OpenReport[]> {
  return database
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'reports.authorId')
    .selectAll('reports')
    .select(builder => [
      'users.name as authorName',
      'users.suspendedAt as authorSuspendedAt',
      builder.fn.countAll<number>().over().as('totalCount'),
    ])
    .where('resolvedAt', 'is', null)
    .orderBy('reports.createdAt')
    .orderBy('reports.id')
    .limit(limit)
    .execute();
}

/** Resolves one open report, or all those of a target, and returns their number. */
export async function resolveReports(
  database: Database,
  filter: {id: string} | ReportTarget,
  resolution: NonNullable<Row<'reports'>['resolution']>,
  resolvedAt: Timestamp,
): Promise<number> {
  const {numUpdatedRows} = await database
    .updateTable('reports')
    .set({resolution, resolvedAt})
    .where(builder => builder.and(filter))
    .where('resolvedAt', 'is', null)
    .executeTakeFirst();
  return Number(numUpdatedRows);
}
