import {subHours} from 'date-fns/subHours';
import {sql, type RawBuilder} from 'kysely';
import type {ServiceContext} from '../context';
import type {Database, Tables} from '../database/database';

// Keeps each statement far below the statement timeout, however large the backlog is.
const BATCH_SIZE = 5000;

// The row also holds the phone's lock and its count of wrong attempts, which outlive the code.
const EXPIRED_CODE_RETENTION_HOURS = 24;

async function deleteRows(
  database: Database,
  tableName: keyof Tables,
  condition: RawBuilder<unknown>,
): Promise<void> {
  const table = sql.table(tableName);
  const statement = sql`
    DELETE FROM ${table} WHERE ctid = ANY(ARRAY(
      SELECT ctid FROM ${table} WHERE ${condition} LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED
    ))`;
  let rowCount = BATCH_SIZE;
  while (rowCount === BATCH_SIZE) {
    rowCount = Number((await statement.execute(database)).numAffectedRows);
  }
}

/** Deletes the one-time codes, sessions and rate-limit counters that no longer have an effect. */
export async function deleteExpiredRows({clock, database}: ServiceContext): Promise<void> {
  const now = clock.getTimestamp();
  const codeCutoff = subHours(now, EXPIRED_CODE_RETENTION_HOURS).toISOString();
  await deleteRows(
    database,
    'oneTimeCodes',
    sql`greatest(expires_at, locked_until) <= ${codeCutoff}`,
  );
  await deleteRows(database, 'sessions', sql`expires_at <= ${now}`);
  await deleteRows(database, 'rateLimits', sql`expire <= ${Date.parse(now)}`);
}
