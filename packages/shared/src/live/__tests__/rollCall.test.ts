import { expect, test } from 'vitest';
import { dashboardOn, LOOP, OUT_AND_BACK, STRAIGHT } from './roads';

test('riders within 75 m are here', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.hear({ ana: 2070, ben: 1930, cy: 1920, dee: 2080 });
  expect(phone.view(2000).rollCalls[0]).toMatchObject({
    total: 4,
    here: ['ana', 'ben'],
    due: [{ userId: 'cy' }],
    passed: ['dee'],
  });
});

test('a rider 1.2 km out along the route at 18 km/h is due in 4 minutes', () => {
  const phone = dashboardOn(LOOP);
  phone.ride(60, { tom: [2100, 2400] });
  expect(phone.view(3600).rollCalls[0]!.lastDueSeconds).toBe(240);
});

test('with no route the straight distance gives the time', () => {
  const phone = dashboardOn(STRAIGHT, { hasRoute: false });
  phone.hear({ tom: 800 }, { speedKmh: 18 });
  expect(phone.view(2000).rollCalls[0]!.lastDueSeconds).toBe(240);
});

test('a red light does not change when a rider is due', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.ride(160, { tom: [0, 800] });
  phone.ride(40, { tom: [800, 800] });
  expect(phone.view(2000).rollCalls[0]!.lastDueSeconds).toBe(240);
});

test('a silent rider is unknown, even when last seen at the point', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.hear({ tom: 2000 }, { ageMs: 60_000 });
  expect(phone.view(2000).rollCalls[0]).toMatchObject({
    here: [],
    unknown: ['tom'],
  });
});

test('a rider who has stopped elsewhere has no due time', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.hear({ tom: 800 }, { status: 'stopped' });
  expect(phone.view(2000).rollCalls[0]).toMatchObject({
    unknown: ['tom'],
    lastDueSeconds: null,
  });
});

test("a point that the route passes twice is at the group's next pass", () => {
  const phone = dashboardOn(OUT_AND_BACK);
  phone.ride(30, { tom: [8800, 9000] });
  expect(phone.view(12_000).rollCalls[0]!.alongM).toBeCloseTo(12_000, -1);
});
