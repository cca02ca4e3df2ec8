import {sql} from 'kysely';
import {checkSetting} from '../settings';
import {createDatabase, type Database} from './database';

/** Runs `task` on one connection without timeouts, as migrations and commands need, and closes it. */
export async function runWithDatabase(
  databaseUrl: string,
  task: (database: Database) => Promise<void>,
): Promise<void> {
  const database = createDatabase(databaseUrl, 1);
  try {
    await checkSetting('DATABASE_URL', sql`SELECT 1`.execute(database));
    await task(database);
  } finally {
    await database.destroy();
  }
}
