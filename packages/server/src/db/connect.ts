// A pool of connections to PostgreSQL, each opened when it is first needed.

import { userInfo } from 'node:os';
import { SECOND_MS } from '@softpedal/shared';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Log } from '../helpers/log';
import type { Tables } from './tables';

// Our counts, sizes and epoch times all fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
// As psql does, when the address names no user.
pg.defaults.user ??= userInfo().username;

export interface PoolLimits {
  connections?: number;
}

/** `db.destroy()` also ends the pool. */
export function connectDatabase(
  url: string,
  log: Log,
  { connections }: PoolLimits = {}
): { db: Kysely<Tables>; pool: pg.Pool } {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10 * SECOND_MS,
    max: connections,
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
