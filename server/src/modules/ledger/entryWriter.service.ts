import {buildBalanceChange, getSignedAmount, type LedgerEntry} from '@gallihaat/models/ledger';
import type {Timestamp} from '@gallihaat/models/primitives';
import {sql, type Insertable, type RawBuilder} from 'kysely';
import type {Database, Tables} from '../../database/database';
import type {CustomerRow} from './customerAccess.service';

export type NewLedgerEntry = Omit<
  Insertable<Tables['ledgerEntries']>,
  'customerId' | 'sequenceNumber' | 'runningBalanceMinor'
>;

/**
 * Payments cover the oldest credit first, so the balance consists of the newest increases.
 * The scan stops at the one that completes it. An entry and its reversal are both skipped.
 */
function selectOldestUnpaidTime(customerId: string, balanceMinor: number): RawBuilder<Timestamp> {
  return sql`(
    SELECT due_since FROM (
      SELECT
        sum(amount_minor) OVER newest_first AS covered_minor,
        min(coalesce(merged_due_since, created_at)) OVER newest_first AS due_since
      FROM ledger_entries AS entries
      WHERE customer_id = ${customerId} AND direction = 'increase' AND source <> 'reversal'
        AND NOT EXISTS (SELECT FROM ledger_entries WHERE reversed_entry_id = entries.id)
      WINDOW newest_first AS (ORDER BY sequence_number DESC)
      ORDER BY sequence_number DESC
    ) AS increases
    WHERE covered_minor >= ${balanceMinor}
    LIMIT 1
  )`;
}

function buildDueSince(
  customerId: string,
  entry: NewLedgerEntry,
  balanceMinor: number,
): RawBuilder<Timestamp> | null {
  if (balanceMinor <= 0) {
    return null;
  }
  if (entry.type === 'credit') {
    return sql`coalesce(due_since, ${entry.createdAt})`;
  }
  return selectOldestUnpaidTime(customerId, balanceMinor);
}

/** The only writer of entries and balances. `customer` must have been read under its row lock. */
export async function appendLedgerEntry(
  transaction: Database,
  customer: CustomerRow,
  entry: NewLedgerEntry,
): Promise<void> {
  const balanceMinor = customer.balanceMinor + getSignedAmount(entry);
  const entryCount = customer.entryCount + 1;
  // A request that waited for the lock can carry an earlier time than the preceding entry.
  // Statements select by time, so time order must equal sequence order.
  const isOutOfOrder = customer.entryCount > 0 && entry.createdAt < customer.lastActivityAt;
  const createdAt = isOutOfOrder ? customer.lastActivityAt : entry.createdAt;

  await transaction
    .insertInto('ledgerEntries')
    .values({
      ...entry,
      customerId: customer.id,
      sequenceNumber: entryCount,
      runningBalanceMinor: balanceMinor,
      createdAt,
    })
    .execute();
  await transaction
    .updateTable('customers')
    .set({
      balanceMinor,
      entryCount,
      dueSince: buildDueSince(customer.id, entry, balanceMinor),
      lastActivityAt: createdAt,
    })
    .where('id', '=', customer.id)
    .execute();
}

export function buildReversal(
  entry: Pick<LedgerEntry, 'id' | 'direction' | 'amountMinor' | 'orderId'>,
  createdAt: Timestamp,
): NewLedgerEntry {
  return {
    type: 'adjustment',
    source: 'reversal',
    ...buildBalanceChange(-getSignedAmount(entry)),
    orderId: entry.orderId,
    reversedEntryId: entry.id,
    createdAt,
  };
}
