import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {createProductionEnvironment} from '../../dev/production/environment';
import {FaultProxy} from '../../dev/production/faultProxy';
import {createHttpClient, uploadSampleImage} from '../../dev/production/httpRequests';
import {TEST_LOGINS} from '../../dev/seed/testLogins';
import {DEVELOPMENT_ENVIRONMENT} from '../../dev/settings';
import {
  setUpProductionServer,
  signInTestUser,
  startTestProcess,
  WAIT_OPTIONS,
} from '../test/productionServer';
import {connectSocket, waitForSocketEvent} from '../test/socketFixtures';
import {generatePhone} from '../test/userFixtures';
import {createDatabase} from './database/database';
import {systemClock} from './gateways/clock';
import {createAccessTokenCodec} from './modules/auth/accessToken';

const server = setUpProductionServer();

test('a user signs in with the code that the SMTP gateway received', async () => {
  const phone = generatePhone();
  await server.anonymous.post('/auth/otp/request', {phone});

  const code = server.gateway.getLatestCode(phone);
  const response = await server.anonymous.post('/auth/otp/verify', {phone, code});

  expect(response.data).toMatchObject({user: {phone}});
});

test('an upload is stored in MEDIA_DIRECTORY and served from there', async () => {
  const {client} = await signInTestUser(server);

  const fileName = path.basename((await uploadSampleImage(client)).data.url);

  const download = await client.get(`/media/${fileName}`, {responseType: 'arraybuffer'});
  const filePath = path.join(server.mediaDirectory, fileName.slice(0, 2), fileName);
  expect(download.data).toEqual(await readFile(filePath));
});

test('sign-out closes a socket on another process', async () => {
  const {accessToken, refreshToken} = await signInTestUser(server);
  const otherProcess = await startTestProcess(server);
  const socket = await connectSocket(otherProcess.url, {token: accessToken});
  const disconnection = waitForSocketEvent(socket, 'disconnect');

  await server.anonymous.post('/auth/logout', {refreshToken});

  expect(await disconnection).toBe('io server disconnect');
});

test('a process returns 503 while PostgreSQL refuses connections, and 200 afterwards', async () => {
  const proxy = await new FaultProxy(server.databaseUrl).start();
  onTestFinished(() => proxy.stop());
  const {url} = await startTestProcess(server, {DATABASE_URL: proxy.getUrl()});
  const getHealthStatus = async () => (await createHttpClient(url).get('/health')).status;

  proxy.stop();
  expect(await getHealthStatus()).toBe(503);

  await proxy.start();
  await vi.waitFor(async () => expect(await getHealthStatus()).toBe(200), WAIT_OPTIONS);
});

describe('development conveniences', () => {
  test('the dev route does not exist', async () => {
    expect((await server.anonymous.get('/dev/state')).status).toBe(404);
  });

  test.each(['000000', '111111', '123456'])('a test login refuses the code %s', async code => {
    const {phone} = TEST_LOGINS.buyer;
    await server.anonymous.post('/auth/otp/request', {phone});

    expect((await server.anonymous.post('/auth/otp/verify', {phone, code})).status).toBe(401);
  });

  test('a test login gets another code on each request', async () => {
    const {phone} = TEST_LOGINS.grocer;
    await server.anonymous.post('/auth/otp/request', {phone});
    const firstCode = server.gateway.getLatestCode(phone);

    await server.anonymous.post('/auth/otp/request', {phone});

    expect(server.gateway.getLatestCode(phone)).not.toBe(firstCode);
  });

  test('a token signed with the development secret is refused', async () => {
    const {accessToken} = await signInTestUser(server);
    const productionCodec = createAccessTokenCodec(server.variables.JWT_SECRET, systemClock);
    const developmentCodec = createAccessTokenCodec(
      DEVELOPMENT_ENVIRONMENT.JWT_SECRET,
      systemClock,
    );

    const token = developmentCodec.signToken(productionCodec.verifyToken(accessToken));

    expect((await createHttpClient(server.url, token).get('/me')).status).toBe(401);
  });
});

describe('on an empty database', () => {
  async function createEmptyEnvironment() {
    const environment = await createProductionEnvironment();
    onTestFinished(environment.destroy);
    return environment;
  }

  test('two processes that migrate at once both start', async () => {
    const environment = await createEmptyEnvironment();

    const results = await Promise.allSettled([1, 2].map(() => startTestProcess(environment)));

    expect(results.filter(result => result.status === 'rejected')).toEqual([]);
  });

  test('start-up creates no account', async () => {
    const environment = await createEmptyEnvironment();
    const database = createDatabase(environment.databaseUrl, 1);
    onTestFinished(() => database.destroy());

    await startTestProcess(environment);

    expect(await database.selectFrom('users').select('phone').execute()).toEqual([]);
  });
});

describe('start-up exits with a line that names the variable', () => {
  test('for a missing secret', async () => {
    await expect(startTestProcess(server, {JWT_SECRET: ''})).rejects.toThrow(
      /^Exit code 1: JWT_SECRET is not set$/,
    );
  });

  test('for a database that does not exist', async () => {
    const databaseUrl = new URL(server.databaseUrl);
    databaseUrl.pathname += '_missing';

    await expect(startTestProcess(server, {DATABASE_URL: databaseUrl.href})).rejects.toThrow(
      /^Exit code 1: DATABASE_URL is unusable: .*_missing.*$/,
    );
  });

  test('for a media directory that cannot be created', async () => {
    const MEDIA_DIRECTORY = path.join(import.meta.filename, 'media');

    await expect(startTestProcess(server, {MEDIA_DIRECTORY})).rejects.toThrow(
      /^Exit code 1: MEDIA_DIRECTORY is unusable: ENOTDIR.*$/,
    );
  });

  test('for a port that is in use', async () => {
    await expect(startTestProcess(server, {PORT: new URL(server.url).port})).rejects.toThrow(
      /^Exit code 1: HOST or PORT is unusable: listen EADDRINUSE.*$/,
    );
  });
});
