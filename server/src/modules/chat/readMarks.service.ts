import {sql} from 'kysely';
import type {ServiceContext} from '../../context';
import type {Database} from '../../database/database';
import {lockParticipants, requireParticipant} from './participants.service';

export async function recountUnreadMessages(database: Database, threadId: string): Promise<void> {
  await sql`
    UPDATE threads SET
      buyer_unread_count = (
        SELECT count(*) FROM messages
        WHERE thread_id = threads.id
          AND sequence_number > buyer_read_sequence_number AND sender_id <> buyer_id
      ),
      seller_unread_count = (
        SELECT count(*) FROM messages
        WHERE thread_id = threads.id
          AND sequence_number > seller_read_sequence_number AND sender_id = buyer_id
      )
    WHERE id = ${threadId}
  `.execute(database);
}

/** Moves the user's read mark to `sequenceNumber`: never back, and never past the last message. */
export async function markThreadRead(
  {database, events}: ServiceContext,
  userId: string,
  threadId: string,
  sequenceNumber: number,
): Promise<void> {
  const {role, peerId, storeId, buyerId} = await requireParticipant(database, threadId, userId);
  const markColumn = `${role}ReadSequenceNumber` as const;
  const newMark = sql<number>`least(${sequenceNumber}, last_sequence_number)`;

  const updatedThread = await database.transaction().execute(async transaction => {
    await lockParticipants(transaction, {storeId, buyerId});
    const thread = await transaction
      .updateTable('threads')
      .set(markColumn, newMark)
      .where('id', '=', threadId)
      .where(markColumn, '<', newMark)
      .returningAll()
      .executeTakeFirst();
    // A separate statement, whose snapshot has the messages committed while it awaited the lock.
    if (thread) {
      await recountUnreadMessages(transaction, threadId);
    }
    return thread;
  });

  if (updatedThread) {
    events
      .selectUsers([peerId])
      .emit('thread:read', {storeId, buyerId, sequenceNumber: updatedThread[markColumn]});
  }
}
