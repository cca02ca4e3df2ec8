import {createAdapter} from '@socket.io/postgres-adapter';
import {Server} from 'socket.io';
import {createAdapterPool, waitForListenStart} from './adapterPool';
import {getUserRoom} from './eventPublisher';

/** Closes the sockets of `userId` in every server process, from a process that serves none. */
export async function disconnectUserRemotely(databaseUrl: string, userId: string): Promise<void> {
  const pool = createAdapterPool(databaseUrl);
  const errors: Error[] = [];
  const {adapter} = new Server({
    adapter: createAdapter(pool, {errorHandler: error => errors.push(error)}),
  }).sockets;
  await waitForListenStart(pool);

  // Unlike Server.disconnectSockets, the adapter's method resolves after the NOTIFY.
  await adapter.disconnectSockets({rooms: new Set([getUserRoom(userId)]), except: new Set()}, true);
  await adapter.close();
  await pool.end();
  if (errors[0]) {
    throw new Error(`Disconnecting the sockets of user ${userId} failed: ${errors[0].message}`);
  }
}
