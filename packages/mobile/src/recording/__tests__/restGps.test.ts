import { MINUTE_MS, SECOND_MS } from '@softpedal/shared';
import {
  CLUB_RUN,
  rideFor,
  startClubRun,
} from '../../../dev/testing/records/recording';
import { queueSos } from '../../outbox/sosPresses';

async function pausedFor(ms) {
  const phone = await startClubRun();
  await phone.clock.skip(SECOND_MS);
  await phone.runtime.recorder.pause();
  await phone.clock.skip(ms);
  return phone;
}

test('GPS rests after five minutes paused in one place', async () => {
  const { clock, world } = await pausedFor(5 * MINUTE_MS - SECOND_MS);
  expect(world.get().gpsRests).toBe(false);
  await clock.skip(SECOND_MS);
  expect(world.get().gpsRests).toBe(true);
});

test('Resume brings it back at once', async () => {
  const { runtime, world } = await pausedFor(5 * MINUTE_MS);
  await runtime.recorder.resume();
  expect(world.get().gpsRests).toBe(false);
});

test('an SOS brings it back at once', async () => {
  const { runtime, world } = await pausedFor(5 * MINUTE_MS);
  world.set({ airplaneMode: true });
  await queueSos(runtime, CLUB_RUN.id);
  expect(world.get().gpsRests).toBe(false);
});

test('a rider who leaves the café paused is still asked to resume', async () => {
  const phone = await pausedFor(20 * MINUTE_MS);
  await rideFor(phone, 40 * SECOND_MS);
  expect(phone.world.get().shown).toContainEqual(
    expect.objectContaining({ id: 'reminder-resume' })
  );
});
