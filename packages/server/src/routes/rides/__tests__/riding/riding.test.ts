import { HOUR_MS, MINUTE_MS } from '@softpedal/shared';
import { beforeEach, expect, test } from 'vitest';
import { textsPushedTo } from '../../../../../dev/testing/notices';
import { newRider } from '../../../../../dev/testing/riders';
import {
  changeRide,
  inDays,
  joinRide,
  newRide,
  press,
  rideSeenBy,
  rideUnderway,
} from '../../../../../dev/testing/rides';
import { raiseSos } from '../../../../../dev/testing/safety';
import { startTestServer } from '../../../../../dev/testing/servers/testServer';
import { closeSilentRecordings } from '../../../../services/rides/riding/silence';
import { finishOverdueRides } from '../../../../services/rides/state';

const server = await startTestServer();

let ada, ben;
beforeEach(async () => {
  ada = await newRider(server, 'Ada');
  ben = await newRider(server, 'Ben');
});

const minutesAgo = minutes => new Date(Date.now() - minutes * MINUTE_MS);
const stateAfter = async (...what) => (await press(...what)).state;

function silenceFor(rider, ms) {
  return server.context.db
    .updateTable('attendees')
    .set({ heardAt: new Date(Date.now() - ms) })
    .where('userId', '=', rider.id)
    .execute();
}

test('a solo ride follows its buttons', async () => {
  const ride = await newRide(ada, { solo: true });
  const states = [];
  for (const button of ['start', 'pause', 'resume', 'finish']) {
    states.push(await stateAfter(ada, ride, button));
  }
  expect(states).toEqual(['active', 'paused', 'active', 'finished']);
});

test("one rider's Finish writes their track and leaves the ride to the other", async () => {
  const ride = await rideUnderway(ada, ben);
  expect(await stateAfter(ada, ride, 'finish')).toBe('active');
  await ada.api.get(`/rides/${ride.id}/tracks/${ada.id}`).expect(200);
  await raiseSos(ben, ride.id);
});

test('a ride is paused only when all who are out have paused', async () => {
  const ride = await rideUnderway(ada, ben);
  expect(await stateAfter(ada, ride, 'pause')).toBe('active');
  expect(await stateAfter(ben, ride, 'pause')).toBe('paused');
});

test('two riders who finish at once finish the ride', async () => {
  const ride = await rideUnderway(ada, ben);
  await Promise.all([press(ada, ride, 'finish'), press(ben, ride, 'finish')]);
  expect((await ada.api.get(`/rides/${ride.id}`)).body.state).toBe('finished');
});

test('a guest who finishes before the start time leaves the ride planned', async () => {
  const ride = await newRide(ada);
  await press(ben, ride, 'start');
  expect(await stateAfter(ben, ride, 'finish')).toBe('planned');
});

test("a latecomer's Start reopens a finished ride", async () => {
  const ride = await rideUnderway(ada);
  await joinRide(ben, ride);
  await press(ada, ride, 'finish');
  expect(await stateAfter(ben, ride, 'start')).toBe('active');
});

test('nobody new joins a finished ride', async () => {
  const ride = await rideUnderway(ada);
  await press(ada, ride, 'finish');
  expect((await press(ben, ride, 'start')).myRsvp).toBeNull();
  await ben.api
    .put(`/rides/${ride.id}/rsvp`)
    .send({ rsvp: 'going' })
    .expect(409);
});

test('Start also means going', async () => {
  const ride = await press(ben, await newRide(ada), 'start');
  expect(ride.myRsvp).toBe('going');
});

test('a press older than the last is ignored', async () => {
  const ride = await newRide(ada);
  await press(ada, ride, 'start', minutesAgo(30));
  await press(ada, ride, 'finish', minutesAgo(5));
  expect(await stateAfter(ada, ride, 'start', minutesAgo(30))).toBe('finished');
});

test('a second Finish holds when its Start arrives after it', async () => {
  const ride = await newRide(ada);
  await press(ada, ride, 'start', minutesAgo(40));
  await press(ada, ride, 'finish', minutesAgo(30));
  await press(ada, ride, 'finish', minutesAgo(10));
  expect(await stateAfter(ada, ride, 'start', minutesAgo(20))).toBe('finished');
});

test('a Start from a clock that runs ahead does not block the Finish', async () => {
  const ride = await newRide(ada);
  await press(ada, ride, 'start', minutesAgo(-600));
  expect(await stateAfter(ada, ride, 'finish', minutesAgo(-1))).toBe(
    'finished'
  );
});

test('a ride that is under way cannot be cancelled', async () => {
  const ride = await rideUnderway(ada);
  await ada.api.post(`/rides/${ride.id}/cancel`).expect(409);
});

test('a ride with an open SOS cannot be deleted', async () => {
  const ride = await rideUnderway(ada, ben);
  await raiseSos(ben, ride.id);
  await ada.api.delete(`/rides/${ride.id}`).expect(409);
});

test('the crew hears once that a ride is starting', async () => {
  const cal = await newRider(server);
  const ride = await newRide(ada);
  await joinRide(cal, ride);
  await Promise.all([press(ada, ride, 'start'), press(ben, ride, 'start')]);
  expect(await textsPushedTo(server, cal, 'crewStarting')).toHaveLength(1);
});

test('a recording silent for twelve hours is closed', async () => {
  const ride = await rideUnderway(ada, ben);
  await silenceFor(ada, 11 * HOUR_MS);
  await silenceFor(ben, 12.1 * HOUR_MS);
  await closeSilentRecordings(server.context);
  const { body } = await ada.api.get(`/rides/${ride.id}`);
  expect(body.attendees.map(each => each.phase)).toEqual(['out', 'goneSilent']);
});

test('the organizer sees who is out, who is home and who is silent', async () => {
  const cal = await newRider(server, 'Cal');
  const ride = await rideUnderway(ada, ben, cal);
  await press(ben, ride, 'finish');
  await silenceFor(cal, 20 * MINUTE_MS);
  const { body } = await ada.api.get(`/rides/${ride.id}/home`).expect(200);
  expect(body.items.map(each => each.status)).toEqual([
    'out',
    'finished',
    'silent',
  ]);
});

test('who is home is for leaders alone', async () => {
  const ride = await rideUnderway(ada, ben);
  await ben.api.get(`/rides/${ride.id}/home`).expect(403);
});

async function startAndFinish(rider, ride, finishedAt?) {
  await press(rider, ride, 'start');
  return press(rider, ride, 'finish', finishedAt);
}

test('a ride finished nine days early is planned again by a new date', async () => {
  const ride = await newRide(ada, { startsAt: inDays(9) });
  await startAndFinish(ada, ride);
  await changeRide(ada, ride, { startsAt: inDays(10) });
  expect(await joinRide(ben, ride)).toMatchObject({
    state: 'planned',
    myRsvp: 'going',
  });
});

test('a ride that took place cannot be moved into the future', async () => {
  const ride = await newRide(ada, { startsAt: minutesAgo(60) });
  await startAndFinish(ada, ride);
  await ada.api
    .patch(`/rides/${ride.id}`)
    .send({ startsAt: inDays(7) })
    .expect(409);
});

test("a stranger's early Start tells nobody, and the real start still does", async () => {
  const cal = await newRider(server);
  const ride = await newRide(ada, { startsAt: inDays(3) });
  await joinRide(cal, ride);
  await press(ben, ride, 'start');
  await press(ada, ride, 'start');
  expect(await textsPushedTo(server, cal, 'crewStarting')).toEqual([
    'Ada has started riding.',
  ]);
});

test("a stranger's early Start does not stop the organizer cancelling", async () => {
  const ride = await press(
    ben,
    await newRide(ada, { startsAt: inDays(3) }),
    'start'
  );
  expect(await stateAfter(ada, ride, 'cancel')).toBe('cancelled');
});

test('a guest who finishes just after the start time leaves the ride planned', async () => {
  const ride = await newRide(ada, { startsAt: minutesAgo(1) });
  expect((await startAndFinish(ben, ride)).state).toBe('planned');
});

test('a Finish dated at the start does not end a ride that is days away', async () => {
  const ride = await newRide(ada, { startsAt: inDays(3), leaderId: null });
  expect((await startAndFinish(ben, ride, ride.startsAt)).state).toBe(
    'planned'
  );
});

test('a backdated Start wins no place on a ride that is over', async () => {
  const ride = await startAndFinish(
    ada,
    await newRide(ada, { startsAt: inDays(-20) })
  );
  const seen = await press(ben, ride, 'start', new Date('2001-01-01'));
  expect(seen).toMatchObject({ state: 'finished', myRsvp: null });
  await ben.api.post(`/rides/${ride.id}/channel`).expect(404);
});

test('a ride that someone rode is finished six hours after its start', async () => {
  const ride = await startAndFinish(ben, await newRide(ada));
  await server.context.db
    .updateTable('rides')
    .set({ startsAt: minutesAgo(361) })
    .where('id', '=', ride.id)
    .execute();
  await finishOverdueRides(server.context);
  expect((await rideSeenBy(ada, ride)).state).toBe('finished');
});
