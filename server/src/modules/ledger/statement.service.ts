import {getEndOfDay, getStartOfDay} from '@gallihaat/models/calendar';
import {MAX_STATEMENT_ENTRY_COUNT, type StatementQuery} from '@gallihaat/models/ledger';
import type {Timestamp} from '@gallihaat/models/primitives';
import type {ServiceContext} from '../../context';
import {ApiError} from '../../http/apiError';
import type {VisibleStore} from '../stores/storeAccess.service';
import {requireReadableCustomer} from './customerAccess.service';
import {selectEntries, type EntryRecord} from './entries.service';

export interface Statement {
  storeName: string;
  customerName: string;
  customerPhone: string | null;
  startsAt: Timestamp;
  endsAt: Timestamp;
  createdAt: Timestamp;
  openingBalanceMinor: number;
  increaseMinor: number;
  decreaseMinor: number;
  closingBalanceMinor: number;
  /** Oldest first. */
  entries: EntryRecord[];
}

function sumAmounts(entries: EntryRecord[], direction: EntryRecord['direction']): number {
  return entries
    .filter(entry => entry.direction === direction)
    .reduce((sum, entry) => sum + entry.amountMinor, 0);
}

export async function getStatement(
  {clock, database}: ServiceContext,
  store: VisibleStore,
  customerId: string,
  {startDate, endDate, includeNotes}: StatementQuery,
): Promise<Statement> {
  const customer = await requireReadableCustomer(database, {storeId: store.id, customerId});
  const startsAt = getStartOfDay(startDate);
  const endsAt = getEndOfDay(endDate);

  const entries = await selectEntries(database, customerId)
    .where('createdAt', '>=', startsAt)
    .where('createdAt', '<=', endsAt)
    .orderBy('sequenceNumber')
    .limit(MAX_STATEMENT_ENTRY_COUNT + 1)
    .execute();
  if (entries.length > MAX_STATEMENT_ENTRY_COUNT) {
    throw new ApiError(
      'STATEMENT_TOO_LONG',
      `Range ${startDate} to ${endDate} exceeds ${MAX_STATEMENT_ENTRY_COUNT} entries`,
      {values: {limit: MAX_STATEMENT_ENTRY_COUNT.toLocaleString('en-IN')}},
    );
  }
  const precedingEntry = await database
    .selectFrom('ledgerEntries')
    .select('runningBalanceMinor')
    .where('customerId', '=', customerId)
    .where('createdAt', '<', startsAt)
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  const openingBalanceMinor = precedingEntry?.runningBalanceMinor ?? 0;

  return {
    storeName: store.name,
    customerName: customer.name,
    customerPhone: customer.phone,
    startsAt,
    endsAt,
    createdAt: clock.getTimestamp(),
    openingBalanceMinor,
    increaseMinor: sumAmounts(entries, 'increase'),
    decreaseMinor: sumAmounts(entries, 'decrease'),
    closingBalanceMinor: entries.at(-1)?.runningBalanceMinor ?? openingBalanceMinor,
    entries: includeNotes ? entries : entries.map(entry => ({...entry, note: ''})),
  };
}
