import {MAX_JSON_BODY_BYTES} from '@gallihaat/models/limits';
import type {ClientToServerEvents, ServerToClientEvents} from '@gallihaat/models/socketEvents';
import {createAdapter} from '@socket.io/postgres-adapter';
import {Server, type DefaultEventsMap} from 'socket.io';
import type {Caller, HttpApp} from '../http/httpApp';
import {
  closeAdapterPool,
  createAdapterPool,
  subscribeToListenStart,
  waitForListenStart,
} from './adapterPool';

export type SocketCaller = Caller & {sessionId: string};

export type SocketServer = Server<
  ClientToServerEvents,
  ServerToClientEvents,
  DefaultEventsMap,
  SocketCaller
>;

// A NOTIFY payload must be under 8,000 bytes; larger events go through a table.
const NOTIFY_PAYLOAD_BYTES = 7900;

/** Attaches Socket.IO to `app`. Events reach the other server processes through PostgreSQL. */
export function createSocketServer(app: HttpApp, databaseUrl: string): SocketServer {
  const pool = createAdapterPool(databaseUrl);
  const socketServer: SocketServer = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    // A larger frame closes the connection unread. Below this, the event listener names its limit.
    maxHttpBufferSize: MAX_JSON_BODY_BYTES,
    adapter: createAdapter(pool, {
      payloadThreshold: NOTIFY_PAYLOAD_BYTES,
      errorHandler: error => app.log.error({stack: error.stack}, 'Socket.IO adapter query failed'),
    }),
  });

  // Events from other processes are lost while LISTEN is down. Clients refetch when they reconnect.
  subscribeToListenStart(pool, () =>
    socketServer.sockets.sockets.forEach(socket => socket.conn.close()),
  );

  const listening = waitForListenStart(pool);
  app.addHook('onReady', () => listening);
  // Closing the transport, unlike a disconnect packet, makes clients reconnect to another process.
  app.addHook('preClose', async () => {
    socketServer.engine.close();
  });
  app.addHook('onClose', async () => {
    await listening;
    await socketServer.sockets.adapter.close();
    await closeAdapterPool(pool);
  });
  return socketServer;
}
