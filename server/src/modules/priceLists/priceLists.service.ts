import type {Language} from '@gallihaat/models/language';
import {formatMoney} from '@gallihaat/models/money';
import type {
  FileLayout,
  ImportOptions,
  ImportResult,
  ImportRow,
  SkippedRow,
} from '@gallihaat/models/priceList';
import {mapBatches} from '../../batches';
import type {Database} from '../../database/database';
import {upsertItems} from '../items/itemImport.service';
import {applyPriceUpdates, lockCatalog, type CatalogStore} from '../items/itemWrites';
import {matchStoreItems, type MatchedRow} from './itemMatching.service';
import {parseRow, type ParsedRow} from './rowParser';
import {readSheets} from './sheetReader';
import {selectTable} from './tableSelection';

export interface PriceListUpload {
  store: CatalogStore;
  content: Buffer;
  options: ImportOptions;
  language: Language;
}

interface PriceList<ListRow> {
  layout: FileLayout;
  rows: ListRow[];
  skippedRows: SkippedRow[];
}

async function parsePriceList({content, options}: PriceListUpload): Promise<PriceList<ParsedRow>> {
  const table = selectTable(await readSheets(content), options);
  const rows = await mapBatches(table.dataRows, batch => batch.map(row => parseRow(row, table)));
  return {
    layout: table.layout,
    rows: rows.filter(row => 'priceMinor' in row),
    skippedRows: rows.filter(row => 'reason' in row),
  };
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

/** Of several rows that name one item, keeps the first and skips the others. */
async function matchPriceList(
  database: Database,
  {store, language}: PriceListUpload,
  {layout, rows, skippedRows}: PriceList<ParsedRow>,
): Promise<PriceList<MatchedRow>> {
  const rowsByItemKey = new Map<string, MatchedRow>();
  const repeatedRows: SkippedRow[] = [];
  for (const row of await matchStoreItems(database, store.id, rows, language)) {
    const firstRow = rowsByItemKey.get(row.itemKey);
    if (firstRow) {
      repeatedRows.push(describeRepeatedRow(row, firstRow));
    } else {
      rowsByItemKey.set(row.itemKey, row);
    }
  }
  return {
    layout,
    rows: [...rowsByItemKey.values()],
    skippedRows: [...skippedRows, ...repeatedRows].sort(
      (first, second) => first.rowNumber - second.rowNumber,
    ),
  };
}

/** What importing the file would do. Writes nothing. */
export async function previewPriceList(
  database: Database,
  upload: PriceListUpload,
): Promise<PriceList<ImportRow>> {
  return matchPriceList(database, upload, await parsePriceList(upload));
}

/** Saves every row of the preview in one transaction. */
export async function importPriceList(
  database: Database,
  upload: PriceListUpload,
): Promise<ImportResult> {
  const {store, language} = upload;
  const parsedList = await parsePriceList(upload);

  return database.transaction().execute(async transaction => {
    await lockCatalog(transaction, store.id);
    const {rows, skippedRows} = await matchPriceList(transaction, upload, parsedList);
    // Updating by id spares upsertItems from loading the product and row of each existing item.
    const priceUpdates = rows.flatMap(({itemId, priceMinor, currentPriceMinor}) =>
      itemId && priceMinor !== currentPriceMinor ? {id: itemId, priceMinor} : [],
    );
    await applyPriceUpdates(transaction, store.id, priceUpdates);
    const newRows = rows.filter(row => !row.itemId);
    const {createdCount} = await upsertItems(transaction, store, newRows, language);
    return {createdCount, updatedCount: rows.length - newRows.length, skippedRows};
  });
}
