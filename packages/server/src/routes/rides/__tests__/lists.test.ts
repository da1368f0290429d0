import { randomUUID } from 'node:crypto';
import { moveBy } from '@softpedal/shared';
import { expect, test } from 'vitest';
import { newGroup } from '../../../../dev/testing/groups';
import { newRider } from '../../../../dev/testing/riders';
import {
  declineRide,
  inDays,
  newRide,
  press,
  rideUnderway,
} from '../../../../dev/testing/rides';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();

const page = async (rider, query) =>
  (await rider.api.get('/rides').query(query).expect(200)).body;
const listedIds = async (rider, query = {}) =>
  (await page(rider, query)).items.map(ride => ride.id);

function rideEastOf(organizer, origin, km, fields = {}) {
  const { lat, lng } = moveBy(origin, { eastM: km * 1000, northM: 0 });
  return newRide(organizer, { meetLat: lat, meetLng: lng, ...fields });
}

test('a new account has no rides', async () => {
  expect(await page(await newRider(server), {})).toEqual({
    items: [],
    nextCursor: null,
  });
});

test('nearby lists public rides within 50 km, by date', async () => {
  const [organizer, seeker] = [await newRider(server), await newRider(server)];
  const here = { lat: -17, lng: 179.9 };
  const later = await rideEastOf(organizer, here, 1, { startsAt: inDays(2) });
  const sooner = await rideEastOf(organizer, here, 49);
  await rideEastOf(organizer, here, 51);
  expect(await listedIds(seeker, { scope: 'nearby', ...here })).toEqual([
    sooner.id,
    later.id,
  ]);
});

test('nearby leaves out private, solo and cancelled rides', async () => {
  const [organizer, seeker] = [await newRider(server), await newRider(server)];
  const here = { lat: 10, lng: 10 };
  await rideEastOf(organizer, here, 1, { visibility: 'private' });
  await rideEastOf(organizer, here, 1, { solo: true });
  await press(organizer, await rideEastOf(organizer, here, 1), 'cancel');
  expect(await listedIds(seeker, { scope: 'nearby', ...here })).toEqual([]);
});

test("a group's rides are listed for its members alone", async () => {
  const [admin, member] = [await newRider(server), await newRider(server)];
  const { id: groupId } = await newGroup(admin, [member]);
  const ride = await newRide(admin, { visibility: 'group', groupId });
  const query = { scope: 'group', groupId };
  expect(await listedIds(member, query)).toEqual([ride.id]);
  expect(await listedIds(await newRider(server), query)).toEqual([]);
});

test("a cancelled ride stays in its group's list until its day", async () => {
  const [admin, member] = [await newRider(server), await newRider(server)];
  const { id: groupId } = await newGroup(admin, [member]);
  const ride = await newRide(admin, { visibility: 'group', groupId });
  await press(admin, ride, 'cancel');
  expect(await listedIds(member, { scope: 'group', groupId })).toEqual([
    ride.id,
  ]);
});

test('an event is not listed as a cancelled pace group that I had declined', async () => {
  const [admin, member] = [await newRider(server), await newRider(server)];
  const { id: groupId } = await newGroup(admin, [member]);
  const other = { id: randomUUID() };
  const ride = await newRide(admin, { groupId, otherGroups: [other] });
  await declineRide(member, ride);
  await press(admin, ride, 'cancel');
  expect(await listedIds(member, { scope: 'group', groupId })).toEqual([
    other.id,
  ]);
});

test('a finished ride moves from upcoming to past', async () => {
  const rider = await newRider(server);
  const ride = await rideUnderway(rider);
  await press(rider, ride, 'finish');
  expect(await listedIds(rider)).toEqual([]);
  expect(await listedIds(rider, { when: 'past' })).toEqual([ride.id]);
});

test('pages hold each ride once, even with equal start times', async () => {
  const rider = await newRider(server);
  const startsAt = inDays(3);
  for (let count = 0; count < 35; count++) await newRide(rider, { startsAt });
  const first = await page(rider, {});
  const second = await page(rider, { cursor: first.nextCursor });
  const ids = [...first.items, ...second.items].map(ride => ride.id);
  expect([ids.length, new Set(ids).size]).toEqual([35, 35]);
});
