import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { newEmail, newRider, visitor } from '../../../dev/testing/riders';
import { startTestServer } from '../../../dev/testing/servers/testServer';
import { notFound } from '../../helpers/errors';
import { createLog } from '../../helpers/log';

let logged = '';
const log = createLog('debug', { write: line => (logged += line) });
const server = await startTestServer({ log });
const HOME = { lat: 50.70031, lng: -1.29257 };

beforeEach(() => {
  logged = '';
});

const untilLogged = text =>
  vi.waitFor(() => expect(logged).toContain(text), 20_000);

test('signing in logs no address, code or token', async () => {
  const email = newEmail();
  await visitor(server).post('/auth/code').send({ email });
  const code = server.mail.codeFor(email);
  const { body } = await visitor(server)
    .post('/auth/verify')
    .send({ email, code });
  await visitor(server).get('/me').auth(body.accessToken, { type: 'bearer' });
  await untilLogged('"/me"');
  for (const secret of [email, code, body.accessToken, body.refreshToken])
    expect(logged).not.toMatch(new RegExp(`(?<!\\d)${secret}(?!\\d)`));
});

test('a position in the address is not logged', async () => {
  const { api } = await newRider(server);
  await api.get('/pois').query(HOME);
  await untilLogged('"/pois"');
  expect(logged).not.toContain(String(HOME.lat));
});

describe('a database error that quotes a position', () => {
  let answer, lines;
  beforeAll(async () => {
    await sql`alter table zones add constraint southern check (lat < 0)`.execute(
      server.context.db
    );
    const { api } = await newRider(server);
    answer = await api
      .post('/zones')
      .send({ id: randomUUID(), name: 'Home', ...HOME })
      .expect(500);
    await untilLogged('"status":500');
    lines = logged
      .split('\n')
      .filter(line => line.includes(answer.get('X-Request-Id')))
      .map(line => JSON.parse(line));
  });

  test('is logged without it', () => {
    expect(JSON.stringify(lines)).not.toContain(String(HOME.lat));
  });

  test('is found by the id that the answer carries', () => {
    expect(lines).toMatchObject([
      { msg: 'A request failed' },
      { route: '/zones', status: 500, error: 'server_error' },
    ]);
  });

  test('names the table and the rule that was broken', () => {
    expect(lines[0].err).toMatchObject({
      table: 'zones',
      constraint: 'southern',
    });
  });
});

test.each([
  ['Connection terminated unexpectedly', 'Connection terminated unexpectedly'],
  [
    'invalid input syntax for type uuid: "Maya"',
    'invalid input syntax for type uuid',
  ],
  ['No mailbox maya@example.org here', 'No mailbox'],
  ['No road near 50.70031,-1.29257', 'No road near'],
  ['Bad title: Maya Reed', 'Bad title'],
])('of the message %s, only "%s" is logged', (message, kept) => {
  log.error({ err: new Error(message) }, 'Failed');
  expect(JSON.parse(logged).err.message).toBe(kept);
});

test('a message that looks like a stack is not logged as one', () => {
  log.error({ err: new Error('Bad text: "meet\n  at 4 Quay St"') }, 'Failed');
  expect(logged).not.toContain('Quay');
});

test('the cause of a refusal is logged with it', () => {
  const cause = Object.assign(new Error('Away'), { code: 'ECONNREFUSED' });
  log.error({ err: notFound('ride').causedBy(cause) }, 'Failed');
  expect(JSON.parse(logged).err.cause.code).toBe('ECONNREFUSED');
});
