import type {Language} from '@gallihaat/models/language';
import {
  orderLineSchema,
  PREVIEW_LINE_COUNT,
  type Order,
  type OrderSummary,
} from '@gallihaat/models/order';
import {sql, type Nullable, type RawBuilder, type SelectQueryBuilder} from 'kysely';
import type {Database, Tables} from '../../database/database';
import {buildJsonArray} from '../../database/jsonRows';
import type {Operand} from '../../database/preparedQuery';
import {buildLocalizedName} from '../../locales/localizedName';
import type {Settings} from '../../settings';
import {getMediaUrl} from '../media/media.service';

type LineSummary = Pick<OrderSummary, 'lineCount' | 'linePreview' | 'hasUnpricedLine'>;

/** Selects `Response`, with the id of the store's photo in place of its URL. */
export type OrderQuery<Response> = SelectQueryBuilder<
  Omit<Tables, 'users'> & {users: Nullable<Tables['users']>; lineSummary: LineSummary},
  'orders' | 'stores' | 'users' | 'lineSummary',
  Omit<Response, 'storePhotoUrl'> & {storePhotoId: string | null}
>;

function buildLineSummary(language: Operand<Language>): RawBuilder<LineSummary> {
  return sql`(
    SELECT
      count(*) AS line_count,
      coalesce(
        string_agg(${buildLocalizedName(language)}, ', ' ORDER BY line.line_index)
          FILTER (WHERE line.line_index < ${PREVIEW_LINE_COUNT}),
        ''
      ) AS line_preview,
      bool_or(line.unit_price_minor IS NULL AND NOT line.is_unavailable) IS TRUE
        AS has_unpriced_line
    FROM order_lines AS line
    WHERE line.order_id = orders.id
  )`;
}

/**
 * `orderRows` filters, sorts and limits the orders table alone, so the joins run only for the rows
 * that are returned. The result is newest first.
 */
export function selectOrderSummaries(
  database: Database,
  orderRows: SelectQueryBuilder<Tables, 'orders', object>,
  language: Operand<Language>,
): OrderQuery<OrderSummary> {
  return database
    .selectFrom(orderRows.selectAll('orders').as('orders'))
    .innerJoin('stores', 'stores.id', 'orders.storeId')
    .leftJoin('users', 'users.id', 'orders.buyerId')
    .crossJoinLateral(buildLineSummary(language).as('lineSummary'))
    .select([
      'orders.id',
      'orders.number',
      'orders.storeId',
      'stores.name as storeName',
      'stores.category as storeCategory',
      'stores.photoId as storePhotoId',
      'orders.buyerId',
      sql<string>`coalesce(users.name, '')`.as('buyerName'),
      'lineSummary.lineCount',
      'lineSummary.linePreview',
      'lineSummary.hasUnpricedLine',
      'orders.totalMinor',
      'orders.fulfilment',
      'orders.pincode',
      'orders.paymentMethod',
      'orders.paymentStatus',
      'orders.paidMinor',
      'orders.isRefundDue',
      'orders.state',
      'orders.createdAt',
    ])
    .orderBy('orders.number', 'desc');
}

/** Adds the lines and the other columns that an `Order` has beyond its summary. */
export function selectFullOrders(
  summaries: OrderQuery<OrderSummary>,
  language: Operand<Language>,
): OrderQuery<Order> {
  return summaries.select(builder => [
    'orders.offerId',
    'orders.subtotalMinor',
    'orders.discountMinor',
    'orders.deliveryFeeMinor',
    'orders.address',
    'orders.courierName',
    'orders.trackingRef',
    'orders.updatedAt',
    buildJsonArray(
      builder
        .selectFrom('orderLines as line')
        .select([
          'line.id',
          'line.storeItemId',
          'line.globalProductId',
          'line.requestText',
          buildLocalizedName(language).as('name'),
          sql<number>`trim_scale(line.qty)`.as('qty'),
          'line.unit',
          'line.unitPriceMinor',
          'line.lineTotalMinor',
          sql<number | null>`trim_scale(line.original_qty)`.as('originalQty'),
          'line.originalUnit',
          'line.originalUnitPriceMinor',
          'line.note',
          'line.isRequest',
          'line.isUnavailable',
        ])
        .whereRef('line.orderId', '=', 'orders.id')
        .orderBy('line.lineIndex'),
      orderLineSchema,
    ).as('lines'),
  ]);
}

export function addStorePhotoUrl<OrderRow extends {storePhotoId: string | null}>(
  settings: Settings,
  row: OrderRow,
): OrderRow & Pick<OrderSummary, 'storePhotoUrl'> {
  return {storePhotoUrl: getMediaUrl(settings, row.storePhotoId), ...row};
}
