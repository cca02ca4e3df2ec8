import type {Language} from '@gallihaat/models/language';
import type {ErrorResponse} from '@gallihaat/models/primitives';
import type {ClientToServerEvents, ServerToClientEvents} from '@gallihaat/models/socketEvents';
import {io, type Socket} from 'socket.io-client';
import type {AppThunk} from '../features/reduxStore';
import {getBackoffDelayMs} from './backoff';

export type RealtimeSocket = Socket<ServerToClientEvents, ClientToServerEvents>;

/** Returns a socket that has not started to connect. */
export type SocketFactory = (apiUrl: string) => RealtimeSocket;

// Socket.IO's own reconnection stops after a refused handshake, so openConnection does all retries.
export const createWebSocket: SocketFactory = apiUrl =>
  io(apiUrl, {transports: ['websocket'], autoConnect: false, reconnection: false, forceNew: true});

interface Connection {
  socket: RealtimeSocket;
  closeConnection: () => void;
}

/**
 * Keeps a socket connected until `closeConnection`. A refused token causes one refresh and one
 * immediate reconnect; every other failure is retried with backoff, without a limit.
 */
export function openConnection(language: Language): AppThunk<Connection> {
  return (_dispatch, _getState, {createSocket, httpClient, settings}) => {
    const socket = createSocket(settings.apiUrl);
    let token = '';
    let isTokenRefreshed = false;
    let retryCount = 0;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let isClosed = false;

    async function connectSocket({shouldRefreshToken = false} = {}): Promise<void> {
      isTokenRefreshed = shouldRefreshToken;
      try {
        token = shouldRefreshToken
          ? await httpClient.refreshAccessToken(token)
          : await httpClient.getAccessToken();
      } catch {
        // A 401 from the refresh also ends the session, which closes this connection.
        scheduleRetry();
        return;
      }
      if (!isClosed) {
        socket.auth = {token, language};
        socket.connect();
      }
    }

    function scheduleRetry(): void {
      clearTimeout(retryTimer);
      if (!isClosed) {
        retryTimer = setTimeout(() => connectSocket(), getBackoffDelayMs(retryCount));
        retryCount += 1;
      }
    }

    function closeConnection(): void {
      isClosed = true;
      clearTimeout(retryTimer);
      socket.disconnect();
    }

    socket.on('connect', () => {
      retryCount = 0;
    });
    socket.on('disconnect', scheduleRetry);
    socket.on('connect_error', (error: Error & {data?: ErrorResponse}) => {
      if (error.data?.code === 'UNAUTHENTICATED' && !isTokenRefreshed) {
        connectSocket({shouldRefreshToken: true});
      } else {
        scheduleRetry();
      }
    });

    connectSocket();
    return {socket, closeConnection};
  };
}
