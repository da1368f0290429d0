// A pool of connections to PostgreSQL, each opened when it is first needed. A
// query has a time limit, and a connection that goes silent is replaced.

import { Socket } from 'node:net';
import { userInfo } from 'node:os';
import { SECOND_MS } from '@softpedal/shared';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Log } from '../helpers/log';
import type { Tables } from './tables';

// Our counts, sizes and epoch times all fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
// pg reads an array letter by letter, which is slow for a large group's ids.
const UUID_ARRAY: number = 2951;
pg.types.setTypeParser(UUID_ARRAY, text =>
  text
    .slice(1, -1)
    .split(',')
    .filter(id => id !== '' && id !== 'NULL')
);
// As psql does, when the address names no user.
pg.defaults.user ??= userInfo().username;

const QUERY_MS = 15 * SECOND_MS;
/** Enough longer than a query's limit for PostgreSQL's own refusal to come first. */
const SILENCE_PER_QUERY_MS = 4 / 3;

export interface PoolLimits {
  connections?: number;
  /** With 0, a query takes as long as it needs. */
  queryMs?: number;
}

/** pg's own `query_timeout` would hand the dead connection back to the pool. */
function socketThatEndsAfter(silenceMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(silenceMs, () => socket.destroy());
}

/** `db.destroy()` also ends the pool. */
export function connectDatabase(
  url: string,
  log: Log,
  { connections, queryMs = QUERY_MS }: PoolLimits = {}
): { db: Kysely<Tables>; pool: pg.Pool } {
  const silenceMs = Math.round(queryMs * SILENCE_PER_QUERY_MS);
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10 * SECOND_MS,
    max: connections,
    statement_timeout: queryMs,
    stream: () => socketThatEndsAfter(silenceMs),
    // PostgreSQL may not hear that we gave up, and would keep our locks.
    idle_in_transaction_session_timeout: silenceMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: QUERY_MS,
  });
  // Unheard, a cut connection would end the process. The pool replaces it.
  const onLost = (err: Error): void =>
    log.warn({ err }, 'A database connection was lost');
  pool.on('error', onLost);
  pool.on('connect', client => client.on('error', onLost));

  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool };
}
