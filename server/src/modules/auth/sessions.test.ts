import {expect, test} from 'vitest';
import {connectSocket, waitForSocketEvent} from '../../../test/socketFixtures';
import {setUpTestServer} from '../../../test/testServer';
import {createTestUser} from '../../../test/userFixtures';
import {getUser} from '../users/users.service';

const server = setUpTestServer();

const refreshTokens = refreshToken => server.anonymous.post('/auth/refresh', {refreshToken});
const signOut = ({refreshToken}) => server.anonymous.post('/auth/logout', {refreshToken});
const getProfile = accessToken =>
  server.anonymous.sendRequest('GET', '/me', {headers: {authorization: `Bearer ${accessToken}`}});

test.each([
  [14, 200],
  [15, 401],
])('an access token that is %i minutes old gets status %i', async (minuteCount, expectedStatus) => {
  const accessToken = (await createTestUser(server)).getAccessToken();
  server.clock.advanceMinutes(minuteCount);

  expect((await getProfile(accessToken)).status).toBe(expectedStatus);
});

test('an access token with another signature returns 401', async () => {
  const accessToken = (await createTestUser(server)).getAccessToken();

  expect((await getProfile(accessToken.replace(/[^.]+$/, 'A'.repeat(43)))).status).toBe(401);
});

test('a refresh returns a working access token', async () => {
  const user = await createTestUser(server);

  const {body} = await refreshTokens(user.refreshToken);

  expect((await getProfile(body.accessToken)).body.id).toBe(user.id);
});

test('a repeated refresh returns the same successor', async () => {
  const user = await createTestUser(server);

  const first = await refreshTokens(user.refreshToken);
  const second = await refreshTokens(user.refreshToken);

  expect(second).toMatchObject({status: 200, body: {refreshToken: first.body.refreshToken}});
});

test('a refresh token stops working once its successor is used', async () => {
  const user = await createTestUser(server);
  const {body} = await refreshTokens(user.refreshToken);
  await refreshTokens(body.refreshToken);

  expect((await refreshTokens(user.refreshToken)).status).toBe(401);
});

test('a session expires after 180 idle days', async () => {
  const user = await createTestUser(server);
  server.clock.advanceMinutes(180 * 24 * 60);

  expect((await refreshTokens(user.refreshToken)).status).toBe(401);
});

test('sign-out revokes the access token', async () => {
  const user = await createTestUser(server);

  await signOut(user);

  expect((await user.get('/me')).status).toBe(401);
});

test('sign-out deletes pushToken', async () => {
  const user = await createTestUser(server, {pushToken: 'device-token'});

  await signOut(user);

  expect((await getUser(server.database, user.id)).pushToken).toBeNull();
});

test('sign-out closes the socket of the session', async () => {
  const user = await createTestUser(server);
  const socket = await connectSocket(server.url, {token: user.getAccessToken()});
  const disconnectReason = waitForSocketEvent(socket, 'disconnect');

  await signOut(user);

  expect(await disconnectReason).toBe('io server disconnect');
});

test('a socket handshake without a valid token is refused', async () => {
  await expect(connectSocket(server.url, {token: 42})).rejects.toMatchObject({
    data: {code: 'UNAUTHENTICATED'},
  });
});
