import type {ThreadKey} from '@gallihaat/models/chat';
import type {Role} from '@gallihaat/models/primitives';
import type {Database} from '../../database/database';
import {ApiError} from '../../http/apiError';

/** One of the two users of a thread. */
export interface Participant extends ThreadKey {
  threadId: string;
  sellerId: string;
  storeName: string;
  customerName: string;
  userId: string;
  role: Role;
  peerId: string;
  peerRole: Role;
}

/** To everyone but its participants, and once its store is hidden, a thread does not exist. */
export async function requireParticipant(
  database: Database,
  threadId: string,
  userId: string,
): Promise<Participant> {
  const thread = await database
    .selectFrom('threads')
    .innerJoin('stores', 'stores.id', 'threads.storeId')
    .innerJoin('customers', 'customers.id', 'threads.customerId')
    .select([
      'threads.storeId',
      'threads.buyerId',
      'stores.ownerId as sellerId',
      'stores.name as storeName',
      'customers.name as customerName',
    ])
    .where('threads.id', '=', threadId)
    .where('stores.hiddenAt', 'is', null)
    .where(({or}) => or({'threads.buyerId': userId, 'stores.ownerId': userId}))
    .$narrowType<{sellerId: string}>()
    .executeTakeFirst();
  if (!thread) {
    throw new ApiError('NOT_FOUND', `User ${userId} is not a participant of thread ${threadId}`);
  }

  return userId === thread.buyerId
    ? {...thread, threadId, userId, role: 'buyer', peerId: thread.sellerId, peerRole: 'seller'}
    : {...thread, threadId, userId, role: 'seller', peerId: thread.buyerId, peerRole: 'buyer'};
}

/** Account deletion locks the user and then cascades to chat rows, so chat locks in that order. */
export async function lockUsers(transaction: Database, userIds: string[]): Promise<void> {
  const users = await transaction
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .forKeyShare()
    .execute();
  if (users.length < userIds.length) {
    throw new ApiError('NOT_FOUND', `One of users ${userIds.join(', ')} is deleted`);
  }
}
