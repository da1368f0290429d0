import { DAY_MS } from '@softpedal/shared';
import { beforeEach, expect, test } from 'vitest';
import { newRider } from '../../../../dev/testing/riders';
import { startTestServer } from '../../../../dev/testing/servers/testServer';
import { removeExpired } from '../../../services/signIn/expiry';

const server = await startTestServer();
const TABLES = ['signInCodes', 'sessions', 'passkeyChallenges', 'rateLimits'];

const rowsOf = table =>
  server.context.db.selectFrom(table).selectAll().execute();

beforeEach(async () => {
  const { api, email } = await newRider(server);
  await api.post('/auth/code').send({ email });
  await api.post('/auth/passkey/assert');
});

test('the clean-up keeps what is still good', async () => {
  await removeExpired(server.context);
  for (const table of TABLES)
    expect(await rowsOf(table), table).not.toEqual([]);
});

test('the clean-up removes what has run out', async () => {
  server.skipTime(181 * DAY_MS);
  await removeExpired(server.context);
  for (const table of TABLES) expect(await rowsOf(table), table).toEqual([]);
});
