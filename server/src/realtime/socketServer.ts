import {MAX_SOCKET_PAYLOAD_BYTES} from '@gallihaat/models/limits';
import type {ClientToServerEvents, ServerToClientEvents} from '@gallihaat/models/socketEvents';
import {createAdapter} from '@socket.io/postgres-adapter';
import {once} from 'node:events';
import type pg from 'pg';
import {Server, type DefaultEventsMap} from 'socket.io';
import {createPool} from '../database/database';
import type {Caller, HttpApp} from '../http/httpApp';

export type SocketServer = Server<
  ClientToServerEvents,
  ServerToClientEvents,
  DefaultEventsMap,
  Caller & {sessionId: string}
>;

const ADAPTER_POOL_SIZE = 3;

// A NOTIFY payload must be under 8,000 bytes; larger events go through a table.
const NOTIFY_PAYLOAD_BYTES = 7900;

function createAdapterPool(databaseUrl: string): pg.Pool {
  const pool = createPool(databaseUrl, ADAPTER_POOL_SIZE);
  // The adapter never releases a listening client that has lost its connection.
  pool.on('connect', client =>
    client.once('error', error => {
      if (client.listenerCount('notification') > 0 && !pool.ending) {
        client.release(error);
      }
    }),
  );
  return pool;
}

/** The adapter's first client runs LISTEN; the adapter itself reports no readiness. */
async function waitUntilListening(pool: pg.Pool): Promise<void> {
  const [client] = await once(pool, 'acquire');
  await once(client, 'drain');
}

/** Attaches Socket.IO to `app`. Events reach the other server processes through PostgreSQL. */
export function createSocketServer(app: HttpApp, databaseUrl: string): SocketServer {
  const pool = createAdapterPool(databaseUrl);
  const socketServer: SocketServer = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_SOCKET_PAYLOAD_BYTES,
    adapter: createAdapter(pool, {
      payloadThreshold: NOTIFY_PAYLOAD_BYTES,
      errorHandler: error => app.log.error({stack: error.stack}, 'Socket.IO adapter query failed'),
    }),
  });

  const listening = waitUntilListening(pool);
  app.addHook('onReady', () => listening);
  // Closing the transport, unlike a disconnect packet, makes clients reconnect to another process.
  app.addHook('preClose', async () => {
    socketServer.engine.close();
  });
  app.addHook('onClose', async () => {
    await socketServer.sockets.adapter.close();
    await pool.end();
  });
  return socketServer;
}
