import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { newRider } from '../../../../../dev/testing/riders';
import { rideUnderway } from '../../../../../dev/testing/rides';
import { block } from '../../../../../dev/testing/safety';
import { connect } from '../../../../../dev/testing/sockets';
import { startTestServer } from '../../../../../dev/testing/servers/testServer';

const server = await startTestServer();

let organizer, maker, other, path;
beforeEach(async () => {
  [organizer, maker, other] = await Promise.all(
    [1, 2, 3].map(() => newRider(server))
  );
  path = `/rides/${(await rideUnderway(organizer, maker, other)).id}`;
});

const drop = (rider, id = randomUUID()) =>
  rider.api
    .post(`${path}/regroup-points`)
    .send({ id, lat: 50, lng: 8, note: 'Top of the hill' });
const pointsSeenBy = async rider =>
  (await rider.api.get(path)).body.regroupPoints;

test('a new point reaches the others on the socket', async () => {
  const socket = await connect(server, other);
  const { body: point } = await drop(maker).expect(201);
  expect((await socket.waitFor('regroup')).points).toEqual([point]);
});

test('dropping the same point twice makes one', async () => {
  const { body: point } = await drop(maker);
  await drop(maker, point.id).expect(201);
  expect(await pointsSeenBy(other)).toEqual([point]);
});

test('the organizer can remove a point, and another rider cannot', async () => {
  const { body: point } = await drop(maker);
  await other.api.delete(`${path}/regroup-points/${point.id}`).expect(403);
  await organizer.api.delete(`${path}/regroup-points/${point.id}`).expect(204);
  expect(await pointsSeenBy(maker)).toEqual([]);
});

test('someone who is not going neither drops nor sees points', async () => {
  const onlooker = await newRider(server);
  await drop(maker);
  await drop(onlooker).expect(403);
  expect(await pointsSeenBy(onlooker)).toEqual([]);
});

test("a block hides a rider's points", async () => {
  await block(maker, other);
  const socket = await connect(server, other);
  await drop(maker);
  expect((await socket.waitFor('regroup')).points).toEqual([]);
  expect(await pointsSeenBy(other)).toEqual([]);
});

test('a rider has ten points on a ride, and leaves room for the others', async () => {
  for (let count = 0; count < 10; count++) await drop(maker).expect(201);
  await drop(maker).expect(409);
  await drop(other).expect(201);
});

test("a removed rider's points go with them", async () => {
  await drop(maker);
  const socket = await connect(server, other);
  await organizer.api.delete(`${path}/attendees/${maker.id}`).expect(204);
  expect((await socket.waitFor('regroup')).points).toEqual([]);
});
