import {sql} from 'kysely';
import {afterEach, describe, expect, test} from 'vitest';
import {interleaveRequests} from '../lockFixtures';
import {getPermittedCallerName, REQUEST_NAMES} from './accessMatrix';
import {buildRequest, sendRequest} from './requests';
import {setUpScenario} from './scenario';

const scenario = setUpScenario();

// A deletion locks its user and store, and then reads this table to look for unsettled orders.
const AFTER_FIRST_LOCKS = 'LOCK TABLE order_lines';

const WRITE_REQUEST_NAMES = REQUEST_NAMES.filter(name => !name.startsWith('GET'));

function prepareRequest(requestName, callerName) {
  return () => sendRequest(scenario, buildRequest(scenario, requestName, {callerName}));
}

function runRace(lockStatement, ...requestStarters) {
  return interleaveRequests(scenario.server.database, lockStatement, requestStarters);
}

/** A deadlock returns 503, and an unexpected error 500. */
function listFailures(responses) {
  return responses.filter(({status}) => status >= 500).map(({body}) => body);
}

/** The tables that still hold data of a deleted store. */
async function listTablesWithOrphans() {
  const {rows} = await sql`
    SELECT DISTINCT name FROM (
      SELECT 'store_items', store_id FROM store_items
      UNION ALL SELECT 'threads', store_id FROM threads
      UNION ALL SELECT 'posts', store_id FROM posts
      UNION ALL SELECT 'customers', store_id FROM customers WHERE name <> '' OR buyer_id IS NOT NULL
      UNION ALL SELECT 'orders', store_id FROM orders WHERE state <> 'cancelled'
      UNION ALL SELECT 'stores', id FROM stores WHERE upi_id IS NOT NULL
    ) AS store_data (name, store_id)
    WHERE store_id IN (SELECT id FROM stores WHERE owner_id IS NULL)
  `.execute(scenario.server.database);
  return rows.map(row => row.name);
}

afterEach(() => scenario.restore());

describe("during the deletion of the owner's account and store", () => {
  test.each([
    ...WRITE_REQUEST_NAMES.map(name => [
      name,
      // The deletion closes the owner's socket, which would lose the acknowledgement.
      name.startsWith('EVENT') ? 'buyer' : getPermittedCallerName(name),
    ]),
    ['POST /threads (as buyer)', 'stranger'],
  ])('%s by the %s ends as if it ran before or after', async (requestName, callerName) => {
    await scenario.settleOrders();

    const responses = await runRace(
      AFTER_FIRST_LOCKS,
      prepareRequest('DELETE /me', 'owner'),
      prepareRequest(requestName, callerName),
    );

    expect(listFailures(responses)).toEqual([]);
    expect(responses[0].status).toBe(204);
    expect(await listTablesWithOrphans()).toEqual([]);
  });
});

describe("during the deletion of the buyer's account", () => {
  test.each([
    ['POST /orders', 'buyer'],
    ['POST /stores', 'buyer'],
    ['POST /reports (store)', 'buyer'],
    ['POST /reports (comment)', 'owner'],
    ['POST /reminders', 'owner'],
    ['POST /proposals/:messageId', 'owner'],
    ['PUT /stores/:storeId/customers/:customerId/prices/:itemId', 'owner'],
  ])('%s by the %s causes no failure', async (requestName, callerName) => {
    await scenario.settleOrders();

    const responses = await runRace(
      AFTER_FIRST_LOCKS,
      prepareRequest('DELETE /me', 'buyer'),
      prepareRequest(requestName, callerName),
    );

    expect(listFailures(responses)).toEqual([]);
  });
});

test.each([
  'EVENT message:send (proposal)',
  'POST /proposals/:messageId',
  'DELETE /stores/:storeId/customers/:customerId/prices/:itemId',
  'PATCH /stores/:storeId/items/:itemId',
  'DELETE /stores/:storeId/items/:itemId',
])('%s does not deadlock with a store deletion that is half done', async requestName => {
  await scenario.settleOrders();

  const responses = await runRace(
    'LOCK TABLE offers IN SHARE MODE',
    prepareRequest('DELETE /stores/:storeId'),
    prepareRequest(requestName),
  );

  expect(listFailures(responses)).toEqual([]);
});

test.each([
  ['DELETE /stores/:storeId', 'owner'],
  ['DELETE /me', 'owner'],
  ['DELETE /me', 'buyer'],
])(
  '%s by the %s is refused when it meets an uncommitted order',
  async (deletionName, callerName) => {
    await scenario.settleOrders();

    const responses = await runRace(
      'LOCK TABLE order_events IN SHARE MODE',
      prepareRequest('POST /orders'),
      prepareRequest(deletionName, callerName),
    );

    expect(responses.map(({body}) => body.state ?? body.code)).toEqual([
      'placed',
      'DELETION_BLOCKED',
    ]);
  },
);

test("pricing a new product does not deadlock with the deletion of the seller's account", async () => {
  const responses = await runRace(
    AFTER_FIRST_LOCKS,
    prepareRequest('POST /orders/:orderId/transitions (set_prices)'),
    prepareRequest('DELETE /me', 'owner'),
  );

  expect(responses.map(({body}) => body.state ?? body.code)).toEqual([
    'priced',
    'DELETION_BLOCKED',
  ]);
});

test("two sellers who are each other's customers can delete their accounts at once", async () => {
  const {store, otherStore} = scenario;
  await store.owner.post('/threads', {storeId: otherStore.ids.storeId});
  await otherStore.owner.post('/threads', {storeId: store.ids.storeId});
  await scenario.settleOrders();

  const responses = await runRace(
    'LOCK TABLE custom_prices IN SHARE MODE',
    prepareRequest('DELETE /me', 'owner'),
    prepareRequest('DELETE /me', 'otherSeller'),
  );

  expect(responses.map(response => response.status)).toEqual([204, 204]);
});
