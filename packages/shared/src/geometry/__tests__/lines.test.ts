import { expect, test } from 'vitest';
import { metresBetween, moveBy, pointBetween } from '../distance';
import {
  countPoints,
  distancesAlong,
  encodeLine,
  pointAlong,
  simplifyLine,
} from '../lines';

const start = { lat: 50, lng: 8 };
const north = (northM: number) => moveBy(start, { eastM: 0, northM });
const line = [start, north(100), north(300)];

test('a place along a line lies between its points', () => {
  const place = pointAlong(line, distancesAlong(line), 250);
  expect(metresBetween(start, place)).toBeCloseTo(250);
});

test('a place past the end is the end', () => {
  expect(pointAlong(line, distancesAlong(line), 900)).toEqual(north(300));
});

test('a straight line simplifies to its two ends', () => {
  expect(simplifyLine(line, 1)).toEqual([start, north(300)]);
});

test('a long zigzag keeps every corner', () => {
  const zigzag = Array.from({ length: 20_000 }, (_, index) =>
    moveBy(start, { eastM: index / 10_000, northM: 9 * (index % 2) })
  );
  expect(simplifyLine(zigzag, 0)).toHaveLength(zigzag.length);
});

test('the points of an encoded line are counted', () => {
  expect(countPoints(encodeLine([start, ...line]))).toBe(4);
});

test('the way between two points crosses the date line', () => {
  const point = pointBetween(
    { lat: 0, lng: 179.9 },
    { lat: 0, lng: -179.9 },
    0.75
  );
  expect(point.lng).toBeCloseTo(-179.95);
});
