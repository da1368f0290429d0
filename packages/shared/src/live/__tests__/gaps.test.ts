import { expect, test } from 'vitest';
import {
  dashboardOn,
  LOOP,
  OUT_AND_BACK,
  roadThrough,
  STRAIGHT,
} from './roads';

test('side by side at km 8 and km 12 of an out-and-back is 4 km apart', () => {
  const phone = dashboardOn(OUT_AND_BACK);
  phone.ride(30, { me: [7800, 8000], ana: [11_800, 12_000] });
  expect(phone.rider('ana').gapM).toBeCloseTo(4000, -1);
});

test('a viewer who is not riding gets gaps from the middle of the group', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.hear({ ana: 1000, ben: 1300, cy: 1400 });
  expect(phone.rider('ana').gapM).toBeCloseTo(-300, -1);
});

test("with no route a gap is the straight distance, signed by the group's way", () => {
  const phone = dashboardOn(LOOP, { hasRoute: false });
  phone.ride(30, { me: [2500, 2700], ana: [3200, 3400], ben: [2200, 2400] });
  expect(phone.rider('ana').gapM).toBeCloseTo(500, -1);
  expect(phone.rider('ben').gapM).toBeCloseTo(-300, -1);
});

test('with no route and no movement there is a distance but no gap', () => {
  const phone = dashboardOn(STRAIGHT, { hasRoute: false });
  phone.hear({ me: 0, ana: 2000 });
  expect(phone.rider('ana')).toMatchObject({
    gapM: null,
    awayM: expect.closeTo(2000, -1),
  });
});

test('with no route a rider stays behind when the road doubles back', () => {
  const hairpin = roadThrough([
    [0, 0],
    [0, 4000],
    [1200, 4000],
    [1200, 0],
  ]);
  const phone = dashboardOn(hairpin, { hasRoute: false });
  phone.ride(900, { me: [500, 8000], ana: [510, 8010], tom: [500, 500] });
  expect(phone.rider('tom').gapM).toBeLessThan(-1000);
});

test('a bad fix moves nobody', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.ride(30, { me: [0, 200], ana: [100, 300] });
  phone.wait(20);
  phone.hear({ ana: 9000 });
  expect(phone.rider('ana').gapM).toBeCloseTo(100, -1);
});
