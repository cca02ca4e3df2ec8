import type {Message} from '@gallihaat/models/chat';
import type {ErrorResponse} from '@gallihaat/models/primitives';
import assert from 'node:assert/strict';
import {io, type Socket} from 'socket.io-client';
import {getCyclicElement} from '../cyclicElement';
import {createHttpClient, signIn} from '../production/httpRequests';
import {waitUntil} from '../production/waitUntil';
import type {Cluster} from './cluster';

// The app's own timeout. A request that reaches it has hung, which fails the run.
const REQUEST_TIMEOUT_MS = 20_000;

/** A signed-in user who, like the app, repeats a write with the same id until it is answered. */
export interface RetryingClient {
  accessToken: string;
  post<Body>(url: string, body: object): Promise<Body>;
  sendMessage(input: {id: string; threadId: string; body: string}): Promise<Message>;
}

let userCount = 0;

/** Resolves to undefined when the connection or the handshake fails. */
export function connectSocket(serverUrl: string, token: string): Promise<Socket | undefined> {
  const socket = io(serverUrl, {
    auth: {token},
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  return new Promise(resolve => {
    socket.once('connect', () => resolve(socket));
    socket.once('disconnect', () => resolve(undefined));
    socket.once('connect_error', () => {
      socket.close();
      resolve(undefined);
    });
  });
}

export async function createRetryingClient({nodes, gateway}: Cluster): Promise<RetryingClient> {
  userCount += 1;
  let attemptCount = userCount;
  const getNextUrl = (): string => getCyclicElement(nodes, attemptCount++).proxy.getUrl();
  const {accessToken} = await signIn(getNextUrl(), gateway, `+91${9_100_000_000 + userCount}`);
  let socket: Socket | undefined;

  async function attemptPost<Body>(url: string, body: object): Promise<Body | undefined> {
    const response = await createHttpClient(getNextUrl(), accessToken)
      .post<Body>(url, body, {timeout: REQUEST_TIMEOUT_MS})
      .catch(error => assert.notEqual(error.code, 'ECONNABORTED', `POST ${url} timed out`));
    if (!response || response.status === 503) {
      return undefined;
    }
    assert(response.status < 300, `POST ${url} returned ${JSON.stringify(response.data)}`);
    return response.data;
  }

  async function attemptSend(input: object): Promise<Message | undefined> {
    socket = socket?.connected ? socket : await connectSocket(getNextUrl(), accessToken);
    const acknowledgement: {message?: Message; error?: ErrorResponse} | undefined = await socket
      ?.timeout(REQUEST_TIMEOUT_MS)
      .emitWithAck('message:send', {...input, type: 'text'})
      .catch(() => assert(!socket?.connected, 'message:send timed out'));
    if (acknowledgement?.error) {
      assert.equal(acknowledgement.error.code, 'DATABASE_UNAVAILABLE');
    }
    return acknowledgement?.message;
  }

  return {
    accessToken,
    post: (url, body) => waitUntil(`POST ${url}`, () => attemptPost(url, body)),
    sendMessage: input => waitUntil('message:send', () => attemptSend(input)),
  };
}
