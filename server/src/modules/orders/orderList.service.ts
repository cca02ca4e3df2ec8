import type {Language} from '@gallihaat/models/language';
import {
  OPEN_ORDER_STATES,
  type Order,
  type OrderListQuery,
  type OrderPage,
} from '@gallihaat/models/order';
import type {SelectQueryBuilder} from 'kysely';
import {z} from 'zod';
import type {ServiceContext} from '../../context';
import type {Database, Tables} from '../../database/database';
import type {Caller} from '../../http/httpApp';
import {buildPage, decodeCursor, type CursorKey} from '../../http/pagination';
import {addStorePhotoUrl, selectFullOrders, selectOrderSummaries} from './orderQueries';

const orderCursorSchema = z.tuple([z.int()]);

function getSortKey(order: Pick<Order, 'number'>): CursorKey {
  return [order.number];
}

function selectPageRows(
  database: Database,
  userId: string,
  {role, state: states, storeId, payment, cursor, limit}: OrderListQuery,
): SelectQueryBuilder<Tables, 'orders', object> {
  const cursorKey = decodeCursor(cursor, orderCursorSchema);
  let query = database.selectFrom('orders');
  if (role === 'buyer') {
    query = query.where('buyerId', '=', userId);
  } else {
    const ownStoreId = database.selectFrom('stores').select('id').where('ownerId', '=', userId);
    query = query.where('storeId', '=', ownStoreId);
  }
  if (states) {
    query = query.where('state', 'in', states);
  }
  if (storeId) {
    query = query.where('storeId', '=', storeId);
  }
  if (payment === 'claimed') {
    query = query.where('paymentStatus', '=', 'claimed');
  }
  if (payment === 'refund_due') {
    query = query.where('isRefundDue', '=', true);
  }
  if (cursorKey) {
    query = query.where('number', '<', cursorKey[0]);
  }
  return query.orderBy('number', 'desc').limit(limit + 1);
}

/** The caller's orders as a buyer or as a seller, newest first, in one statement. */
export async function listOrders(
  {database, settings}: Pick<ServiceContext, 'database' | 'settings'>,
  {userId, language}: Caller,
  query: OrderListQuery,
): Promise<OrderPage> {
  const {view, limit} = query;
  const summaries = selectOrderSummaries(
    database,
    selectPageRows(database, userId, query),
    language,
  );
  if (view === 'summary') {
    const rows = await summaries.execute();
    return {view, ...buildPage(rows, limit, getSortKey, row => addStorePhotoUrl(settings, row))};
  }
  const rows = await selectFullOrders(summaries, language).execute();
  return {view, ...buildPage(rows, limit, getSortKey, row => addStorePhotoUrl(settings, row))};
}

/**
 * The orders that block deleting a store or an account: open, with an unanswered claim, or with a
 * refund due. Read-only orders are excluded, because nobody can settle them.
 */
export async function listUnsettledOrders(
  {database, settings}: Pick<ServiceContext, 'database' | 'settings'>,
  party: {buyerId: string} | {storeId: string},
  {language, limit}: {language: Language; limit: number},
): Promise<Order[]> {
  const orderRows = database
    .selectFrom('orders')
    .where(builder => builder.and(party))
    .where(
      'storeId',
      'in',
      database.selectFrom('stores').select('id').where('hiddenAt', 'is', null),
    )
    .where(builder =>
      builder.or([
        builder('state', 'in', OPEN_ORDER_STATES),
        builder('paymentStatus', '=', 'claimed'),
        builder('isRefundDue', '=', true),
      ]),
    )
    .orderBy('number', 'desc')
    .limit(limit);
  const summaries = selectOrderSummaries(database, orderRows, language);
  const rows = await selectFullOrders(summaries, language).execute();
  return rows.map(row => addStorePhotoUrl(settings, row));
}
