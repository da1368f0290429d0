import { MINUTE_MS, rideReminderId } from '@softpedal/shared';
import { expect, test } from 'vitest';
import { pushesTo, waitingFor } from '../../../../dev/testing/notices';
import { newRider } from '../../../../dev/testing/riders';
import {
  changeRide,
  declineRide,
  joinRide,
  newRide,
  press,
} from '../../../../dev/testing/rides';
import { startTestServer } from '../../../../dev/testing/servers/testServer';
import { sendRideReminders } from '../../../services/notifications/reminders';

const server = await startTestServer();

const START = '2099-01-10T18:00:00.000Z';

const minutesAfterStart = minutes =>
  new Date(Date.parse(START) + minutes * MINUTE_MS);
const runJobAt = minutes =>
  sendRideReminders({
    ...server.context,
    clock: { now: () => minutesAfterStart(minutes) },
  });
const remindersTo = async rider =>
  (await pushesTo(server, rider)).filter(push => push.kind === 'rideReminder');

async function plannedRide() {
  const organizer = await newRider(server);
  const rider = await newRider(server);
  const ride = await newRide(organizer, {
    startsAt: START,
    timeZone: 'Pacific/Auckland',
  });
  await joinRide(rider, ride);
  return { organizer, rider, ride };
}

test('no reminder goes out more than an hour ahead', async () => {
  const { rider } = await plannedRide();
  await runJobAt(-61);
  expect(await remindersTo(rider)).toEqual([]);
});

test("an hour ahead, the reminder goes out under the id of the phone's own", async () => {
  const { rider, ride } = await plannedRide();
  await runJobAt(-60);
  expect(await remindersTo(rider)).toMatchObject([
    { id: rideReminderId(ride.id, ride.startsAt) },
  ]);
});

test("it gives the ride's local time, as each rider's language writes it", async () => {
  const { organizer, rider } = await plannedRide();
  await rider.api.patch('/me').send({ language: 'de' });
  await runJobAt(-60);
  expect((await remindersTo(organizer))[0].body).toBe('Starts at 07:00.');
  expect((await remindersTo(rider))[0].body).toBe('Start um 07:00 Uhr.');
});

test('a reminder that was missed while the server was down goes out late', async () => {
  const { rider } = await plannedRide();
  await runJobAt(-20);
  expect(await remindersTo(rider)).toHaveLength(1);
});

test('runs at the same time, and later ones, remind once', async () => {
  const { rider } = await plannedRide();
  await Promise.all([runJobAt(-60), runJobAt(-60)]);
  await runJobAt(-59);
  expect(await remindersTo(rider)).toHaveLength(1);
});

test('the reminder moves with the ride', async () => {
  const { organizer, rider, ride } = await plannedRide();
  await changeRide(organizer, ride, { startsAt: minutesAfterStart(120) });
  await runJobAt(-60);
  expect(await remindersTo(rider)).toEqual([]);
  await runJobAt(60);
  expect(await remindersTo(rider)).toHaveLength(1);
});

test.each([
  [
    'the ride is cancelled',
    ({ organizer, ride }) => press(organizer, ride, 'cancel'),
  ],
  [
    'the ride is deleted',
    ({ organizer, ride }) => organizer.api.delete(`/rides/${ride.id}`),
  ],
  ['the rider has declined', ({ rider, ride }) => declineRide(rider, ride)],
  [
    'the rider wants none',
    ({ rider }) =>
      rider.api
        .patch('/me/settings')
        .send({ alerts: { rideReminders: false } }),
  ],
])('there is no reminder when %s', async (_, change) => {
  const plan = await plannedRide();
  await change(plan);
  await runJobAt(-60);
  expect(await remindersTo(plan.rider)).toEqual([]);
});

test('a waiting reminder is withdrawn when its ride is cancelled', async () => {
  const { organizer, rider, ride } = await plannedRide();
  const waitingKinds = async () =>
    (await waitingFor(server, rider)).map(item => item.kind);
  await runJobAt(-60);
  expect(await waitingKinds()).toEqual(['rideReminder']);
  await press(organizer, ride, 'cancel');
  expect(await waitingKinds()).not.toContain('rideReminder');
});
