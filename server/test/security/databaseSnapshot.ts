import {sql} from 'kysely';

// Loaded at start-up and never written by a request.
const STATIC_TABLE_NAMES = ['localities', 'product_aliases'];

// A refused attempt still counts towards its rate limit, and the adapter expires its own rows.
const BOOKKEEPING_TABLE_NAMES = ['rate_limits', 'socket_io_attachments'];

async function listTables(database, excludedNames) {
  const {rows} = await sql`
    SELECT
      relname AS name,
      EXISTS (SELECT FROM pg_trigger WHERE tgrelid = pg_class.oid AND NOT tgisinternal) AS has_trigger,
      (
        SELECT string_agg(quote_ident(attname), ', ') FROM pg_attribute
        WHERE attrelid = pg_class.oid AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
      ) AS column_list
    FROM pg_class
    WHERE relnamespace = 'public'::regnamespace AND relkind = 'r'
      AND relname <> ALL (${[...STATIC_TABLE_NAMES, ...excludedNames]})
  `.execute(database);
  return rows;
}

/**
 * Resolves to a function that runs a request and adds `writtenTables` to its response: the tables
 * in which a row was inserted, updated or deleted meanwhile.
 */
export async function createWriteTracker(database) {
  const tables = await listTables(database, BOOKKEEPING_TABLE_NAMES);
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

/** Copies the users' data, and resolves to a function that restores it in a few milliseconds. */
export async function createDatabaseSnapshot(database) {
  const tables = await listTables(database, ['global_products']);
  const runStatements = statements => sql.raw(statements.join(';')).execute(database);
  // Foreign keys are checked at the end of a statement, so one statement needs no table order.
  const combineWrites = buildWrite =>
    `WITH ${tables.map(table => `write_${table.name} AS (${buildWrite(table)})`).join()} SELECT`;
  const switchTriggers = action =>
    tables
      .filter(table => table.hasTrigger)
      .map(table => `ALTER TABLE ${table.name} ${action} TRIGGER USER`);

  await runStatements([
    'CREATE SCHEMA snapshot',
    ...tables.map(
      ({name, columnList}) => `CREATE TABLE snapshot.${name} AS SELECT ${columnList} FROM ${name}`,
    ),
  ]);

  return function restoreDatabase() {
    return runStatements([
      ...switchTriggers('DISABLE'),
      combineWrites(({name}) => `DELETE FROM ${name}`),
      combineWrites(
        ({name, columnList}) =>
          `INSERT INTO ${name} (${columnList}) OVERRIDING SYSTEM VALUE TABLE snapshot.${name}`,
      ),
      ...switchTriggers('ENABLE'),
    ]);
  };
}
