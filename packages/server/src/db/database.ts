// The connection to PostgreSQL.

import { userInfo } from 'node:os';
import { SECOND_MS } from '@softpedal/shared';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { OperatorError } from '../helpers/errors';
import type { Log } from '../helpers/log';
import { migrate } from './migrate';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

const NO_SUCH_DATABASE = '3D000';

// Our counts, sizes and epoch times all fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
// As psql does, when the address names no user.
pg.defaults.user ??= userInfo().username;

export function describeUnreachable(
  url: string,
  error: NodeJS.ErrnoException
): OperatorError {
  const { host, pathname } = new URL(url);
  if (error.code === NO_SUCH_DATABASE) {
    return new OperatorError(
      `The PostgreSQL database at ${host}${pathname} does not exist: create it with "createdb ${pathname.slice(1)}", as the user in DATABASE_URL.`
    );
  }
  return new OperatorError(
    `Cannot use the PostgreSQL database at ${host}${pathname} (${error.message || error.code}): check that the server is running, and the address, user and password in DATABASE_URL.`
  );
}

/** Connects and migrates. `db.destroy()` also ends the pool. */
export async function openDatabase(
  url: string,
  log: Log
): Promise<{ db: Database; pool: pg.Pool }> {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 10 * SECOND_MS,
  });
  // Unheard, a cut connection would end the process. The pool replaces it.
  const onLost = (err: Error): void =>
    log.warn({ err }, 'A database connection was lost');
  pool.on('error', onLost);
  pool.on('connect', client => client.on('error', onLost));

  await pool.query('select 1').catch((error: Error) => {
    throw describeUnreachable(url, error);
  });
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  await migrate(db);
  return { db, pool };
}

/** Runs `work` with a context whose `db` is one transaction. Announce after it. */
export function inTransaction<Holder extends { db: Database }, Result>(
  context: Holder,
  work: (context: Holder) => Promise<Result>
): Promise<Result> {
  if (context.db.isTransaction) return work(context);
  return context.db.transaction().execute(db => work({ ...context, db }));
}
