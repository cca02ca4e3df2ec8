import type {ItemCategory} from '@gallihaat/models/categories';
import {roundQuantity} from '@gallihaat/models/quantity';
import {getLineKey, type LineInput} from '@gallihaat/models/quote';
import type {StoreItem} from '@gallihaat/models/storeItem';
import type {Unit} from '@gallihaat/models/units';

/** A line of the order, with what the buyer saw when adding it, so that a cart reads offline. */
export interface CartLine extends LineInput {
  unit: Unit;
  note: string;
  name: string;
  unitPriceMinor: number | null;
  photoUrl?: string | null;
  category?: ItemCategory;
}

export function buildItemLine(item: StoreItem, qty = 1, note = ''): CartLine {
  const {id, unit, name, resolvedPriceMinor, photoUrl, category} = item;
  return {
    storeItemId: id,
    qty,
    unit,
    note,
    name,
    unitPriceMinor: resolvedPriceMinor,
    photoUrl,
    category,
  };
}

export function buildRequestLine(
  {name, qty, unit, note}: Pick<CartLine, 'name' | 'qty' | 'unit' | 'note'>,
  globalProductId: string | null,
): CartLine {
  const source = globalProductId ? {globalProductId} : {requestText: name};
  return {...source, qty, unit, note, name, unitPriceMinor: null};
}

export function getLineInput(line: CartLine): LineInput {
  const {storeItemId, globalProductId, requestText, qty, unit, note} = line;
  return {storeItemId, globalProductId, requestText, qty, unit, note};
}

/** Adds up the quantities of lines for the same thing. A line in a newer unit replaces the older. */
export function mergeLines(lines: CartLine[]): CartLine[] {
  const linesByKey = new Map<string, CartLine>();
  for (const line of lines) {
    const previous = linesByKey.get(getLineKey(line));
    const mergedLine =
      previous?.unit === line.unit
        ? {...line, qty: roundQuantity(previous.qty + line.qty), note: line.note || previous.note}
        : line;
    linesByKey.set(getLineKey(line), mergedLine);
  }
  return [...linesByKey.values()];
}

export function countRequestLines(lines: CartLine[]): number {
  return lines.filter(line => line.storeItemId === undefined).length;
}
