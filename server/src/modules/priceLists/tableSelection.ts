import {MAX_IMPORT_ROW_COUNT} from '@gallihaat/models/limits';
import {
  getColumnLetter,
  type ColumnMapping,
  type FileLayout,
  type ImportOptions,
} from '@gallihaat/models/priceList';
import {ApiError} from '../../http/apiError';
import type {Sheet, SheetRow} from './sheetReader';
import {detectTable, type DetectedTable} from './tableDetection';
import {splitUnitSuffix} from './unitCell';

const MAX_SEARCHED_SHEET_COUNT = 20;

export interface PriceTable {
  layout: FileLayout;
  columnMapping: ColumnMapping;
  /** The unit in a price header such as "Rate per kg", or an empty string. */
  headerUnitText: string;
  dataRows: SheetRow[];
}

/** The first sheet that looks like a price list, or else the first sheet. */
function findDefaultSheetIndex(sheets: Sheet[]): number {
  const sheetIndex = sheets.slice(0, MAX_SEARCHED_SHEET_COUNT).findIndex(sheet => {
    const {candidates, dataRows} = detectTable(sheet);
    return candidates.name.length > 0 && candidates.price.length > 0 && dataRows.length > 0;
  });
  return Math.max(sheetIndex, 0);
}

function listColumns({headers, dataRows}: DetectedTable): FileLayout['columns'] {
  const columnCount = Math.max(headers.length, ...dataRows.map(row => row.cells.length));
  return Array.from({length: columnCount}, (_, index) => ({
    index,
    header: headers[index] ?? '',
    sample: dataRows.find(row => row.cells[index])?.cells[index] ?? '',
  })).filter(column => column.header || column.sample);
}

function requireDetectedMapping(
  {candidates, headers, isNameUncertain}: DetectedTable,
  details: FileLayout,
): ColumnMapping {
  const tiedIndexes = [candidates.price, candidates.name].find(indexes => indexes.length > 1);
  if (tiedIndexes) {
    const labels = tiedIndexes.map(index => `${getColumnLetter(index)} (${headers[index]})`);
    throw new ApiError('IMPORT_COLUMNS_AMBIGUOUS', `Columns ${tiedIndexes} have the same rank`, {
      details,
      values: {columns: labels.join(', ')},
    });
  }
  if (isNameUncertain) {
    throw new ApiError(
      'IMPORT_NAME_COLUMN_UNCERTAIN',
      `Column ${candidates.name} is a description`,
      {details},
    );
  }
  const {name, price, unit} = details.columnMapping;
  if (name === undefined) {
    throw new ApiError('IMPORT_NAME_COLUMN_MISSING', 'No header is an item name', {details});
  }
  if (price === undefined) {
    throw new ApiError('IMPORT_PRICE_COLUMN_MISSING', 'No header is a selling price', {details});
  }
  return {name, price, unit};
}

function assertColumnsExist(columnMapping: ColumnMapping, details: FileLayout): void {
  for (const index of Object.values(columnMapping)) {
    if (typeof index === 'number' && !details.columns.some(column => column.index === index)) {
      throw new ApiError('IMPORT_COLUMN_EMPTY', `Column ${index} has no cell`, {
        details,
        values: {column: getColumnLetter(index)},
      });
    }
  }
}

/** Applies `options` to `sheets`, detecting the sheet and the columns where they are absent. */
export function selectTable(sheets: Sheet[], options: ImportOptions): PriceTable {
  const sheetIndex = options.sheetIndex ?? findDefaultSheetIndex(sheets);
  const sheet = sheets[sheetIndex];
  if (!sheet) {
    throw new ApiError('IMPORT_FILE_EMPTY', `File has no rows at sheetIndex ${sheetIndex}`);
  }
  const table = detectTable(sheet);
  const {candidates, headers, dataRows} = table;
  const detectedLayout: FileLayout = {
    sheetNames: sheets.map(({name}) => name),
    sheetIndex,
    columns: listColumns(table),
    columnMapping: {
      name: table.isNameUncertain ? undefined : candidates.name[0],
      price: candidates.price.length === 1 ? candidates.price[0] : undefined,
      unit: candidates.unit[0],
    },
  };
  if (dataRows.length > MAX_IMPORT_ROW_COUNT) {
    throw new ApiError('IMPORT_TOO_MANY_ROWS', `Sheet exceeds ${MAX_IMPORT_ROW_COUNT} rows`, {
      details: detectedLayout,
    });
  }

  const columnMapping = options.columnMapping ?? requireDetectedMapping(table, detectedLayout);
  assertColumnsExist(columnMapping, detectedLayout);
  // A printed report repeats its header on each page.
  const isRepeatedHeader = ({cells}: SheetRow): boolean =>
    cells.length === headers.length && cells.every((cell, index) => cell === headers[index]);
  return {
    layout: {...detectedLayout, columnMapping},
    columnMapping,
    headerUnitText: splitUnitSuffix(headers[columnMapping.price] ?? '').unitText,
    dataRows: dataRows.filter(row => !isRepeatedHeader(row)),
  };
}
