// The connection to PostgreSQL.

import type { Kysely } from 'kysely';
import type pg from 'pg';
import { OperatorError } from '../helpers/errors';
import type { Log } from '../helpers/log';
import { connectDatabase } from './connect';
import { migrate } from './migrate';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

const NO_SUCH_DATABASE = '3D000';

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
  const { db, pool } = connectDatabase(url, log);
  await pool.query('select 1').catch((error: Error) => {
    throw describeUnreachable(url, error);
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
