import {randomInt, randomUUID} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';
import {SAMPLE_STORE} from '../production/httpRequests';
import type {Cluster} from './cluster';
import {createRetryingClient, type RetryingClient} from './retryingClient';

const ITEM_PRICE_MINOR = 4550;
const WRITE_INTERVAL_MS = 100;

interface Resource {
  id: string;
}

interface WorkloadStore {
  seller: RetryingClient;
  storeId: string;
  itemId: string;
}

/** A buyer at a store, with what the server has acknowledged for them. Ids are oldest first. */
export interface WorkloadCustomer extends WorkloadStore {
  buyer: RetryingClient;
  customerId: string;
  threadId: string;
  orderIds: string[];
  paymentIds: string[];
  messageIds: string[];
  balanceMinor: number;
}

export async function createWorkloadStore(cluster: Cluster): Promise<WorkloadStore> {
  const seller = await createRetryingClient(cluster);
  const store = await seller.post<Resource>('/stores', SAMPLE_STORE);
  const item = await seller.post<Resource>(`/stores/${store.id}/items`, {
    name: 'Sugar',
    priceMinor: ITEM_PRICE_MINOR,
    unit: 'kg',
  });
  return {seller, storeId: store.id, itemId: item.id};
}

export async function createWorkloadCustomer(
  cluster: Cluster,
  store: WorkloadStore,
): Promise<WorkloadCustomer> {
  const buyer = await createRetryingClient(cluster);
  const thread = await buyer.post<Resource>('/threads', {storeId: store.storeId});
  const {customerId} = await cluster.database
    .selectFrom('threads')
    .select('customerId')
    .where('id', '=', thread.id)
    .executeTakeFirstOrThrow();
  return {
    ...store,
    buyer,
    customerId,
    threadId: thread.id,
    orderIds: [],
    paymentIds: [],
    messageIds: [],
    balanceMinor: 0,
  };
}

async function placeAndAcceptOrder(customer: WorkloadCustomer): Promise<void> {
  const id = randomUUID();
  const qty = randomInt(1, 10);
  await customer.buyer.post('/orders', {
    id,
    storeId: customer.storeId,
    lines: [{storeItemId: customer.itemId, qty}],
    fulfilment: 'pickup',
    paymentMethod: 'khata',
    expectedTotalMinor: qty * ITEM_PRICE_MINOR,
  });
  await customer.seller.post(`/orders/${id}/transitions`, {
    action: 'accept',
    requestId: randomUUID(),
  });
  customer.orderIds.push(id);
  customer.balanceMinor += qty * ITEM_PRICE_MINOR;
}

async function recordPayment(customer: WorkloadCustomer): Promise<void> {
  const {seller, storeId, customerId} = customer;
  const entry = {id: randomUUID(), type: 'payment', amountMinor: randomInt(1, 10_000)};
  await seller.post(`/stores/${storeId}/customers/${customerId}/ledger-entries`, entry);
  customer.paymentIds.push(entry.id);
  customer.balanceMinor -= entry.amountMinor;
}

async function sendMessage({buyer, threadId, messageIds}: WorkloadCustomer): Promise<void> {
  const id = randomUUID();
  await buyer.sendMessage({id, threadId, body: `Message ${messageIds.length}`});
  messageIds.push(id);
}

/** Writes orders, payments and messages for each customer, concurrently, until `signal` aborts. */
export async function runWorkload(
  customers: WorkloadCustomer[],
  signal: AbortSignal,
): Promise<void> {
  async function repeatWrite(write: () => Promise<void>): Promise<void> {
    while (!signal.aborted) {
      await Promise.all([write(), setTimeout(WRITE_INTERVAL_MS)]);
    }
  }
  await Promise.all(
    customers.flatMap(customer => [
      repeatWrite(() => placeAndAcceptOrder(customer)),
      repeatWrite(() => recordPayment(customer)),
      repeatWrite(() => sendMessage(customer)),
    ]),
  );
}
