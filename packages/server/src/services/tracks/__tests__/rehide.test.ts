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
import { startTestServer } from '../../../../dev/testing/testServer';
import { findExposedTracks } from '../rehide';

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

  const [firstId] = await findExposedTracks(server.context, rider.id);
  expect(firstId).toBe(posted.id);
});
