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
  const {storeId, buyerId, sellerId, storeName, customerName} = actor;
  const origin = {storeId, buyerId, actorId: actor.userId};
  // The seller can edit customerName, and the buyer must not see that note.
  events.selectUsers([sellerId]).emit(eventName, message, {...origin, peerName: customerName});
  events.selectUsers([buyerId]).emit(eventName, message, {...origin, peerName: storeName});
}
