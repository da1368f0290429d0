import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS, LIMITS } from '@softpedal/shared';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  fitActivity,
  fitRecord,
  fitRecording,
  fitTimer,
  gpxRecording,
  tcxRecording,
} from '../../../../dev/testing/inputs/deviceFiles';
import { newRider } from '../../../../dev/testing/riders';
import { lineSamples } from '../../../../dev/testing/rides';
import {
  gpxOf,
  gpxTrack,
  importRide,
  importRoute,
} from '../../../../dev/testing/routes';
import { startTestServer } from '../../../../dev/testing/servers/testServer';
import { time, TIMESTAMP } from '../../../services/files/write/fitFields';

const { REAL_DATA_DIR } = process.env;
const WEDNESDAY = new Date('2026-06-17T09:00:00Z');
const server = await startTestServer({ clock: { now: () => WEDNESDAY } });

const START = WEDNESDAY.getTime() - 7 * DAY_MS;
/** 2,002 m in five minutes. */
const RIDE = lineSamples(61, START).map(sample => ({ ...sample, powerW: 180 }));
const FIT = fitRecording(RIDE);
const ACTIVITY_MESSAGE = 34;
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

describe('a FIT recording that was never closed', () => {
  const withSize = (size, file) => {
    const copy = Buffer.from(file);
    copy.writeUInt32LE(size, 4);
    return copy;
  };
  const records = RIDE.map(sample => fitRecord(sample));
  const withoutChecksum = fitActivity(records).subarray(0, -2);

  test.each([
    ['no size', withSize(0, withoutChecksum)],
    ['the size of a while ago', withSize(500, withoutChecksum)],
    ['its size but no checksum', withoutChecksum],
    [
      'zeros after its last record',
      withSize(0, Buffer.concat([withoutChecksum], 4096)),
    ],
  ])('is taken with %s', async (_, file) => {
    expect((await importedTrack(file)).distanceM).toBe(2002);
  });

  test('loses only the record in which it ends', async () => {
    const file = withSize(0, withoutChecksum.subarray(0, -12));
    expect((await importedTrack(file)).distanceM).toBe(1968);
  });

  test('is told from a closed one whose size is damaged', async () => {
    const closing = [ACTIVITY_MESSAGE, [time(TIMESTAMP, new Date(START))]];
    const file = withSize(0, fitActivity([...records, closing]));
    expect((await importRide(rider, file)).body.error.code).toBe('gpx_broken');
  });
});

test.each([
  ['alone', []],
  ['before another', [FIT]],
])('a FIT file with a wrong checksum is refused %s', async (_, others) => {
  const damaged = Buffer.from(FIT).fill(7, 500, 504);
  const { body } = await importRide(rider, Buffer.concat([damaged, ...others]));
  expect(body.error.message).toMatch(/^This FIT file is damaged/);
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
