import {formatMoney} from '@gallihaat/models/money';
import type {Timestamp} from '@gallihaat/models/primitives';
import {sql} from 'kysely';
import type {Database, Row} from '../../database/database';
import {ApiError} from '../../http/apiError';
import type {CustomerRow} from './customerAccess.service';
import {appendLedgerEntry, buildReversal} from './entryWriter.service';

type OrderReference = Pick<Row<'orders'>, 'id' | 'storeId' | 'buyerId'>;

/** Whether checkout offers khata to `buyerId`: the customer's override, else the store's default. */
export async function isCreditAllowed(
  database: Database,
  store: Pick<Row<'stores'>, 'id' | 'creditAllowed'>,
  buyerId: string,
): Promise<boolean> {
  const customer = await database
    .selectFrom('customers')
    .select('creditAllowed')
    .where('buyerId', '=', buyerId)
    .where('storeId', '=', store.id)
    .executeTakeFirst();
  return customer?.creditAllowed ?? store.creditAllowed;
}

async function lockOrderCustomer(
  transaction: Database,
  order: OrderReference,
): Promise<CustomerRow & {storeCreditAllowed: boolean}> {
  const customer = await transaction
    .selectFrom('customers')
    .innerJoin('stores', 'stores.id', 'customers.storeId')
    .selectAll('customers')
    .select('stores.creditAllowed as storeCreditAllowed')
    .where('customers.buyerId', '=', order.buyerId)
    .where('customers.storeId', '=', order.storeId)
    .forNoKeyUpdate('customers')
    .executeTakeFirst();
  if (!customer) {
    throw new ApiError(
      'CUSTOMER_ACCOUNT_DELETED',
      `Order ${order.id}: buyerId ${order.buyerId} has no customer record`,
    );
  }
  return customer;
}

async function sumOtherPendingCredit(
  transaction: Database,
  order: OrderReference,
): Promise<number> {
  const {pendingMinor} = await transaction
    .selectFrom('orders')
    .select(sql<number>`coalesce(sum(total_minor), 0)`.as('pendingMinor'))
    .where('buyerId', '=', order.buyerId)
    .where('storeId', '=', order.storeId)
    .where('state', 'in', ['placed', 'priced'])
    .where('paymentMethod', '=', 'khata')
    .where('id', '<>', order.id)
    .executeTakeFirstOrThrow();
  return pendingMinor;
}

/**
 * Refuses a khata order unless credit is allowed and the limit covers the balance, the khata orders
 * not yet accepted, and this one. The customer stays locked, so concurrent orders are checked in turn.
 */
export async function assertCreditAvailable(
  transaction: Database,
  order: OrderReference & {totalMinor: number},
): Promise<void> {
  const customer = await lockOrderCustomer(transaction, order);
  if (!(customer.creditAllowed ?? customer.storeCreditAllowed)) {
    throw new ApiError('CREDIT_NOT_ALLOWED', `Credit is disabled for customer ${customer.id}`);
  }
  if (customer.creditLimitMinor === null) {
    return;
  }
  const pendingMinor = await sumOtherPendingCredit(transaction, order);
  const availableMinor = customer.creditLimitMinor - customer.balanceMinor - pendingMinor;
  if (order.totalMinor > availableMinor) {
    throw new ApiError(
      'CREDIT_LIMIT_EXCEEDED',
      `Order ${order.id}: totalMinor ${order.totalMinor} exceeds availableMinor ${availableMinor}`,
      {values: {available: formatMoney(Math.max(availableMinor, 0))}},
    );
  }
}

/** Writes the one credit of an order that the caller has locked. An amount of 0 writes nothing. */
export async function recordOrderCredit(
  transaction: Database,
  order: OrderReference,
  amountMinor: number,
  createdAt: Timestamp,
): Promise<void> {
  if (amountMinor === 0) {
    return;
  }
  await appendLedgerEntry(transaction, await lockOrderCustomer(transaction, order), {
    type: 'credit',
    direction: 'increase',
    source: 'order',
    amountMinor,
    orderId: order.id,
    createdAt,
  });
}

/** Reverses the credit of an order that the caller has locked, if it has one that still stands. */
export async function reverseOrderCredit(
  transaction: Database,
  order: OrderReference,
  createdAt: Timestamp,
): Promise<void> {
  const orderEntries = transaction
    .selectFrom('ledgerEntries')
    .selectAll()
    .where('orderId', '=', order.id);
  const credit = await orderEntries.where('type', '=', 'credit').executeTakeFirst();
  if (!credit) {
    return;
  }
  // The seller's own reversal holds only the customer lock, so it is looked up under that lock.
  const customer = await lockOrderCustomer(transaction, order);
  const reversal = await orderEntries.where('source', '=', 'reversal').executeTakeFirst();
  if (!reversal) {
    await appendLedgerEntry(transaction, customer, buildReversal(credit, createdAt));
  }
}
