import type {Message} from '@gallihaat/models/chat';
import {sql} from 'kysely';
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';
import {getCyclicElement} from '../cyclicElement';
import {waitUntil} from '../production/waitUntil';
import {assertNodeRunning, type Cluster, type ServerNode} from './cluster';
import {connectSocket} from './retryingClient';
import type {WorkloadCustomer} from './workload';

const DELIVERY_TIMEOUT_MS = 4000;
const DUPLICATE_WINDOW_MS = 300;

/** Sends a message through one process, and counts its deliveries to a socket on another. */
async function countDeliveries(
  {buyer, seller, threadId}: WorkloadCustomer,
  sourceNode: ServerNode,
  targetNode: ServerNode,
): Promise<number> {
  [sourceNode, targetNode].forEach(assertNodeRunning);
  const sender = await connectSocket(sourceNode.process.url, buyer.accessToken);
  const receiver = await connectSocket(targetNode.process.url, seller.accessToken);
  const id = randomUUID();
  let deliveryCount = 0;
  const firstDelivery = new Promise(resolve => {
    receiver?.on('message:new', (message: Message) => {
      if (message.id === id) {
        deliveryCount += 1;
        resolve(message);
      }
    });
  });

  if (sender && receiver) {
    sender.emit('message:send', {id, threadId, type: 'text', body: 'Probe'});
    await Promise.race([firstDelivery, setTimeout(DELIVERY_TIMEOUT_MS)]);
    await setTimeout(DUPLICATE_WINDOW_MS);
  }
  sender?.close();
  receiver?.close();
  return deliveryCount;
}

/** Waits until an event from each process reaches the next one, and checks that it does so once. */
export async function waitForFanOut(
  {nodes}: Cluster,
  idleCustomer: WorkloadCustomer,
): Promise<void> {
  await Promise.all(
    nodes.map(async (node, index) => {
      const deliveryCount = await waitUntil(`fan-out from process ${index}`, () =>
        countDeliveries(idleCustomer, node, getCyclicElement(nodes, index + 1)),
      );
      assert.equal(deliveryCount, 1, `An event was delivered ${deliveryCount} times`);
    }),
  );
}

/** Waits until every writer of the workload has had another write acknowledged. */
export async function waitForWrites(customers: WorkloadCustomer[]): Promise<void> {
  const idLists = customers.flatMap(({orderIds, paymentIds, messageIds}) => [
    orderIds,
    paymentIds,
    messageIds,
  ]);
  await Promise.all(
    idLists.map(ids => {
      const previousCount = ids.length;
      return waitUntil('an acknowledged write', () => ids.length > previousCount);
    }),
  );
}

/** Waits until the scheduler has created a job after `startTime`, and a worker has completed it. */
export async function waitForScheduledJob({database}: Cluster, startTime: Date): Promise<void> {
  await waitUntil('a scheduled job', async () => {
    const {rows} = await sql`
      SELECT FROM pgboss.job
      WHERE name = 'alert-stalled-orders' AND state = 'completed' AND created_on > ${startTime}
    `.execute(database);
    return rows.length > 0;
  });
}
