import {expect, test} from 'vitest';
import {setUpTestServer} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';

const server = setUpTestServer();

test('of simultaneous requests, only those of the revoked session are refused', async () => {
  const activeUser = await createTestUser(server);
  const revokedUser = await createTestUser(server);
  await revokedUser.get('/me');
  await revokedUser.post('/auth/logout', {refreshToken: revokedUser.refreshToken});

  const users = [revokedUser, activeUser, revokedUser, activeUser];
  const responses = await Promise.all(users.map(user => user.get('/me')));

  expect(responses.map(response => response.status)).toEqual([401, 200, 401, 200]);
});
