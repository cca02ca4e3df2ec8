import {setTimeout} from 'node:timers/promises';
import pg from 'pg';
import {createPool} from './database';
import {abortConnection} from './timeouts';

const PROBE_INTERVAL_MS = 1000;
const PROBE_TIMEOUT_MS = 3000;

export interface OutageMonitor {
  isDatabaseUp(): boolean;
  stop(): Promise<void>;
}

/**
 * Probes PostgreSQL on a connection of its own. When it stops answering, the connections of `pool`
 * are aborted, so that their requests fail then and not after the much longer response timeout.
 */
export function startOutageMonitor(databaseUrl: string, pool: pg.Pool): OutageMonitor {
  const probePool = createPool(databaseUrl, 1, {query_timeout: PROBE_TIMEOUT_MS});
  const clients = new Set<pg.PoolClient>();
  pool.on('connect', client => clients.add(client));
  pool.on('remove', client => clients.delete(client));
  let isUp = true;

  async function probeDatabase(): Promise<boolean> {
    try {
      await probePool.query('SELECT 1');
      return true;
    } catch (error) {
      // An error from PostgreSQL, such as too_many_connections, shows that it is reachable.
      return error instanceof pg.DatabaseError;
    }
  }

  async function runProbes(): Promise<void> {
    while (!probePool.ending) {
      const wasUp = isUp;
      isUp = await probeDatabase();
      if (wasUp && !isUp) {
        clients.forEach(abortConnection);
      }
      await setTimeout(PROBE_INTERVAL_MS);
    }
  }

  runProbes();
  return {isDatabaseUp: () => isUp, stop: () => probePool.end()};
}
