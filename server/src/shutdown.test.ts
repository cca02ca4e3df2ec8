import {expect, test, vi} from 'vitest';
import {holdLocks} from '../../dev/production/databaseLocks';
import {createHttpClient} from '../../dev/production/httpRequests';
import {
  setUpProductionServer,
  signInTestUser,
  startTestProcess,
  WAIT_OPTIONS,
} from '../test/productionServer';
import {connectSocket, waitForSocketEvent} from '../test/socketFixtures';

const server = setUpProductionServer();

test('SIGTERM lets a request in flight finish before a clean exit', async () => {
  const {accessToken} = await signInTestUser(server);
  const {url, logLines, stop} = await startTestProcess(server);
  const locks = await holdLocks(server.databaseUrl, 'SELECT FROM users FOR UPDATE');
  const request = createHttpClient(url, accessToken).patch('/me', {name: 'Asha'});
  await locks.waitForBlockedStatement();

  const exitCode = stop('SIGTERM');
  await vi.waitUntil(() => logLines.join().includes('Shutting down'), WAIT_OPTIONS);
  await locks.release();

  expect((await request).data).toMatchObject({name: 'Asha'});
  expect(await exitCode).toBe(0);
});

test('SIGTERM closes sockets in the way that makes clients reconnect', async () => {
  const {accessToken} = await signInTestUser(server);
  const {url, stop} = await startTestProcess(server);
  const socket = await connectSocket(url, {token: accessToken});
  const disconnection = waitForSocketEvent(socket, 'disconnect');

  expect(await stop('SIGTERM')).toBe(0);
  expect(await disconnection).toBe('transport close');
});
