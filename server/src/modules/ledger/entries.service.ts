import type {CustomerParams} from '@gallihaat/models/customer';
import {
  isEntryReversible,
  type CreateLedgerEntryInput,
  type LedgerEntry,
  type LedgerEntryParams,
} from '@gallihaat/models/ledger';
import type {Page, PageQuery} from '@gallihaat/models/pagination';
import {sql, type SelectQueryBuilder} from 'kysely';
import {z} from 'zod';
import type {ServiceContext} from '../../context';
import {isUniqueViolation, type Database, type Row, type Tables} from '../../database/database';
import {ApiError} from '../../http/apiError';
import {assertSameRequest, hashRequest} from '../../http/idempotency';
import {buildPage, decodeCursor} from '../../http/pagination';
import {publishBalanceEvent} from './balanceEvents.service';
import {
  assertNotArchived,
  lockCustomer,
  requireReadableCustomer,
  type CustomerRow,
} from './customerAccess.service';
import {appendLedgerEntry, buildReversal, type NewLedgerEntry} from './entryWriter.service';

export type EntryRecord = Row<'ledgerEntries'> & Pick<LedgerEntry, 'orderNumber' | 'isReversed'>;

const entryCursorSchema = z.tuple([z.int32().positive()]);

export function selectEntries(
  database: Database,
  customerId: string,
): SelectQueryBuilder<Tables, 'ledgerEntries', EntryRecord> {
  return database
    .selectFrom('ledgerEntries')
    .selectAll()
    .select([
      sql<number | null>`(SELECT number FROM orders WHERE id = order_id)`.as('orderNumber'),
      sql<boolean>`(
        SELECT id FROM ledger_entries AS reversals WHERE reversed_entry_id = ledger_entries.id
      ) IS NOT NULL`.as('isReversed'),
    ])
    .where('customerId', '=', customerId);
}

function mapEntry({storeId, buyerId}: CustomerRow, record: EntryRecord): LedgerEntry {
  return {...record, storeId, buyerId};
}

async function requireEntry(
  database: Database,
  customer: CustomerRow,
  entryId: string,
): Promise<LedgerEntry> {
  const record = await selectEntries(database, customer.id)
    .where('id', '=', entryId)
    .executeTakeFirst();
  if (!record) {
    throw new ApiError('NOT_FOUND', `Customer ${customer.id} has no entry ${entryId}`);
  }
  return mapEntry(customer, record);
}

export async function listLedgerEntries(
  database: Database,
  params: CustomerParams,
  {cursor, limit}: PageQuery,
): Promise<Page<LedgerEntry>> {
  const cursorKey = decodeCursor(cursor, entryCursorSchema);
  const customer = await requireReadableCustomer(database, params);
  // Sequence numbers have no gaps, so a page is a fixed index range.
  const lastSequenceNumber = cursorKey ? cursorKey[0] - 1 : customer.entryCount;
  const records = await selectEntries(database, customer.id)
    .where('sequenceNumber', '<=', lastSequenceNumber)
    .where('sequenceNumber', '>=', lastSequenceNumber - limit)
    .orderBy('sequenceNumber', 'desc')
    .execute();
  return buildPage(
    records,
    limit,
    record => [record.sequenceNumber],
    record => mapEntry(customer, record),
  );
}

/** Appends the entry that `buildEntry` returns, unless `request.id` was already written. */
async function appendEntryOnce(
  transaction: Database,
  customer: CustomerRow,
  request: {id: string; requestHash: string},
  buildEntry: () => Promise<NewLedgerEntry>,
): Promise<LedgerEntry> {
  const existing = await transaction
    .selectFrom('ledgerEntries')
    .select(['id', 'requestHash'])
    .where('id', '=', request.id)
    .executeTakeFirst();
  if (existing) {
    assertSameRequest(existing, request.requestHash);
    return requireEntry(transaction, customer, request.id);
  }

  assertNotArchived(customer);
  try {
    await appendLedgerEntry(transaction, customer, {...(await buildEntry()), ...request});
  } catch (error) {
    // The customer lock does not cover a concurrent use of the id for another customer.
    if (isUniqueViolation(error, 'ledger_entries_pkey')) {
      throw new ApiError('ID_CONFLICT', `id ${request.id} belongs to another customer's entry`);
    }
    throw error;
  }
  return requireEntry(transaction, customer, request.id);
}

/** The credit switch and the credit limit do not apply to the seller's own entries. */
export async function createLedgerEntry(
  {clock, database, events}: ServiceContext,
  sellerId: string,
  params: CustomerParams,
  input: CreateLedgerEntryInput,
): Promise<LedgerEntry> {
  const request = {id: input.id, requestHash: hashRequest(sellerId, [params, input])};

  const entry = await database.transaction().execute(async transaction => {
    const customer = await lockCustomer(transaction, params);
    return appendEntryOnce(transaction, customer, request, async () => ({
      ...input,
      createdAt: clock.getTimestamp(),
    }));
  });
  publishBalanceEvent(events, sellerId, entry);
  return entry;
}

export async function reverseLedgerEntry(
  {clock, database, events}: ServiceContext,
  sellerId: string,
  params: LedgerEntryParams,
  reversalId: string,
): Promise<LedgerEntry> {
  const request = {id: reversalId, requestHash: hashRequest(sellerId, params)};

  const reversal = await database.transaction().execute(async transaction => {
    const customer = await lockCustomer(transaction, params);

    return appendEntryOnce(transaction, customer, request, async () => {
      const entry = await requireEntry(transaction, customer, params.entryId);
      if (!isEntryReversible(entry)) {
        throw new ApiError(
          'ENTRY_NOT_REVERSIBLE',
          `Entry ${entry.id} has source "${entry.source}" and isReversed ${entry.isReversed}`,
        );
      }
      return buildReversal(entry, clock.getTimestamp());
    });
  });
  publishBalanceEvent(events, sellerId, reversal);
  return reversal;
}
