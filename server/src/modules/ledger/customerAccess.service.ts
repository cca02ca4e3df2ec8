import type {CustomerParams} from '@gallihaat/models/customer';
import type {SelectQueryBuilder} from 'kysely';
import type {Database, Row, Tables} from '../../database/database';
import {ApiError} from '../../http/apiError';
import {lockStoreAgainstDeletion} from '../stores/storeLock';

export type CustomerRow = Row<'customers'>;

function selectCustomer(
  database: Database,
  {storeId, customerId}: CustomerParams,
): SelectQueryBuilder<Tables, 'customers', CustomerRow> {
  return database
    .selectFrom('customers')
    .selectAll()
    .where('id', '=', customerId)
    .where('storeId', '=', storeId);
}

export function buildCustomerNotFoundError({storeId, customerId}: CustomerParams): ApiError {
  return new ApiError('NOT_FOUND', `Store ${storeId} has no active customer ${customerId}`);
}

export function assertNotArchived(customer: CustomerRow): void {
  if (customer.archivedAt) {
    throw buildCustomerNotFoundError({storeId: customer.storeId, customerId: customer.id});
  }
}

/** An active customer, or a merged one, whose entries stay readable. */
export function requireReadableCustomer(
  database: Database,
  params: CustomerParams,
): Promise<CustomerRow> {
  return selectCustomer(database, params)
    .where(eb => eb('archivedAt', 'is', null).or('mergedIntoCustomerId', 'is not', null))
    .executeTakeFirstOrThrow(() => buildCustomerNotFoundError(params));
}

export async function requireCustomer(
  database: Database,
  params: CustomerParams,
): Promise<CustomerRow> {
  const customer = await requireReadableCustomer(database, params);
  assertNotArchived(customer);
  return customer;
}

/**
 * Serializes the writes to one ledger. It also returns an archived customer, so that a request
 * replayed after a merge still finds its result.
 */
export async function lockCustomer(
  transaction: Database,
  params: CustomerParams,
): Promise<CustomerRow> {
  await lockStoreAgainstDeletion(transaction, params.storeId);
  return selectCustomer(transaction, params)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => buildCustomerNotFoundError(params));
}
