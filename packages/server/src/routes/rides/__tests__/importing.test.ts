import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS, HOUR_MS, LIMITS } from '@softpedal/shared';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  fitActivity,
  fitRecord,
  fitRecording,
  fitTimer,
  gpxRecording,
  tcxRecording,
} from '../../../../dev/testing/deviceFiles';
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
import {
  gpxOf,
  gpxTrack,
  importRide,
  importRoute,
} from '../../../../dev/testing/routes';
import { addZone } from '../../../../dev/testing/safety';
import { startTestServer } from '../../../../dev/testing/testServer';

const { REAL_DATA_DIR } = process.env;
const server = await startTestServer();

const START = Math.floor((Date.now() - 7 * DAY_MS) / 1000) * 1000;
/** 2,002 m in five minutes. */
const RIDE = lineSamples(61, START).map(sample => ({ ...sample, powerW: 180 }));
const FIT = fitRecording(RIDE);
const FORMATS = [
  ['FIT', fitRecording],
  ['TCX', tcxRecording],
  ['GPX', gpxRecording],
];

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

describe.each(FORMATS)('a %s recording', (_, toFile) => {
  test('counts in the week that it was ridden', async () => {
    await imported(toFile(RIDE));
    expect(await lastWeek()).toMatchObject({
      rides: 1,
      distanceM: 2002,
      movingSeconds: 300,
    });
  });

  test('keeps its speed and power', async () => {
    const { samples } = await importedTrack(toFile(RIDE));
    expect(samples[1]).toMatchObject({ speedKmh: 24, powerW: 180 });
  });

  test('counts nothing across a pause', async () => {
    const file = toFile(RIDE.slice(0, 13), RIDE.slice(48));
    expect((await importedTrack(file)).distanceM).toBe(801);
  });

  const whole = Buffer.from(toFile(RIDE.slice(0, 8)));
  const place = fc.noBias(fc.nat(whole.length - 3));

  test('is clearly refused when it is cut short', async () => {
    for (const length of fc.sample(place, { seed: 1, numRuns: 12 })) {
      const { body } = await importRide(rider, whole.subarray(0, length));
      expect(body.error.code).toMatch(/^gpx_(broken|empty)$/);
    }
  });

  test('is taken or clearly refused with a bit flipped', async () => {
    for (const index of fc.sample(place, { seed: 2, numRuns: 12 })) {
      const flipped = Buffer.from(whole);
      flipped[index] ^= 1 << (index % 8);
      expect([200, 422]).toContain((await importRide(rider, flipped)).status);
    }
  });
});

test('a recording becomes a finished, private solo ride with its own name', async () => {
  expect(await imported(gpxRecording(RIDE))).toMatchObject({
    title: 'Lunch ride',
    startsAt: new Date(START).toISOString(),
    solo: true,
    visibility: 'private',
    state: 'finished',
  });
});

test.each([
  ['left out while its odometer stands still', 400, () => 0],
  ['kept while its odometer runs on', 1968, index => index * 33],
])(
  'what a device records after a stop is %s',
  async (_, distanceM, odometerAt) => {
    const records = RIDE.map((sample, index) =>
      fitRecord(sample, odometerAt(index))
    );
    const file = fitActivity(
      records.toSpliced(13, 0, fitTimer('stop', RIDE[12].t))
    );
    expect((await importedTrack(file)).distanceM).toBe(distanceM);
  }
);

test('a new lap in a TCX file is no pause', async () => {
  const file = tcxRecording(RIDE.slice(0, 30), RIDE.slice(30)).replace(
    '</Track><Track>',
    '</Track></Lap><Lap><Track>'
  );
  expect((await importedTrack(file)).distanceM).toBe(2002);
});

test('FIT files that are chained in one are one ride', async () => {
  const file = Buffer.concat([
    fitRecording(RIDE.slice(0, 13)),
    fitRecording(RIDE.slice(48)),
  ]);
  expect((await importedTrack(file)).distanceM).toBe(801);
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

test.each([
  ['no times', 'gpx_no_recording', gpxOf(gpxTrack(RIDE))],
  [
    'three days',
    'track_too_long',
    gpxRecording(RIDE, lineSamples(5, START + 3 * DAY_MS)),
  ],
  ['over 25 MB', 'gpx_too_large', Buffer.concat([FIT], LIMITS.fileBytes + 1)],
])('a file of %s is refused as %s', async (_, code, file) => {
  expect((await importRide(rider, file)).body.error.code).toBe(code);
});

describe.skipIf(!REAL_DATA_DIR)('with REAL_DATA_DIR', () => {
  const fromDevice = name =>
    readFile(path.join(REAL_DATA_DIR, 'devices', name));

  test.each([
    ['garmin-edge810.fit', 41_339],
    ['karoo-ferry.fit', 6788],
    ['garmin-activity.tcx', 1692],
  ])('%s is as long as the device said, %i m', async (name, deviceM) => {
    const { distanceM } = await importedTrack(await fromDevice(name));
    expect(Math.abs(distanceM - deviceM)).toBeLessThan(
      Math.max(100, deviceM * 0.03)
    );
  });

  test.each([
    ['fit-course.fit', 48_304],
    ['rwgps-course.tcx', 19_998],
  ])('%s is within a hundredth of %i m', async (name, courseM) => {
    const { body } = await importRoute(rider, await fromDevice(name));
    expect(Math.abs(body.distanceM - courseM)).toBeLessThan(courseM / 100);
  });
});
