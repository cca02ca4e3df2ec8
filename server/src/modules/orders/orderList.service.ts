import type {Language} from '@gallihaat/models/language';
import {
  OPEN_ORDER_STATES,
  type Order,
  type OrderListQuery,
  type OrderPage,
  type OrderState,
  type OrderSummary,
} from '@gallihaat/models/order';
import {sql} from 'kysely';
import {z} from 'zod';
import type {ServiceContext} from '../../context';
import type {Database} from '../../database/database';
import {prepareListQuery} from '../../database/preparedListQuery';
import {prepareQuery, type Operands} from '../../database/preparedQuery';
import type {Caller} from '../../http/httpApp';
import {buildPage, decodeCursor, type CursorKey} from '../../http/pagination';
import {
  addStorePhotoUrl,
  selectFullOrders,
  selectOrderSummaries,
  type OrderQuery,
} from './orderQueries';

const orderCursorSchema = z.tuple([z.int()]);

function getSortKey(order: Pick<Order, 'number'>): CursorKey {
  return [order.number];
}

interface PageRequest {
  buyerId?: string;
  sellerId?: string;
  storeId?: string;
  /** Unlike `states`, this lets an index on the state return the orders already sorted. */
  state?: OrderState;
  states?: readonly OrderState[];
  paymentStatus?: 'claimed';
  isRefundDue?: true;
  cursorNumber?: number;
  rowCount: number;
  language: Language;
}

function selectSummaryPage(
  database: Database,
  {sellerId, states, cursorNumber, rowCount, language, ...columnFilters}: Operands<PageRequest>,
): OrderQuery<OrderSummary> {
  let query = database.selectFrom('orders').where(builder => builder.and(columnFilters));
  if (sellerId !== undefined) {
    const ownStoreId = database.selectFrom('stores').select('id').where('ownerId', '=', sellerId);
    query = query.where('storeId', '=', ownStoreId);
  }
  if (states !== undefined) {
    query = query.where('state', '=', sql<OrderState>`ANY (${states})`);
  }
  if (cursorNumber !== undefined) {
    query = query.where('number', '<', cursorNumber);
  }
  return selectOrderSummaries(database, query.orderBy('number', 'desc').limit(rowCount), language);
}

function selectFullPage(database: Database, request: Operands<PageRequest>): OrderQuery<Order> {
  return selectFullOrders(selectSummaryPage(database, request), request.language);
}

// A seller's page is not prepared, because its best index depends on the filter's values.
const loadBuyerSummaries = prepareListQuery(selectSummaryPage, [
  'id',
  'number',
  'storeId',
  'storeName',
  'storeCategory',
  'storePhotoId',
  'buyerId',
  'buyerName',
  'lineCount',
  'linePreview',
  'hasUnpricedLine',
  'totalMinor',
  'fulfilment',
  'pincode',
  'paymentMethod',
  'paymentStatus',
  'paidMinor',
  'isRefundDue',
  'state',
  'createdAt',
]);
const loadBuyerOrders = prepareQuery(selectFullPage);

/** The caller's orders as a buyer or as a seller, newest first, in one statement. */
export async function listOrders(
  {database, settings}: Pick<ServiceContext, 'database' | 'settings'>,
  {userId, language}: Caller,
  {role, state: states, storeId, payment, view, cursor, limit}: OrderListQuery,
): Promise<OrderPage> {
  const request: PageRequest = {
    storeId,
    cursorNumber: decodeCursor(cursor, orderCursorSchema)?.[0],
    rowCount: limit + 1,
    language,
    ...(role === 'buyer' ? {buyerId: userId} : {sellerId: userId}),
    ...(states?.length === 1 ? {state: states[0]} : {states}),
    ...(payment === 'claimed' && {paymentStatus: 'claimed'}),
    ...(payment === 'refund_due' && {isRefundDue: true}),
  };
  if (view === 'summary') {
    const rows =
      role === 'buyer'
        ? await loadBuyerSummaries(database, request)
        : await selectSummaryPage(database, request).execute();
    return {view, ...buildPage(rows, limit, getSortKey, row => addStorePhotoUrl(settings, row))};
  }
  const rows =
    role === 'buyer'
      ? await loadBuyerOrders(database, request)
      : await selectFullPage(database, request).execute();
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
