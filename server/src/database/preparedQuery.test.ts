import {sql} from 'kysely';
import {expect, test, vi} from 'vitest';
import {setUpTestServer} from '../../test/testServer';
import {prepareQuery} from './preparedQuery';

const server = setUpTestServer();

function selectDifference(database, {minuend, subtrahend}) {
  return database.selectNoFrom(sql`${minuend}::int - ${subtrahend ?? 1}::int`.as('signedValue'));
}

test('each call binds its own values by name', async () => {
  const getDifference = prepareQuery(selectDifference);
  await getDifference(server.database, {minuend: 9, subtrahend: 2});

  const rows = await getDifference(server.database, {subtrahend: 0, minuend: 5});

  expect(rows).toEqual([{signedValue: 5}]);
});

test('an undefined value selects another form of the query', async () => {
  const getDifference = prepareQuery(selectDifference);
  await getDifference(server.database, {minuend: 9, subtrahend: 2});

  const rows = await getDifference(server.database, {minuend: 9, subtrahend: undefined});

  expect(rows).toEqual([{signedValue: 8}]);
});

test('the query is built once', async () => {
  const buildQuery = vi.fn(selectDifference);
  const getDifference = prepareQuery(buildQuery);

  await getDifference(server.database, {minuend: 1});
  await getDifference(server.database, {minuend: 2});

  expect(buildQuery).toHaveBeenCalledOnce();
});

test('the query runs as a named statement on the connection of its transaction', async () => {
  const countStatements = prepareQuery(database =>
    database
      .selectFrom('pgPreparedStatements')
      .select(sql`count(*)`.as('count'))
      .where(sql`statement LIKE '%pg_prepared_statements%'`),
  );

  const rows = await server.database
    .transaction()
    .execute(transaction => countStatements(transaction, {}));

  expect(rows).toEqual([{count: 1}]);
});
