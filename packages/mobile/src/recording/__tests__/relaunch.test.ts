import { HOUR_MS, MINUTE_MS, trackLines } from '@softpedal/shared';
import {
  CLUB_RUN,
  finishedTrack,
  rideFor,
  startClubRun,
  uploadedBatches,
} from '../../../dev/testing/records/recording';

const stateOf = ({ runtime }) => runtime.store.getState();
const writesOf = ({ server }) =>
  server.calls.filter(({ route }) => /^(POST|PATCH) \/rides/.test(route));

describe('a killed app', () => {
  async function relaunchAfter(phone, ms) {
    phone.world.set({ skippedMs: phone.world.get().skippedMs + ms });
    return phone.relaunch();
  }

  test('resumes its ride, with the distance so far', async () => {
    const killed = await startClubRun();
    await rideFor(killed, 4 * MINUTE_MS);
    const phone = await killed.relaunch();
    await rideFor(phone, MINUTE_MS);
    expect(stateOf(phone).readings.totals.distanceM).toBeCloseTo(2000, -2);
    expect(phone.world.get().rideServiceRuns).toBe(true);
  });

  test('stays paused', async () => {
    const killed = await startClubRun();
    await killed.runtime.recorder.pause();
    const phone = await killed.relaunch();
    await rideFor(phone, MINUTE_MS);
    expect(await finishedTrack(phone)).toEqual([]);
  });

  test('records nothing when it is only woken', async () => {
    const killed = await startClubRun();
    killed.world.set({ screenOn: false });
    const phone = await killed.relaunch();
    await rideFor(phone, MINUTE_MS);
    expect(await finishedTrack(phone)).toEqual([]);
  });

  test('starts the ride service only once it is on screen', async () => {
    const killed = await startClubRun();
    killed.world.set({ screenOn: false });
    const { clock, world } = await killed.relaunch();
    expect(world.get().rideServiceRuns).toBe(false);
    world.set({ screenOn: true });
    await clock.skip(0);
    expect(world.get().rideServiceRuns).toBe(true);
  });

  test('loses only the line that it was writing', async () => {
    const killed = await startClubRun();
    await rideFor(killed, MINUTE_MS);
    const name = `rides/${CLUB_RUN.id}.0.jsonl`;
    killed.disk.files.set(name, killed.disk.files.get(name).slice(0, -20));
    const phone = await killed.relaunch();
    await rideFor(phone, MINUTE_MS);
    expect(await finishedTrack(phone)).toHaveLength(12 + 13);
  });

  test('draws no line across an hour that it was dead', async () => {
    const killed = await startClubRun();
    await rideFor(killed, MINUTE_MS);
    const phone = await relaunchAfter(killed, HOUR_MS);
    await rideFor(phone, MINUTE_MS);
    expect(trackLines(await finishedTrack(phone))).toHaveLength(2);
  });

  test('that is opened the next day finishes the ride where it ended', async () => {
    const killed = await startClubRun();
    await rideFor(killed, MINUTE_MS);
    const phone = await relaunchAfter(killed, 13 * HOUR_MS);
    await rideFor(phone, MINUTE_MS);
    expect(writesOf(phone).at(-1).route).toMatch(/finish$/);
    expect(uploadedBatches(phone).flat()).toHaveLength(13);
  });

  test('finishes a paused ride that has reached 48 hours', async () => {
    const killed = await startClubRun();
    await killed.runtime.recorder.pause();
    const phone = await relaunchAfter(killed, 48 * HOUR_MS);
    expect(stateOf(phone).recording.current).toBeNull();
  });
});
