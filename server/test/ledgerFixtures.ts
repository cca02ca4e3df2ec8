import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import {ensureCustomer} from '../src/modules/ledger/customerLifecycle.service';
import {createTestStore} from './storeFixtures';
import {createTestUser} from './userFixtures';

/** The seller's requests for one customer. */
export function createLedgerClient(seller, storeId, customerId) {
  const url = `/stores/${storeId}/customers/${customerId}`;
  return {
    customerId,
    url,
    getCustomer: async () => (await seller.get(url)).body,
    listEntries: async () => (await seller.get(`${url}/ledger-entries`, {limit: 100})).body.items,
    addEntry: (type, amountMinor, fields = {}) =>
      seller.post(`${url}/ledger-entries`, {id: randomUUID(), type, amountMinor, ...fields}),
    reverseEntry: (entryId, id = randomUUID()) =>
      seller.post(`${url}/ledger-entries/${entryId}/reversal`, {id}),
    mergeCustomer: source => seller.post(`${url}/merge`, {sourceCustomerId: source.customerId}),
  };
}

export async function addUnregisteredCustomer(seller, storeId, fields = {}) {
  const response = await seller.post(`/stores/${storeId}/customers`, {name: 'Walk-in', ...fields});
  return createLedgerClient(seller, storeId, response.body.id);
}

/** A new user who is a customer of the store. The returned ledger client also has `buyer`. */
export async function addRegisteredCustomer(server, seller, storeId, isPhoneShared = true) {
  const buyer = await createTestUser(server);
  const customerId = await ensureCustomer(
    server.database,
    {storeId, buyerId: buyer.id, isPhoneShared},
    server.clock.getTimestamp(),
  );
  return {...createLedgerClient(seller, storeId, customerId), buyer};
}

/** A store that allows credit, with one registered customer. */
export async function createTestLedger(server, storeColumns = {}) {
  const {seller, store} = await createTestStore(server, {creditAllowed: true, ...storeColumns});
  const ledger = await addRegisteredCustomer(server, seller, store.id);
  return {seller, store, ledger, buyer: ledger.buyer};
}

/** Follows `nextCursor` to the last page. */
/** Fills an empty ledger with `entryCount` credits of ₹1, in one statement. */
export function insertCredits(server, customerId, entryCount) {
  return sql`
    WITH entries AS (
      INSERT INTO ledger_entries
        (customer_id, sequence_number, type, direction, amount_minor, running_balance_minor, created_at)
      SELECT ${customerId}, number, 'credit', 'increase', 100, 100 * number, ${server.clock.getTimestamp()}
      FROM generate_series(1, ${entryCount}) AS number
    )
    UPDATE customers SET balance_minor = ${100 * entryCount}, entry_count = ${entryCount}
    WHERE id = ${customerId}
  `.execute(server.database);
}
