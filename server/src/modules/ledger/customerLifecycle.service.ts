import type {Timestamp} from '@gallihaat/models/primitives';
import {sql} from 'kysely';
import type {Database} from '../../database/database';
import {prepareQuery, type Operands} from '../../database/preparedQuery';
import {buildSearchTerms} from '../../search/searchKey';
import {getUser} from '../users/users.service';

const ANONYMOUS_COLUMNS = {name: '', searchKey: '', phone: null};

interface BuyerContact {
  storeId: string;
  buyerId: string;
  /** An order shares the buyer's phone with the store. A chat does not. */
  isPhoneShared: boolean;
}

const findCustomers = prepareQuery((database, key: Operands<{storeId: string; buyerId: string}>) =>
  database
    .selectFrom('customers')
    .select(['id', 'phone'])
    .where(eb => eb.and(key)),
);

/** Returns the id of the buyer's customer record at the store, which the first contact creates. */
export async function ensureCustomer(
  database: Database,
  {storeId, buyerId, isPhoneShared}: BuyerContact,
  timestamp: Timestamp,
): Promise<string> {
  const [existing] = await findCustomers(database, {storeId, buyerId});
  if (existing && (existing.phone !== null || !isPhoneShared)) {
    return existing.id;
  }

  const buyer = await getUser(database, buyerId);
  const {id} = await database
    .insertInto('customers')
    .values({
      storeId,
      buyerId,
      name: buyer.name,
      searchKey: buildSearchTerms([buyer.name]),
      phone: isPhoneShared ? buyer.phone : null,
      lastActivityAt: timestamp,
    })
    .onConflict(conflict =>
      conflict
        .columns(['buyerId', 'storeId'])
        .doUpdateSet({phone: sql`coalesce(excluded.phone, customers.phone)`}),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

async function deleteCustomPrices(transaction: Database, customerIds: string[]): Promise<void> {
  await transaction
    .deleteFrom('customPrices')
    .where('customerId', '=', sql<string>`ANY (${customerIds})`)
    .execute();
}

/**
 * For account deletion, before the user's row is deleted. A record with a balance becomes an
 * unregistered customer; every other record is anonymized and archived, with the records that were
 * merged into it.
 */
export async function detachBuyerCustomers(
  transaction: Database,
  buyerId: string,
  timestamp: Timestamp,
): Promise<void> {
  const customers = await transaction
    .updateTable('customers')
    .set({buyerId: null, creditAllowed: null, creditLimitMinor: null})
    .where('buyerId', '=', buyerId)
    .returning('id')
    .execute();
  const customerIds = customers.map(customer => customer.id);

  await deleteCustomPrices(transaction, customerIds);
  const anonymizedCustomers = await transaction
    .updateTable('customers')
    .set({...ANONYMOUS_COLUMNS, archivedAt: timestamp})
    .where('id', '=', sql<string>`ANY (${customerIds})`)
    .where('balanceMinor', '=', 0)
    .returning('id')
    .execute();
  const anonymizedIds = anonymizedCustomers.map(customer => customer.id);
  await transaction
    .updateTable('customers')
    .set(ANONYMOUS_COLUMNS)
    .where('mergedIntoCustomerId', '=', sql<string>`ANY (${anonymizedIds})`)
    .execute();
}

/** For store deletion: anonymizes and archives every customer record. The entries remain. */
export async function archiveStoreCustomers(
  transaction: Database,
  storeId: string,
  timestamp: Timestamp,
): Promise<void> {
  const customers = await transaction
    .updateTable('customers')
    .set({...ANONYMOUS_COLUMNS, buyerId: null, archivedAt: timestamp})
    .where('storeId', '=', storeId)
    .returning('id')
    .execute();
  await deleteCustomPrices(
    transaction,
    customers.map(customer => customer.id),
  );
}
