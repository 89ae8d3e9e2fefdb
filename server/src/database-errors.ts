/** The prefixes of PostgreSQL error codes that describe the server's state rather than the statement. */
const SQLSTATE_PREFIXES = [
  '08', // connection exception
  '25006', // read-only transaction, as on a standby
  '25P03', // idle_in_transaction_session_timeout
  '28', // failed authentication
  '3D', // unknown database
  '40', // deadlock or serialization failure
  '53', // full disk, or too many connections
  '55000', // database not accepting connections
  '57', // shutdown, startup or statement_timeout
];

const SOCKET_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

// The errors that pg itself creates have no code.
const CLIENT_ERROR_MESSAGES = [
  'Client has encountered a connection error',
  'Connection terminated',
  'Query read timeout',
  'timeout exceeded when trying to connect',
];

/** Returns whether a query failed because PostgreSQL is unreachable or overloaded, so that a retry can succeed. */
export function isDatabaseUnavailable({
  code = '',
  syscall,
  message,
}: NodeJS.ErrnoException): boolean {
  return (
    syscall === 'connect' ||
    SOCKET_ERROR_CODES.includes(code) ||
    SQLSTATE_PREFIXES.some(prefix => String(code).startsWith(prefix)) ||
    CLIENT_ERROR_MESSAGES.some(prefix => message.startsWith(prefix))
  );
}
