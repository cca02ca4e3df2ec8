import type {EventEmitter} from 'node:events';
import type pg from 'pg';
import {createPool} from '../database/database';

const ADAPTER_POOL_SIZE = 3;

export function createAdapterPool(databaseUrl: string): pg.Pool {
  const pool = createPool(databaseUrl, ADAPTER_POOL_SIZE);
  // The adapter never releases a listening client that has lost its connection.
  pool.on('connect', client =>
    client.once('error', error => {
      if (client.listenerCount('notification') > 0 && !pool.ending) {
        client.release(error);
      }
    }),
  );
  return pool;
}

/**
 * Calls `listener` each time the adapter has run LISTEN, which the adapter does not report. It adds
 * its "notification" listener and then sends LISTEN, so that client's next "drain" follows it.
 */
export function subscribeToListenStart(pool: pg.Pool, listener: () => void): void {
  pool.on('connect', (client: EventEmitter) =>
    client.on('newListener', eventName => {
      if (eventName === 'notification') {
        client.once('drain', listener);
      }
    }),
  );
}
