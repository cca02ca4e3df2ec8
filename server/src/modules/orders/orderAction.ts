import type {OrderDetail, OrderEvent} from '@gallihaat/models/order';
import {getAmountDueMinor} from '@gallihaat/models/orderPayment';
import type {PaymentInput, TransitionInput} from '@gallihaat/models/orderRequests';
import type {OrderRefusal} from '@gallihaat/models/orderRules';
import type {Timestamp} from '@gallihaat/models/primitives';
import type {Updateable} from 'kysely';
import type {ServiceContext} from '../../context';
import type {Database, Tables} from '../../database/database';
import {ApiError} from '../../http/apiError';
import type {Caller} from '../../http/httpApp';
import {hashRequest} from '../../http/idempotency';
import {getOrderDetail} from './orderDetail.service';
import {publishOrderEvent} from './orderEvents.service';

/** One request's transaction, which holds the lock on its order. */
export interface ActionContext {
  transaction: Database;
  timestamp: Timestamp;
  requestId: string | null;
  requestHash: string | null;
  readOrder: () => Promise<OrderDetail>;
}

export interface ActionEffect {
  changes?: Updateable<Tables['orders']>;
  /** The amount that the timeline shows. */
  amountMinor?: number;
}

/**
 * Locks both parties, the store and the order, in that order, and returns the store's owner.
 * The key-share locks make account and store deletion wait for the action.
 */
async function lockOrder(transaction: Database, orderId: string): Promise<string | undefined> {
  const orderQuery = transaction.selectFrom('orders').where('id', '=', orderId);
  const ownerQuery = transaction
    .selectFrom('stores')
    .select('ownerId')
    .where('id', '=', orderQuery.select('storeId'));
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', 'in', [orderQuery.select('buyerId'), ownerQuery])
    .forKeyShare()
    .execute();
  const store = await ownerQuery.forKeyShare().executeTakeFirst();
  // FOR UPDATE would deadlock with a ledger write that holds the customer and references the order.
  await orderQuery.select('id').forNoKeyUpdate().execute();
  return store?.ownerId ?? undefined;
}

async function hasAppliedRequest(
  transaction: Database,
  orderId: string,
  requestHash: string,
): Promise<boolean> {
  const event = await transaction
    .selectFrom('orderEvents')
    .select('id')
    .where('orderId', '=', orderId)
    .where('requestHash', '=', requestHash)
    .executeTakeFirst();
  return event !== undefined;
}

/** Keeps a seller from settling an amount that the buyer's claim or cancellation has changed. */
function assertExpectedAmountDue(order: OrderDetail, expectedDueMinor: number | undefined): void {
  const dueMinor = getAmountDueMinor(order);
  if (expectedDueMinor !== undefined && expectedDueMinor !== dueMinor) {
    throw new ApiError(
      'AMOUNT_DUE_MISMATCH',
      `Order ${order.id}: expectedDueMinor ${expectedDueMinor} differs from dueMinor ${dueMinor}`,
    );
  }
}

export function buildRefusalError(
  refusal: OrderRefusal,
  order: OrderDetail,
  action: OrderEvent['action'],
): ApiError {
  return new ApiError(
    refusal,
    `Order ${order.id}: action "${action}" is invalid for role "${order.role}" in state ` +
      `"${order.state}" with paymentStatus "${order.paymentStatus}"`,
  );
}

/** Writes `effect` with its timeline event, and returns the changed order. */
export async function saveActionEffect(
  {transaction, timestamp, requestId, requestHash, readOrder}: ActionContext,
  order: OrderDetail,
  action: OrderEvent['action'],
  {changes, amountMinor}: ActionEffect,
): Promise<OrderDetail> {
  await transaction
    .updateTable('orders')
    .set({...changes, updatedAt: timestamp})
    .where('id', '=', order.id)
    .execute();
  await transaction
    .insertInto('orderEvents')
    .values({
      orderId: order.id,
      requestId,
      requestHash,
      action,
      role: order.role,
      state: changes?.state ?? order.state,
      amountMinor,
      createdAt: timestamp,
    })
    .execute();
  return readOrder();
}

/**
 * Runs `applyAction` on the locked order in one transaction, and publishes the result after commit.
 * A retry of a committed request returns the order as it is now.
 */
export async function performOrderAction<Input extends TransitionInput | PaymentInput>(
  {clock, database, events, settings}: ServiceContext,
  caller: Caller,
  orderId: string,
  input: Input,
  applyAction: (context: ActionContext, order: OrderDetail, input: Input) => Promise<OrderDetail>,
): Promise<OrderDetail> {
  const {requestId = null} = input;
  const requestHash = requestId && hashRequest(caller.userId, input);

  const {order, sellerId, isRetry} = await database.transaction().execute(async transaction => {
    const readOrder = (): Promise<OrderDetail> =>
      getOrderDetail({database: transaction, settings}, caller, orderId);
    const ownerId = await lockOrder(transaction, orderId);
    const lockedOrder = await readOrder();
    if (requestHash && (await hasAppliedRequest(transaction, orderId, requestHash))) {
      return {order: lockedOrder, sellerId: ownerId, isRetry: true};
    }
    assertExpectedAmountDue(lockedOrder, input.expectedDueMinor);
    const timestamp = clock.getTimestamp();
    const actionContext = {transaction, timestamp, requestId, requestHash, readOrder};
    const changedOrder = await applyAction(actionContext, lockedOrder, input);
    return {order: changedOrder, sellerId: ownerId, isRetry: false};
  });

  if (sellerId && !isRetry) {
    publishOrderEvent(events, order, {action: input.action, actorId: caller.userId, sellerId});
  }
  return order;
}
