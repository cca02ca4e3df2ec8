import type {Language} from '@gallihaat/models/language';
import type {Timestamp} from '@gallihaat/models/primitives';
import {sql} from 'kysely';
import type {ServiceContext} from '../../context';
import type {Database} from '../../database/database';
import {ApiError} from '../../http/apiError';
import type {Caller} from '../../http/httpApp';
import {deleteStoreThreads} from '../chat/threads.service';
import {leaveAllGroups} from '../groups/members.service';
import {deleteStoreItems} from '../items/items.service';
import {archiveStoreCustomers, detachBuyerCustomers} from '../ledger/customerLifecycle.service';
import {deleteOwnerlessMedia} from '../media/mediaCleanup.service';
import {anonymizeBuyerOrders} from '../orders/orderAnonymization.service';
import {deleteStorePosts} from '../posts/postDeletion.service';
import {requireOwnedStore} from '../stores/storeAccess.service';
import {markStoreDeleted} from '../stores/stores.service';
import {deleteUser, getUser} from '../users/users.service';
import {listBlockingOrders, type DeletionScope} from './deletionPreview.service';

// Two deletions can reach the same customers, threads and comments in opposite orders.
async function waitForOtherDeletions(transaction: Database): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtext('deletion'))`.execute(transaction);
}

// Other writes begin with a key-share lock on these rows, so none of them runs after this.
async function lockRow(
  transaction: Database,
  table: 'users' | 'stores',
  id: string,
): Promise<void> {
  await transaction.selectFrom(table).select('id').where('id', '=', id).forUpdate().execute();
}

async function assertNoBlockingOrders(
  context: Pick<ServiceContext, 'database' | 'settings'>,
  scope: DeletionScope,
  language: Language,
): Promise<void> {
  const blockingOrders = await listBlockingOrders(context, scope, language);
  if (blockingOrders.length > 0) {
    throw new ApiError('DELETION_BLOCKED', `${blockingOrders.length} orders are unsettled`, {
      details: {orderIds: blockingOrders.map(order => order.id)},
    });
  }
}

/** The caller holds the lock on the store. Orders that are still unsettled become read-only. */
export async function deleteStoreData(
  transaction: Database,
  storeId: string,
  timestamp: Timestamp,
): Promise<void> {
  await markStoreDeleted(transaction, storeId, timestamp);
  await archiveStoreCustomers(transaction, storeId, timestamp);
  await deleteStoreThreads(transaction, storeId);
  await deleteStorePosts(transaction, storeId, timestamp);
  await deleteStoreItems(transaction, storeId);
}

export async function deleteStore(
  {clock, database, settings}: ServiceContext,
  {userId, language}: Caller,
  storeId: string,
): Promise<void> {
  await requireOwnedStore(database, storeId, userId);
  await database.transaction().execute(async transaction => {
    await waitForOtherDeletions(transaction);
    await lockRow(transaction, 'stores', storeId);
    await assertNoBlockingOrders(
      {database: transaction, settings},
      {buyerId: null, storeId},
      language,
    );
    await deleteStoreData(transaction, storeId, clock.getTimestamp());
  });
}

export async function deleteAccount(
  context: ServiceContext,
  {userId, language}: Caller,
): Promise<void> {
  const {clock, database, settings} = context;
  await database.transaction().execute(async transaction => {
    await waitForOtherDeletions(transaction);
    await lockRow(transaction, 'users', userId);
    const {storeId} = await getUser(transaction, userId);
    if (storeId) {
      await lockRow(transaction, 'stores', storeId);
    }
    await assertNoBlockingOrders(
      {database: transaction, settings},
      {buyerId: userId, storeId},
      language,
    );

    await leaveAllGroups(transaction, userId, clock.getTimestamp());
    await anonymizeBuyerOrders(transaction, userId);
    await detachBuyerCustomers(transaction, userId, clock.getTimestamp());
    if (storeId) {
      await deleteStoreData(transaction, storeId, clock.getTimestamp());
    }
    await deleteUser(transaction, userId);
  });

  context.events.disconnectUser(userId);
  // The account is already gone, so a storage failure is left to the clean-up job.
  await deleteOwnerlessMedia(context).catch((error: Error) =>
    context.logger.error({stack: error.stack}, `Deleting the media of user ${userId} failed`),
  );
}
