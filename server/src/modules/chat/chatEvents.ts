import type {Message} from '@gallihaat/models/chat';
import type {EventPublisher} from '../../realtime/eventPublisher';
import type {Participant} from './participants.service';

/** Sends `message` to both participants of the thread in which `actor` created or changed it. */
export function publishChatEvent(
  events: EventPublisher,
  eventName: 'message:new' | 'proposal:update',
  message: Message,
  actor: Participant,
): void {
  const {storeId, buyerId, userId, peerId, displayName} = actor;
  events
    .selectUsers([userId, peerId])
    .emit(eventName, message, {storeId, buyerId, actorId: userId, actorName: displayName});
}
