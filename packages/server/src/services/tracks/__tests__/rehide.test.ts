import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { newGroup, newPost } from '../../../../dev/testing/groups';
import { newRider } from '../../../../dev/testing/riders';
import {
  lineSamples,
  press,
  rideUnderway,
  uploadSamples,
} from '../../../../dev/testing/rides';
import { addZone } from '../../../../dev/testing/safety';
import { startTestServer } from '../../../../dev/testing/servers/testServer';
import { findExposedTracks, inBatches } from '../rehide';

const server = await startTestServer();
const HOME = { name: 'Home', lat: 50, lng: 8, radiusM: 200 };

async function finishedRide(rider) {
  const ride = await rideUnderway(rider);
  await uploadSamples(rider, ride, lineSamples());
  return press(rider, ride, 'finish');
}

test('a new zone covers a posted track first', async () => {
  const rider = await newRider(server);
  await finishedRide(rider);
  const posted = await finishedRide(rider);
  await finishedRide(rider);
  await newPost(rider, await newGroup(rider), { rideId: posted.id });
  await server.context.db
    .insertInto('zones')
    .values({ ...HOME, id: randomUUID(), userId: rider.id })
    .execute();

  const [first] = await findExposedTracks(server.context, rider.id);
  expect(first).toMatchObject({ rideId: posted.id, sampleCount: 13 });
});

test('a new zone covers each of several tracks', async () => {
  const rider = await newRider(server);
  for (let count = 0; count < 3; count++) await finishedRide(rider);
  await addZone(rider, HOME, 190);

  const tracks = await server.context.db
    .selectFrom('tracks')
    .select('visibleDistanceM')
    .where('userId', '=', rider.id)
    .execute();
  expect(tracks.map(track => track.visibleDistanceM)).toEqual([200, 200, 200]);
});

test.each([
  ['short tracks go eight at a time', Array(9).fill(10), [8, 1]],
  ['a long track goes alone', [10, 100_000, 10], [1, 1, 1]],
])('%s', (_, sampleCounts, sizes) => {
  const tracks = sampleCounts.map(sampleCount => ({ sampleCount }));
  expect(inBatches(tracks).map(batch => batch.length)).toEqual(sizes);
});
