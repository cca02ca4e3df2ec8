import type {ThreadKey} from '@gallihaat/models/chat';
import type {Role} from '@gallihaat/models/primitives';
import type {Database} from '../../database/database';
import {prepareQuery, type Operands} from '../../database/preparedQuery';
import {ApiError} from '../../http/apiError';
import {lockStoreAgainstDeletion} from '../stores/storeLock';
import {lockUserAgainstDeletion} from '../users/userLock';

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

const findReadableThreads = prepareQuery(
  (database, {threadId, userId}: Operands<{threadId: string; userId: string}>) =>
    database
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
      .$narrowType<{sellerId: string}>(),
);

/** To everyone but its participants, and once its store is hidden, a thread does not exist. */
export async function requireParticipant(
  database: Database,
  threadId: string,
  userId: string,
): Promise<Participant> {
  const [thread] = await findReadableThreads(database, {threadId, userId});
  if (!thread) {
    throw new ApiError('NOT_FOUND', `User ${userId} is not a participant of thread ${threadId}`);
  }

  return userId === thread.buyerId
    ? {...thread, threadId, userId, role: 'buyer', peerId: thread.sellerId, peerRole: 'seller'}
    : {...thread, threadId, userId, role: 'seller', peerId: thread.buyerId, peerRole: 'buyer'};
}

/**
 * Deleting an account or a store locks its row and then removes chat rows. A chat transaction takes
 * these locks first, so that the two cannot deadlock.
 */
export async function lockParticipants(
  transaction: Database,
  {storeId, buyerId}: ThreadKey,
): Promise<void> {
  await lockUserAgainstDeletion(transaction, buyerId);
  await lockStoreAgainstDeletion(transaction, storeId);
}
