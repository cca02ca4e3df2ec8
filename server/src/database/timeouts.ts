import type {Socket} from 'node:net';
import type pg from 'pg';
import {createPool} from './database';

// Each is shorter than the app's request timeout of 20 s.
const DATABASE_TIMEOUTS = {
  lockMs: 5000,
  statementMs: 15_000,
  /** Releases the locks of a process that lost its network inside a transaction. */
  idleTransactionMs: 10_000,
  /** Enforced by the client, for a connection whose packets are dropped. */
  responseMs: 16_000,
};

function getSocket(client: pg.PoolClient): Socket {
  return client.connection.stream as Socket;
}

/** Rejects the client's queries with "Connection terminated", without waiting for PostgreSQL. */
export function abortConnection(client: pg.PoolClient): void {
  getSocket(client).destroy();
}

/** A pool on which no query waits without a limit. */
export function createPoolWithTimeouts(
  databaseUrl: string,
  maxConnectionCount: number,
  timeouts = DATABASE_TIMEOUTS,
): pg.Pool {
  const pool = createPool(databaseUrl, maxConnectionCount, {
    lock_timeout: timeouts.lockMs,
    statement_timeout: timeouts.statementMs,
    idle_in_transaction_session_timeout: timeouts.idleTransactionMs,
  });
  // pg's query_timeout rejects the query but lets Kysely return the dead connection to the pool.
  pool.on('connect', client => getSocket(client).on('timeout', () => abortConnection(client)));
  pool.on('acquire', client => getSocket(client).setTimeout(timeouts.responseMs));
  pool.on('release', (_error, client) => getSocket(client).setTimeout(0));
  return pool;
}
