import { MINUTE_MS } from '@softpedal/shared';
import {
  CLUB_RUN,
  rideFor,
  sentPositions,
  startClubRun,
} from '../../../dev/testing/records/recording';
import { queueSos } from '../../outbox/sosPresses';
import { selectReadings } from '../../store/riding/readings';

async function rideAndDrive(phone) {
  await rideFor(phone, MINUTE_MS);
  await rideFor(phone, 4 * MINUTE_MS, { speedKmh: 90 });
  return phone;
}

const startDriveHome = async () => rideAndDrive(await startClubRun());

test('a rider who drives off is asked to finish', async () => {
  const { world } = await startDriveHome();
  expect(world.get().shown).toMatchObject([
    {
      title: 'Finish your ride?',
      body: expect.stringContaining('car or train'),
    },
  ]);
});

test('Finish takes the question away', async () => {
  const { clock, runtime, world } = await startDriveHome();
  await runtime.recorder.finish();
  await clock.skip(0);
  expect(world.get().shown).toEqual([]);
});

test('a rider in SOS is not asked', async () => {
  const phone = await startClubRun();
  phone.world.set({ airplaneMode: true });
  await queueSos(phone.runtime, CLUB_RUN.id);
  const { world } = await rideAndDrive(phone);
  expect(world.get().shown.map(({ title }) => title)).not.toContain(
    'Finish your ride?'
  );
});

test("the drive is taken off the dashboard's distance", async () => {
  const { runtime } = await startDriveHome();
  const { totals } = selectReadings(runtime.store.getState());
  expect(totals.distanceM).toBeLessThan(500);
});

test('positions stay marked where the car was parked, also after a relaunch', async () => {
  const driving = await startDriveHome();
  await driving.clock.skip(2 * MINUTE_MS);
  const phone = await driving.relaunch();
  await phone.clock.skip(MINUTE_MS);
  expect(sentPositions(phone).at(-1).carried).toBe(true);
});

test('riding off from a stop ends it', async () => {
  const phone = await startDriveHome();
  await phone.clock.skip(2 * MINUTE_MS);
  await rideFor(phone, MINUTE_MS);
  expect(sentPositions(phone).at(-1).carried).toBeUndefined();
});
