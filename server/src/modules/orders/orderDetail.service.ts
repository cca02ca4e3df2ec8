import type {OrderDetail, OrderEvent} from '@gallihaat/models/order';
import {jsonArrayFrom, jsonObjectFrom} from 'kysely/helpers/postgres';
import type {ServiceContext} from '../../context';
import {prepareQuery, type Operands} from '../../database/preparedQuery';
import {ApiError} from '../../http/apiError';
import type {Caller} from '../../http/httpApp';
import {addStorePhotoUrl, selectFullOrders, selectOrderSummaries} from './orderQueries';
import {buildUpiPayeeName} from './upiPayeeName';

const findOrderRecords = prepareQuery((database, request: Operands<Caller & {orderId: string}>) => {
  const {orderId, userId, language} = request;
  const orderRows = database.selectFrom('orders').where('id', '=', orderId);
  const summaries = selectOrderSummaries(database, orderRows, language);
  return selectFullOrders(summaries, language)
    .select(builder => [
      'stores.upiId',
      'stores.hiddenAt as storeHiddenAt',
      'users.phone as buyerPhone',
      jsonObjectFrom(
        builder
          .selectFrom('customers')
          .select(['customers.id', 'customers.balanceMinor'])
          .whereRef('customers.buyerId', '=', 'orders.buyerId')
          .whereRef('customers.storeId', '=', 'orders.storeId'),
      ).as('customer'),
      jsonArrayFrom(
        builder
          .selectFrom('ledgerEntries')
          .select('ledgerEntries.source')
          .whereRef('ledgerEntries.orderId', '=', 'orders.id'),
      ).as('ledgerEntries'),
      jsonArrayFrom(
        builder
          .selectFrom('orderEvents as event')
          .select([
            'event.action',
            'event.role',
            'event.state',
            'event.amountMinor',
            'event.requestId',
            'event.createdAt',
          ])
          .$narrowType<Pick<OrderEvent, 'action'>>()
          .whereRef('event.orderId', '=', 'orders.id')
          .orderBy('event.id'),
      ).as('events'),
    ])
    .where(builder => builder('orders.buyerId', '=', userId).or('stores.ownerId', '=', userId));
});

/** Reads an order as the caller may see it, in one statement. Only its buyer and seller find it. */
export async function getOrderDetail(
  {database, settings}: Pick<ServiceContext, 'database' | 'settings'>,
  {userId, language}: Caller,
  orderId: string,
): Promise<OrderDetail> {
  const [record] = await findOrderRecords(database, {orderId, userId, language});
  if (!record) {
    throw new ApiError('NOT_FOUND', `Order ${orderId} does not exist for user ${userId}`);
  }

  const isSeller = record.buyerId !== userId;
  const isReadOnly = record.storeHiddenAt !== null;
  const upiId = !isReadOnly && (isSeller || record.paymentMethod === 'upi') ? record.upiId : null;
  return {
    ...addStorePhotoUrl(settings, record),
    // Inside JSON, PostgreSQL writes a timestamp in the session's time zone.
    events: record.events.map(event => ({
      ...event,
      createdAt: new Date(event.createdAt).toISOString(),
    })),
    role: isSeller ? 'seller' : 'buyer',
    buyerPhone: isSeller ? record.buyerPhone : null,
    customer: isSeller ? record.customer : null,
    upiId,
    upiPayeeName: upiId && buildUpiPayeeName(record.storeName, upiId),
    isUpiAccepted: record.upiId !== null,
    hasLedgerCredit: record.ledgerEntries.some(entry => entry.source === 'order'),
    isLedgerCreditReversed: record.ledgerEntries.some(entry => entry.source === 'reversal'),
    isReadOnly,
  };
}
