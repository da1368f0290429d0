import { expect, test } from 'vitest';
import { endDetour, lacksWayTo, outlookOf, setGoingHome } from '..';
import { metresBetween } from '../../geometry';
import { dashboardOn, place } from '../../live/__tests__/roads';
import { CAFE_LOOP, noWays, riderOn } from './rider';

const ROUTE = { kind: 'route' };

/** She turns off into the loop, and rides on beside its first side. */
function strayed(leftAtM = 1000) {
  const rider = riderOn(CAFE_LOOP, leftAtM - 600);
  rider.rideTo(leftAtM);
  rider.cutTo(200, leftAtM);
  rider.cutTo(200, leftAtM + 600);
  return rider;
}

/** The others ride at 20 km/h. */
function groupAt(alongM: number, hasRoute = true) {
  const phone = dashboardOn(CAFE_LOOP, { hasRoute });
  phone.ride(45, { ana: [alongM - 250, alongM], tom: [alongM - 250, alongM] });
  return phone.group();
}

test('off the route, a way back is wanted unasked', () => {
  const rider = strayed();
  expect(lacksWayTo(rider.guide(), rider.now())).toEqual(ROUTE);
});

test('walking away from the route wants no way back', () => {
  const rider = riderOn(CAFE_LOOP, 1000);
  rider.cutTo(100, 1000, 4);
  expect(lacksWayTo(rider.guide(), rider.now())).toBeNull();
});

test('a way back that was turned down is not planned again', async () => {
  const rider = strayed();
  await rider.takeMeTo(ROUTE);
  rider.change(endDetour);
  rider.cutTo(600, 1600);
  expect(lacksWayTo(rider.guide(), rider.now())).toBeNull();
});

test('a rider who is going home is not led back to the route', async () => {
  const rider = strayed();
  await rider.takeMeTo(ROUTE);
  rider.change(guide => setGoingHome(guide, true));
  expect(rider.guidance()).toEqual({ kind: 'goingHome' });
  expect(lacksWayTo(rider.guide(), rider.now())).toBeNull();
});

test('the way back rejoins ahead', async () => {
  const { rejoinM } = await strayed().takeMeTo(ROUTE);
  expect(rejoinM).toBeGreaterThanOrEqual(1600);
  expect(rejoinM).toBeLessThan(3000);
});

test('the way back does not skip the café', async () => {
  const rider = riderOn(CAFE_LOOP, 6500);
  rider.rideTo(7000);
  rider.cutTo(2700, 1000);
  expect((await rider.takeMeTo(ROUTE)).rejoinM).toBe(7500);
});

test("the way back runs on into the route's own turns", async () => {
  const rider = strayed();
  await rider.takeMeTo(ROUTE);
  expect(rider.guidance().cues[0].step).toBe(CAFE_LOOP.route.steps[1]);
});

test('the detour ends on the route', async () => {
  const rider = strayed();
  const { rejoinM } = await rider.takeMeTo(ROUTE);
  rider.cutTo(0, rejoinM!);
  expect(rider.guide().detour).toBeNull();
});

test('with no signal the rider gets a direction and a distance', async () => {
  const rider = strayed();
  await rider.takeMeTo(ROUTE, { findWays: noWays });
  expect(rider.guidance()).toMatchObject({
    kind: 'pointer',
    direction: 'left',
    distanceM: expect.closeTo(200, -1),
  });
});

test('a way that starts behind the rider says to turn round', async () => {
  const rider = strayed();
  await rider.takeMeTo({ kind: 'finish' });
  expect(rider.guidance()).toEqual({ kind: 'turnRound' });
});

test('each way that is ignored doubles the wait for the next', async () => {
  const rider = strayed();
  const waits = [];
  while (waits.length < 3) {
    await rider.takeMeTo(ROUTE, { findWays: noWays });
    const takenAt = rider.now();
    while (!lacksWayTo(rider.guide(), rider.now())) rider.wait(1);
    waits.push((rider.now() - takenAt) / 1000);
  }
  expect(waits).toEqual([15, 30, 60]);
});

test('the short way to the finish shortens what is left', async () => {
  const rider = riderOn(CAFE_LOOP, 6000);
  await rider.takeMeTo({ kind: 'finish' });
  expect(outlookOf(rider.guide())).toMatchObject({
    remainingM: expect.closeTo(4243, -1),
    stops: [],
  });
});

test("the short way to a loop's finish does not begin the loop again", async () => {
  const rider = riderOn(CAFE_LOOP, 4000);
  await rider.takeMeTo({ kind: 'finish' });
  rider.cutTo(0, 0);
  expect(rider.guidance()).toEqual({ kind: 'arrived' });
});

test('a latecomer meets the group at the first point in reach', async () => {
  const plan = await riderOn().takeMeTo(
    { kind: 'group' },
    { group: groupAt(2000) }
  );
  // Km 5.5 is 3.9 km away, or 9.4 min. The group needs 10.5.
  expect(plan.rejoinM).toBeCloseTo(5500, -1);
  expect(plan.leadSeconds).toBeCloseTo(68, -1);
});

test('a latecomer who cannot catch the group is offered the café', async () => {
  const plan = await riderOn().takeMeTo(
    { kind: 'group' },
    { group: groupAt(6000) }
  );
  expect(plan.destination).toMatchObject({ kind: 'stop', name: 'The Mill' });
});

test('with no signal, a latecomer is pointed at the group', async () => {
  const plan = await riderOn().takeMeTo(
    { kind: 'group' },
    { group: groupAt(2000), findWays: noWays }
  );
  expect(plan).toMatchObject({ destination: { kind: 'group' }, way: null });
});

test('with no route, the way leads to where the group is', async () => {
  const plan = await riderOn().takeMeTo(
    { kind: 'group' },
    { group: groupAt(2000, false) }
  );
  expect(metresBetween(plan.target, place(0, 2000))).toBeLessThan(5);
});

test('there is no way to a rider whose position is not known', async () => {
  expect(await riderOn().takeMeTo({ kind: 'rider', userId: 'tom' })).toBeNull();
});
