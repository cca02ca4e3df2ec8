import PgBoss from 'pg-boss';
import type {ServiceContext} from '../context';
import {alertStalledOrders} from '../modules/alerts/stalledOrders.service';

interface ScheduledJob {
  name: string;
  cron: string;
  run: (context: ServiceContext) => Promise<void>;
}

const SCHEDULED_JOBS: ScheduledJob[] = [
  {name: 'alert-stalled-orders', cron: '* * * * *', run: alertStalledOrders},
];

/** Runs each job on its schedule. With several processes, pg-boss gives each run to one of them. */
export async function startJobs(context: ServiceContext): Promise<{stop: () => Promise<void>}> {
  const boss = new PgBoss({connectionString: context.settings.DATABASE_URL, max: 2});
  boss.on('error', error => context.logger.error({stack: error.stack}, 'pg-boss failed'));
  await boss.start();

  for (const {name, cron, run} of SCHEDULED_JOBS) {
    // "short" keeps at most one run waiting, so a slow run builds no backlog.
    await boss.createQueue(name, {name, policy: 'short'});
    await boss.schedule(name, cron);
    await boss.work(name, () => run(context));
  }
  return {stop: () => boss.stop()};
}
