import type {Order, OrderEvent} from '@gallihaat/models/order';
import type {EventPublisher} from '../../realtime/eventPublisher';

/** Tells both parties that `actorId` changed `order`. Call it after commit. */
export function publishOrderEvent(
  events: EventPublisher,
  order: Pick<Order, 'id' | 'storeId' | 'buyerId' | 'state' | 'paymentStatus'>,
  {action, actorId, sellerId}: {action: OrderEvent['action']; actorId: string; sellerId: string},
): void {
  const {id: orderId, storeId, buyerId, state, paymentStatus} = order;
  events
    .selectUsers(buyerId ? [sellerId, buyerId] : [sellerId])
    .emit('order:state', {orderId, storeId, state, paymentStatus, action, actorId});
  events.selectUsers([sellerId]).emit('dashboard:tick', {storeId});
}
