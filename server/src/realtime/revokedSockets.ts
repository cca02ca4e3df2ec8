import {mapBatches} from '../batches';
import type {ServiceContext} from '../context';
import type {SocketServer} from './socketServer';

const CHECK_INTERVAL_MS = 30_000;

export async function disconnectRevokedSockets(
  socketServer: SocketServer,
  {isSessionActive}: ServiceContext,
): Promise<void> {
  // The lookups of a batch share one query. A single batch would delay every other event.
  await mapBatches([...socketServer.sockets.sockets.values()], sockets =>
    Promise.all(
      sockets.map(async socket => {
        if (!(await isSessionActive(socket.data.sessionId))) {
          socket.disconnect(true);
        }
      }),
    ),
  );
}

/**
 * A revocation closes its sockets through an event. This check covers an event that was lost.
 * Returns the function that stops the check.
 */
export function startRevocationCheck(
  socketServer: SocketServer,
  context: ServiceContext,
): () => void {
  const timer = setInterval(() => {
    disconnectRevokedSockets(socketServer, context).catch((error: Error) =>
      context.logger.error({stack: error.stack}, 'Checking the sessions of open sockets failed'),
    );
  }, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}
