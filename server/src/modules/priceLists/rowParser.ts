import type {SkippedRow, SkipReason} from '@gallihaat/models/priceList';
import {itemNameSchema} from '@gallihaat/models/storeItem';
import type {Unit} from '@gallihaat/models/units';
import {buildSearchKey} from '../../search/searchKey';
import {parsePriceCell} from './priceCell';
import type {SheetRow} from './sheetReader';
import type {PriceTable} from './tableSelection';
import {parseUnitCell} from './unitCell';

export interface ParsedRow {
  rowNumber: number;
  name: string;
  priceMinor: number;
  /** Null when the file states no unit for the row. */
  unit: Unit | null;
}

// The items export puts an apostrophe before text that a spreadsheet would evaluate or convert.
const TEXT_ESCAPE = /^'(?=[=+\-@]|\d+$)/;
const TOTAL_LABEL = /^(?:(?:grand|sub)[ -]?)?totals? ?:?$|^(?:कुल|कुल योग|योग|एकूण) ?:?$/i;
const PLACEHOLDER = /^(?:-+|none|null|#?n\/?a)$/i;
// A program that saves in a legacy code page replaces each Devanagari letter with "?".
const LOST_CHARACTERS = /^[^\p{L}]*\?{2}|\uFFFD/u;

function appendPackSize(name: string, packSize: string | undefined): string {
  return !packSize || ` ${buildSearchKey(name)}`.includes(` ${buildSearchKey(packSize)}`)
    ? name
    : `${name} ${packSize}`;
}

export function parseRow(
  {rowNumber, cells}: SheetRow,
  {columnMapping, headerUnitText}: Pick<PriceTable, 'columnMapping' | 'headerUnitText'>,
): ParsedRow | SkippedRow {
  const readCell = (index?: number | null): string => cells[index ?? -1] ?? '';
  const name = readCell(columnMapping.name).replace(TEXT_ESCAPE, '');
  const priceCell = readCell(columnMapping.price);
  const unitCell = readCell(columnMapping.unit).replace(PLACEHOLDER, '');
  const skipRow = (reason: SkipReason, value?: string): SkippedRow => ({
    rowNumber,
    reason,
    name,
    value,
  });

  if (name === '') {
    return skipRow('missing_name');
  }
  if (LOST_CHARACTERS.test(name)) {
    return skipRow('invalid_name');
  }
  if (TOTAL_LABEL.test(name) && unitCell === '') {
    return skipRow('total_row');
  }
  const price = parsePriceCell(priceCell);
  if ('reason' in price) {
    return skipRow(price.reason, priceCell);
  }
  const unitText = price.unitText || unitCell || headerUnitText;
  const parsedUnit = parseUnitCell(unitText);
  if (unitText !== '' && !parsedUnit) {
    return skipRow('unknown_unit', unitText);
  }
  const fullName = itemNameSchema.safeParse(appendPackSize(name, parsedUnit?.packSize));
  if (!fullName.success) {
    return skipRow(fullName.error.issues[0]?.code === 'too_big' ? 'name_too_long' : 'invalid_name');
  }
  return {
    rowNumber,
    name: fullName.data,
    priceMinor: price.priceMinor,
    unit: parsedUnit?.unit ?? null,
  };
}
