import { HOUR_MS, SECOND_MS } from '@softpedal/shared';
import {
  createHandFedGps,
  finishedTrack,
  sentPositions,
  startClubRun,
} from '../../../dev/testing/records/recording';

const p = (index, changes = {}) => ({
  lat: 50 + 0.0003 * index,
  lng: 8,
  ...changes,
});
const times = (count, make) =>
  Array.from({ length: count }, (_, index) => make(index));
const LINE = times(13, index => p(index));

async function startWithGps() {
  const gps = createHandFedGps();
  const phone = await startClubRun({ device: { location: gps } });
  return {
    ...phone,
    feed: fix => gps.feed({ t: phone.clock.now(), accuracyM: 5, ...fix }),
    readings: () => phone.runtime.store.getState().readings,
    /** Time passes, and no timer runs. */
    sleep: ms =>
      phone.world.set({ skippedMs: phone.world.get().skippedMs + ms }),
  };
}

async function rideThrough(fixes) {
  const phone = await startWithGps();
  for (const fix of fixes) {
    phone.feed(fix);
    await phone.clock.skip(5 * SECOND_MS);
  }
  return phone;
}

test('thirteen fixes at 24 km/h make 400 m in 60 s', async () => {
  const phone = await rideThrough(LINE);
  expect(phone.readings().totals).toMatchObject({
    distanceM: 400,
    movingSeconds: 60,
  });
});

test.each([
  ['at 0, 0', { lat: 0, lng: 0 }],
  ['500 m to the side', { lng: 8.007 }],
  ['accurate to 51 m', { lng: 8.0005, accuracyM: 51 }],
  ['dated next year', { lng: 8.0005, t: Date.UTC(2028, 0) }],
])('a fix %s counts for nothing and is sent to nobody', async (_, fault) => {
  const phone = await rideThrough(LINE.with(6, p(6, fault)));
  expect(phone.readings().totals.distanceM).toBe(400);
  expect(sentPositions(phone).map(({ lng }) => lng)).toEqual(Array(12).fill(8));
});

test('a stop of 300 s between two minutes of riding is not moving time', async () => {
  const phone = await rideThrough([
    ...LINE,
    ...times(60, () => p(12)),
    ...times(12, index => p(13 + index)),
  ]);
  expect(phone.readings().totals).toMatchObject({
    distanceM: 801,
    movingSeconds: 120,
  });
});

test('twenty minutes of jitter are a stop, and under 20 m', async () => {
  const phone = await rideThrough(
    times(240, index => p(0, { lat: index % 2 ? 49.99996 : 50.00004 }))
  );
  expect(phone.readings().stopped).toBe(true);
  expect(phone.readings().totals.distanceM).toBeLessThan(20);
});

test("the phone's last known place from before Start is not recorded", async () => {
  const phone = await startWithGps();
  phone.feed(p(-50, { t: phone.clock.now() - HOUR_MS }));
  phone.feed(p(0));
  expect(await finishedTrack(phone)).toMatchObject([p(0)]);
});

test('Finish records the last fix, however recent the sample before it', async () => {
  const phone = await startWithGps();
  phone.feed(p(0));
  await phone.clock.skip(2 * SECOND_MS);
  phone.feed(p(1));
  expect(await finishedTrack(phone)).toHaveLength(2);
});

test('when the phone gives no speed, the ground covered does', async () => {
  const phone = await rideThrough(LINE);
  expect(phone.readings().speedKmh).toBeCloseTo(24, 0);
});

test('the speed falls to zero when fixes stop', async () => {
  const phone = await rideThrough(LINE);
  await phone.clock.skip(10 * SECOND_MS);
  expect(phone.readings().speedKmh).toBe(0);
});

test('fixes alone keep samples coming while timers sleep', async () => {
  const phone = await startWithGps();
  for (const fix of LINE) {
    phone.feed(fix);
    phone.sleep(5 * SECOND_MS);
  }
  expect(sentPositions(phone)).toHaveLength(13);
});

test('socket frames alone keep heartbeats coming while timers sleep', async () => {
  const { server, sleep } = await startWithGps();
  sleep(5 * SECOND_MS);
  server.sockets.broadcast({ type: 'pong' });
  expect(server.sockets.reports).toHaveLength(1);
});
