// Tells apart the database errors that are not faults in our code.

const FOREIGN_KEY_VIOLATION = '23503';
const DEADLOCK = '40P01';
const QUERY_CANCELED = '57014';
const INSUFFICIENT_PRIVILEGE = '42501';

// SQL states: connection exceptions, a server shutting down, too many clients.
const CONNECTION_STATES = /^(08|57P0|53300)/;
const CONNECTION_MESSAGES =
  /^(connect|getaddrinfo) E|ECONNRESET|ETIMEDOUT|EPIPE|Connection terminated|not queryable|trying to connect/;

/** Not by its class, which an error from a worker has lost. */
function stateOf(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

function hasState(error: unknown, state: string): boolean {
  return stateOf(error) === state;
}

/** The request named a record that does not exist, or was just deleted. */
export function isMissingReference(error: unknown): boolean {
  return hasState(error, FOREIGN_KEY_VIOLATION);
}

/** PostgreSQL undid this transaction so that another could finish. */
export function isDeadlock(error: unknown): boolean {
  return hasState(error, DEADLOCK);
}

export function isPastTimeLimit(error: unknown): boolean {
  return hasState(error, QUERY_CANCELED);
}

export function isForbidden(error: unknown): boolean {
  return hasState(error, INSUFFICIENT_PRIVILEGE);
}

export function isConnectionFailure(error: unknown): boolean {
  if (CONNECTION_STATES.test(stateOf(error))) return true;
  if (error instanceof AggregateError)
    return error.errors.some(isConnectionFailure);
  return error instanceof Error && CONNECTION_MESSAGES.test(error.message);
}
