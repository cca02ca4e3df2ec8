import type {Language} from '@gallihaat/models/language';
import {formatMoney} from '@gallihaat/models/money';
import type {
  ImportOptions,
  ImportPreview,
  ImportResult,
  ImportRow,
  SkippedRow,
} from '@gallihaat/models/priceList';
import type {Database} from '../../database/database';
import {upsertItems} from '../items/itemImport.service';
import type {CatalogStore} from '../items/itemWrites';
import {matchStoreItems} from './itemMatching.service';
import {parseRow, type ParsedRow} from './rowParser';
import {readSheets} from './sheetReader';
import {selectTable} from './tableSelection';

// Bounds the time for which parsing and matching hold the event loop.
const BATCH_SIZE = 500;

export interface PriceListUpload {
  store: CatalogStore;
  content: Buffer;
  options: ImportOptions;
  language: Language;
}

function describeRepeatedRow(row: ImportRow, firstRow: ImportRow): SkippedRow {
  return {
    rowNumber: row.rowNumber,
    reason: row.priceMinor === firstRow.priceMinor ? 'repeated_item' : 'conflicting_price',
    name: row.name,
    value: formatMoney(row.priceMinor),
    firstRow,
  };
}

/** What importing the file would do. Of several rows that name one item, the first applies. */
export async function previewPriceList(
  database: Database,
  {store, content, options, language}: PriceListUpload,
): Promise<ImportPreview> {
  const table = selectTable(await readSheets(content), options);
  const rowsByItemKey = new Map<string, ImportRow>();
  const skippedRows: SkippedRow[] = [];

  for (let startIndex = 0; startIndex < table.dataRows.length; startIndex += BATCH_SIZE) {
    const results = table.dataRows
      .slice(startIndex, startIndex + BATCH_SIZE)
      .map(row => parseRow(row, table));
    skippedRows.push(...results.filter(result => 'reason' in result));
    const parsedRows = results.filter((result): result is ParsedRow => !('reason' in result));
    for (const {itemKey, row} of await matchStoreItems(database, store.id, parsedRows, language)) {
      const firstRow = rowsByItemKey.get(itemKey);
      if (firstRow) {
        skippedRows.push(describeRepeatedRow(row, firstRow));
      } else {
        rowsByItemKey.set(itemKey, row);
      }
    }
  }

  return {
    layout: table.layout,
    rows: [...rowsByItemKey.values()],
    skippedRows: skippedRows.sort((first, second) => first.rowNumber - second.rowNumber),
  };
}

/** Saves every row of the preview in one transaction. */
export async function importPriceList(
  database: Database,
  upload: PriceListUpload,
): Promise<ImportResult> {
  const {rows, skippedRows} = await previewPriceList(database, upload);
  const {createdCount, updatedCount} = await database
    .transaction()
    .execute(transaction => upsertItems(transaction, upload.store, rows, upload.language));
  return {createdCount, updatedCount, skippedRows};
}
