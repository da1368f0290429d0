import { DAY_MS, HOUR_MS } from '@softpedal/shared';
import { beforeEach, expect, test } from 'vitest';
import {
  fitRecording,
  gpxRecording,
} from '../../../../dev/testing/inputs/deviceFiles';
import { newRider } from '../../../../dev/testing/riders';
import {
  declineRide,
  joinRide,
  lineSamples,
  newRide,
  press,
  uploadSamples,
  useUpRides,
} from '../../../../dev/testing/rides';
import { importRide } from '../../../../dev/testing/routes';
import { addZone } from '../../../../dev/testing/safety';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();

const START = Math.floor((Date.now() - 7 * DAY_MS) / 1000) * 1000;
/** 2,002 m in five minutes. */
const RIDE = lineSamples(61, START).map(sample => ({ ...sample, powerW: 180 }));
const FIT = fitRecording(RIDE);

let rider;
beforeEach(async () => {
  rider = await newRider(server);
});

const imported = async file => (await importRide(rider, file).expect(200)).body;
const trackOn = async ({ id }) =>
  (await rider.api.get(`/rides/${id}/tracks/${rider.id}`).expect(200)).body;
const importedTrack = async file => trackOn(await imported(file));
const lastWeek = async () =>
  (await rider.api.get('/me/progress')).body.pastWeeks[0];

async function recordOnPhone(samples) {
  const ride = await newRide(rider, {
    solo: true,
    startsAt: new Date(START).toISOString(),
  });
  await press(rider, ride, 'start', new Date(START));
  await uploadSamples(
    rider,
    ride,
    samples.map(sample => ({ ...sample, t: sample.t + 300 }))
  );
  await press(rider, ride, 'finish');
  return ride;
}

/** The rider answers while it is still to come. */
async function pastGroupRide({
  startsAt = START,
  meetLat = 50,
  answer = joinRide,
} = {}) {
  const ride = await newRide(await newRider(server), {
    visibility: 'public',
    meetLat,
    meetLng: 8,
  });
  await answer(rider, ride);
  await server.context.db
    .updateTable('rides')
    .set({ startsAt: new Date(startsAt) })
    .where('id', '=', ride.id)
    .execute();
  return ride;
}

test('a recording becomes a finished, private solo ride with its own name', async () => {
  expect(await imported(gpxRecording(RIDE))).toMatchObject({
    title: 'Lunch ride',
    startsAt: new Date(START).toISOString(),
    solo: true,
    visibility: 'private',
    state: 'finished',
  });
});

test('samples inside a zone are stored as hidden', async () => {
  await addZone(rider, RIDE[0], 190);
  const { samples } = await importedTrack(FIT);
  expect(samples.filter(sample => sample.hidden)).toHaveLength(6);
});

test('the same ride, twice at once and again in another format, counts once', async () => {
  await Promise.all([imported(FIT), imported(FIT)]);
  await imported(gpxRecording(RIDE));
  expect(await lastWeek()).toMatchObject({ rides: 1, distanceM: 2002 });
});

test('over the phone’s own recording, a file changes nothing', async () => {
  const before = await trackOn(await recordOnPhone(RIDE));
  expect(await importedTrack(FIT)).toEqual(before);
});

test('a file fills in the rest of a ride on which the phone died', async () => {
  await recordOnPhone(RIDE.slice(0, 13));
  await imported(FIT);
  expect(await lastWeek()).toMatchObject({
    rides: 1,
    distanceM: expect.closeTo(2002, -2),
  });
});

test('a phone’s recording that arrives after the file does not count as well', async () => {
  await imported(FIT);
  await recordOnPhone(RIDE);
  expect(await lastWeek()).toMatchObject({ rides: 1, distanceM: 2002 });
});

test('only a second import is called a duplicate', async () => {
  expect((await imported(FIT)).isDuplicate).toBe(false);
  expect((await imported(FIT)).isDuplicate).toBe(true);
});

test('a recording joins its group ride, not the solo ride that led there', async () => {
  const ride = await pastGroupRide();
  await recordOnPhone(RIDE.slice(0, 5));
  expect((await imported(FIT)).id).toBe(ride.id);
});

test('a recording joins the ride that I was going on at that time and place', async () => {
  const ride = await pastGroupRide();
  expect((await imported(FIT)).id).toBe(ride.id);
});

test.each([
  ['met elsewhere', { meetLat: 50.1 }],
  ['left five hours earlier', { startsAt: START - 5 * HOUR_MS }],
  ['I declined', { answer: declineRide }],
])('a recording does not join a ride that %s', async (_, plan) => {
  await pastGroupRide(plan);
  expect((await imported(FIT)).solo).toBe(true);
});

test('past the free limit a recording is kept, but not saved', async () => {
  await useUpRides(server, rider, 100);
  expect((await imported(FIT)).saved).toBe(false);
});
