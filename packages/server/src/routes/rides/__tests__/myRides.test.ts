import { encodeLine, PAGE_SIZE } from '@softpedal/shared';
import { expect, test } from 'vitest';
import {
  leaveGroup,
  newGroup,
  riddenRide,
} from '../../../../dev/testing/groups';
import { newRider } from '../../../../dev/testing/riders';
import {
  changeRide,
  declineRide,
  inDays,
  joinRide,
  lineSamples,
  newRide,
  press,
  removeFromRide,
  rideSeenBy,
  ridesListedFor,
  uploadSamples,
  useUpRides,
} from '../../../../dev/testing/rides';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const server = await startTestServer();

async function clubRide() {
  const [admin, member] = [await newRider(server), await newRider(server)];
  const group = await newGroup(admin, [member]);
  return {
    admin,
    member,
    group,
    ride: await newRide(admin, { visibility: 'group', groupId: group.id }),
  };
}

test("my group's ride is for me before I have answered", async () => {
  const { member, ride } = await clubRide();
  expect(await ridesListedFor(member, { scope: 'forMe' })).toMatchObject([
    { id: ride.id },
  ]);
});

test('a ride that I declined is no longer for me', async () => {
  const { member, ride } = await clubRide();
  await declineRide(member, ride);
  expect(await ridesListedFor(member, { scope: 'forMe' })).toEqual([]);
});

test('a past ride says how far I rode', async () => {
  const rider = await newRider(server);
  await riddenRide(rider);
  expect(await ridesListedFor(rider, { when: 'past' })).toMatchObject([
    { myDistanceM: 400 },
  ]);
});

test('a past ride has the shape of my track', async () => {
  const { myTrackLines } = await riddenRide(await newRider(server));
  expect(myTrackLines).toEqual([
    encodeLine([
      { lat: 50, lng: 8 },
      { lat: 50.0036, lng: 8 },
    ]),
  ]);
});

test('a ride does not say how far someone else rode', async () => {
  const ride = await riddenRide(await newRider(server));
  const { api } = await newRider(server);
  const { body } = await api.get(`/rides/${ride.id}`).expect(200);
  expect(body.myDistanceM).toBeNull();
});

test("my group's ride is unanswered until I answer", async () => {
  const { member, ride } = await clubRide();
  expect(await ridesListedFor(member, { scope: 'unanswered' })).toHaveLength(1);
  await joinRide(member, ride);
  expect(await ridesListedFor(member, { scope: 'unanswered' })).toEqual([]);
});

test('a ride stays mine when I organize it and do not ride', async () => {
  const { admin, ride } = await clubRide();
  await declineRide(admin, ride);
  expect(await ridesListedFor(admin, {})).toMatchObject([{ id: ride.id }]);
});

async function riddenClubRide() {
  const club = await clubRide();
  await press(club.member, club.ride, 'start');
  await uploadSamples(club.member, club.ride, lineSamples());
  await press(club.member, club.ride, 'finish');
  return club;
}

test.each([
  ['I leave the group', ({ member, group }) => leaveGroup(member, group)],
  [
    'I am removed',
    ({ admin, member, ride }) => removeFromRide(admin, ride, member),
  ],
  ['I decline', ({ member, ride }) => declineRide(member, ride)],
  ['it is cancelled', ({ admin, ride }) => press(admin, ride, 'cancel')],
  ['it is deleted', ({ admin, ride }) => admin.api.delete(`/rides/${ride.id}`)],
])('my recording of a ride stays under Past after %s', async (_, lose) => {
  const club = await riddenClubRide();
  await lose(club);
  expect(await ridesListedFor(club.member, { when: 'past' })).toMatchObject([
    { id: club.ride.id, myDistanceM: 400 },
  ]);
});

test('a recording shows nothing more of a ride that I have lost', async () => {
  const { admin, member, ride } = await riddenClubRide();
  await removeFromRide(admin, ride, member);
  const { startsAt } = await changeRide(admin, ride, {
    startsAt: inDays(2),
    notes: 'Gate code 12',
  });
  const seen = await rideSeenBy(member, ride);
  expect(seen).toMatchObject({
    trackOnly: true,
    notes: '',
    meetLat: null,
    attendees: [],
  });
  expect(seen.startsAt).not.toBe(startsAt);
});

test('pages of Past hold my recording, then the older rides that I did not record', async () => {
  const rider = await newRider(server);
  await useUpRides(server, rider, PAGE_SIZE);
  const ridden = await riddenRide(rider);
  const pageAt = async (cursor?) =>
    (await rider.api.get('/rides').query({ when: 'past', cursor })).body;
  const first = await pageAt();
  const second = await pageAt(first.nextCursor);
  const ids = [...first.items, ...second.items].map(({ id }) => id);
  expect(ids[0]).toBe(ridden.id);
  expect(ids).toHaveLength(PAGE_SIZE + 1);
  expect(new Set(ids).size).toBe(ids.length);
});

test('a ride that I have tried early is coming, and not past', async () => {
  const { member } = await riddenClubRide();
  expect(await ridesListedFor(member)).toHaveLength(1);
  expect(await ridesListedFor(member, { when: 'past' })).toEqual([]);
});
