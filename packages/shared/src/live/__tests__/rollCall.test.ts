import { expect, test } from 'vitest';
import { currentRollCall } from '..';
import { dashboardOn, LOOP, OUT_AND_BACK, STRAIGHT } from './roads';

function withPointAt(alongM: number, road = STRAIGHT, hasRoute = true) {
  const phone = dashboardOn(road, { hasRoute });
  phone.dropPoints(alongM);
  return phone;
}

const currentId = phone => currentRollCall(phone.view().rollCalls)?.point.id;

test('riders within 75 m are here', () => {
  const phone = withPointAt(2000);
  phone.hear({ ana: 2070, ben: 1930, cy: 1920, dee: 2080 }, { speedKmh: 18 });
  expect(phone.rollCall()).toMatchObject({
    total: 4,
    here: ['ana', 'ben'],
    due: [{ userId: 'cy' }],
    passed: ['dee'],
  });
});

test('a rider 1.2 km out along the route at 18 km/h is due in 4 minutes', () => {
  const phone = withPointAt(3600, LOOP);
  phone.ride(60, { tom: [2100, 2400] });
  expect(phone.rollCall().lastDueSeconds).toBe(240);
});

test('with no route the straight distance gives the time', () => {
  const phone = withPointAt(2000, STRAIGHT, false);
  phone.ride(60, { tom: [500, 800] });
  expect(phone.rollCall().lastDueSeconds).toBe(240);
});

test('a red light does not change when a rider is due', () => {
  const phone = withPointAt(2000);
  phone.ride(160, { tom: [0, 800] });
  phone.ride(40, { tom: [800, 800] });
  expect(phone.rollCall().lastDueSeconds).toBe(240);
});

test('a silent rider is unknown, even when last seen at the point', () => {
  const phone = withPointAt(2000);
  phone.hear({ tom: 2000 }, { ageMs: 60_000 });
  expect(phone.rollCall()).toMatchObject({ here: [], unknown: ['tom'] });
});

test('a rider who has stopped elsewhere has no due time', () => {
  const phone = withPointAt(2000);
  phone.hear({ tom: 800 }, { status: 'stopped' });
  expect(phone.rollCall()).toMatchObject({
    unknown: ['tom'],
    lastDueSeconds: null,
  });
});

test('a rider standing in the car park is not due', () => {
  const phone = withPointAt(2000);
  phone.ride(30, { tom: [0, 0] });
  expect(phone.rollCall().due).toEqual([]);
});

test('with no route, a rider 600 m past the point is not due', () => {
  const phone = withPointAt(2000, STRAIGHT, false);
  phone.ride(150, { tom: [1600, 2600], ana: [1600, 2000] });
  expect(phone.rollCall()).toMatchObject({ due: [], passed: ['tom'] });
});

test('a rider who goes back along the route is not due', () => {
  const phone = withPointAt(2000);
  phone.ride(60, { tom: [2000, 1600], ana: [2000, 2000] });
  expect(phone.rollCall().unknown).toEqual(['tom']);
});

test.each(['late', 'goingHome'] as const)(
  'nobody waits for a rider who signals %s',
  signal => {
    const phone = withPointAt(2000);
    phone.signal('tom', signal);
    phone.ride(30, { tom: [0, 200], ana: [2000, 2000] });
    expect(phone.rollCall()).toMatchObject({ total: 1, due: [] });
  }
);

test("a point that the route passes twice is at the group's next pass", () => {
  const phone = withPointAt(12_000, OUT_AND_BACK);
  phone.ride(30, { tom: [8800, 9000] });
  expect(phone.rollCall().alongM).toBeCloseTo(12_000, -1);
});

test.each([true, false])(
  "a point at a loop's start stays retired on the way home (route: %s)",
  hasRoute => {
    const phone = withPointAt(0, LOOP, hasRoute);
    phone.ride(1500, { tom: [0, 11_000], ana: [0, 11_000] });
    expect(currentId(phone)).toBeUndefined();
  }
);

test("someone who looks mid-ride is not shown the point at a loop's start", () => {
  const phone = withPointAt(0, LOOP);
  phone.ride(30, { tom: [3000, 3200] });
  expect(currentId(phone)).toBeUndefined();
});

test('a point stays while the last rider is still to reach it', () => {
  const phone = withPointAt(2000);
  phone.ride(100, { ana: [2000, 2600], tom: [1000, 1600] });
  expect(currentId(phone)).toBe('2000');
});

test('a point that all have left gives way to a newer one', () => {
  const phone = withPointAt(0, LOOP);
  phone.ride(100, { tom: [0, 700] });
  phone.dropPoints(0, 3000);
  expect(currentId(phone)).toBe('3000');
});
