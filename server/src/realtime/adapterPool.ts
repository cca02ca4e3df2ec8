import type {EventEmitter} from 'node:events';
import {setImmediate} from 'node:timers/promises';
import type pg from 'pg';
import {createPoolWithTimeouts} from '../database/timeouts';

// One connection listens. With too few others, events time out in the queue under full load.
const ADAPTER_POOL_SIZE = 6;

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

/** Resolves once the adapter listens. If it closes earlier, it never releases that connection. */
export async function waitForListenStart(pool: pg.Pool): Promise<void> {
  await new Promise<void>(resolve => subscribeToListenStart(pool, resolve));
  // The adapter stores its client a few microtasks after "drain".
  await setImmediate();
}

/**
 * The listening client receives the adapter's own heartbeat every 5 s, so the pool's response
 * timeout closes it only when notifications no longer arrive. The adapter then reconnects.
 */
export function createAdapterPool(databaseUrl: string): pg.Pool {
  const pool = createPoolWithTimeouts(databaseUrl, ADAPTER_POOL_SIZE);
  let isListening = false;
  subscribeToListenStart(pool, () => {
    isListening = true;
  });

  function discardListeningClient(client: pg.PoolClient, error: Error): void {
    // A failed LISTEN and "end" each start a reconnection; two would deliver every event twice.
    if (!isListening) {
      client.removeAllListeners('end');
    }
    isListening = false;
    // The adapter never releases a client that has lost its connection.
    client.release(error);
  }

  pool.on('connect', client =>
    client.once('error', error => {
      if (client.listenerCount('notification') > 0 && !pool.ending) {
        discardListeningClient(client, error);
      }
    }),
  );
  return pool;
}

/** `pool.end` abandons the queries that wait for a connection, which would lose their events. */
export async function closeAdapterPool(pool: pg.Pool): Promise<void> {
  if (pool.waitingCount > 0) {
    // The queue is first in, first out, so this query starts after every waiting one.
    await Promise.allSettled([pool.query('SELECT 1')]);
  }
  await pool.end();
}
