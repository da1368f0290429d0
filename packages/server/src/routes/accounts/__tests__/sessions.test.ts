import { MINUTE_MS } from '@softpedal/shared';
import { expect, test } from 'vitest';
import { newRider, visitor } from '../../../../dev/testing/riders';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();

const refresh = ({ refreshToken }) =>
  visitor(server).post('/auth/refresh').send({ refreshToken });
const getMe = token =>
  visitor(server).get('/me').auth(token, { type: 'bearer' });

test('an access token lasts fifteen minutes', async () => {
  const rider = await newRider(server);
  server.skipTime(15 * MINUTE_MS);
  await rider.api.get('/me').expect(401);
});

test('a refresh gives a working access token', async () => {
  const rider = await newRider(server);
  server.skipTime(15 * MINUTE_MS);
  const { body } = await refresh(rider);
  await getMe(body.accessToken).expect(200);
});

test('a refresh replaces the refresh token', async () => {
  const rider = await newRider(server);
  const { body } = await refresh(rider).expect(200);
  expect(body.refreshToken).not.toBe(rider.refreshToken);
});

test('a refresh whose answer was lost can be repeated', async () => {
  const rider = await newRider(server);
  await refresh(rider);
  const repeated = await refresh(rider).expect(200);
  await refresh(repeated.body).expect(200);
});

test('a refresh token used after its successor ends the session', async () => {
  const rider = await newRider(server);
  const second = await refresh(rider);
  const third = await refresh(second.body);
  await refresh(rider).expect(401);
  await refresh(third.body).expect(401);
});

test('a refresh token is no access token', async () => {
  const rider = await newRider(server);
  await getMe(rider.refreshToken).expect(401);
});

test('signing out ends the access token at once', async () => {
  const { api, refreshToken } = await newRider(server);
  await api.post('/auth/sign-out').send({ refreshToken }).expect(204);
  await api.get('/me').expect(401);
});

test('an access token that has run out still signs its session out', async () => {
  const rider = await newRider(server);
  const { accessToken } = rider;
  server.skipTime(60 * MINUTE_MS);
  await visitor(server)
    .post('/auth/sign-out')
    .send({ accessToken })
    .expect(204);
  await refresh(rider).expect(401);
});

test('an account that a restored database lacks is not called deleted', async () => {
  const rider = await newRider(server);
  await server.context.db
    .deleteFrom('users')
    .where('id', '=', rider.id)
    .execute();
  const { body } = await refresh(rider).expect(401);
  expect(body.error.details).toBeUndefined();
});
