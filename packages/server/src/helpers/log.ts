// The server's log. It must never hold a token, a code or a position.

import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

// Messages and details of database and parser errors quote the values that
// caused them, so only the kind of error and where it arose are kept.
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.match(/(?<=^\s+)at .*/gm),
  };
}

export function createLog(level: string, destination?: DestinationStream): Log {
  const options = { level, base: null, serializers: { err: describeError } };
  return pino(options, destination);
}
