import { beforeEach, expect, test } from 'vitest';
import { newRider } from '../../../dev/testing/riders';
import {
  changeRide,
  inDays,
  joinRide,
  newRide,
  press,
  rideSeenBy,
} from '../../../dev/testing/rides';
import { block } from '../../../dev/testing/safety';
import { connect } from '../../../dev/testing/sockets';
import { startTestServer } from '../../../dev/testing/servers/testServer';

const server = await startTestServer();

let leader, rider, ride, watching;
beforeEach(async () => {
  leader = await newRider(server);
  rider = await newRider(server);
  ride = await newRide(leader);
  await joinRide(rider, ride);
  watching = await connect(server, leader);
});

const send = (signal, { at, from = rider } = {}) =>
  from.api.put(`/rides/${ride.id}/signal`).send({ signal, at });

async function signalSeenBy(viewer) {
  const { attendees } = await rideSeenBy(viewer, ride);
  return attendees.find(({ userId }) => userId === rider.id).signal;
}

test('a signal comes to the others in frames, until it is taken back', async () => {
  await press(rider, ride, 'start');
  await send('mechanical').expect(200);
  await watching.waitForRider(rider, view => view.signal === 'mechanical');
  await send(null).expect(200);
  const view = await watching.waitForRider(rider, ({ signal }) => !signal);
  expect(view).not.toHaveProperty('signal');
});

test('those who set off learn of a rider who was late before Start', async () => {
  await send('late').expect(200);
  await press(leader, ride, 'start');
  const socket = await connect(server, leader);
  expect((await socket.waitForRider(rider)).signal).toBe('late');
});

test('a leader who is still waiting is told who is late', async () => {
  await send('late').expect(200);
  const { payload } = await watching.waitFor(
    'notification',
    frame => frame.payload.kind === 'runningLate'
  );
  expect(payload.body).toMatch(/is running late/);
  expect(await signalSeenBy(leader)).toBe('late');
});

test('a press that is older than the last is ignored', async () => {
  await send('wait').expect(200);
  await send('mechanical', { at: new Date(Date.now() - 60_000) }).expect(200);
  expect(await signalSeenBy(rider)).toBe('wait');
});

test('a press dated in the future does not outrank the next one', async () => {
  await send('wait', { at: inDays(1) }).expect(200);
  await send(null).expect(200);
  expect(await signalSeenBy(rider)).toBeNull();
});

test('Finish ends a signal, also one that arrives after it', async () => {
  await press(rider, ride, 'start');
  await send('goingHome').expect(200);
  await press(rider, ride, 'finish');
  await send('mechanical').expect(200);
  expect(await signalSeenBy(rider)).toBeNull();
});

test('nobody is late for a ride that has been moved', async () => {
  await send('late').expect(200);
  await changeRide(leader, ride, { startsAt: inDays(1) });
  expect(await signalSeenBy(leader)).toBeNull();
});

test('someone who is not going can neither signal nor see a signal', async () => {
  const stranger = await newRider(server);
  await send('late').expect(200);
  await send('wait', { from: stranger }).expect(403);
  expect(await signalSeenBy(stranger)).toBeNull();
});

test('a block hides a signal', async () => {
  const other = await newRider(server);
  await joinRide(other, ride);
  await block(rider, other);
  await send('late').expect(200);
  const { body } = await other.api.get(`/rides/${ride.id}/live`);
  expect(body.riders).toEqual([]);
});

test('an unknown signal is refused', async () => {
  await send('hungry').expect(400);
});
