import {randomBytes} from 'node:crypto';
import pg from 'pg';

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/gallihaat_dev';

const CONNECTION_TIMEOUT_MS = 30_000;
const INSUFFICIENT_PRIVILEGE = '42501';

/** A failure that the developer can fix; entry points print its message without a stack. */
export class SetupError extends Error {}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function explainConnectionError(error: Error, databaseUrl: string): SetupError {
  const {host, username} = new URL(databaseUrl);
  // pg raises a SASL error itself when the server asks for a password and the URL has none.
  const isLoginRefused = error instanceof pg.DatabaseError || error.message.startsWith('SASL');
  const remedy = isLoginRefused
    ? `PostgreSQL at ${host} refused the login of "${username}": ${error.message}.\n` +
      'Create that role and password as the README describes'
    : `PostgreSQL does not answer at ${host}.\n` +
      'Start it (Debian: sudo service postgresql start; Homebrew: brew services start postgresql@17)';
  return new SetupError(
    `${remedy}, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.`,
  );
}

/** Runs a statement in the maintenance database of the server that `databaseUrl` names. */
async function executeAdminStatement(
  databaseUrl: string,
  statement: string,
  parameters?: string[],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: Error) => {
    throw explainConnectionError(error, databaseUrl);
  });
  try {
    return await client.query(statement, parameters);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE) {
      throw new SetupError(
        `PostgreSQL refused "${client.user}": ${error.message}.\n` +
          `As a superuser, run: ALTER ROLE "${client.user}" CREATEDB;`,
      );
    }
    throw error;
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, empty or as a copy of `templateUrl`. */
export async function ensureDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const {rowCount} = await executeAdminStatement(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  if (rowCount === 0) {
    const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
    await executeAdminStatement(
      databaseUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}
       TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
    );
  }
}

/** Creates a uniquely named database beside the development one and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseName = `gallihaat_temporary_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(DEVELOPMENT_DATABASE_URL, databaseName);
  await ensureDatabase(databaseUrl, templateUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await executeAdminStatement(databaseUrl, `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
}
