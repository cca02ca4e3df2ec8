import {sql} from 'kysely';
import {listTables} from './tables';

// A refused attempt still counts towards its rate limit, and the adapter expires its own rows.
const UNTRACKED_TABLE_NAMES = ['rate_limits', 'socket_io_attachments'];

/**
 * Resolves to a function that runs a request and adds `writtenTables` to its response: the tables
 * in which a row was inserted, updated or deleted meanwhile.
 */
export async function createWriteTracker(database) {
  const tables = await listTables(database, UNTRACKED_TABLE_NAMES);
  // xmin is the transaction that wrote a row, so the sum changes with every committed write.
  const selections = tables.map(
    ({name}) => `SELECT '${name}' AS name, sum(xmin::text::bigint) AS version FROM ${name}`,
  );
  const versionQuery = sql.raw(`${selections.join(' UNION ALL ')} ORDER BY name`);

  return async function trackWrites(sendRequest) {
    const {rows: rowsBefore} = await versionQuery.execute(database);
    const response = await sendRequest();
    const {rows: rowsAfter} = await versionQuery.execute(database);
    const writtenTables = rowsAfter
      .filter((row, index) => row.version !== rowsBefore[index].version)
      .map(row => row.name);
    return {...response, writtenTables};
  };
}
