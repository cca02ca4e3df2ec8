import Fastify, {type FastifyInstance} from 'fastify';
import type pg from 'pg';
import {collectDefaultMetrics, Counter, Gauge, Histogram, Registry} from 'prom-client';
import type {ServiceContext} from './context';
import type {OutageMonitor} from './database/outageMonitor';
import type {HttpApp} from './http/httpApp';
import type {JobScheduler} from './jobs/scheduler';
import {getRemainingSmsCount} from './modules/sms/sms.service';
import type {SocketServer} from './realtime/socketServer';

const DURATION_BUCKETS_SECONDS = [0.005, 0.025, 0.1, 0.25, 1, 5, 20];

interface MetricSources {
  app: HttpApp;
  context: ServiceContext;
  jobs: JobScheduler;
  outageMonitor: OutageMonitor;
  pool: pg.Pool;
  socketServer: SocketServer;
}

/** The only metric that a request updates. The others are read when they are scraped. */
function registerRequestDurations(registry: Registry, app: HttpApp): void {
  const histogram = new Histogram({
    name: 'gallihaat_http_request_duration_seconds',
    help: 'Request duration by method, route pattern and status',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });
  app.addHook('onResponse', (request, reply, done) => {
    const route = request.routeOptions.url ?? 'unmatched';
    histogram.observe(
      {method: request.method, route, status: reply.statusCode},
      reply.elapsedTime / 1000,
    );
    done();
  });
}

function createJobFailureCounter(jobs: JobScheduler): Counter {
  return new Counter({
    name: 'gallihaat_job_failures_total',
    help: 'Failed runs of a scheduled job',
    labelNames: ['name'],
    registers: [],
    collect() {
      this.reset();
      jobs.failureCounts.forEach((count, name) => this.inc({name}, count));
    },
  });
}

function createGauge(name: string, help: string, readValue: () => number | Promise<number>): Gauge {
  return new Gauge({
    name: `gallihaat_${name}`,
    help,
    registers: [],
    async collect() {
      this.set(await readValue());
    },
  });
}

function createGauges({context, outageMonitor, pool, socketServer}: MetricSources): Gauge[] {
  return [
    createGauge('database_up', '1 if PostgreSQL answered the last probe', () =>
      Number(outageMonitor.isDatabaseUp()),
    ),
    createGauge(
      'database_busy_connections',
      'Connections of the request pool that are in use',
      () => pool.totalCount - pool.idleCount,
    ),
    createGauge(
      'database_waiting_queries',
      'Queries that wait for a connection',
      () => pool.waitingCount,
    ),
    createGauge('open_sockets', 'Authenticated sockets', () => socketServer.sockets.sockets.size),
    // The other metrics must stay readable while the database is down.
    createGauge('sms_remaining', 'SMS left under SMS_DAILY_LIMIT today', () =>
      getRemainingSmsCount(context).catch(() => NaN),
    ),
  ];
}

/** A separate server for `GET /metrics`, so that the public listener cannot expose it. */
export function createMetricsServer(sources: MetricSources): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({register: registry});
  registerRequestDurations(registry, sources.app);
  for (const metric of [createJobFailureCounter(sources.jobs), ...createGauges(sources)]) {
    registry.registerMetric(metric);
  }

  const metricsServer = Fastify();
  metricsServer.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  return metricsServer;
}
