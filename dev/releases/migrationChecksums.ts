import {createHash} from 'node:crypto';
import {MIGRATION_STATEMENTS} from '../../server/src/database/migrate';

/** The SHA-256 of each migration's SQL, by name, in the order in which they run. */
export function calculateMigrationChecksums(): Record<string, string> {
  return Object.fromEntries(
    Object.entries(MIGRATION_STATEMENTS)
      .map(([name, statements]) => [name, createHash('sha256').update(statements).digest('hex')])
      .sort(),
  );
}
