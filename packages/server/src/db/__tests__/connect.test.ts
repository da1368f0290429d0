import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../../../dev/databases';
import { createLog } from '../../helpers/log';
import { connectDatabase } from '../connect';
import { inLongTransaction } from '../database';
import { isConnectionFailure, isPastTimeLimit } from '../failures';

/** A busy machine has a third of this to pass on PostgreSQL's refusal. */
const QUERY_MS = 6000;

const database = await createScratchDatabase();
const log = createLog('error');
afterAll(database.drop);

function open(url, limits = {}) {
  const { db } = connectDatabase(url, log, limits);
  onTestFinished(() => db.destroy());
  return db;
}

const timeLimitOn = async db =>
  (await sql`show statement_timeout`.execute(db)).rows[0].statementTimeout;

/** A way to the database on which the open connections can go silent. */
async function startRelay() {
  const address = new URL(database.url);
  const { hostname, port } = address;
  const sockets = [];
  const relay = createServer(near => {
    const far = connect(Number(port || 5432), hostname);
    near.pipe(far).pipe(near);
    sockets.push(near, far);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    sockets.forEach(socket => socket.destroy());
    relay.close();
  });
  address.host = `127.0.0.1:${relay.address().port}`;
  return {
    url: address.href,
    goSilent: () => sockets.forEach(socket => socket.unpipe()),
  };
}

test('every query has a time limit', async () => {
  expect(await timeLimitOn(open(database.url))).toBe('15s');
});

test('a query past the limit is ended', async () => {
  const db = open(database.url, { queryMs: QUERY_MS });
  await expect(sql`select pg_sleep(60)`.execute(db)).rejects.toSatisfy(
    isPastTimeLimit
  );
});

test('a long transaction has no limit', async () => {
  const settings = { DATABASE_URL: database.url };
  const holder = { db: open(database.url), log, settings };
  expect(await inLongTransaction(holder, ({ db }) => timeLimitOn(db))).toBe(
    '0'
  );
});

test('a connection that goes silent is replaced, and its locks are freed', async () => {
  const relay = await startRelay();
  const db = open(relay.url, { connections: 1, queryMs: QUERY_MS });
  const lock = sql`select pg_advisory_xact_lock(1)`;
  const silenced = db.transaction().execute(async transaction => {
    await lock.execute(transaction);
    relay.goSilent();
  });
  await expect(silenced).rejects.toSatisfy(isConnectionFailure);
  expect((await lock.execute(db)).rows).toHaveLength(1);
});
