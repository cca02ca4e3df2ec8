import type {StoreItem} from '@gallihaat/models/storeItem';
import {randomUUID} from 'node:crypto';
import {alertStalledOrders} from '../../server/src/modules/alerts/stalledOrders.service';
import {sendMessage} from '../../server/src/modules/chat/messageSending.service';
import {saveImage} from '../../server/src/modules/media/media.service';
import {createSampleImage, SAMPLE_STORE} from '../production/httpRequests';
import {KOTHRUD} from '../sampleLocation';
import {createSeedUser, type SeedServer, type SeedUser} from '../seed/seedClient';

interface Resource {
  id: string;
}

interface Parties {
  buyer: SeedUser;
  seller: SeedUser;
  storeId: string;
  item: StoreItem;
  photoUrl: string;
}

export interface SampleData extends Parties {
  /** The body with which the buyer placed an order. */
  orderInput: object;
  /** The URL of the buyer's customer record, whose balance is ₹60. */
  customerUrl: string;
  /** GET requests that together read every kind of row. */
  urlsByRole: {buyer: string[]; seller: string[]};
}

async function createParties(server: SeedServer): Promise<Parties> {
  const buyer = await createSeedUser(server, '+919100000001', {name: 'स्नेहा'});
  const seller = await createSeedUser(server, '+919100000002', {name: 'Sample Seller'});
  await buyer.sendRequest('POST', '/auth/otp/request', {phone: '+919100000001'});
  const photoUrl = await saveImage(server.context, seller.id, await createSampleImage());
  const store = await seller.sendRequest<Resource>('POST', '/stores', {
    ...SAMPLE_STORE,
    upiId: 'sample@okbank',
    photoUrl,
  });
  const item = await seller.sendRequest<StoreItem>('POST', `/stores/${store.id}/items`, {
    name: 'House blend masala',
    priceMinor: 8000,
    unit: 'kg',
    category: 'spices',
    photoUrl,
  });
  return {buyer, seller, storeId: store.id, item, photoUrl};
}

function buildOrderInput({storeId, item}: Parties): Resource & Record<string, unknown> {
  return {
    id: randomUUID(),
    storeId,
    lines: [{storeItemId: item.id, qty: 1.25, note: 'Coarse'}],
    fulfilment: 'delivery',
    address: '12 Sample Lane',
    paymentMethod: 'khata',
    expectedTotalMinor: 10_000,
  };
}

async function createAlertedOrder(server: SeedServer, parties: Parties): Promise<void> {
  await parties.buyer.sendRequest('POST', '/orders', {
    ...buildOrderInput(parties),
    paymentMethod: 'upi',
  });
  server.clock.advanceMinutes(5);
  await alertStalledOrders(server.context);
}

/** Resolves to the URL of the customer. */
async function createLedgerData({context}: SeedServer, parties: Parties): Promise<string> {
  const {seller, storeId, item} = parties;
  const {id} = await context.database
    .selectFrom('customers')
    .select('id')
    .executeTakeFirstOrThrow();
  const customerUrl = `/stores/${storeId}/customers/${id}`;
  await seller.sendRequest('POST', `${customerUrl}/ledger-entries`, {
    id: randomUUID(),
    type: 'payment',
    amountMinor: 4000,
    note: 'जमा',
  });
  await seller.sendRequest('PUT', `${customerUrl}/prices/${item.id}`, {priceMinor: 7500});
  return customerUrl;
}

/** Resolves to the URLs that read the data. */
async function createChatData({context}: SeedServer, parties: Parties): Promise<string[]> {
  const {buyer, seller, storeId, item, photoUrl} = parties;
  const {id: threadId} = await buyer.sendRequest<Resource>('POST', '/threads', {storeId});
  await sendMessage(context, buyer.id, {id: randomUUID(), threadId, type: 'text', body: 'नमस्ते'});
  await sendMessage(context, seller.id, {
    id: randomUUID(),
    threadId,
    type: 'photo',
    body: photoUrl,
  });
  const proposalId = randomUUID();
  await sendMessage(context, buyer.id, {
    id: proposalId,
    threadId,
    type: 'proposal',
    body: '',
    storeItemId: item.id,
    proposedPriceMinor: 7000,
  });
  await seller.sendRequest('POST', `/proposals/${proposalId}`, {action: 'accept'});
  return [`/threads/${threadId}`, `/threads/${threadId}/messages`];
}

/** Resolves to the URLs with which the buyer reads the data. */
async function createCommunityData(server: SeedServer, parties: Parties): Promise<string[]> {
  const {buyer, seller, storeId, photoUrl} = parties;
  const post = await seller.sendRequest<Resource>('POST', '/posts', {
    id: randomUUID(),
    storeId,
    text: 'Festival offer',
    photoUrls: [photoUrl],
    offer: {kind: 'percent', value: 10, minOrderMinor: 0, expiresAt: '2027-03-12T18:29:59.999Z'},
  });
  await buyer.sendRequest('POST', `/posts/${post.id}/comments`, {id: randomUUID(), text: 'छान'});
  const deletedComment = {id: randomUUID(), text: 'Deleted comment'};
  await buyer.sendRequest('POST', `/posts/${post.id}/comments`, deletedComment);
  await buyer.sendRequest('DELETE', `/comments/${deletedComment.id}`);
  await buyer.sendRequest('POST', '/reports', {
    targetType: 'post',
    targetId: post.id,
    reason: 'spam',
  });

  const group = await buyer.sendRequest<Resource>('POST', '/groups', {
    name: 'Sample Society',
    description: 'Wings A to D',
    ...KOTHRUD,
  });
  const applicant = await createSeedUser(server, '+919100000003', {name: 'Sample Applicant'});
  await applicant.sendRequest('POST', `/groups/${group.id}/join-requests`);
  const blockedUser = await createSeedUser(server, '+919100000004', {name: 'Sample Blocked User'});
  await buyer.sendRequest('PUT', `/me/blocks/${blockedUser.id}`);
  return [
    `/stores/${storeId}/posts`,
    `/posts/${post.id}/comments`,
    `/groups/${group.id}`,
    `/groups/${group.id}/members`,
    `/groups/${group.id}/join-requests`,
    '/me/blocks',
  ];
}

/** Writes at least one row to every table of user data. */
export async function createSampleData(server: SeedServer): Promise<SampleData> {
  const parties = await createParties(server);
  const {buyer, seller, storeId} = parties;
  const orderInput = buildOrderInput(parties);
  await buyer.sendRequest('POST', '/orders', orderInput);
  await seller.sendRequest('POST', `/orders/${orderInput.id}/transitions`, {action: 'accept'});
  await createAlertedOrder(server, parties);
  const customerUrl = await createLedgerData(server, parties);
  const chatUrls = await createChatData(server, parties);
  const communityUrls = await createCommunityData(server, parties);

  return {
    ...parties,
    orderInput,
    customerUrl,
    urlsByRole: {
      buyer: ['/me', '/me/balances', `/stores/${storeId}/items`, ...chatUrls, ...communityUrls],
      seller: [
        `/stores/${storeId}`,
        `/orders/${orderInput.id}`,
        customerUrl,
        `${customerUrl}/ledger-entries`,
        `${customerUrl}/prices`,
      ],
    },
  };
}
