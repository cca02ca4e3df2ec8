import {sequenceNumberSchema, type Message} from '@gallihaat/models/chat';
import type {Page, PageQuery} from '@gallihaat/models/pagination';
import {z} from 'zod';
import type {ServiceContext} from '../../context';
import type {Database} from '../../database/database';
import {buildPage, decodeCursor} from '../../http/pagination';
import {
  mapMessage,
  requireMessageRecord,
  selectMessageRecords,
  type MessageRecord,
} from './messageRecords';
import {requireParticipant} from './participants.service';
import {recountUnreadMessages} from './readMarks.service';

const messageCursorSchema = z.tuple([sequenceNumberSchema]);

export async function listMessages(
  context: ServiceContext,
  userId: string,
  threadId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<Message>> {
  await requireParticipant(context.database, threadId, userId);
  const cursorKey = decodeCursor(cursor, messageCursorSchema);

  let query = selectMessageRecords(context.database)
    .where('threadId', '=', threadId)
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1);
  if (cursorKey) {
    query = query.where('sequenceNumber', '<', cursorKey[0]);
  }
  return buildPage(
    await query.execute(),
    limit,
    record => [record.sequenceNumber],
    record => mapMessage(context, record),
  );
}

export async function requireReadableMessage(
  database: Database,
  messageId: string,
  userId: string,
): Promise<MessageRecord> {
  const record = await requireMessageRecord(database, messageId);
  await requireParticipant(database, record.threadId, userId);
  return record;
}

/** Removes a reported message. Does nothing when `messageId` is unknown. */
export async function deleteMessage(database: Database, messageId: string): Promise<void> {
  const message = await database
    .deleteFrom('messages')
    .where('id', '=', messageId)
    .returning('threadId')
    .executeTakeFirst();
  if (message) {
    await recountUnreadMessages(database, message.threadId);
  }
}
