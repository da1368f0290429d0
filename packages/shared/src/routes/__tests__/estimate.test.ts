import { expect, test } from 'vitest';
import { averageKmh, estimateSeconds } from '../estimate';

const route = { distanceM: 80_000, gainM: 900 };

test('80 km with 900 m of climb takes 5 h 30', () => {
  expect(estimateSeconds(route) / 60).toBe(330);
});

test('a pace band counts at its midpoint', () => {
  const seconds = estimateSeconds(
    route,
    averageKmh({ minKmh: 24, maxKmh: 28 })
  );
  expect(Math.round(seconds / 60)).toBe(275);
});
