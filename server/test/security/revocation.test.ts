import {describe, expect, test, vi} from 'vitest';
import {suspendUser} from '../../src/modules/moderation/operatorActions.service';
import {disconnectUserRemotely} from '../../src/realtime/remoteDisconnect';
import {connectSocket, waitForSocketEvent} from '../socketFixtures';
import {setUpTestServer} from '../testServer';
import {createTestUser} from '../userFixtures';
import {setUpProductionProcess} from './productionProcess';

const server = setUpTestServer();
const otherProcess = setUpProductionProcess(server);

function suspendAsOperator(user) {
  const {context} = server;
  const disconnectUser = userId => disconnectUserRemotely(context.settings.DATABASE_URL, userId);
  return suspendUser({...context, disconnectUser}, user.id);
}

async function getProfileStatus(serverUrl, user) {
  const headers = {authorization: `Bearer ${user.getAccessToken()}`};
  return (await fetch(`${serverUrl}/me`, {method: 'HEAD', headers})).status;
}

function connectUser(serverUrl, user) {
  return connectSocket(serverUrl, {token: user.getAccessToken()});
}

describe.each([
  ['sign-out', user => user.post('/auth/logout', {refreshToken: user.refreshToken})],
  ['suspension', suspendAsOperator],
  ['account deletion', user => user.delete('/me')],
])('%s', (_, revokeAccess) => {
  test('makes another process refuse a token that it has just accepted', async () => {
    const user = await createTestUser(server);
    const statusBefore = await getProfileStatus(otherProcess.url, user);

    await revokeAccess(user);

    expect([statusBefore, await getProfileStatus(otherProcess.url, user)]).toEqual([200, 401]);
  });

  test('closes a socket in another process', async () => {
    const user = await createTestUser(server);
    const disconnection = waitForSocketEvent(
      await connectUser(otherProcess.url, user),
      'disconnect',
    );

    await revokeAccess(user);

    expect(await disconnection).toBe('io server disconnect');
  });

  test('makes another process refuse a handshake', async () => {
    const user = await createTestUser(server);

    await revokeAccess(user);

    await expect(connectUser(otherProcess.url, user)).rejects.toThrow('UNAUTHENTICATED');
  });

  test('closes a socket whose handshake had already passed the session check', async () => {
    const user = await createTestUser(server);
    const earlierSocket = await connectUser(server.url, user);
    // A handshake consumes the rate limit after the session check and before it joins its rooms.
    vi.spyOn(server.context.rateLimiters.requestsPerUser, 'consume').mockImplementationOnce(() =>
      Promise.all([waitForSocketEvent(earlierSocket, 'disconnect'), revokeAccess(user)]),
    );

    const socket = await connectUser(server.url, user);

    await expect.poll(() => socket.connected).toBe(false);
  });
});
