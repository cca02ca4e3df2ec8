import {LANGUAGES} from '@gallihaat/models/language';
import type {Unit} from '@gallihaat/models/units';
import type {Database} from '../../database/database';
import {syncProductUseCounts} from '../products/useCounts.service';
import {
  applyItemChanges,
  buildNewItems,
  getRemainingCapacity,
  lockCatalog,
  type CatalogStore,
  type ItemRow,
  type NewItem,
} from './itemWrites';

interface PricedRequestLine {
  name: string;
  /** The product that the buyer picked; null for free text. */
  globalProductId: string | null;
  unit: Unit;
  priceMinor: number;
  /** The item that an earlier pricing of this line created. */
  createdItemId: string | null;
}

interface RequestLineItem {
  /** Null when the store is at its item limit, which does not stop the order. */
  storeItemId: string | null;
  globalProductId: string | null;
  /** Equals `storeItemId` when the line created the item, else null. */
  createdItemId: string | null;
}

/** An item other than `excludedItemId` with the unit of `item` and its product or search key. */
async function findEquivalentItemId(
  transaction: Database,
  item: NewItem,
  excludedItemId: string | null,
): Promise<string | undefined> {
  const equivalentItem = await transaction
    .selectFrom('storeItems')
    .select('id')
    .where('storeId', '=', item.storeId)
    .where('unit', '=', item.unit)
    .where(eb => eb.or({searchKey: item.searchKey, globalProductId: item.globalProductId}))
    .where('id', 'is distinct from', excludedItemId)
    .orderBy(eb => eb('searchKey', '=', item.searchKey), 'desc')
    .executeTakeFirst();
  return equivalentItem?.id;
}

async function insertAutoAddedItem(transaction: Database, item: NewItem): Promise<string | null> {
  if ((await getRemainingCapacity(transaction, item.storeId)) <= 0) {
    return null;
  }
  const {id} = await transaction
    .insertInto('storeItems')
    .values({...item, autoAdded: true})
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Keeps what the seller may have set in the catalog since: photo, stock and category. */
async function correctAutoAddedItem(
  transaction: Database,
  createdItem: ItemRow,
  item: NewItem,
): Promise<string> {
  const {id, photoId, inStock, autoAdded} = createdItem;
  const {category} = item.globalProductId === createdItem.globalProductId ? createdItem : item;
  await applyItemChanges(transaction, createdItem, {
    ...item,
    photoId,
    inStock,
    autoAdded,
    category,
  });
  return id;
}

async function saveAutoAddedItem(
  transaction: Database,
  item: NewItem,
  createdItem: ItemRow | undefined,
): Promise<RequestLineItem> {
  const {globalProductId} = item;
  const equivalentItemId = await findEquivalentItemId(transaction, item, createdItem?.id ?? null);
  if (equivalentItemId) {
    if (createdItem) {
      await transaction.deleteFrom('storeItems').where('id', '=', createdItem.id).execute();
    }
    return {storeItemId: equivalentItemId, globalProductId, createdItemId: null};
  }
  const itemId = createdItem
    ? await correctAutoAddedItem(transaction, createdItem, item)
    : await insertAutoAddedItem(transaction, item);
  return {storeItemId: itemId, globalProductId, createdItemId: itemId};
}

/**
 * Adds each of `lines` to the catalog, or corrects the item that it created earlier. An item that
 * the store already had keeps its price. Results are in the order of `lines`.
 * Call it once per transaction.
 */
export async function saveAutoAddedItems(
  transaction: Database,
  store: CatalogStore,
  lines: PricedRequestLine[],
): Promise<RequestLineItem[]> {
  if (lines.length === 0) {
    return [];
  }
  await lockCatalog(transaction, store.id);
  const items = await buildNewItems(transaction, store, lines, LANGUAGES);
  const createdItemIds = lines.map(line => line.createdItemId);
  const createdItems = await transaction
    .selectFrom('storeItems')
    .selectAll()
    .where('storeId', '=', store.id)
    .where('id', 'in', createdItemIds)
    .execute();

  const results: RequestLineItem[] = [];
  for (const [index, item] of items.entries()) {
    const createdItem = createdItems.find(({id}) => id === createdItemIds[index]);
    results.push(await saveAutoAddedItem(transaction, item, createdItem));
  }
  await syncProductUseCounts(
    transaction,
    store.id,
    [...createdItems, ...items].map(item => item.globalProductId),
  );
  return results;
}
