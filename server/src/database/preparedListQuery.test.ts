import {expect, test} from 'vitest';
import {setUpTestServer} from '../../test/testServer';
import {createTestUser} from '../../test/userFixtures';
import {prepareListQuery} from './preparedListQuery';

const COLUMNS = ['id', 'name', 'lat', 'isSmsAlertEnabled', 'createdAt', 'suspendedAt'];

const server = setUpTestServer();

function selectUsers(database, {locality}) {
  return database
    .selectFrom('users')
    .select(COLUMNS)
    .where('locality', '=', locality)
    .orderBy('name');
}

const listUsers = prepareListQuery(selectUsers, COLUMNS);

test('the rows equal those of the unprepared query', async () => {
  await createTestUser(server, {locality: 'Kothrud', name: 'श्री "Raju" \\ Sons'});
  await createTestUser(server, {locality: 'Kothrud', name: 'Anjali'});

  const rows = await listUsers(server.database, {locality: 'Kothrud'});

  expect(rows).toHaveLength(2);
  expect(rows).toEqual(await selectUsers(server.database, {locality: 'Kothrud'}).execute());
});

test('a query without rows gives an empty list', async () => {
  expect(await listUsers(server.database, {locality: 'Aundh'})).toEqual([]);
});
