import { readFileSync } from 'node:fs';
import path from 'node:path';
import { HOUR_MS, MINUTE_MS, trackTotals } from '@softpedal/shared';
import {
  CLUB_RUN,
  createHandFedGps,
  finishedTrack,
  rideFor,
  startClubRun,
  uploadedBatches,
} from '../../../dev/testing/records/recording';
import { queueMedia } from '../../outbox/queueMedia';

jest.setTimeout(5 * MINUTE_MS);

/** Counts the bytes that go into files and into the store. */
function meterWrites({ runtime: { device } }) {
  const spies = [
    jest.spyOn(device.files, 'append'),
    jest.spyOn(device.files, 'write'),
    jest.spyOn(device.storage, 'setItem'),
  ];
  return () =>
    spies
      .flatMap(spy => spy.mock.calls)
      .reduce((sum, [, text]) => sum + Buffer.byteLength(text), 0);
}

describe.each([
  ['online', false],
  ['wholly offline', true],
])('a four-hour ride with twenty photos, %s', (_, airplaneMode) => {
  let phone;
  let bytesWritten;

  beforeAll(async () => {
    phone = await startClubRun();
    const written = meterWrites(phone);
    phone.world.set({ airplaneMode });
    for (let photos = 0; photos < 20; photos++) {
      await rideFor(phone, HOUR_MS / 5);
      const photo = await phone.runtime.device.photos.take();
      await queueMedia(phone.runtime, photo, {
        kind: 'photo',
        rideId: CLUB_RUN.id,
      });
    }
    await phone.runtime.recorder.finish();
    phone.world.set({ airplaneMode: false });
    await phone.clock.skip(MINUTE_MS);
    bytesWritten = written();
  });

  test('writes under 5 MB beside the photos', () => {
    expect(bytesWritten).toBeLessThan(5_000_000);
  });

  test('uploads every sample once, at most 1,000 at a time', () => {
    const sizes = uploadedBatches(phone).map(({ length }) => length);
    expect(sizes.reduce((sum, size) => sum + size)).toBe(2881);
    expect(Math.max(...sizes)).toBeLessThanOrEqual(1000);
  });
});

const { REAL_DATA_DIR } = process.env;

function fixesIn(name) {
  const gpx = readFileSync(
    path.join(REAL_DATA_DIR, 'gpx', `${name}.gpx`),
    'utf8'
  );
  return gpx.match(/<trkpt.*?<\/trkpt>/gs).map(point => ({
    lat: Number(point.match(/lat="(.*?)"/)[1]),
    lng: Number(point.match(/lon="(.*?)"/)[1]),
    t: Date.parse(point.match(/<time>(.*?)</)[1]),
    accuracyM: 5,
  }));
}

(REAL_DATA_DIR ? test : test.skip).each([
  ['garmin-connect-123km-stops', 123_107],
  ['opentracks-stop', 14_167],
  ['gpsvisualizer-bom', 33_636],
])('the real ride %s is recorded within 3%% of %i m', async (name, metres) => {
  const gps = createHandFedGps();
  const phone = await startClubRun({ device: { location: gps } });
  const fixes = fixesIn(name);
  const shiftMs = phone.clock.now() - fixes[0].t;
  for (const fix of fixes) {
    await phone.clock.skip(fix.t + shiftMs - phone.clock.now());
    gps.feed({ ...fix, t: fix.t + shiftMs });
  }
  const { distanceM } = trackTotals(await finishedTrack(phone));
  expect(Math.abs(distanceM / metres - 1)).toBeLessThan(0.03);
});
