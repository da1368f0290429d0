import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { newEmail, newRider, visitor } from '../../../dev/testing/riders';
import { addZone } from '../../../dev/testing/safety';
import { startTestServer } from '../../../dev/testing/testServer';
import { createLog } from '../../helpers/log';

let logged = '';
const log = createLog('debug', { write: line => (logged += line) });
const server = await startTestServer({ log });
const HOME = { lat: 50.70031, lng: -1.29257 };

beforeEach(() => {
  logged = '';
});

const untilLogged = text =>
  expect.poll(() => logged, { timeout: 20_000 }).toContain(text);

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

test('a database error that quotes a position is logged without it', async () => {
  await sql`alter table zones add check (lat < 0)`.execute(server.context.db);
  await expect(addZone(await newRider(server), HOME)).rejects.toThrow('500');
  await untilLogged('A request failed');
  expect(logged).not.toContain(String(HOME.lat));
});
