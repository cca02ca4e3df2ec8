import type {Customer, CustomerParams} from '@gallihaat/models/customer';
import {buildBalanceChange} from '@gallihaat/models/ledger';
import type {Timestamp} from '@gallihaat/models/primitives';
import type {ServiceContext} from '../../context';
import type {Database} from '../../database/database';
import {ApiError} from '../../http/apiError';
import {publishBalanceEvent} from './balanceEvents.service';
import {
  assertNotArchived,
  lockCustomer,
  requireCustomer,
  requireReadableCustomer,
  type CustomerRow,
} from './customerAccess.service';
import {getCustomer} from './customerList.service';
import {appendLedgerEntry} from './entryWriter.service';

interface CustomerMerge {
  source: CustomerRow;
  target: CustomerRow;
  createdAt: Timestamp;
}

async function transferBalance(
  transaction: Database,
  {source, target, createdAt}: CustomerMerge,
): Promise<void> {
  const adjustment = {type: 'adjustment', source: 'merge', createdAt} as const;
  await appendLedgerEntry(transaction, source, {
    ...adjustment,
    ...buildBalanceChange(-source.balanceMinor),
  });
  await appendLedgerEntry(transaction, target, {
    ...adjustment,
    ...buildBalanceChange(source.balanceMinor),
    mergedDueSince: source.dueSince,
  });
}

async function applyMerge(transaction: Database, merge: CustomerMerge): Promise<void> {
  const {source, target, createdAt} = merge;
  assertNotArchived(source);
  if (source.buyerId || source.id === target.id) {
    throw new ApiError('INVALID_MERGE', `Source ${source.id} is registered or is the target`);
  }
  if (source.balanceMinor !== 0) {
    await transferBalance(transaction, merge);
  }

  const customers = transaction.updateTable('customers');
  await customers
    .set({archivedAt: createdAt, mergedIntoCustomerId: target.id})
    .where('id', '=', source.id)
    .execute();
  await customers
    .set({mergedIntoCustomerId: target.id})
    .where('mergedIntoCustomerId', '=', source.id)
    .execute();
  if (!target.buyerId && !target.phone) {
    await customers.set({phone: source.phone}).where('id', '=', target.id).execute();
  }
}

/**
 * Moves an unregistered customer's balance to the customer in `params`, and archives the source.
 * A repeat of a committed merge changes nothing.
 */
export async function mergeCustomers(
  {clock, database, events}: ServiceContext,
  sellerId: string,
  params: CustomerParams,
  sourceCustomerId: string,
): Promise<Customer> {
  const {storeId} = params;

  const customer = await database.transaction().execute(async transaction => {
    // Locking in id order keeps two opposite merges from deadlocking.
    for (const customerId of [params.customerId, sourceCustomerId].sort()) {
      await lockCustomer(transaction, {storeId, customerId});
    }
    const target = await requireCustomer(transaction, params);
    const source = await requireReadableCustomer(transaction, {
      storeId,
      customerId: sourceCustomerId,
    });
    if (source.mergedIntoCustomerId !== target.id) {
      await applyMerge(transaction, {source, target, createdAt: clock.getTimestamp()});
    }
    return getCustomer(transaction, params);
  });
  publishBalanceEvent(events, sellerId, customer);
  return customer;
}
