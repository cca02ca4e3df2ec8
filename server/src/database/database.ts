import {CamelCasePlugin, Kysely, PostgresDialect, type Selectable} from 'kysely';
import pg from 'pg';
import {addStatementNames} from './preparedQuery';
import type {DB} from './tables.generated';

export type Tables = DB;
export type Row<TableName extends keyof Tables> = Selectable<Tables[TableName]>;

/** The pool or a transaction. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 3000;
// With pg's default of 10 s, each burst of requests waits for new connections.
const IDLE_TIMEOUT_MS = 60_000;

const SESSION_SETTINGS = [
  // Index probes on large tables get high cost estimates. Compiling them, or starting parallel
  // workers for them, takes longer than running them.
  'jit=off',
  'max_parallel_workers_per_gather=0',
  // The default assumes a spinning disk.
  'random_page_cost=1.1',
];

// Rows use the API's representations: amounts (far below 2^53) and quantities are numbers,
// instants are ISO 8601 strings, and dates are YYYY-MM-DD.
const TYPE_PARSERS = new pg.TypeOverrides();
TYPE_PARSERS.setTypeParser(pg.types.builtins.INT8, Number);
TYPE_PARSERS.setTypeParser(pg.types.builtins.NUMERIC, Number);
TYPE_PARSERS.setTypeParser(pg.types.builtins.TIMESTAMPTZ, text => new Date(text).toISOString());
TYPE_PARSERS.setTypeParser(pg.types.builtins.DATE, text => text);

export function createPool(
  databaseUrl: string,
  maxConnectionCount: number,
  config: pg.PoolConfig = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    types: TYPE_PARSERS,
    options: SESSION_SETTINGS.map(setting => `-c ${setting}`).join(' '),
    ...config,
  });
  // A lost connection rejects its query and also emits "error", which is fatal without a listener.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

export function createDatabaseFromPool(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({pool: addStatementNames(pool)}),
    plugins: [new CamelCasePlugin()],
  });
}

/** Without statement timeouts, for migrations and commands. */
export function createDatabase(databaseUrl: string, maxConnectionCount: number): Database {
  return createDatabaseFromPool(createPool(databaseUrl, maxConnectionCount));
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === '23505' &&
    error.constraint === constraintName
  );
}

export function isForeignKeyViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '23503';
}

export function isDeadlock(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '40P01';
}
