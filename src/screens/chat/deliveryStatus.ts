import type {Message} from '@gallihaat/models/chat';
import type {Timestamp} from '@gallihaat/models/primitives';
import type {OutboxEntry} from '../../features/outboxSlice';

/** A message that the server has stored, or one that is still in the outbox. */
export type DisplayedMessage = Message | OutboxEntry;

export type DeliveryStatus = 'queued' | 'failed' | 'sent' | 'read';

export function isOutboxEntry(message: DisplayedMessage): message is OutboxEntry {
  return 'queuedAt' in message;
}

export function getMessageTime(message: DisplayedMessage): Timestamp {
  return isOutboxEntry(message) ? message.queuedAt : message.sentAt;
}

/** Null for a message that `userId` received. */
export function getDeliveryStatus(
  message: DisplayedMessage,
  userId: string,
  peerReadSequenceNumber: number,
): DeliveryStatus | null {
  if (isOutboxEntry(message)) {
    return message.failure ? 'failed' : 'queued';
  }
  if (message.senderId !== userId) {
    return null;
  }
  return message.sequenceNumber <= peerReadSequenceNumber ? 'read' : 'sent';
}
