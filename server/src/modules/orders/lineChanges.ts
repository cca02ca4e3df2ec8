import {isLineUnpriced} from '@gallihaat/models/order';
import type {LineChange} from '@gallihaat/models/orderRequests';
import {calculateLineTotal, isQuantityValidForUnit} from '@gallihaat/models/quantity';
import type {Row} from '../../database/database';
import {ApiError} from '../../http/apiError';
import {listNames} from '../items/itemIdentity';

export type LineRow = Row<'orderLines'>;

export interface RepricedLine {
  line: LineRow;
  /** True when the line should create its store item, or correct the one that it created. */
  shouldSaveItem: boolean;
}

function applyLineChange(line: LineRow, change: LineChange): LineRow {
  const {name = line.name, qty = line.qty, unit = line.unit} = change;
  const isRenamed = !listNames(line).some(current => current.normalize() === name.normalize());
  if (!line.isRequest && (isRenamed || unit !== line.unit)) {
    throw new ApiError('NOT_A_REQUEST_LINE', `Line ${line.id}: name and unit are read-only`);
  }
  if (!isQuantityValidForUnit(qty, unit)) {
    throw new ApiError(
      'ITEM_QUANTITY_NOT_WHOLE',
      `Line ${line.id}: qty ${qty} is fractional for unit "${unit}"`,
      {values: {name}},
    );
  }
  const unitPriceMinor = change.unitPriceMinor ?? line.unitPriceMinor;
  // Giving a price to an unavailable line makes it available again.
  const isUnavailable = change.isUnavailable ?? (line.isUnavailable && !change.unitPriceMinor);
  return {
    ...line,
    ...(line.originalQty === null && {
      originalQty: line.qty,
      originalUnit: line.unit,
      originalUnitPriceMinor: line.unitPriceMinor,
    }),
    ...(isRenamed && {name, nameHi: null, nameMr: null, globalProductId: null}),
    qty,
    unit,
    unitPriceMinor,
    isUnavailable,
    lineTotalMinor:
      unitPriceMinor === null || isUnavailable ? null : calculateLineTotal(qty, unitPriceMinor),
  };
}

function shouldSaveItem(previous: LineRow, line: LineRow, change: LineChange): boolean {
  if (!line.isRequest || line.isUnavailable) {
    return false;
  }
  if (previous.storeItemId !== null) {
    // An unchanged line must not overwrite an edit that the seller has since made in the catalog.
    return (['name', 'unit', 'unitPriceMinor'] as const).some(key => line[key] !== previous[key]);
  }
  const isFreeText = line.requestText !== null;
  const isFirstPrice = previous.unitPriceMinor === null;
  return !isFreeText || (change.addToCatalog ?? isFirstPrice);
}

/** Returns all of `lines`, each with its change applied. */
export function applyLineChanges(lines: LineRow[], changes: LineChange[]): RepricedLine[] {
  const unmatchedChange = changes.find(change => !lines.some(line => line.id === change.id));
  if (unmatchedChange) {
    throw new ApiError('UNKNOWN_ORDER_LINE', `Line ${unmatchedChange.id} is not in this order`);
  }
  return lines.map(previous => {
    const change = changes.find(({id}) => id === previous.id) ?? {id: previous.id};
    const line = applyLineChange(previous, change);
    return {line, shouldSaveItem: shouldSaveItem(previous, line, change)};
  });
}

export function assertLinesPriced(lines: LineRow[]): void {
  const unpricedLine = lines.find(isLineUnpriced);
  if (unpricedLine) {
    throw new ApiError('ORDER_NOT_PRICED', `Line ${unpricedLine.id} has no unitPriceMinor`);
  }
  if (lines.every(line => line.isUnavailable)) {
    throw new ApiError('NO_AVAILABLE_LINE', 'Every line has isUnavailable true');
  }
}
