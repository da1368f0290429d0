import {
  MINUTE_MS,
  SECOND_MS,
  trackLines,
  trackTotals,
} from '@softpedal/shared';
import { Refusal } from '../../../dev/testing/fakeServer';
import {
  CLUB_RUN,
  finishedTrack,
  recordingServer,
  rideFor,
  sentPositions,
  startClubRun,
  uploadedBatches,
} from '../../../dev/testing/records/recording';
import { NOW, startSignedInPhone } from '../../../dev/testing/testPhone';
import { leaveAccount } from '../../runtime/session';
import { sensorConnected, sensorRead } from '../../store/riding/sensorReadings';

const stateOf = ({ runtime }) => runtime.store.getState();
const writesOf = ({ server }) =>
  server.calls.filter(({ route }) => /^(POST|PATCH) \/rides/.test(route));

describe('riding', () => {
  test('the first position goes out at once, and then one every five seconds', async () => {
    const phone = await startClubRun();
    await rideFor(phone, 20 * SECOND_MS);
    const seconds = sentPositions(phone).map(({ t }) => (t - NOW) / SECOND_MS);
    expect(seconds).toEqual([1, 5, 10, 15, 20]);
  });

  test("a sample carries the power meter's watts for as long as it gives any", async () => {
    const phone = await startClubRun();
    const { dispatch } = phone.runtime.store;
    dispatch(sensorConnected('meter'));
    for (const powerW of [212, null]) {
      dispatch(sensorRead({ id: 'meter', changes: { powerW } }));
      await rideFor(phone, 5 * SECOND_MS);
    }
    const watts = sentPositions(phone).map(({ powerW }) => powerW);
    expect(watts).toEqual([212, 212, undefined]);
  });

  test('with no fix it sends heartbeats', async () => {
    const phone = await startClubRun({ world: { position: null } });
    await phone.clock.skip(10 * SECOND_MS);
    const heartbeat = { type: 'location', rideId: CLUB_RUN.id, stopped: false };
    expect(phone.server.sockets.reports).toEqual([heartbeat, heartbeat]);
  });

  test('with the socket up, each upload holds the last twenty minutes', async () => {
    const phone = await startClubRun();
    await rideFor(phone, 41 * MINUTE_MS);
    expect(uploadedBatches(phone).map(({ length }) => length)).toEqual([
      240, 240,
    ]);
  });

  test('a refused upload does not hold up the next', async () => {
    const phone = await startClubRun();
    phone.server.on(/samples$/, new Refusal('too_large'));
    await rideFor(phone, 41 * MINUTE_MS);
    expect(uploadedBatches(phone)).toHaveLength(2);
  });

  test('samples upload as soon as the signal returns', async () => {
    const phone = await startClubRun();
    phone.world.set({ airplaneMode: true });
    await rideFor(phone, MINUTE_MS);
    phone.world.set({ airplaneMode: false });
    await phone.clock.skip(0);
    expect(uploadedBatches(phone).flat()).toHaveLength(13);
  });

  test('samples that a full disk refused are written once there is room', async () => {
    const phone = await startClubRun();
    const append = jest.spyOn(phone.runtime.device.files, 'append');
    append.mockRejectedValue(new Error('ENOSPC'));
    await rideFor(phone, MINUTE_MS);
    append.mockRestore();
    expect(await finishedTrack(phone)).toHaveLength(13);
    const written = phone.disk.files.get(`rides/${CLUB_RUN.id}.0.jsonl`);
    expect(written.match(/^.+$/gm)).toHaveLength(13);
  });

  test('a ride finished on a disk that is still full is uploaded whole', async () => {
    const phone = await startClubRun();
    jest
      .spyOn(phone.runtime.device.files, 'append')
      .mockRejectedValue(new Error('ENOSPC'));
    await rideFor(phone, MINUTE_MS);
    expect(await finishedTrack(phone)).toHaveLength(13);
  });

  test('the ride service runs from Start, through Pause, until Finish', async () => {
    const { runtime, world } = await startClubRun();
    await runtime.recorder.pause();
    expect(world.get().rideServiceRuns).toBe(true);
    await runtime.recorder.finish();
    expect(world.get().rideServiceRuns).toBe(false);
  });

  test.each([
    ['Finish', runtime => runtime.recorder.finish()],
    ['signing out', leaveAccount],
  ])('after %s nothing is tracked or reminded of', async (_, end) => {
    const phone = await startClubRun();
    await rideFor(phone, MINUTE_MS);
    await end(phone.runtime);
    await phone.clock.skip(5 * MINUTE_MS);
    expect(stateOf(phone).readings.fix).toBeNull();
    expect(phone.world.get()).toMatchObject({ shown: [], scheduled: [] });
  });

  test('a second Start leaves the first ride running', async () => {
    const phone = await startClubRun();
    expect(await phone.runtime.recorder.start()).toBe(CLUB_RUN.id);
    expect(writesOf(phone)).toHaveLength(1);
  });

  test('starting a finished ride again adds a separate line to its track', async () => {
    const phone = await startClubRun();
    await rideFor(phone, MINUTE_MS);
    await phone.runtime.recorder.finish();
    await rideFor(phone, MINUTE_MS);
    await phone.runtime.recorder.start(CLUB_RUN);
    await rideFor(phone, MINUTE_MS);
    expect(trackLines(await finishedTrack(phone))).toHaveLength(2);
  });
});

describe('a pause', () => {
  test('sends heartbeats only', async () => {
    const phone = await startClubRun();
    await phone.runtime.recorder.pause();
    await rideFor(phone, MINUTE_MS);
    expect(phone.server.sockets.reports.length).toBeGreaterThanOrEqual(12);
    expect(sentPositions(phone)).toEqual([]);
  });

  test('is neither counted nor drawn', async () => {
    const phone = await startClubRun();
    await rideFor(phone, 61 * SECOND_MS);
    await phone.runtime.recorder.pause();
    await rideFor(phone, 2 * MINUTE_MS);
    await phone.runtime.recorder.resume();
    await rideFor(phone, 61 * SECOND_MS);
    const track = await finishedTrack(phone);
    expect(trackTotals(track).distanceM).toBe(800);
    expect(trackLines(track)).toHaveLength(2);
  });
});

describe('with the screen off', () => {
  async function rideWithScreenOffHalfway(locationPermission) {
    const phone = await startClubRun({ world: { locationPermission } });
    for (const screenOn of [true, false, true]) {
      phone.world.set({ screenOn });
      await phone.clock.skip(0);
      await rideFor(phone, MINUTE_MS);
    }
    return finishedTrack(phone);
  }

  test('tracking goes on', async () => {
    const track = await rideWithScreenOffHalfway('always');
    expect(trackTotals(track).distanceM).toBeCloseTo(1200, -2);
  });

  test('and no background permission it stops, and no line crosses the gap', async () => {
    const track = await rideWithScreenOffHalfway('whileInUse');
    expect(trackTotals(track).distanceM).toBeCloseTo(800, -2);
    expect(trackLines(track)).toHaveLength(2);
  });
});

test('a solo ride with no signal, and no fix at Start, arrives whole and in order', async () => {
  const phone = await startSignedInPhone({ server: recordingServer() });
  phone.world.set({ airplaneMode: true, position: null });
  const id = await phone.runtime.recorder.start();
  await phone.clock.skip(MINUTE_MS);
  await rideFor(phone, MINUTE_MS);
  await phone.runtime.recorder.finish();
  await phone.clock.skip(MINUTE_MS);
  phone.world.set({ airplaneMode: false });
  await phone.clock.skip(0);

  expect(writesOf(phone)).toMatchObject([
    { route: 'POST /rides', body: { id, title: 'Morning ride', solo: true } },
    {
      route: `POST /rides/${id}/start`,
      body: { at: '2027-01-07T09:00:00.000Z' },
    },
    { route: `PATCH /rides/${id}`, body: { meetLat: expect.closeTo(50) } },
    { route: `POST /rides/${id}/samples` },
    {
      route: `POST /rides/${id}/finish`,
      body: { at: '2027-01-07T09:02:00.000Z' },
    },
  ]);
});

test.each([
  ['the last ten rides', false, 10],
  ['every ride that has not been uploaded', true, 12],
])('the phone keeps %s', async (_, airplaneMode, kept) => {
  const phone = await startSignedInPhone({ server: recordingServer() });
  phone.world.set({ airplaneMode });
  for (let rides = 0; rides < 12; rides++) {
    await phone.runtime.recorder.start();
    await rideFor(phone, SECOND_MS);
    await finishedTrack(phone);
  }
  const names = [...phone.disk.files.keys()];
  expect(names.filter(name => name.startsWith('rides/'))).toHaveLength(kept);
});
