import { randomUUID } from 'node:crypto';
import { DAY_MS, encodeLine } from '@softpedal/shared';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { newChatClub } from '../../../../dev/testing/chat';
import { leaveGroup } from '../../../../dev/testing/groups';
import { textsPushedTo } from '../../../../dev/testing/notices';
import { signIn } from '../../../../dev/testing/riders';
import {
  changeAttendee,
  changeRide,
  joinRide,
  newRide,
  press,
  ridesListedFor,
  useUpRides,
} from '../../../../dev/testing/rides';
import { savedRoute } from '../../../../dev/testing/routes';
import { startTestServer } from '../../../../dev/testing/servers/testServer';
import { startStandInServer } from '../../../../dev/standInServer';
import { extendAllSeries } from '../../../services/rides/series/dates';

let now = new Date();
const clock = { now: () => now };
const server = await startTestServer({ clock });
const { db, settings } = server.context;
const OTHER_LINE = encodeLine([
  { lat: 51, lng: 9 },
  { lat: 51.2, lng: 9 },
]);

let ana, ben, cat, group;
beforeEach(async () => {
  now = new Date('2027-03-18T12:00:00Z');
  ({ ana, ben, cat, group } = await newChatClub(server));
});
afterEach(() => db.deleteFrom('series').execute());

/** Saturdays at 09:00 in London, from 20 March. */
const saturdays = (fields = {}) =>
  newRide(ana, {
    visibility: 'group',
    groupId: group.id,
    startsAt: '2027-03-20T09:00:00Z',
    timeZone: 'Europe/London',
    repeat: { everyWeeks: 1 },
    ...fields,
  });
const comingRides = (rider = ana) =>
  ridesListedFor(rider, { scope: 'group', groupId: group.id });
const comingStarts = async () =>
  (await comingRides())
    .filter(({ state }) => state !== 'cancelled')
    .map(({ startsAt }) => startsAt.slice(5, 16));
const groupCounts = async () =>
  (await comingRides()).map(({ paceGroups }) => paceGroups.length);

async function skipWeeks(weeks, instances = [server]) {
  now = new Date(now.getTime() + weeks * 7 * DAY_MS);
  await Promise.all(instances.map(({ context }) => extendAllSeries(context)));
  ana = await signIn(server, ana.email);
}

test('four dates keep their local time as the clocks go forward', async () => {
  await saturdays();
  expect(await comingStarts()).toEqual([
    '03-20T09:00',
    '03-27T09:00',
    '04-03T08:00',
    '04-10T08:00',
  ]);
});

test('a fortnightly ride keeps its local time as the clocks go back', async () => {
  await saturdays({
    startsAt: '2027-10-16T08:00:00Z',
    repeat: { everyWeeks: 2 },
  });
  expect(await comingStarts()).toEqual([
    '10-16T08:00',
    '10-30T08:00',
    '11-13T09:00',
    '11-27T09:00',
  ]);
});

test("two instances make each date once after a week's downtime", async () => {
  const { DATABASE_URL, DATA_DIR } = settings;
  const second = await startStandInServer(
    { DATABASE_URL, DATA_DIR, PORT: '0' },
    { clock }
  );
  onTestFinished(() => second.stop());
  await saturdays();
  await skipWeeks(1, [server, second, server, second]);
  expect(await comingStarts()).toEqual([
    '03-27T09:00',
    '04-03T08:00',
    '04-10T08:00',
    '04-17T08:00',
  ]);
  expect(await groupCounts()).toEqual([0, 0, 0, 0]);
});

test('dates missed in a long downtime are not made afterwards', async () => {
  await saturdays();
  await skipWeeks(8);
  expect(await comingRides()).toHaveLength(4);
  expect(await ridesListedFor(ana, { when: 'past' })).toHaveLength(4);
});

test('the group is told once', async () => {
  await saturdays();
  await skipWeeks(0.5);
  expect(await textsPushedTo(server, ben, 'newGroupRide')).toEqual([
    expect.stringContaining('every week'),
  ]);
});

test("a new date has the leaders, and nobody else's answer", async () => {
  await saturdays({ leaderId: ben.id });
  for (const ride of await comingRides()) await joinRide(cat, ride);
  await skipWeeks(1);
  expect((await comingRides()).at(-1)).toMatchObject({
    goingCount: 1,
    leaders: [{ userId: ben.id }],
  });
});

test('a leader who has left the group leads no new date', async () => {
  await saturdays({ leaderId: ben.id });
  await leaveGroup(ben, group);
  await skipWeeks(1);
  expect((await comingRides()).at(-1).needsLeader).toBe(true);
});

test('a role can be given for this and the following dates', async () => {
  const first = await saturdays({ leaderId: null });
  await changeAttendee(ana, first, ben, { role: 'leader', following: true });
  await skipWeeks(1);
  const leaders = (await comingRides()).flatMap(ride => ride.leaders);
  expect(leaders).toMatchObject(Array(4).fill({ userId: ben.id }));
});

test('a change to one date reaches no other', async () => {
  await saturdays();
  await changeRide(ana, (await comingRides())[3], { notes: 'Hills' });
  await skipWeeks(1);
  expect((await comingRides()).map(({ notes }) => notes)).toEqual([
    '',
    '',
    'Hills',
    '',
  ]);
});

test('a new time for this and the following dates holds for new ones too', async () => {
  await saturdays();
  const [, second] = await comingRides();
  await changeRide(ana, second, {
    startsAt: '2027-03-27T10:00:00Z',
    following: true,
  });
  await skipWeeks(1);
  expect(await comingStarts()).toEqual([
    '03-27T10:00',
    '04-03T09:00',
    '04-10T09:00',
    '04-17T09:00',
  ]);
});

test('such a change keeps the answers, and tells a rider once', async () => {
  const first = await saturdays();
  for (const ride of await comingRides()) await joinRide(ben, ride);
  await changeRide(ana, first, {
    startsAt: '2027-03-20T10:00:00Z',
    following: true,
  });
  expect(await ridesListedFor(ben)).toHaveLength(4);
  expect(await textsPushedTo(server, ben, 'rideChanged')).toHaveLength(1);
});

test('a new time given on a moved date leaves the later ones on their weekday', async () => {
  const first = await saturdays();
  await changeRide(ana, first, { startsAt: '2027-03-21T09:00:00Z' });
  await changeRide(ana, first, {
    startsAt: '2027-03-21T10:00:00Z',
    following: true,
  });
  await skipWeeks(1);
  expect(await comingStarts()).toEqual([
    '03-27T10:00',
    '04-03T09:00',
    '04-10T09:00',
    '04-17T09:00',
  ]);
});

test('a new time leaves a later date on the day that it was moved to', async () => {
  const first = await saturdays();
  const [, second] = await comingRides();
  await changeRide(ana, second, { startsAt: '2027-03-26T09:00:00Z' });
  await changeRide(ana, first, {
    startsAt: '2027-03-20T10:00:00Z',
    following: true,
  });
  expect((await comingStarts())[1]).toBe('03-26T10:00');
});

test('a new day for this and the following dates moves them all', async () => {
  await changeRide(ana, await saturdays(), {
    startsAt: '2027-03-21T09:00:00Z',
    following: true,
  });
  expect(await comingStarts()).toEqual([
    '03-21T09:00',
    '03-28T08:00',
    '04-04T08:00',
    '04-11T08:00',
  ]);
});

test('a cancelled date stays cancelled', async () => {
  const first = await saturdays();
  await press(ana, (await comingRides())[1], 'cancel');
  await changeRide(ana, first, {
    startsAt: '2027-03-20T10:00:00Z',
    following: true,
  });
  await skipWeeks(1);
  expect(await comingStarts()).toEqual([
    '04-03T09:00',
    '04-10T09:00',
    '04-17T09:00',
  ]);
});

test('cancelling this and the following dates ends the series', async () => {
  await saturdays();
  const { id } = (await comingRides())[2];
  await ana.api
    .post(`/rides/${id}/cancel`)
    .send({ following: true })
    .expect(200);
  await skipWeeks(1);
  expect(await comingStarts()).toEqual(['03-27T09:00']);
});

test('the leader of one date cannot change the following ones', async () => {
  const first = await saturdays({ leaderId: null });
  await changeAttendee(ben, first, ben, { role: 'leader' });
  await ben.api
    .post(`/rides/${first.id}/cancel`)
    .send({ following: true })
    .expect(403);
});

test('a private series outlives the group whose bands it borrowed', async () => {
  await saturdays({ visibility: 'private' });
  await ana.api.delete(`/groups/${group.id}`).expect(204);
  await skipWeeks(1);
  expect(await ridesListedFor(ana)).toHaveLength(4);
});

test('a lone ride can be made to repeat', async () => {
  await changeRide(ana, await saturdays({ repeat: null }), {
    repeat: { everyWeeks: 1 },
  });
  expect(await comingRides()).toHaveLength(4);
});

test('pace groups stay one event on every date', async () => {
  const { eventId } = await saturdays({ otherGroups: [{ id: randomUUID() }] });
  await saturdays({ eventId });
  await skipWeeks(1);
  expect(await groupCounts()).toEqual([3, 3, 3, 3]);
});

test('a pace group can be added to this and the following dates', async () => {
  await saturdays();
  await ana.api
    .post(`/rides/${(await comingRides())[2].id}/pace-groups`)
    .send({ id: randomUUID(), following: true })
    .expect(201);
  await skipWeeks(1);
  expect(await groupCounts()).toEqual([0, 2, 2, 2]);
});

test('at the free limit a series waits, and says so once', async () => {
  await useUpRides(server, ana, 98);
  await saturdays({ otherGroups: [{ id: randomUUID() }] });
  await extendAllSeries(server.context);
  expect(await groupCounts()).toEqual([2, 2]);
  expect(await textsPushedTo(server, ana, 'seriesWaiting')).toHaveLength(1);
});

test('a series that waits goes on once there is room', async () => {
  await useUpRides(server, ana, 98);
  await saturdays();
  const [old] = await ridesListedFor(ana, { when: 'past' });
  await ana.api.delete(`/rides/${old.id}`).expect(204);
  await extendAllSeries(server.context);
  expect(await comingRides()).toHaveLength(3);
});

test('a route that was made private is on no new date', async () => {
  const route = await savedRoute(ben, { visibility: 'public' });
  await saturdays({ routeId: route.id });
  await ben.api.patch(`/routes/${route.id}`).send({ visibility: 'private' });
  await skipWeeks(1);
  expect((await comingRides()).map(ride => ride.route !== null)).toEqual([
    true,
    true,
    true,
    false,
  ]);
});

test('a new date keeps the line that someone else’s route had', async () => {
  const route = await savedRoute(ben, { visibility: 'public' });
  await saturdays({ routeId: route.id });
  await ben.api.patch(`/routes/${route.id}`).send({ polyline: OTHER_LINE });
  await skipWeeks(1);
  expect((await comingRides()).at(-1).route.distanceM).toBe(route.distanceM);
});

test('that old line is on no new date once the route is private', async () => {
  const route = await savedRoute(ben, { visibility: 'public' });
  await saturdays({ routeId: route.id });
  await ben.api.patch(`/routes/${route.id}`).send({ polyline: OTHER_LINE });
  await ben.api.patch(`/routes/${route.id}`).send({ visibility: 'private' });
  await skipWeeks(1);
  expect((await comingRides()).at(-1).route).toBeNull();
});
