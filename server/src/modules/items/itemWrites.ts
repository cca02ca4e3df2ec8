import {LANGUAGES, type Language} from '@gallihaat/models/language';
import {MAX_STORE_ITEM_COUNT} from '@gallihaat/models/limits';
import type {CreateItemInput, PriceUpdate} from '@gallihaat/models/storeItem';
import {sql} from 'kysely';
import {mapBatches} from '../../batches';
import type {Database, Row} from '../../database/database';
import {ApiError} from '../../http/apiError';
import {findOrCreateProducts, findProductsByIds} from '../products/products.service';
import type {VisibleStore} from '../stores/storeAccess.service';
import {lockStoreAgainstDeletion} from '../stores/storeLock';
import {buildItemIdentity, getDuplicateKey} from './itemIdentity';

/** Only triggers write `area`. */
export type ItemRow = Omit<Row<'storeItems'>, 'area'>;
export type NewItem = Omit<ItemRow, 'id'>;
export type CatalogStore = Pick<VisibleStore, 'id' | 'ownerId'>;
export type ItemDraft = Omit<CreateItemInput, 'photoUrl'> & {photoId?: string | null};

/**
 * Serializes writes to the items of `storeId` until `transaction` ends, which makes the duplicate
 * and limit checks safe. An exclusive lock on the store's row would make checkouts wait. The
 * trigger `update_item_areas` takes the same lock.
 */
export async function lockCatalog(transaction: Database, storeId: string): Promise<void> {
  await lockStoreAgainstDeletion(transaction, storeId);
  await sql`SELECT pg_advisory_xact_lock(hashtext('store_items'), hashtext(${storeId}))`.execute(
    transaction,
  );
}

/** Builds a row for each of `drafts`, creating missing products. Call it once per transaction. */
export async function buildNewItems(
  transaction: Database,
  store: CatalogStore,
  drafts: ItemDraft[],
  languages: readonly Language[],
): Promise<NewItem[]> {
  const productsById = await findProductsByIds(
    transaction,
    drafts.flatMap(draft => draft.globalProductId ?? []),
  );
  const productsByName = await findOrCreateProducts(
    transaction,
    store.ownerId,
    drafts.filter(draft => !draft.globalProductId),
  );

  function buildNewItem({name, globalProductId, ...draft}: ItemDraft): NewItem {
    const product = globalProductId ? productsById.get(globalProductId) : productsByName.get(name);
    if (!product) {
      throw new ApiError('NOT_FOUND', `Product ${globalProductId} does not exist`);
    }
    return {
      ...buildItemIdentity(name, product, globalProductId ? LANGUAGES : languages),
      storeId: store.id,
      category: draft.category ?? product.category,
      priceMinor: draft.priceMinor,
      unit: draft.unit,
      photoId: draft.photoId ?? null,
      inStock: draft.inStock ?? true,
      autoAdded: false,
    };
  }

  return mapBatches(drafts, batch => batch.map(buildNewItem));
}

/** The items of `storeId` that share a search key with one of `items`, by `getDuplicateKey`. */
export async function findDuplicateItems(
  transaction: Database,
  storeId: string,
  items: Pick<ItemRow, 'searchKey'>[],
): Promise<Map<string, ItemRow>> {
  const existingItems = await mapBatches(items, batch =>
    transaction
      .selectFrom('storeItems')
      .selectAll()
      .where('storeId', '=', storeId)
      .where('searchKey', '=', sql<string>`ANY (${batch.map(item => item.searchKey)})`)
      .execute(),
  );
  return new Map(existingItems.map(item => [getDuplicateKey(item), item]));
}

/** How many more items `storeId` can hold. */
export async function getRemainingCapacity(
  transaction: Database,
  storeId: string,
): Promise<number> {
  const {itemCount} = await transaction
    .selectFrom('storeItems')
    .select(transaction.fn.countAll<number>().as('itemCount'))
    .where('storeId', '=', storeId)
    .executeTakeFirstOrThrow();
  return MAX_STORE_ITEM_COUNT - itemCount;
}

/** Throws ITEM_LIMIT unless all of `newItems` fit in `storeId`. */
export async function insertItems(
  transaction: Database,
  storeId: string,
  newItems: NewItem[],
): Promise<void> {
  const remainingCapacity = await getRemainingCapacity(transaction, storeId);
  if (newItems.length > remainingCapacity) {
    throw new ApiError(
      'ITEM_LIMIT',
      `Store ${storeId} has capacity for ${remainingCapacity} more items, not ${newItems.length}`,
      {values: {limit: MAX_STORE_ITEM_COUNT.toLocaleString('en-IN')}},
    );
  }
  await mapBatches(newItems, batch => transaction.insertInto('storeItems').values(batch).execute());
}

/** Custom and negotiated prices are per unit, so a change of `unit` removes them. */
export async function applyItemChanges(
  transaction: Database,
  item: ItemRow,
  changes: Partial<NewItem> & Pick<NewItem, 'unit'>,
): Promise<void> {
  if (changes.unit !== item.unit) {
    // Unlike the UPDATE below, FOR UPDATE waits for a transaction that is inserting such a price.
    await transaction
      .selectFrom('storeItems')
      .select('id')
      .where('id', '=', item.id)
      .forUpdate()
      .execute();
    await transaction.deleteFrom('customPrices').where('storeItemId', '=', item.id).execute();
    await transaction.deleteFrom('proposalPrices').where('storeItemId', '=', item.id).execute();
  }
  await transaction.updateTable('storeItems').set(changes).where('id', '=', item.id).execute();
}

export async function applyPriceUpdates(
  transaction: Database,
  storeId: string,
  updates: PriceUpdate[],
): Promise<void> {
  await sql`
    UPDATE store_items SET
      price_minor = coalesce(updates.price_minor, store_items.price_minor),
      in_stock = coalesce(updates.in_stock, store_items.in_stock)
    FROM unnest(
      ${updates.map(update => update.id)}::uuid[],
      ${updates.map(update => update.priceMinor ?? null)}::bigint[],
      ${updates.map(update => update.inStock ?? null)}::boolean[]
    ) AS updates (id, price_minor, in_stock)
    WHERE store_items.id = updates.id AND store_items.store_id = ${storeId}
      AND (updates.price_minor <> store_items.price_minor OR updates.in_stock <> store_items.in_stock)
  `.execute(transaction);
}
