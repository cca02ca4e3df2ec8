import type {Language} from '@gallihaat/models/language';
import type {PriceUpdate} from '@gallihaat/models/storeItem';
import type {Database} from '../../database/database';
import {syncProductUseCounts} from '../products/useCounts.service';
import {getDuplicateKey} from './itemIdentity';
import {
  applyPriceUpdates,
  buildNewItems,
  findDuplicateItems,
  insertItems,
  lockCatalog,
  type CatalogStore,
  type ItemDraft,
  type NewItem,
} from './itemWrites';

interface UpsertResult {
  createdCount: number;
  /** Items that the store already had, whether or not their price changed. */
  updatedCount: number;
  /** Ignored drafts, each naming the same item as the earlier draft at `firstIndex`. */
  duplicates: {index: number; firstIndex: number}[];
}

/**
 * Creates each of `drafts`, or sets the price of the store's item with that name and unit.
 * An existing item's stock changes only when the draft has `inStock`.
 */
export async function upsertItems(
  transaction: Database,
  store: CatalogStore,
  drafts: ItemDraft[],
  language: Language,
): Promise<UpsertResult> {
  await lockCatalog(transaction, store.id);
  const items = await buildNewItems(transaction, store, drafts, [language]);
  const existingItems = await findDuplicateItems(transaction, store.id, items);

  const firstIndexes = new Map<string, number>();
  const duplicates: UpsertResult['duplicates'] = [];
  const updates: PriceUpdate[] = [];
  const newItems: NewItem[] = [];
  for (const [index, item] of items.entries()) {
    const duplicateKey = getDuplicateKey(item);
    const firstIndex = firstIndexes.get(duplicateKey);
    if (firstIndex !== undefined) {
      duplicates.push({index, firstIndex});
      continue;
    }
    firstIndexes.set(duplicateKey, index);
    const id = existingItems.get(duplicateKey)?.id;
    if (id) {
      updates.push({id, priceMinor: item.priceMinor, inStock: drafts[index]?.inStock});
    } else {
      newItems.push(item);
    }
  }

  await applyPriceUpdates(transaction, store.id, updates);
  await insertItems(transaction, store.id, newItems);
  await syncProductUseCounts(
    transaction,
    store.id,
    newItems.map(item => item.globalProductId),
  );
  return {createdCount: newItems.length, updatedCount: updates.length, duplicates};
}
