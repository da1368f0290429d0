import type { Group, GroupGoal } from '@softpedal/shared';
import { beforeEach, expect, test } from 'vitest';
import {
  joinGroup,
  newGroup,
  removeMember,
  riddenRide,
} from '../../../../dev/testing/groups';
import { newRider, type TestRider } from '../../../../dev/testing/riders';
import { lineSamples } from '../../../../dev/testing/rides';
import { addZone, block } from '../../../../dev/testing/safety';
import { connect } from '../../../../dev/testing/sockets';
import { startTestServer } from '../../../../dev/testing/servers/testServer';

const WEDNESDAY = new Date('2027-01-13T00:00:00Z');
const LAST_WEEK = '2027-01-05T00:00:00Z';
const server = await startTestServer({ clock: { now: () => WEDNESDAY } });
let ana: TestRider;
let ben: TestRider;
let group: Group;

beforeEach(async () => {
  [ana, ben] = await Promise.all([newRider(server), newRider(server)]);
  group = await newGroup(ana, [ben], {
    timeZone: 'Pacific/Auckland',
    weeklyGoalKm: 300,
  });
});

const ride = (rider: TestRider, km: number, from = '2027-01-12T00:00:00Z') =>
  riddenRide(rider, lineSamples(30 * km + 1, Date.parse(from)));
const goal = async (at?: string): Promise<GroupGoal> =>
  (await ana.api.get(`/groups/${group.id}/goal`).query({ at }).expect(200))
    .body;

test("each rider's kilometres add up towards the target", async () => {
  await ride(ana, 2.2);
  await ride(ben, 1.4);
  await ride(ben, 1.4, '2027-01-11T00:00:00Z');
  expect(await goal()).toMatchObject({
    goalKm: 300,
    totalKm: 5,
    myKm: 2.2,
    contributions: {
      items: [
        { rider: { id: ben.id }, km: 2.8 },
        { rider: { id: ana.id }, km: 2.2 },
      ],
    },
  });
});

test('metres are added before they are rounded', async () => {
  await ride(ana, 1.67);
  await ride(ben, 1.67);
  expect((await goal()).totalKm).toBe(3.3);
});

test('a new target leaves last week its own', async () => {
  for (const weeklyGoalKm of [400, 450])
    await ana.api
      .patch(`/groups/${group.id}`)
      .send({ weeklyGoalKm })
      .expect(200);
  expect((await goal(LAST_WEEK)).goalKm).toBe(300);
  expect((await goal()).goalKm).toBe(450);
});

test('a removed member stays in last week, and leaves this one', async () => {
  await server.context.db
    .updateTable('memberships')
    .set({ joinedAt: new Date(LAST_WEEK) })
    .where('userId', '=', ben.id)
    .execute();
  await ride(ben, 3, LAST_WEEK);
  await ride(ben, 2);
  await removeMember(ana, group, ben);
  expect((await goal(LAST_WEEK)).totalKm).toBe(3);
  expect((await goal()).totalKm).toBe(0);
});

test('in Auckland, a ride at 18:00Z on Sunday belongs to the new week', async () => {
  await ride(ben, 1, '2027-01-10T10:00:00Z');
  await ride(ben, 2, '2027-01-10T18:00:00Z');
  expect(await goal()).toMatchObject({
    weekStartsAt: '2027-01-10T11:00:00.000Z',
    totalKm: 2,
  });
});

test('a week in which the clocks change still ends at midnight', async () => {
  expect(await goal('2027-04-01T00:00:00Z')).toMatchObject({
    weekStartsAt: '2027-03-28T11:00:00.000Z',
    weekEndsAt: '2027-04-04T12:00:00.000Z',
  });
});

test('distance inside a zone is not counted', async () => {
  await ride(ben, 3);
  await addZone(ben, { lat: 50, lng: 8 }, 1000);
  expect((await goal()).totalKm).toBeCloseTo(2, 0);
});

test('a ride that is not saved is not counted', async () => {
  const { id } = await ride(ben, 3);
  await server.context.db
    .updateTable('rides')
    .set({ saved: false })
    .where('id', '=', id)
    .execute();
  expect((await goal()).totalKm).toBe(0);
});

test("a newcomer's earlier weeks stay their own", async () => {
  const newcomer = await newRider(server);
  await ride(newcomer, 3, LAST_WEEK);
  await joinGroup(newcomer, group);
  expect((await goal(LAST_WEEK)).totalKm).toBe(0);
});

test('a blocked rider counts for the group, but is not listed', async () => {
  await ride(ben, 3);
  await block(ben, ana);
  expect(await goal()).toMatchObject({
    totalKm: 3,
    contributions: { items: [] },
  });
});

test('a stranger cannot read the goal', async () => {
  const stranger = await newRider(server);
  await stranger.api.get(`/groups/${group.id}/goal`).expect(404);
});

test("a member's app hears that another has ridden", async () => {
  const phone = await connect(server, ana);
  await ride(ben, 1);
  expect(await phone.waitFor('changed')).toMatchObject({
    topics: ['tracks'],
    ids: [group.id],
  });
});
