import {expect, test} from 'vitest';
import {createTestThread} from '../../test/chatFixtures';
import {waitForSocketEvent} from '../../test/socketFixtures';
import {setUpTestServer} from '../../test/testServer';
import {deleteUserSessions} from '../modules/auth/sessions.service';
import {disconnectRevokedSockets} from './revokedSockets';

const server = setUpTestServer();

test('a socket whose session was revoked without an event is closed', async () => {
  const {buyer} = await createTestThread(server);
  const disconnection = waitForSocketEvent(buyer.socket, 'disconnect');
  await deleteUserSessions(server.database, buyer.id);

  await disconnectRevokedSockets(server.socketServer, server.context);

  expect(await disconnection).toBe('io server disconnect');
});

test('a socket with an active session stays usable', async () => {
  const {buyer} = await createTestThread(server);

  await disconnectRevokedSockets(server.socketServer, server.context);

  expect(await buyer.sendMessage()).toHaveProperty('message');
});
