import type {Language} from '@gallihaat/models/language';
import type {
  CreateItemInput,
  PriceUpdate,
  StoreItem,
  UpdateItemInput,
} from '@gallihaat/models/storeItem';
import assert from 'node:assert';
import {randomUUID} from 'node:crypto';
import type {ServiceContext} from '../../context';
import type {Database} from '../../database/database';
import {ApiError} from '../../http/apiError';
import type {Caller} from '../../http/httpApp';
import {getLocalizedName} from '../../locales/localizedName';
import {resolvePhotoId} from '../media/media.service';
import {syncProductUseCounts} from '../products/useCounts.service';
import {getDuplicateKey} from './itemIdentity';
import {findItems, getItem} from './itemLists.service';
import {resolveEditedIdentity} from './itemRename';
import {
  applyItemChanges,
  applyPriceUpdates,
  buildNewItems,
  findDuplicateItems,
  insertItems,
  lockCatalog,
  type CatalogStore,
  type ItemDraft,
  type ItemRow,
} from './itemWrites';

/** A create that repeats an item's name, unit and these columns is a retry. */
const RETRY_COLUMNS = ['priceMinor', 'category', 'photoId', 'inStock'] as const;

function buildDuplicateError(existingItem: ItemRow, language: Language): ApiError {
  return new ApiError('ITEM_EXISTS', `Item ${existingItem.id} has the same searchKey and unit`, {
    values: {name: getLocalizedName(existingItem, language)},
  });
}

function runCatalogTransaction<Result>(
  database: Database,
  storeId: string,
  callback: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    await lockCatalog(transaction, storeId);
    return callback(transaction);
  });
}

async function requireItemRow(
  database: Database,
  storeId: string,
  itemId: string,
): Promise<ItemRow> {
  return database
    .selectFrom('storeItems')
    .selectAll()
    .where('id', '=', itemId)
    .where('storeId', '=', storeId)
    .executeTakeFirstOrThrow(
      () => new ApiError('NOT_FOUND', `Item ${itemId} does not exist in store ${storeId}`),
    );
}

/** Creates all of `drafts` or none. A retry returns the items that the first attempt created. */
export function createItems(
  context: ServiceContext,
  caller: Caller,
  store: CatalogStore,
  drafts: ItemDraft[],
): Promise<StoreItem[]> {
  return runCatalogTransaction(context.database, store.id, async transaction => {
    const items = await buildNewItems(transaction, store, drafts, [caller.language]);
    const itemsByKey = await findDuplicateItems(transaction, store.id, items);
    const newItems: ItemRow[] = [];
    const itemIds: string[] = [];
    for (const item of items) {
      let savedItem = itemsByKey.get(getDuplicateKey(item));
      if (!savedItem) {
        savedItem = {...item, id: randomUUID()};
        itemsByKey.set(getDuplicateKey(item), savedItem);
        newItems.push(savedItem);
      }
      if (RETRY_COLUMNS.some(column => savedItem[column] !== item[column])) {
        throw buildDuplicateError(savedItem, caller.language);
      }
      itemIds.push(savedItem.id);
    }
    await insertItems(transaction, store.id, newItems);
    await syncProductUseCounts(
      transaction,
      store.id,
      newItems.map(item => item.globalProductId),
    );
    return findItems({...context, database: transaction}, caller, store.id, itemIds);
  });
}

export async function createItem(
  context: ServiceContext,
  caller: Caller,
  store: CatalogStore,
  {photoUrl, ...fields}: CreateItemInput,
): Promise<StoreItem> {
  const photoId = await resolvePhotoId(context, caller.userId, photoUrl);
  const [item] = await createItems(context, caller, store, [{...fields, photoId}]);
  assert(item, 'createItems returned no item for one draft');
  return item;
}

export async function updateItem(
  context: ServiceContext,
  caller: Caller,
  store: CatalogStore,
  itemId: string,
  input: UpdateItemInput,
): Promise<StoreItem> {
  const photoId = await resolvePhotoId(context, caller.userId, input.photoUrl);
  return runCatalogTransaction(context.database, store.id, async transaction => {
    const item = await requireItemRow(transaction, store.id, itemId);
    const {priceMinor, category, inStock, unit = item.unit} = input;
    const {globalProductId, name, nameHi, nameMr, searchKey, searchTerms} =
      await resolveEditedIdentity(transaction, store, item, input, caller.language);

    const duplicateKey = getDuplicateKey({searchKey, unit});
    if (duplicateKey !== getDuplicateKey(item)) {
      const duplicate = (await findDuplicateItems(transaction, store.id, [{searchKey}])).get(
        duplicateKey,
      );
      if (duplicate) {
        throw buildDuplicateError(duplicate, caller.language);
      }
    }
    const identity = {globalProductId, name, nameHi, nameMr, searchKey, searchTerms};
    const changes = {...identity, priceMinor, category, inStock, unit, photoId};
    await applyItemChanges(transaction, item, changes);
    if (globalProductId !== item.globalProductId) {
      await syncProductUseCounts(transaction, store.id, [item.globalProductId, globalProductId]);
    }
    return getItem({...context, database: transaction}, caller, store.id, itemId);
  });
}

/** Applies all of `updates`, or none when one of their items no longer exists. */
export function updatePrices(
  context: ServiceContext,
  caller: Caller,
  storeId: string,
  updates: PriceUpdate[],
): Promise<StoreItem[]> {
  const itemIds = updates.map(update => update.id);
  return runCatalogTransaction(context.database, storeId, async transaction => {
    await applyPriceUpdates(transaction, storeId, updates);
    const items = await findItems({...context, database: transaction}, caller, storeId, itemIds);
    const foundIds = new Set(items.map(item => item.id));
    const missingIds = itemIds.filter(itemId => !foundIds.has(itemId));
    if (missingIds.length > 0) {
      throw new ApiError(
        'ITEMS_DELETED',
        `Store ${storeId} has no items ${missingIds.join(', ')}`,
        {
          details: {itemIds: missingIds},
        },
      );
    }
    return items;
  });
}

export function deleteItem(database: Database, storeId: string, itemId: string): Promise<void> {
  return runCatalogTransaction(database, storeId, async transaction => {
    const item = await requireItemRow(transaction, storeId, itemId);
    await transaction.deleteFrom('storeItems').where('id', '=', itemId).execute();
    await syncProductUseCounts(transaction, storeId, [item.globalProductId]);
  });
}

/** For store deletion, whose lock on the store's row excludes every other write to the catalog. */
export async function deleteStoreItems(transaction: Database, storeId: string): Promise<void> {
  const items = await transaction
    .deleteFrom('storeItems')
    .where('storeId', '=', storeId)
    .returning('globalProductId')
    .execute();
  await syncProductUseCounts(
    transaction,
    storeId,
    items.map(item => item.globalProductId),
  );
}
