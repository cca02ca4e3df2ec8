import {createFormatters} from '@gallihaat/models/formatters';
import type {Language} from '@gallihaat/models/language';
import {formatMoney} from '@gallihaat/models/money';
import {isCourierOrder} from '@gallihaat/models/order';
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

function createLineFormatter(language: Language): (line: LineRow) => string {
  const {formatQuantity} = createFormatters(getTranslator(language, 'terms'), language);
  // A store's lines repeat few quantities, and a translation costs more than the rest of a line.
  const quantityTexts = new Map<string, string>();

  return line => {
    const quantityKey = `${line.qty} ${line.unit}`;
    const quantityText = quantityTexts.get(quantityKey) ?? formatQuantity(line.qty, line.unit);
    quantityTexts.set(quantityKey, quantityText);
    const label = `${getLocalizedName(line, language)} ${quantityText}`;
    return line.lineTotalMinor === null ? label : `${label} (${formatMoney(line.lineTotalMinor)})`;
  };
}

/** One row for each order, oldest first. */
export function exportOrders(
  database: Database,
  storeId: string,
  language: Language,
): Promise<Readable> {
  const t = getTranslator(language, 'exports');
  const translateTerm = getTranslator(language, 'terms');
  const stateLabels = t('orderStates', {returnObjects: true});
  const paymentStatusLabels = t('paymentStatuses', {returnObjects: true});
  const paymentMethodLabels = translateTerm('paymentMethods', {returnObjects: true});
  const fulfilmentLabels = translateTerm('fulfilments', {returnObjects: true});
  const deletedUserName = translateTerm('deletedUser');
  const formatLine = createLineFormatter(language);

  return createCsvStream<OrderRow>({
    readBatch: lastOrder => readOrderBatch(database, storeId, lastOrder?.number ?? 0),
    columns: {
      [t('columns.orderNumber')]: order => order.number,
      [t('columns.date')]: order => formatTimeCell(order.createdAt),
      [t('columns.customer')]: order => order.customerName ?? deletedUserName,
      [t('columns.phone')]: order => formatPhoneCell(order.customerPhone),
      [t('columns.state')]: order => stateLabels[order.state],
      [t('columns.lines')]: order => order.lines.map(formatLine).join('; '),
      [t('columns.subtotal')]: order => convertToRupees(order.subtotalMinor),
      [t('columns.discount')]: order => convertToRupees(order.discountMinor),
      [t('columns.deliveryFee')]: order => convertToRupees(order.deliveryFeeMinor),
      [t('columns.total')]: order => convertToRupees(order.totalMinor),
      [t('columns.paymentMethod')]: order => paymentMethodLabels[order.paymentMethod],
      [t('columns.paymentStatus')]: order => paymentStatusLabels[order.paymentStatus],
      [t('columns.paid')]: order => convertToRupees(order.paidMinor),
      [t('columns.fulfilment')]: order =>
        fulfilmentLabels[isCourierOrder(order) ? 'courier' : order.fulfilment],
      [t('columns.address')]: order => order.address,
      [t('columns.pincode')]: order => order.pincode,
      [t('columns.courierName')]: order => order.courierName,
      [t('columns.trackingRef')]: order => order.trackingRef,
      [t('columns.completedAt')]: order => formatTimeCell(order.completedAt),
    },
  });
}
