import {sql} from 'kysely';
import {expect, onTestFinished, test} from 'vitest';
import {createTemporaryDatabase, dropDatabase} from '../../../dev/databaseAdmin';
import {readFixture} from '../../../dev/releases/fixtureFiles';
import {countLockWaiters, interleaveRequests} from '../../test/lockFixtures';
import {createDatabase} from './database';
import {runWithDatabase} from './maintenanceConnection';
import {migrateDatabase, MIGRATION_STATEMENTS} from './migrate';

async function restoreFirstRelease() {
  const databaseUrl = await createTemporaryDatabase();
  const dump = readFixture('1.0.0', 'database.sql');
  await runWithDatabase(databaseUrl, connection => sql.raw(dump).execute(connection));
  const database = createDatabase(databaseUrl, 3);
  onTestFinished(async () => {
    await database.destroy();
    await dropDatabase(databaseUrl);
  });
  return database;
}

test('applies the migrations after a deadlock with a request of the previous version', async () => {
  const database = await restoreFirstRelease();
  // These are the table locks of sending an item in a chat.
  const request = await database.startTransaction().execute();
  await sql`LOCK TABLE store_items IN ROW SHARE MODE`.execute(request);

  const migration = migrateDatabase(database);
  await expect.poll(() => countLockWaiters(database)).toBe(1);
  const lock = sql`LOCK TABLE messages IN ROW EXCLUSIVE MODE`.execute(request);
  const [outcome] = await Promise.allSettled([
    migration,
    lock.finally(() => request.rollback().execute()),
  ]);

  expect(outcome).toEqual({status: 'fulfilled'});
});

test('items get the new area of a store that moves while the migrations start', async () => {
  const database = await restoreFirstRelease();

  await interleaveRequests(database, 'UPDATE stores SET lat = lat + 1', [
    () => migrateDatabase(database),
  ]);

  const {rows} = await sql`
    SELECT DISTINCT area = get_store_area(store_id) AS is_current FROM store_items
  `.execute(database);
  expect(rows).toEqual([{isCurrent: true}]);
});

// Requests that wait for the rewrite have read other tables, so locking one of those would deadlock.
test('the migration that rewrites store_items blocks reads of no other table', async () => {
  const database = await restoreFirstRelease();

  const {rows} = await database.transaction().execute(async transaction => {
    await sql.raw(MIGRATION_STATEMENTS['013_item_areas']).execute(transaction);
    return sql`
      SELECT DISTINCT relname AS table_name FROM pg_locks JOIN pg_class ON pg_class.oid = relation
      WHERE pid = pg_backend_pid() AND relkind = 'r' AND mode = 'AccessExclusiveLock'
    `.execute(transaction);
  });

  expect(rows).toEqual([{tableName: 'store_items'}]);
});
