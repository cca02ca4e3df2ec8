import {sql} from 'kysely';
import type {ServiceContext} from '../context';
import type {Database} from '../database/database';
import type {SocketServer} from './socketServer';

const CHECK_INTERVAL_MS = 30_000;

export async function disconnectRevokedSockets(
  socketServer: SocketServer,
  database: Database,
): Promise<void> {
  const sockets = [...socketServer.sockets.sockets.values()];
  const sessions = await database
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sql<string>`ANY(${sockets.map(socket => socket.data.sessionId)})`)
    .execute();
  const activeSessionIds = new Set(sessions.map(session => session.id));
  sockets
    .filter(socket => !activeSessionIds.has(socket.data.sessionId))
    .forEach(socket => socket.disconnect(true));
}

/**
 * A revocation closes its sockets through an event. This check covers an event that was lost, or
 * that arrived during a handshake. Returns the function that stops the check.
 */
export function startRevocationCheck(
  socketServer: SocketServer,
  {database, logger}: ServiceContext,
): () => void {
  const timer = setInterval(() => {
    disconnectRevokedSockets(socketServer, database).catch((error: Error) =>
      logger.error({stack: error.stack}, 'Checking the sessions of open sockets failed'),
    );
  }, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}
