import assert from 'node:assert/strict';
import {createDatabase, type Database} from '../../server/src/database/database';
import {createProductionEnvironment, type ProductionEnvironment} from '../production/environment';
import {FaultProxy} from '../production/faultProxy';
import {startServerProcess, type ServerProcess} from '../production/serverProcess';

/** A server process behind a proxy, whose address stays the same across restarts. */
export interface ServerNode {
  process: ServerProcess;
  proxy: FaultProxy;
}

export interface Cluster extends ProductionEnvironment {
  nodes: ServerNode[];
  databaseProxy: FaultProxy;
  smtpProxy: FaultProxy;
  /** A direct connection, which no fault affects. */
  database: Database;
}

/** The cluster has no server process until `addNode`. `destroy` also kills its processes. */
export async function createCluster(): Promise<Cluster> {
  const environment = await createProductionEnvironment();
  const databaseProxy = await new FaultProxy(environment.databaseUrl).start();
  const smtpProxy = await new FaultProxy(environment.gateway.url).start();
  const database = createDatabase(environment.databaseUrl, 1);
  const nodes: ServerNode[] = [];

  return {
    ...environment,
    nodes,
    databaseProxy,
    smtpProxy,
    database,
    variables: {
      ...environment.variables,
      DATABASE_URL: databaseProxy.getUrl(),
      SMTP_URL: smtpProxy.getUrl(),
      RATE_LIMIT_PER_MINUTE: '1000000',
    },
    destroy: async () => {
      await Promise.all(nodes.map(node => node.process.stop('SIGKILL')));
      await database.destroy();
      await environment.destroy();
    },
  };
}

export async function addNode(cluster: Cluster): Promise<void> {
  const serverProcess = await startServerProcess(cluster.variables);
  cluster.nodes.push({
    process: serverProcess,
    proxy: await new FaultProxy(serverProcess.url).start(),
  });
}

export function assertNodeRunning(node: ServerNode): void {
  if (!node.process.isRunning()) {
    assert.fail(`A server process exited:\n${node.process.logLines.slice(-30).join('\n')}`);
  }
}

/** Sends SIGKILL and starts a new process, as a supervisor would. */
export async function killAndRestartNode(cluster: Cluster, node: ServerNode): Promise<void> {
  assertNodeRunning(node);
  await node.process.stop('SIGKILL');
  node.process = await startServerProcess(cluster.variables);
  node.proxy.targetUrl = node.process.url;
}
