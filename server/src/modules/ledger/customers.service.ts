import type {
  CreateCustomerInput,
  Customer,
  CustomerParams,
  UpdateCustomerInput,
} from '@gallihaat/models/customer';
import {buildBalanceChange} from '@gallihaat/models/ledger';
import {randomUUID} from 'node:crypto';
import type {ServiceContext} from '../../context';
import type {Database} from '../../database/database';
import {ApiError} from '../../http/apiError';
import {assertSameRequest, hashRequest} from '../../http/idempotency';
import {buildSearchTerms} from '../../search/searchKey';
import type {VisibleStore} from '../stores/storeAccess.service';
import {lockStoreAgainstDeletion} from '../stores/storeLock';
import {assertNotArchived, lockCustomer} from './customerAccess.service';
import {getCustomer} from './customerList.service';
import {appendLedgerEntry} from './entryWriter.service';

/** The phone is never looked up among users, so the result cannot reveal whether it has an account. */
export function createUnregisteredCustomer(
  {clock, database}: ServiceContext,
  store: VisibleStore,
  input: CreateCustomerInput,
): Promise<Customer> {
  const {id = randomUUID(), openingBalanceMinor = 0, ...columns} = input;
  const requestHash = hashRequest(store.ownerId, input);
  const createdAt = clock.getTimestamp();

  return database.transaction().execute(async transaction => {
    await lockStoreAgainstDeletion(transaction, store.id);
    const inserted = await transaction
      .insertInto('customers')
      .values({
        ...columns,
        id,
        requestHash,
        storeId: store.id,
        searchKey: buildSearchTerms([input.name]),
        lastActivityAt: createdAt,
      })
      .onConflict(conflict => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirst();

    if (!inserted) {
      const existing = await transaction
        .selectFrom('customers')
        .select(['id', 'requestHash'])
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
      assertSameRequest(existing, requestHash);
    } else if (openingBalanceMinor !== 0) {
      await appendLedgerEntry(transaction, inserted, {
        type: 'adjustment',
        source: 'opening_balance',
        ...buildBalanceChange(openingBalanceMinor),
        createdAt,
      });
    }
    return getCustomer(transaction, {storeId: store.id, customerId: id});
  });
}

export function updateCustomer(
  database: Database,
  params: CustomerParams,
  input: UpdateCustomerInput,
): Promise<Customer> {
  return database.transaction().execute(async transaction => {
    const customer = await lockCustomer(transaction, params);
    assertNotArchived(customer);
    if (customer.buyerId && input.phone !== undefined && input.phone !== customer.phone) {
      throw new ApiError('CUSTOMER_PHONE_READ_ONLY', `Customer ${customer.id} has a buyerId`);
    }
    await transaction
      .updateTable('customers')
      .set({...input, searchKey: buildSearchTerms([input.name ?? customer.name])})
      .where('id', '=', customer.id)
      .execute();
    return getCustomer(transaction, params);
  });
}
