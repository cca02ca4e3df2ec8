import type {Language} from '@gallihaat/models/language';
import {
  OPEN_ORDER_STATES,
  orderSchema,
  orderSummarySchema,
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
import {hideFromPlanner, prepareQuery, type Operands} from '../../database/preparedQuery';
import type {Caller} from '../../http/httpApp';
import {decodeCursor} from '../../http/pagination';
import {
  buildRowLimit,
  readSerializedPage,
  selectSerializedPage,
  type SerializedPage,
  type SerializedPageQuery,
} from '../../http/serializedPage';
import {buildMediaUrl, getMediaUrlTemplate} from '../media/media.service';
import {
  addStorePhotoUrl,
  selectFullOrders,
  selectOrderSummaries,
  type OrderQuery,
} from './orderQueries';

const orderCursorSchema = z.tuple([z.int()]);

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
  limit: number;
  language: Language;
  mediaUrlTemplate: string;
}

function selectPageRows(
  database: Database,
  request: Operands<PageRequest>,
): OrderQuery<OrderSummary> {
  const {buyerId, storeId, state, paymentStatus, isRefundDue} = request;
  const {sellerId, states, cursorNumber, limit, language} = request;
  let query = database
    .selectFrom('orders')
    .where(builder => builder.and({storeId, state, paymentStatus, isRefundDue}))
    .orderBy('number', 'desc')
    .limit(buildRowLimit(limit));
  if (buyerId !== undefined) {
    query = query.where('buyerId', '=', hideFromPlanner<string>(buyerId, 'uuid'));
  }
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
  return selectOrderSummaries(database, query, language);
}

function selectPage(
  database: Database,
  view: OrderPage['view'],
  request: Operands<PageRequest>,
): SerializedPageQuery {
  const summaries = selectPageRows(database, request);
  const source = {
    computedFields: {storePhotoUrl: buildMediaUrl(request.mediaUrlTemplate, 'storePhotoId')},
    sortColumns: ['number' as const],
    limit: request.limit,
  };
  if (view === 'summary') {
    return selectSerializedPage(database, {
      ...source,
      itemSchema: orderSummarySchema,
      rows: summaries,
    });
  }
  const orders = selectFullOrders(summaries, request.language);
  return selectSerializedPage(database, {...source, itemSchema: orderSchema, rows: orders});
}

// A seller's page is not prepared, because its best index depends on the filter's values.
const BUYER_PAGE_LOADERS = {
  summary: prepareQuery((database, request: Operands<PageRequest>) =>
    selectPage(database, 'summary', request),
  ),
  full: prepareQuery((database, request: Operands<PageRequest>) =>
    selectPage(database, 'full', request),
  ),
};

/** The caller's orders as a buyer or as a seller, newest first, in one statement. */
export async function listOrders(
  {database, settings}: Pick<ServiceContext, 'database' | 'settings'>,
  {userId, language}: Caller,
  {role, state: states, storeId, payment, view, cursor, limit}: OrderListQuery,
): Promise<SerializedPage & Pick<OrderPage, 'view'>> {
  const request: PageRequest = {
    storeId,
    cursorNumber: decodeCursor(cursor, orderCursorSchema)?.[0],
    limit,
    language,
    mediaUrlTemplate: getMediaUrlTemplate(settings),
    ...(role === 'buyer' ? {buyerId: userId} : {sellerId: userId}),
    ...(states?.length === 1 ? {state: states[0]} : {states}),
    ...(payment === 'claimed' && {paymentStatus: 'claimed'}),
    ...(payment === 'refund_due' && {isRefundDue: true}),
  };
  const rows =
    role === 'buyer'
      ? await BUYER_PAGE_LOADERS[view](database, request)
      : await selectPage(database, view, request).execute();
  return {...readSerializedPage(rows), view};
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
