import type {Language} from '@gallihaat/models/language';
import {MAX_ITEM_NAME_LENGTH, MAX_ORDER_LINE_COUNT} from '@gallihaat/models/limits';
import type {ListEntry} from '@gallihaat/models/shoppingList/entryParser';
import {parseShoppingList} from '@gallihaat/models/shoppingList/listParser';
import type {EntryMatch, ShoppingListMatches} from '@gallihaat/models/shoppingList/matches';
import {
  convertEntryQuantity,
  getRequestQuantity,
} from '@gallihaat/models/shoppingList/quantityConversion';
import {sql} from 'kysely';
import type {ServiceContext} from '../../context';
import {ApiError} from '../../http/apiError';
import type {Caller} from '../../http/httpApp';
import {getLocalizedName} from '../../locales/localizedName';
import {buildTextRank} from '../../search/textMatch';
import {buildItemResponse, loadPricedItems, type PricedItem} from '../items/itemPrices.service';
import {buildItemTextFilter} from '../items/itemTextFilter';
import {findProductsByNames, type ProductRow} from '../products/products.service';
import {requireStore} from '../stores/storeAccess.service';
import {selectItem, splitRemark, type ItemSelection} from './itemSelection';

const MAX_CANDIDATE_COUNT = 12;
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

/** Maps each of `names` to the store's closest items, in two statements for the whole list. */
async function findCandidates(
  {clock, database}: ServiceContext,
  buyerId: string,
  storeId: string,
  names: string[],
): Promise<Map<string, PricedItem[]>> {
  if (names.length === 0) {
    return new Map();
  }
  const searches = [...new Set(names)].map(
    name => sql`
      SELECT ${name}::text AS name, ARRAY(
        SELECT id FROM store_items WHERE ${buildItemTextFilter(storeId, name)}
        ORDER BY ${buildTextRank('storeItems.searchTerms', name)}, length(search_key), search_key
        LIMIT ${MAX_CANDIDATE_COUNT}
      ) AS item_ids
    `,
  );
  const {rows} = await sql<{name: string; itemIds: string[]}>`
    ${sql.join(searches, sql`UNION ALL`)}
  `.execute(database);

  const itemIds = rows.flatMap(row => row.itemIds);
  const timestamp = clock.getTimestamp();
  const items = await loadPricedItems(database, {storeId, buyerId, itemIds, timestamp});
  return new Map(rows.map(row => [row.name, row.itemIds.flatMap(id => items.get(id) ?? [])]));
}

function getItemNote(entry: ListEntry, selection: ItemSelection): string {
  const unmatchedSize = entry.packSize && selection.isAssumed ? entry.name : '';
  return entry.note || splitRemark(entry.productName).remark || unmatchedSize;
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

  const baseNames = entries.map(entry => splitRemark(entry.productName).baseName).filter(Boolean);
  const knownProducts = await findProductsByNames(context.database, baseNames);
  const products = new Map([...knownProducts].filter(([, product]) => product.isDefault));
  // The product's English name finds "Tata Salt" for "namak".
  const searchNames = [...baseNames, ...[...products.values()].map(product => product.name)];
  const candidates = await findCandidates(context, caller.userId, storeId, searchNames);

  function matchEntry(entry: ListEntry): EntryMatch {
    const {baseName} = splitRemark(entry.productName);
    const product = products.get(baseName);
    const items = [baseName, product?.name ?? baseName].flatMap(name => candidates.get(name) ?? []);
    const selection = selectItem(entry, product, [...new Set(items)]);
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

  return {entries: entries.map(matchEntry)};
}
