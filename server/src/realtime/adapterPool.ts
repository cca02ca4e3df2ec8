import type pg from 'pg';
import {createPool} from '../database/database';

const ADAPTER_POOL_SIZE = 3;

function isListeningClient(client: pg.PoolClient): boolean {
  return client.listenerCount('notification') > 0;
}

export function createAdapterPool(databaseUrl: string): pg.Pool {
  const pool = createPool(databaseUrl, ADAPTER_POOL_SIZE);
  // The adapter never releases a listening client that has lost its connection.
  pool.on('connect', client =>
    client.once('error', error => {
      if (isListeningClient(client) && !pool.ending) {
        client.release(error);
      }
    }),
  );
  return pool;
}

/** Calls `listener` each time the adapter has run LISTEN. The adapter itself does not report it. */
export function subscribeToListenStart(pool: pg.Pool, listener: () => void): void {
  pool.on('acquire', client =>
    client.once('drain', () => {
      if (isListeningClient(client)) {
        listener();
      }
    }),
  );
}
