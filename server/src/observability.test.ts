import {randomUUID} from 'node:crypto';
import {beforeAll, describe, expect, test, vi} from 'vitest';
import {createHttpClient, SAMPLE_STORE} from '../../dev/production/httpRequests';
import {setUpProductionServer, signInTestUser, WAIT_OPTIONS} from '../test/productionServer';
import {connectSocket} from '../test/socketFixtures';
import {TEST_LOCATION} from '../test/userFixtures';

const server = setUpProductionServer({LOG_LEVEL: 'debug', METRICS_PORT: '0'});

/** Resolves to the line that records `response`, which follows the other lines of its request. */
async function waitForLogEntry(response) {
  const requestId = response.headers['x-request-id'];
  const findLine = () =>
    server.logLines.find(line => line.includes(requestId) && line.includes('durationMs'));
  return JSON.parse(await vi.waitUntil(findLine, WAIT_OPTIONS));
}

describe('request ids', () => {
  test('the x-request-id of a response is the reqId of its log line', async () => {
    const response = await server.anonymous.get('/me');

    expect(await waitForLogEntry(response)).toMatchObject({
      reqId: response.headers['x-request-id'],
      route: '/me',
      statusCode: 401,
    });
  });

  test.each(['/health', '/unknown', '/media/%E0%A4'])('the response to %s has one', async url => {
    expect((await server.anonymous.get(url)).headers['x-request-id']).toBeTruthy();
  });
});

describe('metrics', () => {
  async function readMetrics() {
    const [, metricsUrl] = /Metrics listening at ([^"]+)/.exec(server.logLines.join());
    return (await createHttpClient(metricsUrl).get('/metrics')).data;
  }

  test('the public listener does not serve them', async () => {
    expect((await server.anonymous.get('/metrics')).status).toBe(404);
  });

  test('requests are counted by route pattern', async () => {
    await server.anonymous.get(`/groups/${randomUUID()}`);
    await waitForLogEntry(await server.anonymous.get(`/groups/${randomUUID()}`));

    expect(await readMetrics()).toContain(
      'gallihaat_http_request_duration_seconds_count{method="GET",route="/groups/:groupId",status="401"} 2\n',
    );
  });

  test('open sockets are counted', async () => {
    await connectSocket(server.url, {token: (await signInTestUser(server)).accessToken});

    expect(await readMetrics()).toContain('gallihaat_open_sockets 1\n');
  });

  test('each sent SMS lowers the remaining count', async () => {
    await signInTestUser(server);

    expect(await readMetrics()).toContain(
      `gallihaat_sms_remaining ${10_000 - server.gateway.mails.length}\n`,
    );
  });
});

describe('the log at debug level', () => {
  const ADDRESS = '14 Gulmohar Lane';
  const secrets = {};

  // Sends each value in an accepted request and in a refused one.
  beforeAll(async () => {
    const {client, user, accessToken, refreshToken} = await signInTestUser(server);
    const code = server.gateway.getLatestCode(user.phone);
    const seller = await signInTestUser(server);
    const {data: store} = await seller.client.post('/stores', SAMPLE_STORE);
    const order = {
      id: randomUUID(),
      storeId: store.id,
      lines: [{requestText: 'Toor dal', qty: 1, unit: 'kg'}],
      fulfilment: 'delivery',
      paymentMethod: 'cash',
      expectedTotalMinor: 0,
      address: ADDRESS,
      ...TEST_LOCATION,
    };
    const responses = [
      await client.post('/auth/otp/verify', {phone: user.phone, code}),
      await client.post('/orders', order),
      await client.post('/orders', {...order, id: randomUUID(), lng: 75}),
      await client.post('/orders', {...order, lines: []}),
      await client.get('/stores', {params: {...TEST_LOCATION, radiusKm: 3, query: user.phone}}),
      await client.get(`/${user.phone}`, {params: {accessToken}}),
      await client.post('/auth/logout', {refreshToken}),
      await client.post('/auth/refresh', {refreshToken}),
      await client.get('/me'),
    ];
    expect(responses.map(({status}) => status)).toEqual([
      401, 201, 409, 400, 200, 404, 204, 401, 401,
    ]);
    await waitForLogEntry(responses.at(-1));

    Object.assign(secrets, {
      'one-time code': new RegExp(`\\b${code}\\b`),
      'access token': accessToken,
      'refresh token': refreshToken,
      'phone number': user.phone.slice(-10),
      address: ADDRESS,
      latitude: String(TEST_LOCATION.lat),
    });
  });

  test.each([
    'one-time code',
    'access token',
    'refresh token',
    'phone number',
    'address',
    'latitude',
  ])('holds no %s', secretName => {
    expect(server.logLines.join('\n')).not.toMatch(secrets[secretName]);
  });
});
