// The server's log. It must never hold a name, an address, a token, a code, a
// position or a message's text.

import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

/** From Node, PostgreSQL and SMTP: they name what failed, and hold no values. */
const SAFE_FIELDS = [
  'code',
  'syscall',
  'table',
  'column',
  'constraint',
  'command',
  'responseCode',
];
const MOST_CAUSES = 3;
// A message quotes the values that caused it, so it is cut at the first colon,
// or the first word that has anything but letters in it.
const OPENING_WORDS = /^(?:[a-z]+(?:'t)?[,.]?(?: |$|(?=:)))+/i;

function describeError(error: unknown, depth = 0): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const fields = Object.entries(error).filter(([name]) =>
    SAFE_FIELDS.includes(name)
  );
  const cause = error instanceof AggregateError ? error.errors[0] : error.cause;
  return {
    type: error.constructor.name,
    message: error.message.match(OPENING_WORDS)?.[0].trim(),
    ...Object.fromEntries(fields),
    stack: error.stack?.replace(error.message, '').match(/(?<=^\s+)at .*/gm),
    cause:
      cause && depth < MOST_CAUSES
        ? describeError(cause, depth + 1)
        : undefined,
  };
}

export function createLog(level: string, destination?: DestinationStream): Log {
  const serializers = { err: (error: unknown) => describeError(error) };
  return pino({ level, base: null, serializers }, destination);
}
