import type {Language} from '@gallihaat/models/language';
import {MAX_ITEM_NAME_LENGTH, MAX_ORDER_LINE_COUNT} from '@gallihaat/models/limits';
import type {ListEntry} from '@gallihaat/models/shoppingList/entryParser';
import {parseShoppingList} from '@gallihaat/models/shoppingList/listParser';
import type {EntryMatch, ShoppingListMatches} from '@gallihaat/models/shoppingList/matches';
import {
  convertEntryQuantity,
  getRequestQuantity,
} from '@gallihaat/models/shoppingList/quantityConversion';
import {setImmediate} from 'node:timers/promises';
import type {ServiceContext} from '../../context';
import {ApiError} from '../../http/apiError';
import type {Caller} from '../../http/httpApp';
import {getLocalizedName} from '../../locales/localizedName';
import {buildItemResponse} from '../items/itemPrices.service';
import type {ProductRow} from '../products/products.service';
import {requireStore} from '../stores/storeAccess.service';
import {correctName, getSearchName, splitRemark} from './entryName';
import {selectItem, type ItemSelection} from './itemSelection';
import {lookUpNames} from './nameLookup.service';
import {loadProductIndex} from './productIndex';

const QUOTED_ENTRY_LENGTH = 30;

function assertEntriesFitOrder(entries: ListEntry[]): void {
  if (entries.length === 0) {
    throw new ApiError('SHOPPING_LIST_EMPTY', 'text has no entries');
  }
  if (entries.length > MAX_ORDER_LINE_COUNT) {
    throw new ApiError('SHOPPING_LIST_TOO_LONG', `text has ${entries.length} entries`, {
      values: {entryCount: entries.length, limit: MAX_ORDER_LINE_COUNT},
    });
  }
  const longName = entries.find(entry => entry.name.length > MAX_ITEM_NAME_LENGTH)?.name;
  if (longName) {
    throw new ApiError('SHOPPING_LIST_ENTRY_TOO_LONG', `A name has length ${longName.length}`, {
      values: {
        start: [...longName].slice(0, QUOTED_ENTRY_LENGTH).join(''),
        limit: MAX_ITEM_NAME_LENGTH,
      },
    });
  }
}

function getItemNote(entry: ListEntry, selection: ItemSelection): string {
  const mayDiffer = selection.isPartialName || (entry.packSize !== null && selection.isAssumed);
  return entry.note || (mayDiffer ? entry.name : splitRemark(entry.productName).remark);
}

function buildRequestMatch(
  entry: ListEntry,
  product: ProductRow | undefined,
  language: Language,
): EntryMatch {
  const {text, name, note} = entry;
  const quantity = getRequestQuantity(entry, product);
  // The product's name would lose a pack size or a remark, and "methi 100 g" is not a bunch of leaves.
  const isPlainName = name === splitRemark(entry.productName).baseName;
  const isProduct =
    product &&
    isPlainName &&
    convertEntryQuantity(entry, {...product, unit: product.defaultUnit}) !== null;
  return {
    text,
    item: null,
    globalProductId: isProduct ? product.id : null,
    name: isProduct ? getLocalizedName(product, language) : name,
    ...quantity,
    note,
    isOutOfStock: false,
  };
}

/** Turns each entry of `text` into an item of the store, or else a request line. Writes nothing. */
export async function matchShoppingList(
  context: ServiceContext,
  caller: Caller,
  storeId: string,
  text: string,
): Promise<ShoppingListMatches> {
  const entries = parseShoppingList(text);
  assertEntriesFitOrder(entries);
  await requireStore(context.database, storeId);

  const index = await loadProductIndex(context.database);
  const baseNames = entries.map(entry => getSearchName(entry.productName, index)).filter(Boolean);
  const corrections = new Map(baseNames.map(name => [name, correctName(name, index)]));
  const names = new Set([...corrections].flatMap(([name, correction]) => [name, correction.name]));
  const lookups = await lookUpNames(context, caller.userId, storeId, [...names]);

  function selectItemByCorrectedName(entry: ListEntry, name: string): ItemSelection | undefined {
    const correction = corrections.get(name);
    const lookup = correction && lookups.get(correction.name);
    const selection = lookup && selectItem(entry, lookup);
    // Litres of an item sold by weight indicate that the correction named another product.
    if (!selection || (entry.unit === 'l' && selection.item.unit === 'kg')) {
      return undefined;
    }
    const isPartialName = selection.isPartialName || correction.isPartial;
    return {...selection, isAssumed: true, isPartialName};
  }

  function matchEntry(entry: ListEntry): EntryMatch {
    const baseName = getSearchName(entry.productName, index);
    const lookup = lookups.get(baseName);
    const product = lookup?.product;
    let selection = lookup && selectItem(entry, lookup);
    if (!selection && !product) {
      selection = selectItemByCorrectedName(entry, baseName);
    }
    if (!selection?.item.inStock) {
      return {
        ...buildRequestMatch(entry, product, caller.language),
        isOutOfStock: selection !== undefined,
      };
    }
    const item = buildItemResponse(context.settings, selection.item, caller.language);
    return {
      text: entry.text,
      item,
      globalProductId: null,
      name: item.name,
      qty: selection.qty,
      unit: item.unit,
      note: getItemNote(entry, selection),
      isAssumed: selection.isAssumed,
      isOutOfStock: false,
    };
  }

  const matches: EntryMatch[] = [];
  for (const entry of entries) {
    matches.push(matchEntry(entry));
    // Ranking the candidates is synchronous; other requests run between entries.
    await setImmediate();
  }
  return {entries: matches};
}
