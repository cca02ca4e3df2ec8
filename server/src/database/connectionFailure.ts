import pg from 'pg';

const SOCKET_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
];

// SQLSTATE class 08 (connection exception), server shutdown or start-up, and too_many_connections.
const UNAVAILABLE_SQL_STATE = /^(08|57P0[123]|53300)/;

// The pg client and pool raise these without an error code.
const CLIENT_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isConnectionFailure(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQL_STATE.test(error.code ?? '');
  }
  const {code = '', message = ''} = error as Partial<NodeJS.ErrnoException>;
  return SOCKET_ERROR_CODES.includes(code) || CLIENT_ERROR_MESSAGE.test(message);
}
