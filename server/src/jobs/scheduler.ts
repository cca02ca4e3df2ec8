import type pg from 'pg';
import PgBoss from 'pg-boss';
import type {ServiceContext} from '../context';
import {createPool} from '../database/database';
import {createPoolWithTimeouts} from '../database/timeouts';
import {isDatabaseUnavailable} from '../database/unavailability';
import {alertStalledOrders} from '../modules/alerts/stalledOrders.service';
import {deleteOwnerlessMedia, deleteUnusedMedia} from '../modules/media/mediaCleanup.service';
import {deleteExpiredRows} from './expiredRows';

interface ScheduledJob {
  name: string;
  /** In UTC. With another time zone, each evaluation by pg-boss blocks the event loop for 30 ms. */
  cron: string;
  run: (context: ServiceContext) => Promise<void>;
}

export interface JobScheduler {
  /** The number of failed runs in this process, by job name. */
  failureCounts: Map<string, number>;
  stop(): Promise<void>;
}

const SCHEDULED_JOBS: ScheduledJob[] = [
  {name: 'alert-stalled-orders', cron: '* * * * *', run: alertStalledOrders},
  {name: 'delete-expired-rows', cron: '40 * * * *', run: deleteExpiredRows},
  {name: 'delete-ownerless-media', cron: '* * * * *', run: deleteOwnerlessMedia},
  {name: 'delete-unused-media', cron: '0 22 * * *', run: deleteUnusedMedia},
];

const JOB_POOL_SIZE = 2;
const STOP_TIMEOUT_MS = 10_000;

/** pg-boss deadlocks when two processes create a queue at once, so they take a lock first. */
async function installQueues(boss: PgBoss, databaseUrl: string): Promise<void> {
  const lockPool = createPool(databaseUrl, 1, {idleTimeoutMillis: 0});
  try {
    await lockPool.query("SELECT pg_advisory_lock(hashtext('install-job-queues'))");
    await boss.start();
    for (const {name, cron} of SCHEDULED_JOBS) {
      // "short" keeps at most one run waiting. The next scheduled run is a failed run's retry.
      await boss.createQueue(name, {name, policy: 'short', retryLimit: 0});
      await boss.schedule(name, cron);
    }
  } finally {
    // Closing the connection releases the lock.
    await lockPool.end();
  }
}

function createBoss(pool: pg.Pool): PgBoss {
  // pg-boss's own pool has no timeouts, so one unresponsive connection would stop a worker.
  return new PgBoss({db: {executeSql: (text, values) => pool.query(text, values)}});
}

/** Runs each job on its schedule. With several processes, pg-boss gives each run to one of them. */
export async function startJobs(context: ServiceContext): Promise<JobScheduler> {
  const {logger, settings} = context;
  const pool = createPoolWithTimeouts(settings.DATABASE_URL, JOB_POOL_SIZE);
  const boss = createBoss(pool);
  const failureCounts = new Map(SCHEDULED_JOBS.map(({name}) => [name, 0]));

  boss.on('error', error => logger.error({stack: error.stack}, 'pg-boss failed'));
  // pg-boss does not await the statement that records a run's result, so its failure is unhandled.
  process.on('unhandledRejection', (error: Error) => {
    if (!isDatabaseUnavailable(error)) {
      throw error;
    }
    logger.error({stack: error.stack}, 'A background statement failed');
  });

  async function runJob({name, run}: ScheduledJob): Promise<void> {
    try {
      await run(context);
    } catch (error) {
      failureCounts.set(name, (failureCounts.get(name) ?? 0) + 1);
      logger.error({stack: (error as Error).stack}, `Job ${name} failed`);
      throw error;
    }
  }

  await installQueues(boss, settings.DATABASE_URL);
  for (const job of SCHEDULED_JOBS) {
    await boss.work(job.name, () => runJob(job));
  }

  async function stop(): Promise<void> {
    await boss.stop({timeout: STOP_TIMEOUT_MS});
    await pool.end();
  }
  return {failureCounts, stop};
}
