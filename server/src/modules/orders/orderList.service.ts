import type {Language} from '@gallihaat/models/language';
import {OPEN_ORDER_STATES, type Order, type OrderListQuery} from '@gallihaat/models/order';
import type {Page} from '@gallihaat/models/pagination';
import {z} from 'zod';
import type {ServiceContext} from '../../context';
import type {Caller} from '../../http/httpApp';
import {buildPage, decodeCursor} from '../../http/pagination';
import {mapOrder, selectOrderRecords} from './orderRecord';

const orderCursorSchema = z.tuple([z.int()]);

/** The caller's orders as a buyer or as a seller, newest first. */
export async function listOrders(
  {database, settings}: Pick<ServiceContext, 'database' | 'settings'>,
  caller: Caller,
  {role, state: states, storeId, payment, cursor, limit}: OrderListQuery,
): Promise<Page<Order>> {
  const cursorKey = decodeCursor(cursor, orderCursorSchema);
  let query = selectOrderRecords(database);
  if (role === 'buyer') {
    query = query.where('orders.buyerId', '=', caller.userId);
  } else {
    // A condition on stores.ownerId would not let the index supply the order of the rows.
    const ownStoreId = database
      .selectFrom('stores')
      .select('id')
      .where('ownerId', '=', caller.userId);
    query = query.where('orders.storeId', '=', ownStoreId);
  }
  if (states) {
    query = query.where('orders.state', 'in', states);
  }
  if (storeId) {
    query = query.where('orders.storeId', '=', storeId);
  }
  if (payment === 'claimed') {
    query = query.where('orders.paymentStatus', '=', 'claimed');
  }
  if (payment === 'refund_due') {
    query = query.where('orders.isRefundDue', '=', true);
  }
  if (cursorKey) {
    query = query.where('orders.number', '<', cursorKey[0]);
  }
  const records = await query
    .orderBy('orders.number', 'desc')
    .limit(limit + 1)
    .execute();
  return buildPage(
    records,
    limit,
    record => [record.number],
    record => mapOrder(settings, record, caller.language),
  );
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
  const records = await selectOrderRecords(database)
    .where(builder =>
      'buyerId' in party
        ? builder('orders.buyerId', '=', party.buyerId)
        : builder('orders.storeId', '=', party.storeId),
    )
    .where('stores.hiddenAt', 'is', null)
    .where(builder =>
      builder.or([
        builder('orders.state', 'in', OPEN_ORDER_STATES),
        builder('orders.paymentStatus', '=', 'claimed'),
        builder('orders.isRefundDue', '=', true),
      ]),
    )
    .orderBy('orders.number', 'desc')
    .limit(limit)
    .execute();
  return records.map(record => mapOrder(settings, record, language));
}
