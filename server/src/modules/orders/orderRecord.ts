import type {Language} from '@gallihaat/models/language';
import type {Order, OrderLine} from '@gallihaat/models/order';
import type {Nullable, SelectQueryBuilder} from 'kysely';
import {jsonArrayFrom} from 'kysely/helpers/postgres';
import type {Database, Tables} from '../../database/database';
import {getLocalizedName, type LocalizedNames} from '../../locales/localizedName';
import type {Settings} from '../../settings';
import {getMediaUrl} from '../media/media.service';

/** An order as stored, with its lines and the names of its parties. */
export interface OrderRecord extends Omit<Order, 'storePhotoUrl' | 'buyerName' | 'lines'> {
  storePhotoId: string | null;
  buyerName: string | null;
  lines: (OrderLine & LocalizedNames)[];
}

type OrderRecordQuery = SelectQueryBuilder<
  Omit<Tables, 'users'> & {users: Nullable<Tables['users']>},
  'orders' | 'stores' | 'users',
  OrderRecord
>;

/** Selects orders with their lines in one statement. */
export function selectOrderRecords(database: Database): OrderRecordQuery {
  return database
    .selectFrom('orders')
    .innerJoin('stores', 'stores.id', 'orders.storeId')
    .leftJoin('users', 'users.id', 'orders.buyerId')
    .select(builder => [
      'orders.id',
      'orders.number',
      'orders.storeId',
      'stores.name as storeName',
      'stores.category as storeCategory',
      'stores.photoId as storePhotoId',
      'orders.buyerId',
      'users.name as buyerName',
      'orders.offerId',
      'orders.subtotalMinor',
      'orders.discountMinor',
      'orders.deliveryFeeMinor',
      'orders.totalMinor',
      'orders.fulfilment',
      'orders.address',
      'orders.pincode',
      'orders.paymentMethod',
      'orders.paymentStatus',
      'orders.paidMinor',
      'orders.isRefundDue',
      'orders.state',
      'orders.courierName',
      'orders.trackingRef',
      'orders.createdAt',
      'orders.updatedAt',
      jsonArrayFrom(
        builder
          .selectFrom('orderLines as line')
          .select([
            'line.id',
            'line.storeItemId',
            'line.globalProductId',
            'line.requestText',
            'line.name',
            'line.nameHi',
            'line.nameMr',
            'line.qty',
            'line.unit',
            'line.unitPriceMinor',
            'line.lineTotalMinor',
            'line.note',
            'line.isRequest',
            'line.isUnavailable',
          ])
          .whereRef('line.orderId', '=', 'orders.id')
          .orderBy('line.lineIndex'),
      ).as('lines'),
    ]);
}

/** The route's response schema removes the columns that `Order` does not declare. */
export function mapOrder(settings: Settings, record: OrderRecord, language: Language): Order {
  return {
    ...record,
    storePhotoUrl: getMediaUrl(settings, record.storePhotoId),
    buyerName: record.buyerName ?? '',
    lines: record.lines.map(line => ({...line, name: getLocalizedName(line, language)})),
  };
}
