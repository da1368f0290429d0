// The connection to PostgreSQL.

import type { Kysely } from 'kysely';
import pLimit from 'p-limit';
import type pg from 'pg';
import type { StorageSettings } from '../config/settings';
import { OperatorError } from '../helpers/errors';
import type { Log } from '../helpers/log';
import { connectDatabase } from './connect';
import { migrate } from './migrate';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

export interface DatabaseHolder {
  db: Database;
  log: Log;
  settings: StorageSettings;
}

const NO_SUCH_DATABASE = '3D000';

const fewAtOnce = pLimit(4);

/** Runs `work` on a connection of its own, so that it holds up no request. */
function withoutTimeLimit<Result>(
  url: string,
  log: Log,
  work: (db: Database) => Promise<Result>
): Promise<Result> {
  const { db } = connectDatabase(url, log, { connections: 1, queryMs: 0 });
  return fewAtOnce(() => work(db).finally(() => db.destroy()));
}

export function describeUnreachable(
  url: string,
  error: NodeJS.ErrnoException
): OperatorError {
  const { host, pathname } = new URL(url);
  if (error.message.includes('client password must be')) {
    return new OperatorError(
      `The PostgreSQL server at ${host} asks for a password, and DATABASE_URL has none: set it in .env, as DATABASE_URL=postgres://USER:PASSWORD@${host}${pathname}.`
    );
  }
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
  await withoutTimeLimit(url, log, migrate);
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

/** As `inTransaction`, for rare work that may outlast a query's time limit. */
export function inLongTransaction<Holder extends DatabaseHolder, Result>(
  context: Holder,
  work: (context: Holder) => Promise<Result>
): Promise<Result> {
  if (context.db.isTransaction) return work(context);
  return withoutTimeLimit(context.settings.DATABASE_URL, context.log, db =>
    inTransaction({ ...context, db }, work)
  );
}
