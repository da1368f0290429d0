import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_PACE_BANDS, paceBandsField } from '../paceBands';

const bandsOf = (...ranges: number[][]) =>
  ranges.map(([minKmh, maxKmh], index) => ({
    name: `Band ${index}`,
    minKmh,
    maxKmh,
  }));
const problemsWith = (bands: unknown) =>
  paceBandsField.safeParse(bands).error?.issues.map(issue => issue.message) ??
  [];

test('bands may touch', () => {
  expect(problemsWith(bandsOf([20, 24], [24, 28]))).toEqual([]);
});

test('bands may not overlap', () => {
  expect(problemsWith(bandsOf([24, 28], [20, 25]))).toEqual(['bandsOverlap']);
});

test("a band's top speed is above its lowest", () => {
  expect(problemsWith(bandsOf([24, 24]))).toEqual(['bandBackwards']);
});

test('two bands cannot share a name', () => {
  const bands = [
    { name: 'Steady', minKmh: 20, maxKmh: 24 },
    { name: ' steady', minKmh: 24, maxKmh: 28 },
  ];
  expect(problemsWith(bands)).toEqual(['bandNameTaken']);
});

test('too many bands are refused before they are compared', () => {
  const bands = bandsOf(...Array(MAX_PACE_BANDS + 1).fill([20, 24]));
  expect(problemsWith(bands)).toEqual(['tooManyBands']);
});

test('bands pass exactly when no speed lies inside two of them', () => {
  const range = fc
    .tuple(fc.nat(30), fc.integer({ min: 1, max: 10 }))
    .map(([from, width]) => [from, from + width]);
  const speeds = Array.from({ length: 40 }, (_, kmh) => kmh + 0.5);
  fc.assert(
    fc.property(fc.array(range, { maxLength: 4 }), ranges => {
      const isUnambiguous = speeds.every(
        kmh =>
          ranges.filter(([from, to]) => from! < kmh && kmh < to!).length < 2
      );
      expect(problemsWith(bandsOf(...ranges)).length === 0).toBe(isUnambiguous);
    }),
    { seed: 1 }
  );
});
