import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createScratchDatabase } from '../../dev/databases';
import { startMailCatcher } from '../../dev/mailCatcher';
import { runRelease, startRelease } from '../../dev/testing/servers/release';
import { newEmail, visitor } from '../../dev/testing/riders';

const database = await createScratchDatabase();
const dataDir = await mkdtemp(path.join(tmpdir(), 'softpedal-'));
let mail = await startMailCatcher();

afterAll(async () => {
  await mail.stop();
  await database.drop();
  await rm(dataDir, { recursive: true });
});

const SETTINGS = {
  DATABASE_URL: database.url,
  DATA_DIR: dataDir,
  SMTP_URL: mail.url,
};
const runWith = changes => runRelease({ ...SETTINGS, ...changes });

test('a missing setting gets one sentence', async () => {
  await expect(runWith({ TOKEN_SECRET: '' })).rejects.toMatchObject({
    code: 1,
    stderr: 'Set TOKEN_SECRET to a random secret of 32 characters or more.\n',
  });
});

test('an unreachable database gets one sentence, without its password', async () => {
  // The host is a folder of ours, in which no server has its socket.
  const DATABASE_URL = `postgres://club:hunter2@localhost/rides?host=${dataDir}`;
  const { stderr } = await runWith({ DATABASE_URL }).catch(error => error);
  expect(stderr).toMatch(
    /^Cannot use the PostgreSQL database at localhost\/rides .*\n$/
  );
  expect(stderr).not.toContain('hunter2');
});

test('a database that does not exist gets the command that creates it', async () => {
  const address = new URL(database.url);
  address.pathname += '_missing';
  await expect(runWith({ DATABASE_URL: address.href })).rejects.toMatchObject({
    stderr: expect.stringMatching(/^.* "createdb \w+_missing".*\n$/),
  });
});

describe('once it listens', () => {
  let server;
  beforeAll(async () => {
    server = await startRelease(SETTINGS);
  });
  afterAll(() => server.stop('SIGTERM'));

  const askForCode = email =>
    visitor(server).post('/auth/code').send({ email });

  test('nothing that a phone sends makes it Plus', async () => {
    const email = newEmail();
    const claim = { tier: 'plus', status: 'active', receipt: 'fake-receipt:1' };
    await askForCode(email);
    const { body } = await visitor(server)
      .post('/auth/verify')
      .send({ email, code: mail.codeFor(email), ...claim });
    const api = visitor(server).auth(body.accessToken, { type: 'bearer' });
    await api.patch('/me').send(claim);
    await api.patch('/me/settings').send(claim);
    await api.post('/me/subscription').send(claim).expect(422);
    expect((await api.get('/me')).body.tier).toBe('free');
  });

  test('it renders its pages', async () => {
    await visitor(server)
      .get('/delete-account')
      .expect(200, /<h1>Delete/);
  });

  test('SMTP going down gives a clear error until it is back', async () => {
    await mail.stop();
    const { body } = await askForCode(newEmail());
    mail = await startMailCatcher(Number(new URL(mail.url).port));
    expect(body.error.code).toBe('mail_unavailable');
    await askForCode(newEmail()).expect(200);
  });
});
