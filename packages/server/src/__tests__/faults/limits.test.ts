// The limits that no area's own tests reach.

import { LIMITS } from '@softpedal/shared';
import { beforeAll, describe, expect, test } from 'vitest';
import { newEmail, newRider, visitor } from '../../../dev/testing/riders';
import { lineSamples, rideUnderway } from '../../../dev/testing/rides';
import { startTestServer } from '../../../dev/testing/servers/testServer';

const server = await startTestServer({
  mailer: { send: async () => undefined },
});

test('one waypoint too many is refused', async () => {
  const { api } = await newRider(server);
  const waypoints = lineSamples(LIMITS.waypoints + 1);
  const { body } = await api.post('/routes/plan').send({ waypoints });
  expect(body.error.message).toMatch(/^waypoints: .*100/);
});

test.each([
  [LIMITS.samplesPerCall, 200],
  [LIMITS.samplesPerCall + 1, 400],
])('%i samples in a call get %i', async (count, status) => {
  const rider = await newRider(server);
  const ride = await rideUnderway(rider);
  await rider.api
    .post(`/rides/${ride.id}/samples`)
    .send({ samples: lineSamples(count) })
    .expect(status);
});

describe('behind a proxy, once a network has asked for 300 codes', () => {
  const CAFE = '192.0.2.1';
  const ELSEWHERE = '192.0.2.2';
  const askFrom = addresses =>
    visitor(server)
      .post('/auth/code')
      .set('X-Forwarded-For', addresses)
      .send({ email: newEmail() });

  beforeAll(async () => {
    for (let count = 0; count < 300; count++) await askFrom(CAFE).expect(200);
  });

  test('it is told when to try again', async () => {
    await askFrom(CAFE).expect(429).expect('Retry-After', /^\d+$/);
  });

  test('another network is served', async () => {
    await askFrom(ELSEWHERE).expect(200);
  });

  test('naming another address in its own header does not help it', async () => {
    await askFrom(`${ELSEWHERE}, ${CAFE}`).expect(429);
  });
});
