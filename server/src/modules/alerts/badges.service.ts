import type {BadgeCounts} from '@gallihaat/models/badges';
import type {Database} from '../../database/database';
import {buildAdminId} from '../groups/groupAccess.service';

export async function getBadgeCounts(database: Database, userId: string): Promise<BadgeCounts> {
  const rowCount = database.fn.countAll<number>().as('rowCount');
  const orders = database
    .selectFrom('orders')
    .innerJoin('stores', 'stores.id', 'orders.storeId')
    .where('stores.hiddenAt', 'is', null)
    .select(rowCount);
  const threads = database
    .selectFrom('threads')
    .innerJoin('stores', 'stores.id', 'threads.storeId')
    .where('stores.hiddenAt', 'is', null)
    .select(rowCount);
  const ownStoreId = database.selectFrom('stores').select('id').where('ownerId', '=', userId);
  const joinRequests = database
    .selectFrom('groupMembers as membership')
    .innerJoin('groupJoinRequests', 'groupJoinRequests.groupId', 'membership.groupId')
    .where('membership.userId', '=', userId)
    .where(buildAdminId('membership.groupId'), '=', userId)
    .select(rowCount);

  const counts = await database
    .selectNoFrom([
      orders.where('buyerId', '=', userId).where('state', '=', 'priced').as('buyerOrders'),
      orders.where('storeId', '=', ownStoreId).where('state', '=', 'placed').as('sellerOrders'),
      threads.where('buyerId', '=', userId).where('buyerUnreadCount', '>', 0).as('buyerThreads'),
      threads
        .where('storeId', '=', ownStoreId)
        .where('sellerUnreadCount', '>', 0)
        .as('sellerThreads'),
      joinRequests.as('joinRequests'),
    ])
    .executeTakeFirstOrThrow();

  return {
    buyer: {
      waitingOrderCount: counts.buyerOrders ?? 0,
      unreadThreadCount: counts.buyerThreads ?? 0,
    },
    seller: {
      waitingOrderCount: counts.sellerOrders ?? 0,
      unreadThreadCount: counts.sellerThreads ?? 0,
    },
    joinRequestCount: counts.joinRequests ?? 0,
  };
}
