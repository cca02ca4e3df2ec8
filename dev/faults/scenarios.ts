import type {AxiosInstance, AxiosResponse} from 'axios';
import {sql} from 'kysely';
import assert from 'node:assert/strict';
import {randomInt} from 'node:crypto';
import {rename, rm, writeFile} from 'node:fs/promises';
import {setTimeout} from 'node:timers/promises';
import {getCyclicElement} from '../cyclicElement';
import {holdLocks} from '../production/databaseLocks';
import {createHttpClient, uploadSampleImage} from '../production/httpRequests';
import {waitUntil} from '../production/waitUntil';
import {killAndRestartNode, type Cluster} from './cluster';
import {createRetryingClient} from './retryingClient';

const KILL_COUNT = 20;
const CUT_COUNT = 20;
const DROPPED_RESPONSE_COUNT = 100;
const PROBE_ROUND_COUNT = 3;

/** Injects a fault, checks the behaviour during it, removes it, and resolves to a summary. */
export type Scenario = (cluster: Cluster) => Promise<string>;

interface ExpectedOutage {
  code: string;
  maxLatencyMs: number;
  accessToken?: string;
  sendRequest: (client: AxiosInstance) => Promise<AxiosResponse>;
}

/** Checks that every process answers with a 503 in time, and describes the slowest answer. */
async function checkOutage({nodes}: Cluster, expected: ExpectedOutage): Promise<string> {
  const clients = nodes.map(node => createHttpClient(node.process.url, expected.accessToken));
  const latencies: number[] = [];
  for (let roundIndex = 0; roundIndex < PROBE_ROUND_COUNT; roundIndex++) {
    const startTime = Date.now();
    for (const {status, data} of await Promise.all(clients.map(expected.sendRequest))) {
      assert.deepEqual({status, code: data.code}, {status: 503, code: expected.code});
    }
    latencies.push(Date.now() - startTime);
  }
  const latencyMs = Math.max(...latencies);
  assert(latencyMs <= expected.maxLatencyMs, `${expected.code} took ${latencyMs} ms`);
  return `503 within ${latencyMs} ms`;
}

function checkDatabaseOutage(cluster: Cluster, maxLatencyMs: number): Promise<string> {
  return checkOutage(cluster, {
    code: 'DATABASE_UNAVAILABLE',
    maxLatencyMs,
    sendRequest: client => client.get('/health'),
  });
}

/** Checks code requests during a gateway fault, then removes the fault and signs a user in. */
async function checkSmtpOutage(cluster: Cluster, maxLatencyMs: number): Promise<string> {
  const summary = await checkOutage(cluster, {
    code: 'SMS_UNAVAILABLE',
    maxLatencyMs,
    sendRequest: client => client.post('/auth/otp/request', {phone: `92${randomInt(1e7, 1e8)}`}),
  });
  await cluster.smtpProxy.start();
  await createRetryingClient(cluster);
  return summary;
}

async function cutDatabaseConnections({databaseProxy}: Cluster): Promise<string> {
  for (let index = 0; index < CUT_COUNT; index++) {
    await setTimeout(randomInt(100, 1000));
    databaseProxy.cutConnections();
  }
  return `${CUT_COUNT} times`;
}

async function terminateDatabaseSessions({database}: Cluster): Promise<string> {
  for (let index = 0; index < CUT_COUNT; index++) {
    await setTimeout(randomInt(100, 1000));
    await sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
    `.execute(database);
  }
  return `${CUT_COUNT} times`;
}

async function refuseDatabaseConnections(cluster: Cluster): Promise<string> {
  // The lock keeps a job running until the outage, so that recording its result fails.
  const locks = await holdLocks(cluster.databaseUrl, 'LOCK TABLE order_alerts');
  await sql`INSERT INTO pgboss.job (name) VALUES ('alert-stalled-orders')`.execute(
    cluster.database,
  );
  await locks.waitForBlockedStatement();
  cluster.databaseProxy.stop();
  await locks.release();

  const summary = await checkDatabaseOutage(cluster, 2000);
  await setTimeout(5000);
  await cluster.databaseProxy.start();
  return summary;
}

async function blackHoleDatabaseConnections(cluster: Cluster): Promise<string> {
  cluster.databaseProxy.blackHoleConnections();
  const summary = await checkDatabaseOutage(cluster, 6000);
  await cluster.databaseProxy.start();
  return summary;
}

async function lockOrdersTable(cluster: Cluster): Promise<string> {
  const {accessToken} = await createRetryingClient(cluster);
  const locks = await holdLocks(cluster.databaseUrl, 'LOCK TABLE orders');
  return checkOutage(cluster, {
    code: 'DATABASE_UNAVAILABLE',
    maxLatencyMs: 12_000,
    accessToken,
    sendRequest: client => client.get('/orders?role=buyer'),
  }).finally(locks.release);
}

function refuseSmtpConnections(cluster: Cluster): Promise<string> {
  cluster.smtpProxy.stop();
  return checkSmtpOutage(cluster, 3000);
}

function blackHoleSmtpConnections(cluster: Cluster): Promise<string> {
  cluster.smtpProxy.blackHoleConnections();
  return checkSmtpOutage(cluster, 8000);
}

async function breakMediaDirectory(cluster: Cluster): Promise<string> {
  const {mediaDirectory, nodes} = cluster;
  const {accessToken} = await createRetryingClient(cluster);
  // A file at the directory's path stops writes for every user; permissions would not stop root.
  await rename(mediaDirectory, `${mediaDirectory}.moved`);
  await writeFile(mediaDirectory, '');
  const summary = await checkOutage(cluster, {
    code: 'MEDIA_UNAVAILABLE',
    maxLatencyMs: 5000,
    accessToken,
    sendRequest: uploadSampleImage,
  });

  await rm(mediaDirectory);
  await rename(`${mediaDirectory}.moved`, mediaDirectory);
  for (const node of nodes) {
    const response = await uploadSampleImage(createHttpClient(node.process.url, accessToken));
    assert.equal(response.status, 201);
  }
  return summary;
}

async function dropResponses({nodes}: Cluster): Promise<string> {
  // One process at a time, so that the other receives the retry of a committed write.
  for (const {proxy} of nodes) {
    proxy.dropResponses();
    await waitUntil('dropped responses', () => proxy.dropCount >= DROPPED_RESPONSE_COUNT);
    await proxy.start();
  }
  return `${DROPPED_RESPONSE_COUNT} per process`;
}

async function killProcesses(cluster: Cluster): Promise<string> {
  for (let index = 0; index < KILL_COUNT; index++) {
    await setTimeout(randomInt(300, 1000));
    await killAndRestartNode(cluster, getCyclicElement(cluster.nodes, index));
  }
  return `${KILL_COUNT} times`;
}

// SIGKILL comes first, so that no restart hides a process that failed to recover from a later fault.
export const SCENARIOS: Record<string, Scenario> = {
  'process-killed': killProcesses,
  'database-cut': cutDatabaseConnections,
  'database-sessions-terminated': terminateDatabaseSessions,
  'database-refused': refuseDatabaseConnections,
  'database-black-holed': blackHoleDatabaseConnections,
  'table-locked': lockOrdersTable,
  'smtp-refused': refuseSmtpConnections,
  'smtp-hanging': blackHoleSmtpConnections,
  'media-unwritable': breakMediaDirectory,
  'responses-lost': dropResponses,
};
