import {createPool} from '../../server/src/database/database';
import {waitUntil} from './waitUntil';

interface HeldLocks {
  /** Commits the transaction. */
  release(): Promise<void>;
  waitForBlockedStatement(): Promise<unknown>;
}

/** Runs `statement` in a transaction that stays open, and so keeps its locks, until `release`. */
export async function holdLocks(
  databaseUrl: string,
  statement: string,
  parameters: string[] = [],
): Promise<HeldLocks> {
  const client = await createPool(databaseUrl, 1).connect();
  await client.query('BEGIN');
  await client.query(statement, parameters);

  async function isBlocking(): Promise<boolean> {
    const {rows} = await client.query(
      'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
    );
    return rows.length > 0;
  }

  return {
    release: async () => {
      await client.query('COMMIT');
      await client.end();
    },
    waitForBlockedStatement: () => waitUntil('a blocked statement', isBlocking),
  };
}
