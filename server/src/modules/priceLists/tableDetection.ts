import {isDescriptionHeader, rankHeader, type ColumnRole} from './headers';
import {parsePriceCell} from './priceCell';
import {HEADER_SEARCH_ROW_COUNT, type Sheet, type SheetRow} from './sheetReader';

const SAMPLE_ROW_COUNT = 100;
const WORD = /(?:^| )[\p{L}\p{M}]{2,}(?: |$)/u;

export interface DetectedTable {
  /** Empty when the sheet has no recognizable header row. */
  headers: string[];
  dataRows: SheetRow[];
  /** The indexes of the best columns for each role. More than one is a tie. */
  candidates: Record<ColumnRole, number[]>;
  /** True when the best name candidate is a description column that may not hold the names. */
  isNameUncertain: boolean;
}

function isPrice(cell: string): boolean {
  return 'priceMinor' in parsePriceCell(cell);
}

function hasHeader({cells}: SheetRow, role: ColumnRole): boolean {
  return cells.some(cell => rankHeader(cell, role) >= 0);
}

/** The first row with both a name and a price header, or else with one of them. -1 if none. */
function findHeaderIndex(rows: SheetRow[]): number {
  const leadingRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const index = leadingRows.findIndex(row => hasHeader(row, 'name') && hasHeader(row, 'price'));
  if (index >= 0) {
    return index;
  }
  return leadingRows.findIndex(
    row =>
      row.cells.filter(Boolean).length > 1 &&
      !row.cells.some(isPrice) &&
      (hasHeader(row, 'name') || hasHeader(row, 'price')),
  );
}

function findCandidates(role: ColumnRole, headers: string[], sampleRows: SheetRow[]): number[] {
  const columns = headers
    .map((header, index) => ({index, rank: rankHeader(header, role)}))
    .filter(({rank}) => rank >= 0)
    .map(column => ({
      ...column,
      valueCount: sampleRows.filter(row => row.cells[column.index]).length,
    }));
  // A mostly empty column, such as the optional sale_price of a Meta catalog, loses to a full one.
  const maxValueCount = Math.max(...columns.map(column => column.valueCount));
  const filledColumns = columns.filter(column => column.valueCount >= maxValueCount / 2);
  const bestRank = Math.min(...filledColumns.map(column => column.rank));
  return columns
    .filter(column => column.rank === bestRank && (column.valueCount > 0 || maxValueCount === 0))
    .map(column => column.index);
}

/** True when most cells of the column are distinct phrases, unlike codes and categories. */
function hasDistinctPhrases(columnIndex: number, sampleRows: SheetRow[]): boolean {
  const cells = sampleRows.map(row => row.cells[columnIndex] ?? '');
  const phrases = new Set(cells.filter(cell => cell.includes(' ') && !isPrice(cell)));
  return phrases.size > sampleRows.length / 2;
}

/** A description column ties with any earlier column that could hold the names. */
function findNameCandidates(headers: string[], sampleRows: SheetRow[]): number[] {
  const candidates = findCandidates('name', headers, sampleRows);
  const [bestIndex = -1] = candidates;
  if (!isDescriptionHeader(headers[bestIndex] ?? '')) {
    return candidates;
  }
  const earlierIndexes = [...headers.slice(0, bestIndex).keys()];
  return [...earlierIndexes.filter(index => hasDistinctPhrases(index, sampleRows)), ...candidates];
}

/** True when most cells of the column have a word, unlike numbers and codes such as "TEA-01". */
function isTextColumn(columnIndex: number, sampleRows: SheetRow[]): boolean {
  const cells = sampleRows.map(row => row.cells[columnIndex] ?? '');
  return cells.filter(cell => WORD.test(cell) && !isPrice(cell)).length > cells.length / 2;
}

/** A description is certainly the name only without another name header or another text column. */
function isUncertainDescription(
  nameIndex: number,
  headers: string[],
  sampleRows: SheetRow[],
): boolean {
  const isAlternative = (header: string, index: number): boolean =>
    rankHeader(header, 'name') >= 0 ||
    (rankHeader(header, 'price') < 0 &&
      rankHeader(header, 'unit') < 0 &&
      isTextColumn(index, sampleRows));
  return (
    isDescriptionHeader(headers[nameIndex] ?? '') &&
    headers.some((header, index) => index !== nameIndex && isAlternative(header, index))
  );
}

export function detectTable({rows}: Sheet): DetectedTable {
  const headerIndex = findHeaderIndex(rows);
  const headers = rows[headerIndex]?.cells ?? [];
  const dataRows = rows.slice(headerIndex + 1);
  const sampleInterval = Math.ceil(dataRows.length / SAMPLE_ROW_COUNT);
  const sampleRows = dataRows.filter((_, index) => index % sampleInterval === 0);
  const nameCandidates = findNameCandidates(headers, sampleRows);
  return {
    headers,
    dataRows,
    candidates: {
      name: nameCandidates,
      price: findCandidates('price', headers, sampleRows),
      unit: findCandidates('unit', headers, sampleRows),
    },
    isNameUncertain: isUncertainDescription(nameCandidates[0] ?? -1, headers, sampleRows),
  };
}
