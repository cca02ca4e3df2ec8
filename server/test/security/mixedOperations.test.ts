import fc from 'fast-check';
import {sql} from 'kysely';
import {beforeAll, expect, test} from 'vitest';
import {findLedgerMismatches} from '../../src/modules/ledger/verification.service';
import {ACCESS_MATRIX, REQUEST_NAMES} from './accessMatrix';
import {getFuzzParameters} from './fuzzParameters';
import {buildRequest, sendRequest} from './requests';
import {setUpScenario} from './scenario';

const FUZZ_PARAMETERS = getFuzzParameters(25);
const BATCH_SIZE = 10;
// Guards against a hang only.
const TIMEOUT_MS = FUZZ_PARAMETERS.numRuns * 5000;

const scenario = setUpScenario({DATABASE_POOL_SIZE: String(BATCH_SIZE)});

// An upload spends its time outside the database, so it would not overlap with the others.
const EXCLUDED_REQUEST_NAME = /^GET|\/auth\/|\/media|\/import/;

const OPERATIONS = REQUEST_NAMES.filter(name => !EXCLUDED_REQUEST_NAME.test(name)).flatMap(name =>
  ['owner', 'buyer']
    .filter(callerName => ACCESS_MATRIX[name][callerName] < 300)
    .map(callerName => ({name, callerName})),
);

const DELETIONS = [
  {name: 'DELETE /me', callerName: 'owner'},
  {name: 'DELETE /me', callerName: 'buyer'},
  {name: 'DELETE /stores/:storeId', callerName: 'owner'},
];

const batchArbitrary = fc.record({
  operations: fc.array(fc.constantFrom(...OPERATIONS), {
    minLength: BATCH_SIZE,
    maxLength: BATCH_SIZE,
  }),
  deletions: fc.oneof(fc.constant([]), fc.subarray(DELETIONS, {minLength: 1})),
});

const batches = [];

async function runOperation({name, callerName}) {
  const request = buildRequest(scenario, name, {callerName});
  const {status} = await sendRequest(scenario, request).catch(error => {
    // Account deletion closes the socket before the acknowledgement.
    expect(error.message).toBe('socket has been disconnected');
    return {status: 401};
  });
  return {name, callerName, status};
}

/** An accepted or completed khata order has its unpaid amount on the ledger; any other has none. */
async function findMiscreditedOrders(database) {
  const {rows} = await sql`
    SELECT id, state FROM orders
    WHERE (
      SELECT coalesce(sum(CASE direction WHEN 'increase' THEN 1 ELSE -1 END * amount_minor), 0)
      FROM ledger_entries WHERE order_id = orders.id
    ) <> CASE
      WHEN payment_method = 'khata' AND state IN ('accepted', 'completed') THEN total_minor - paid_minor
      ELSE 0
    END
  `.execute(database);
  return rows;
}

async function findMiscountedGroups(database) {
  const {rows} = await sql`
    SELECT id FROM groups
    WHERE member_count <> (SELECT count(*) FROM group_members WHERE group_id = groups.id)
  `.execute(database);
  return rows;
}

beforeAll(async () => {
  const {database} = scenario.server;
  for (const {operations, deletions} of fc.sample(fc.noBias(batchArbitrary), FUZZ_PARAMETERS)) {
    if (deletions.length > 0) {
      await scenario.settleOrders();
    }
    batches.push({
      results: await Promise.all([...deletions, ...operations].map(runOperation)),
      ledgerMismatches: await findLedgerMismatches(database),
      miscreditedOrders: await findMiscreditedOrders(database),
      miscountedGroups: await findMiscountedGroups(database),
    });
    await scenario.restore();
  }
}, TIMEOUT_MS);

test.each(DELETIONS)('$name by the $callerName succeeds in some batch', ({name, callerName}) => {
  expect(batches.flatMap(batch => batch.results)).toContainEqual({name, callerName, status: 204});
});

test('no operation deadlocks or gets another 5xx', () => {
  expect(batches.filter(({results}) => results.some(({status}) => status >= 500))).toEqual([]);
});

test('every balance equals the sum of its entries', () => {
  expect(batches.filter(batch => batch.ledgerMismatches.length > 0)).toEqual([]);
});

test('the ledger agrees with the state of every order', () => {
  expect(batches.filter(batch => batch.miscreditedOrders.length > 0)).toEqual([]);
});

test("every group's memberCount equals its number of members", () => {
  expect(batches.filter(batch => batch.miscountedGroups.length > 0)).toEqual([]);
});
