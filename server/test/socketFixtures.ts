import {io} from 'socket.io-client';
import {onTestFinished} from 'vitest';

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
