import {createMemoryStorage} from '../../dev/fakes/memoryStorage';
import {buildErrorResponse, installFakeApi, NETWORK_FAILURE} from '../../dev/testing/fakeApi';
import {HttpClient} from './httpClient';

const UNAUTHENTICATED = buildErrorResponse(401, 'UNAUTHENTICATED');

async function createClientWithExpiredToken(routes = {}) {
  const api = installFakeApi({
    'GET /me': ({headers}) =>
      headers.Authorization === 'Bearer access-2' ? {name: 'Test'} : UNAUTHENTICATED,
    'POST /auth/refresh': {accessToken: 'access-2', refreshToken: 'refresh-2'},
    ...routes,
  });
  const onSessionExpired = jest.fn();
  const secureStorage = createMemoryStorage();
  const client = new HttpClient({
    apiUrl: 'https://api.invalid',
    secureStorage,
    getLanguage: () => 'mr',
    onSessionExpired,
  });
  await client.saveTokens({accessToken: 'access-1', refreshToken: 'refresh-1'});
  const getProfile = () => client.sendRequest({url: '/me'});
  return {api, client, secureStorage, onSessionExpired, getProfile};
}

test('retries a request with the refreshed token', async () => {
  const {getProfile} = await createClientWithExpiredToken();

  expect(await getProfile()).toEqual({name: 'Test'});
});

test.each([
  [14, ['Bearer access-1', 'Bearer access-2']],
  [15, ['Bearer access-2']],
])('%i minutes after sign-in, a request is sent with %j', async (minuteCount, expectedHeaders) => {
  jest.useFakeTimers();
  const {api, getProfile} = await createClientWithExpiredToken();
  jest.advanceTimersByTime(minuteCount * 60_000);

  await getProfile();

  expect(api.getRequests('GET /me').map(({headers}) => headers.Authorization)).toEqual(
    expectedHeaders,
  );
});

test.each([
  ['forward', 24],
  ['back', -24],
])('a clock that is set %s causes one refresh', async (_direction, hourCount) => {
  jest.useFakeTimers();
  const {api, getProfile} = await createClientWithExpiredToken();
  jest.setSystemTime(Date.now() + hourCount * 3_600_000);

  await Promise.all([getProfile(), getProfile()]);
  await getProfile();

  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('five requests that fail together cause one refresh', async () => {
  const {api, getProfile} = await createClientWithExpiredToken();

  await Promise.all(Array.from({length: 5}, getProfile));

  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test.each([
  ['a network failure', NETWORK_FAILURE],
  ['a 503', buildErrorResponse(503, 'DATABASE_UNAVAILABLE')],
])('%s during refresh keeps the session', async (_description, refreshResponse) => {
  const {getProfile, onSessionExpired} = await createClientWithExpiredToken({
    'POST /auth/refresh': refreshResponse,
  });

  await expect(getProfile()).rejects.toThrow();

  expect(onSessionExpired).not.toHaveBeenCalled();
});

test('a 401 during refresh ends the session', async () => {
  const {getProfile, onSessionExpired} = await createClientWithExpiredToken({
    'POST /auth/refresh': UNAUTHENTICATED,
  });

  await expect(getProfile()).rejects.toThrow();

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

test('sends the current language as Accept-Language', async () => {
  const {api, getProfile} = await createClientWithExpiredToken();

  await getProfile();

  expect(api.getRequests('GET /me')[0].headers['Accept-Language']).toBe('mr');
});

test('endSession aborts a request in flight', async () => {
  const {api, client, getProfile} = await createClientWithExpiredToken();
  api.routes['GET /me'] = () => client.endSession();

  await expect(getProfile()).rejects.toMatchObject({code: 'ERR_CANCELED'});
});

test('a session that ended offline is revoked on the next attempt', async () => {
  const {api, client} = await createClientWithExpiredToken();
  await client.endSession();
  api.routes['POST /auth/logout'] = jest.fn();

  await client.revokeEndedSession();

  expect(api.routes['POST /auth/logout']).toHaveBeenCalledWith(
    expect.objectContaining({body: {refreshToken: 'refresh-1'}}),
  );
});

test('a session is revoked although the keychain cannot be written', async () => {
  const {api, client, secureStorage} = await createClientWithExpiredToken();
  secureStorage.setItem = () => Promise.reject(new Error('disk is full'));

  await expect(client.endSession()).rejects.toThrow('disk is full');

  expect(api.getRequests('POST /auth/logout')).toMatchObject([{body: {refreshToken: 'refresh-1'}}]);
});
