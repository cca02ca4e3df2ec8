import pg from 'pg';

const SOCKET_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
];

const SQL_STATE_PREFIXES = [
  '08', // connection_exception
  '25006', // read_only_sql_transaction, during a failover
  '25P03', // idle_in_transaction_session_timeout
  '40P01', // deadlock_detected
  '53', // insufficient_resources: disk, memory or connections
  '55P03', // lock_not_available, after lock_timeout
  '57', // operator_intervention: statement_timeout, shutdown or start-up
];

// The pg client and pool raise these without an error code.
const CLIENT_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error|Cannot use a pool after calling end)/;

/** True when the cause is PostgreSQL's state and not the statement, so a retry can succeed. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const {code = '', message = '', syscall} = error as Partial<NodeJS.ErrnoException>;
  if (error instanceof pg.DatabaseError) {
    return SQL_STATE_PREFIXES.some(prefix => code.startsWith(prefix));
  }
  // Node reports an HTTP request that its client abandoned as ECONNRESET with this message.
  if (message === 'aborted') {
    return false;
  }
  return (
    syscall === 'connect' || SOCKET_ERROR_CODES.includes(code) || CLIENT_ERROR_MESSAGE.test(message)
  );
}
