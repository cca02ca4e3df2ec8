import {parseListEntry} from '@gallihaat/models/shoppingList/entryParser';
import type {EntryMatch} from '@gallihaat/models/shoppingList/matches';
import {
  convertEntryQuantity,
  getRequestQuantity,
} from '@gallihaat/models/shoppingList/quantityConversion';
import type {StoreItem} from '@gallihaat/models/storeItem';
import {buildItemLine, buildRequestLine, type CartLine} from '../../features/cartLines';

export interface ReviewRow extends Pick<EntryMatch, 'text' | 'isAssumed' | 'isOutOfStock'> {
  entryIndex: number;
  line: CartLine;
}

export function buildReviewRow(match: EntryMatch, entryIndex: number): ReviewRow {
  const {text, item, isAssumed, isOutOfStock} = match;
  const line = item
    ? buildItemLine(item, match.qty, match.note)
    : buildRequestLine(match, match.globalProductId);
  return {entryIndex, text, line, isAssumed, isOutOfStock};
}

export function convertToItemRow(row: ReviewRow, item: StoreItem): ReviewRow {
  const quantity = convertEntryQuantity(parseListEntry(row.text), item);
  return {
    ...row,
    line: buildItemLine(item, quantity?.qty, row.line.note),
    isAssumed: quantity?.isAssumed ?? true,
    isOutOfStock: !item.inStock,
  };
}

export function convertToRequestRow(row: ReviewRow): ReviewRow {
  const entry = parseListEntry(row.text);
  const quantity = getRequestQuantity(entry);
  const line = buildRequestLine({...entry, ...quantity}, null);
  return {...row, line, isAssumed: entry.unit === null, isOutOfStock: false};
}
