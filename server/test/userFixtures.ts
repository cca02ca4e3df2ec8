import sharp from 'sharp';
import {io} from 'socket.io-client';
import {onTestFinished} from 'vitest';
import {createSession} from '../src/modules/auth/sessions.service';
import {createApiClient} from './apiClient';

export const TEST_LOCATION = {lat: 18.5074, lng: 73.8077};

let phoneCount = 0;

export function generatePhone() {
  phoneCount += 1;
  return `+91${9_100_000_000 + phoneCount}`;
}

/** A signed-in user at TEST_LOCATION: the user's row, and an API client whose token never expires. */
export async function createTestUser(server, columns = {}) {
  const user = await server.database
    .insertInto('users')
    .values({
      phone: generatePhone(),
      name: 'Test User',
      language: 'en',
      ...TEST_LOCATION,
      createdAt: server.clock.getTimestamp(),
      ...columns,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const {accessToken, refreshToken} = await createSession(server.context, user.id);
  const identity = server.context.accessTokens.verifyToken(accessToken);
  const getAccessToken = () => server.context.accessTokens.signToken(identity);
  const client = createApiClient(server.app, () => ({authorization: `Bearer ${getAccessToken()}`}));
  return {...user, ...client, refreshToken, getAccessToken};
}

/** Resolves to a connected socket, which the caller closes. Rejects with `connect_error`. */
export function openSocket(serverUrl, auth) {
  const socket = io(serverUrl, {
    auth,
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket)).once('connect_error', reject);
  });
}

/** Like `openSocket`, but the socket closes when the test ends. */
export async function connectSocket(serverUrl, auth) {
  const socket = await openSocket(serverUrl, auth);
  onTestFinished(() => {
    socket.close();
  });
  return socket;
}

export function waitForSocketEvent(socket, eventName) {
  return new Promise(resolve => socket.once(eventName, resolve));
}

export function createTestImage(width = 40, height = 30) {
  return sharp({create: {width, height, channels: 3, background: 'orange'}});
}

/** Uploads an image as `user` and returns its URL. */
export async function uploadTestPhoto(user) {
  const response = await user.uploadFile('/media', await createTestImage().jpeg().toBuffer());
  return response.body.url;
}
