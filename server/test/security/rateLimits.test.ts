import {describe, expect, test} from 'vitest';
import {createTestGroup} from '../communityFixtures';
import {createTestImage} from '../imageFixtures';
import {createTestStore} from '../storeFixtures';
import {setUpTestServer} from '../testServer';
import {createTestUser, generatePhone} from '../userFixtures';
import {createWriteTracker} from './writeTracker';

const server = setUpTestServer();

let clientCount = 0;

/** A user with an IP address of their own. Injected requests carry it without using a network. */
async function createClient() {
  clientCount += 1;
  return {...(await createTestUser(server)), ipAddress: `192.0.2.${clientCount}`};
}

function requestCode({ipAddress}, phone) {
  return server.anonymous.sendRequest('POST', '/auth/otp/request', {
    payload: {phone},
    remoteAddress: ipAddress,
  });
}

const RATE_LIMITS = [
  {
    limiterName: 'codesPerPhone',
    keyName: 'phone',
    limit: 5,
    status: 204,
    sendRequest: client => requestCode(client, client.phone),
  },
  {
    limiterName: 'codesPerAddress',
    keyName: 'ipAddress',
    limit: 300,
    status: 204,
    sendRequest: client => requestCode(client, generatePhone()),
  },
  {
    limiterName: 'requestsPerUser',
    keyName: 'id',
    limit: 600,
    status: 200,
    sendRequest: client => client.patch('/me', {name: 'Asha'}),
  },
  {
    limiterName: 'uploadsPerUser',
    keyName: 'id',
    limit: 500,
    status: 201,
    sendRequest: async client =>
      client.uploadFile('/media', await createTestImage().png().toBuffer()),
  },
  {
    limiterName: 'wrongInviteCodesPerUser',
    keyName: 'id',
    limit: 20,
    status: 404,
    sendRequest: client => client.post('/groups/join', {inviteCode: 'AAAAAAAA'}),
  },
];

describe.each(RATE_LIMITS)('$limiterName', ({limiterName, keyName, limit, status, sendRequest}) => {
  async function createClientWithOneRequestLeft() {
    const client = await createClient();
    await server.context.rateLimiters[limiterName].consume(client[keyName], limit - 1);
    return client;
  }

  test(`admits request ${limit} and refuses parallel ones past it`, async () => {
    const client = await createClientWithOneRequestLeft();

    const responses = await Promise.all([1, 2, 3].map(() => sendRequest(client)));

    expect(responses.map(response => response.status).sort()).toEqual([status, 429, 429]);
  });

  test('names the limit in a refusal that writes nothing', async () => {
    const client = await createClientWithOneRequestLeft();
    await sendRequest(client);
    const trackWrites = await createWriteTracker(server.database);

    const response = await trackWrites(() => sendRequest(client));

    expect(response).toMatchObject({
      body: {message: expect.stringContaining(`${limit} `)},
      writtenTables: [],
    });
  });

  test('leaves other clients unaffected', async () => {
    await sendRequest(await createClientWithOneRequestLeft());

    expect((await sendRequest(await createClient())).status).toBe(status);
  });
});

test('after 20 wrong invite codes, the right one is refused too', async () => {
  const {group} = await createTestGroup(server);
  const client = await createClient();
  await server.context.rateLimiters.wrongInviteCodesPerUser.consume(client.id, 20);

  const response = await client.post('/groups/join', {inviteCode: group.inviteCode});

  expect(response.status).toBe(429);
});

test('a price list counts towards the daily uploads', async () => {
  const {seller, store} = await createTestStore(server);
  await server.context.rateLimiters.uploadsPerUser.consume(seller.id, 500);

  const {body} = await seller.uploadFile(`/stores/${store.id}/items/import`, 'Name,Price');

  expect(body.message).toContain('500 photos and files a day');
});
