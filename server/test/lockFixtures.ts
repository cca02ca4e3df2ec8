import {sql} from 'kysely';
import {onTestFinished, vi} from 'vitest';

const POLL_OPTIONS = {timeout: 60_000, interval: 5};

export async function countLockWaiters(database) {
  const {rows} = await sql`
    SELECT pid FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
  `.execute(database);
  return rows.length;
}

/**
 * Forces one interleaving of requests. While `lockStatement` holds its lock, each request in turn
 * runs until it waits for a lock or ends. Then the lock is released. Resolves to the responses.
 */
export async function interleaveRequests(database, lockStatement, requestStarters) {
  const transaction = await database.startTransaction().execute();
  onTestFinished(async () => {
    if (!transaction.isCommitted) {
      await transaction.rollback().execute();
    }
  });
  await sql.raw(lockStatement).execute(transaction);

  const responses = [];
  let runningCount = 0;
  for (const startRequest of requestStarters) {
    runningCount += 1;
    responses.push(startRequest().finally(() => (runningCount -= 1)));
    await vi.waitUntil(
      async () => (await countLockWaiters(database)) >= runningCount,
      POLL_OPTIONS,
    );
  }
  await transaction.commit().execute();
  return Promise.all(responses);
}
