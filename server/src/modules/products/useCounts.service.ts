import {sql} from 'kysely';
import type {Database} from '../../database/database';

interface UseCountChange {
  productId: string;
  delta: 1 | -1;
}

/**
 * Updates `useCount` after items of `storeId` were created, relinked or deleted. `productIds` are
 * the old and new products of those items. Call it once, as the last write of the transaction.
 */
export async function syncProductUseCounts(
  transaction: Database,
  storeId: string,
  productIds: (string | null)[],
): Promise<void> {
  if (productIds.every(productId => productId === null)) {
    return;
  }
  // Serializes calls for one storeId, so the later one sees the items that the earlier committed.
  await sql`SELECT pg_advisory_xact_lock(hashtext('store_products'), hashtext(${storeId}))`.execute(
    transaction,
  );
  const changes = await updateStoreProducts(transaction, storeId, productIds);
  if (changes.length === 0) {
    return;
  }
  const changedIds = changes.map(change => change.productId);
  // Locking in id order prevents deadlocks, and this mode does not block foreign key checks.
  await sql`
    SELECT FROM global_products WHERE id = ANY (${changedIds}) ORDER BY id FOR NO KEY UPDATE
  `.execute(transaction);
  await sql`
    UPDATE global_products SET use_count = use_count + delta
    FROM unnest(${changedIds}::uuid[], ${changes.map(change => change.delta)}::integer[])
      AS change (product_id, delta)
    WHERE id = product_id
  `.execute(transaction);
}

/** Makes the store's rows in `store_products` agree with its items, and returns the differences. */
async function updateStoreProducts(
  transaction: Database,
  storeId: string,
  productIds: (string | null)[],
): Promise<UseCountChange[]> {
  const {rows} = await sql<UseCountChange>`
    WITH carried AS (
      SELECT DISTINCT global_product_id AS product_id FROM store_items
      WHERE store_id = ${storeId} AND global_product_id = ANY (${productIds})
    ), added AS (
      INSERT INTO store_products (store_id, product_id)
      SELECT ${storeId}, product_id FROM carried
      ON CONFLICT DO NOTHING
      RETURNING product_id, 1 AS delta
    ), removed AS (
      DELETE FROM store_products
      WHERE store_id = ${storeId}
        AND product_id = ANY (ARRAY(SELECT unnest(${productIds}::uuid[]) EXCEPT TABLE carried))
      RETURNING product_id, -1 AS delta
    )
    TABLE added UNION ALL TABLE removed
  `.execute(transaction);
  return rows;
}
