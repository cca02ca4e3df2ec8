import type {BalanceSummary, StoreBalance} from '@gallihaat/models/ledger';
import type {Page, PageQuery} from '@gallihaat/models/pagination';
import {idSchema} from '@gallihaat/models/primitives';
import {sql, type SqlBool} from 'kysely';
import {z} from 'zod';
import type {ServiceContext} from '../../context';
import type {Database} from '../../database/database';
import {buildPage, decodeCursor} from '../../http/pagination';
import {getMediaUrl} from '../media/media.service';

export const balanceCursorSchema = z.tuple([z.int(), idSchema]);

const SUMMARY_COLUMNS = [
  sql<number>`coalesce(sum(greatest(balance_minor, 0)), 0)`.as('dueMinor'),
  sql<number>`coalesce(sum(greatest(-balance_minor, 0)), 0)`.as('advanceMinor'),
] as const;

/** `dueMinor` is the store's total to collect. */
export function getStoreBalanceSummary(
  database: Database,
  storeId: string,
): Promise<BalanceSummary> {
  return database
    .selectFrom('customers')
    .select(SUMMARY_COLUMNS)
    .where('storeId', '=', storeId)
    .where('archivedAt', 'is', null)
    .executeTakeFirstOrThrow();
}

export function getBuyerBalanceSummary(
  database: Database,
  buyerId: string,
): Promise<BalanceSummary> {
  return database
    .selectFrom('customers')
    .select(SUMMARY_COLUMNS)
    .where('buyerId', '=', buyerId)
    .executeTakeFirstOrThrow();
}

/** The stores where the buyer has a ledger, largest balance first. */
export async function listBuyerBalances(
  {database, settings}: ServiceContext,
  buyerId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<StoreBalance>> {
  const cursorKey = decodeCursor(cursor, balanceCursorSchema);
  let query = database
    .selectFrom('customers')
    .innerJoin('stores', 'stores.id', 'customers.storeId')
    .select([
      'storeId',
      'stores.name as storeName',
      'stores.category as storeCategory',
      'stores.photoId',
      'balanceMinor',
      'dueSince',
    ])
    .where('buyerId', '=', buyerId)
    .where('entryCount', '>', 0)
    .orderBy('balanceMinor', 'desc')
    .orderBy('storeId', 'desc')
    .limit(limit + 1);
  if (cursorKey) {
    query = query.where(sql<SqlBool>`(balance_minor, store_id) < (${sql.join(cursorKey)})`);
  }
  return buildPage(
    await query.execute(),
    limit,
    row => [row.balanceMinor, row.storeId],
    row => ({...row, storePhotoUrl: getMediaUrl(settings, row.photoId)}),
  );
}
