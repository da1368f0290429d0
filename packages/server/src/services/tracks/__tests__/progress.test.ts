import { encodeLine } from '@softpedal/shared';
import { expect, test } from 'vitest';
import { travel } from '../../../../../shared/dev/travel';
import { newRider } from '../../../../dev/testing/riders';
import { newRide, press, uploadSamples } from '../../../../dev/testing/rides';
import { savedRoute } from '../../../../dev/testing/routes';
import { startTestServer } from '../../../../dev/testing/servers/testServer';
import { progressOnRoute } from '../progress';

const server = await startTestServer();

test('a lift in a car is no part of the pace so far', async () => {
  const samples = travel([
    { kmh: 90, minutes: 10 },
    { kmh: 0, minutes: 3 },
    { kmh: 24, minutes: 15 },
  ]);
  const rider = await newRider(server);
  const route = await savedRoute(rider, { polyline: encodeLine(samples) });
  const ride = await newRide(rider, { routeId: route.id });
  await press(rider, ride, 'start');
  await uploadSamples(rider, ride, samples);

  const track = { rideId: ride.id, userId: rider.id };
  const { speedKmh } = await progressOnRoute(server.context, track);
  expect(speedKmh).toBeCloseTo(24, 0);
});
