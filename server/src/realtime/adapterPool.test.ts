import {createAdapter} from '@socket.io/postgres-adapter';
import {setTimeout} from 'node:timers/promises';
import {Server} from 'socket.io';
import {expect, onTestFinished, test} from 'vitest';
import {createTemporaryDatabase, dropDatabase} from '../../../dev/databaseAdmin';
import {abortConnection} from '../database/timeouts';
import {createAdapterPool, subscribeToListenStart} from './adapterPool';

const MAX_RECONNECTION_DELAY_MS = 3000;

test('a connection that is lost during LISTEN is replaced by one listener', async () => {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  const pool = createAdapterPool(databaseUrl);
  const listeningClients = [];
  pool.on('connect', client =>
    client.on('newListener', eventName => {
      if (eventName === 'notification') {
        listeningClients.push(client);
        abortConnection(listeningClients[0]);
      }
    }),
  );

  const {adapter} = new Server({adapter: createAdapter(pool)}).sockets;
  onTestFinished(async () => {
    await adapter.close();
    await pool.end();
  });
  await new Promise(resolve => subscribeToListenStart(pool, resolve));
  // No event marks the absence of a second reconnection.
  await setTimeout(MAX_RECONNECTION_DELAY_MS);

  const [, ...replacementClients] = listeningClients;
  expect(replacementClients.length).toBe(1);
});
