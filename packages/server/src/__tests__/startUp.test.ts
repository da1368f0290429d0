import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { newVoiceNote } from '../../dev/testing/media';
import { newRider } from '../../dev/testing/riders';
import { startTestServer } from '../../dev/testing/servers/testServer';
import { openDatabase } from '../db/database';
import { migrate } from '../db/migrate';
import { prepareDataDir } from '../services/operating/dataDir';

const server = await startTestServer();
const { db, log, settings } = server.context;

const startIn = DATA_DIR => prepareDataDir({ db, log, settings: { DATA_DIR } });

test('on a first run, a missing DATA_DIR is created and the log says so', async () => {
  const folder = path.join(settings.DATA_DIR, 'first');
  const warn = vi.spyOn(log, 'warn');
  await startIn(folder);
  expect(existsSync(folder)).toBe(true);
  expect(warn).toHaveBeenCalledWith({ DATA_DIR: folder }, expect.any(String));
});

test('once files are stored, a missing DATA_DIR stops the start', async () => {
  await newVoiceNote(await newRider(server));
  await expect(startIn(path.join(settings.DATA_DIR, 'gone'))).rejects.toThrow(
    /^DATA_DIR .* does not exist.*mount or restore it/
  );
});

test('a database from a newer version is refused in words', async () => {
  await sql`insert into kysely_migration values ('999-future', '2100')`.execute(
    db
  );
  await expect(migrate(db)).rejects.toThrow('A newer Softpedal');
});

/** PostgreSQL's message for one step of signing in. */
function authenticationStep(step, text) {
  const head = Buffer.from([82, 0, 0, 0, 8 + text.length, 0, 0, 0, step]);
  return Buffer.concat([head, Buffer.from(text)]);
}

// The tests' own PostgreSQL may ask for no password, so this one stands in.
test('a missing database password is said in plain words', async () => {
  const steps = [
    authenticationStep(10, 'SCRAM-SHA-256\0\0'),
    authenticationStep(11, 'r=nonce,s=c2FsdA==,i=4096'),
  ];
  const postgres = createServer(socket =>
    socket.on('data', () => socket.write(steps.shift() ?? ''))
  ).listen(0, '127.0.0.1');
  await once(postgres, 'listening');
  vi.stubEnv('PGPASSWORD', undefined);
  onTestFinished(() => {
    vi.unstubAllEnvs();
    postgres.close();
  });

  const url = `postgres://club@127.0.0.1:${postgres.address().port}/rides`;
  await expect(openDatabase(url, log)).rejects.toThrow(
    'asks for a password, and DATABASE_URL has none'
  );
});
