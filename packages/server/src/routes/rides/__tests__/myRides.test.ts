import { expect, test } from 'vitest';
import { newGroup, riddenRide } from '../../../../dev/testing/groups';
import { newRider } from '../../../../dev/testing/riders';
import { newRide } from '../../../../dev/testing/rides';
import { startTestServer } from '../../../../dev/testing/testServer';

const server = await startTestServer();

const listed = async (rider, query) =>
  (await rider.api.get('/rides').query(query).expect(200)).body.items;

async function clubRide() {
  const [admin, member] = [await newRider(server), await newRider(server)];
  const { id: groupId } = await newGroup(admin, [member]);
  return {
    member,
    ride: await newRide(admin, { visibility: 'group', groupId }),
  };
}

test("my group's ride is for me before I have answered", async () => {
  const { member, ride } = await clubRide();
  expect(await listed(member, { scope: 'forMe' })).toMatchObject([
    { id: ride.id },
  ]);
});

test('a ride that I declined is no longer for me', async () => {
  const { member, ride } = await clubRide();
  await member.api.put(`/rides/${ride.id}/rsvp`).send({ rsvp: 'declined' });
  expect(await listed(member, { scope: 'forMe' })).toEqual([]);
});

test('a past ride says how far I rode', async () => {
  const rider = await newRider(server);
  await riddenRide(rider);
  expect(await listed(rider, { when: 'past' })).toMatchObject([
    { myDistanceM: 400 },
  ]);
});

test('a ride does not say how far someone else rode', async () => {
  const ride = await riddenRide(await newRider(server));
  const { api } = await newRider(server);
  const { body } = await api.get(`/rides/${ride.id}`).expect(200);
  expect(body.myDistanceM).toBeNull();
});
