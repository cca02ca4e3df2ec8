import {createFormatters} from '@gallihaat/models/formatters';
import type {Language} from '@gallihaat/models/language';
import {formatMoney} from '@gallihaat/models/money';
import {jsonArrayFrom} from 'kysely/helpers/postgres';
import type {Readable} from 'node:stream';
import type {Database, Row} from '../../database/database';
import {getLocalizedName, type LocalizedNames} from '../../locales/localizedName';
import {getTranslator} from '../../locales/translator';
import {convertToRupees, formatPhoneCell, formatTimeCell} from './cellFormats';
import {createCsvStream, EXPORT_BATCH_SIZE} from './csvStream';

type LineRow = LocalizedNames & Pick<Row<'orderLines'>, 'qty' | 'unit' | 'lineTotalMinor'>;

interface OrderRow extends Row<'orders'> {
  customerName: string | null;
  customerPhone: string | null;
  lines: LineRow[];
}

function readOrderBatch(
  database: Database,
  storeId: string,
  lastOrderNumber: number,
): Promise<OrderRow[]> {
  return database
    .selectFrom('orders')
    .leftJoin('customers', join =>
      join
        .onRef('customers.buyerId', '=', 'orders.buyerId')
        .onRef('customers.storeId', '=', 'orders.storeId'),
    )
    .selectAll('orders')
    .select(eb => [
      'customers.name as customerName',
      'customers.phone as customerPhone',
      jsonArrayFrom(
        eb
          .selectFrom('orderLines')
          .select(['orderLines.name', 'nameHi', 'nameMr', 'qty', 'unit', 'lineTotalMinor'])
          .whereRef('orderId', '=', 'orders.id')
          .where('isUnavailable', '=', false)
          .orderBy('lineIndex'),
      ).as('lines'),
    ])
    .where('orders.storeId', '=', storeId)
    .where('number', '>', lastOrderNumber)
    .orderBy('number')
    .limit(EXPORT_BATCH_SIZE)
    .execute();
}

/** One row for each order, oldest first. */
export function exportOrders(
  database: Database,
  storeId: string,
  language: Language,
): Promise<Readable> {
  const t = getTranslator(language, 'exports');
  const translateTerm = getTranslator(language, 'terms');
  const {formatQuantity} = createFormatters(translateTerm, language);

  function formatLine(line: LineRow): string {
    const label = `${getLocalizedName(line, language)} ${formatQuantity(line.qty, line.unit)}`;
    return line.lineTotalMinor === null ? label : `${label} (${formatMoney(line.lineTotalMinor)})`;
  }

  return createCsvStream<OrderRow>({
    readBatch: lastOrder => readOrderBatch(database, storeId, lastOrder?.number ?? 0),
    columns: {
      [t('columns.orderNumber')]: order => order.number,
      [t('columns.date')]: order => formatTimeCell(order.createdAt),
      [t('columns.customer')]: order => order.customerName ?? translateTerm('deletedUser'),
      [t('columns.phone')]: order => formatPhoneCell(order.customerPhone),
      [t('columns.state')]: order => t(`orderStates.${order.state}`),
      [t('columns.lines')]: order => order.lines.map(formatLine).join('; '),
      [t('columns.subtotal')]: order => convertToRupees(order.subtotalMinor),
      [t('columns.discount')]: order => convertToRupees(order.discountMinor),
      [t('columns.deliveryFee')]: order => convertToRupees(order.deliveryFeeMinor),
      [t('columns.total')]: order => convertToRupees(order.totalMinor),
      [t('columns.paymentMethod')]: order => translateTerm(`paymentMethods.${order.paymentMethod}`),
      [t('columns.paymentStatus')]: order => t(`paymentStatuses.${order.paymentStatus}`),
      [t('columns.paid')]: order => convertToRupees(order.paidMinor),
      [t('columns.fulfilment')]: order =>
        translateTerm(`fulfilments.${order.pincode ? 'courier' : order.fulfilment}`),
      [t('columns.address')]: order => order.address,
      [t('columns.pincode')]: order => order.pincode,
      [t('columns.courierName')]: order => order.courierName,
      [t('columns.trackingRef')]: order => order.trackingRef,
      [t('columns.completedAt')]: order => formatTimeCell(order.completedAt),
    },
  });
}
