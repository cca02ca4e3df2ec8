import type {Customer} from '@gallihaat/models/customer';
import type {EventPublisher} from '../../realtime/eventPublisher';

/** Tells the buyer and the seller's other phones that a balance changed. Call it after commit. */
export function publishBalanceEvent(
  events: EventPublisher,
  sellerId: string,
  {storeId, buyerId}: Pick<Customer, 'storeId' | 'buyerId'>,
): void {
  events.selectUsers(buyerId ? [sellerId, buyerId] : [sellerId]).emit('balance:update', {storeId});
}
