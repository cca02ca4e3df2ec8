import DataLoader from 'dataloader';
import {sql} from 'kysely';
import type {Database} from '../../database/database';
import {prepareQuery, type Operands} from '../../database/preparedQuery';

export type SessionLookup = (sessionId: string) => Promise<boolean>;

const findSessions = prepareQuery((database, {ids}: Operands<{ids: readonly string[]}>) =>
  database
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sql<string>`ANY (${ids})`),
);

/**
 * Requests that arrive in one event loop iteration share a query. It starts after they arrived and
 * nothing is cached, so a revoked session is never reported as active.
 */
export function createSessionLookup(database: Database): SessionLookup {
  const loader = new DataLoader<string, boolean>(
    async ids => {
      const activeIds = new Set((await findSessions(database, {ids})).map(session => session.id));
      return ids.map(id => activeIds.has(id));
    },
    {cache: false, batchScheduleFn: setImmediate},
  );
  return sessionId => loader.load(sessionId);
}
