import { expect, test } from 'vitest';
import { totalClimb } from '../climb';

test('wobbles under 5 m count for nothing', () => {
  expect(totalClimb([100, 104, 100, 104, 100, 104])).toBe(0);
});

test('a long rise in small steps counts whole', () => {
  const heights = Array.from({ length: 201 }, (_, step) => 100 + step / 2);
  expect(totalClimb(heights)).toBe(100);
});

test('a dip under 5 m does not end a rise', () => {
  expect(totalClimb([100, 120, 116, 130])).toBe(30);
});

test('a fall of 5 m ends a rise, and the next starts at the low point', () => {
  expect(totalClimb([100, 120, 115, 110, 130])).toBe(40);
});
