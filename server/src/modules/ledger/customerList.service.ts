import type {Customer, CustomerParams, CustomerQuery} from '@gallihaat/models/customer';
import type {Page} from '@gallihaat/models/pagination';
import {idSchema} from '@gallihaat/models/primitives';
import {convertToLatinDigits} from '@gallihaat/models/text';
import {sql, type RawBuilder, type SelectQueryBuilder, type SqlBool} from 'kysely';
import {z} from 'zod';
import type {Database, Tables} from '../../database/database';
import {buildPage, decodeCursor, type CursorKey} from '../../http/pagination';
import {buildTextFilter} from '../../search/textMatch';
import {balanceCursorSchema} from './balances.service';
import {buildCustomerNotFoundError} from './customerAccess.service';

const SORT_KEYS = {
  activity: {
    column: 'lastActivityAt',
    // PostgreSQL rejects the year 0000, which ISO 8601 allows.
    cursorSchema: z.tuple([z.iso.datetime({precision: 3}).startsWith('2'), idSchema]),
  },
  balance: {column: 'balanceMinor', cursorSchema: balanceCursorSchema},
} as const;

function selectCustomers(
  database: Database,
  storeId: string,
): SelectQueryBuilder<Tables, 'customers', Customer> {
  return database
    .selectFrom('customers')
    .selectAll('customers')
    .select(eb =>
      eb
        .selectFrom('customers as others')
        .select('others.id')
        .whereRef('others.storeId', '=', 'customers.storeId')
        .whereRef('others.phone', '=', 'customers.phone')
        .whereRef('others.id', '<>', 'customers.id')
        .where('others.archivedAt', 'is', null)
        // Nulls sort last, so a registered customer is preferred.
        .orderBy('others.buyerId')
        .limit(1)
        .as('duplicateCustomerId'),
    )
    .where('storeId', '=', storeId);
}

export function getCustomer(database: Database, params: CustomerParams): Promise<Customer> {
  return selectCustomers(database, params.storeId)
    .where('id', '=', params.customerId)
    .where('archivedAt', 'is', null)
    .executeTakeFirstOrThrow(() => buildCustomerNotFoundError(params));
}

function buildNameOrPhoneFilter(query: string): RawBuilder<SqlBool> {
  const nameFilter = buildTextFilter('customers.searchKey', query);
  const digits = convertToLatinDigits(query).replace(/^0|[\s+-]/g, '');
  return /^\d{3,}$/.test(digits)
    ? sql`(${nameFilter} OR strpos(phone, ${digits}) > 0)`
    : nameFilter;
}

export async function listCustomers(
  database: Database,
  storeId: string,
  {query, sort, excludedCustomerId, mergedIntoCustomerId, cursor, limit}: CustomerQuery,
): Promise<Page<Customer>> {
  const {column, cursorSchema} = SORT_KEYS[sort];
  const cursorKey = decodeCursor<CursorKey>(cursor, cursorSchema);
  let statement = selectCustomers(database, storeId)
    .where(eb =>
      mergedIntoCustomerId
        ? eb('mergedIntoCustomerId', '=', mergedIntoCustomerId)
        : eb('archivedAt', 'is', null),
    )
    .orderBy(column, 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (query) {
    statement = statement.where(buildNameOrPhoneFilter(query));
  }
  if (excludedCustomerId) {
    statement = statement.where('id', '<>', excludedCustomerId);
  }
  if (cursorKey) {
    statement = statement.where(sql<SqlBool>`(${sql.ref(column)}, id) < (${sql.join(cursorKey)})`);
  }
  return buildPage(
    await statement.execute(),
    limit,
    customer => [customer[column], customer.id],
    customer => customer,
  );
}
