import assert from 'node:assert/strict';
import {once} from 'node:events';
import {getCyclicElement} from '../cyclicElement';
import {buildServer} from '../production/serverProcess';
import {addNode, createCluster, type Cluster} from './cluster';
import {checkStoredData} from './dataChecks';
import {waitForFanOut, waitForScheduledJob, waitForWrites} from './recoveryChecks';
import {SCENARIOS, type Scenario} from './scenarios';
import {
  createWorkloadCustomer,
  createWorkloadStore,
  runWorkload,
  type WorkloadCustomer,
} from './workload';

const CUSTOMER_COUNT = 4;

/** The scenarios that `names` lists, or all of them when it is empty. */
function selectScenarios(names: string[]): [string, Scenario][] {
  assert(
    names.every(name => name in SCENARIOS),
    `Usage: npm run faults -- [${Object.keys(SCENARIOS).join(' | ')}]...`,
  );
  return Object.entries(SCENARIOS).filter(([name]) => names.length === 0 || names.includes(name));
}

async function createCustomers(cluster: Cluster): Promise<WorkloadCustomer[]> {
  const stores = [await createWorkloadStore(cluster), await createWorkloadStore(cluster)];
  return Promise.all(
    Array.from({length: CUSTOMER_COUNT}, (_, index) =>
      createWorkloadCustomer(cluster, getCyclicElement(stores, index)),
    ),
  );
}

async function runScenarios(
  cluster: Cluster,
  customers: WorkloadCustomer[],
  scenarios: [string, Scenario][],
): Promise<void> {
  const idleCustomer = await createWorkloadCustomer(cluster, await createWorkloadStore(cluster));
  await waitForWrites(customers);
  for (const [name, runScenario] of scenarios) {
    process.stdout.write(name.padEnd(30));
    const summary = await runScenario(cluster);
    const faultEndTime = Date.now();
    await Promise.all([waitForWrites(customers), waitForFanOut(cluster, idleCustomer)]);
    console.log(`${summary}; writes and fan-out confirmed after ${Date.now() - faultEndTime} ms`);
  }
}

async function testCluster(cluster: Cluster, scenarios: [string, Scenario][]): Promise<void> {
  await Promise.all([addNode(cluster), addNode(cluster)]);
  const customers = await createCustomers(cluster);
  const workloadController = new AbortController();
  await Promise.all([
    runWorkload(customers, workloadController.signal),
    runScenarios(cluster, customers, scenarios).finally(() => workloadController.abort()),
  ]);

  await checkStoredData(cluster.database, customers);
  const countIds = (key: 'orderIds' | 'paymentIds' | 'messageIds'): number =>
    customers.flatMap(customer => customer[key]).length;
  console.log(
    `${countIds('orderIds')} orders, ${countIds('paymentIds')} payments and ` +
      `${countIds('messageIds')} messages are stored exactly once, and every balance verifies`,
  );

  await waitForScheduledJob(cluster, new Date());
  console.log('Scheduled jobs still run');

  const exitCodes = await Promise.all(cluster.nodes.map(node => node.process.stop('SIGTERM')));
  assert.deepEqual(exitCodes, [0, 0]);
  console.log('Both processes exit with 0 on SIGTERM');
}

async function runFaults(): Promise<void> {
  const scenarios = selectScenarios(process.argv.slice(2));
  await buildServer();
  const cluster = await createCluster();
  const interruption = once(process, 'SIGINT').then(() => assert.fail('Interrupted by SIGINT'));
  await Promise.race([testCluster(cluster, scenarios), interruption]).finally(cluster.destroy);
}

// The proxies and the clients' sockets would keep the process alive.
runFaults().then(
  () => process.exit(0),
  (error: unknown) => {
    console.error(error);
    process.exit(1);
  },
);
