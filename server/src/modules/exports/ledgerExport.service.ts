import type {Language} from '@gallihaat/models/language';
import {getEntryKind} from '@gallihaat/models/ledger';
import {NIL_UUID} from '@gallihaat/models/primitives';
import {sql} from 'kysely';
import type {Readable} from 'node:stream';
import type {Database, Row} from '../../database/database';
import {getTranslator} from '../../locales/translator';
import {convertToRupees, formatPhoneCell, formatTimeCell} from './cellFormats';
import {createCsvStream, EXPORT_BATCH_SIZE} from './csvStream';

interface EntryRow extends Row<'ledgerEntries'> {
  customerName: string;
  customerPhone: string | null;
  orderNumber: number | null;
}

async function readEntryBatch(
  database: Database,
  storeId: string,
  lastEntry: Pick<EntryRow, 'customerId' | 'sequenceNumber'>,
): Promise<EntryRow[]> {
  // The lateral join bounds each customer's index scan, whatever the size of the ledger.
  const {rows} = await sql<EntryRow>`
    SELECT entries.*, customers.name AS customer_name, customers.phone AS customer_phone,
      (SELECT number FROM orders WHERE id = entries.order_id) AS order_number
    FROM customers, LATERAL (
      SELECT * FROM ledger_entries
      WHERE customer_id = customers.id AND sequence_number >
        CASE customers.id WHEN ${lastEntry.customerId} THEN ${lastEntry.sequenceNumber} ELSE 0 END
      ORDER BY sequence_number
      LIMIT ${EXPORT_BATCH_SIZE}
    ) AS entries
    WHERE customers.store_id = ${storeId} AND customers.id >= ${lastEntry.customerId}
    ORDER BY customers.id, entries.sequence_number
    LIMIT ${EXPORT_BATCH_SIZE}
  `.execute(database);
  return rows;
}

/** Every entry, grouped by customer and oldest first. Merged customers' entries are included. */
export function exportLedger(
  database: Database,
  storeId: string,
  language: Language,
): Promise<Readable> {
  const t = getTranslator(language, 'exports');
  const kindLabels = getTranslator(language, 'ledger')('entryKinds', {returnObjects: true});
  const deletedUserName = getTranslator(language, 'terms')('deletedUser');

  return createCsvStream<EntryRow>({
    readBatch: lastEntry =>
      readEntryBatch(database, storeId, lastEntry ?? {customerId: NIL_UUID, sequenceNumber: 0}),
    columns: {
      [t('columns.customer')]: entry => entry.customerName || deletedUserName,
      [t('columns.phone')]: entry => formatPhoneCell(entry.customerPhone),
      [t('columns.date')]: entry => formatTimeCell(entry.createdAt),
      [t('columns.entryKind')]: entry => kindLabels[getEntryKind(entry)],
      [t('columns.increase')]: entry =>
        entry.direction === 'increase' ? convertToRupees(entry.amountMinor) : null,
      [t('columns.decrease')]: entry =>
        entry.direction === 'decrease' ? convertToRupees(entry.amountMinor) : null,
      [t('columns.balance')]: entry => convertToRupees(entry.runningBalanceMinor),
      [t('columns.orderNumber')]: entry => entry.orderNumber,
      [t('columns.note')]: entry => entry.note,
    },
  });
}
