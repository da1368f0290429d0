// Tells apart the database errors that are not faults in our code.

import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';
// SQL states: connection exceptions, a server shutting down, too many clients.
const CONNECTION_STATES = /^(08|57P0|53300)/;
const CONNECTION_MESSAGES =
  /ECONNREFUSED|ECONNRESET|EPIPE|Connection terminated|not queryable|trying to connect/;

/** The request named a record that does not exist, or was just deleted. */
export function isMissingReference(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION
  );
}

export function isConnectionFailure(error: unknown): boolean {
  if (error instanceof pg.DatabaseError)
    return CONNECTION_STATES.test(error.code ?? '');
  if (error instanceof AggregateError)
    return error.errors.some(isConnectionFailure);
  return error instanceof Error && CONNECTION_MESSAGES.test(error.message);
}
