import {expect, test, vi} from 'vitest';
import {connectSocket} from '../../test/socketFixtures';
import {setUpTestServer} from '../../test/testServer';
import {createTestUser} from '../../test/userFixtures';
import {buildApp} from '../app';

const server = setUpTestServer();

// More than the adapter's pool has connections, so that most of them wait in its queue.
const EVENT_COUNT = 20;

test('events emitted just before an app closes reach a socket of another app', async () => {
  const user = await createTestUser(server);
  const socket = await connectSocket(server.url, {token: user.getAccessToken()});
  const listener = vi.fn();
  socket.on('dashboard:tick', listener);
  const {app, context} = await buildApp(server.context);
  // onClose hooks run in reverse order, so this one runs before the adapter's.
  app.addHook('onClose', async () => {
    for (let index = 0; index < EVENT_COUNT; index++) {
      context.events.selectUsers([user.id]).emit('dashboard:tick', {storeId: 'store'});
    }
  });
  await app.ready();

  await app.close();

  await expect.poll(() => listener.mock.calls.length, {timeout: 20_000}).toBe(EVENT_COUNT);
});
