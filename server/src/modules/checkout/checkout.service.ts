import type {CreateOrderInput} from '@gallihaat/models/checkout';
import type {OrderDetail} from '@gallihaat/models/order';
import {sql} from 'kysely';
import type {ServiceContext} from '../../context';
import {isUniqueViolation, type Database} from '../../database/database';
import {prepareQuery, type Operands} from '../../database/preparedQuery';
import {ApiError} from '../../http/apiError';
import type {Caller} from '../../http/httpApp';
import {assertSameRequest, hashRequest} from '../../http/idempotency';
import {assertNotBlocked} from '../blocks/blocks.service';
import {ensureCustomer} from '../ledger/customerLifecycle.service';
import {assertCreditAvailable} from '../ledger/orderCredit.service';
import {getOrderDetail} from '../orders/orderDetail.service';
import {publishOrderEvent} from '../orders/orderEvents.service';
import {STORE_COLUMNS, type VisibleStore} from '../stores/storeAccess.service';
import {resolveDestination} from './destination';
import {insertOrder} from './orderInsertion';
import {assertNotOwnStore, buildQuote, priceCart} from './quote.service';

const lockCheckoutRows = prepareQuery(
  (transaction, ids: Operands<{orderId: string; storeId: string; buyerId: string}>) =>
    transaction
      .selectFrom(['users', 'stores'])
      .select([...STORE_COLUMNS, 'users.lat as buyerLat', 'users.lng as buyerLng'])
      .select(
        sql`pg_advisory_xact_lock(hashtext('orders'), hashtext(${ids.orderId}))`.as('orderLock'),
      )
      .where('users.id', '=', ids.buyerId)
      .where('stores.id', '=', ids.storeId)
      .where('stores.hiddenAt', 'is', null)
      .forKeyShare()
      .$narrowType<{ownerId: string}>(),
);

/**
 * The key-share locks make account and store deletion wait for this order. The advisory lock makes
 * a retry wait for an earlier attempt with the same id, so a refusal proves that no order exists.
 */
async function lockBuyerAndStore(
  transaction: Database,
  buyerId: string,
  {id, storeId}: CreateOrderInput,
): Promise<VisibleStore & {buyerLat: number | null; buyerLng: number | null}> {
  const [row] = await lockCheckoutRows(transaction, {orderId: id, storeId, buyerId});
  if (!row) {
    throw new ApiError('NOT_FOUND', `Store ${storeId} or user ${buyerId} does not exist`);
  }
  return row;
}

function assertStoreAcceptsOrder(store: VisibleStore, input: CreateOrderInput): void {
  if (!store.isOpen) {
    throw new ApiError('STORE_CLOSED', `Store ${store.id} has isOpen false`);
  }
  if (input.paymentMethod === 'upi' && store.upiId === null) {
    throw new ApiError('UPI_NOT_OFFERED', `Store ${store.id} has no upiId`);
  }
}

async function createOrder(
  {clock, settings}: ServiceContext,
  transaction: Database,
  caller: Caller,
  input: CreateOrderInput,
): Promise<{sellerId: string}> {
  const {id, storeId, fulfilment, paymentMethod, expectedTotalMinor} = input;
  const buyerId = caller.userId;
  const {buyerLat, buyerLng, ...store} = await lockBuyerAndStore(transaction, buyerId, input);
  assertNotOwnStore(store, buyerId);
  await assertNotBlocked(transaction, buyerId, store.ownerId);
  assertStoreAcceptsOrder(store, input);
  const destination = resolveDestination(store, input, {lat: buyerLat, lng: buyerLng});

  const createdAt = clock.getTimestamp();
  const cart = await priceCart(transaction, caller, input, createdAt);
  const {lines, offerId, subtotalMinor, discountMinor, totalMinor} = cart;
  const hasUnavailableLine = lines.some(line => line.isUnavailable);
  if (hasUnavailableLine || totalMinor !== expectedTotalMinor) {
    throw new ApiError(
      hasUnavailableLine ? 'ITEM_UNAVAILABLE' : 'TOTAL_MISMATCH',
      `The quote changed: expectedTotalMinor ${expectedTotalMinor}, totalMinor ${totalMinor}`,
      {details: await buildQuote({database: transaction, settings}, caller, store, cart)},
    );
  }

  await ensureCustomer(transaction, {storeId, buyerId, isPhoneShared: true}, createdAt);
  if (paymentMethod === 'khata') {
    await assertCreditAvailable(transaction, {id, storeId, buyerId, totalMinor});
  }
  const order = {
    id,
    requestHash: hashRequest(buyerId, input),
    storeId,
    buyerId,
    offerId,
    subtotalMinor,
    discountMinor,
    totalMinor,
    fulfilment,
    ...destination,
    paymentMethod,
    createdAt,
  };
  await insertOrder(transaction, order, lines);
  return {sellerId: store.ownerId};
}

/** Throws ID_CONFLICT when the id belongs to another user or to other content. */
async function isReplay(
  database: Database,
  buyerId: string,
  input: CreateOrderInput,
): Promise<boolean> {
  const existingOrder = await database
    .selectFrom('orders')
    .select(['id', 'requestHash'])
    .where('id', '=', input.id)
    .executeTakeFirst();
  if (existingOrder) {
    assertSameRequest(existingOrder, hashRequest(buyerId, input));
  }
  return existingOrder !== undefined;
}

/** Creates the order, or returns the one that the same request created earlier. */
export async function placeOrder(
  context: ServiceContext,
  caller: Caller,
  input: CreateOrderInput,
): Promise<OrderDetail> {
  const {database, events} = context;
  const buyerId = caller.userId;
  try {
    const {sellerId} = await database
      .transaction()
      .execute(transaction => createOrder(context, transaction, caller, input));
    publishOrderEvent(
      events,
      {...input, buyerId, state: 'placed', paymentStatus: 'unpaid'},
      {action: 'place', actorId: buyerId, sellerId},
    );
  } catch (error) {
    // A replay fails on the primary key, or earlier on a rule whose outcome has changed since.
    const isRefusal = error instanceof ApiError || isUniqueViolation(error, 'orders_pkey');
    if (!isRefusal || !(await isReplay(database, buyerId, input))) {
      throw error;
    }
  }
  return getOrderDetail(context, caller, input.id);
}
