import {sql} from 'kysely';
import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';
import {createTemporaryDatabase, dropDatabase} from '../../../dev/databaseAdmin';
import {FaultProxy} from '../../../dev/production/faultProxy';
import {holdLocks} from '../../../dev/production/databaseLocks';
import {createDatabaseFromPool} from './database';
import {startOutageMonitor} from './outageMonitor';
import {createPoolWithTimeouts} from './timeouts';
import {isDatabaseUnavailable} from './unavailability';

// Each test shortens the timeout under test, and disables the others.
const DISABLED_TIMEOUTS = {lockMs: 0, statementMs: 0, idleTransactionMs: 0, responseMs: 0};

let databaseUrl;
beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase();
});
afterAll(() => dropDatabase(databaseUrl));

async function connectThroughProxy(timeouts = {}) {
  const proxy = await new FaultProxy(databaseUrl).start();
  const pool = createPoolWithTimeouts(proxy.getUrl(), 2, {...DISABLED_TIMEOUTS, ...timeouts});
  onTestFinished(() => proxy.stop());
  return {proxy, pool};
}

test('a lock wait fails as unavailability', async () => {
  const {pool} = await connectThroughProxy({lockMs: 10});
  const locks = await holdLocks(databaseUrl, 'SELECT pg_advisory_xact_lock(1)');
  onTestFinished(locks.release);

  await expect(pool.query('SELECT pg_advisory_xact_lock(1)')).rejects.toSatisfy(
    isDatabaseUnavailable,
  );
});

test('a runaway statement fails as unavailability', async () => {
  const {pool} = await connectThroughProxy({statementMs: 10});

  await expect(pool.query('SELECT pg_sleep(1000)')).rejects.toSatisfy(isDatabaseUnavailable);
});

test('a deadlock fails as unavailability', async () => {
  const {pool} = await connectThroughProxy();
  const [firstClient, secondClient] = [await pool.connect(), await pool.connect()];
  await firstClient.query('BEGIN; SELECT pg_advisory_xact_lock(2)');
  await secondClient.query('BEGIN; SELECT pg_advisory_xact_lock(3)');

  const queries = Promise.all([
    firstClient.query('SELECT pg_advisory_xact_lock(3)'),
    secondClient.query('SELECT pg_advisory_xact_lock(2)'),
  ]);

  await expect(queries).rejects.toSatisfy(isDatabaseUnavailable);
});

test('an error in the statement is not unavailability', async () => {
  const {pool} = await connectThroughProxy();

  await expect(pool.query('SELECT 1 / 0')).rejects.not.toSatisfy(isDatabaseUnavailable);
});

test('an abandoned transaction loses its locks', async () => {
  const {pool} = await connectThroughProxy({idleTransactionMs: 500});
  const client = await pool.connect();
  await client.query('BEGIN; SELECT pg_advisory_xact_lock(4)');

  await expect(pool.query('SELECT pg_advisory_xact_lock(4)')).resolves.toMatchObject({rowCount: 1});
});

test('a connection that stops responding is replaced', async () => {
  const {pool, proxy} = await connectThroughProxy({responseMs: 2000});
  const database = createDatabaseFromPool(pool);
  const runQuery = () => sql`SELECT 1 AS value`.execute(database);
  await runQuery();
  proxy.blackHoleConnections();
  await proxy.start();

  await expect(runQuery()).rejects.toSatisfy(isDatabaseUnavailable);
  await expect(runQuery()).resolves.toMatchObject({rows: [{value: 1}]});
});

test('the outage monitor aborts a query when PostgreSQL stops responding', async () => {
  const {pool, proxy} = await connectThroughProxy();
  onTestFinished(startOutageMonitor(proxy.getUrl(), pool).stop);
  await pool.query('SELECT 1');

  proxy.blackHoleConnections();

  await expect(pool.query('SELECT 1')).rejects.toSatisfy(isDatabaseUnavailable);
});

test('a query from a job that outlives the shutdown of its pool fails as unavailability', async () => {
  const {pool} = await connectThroughProxy();
  await pool.end();

  await expect(pool.query('SELECT 1')).rejects.toSatisfy(isDatabaseUnavailable);
});
