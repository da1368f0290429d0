import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addToTotals,
  cleanSamples,
  NEW_RUNNING_TOTALS,
  totalsSoFar,
  trackFigures,
  trackTotals,
  type Sample,
} from '..';
import { moveBy } from '../../geometry';
import {
  gpsNoise,
  JITTER_FOR_20_MINUTES,
  LATER,
  LINE,
  p,
  points,
  range,
} from './line';

const AFTER_THE_STOP = range(13, 24).map(index =>
  p(index, { t: p(index + 60).t })
);

function record(samples: Sample[]) {
  return samples.reduce(
    (running, sample) => addToTotals(running, sample, LATER),
    NEW_RUNNING_TOTALS
  );
}

test('a minute at 24 km/h is 400 m', () => {
  expect(trackTotals(LINE)).toEqual({
    distanceM: 400,
    movingSeconds: 60,
    elapsedSeconds: 60,
    gainM: null,
  });
});

test('an empty track has totals of nothing', () => {
  expect(Object.values(trackTotals([]))).toEqual([0, 0, 0, null]);
});

test('jitter on the spot is no distance and no moving time', () => {
  expect(trackTotals(JITTER_FOR_20_MINUTES)).toMatchObject({
    distanceM: 0,
    movingSeconds: 0,
  });
});

test('a long stop in heavy noise adds no more than a short one', () => {
  const stop = points(0, 720, { lat: 50 }).map(gpsNoise(1));
  const addedM =
    trackTotals(stop).distanceM - trackTotals(stop.slice(0, 12)).distanceM;
  expect(addedM).toBeLessThan(50);
});

test('a stop is left out of the moving time', () => {
  const stop = points(13, 72, { lat: p(12).lat });
  expect(trackTotals([...LINE, ...stop, ...AFTER_THE_STOP])).toMatchObject({
    distanceM: 801,
    movingSeconds: 120,
    elapsedSeconds: 420,
  });
});

test('a stop during which no fixes came is left out too', () => {
  expect(trackTotals([...LINE, ...AFTER_THE_STOP])).toMatchObject({
    distanceM: 801,
    movingSeconds: 120,
  });
});

test('pushing the bike at 4 km/h counts in full', () => {
  const walk = range(0, 72).map(index => p(index, { lat: p(index / 6).lat }));
  expect(trackTotals(walk)).toMatchObject({
    distanceM: 400,
    movingSeconds: 360,
  });
});

test('hairpins climbed at walking pace are not cut short', () => {
  const bends = range(0, 100).map(index => {
    const angle = index / 5;
    const offset = {
      eastM: 35 * Math.cos(angle),
      northM: 35 * Math.sin(angle),
    };
    return p(index, moveBy(p(0), offset));
  });
  expect(trackTotals(bends).distanceM).toBeGreaterThan(0.99 * 700);
});

test('nothing is counted across a pause', () => {
  const samples = [
    ...points(0, 12, { ele: 0 }),
    ...points(30, 42, { segment: 1, ele: 90 }),
  ];
  expect(trackTotals(samples)).toMatchObject({
    distanceM: 801,
    movingSeconds: 120,
    gainM: 0,
  });
});

test("terrain heights outrank the phone's", () => {
  const terrain = range(0, 12).map(index => 100 + 2 * index);
  expect(trackTotals(points(0, 12, { ele: 7 }), terrain).gainM).toBe(24);
});

test("a steady rise in the phone's heights counts whole", () => {
  const samples = range(0, 12).map(index => p(index, { ele: 2 * index }));
  expect(trackTotals(samples).gainM).toBe(24);
});

test("a wobble in the phone's heights is smoothed away", () => {
  const samples = range(0, 60).map(index =>
    p(index, { ele: index % 2 ? 107 : 100 })
  );
  expect(trackTotals(samples).gainM).toBe(0);
});

test('riding off the edge of the terrain is no climb', () => {
  const terrain = range(0, 12).map(index => (index < 6 ? 100 : null));
  expect(trackTotals(points(0, 12, { ele: 147 }), terrain).gainM).toBe(0);
});

test('the profile goes by distance, so a stop takes up none of it', () => {
  const samples = [
    ...LINE,
    ...points(13, 72, { lat: p(12).lat }),
    ...AFTER_THE_STOP,
  ];
  const terrain = samples.map(({ lat }) => (lat - 50) / 0.0003);
  const { profile } = trackFigures(samples, terrain);
  expect([0, 51, 151].map(index => profile[index])).toEqual([0, 6, 18]);
});

test('average power counts freewheeling, and not standing still', () => {
  const samples = [
    ...points(0, 9, { powerW: 200 }),
    ...points(10, 12, { powerW: 0 }),
    ...points(13, 72, { lat: p(12).lat, powerW: 0 }),
  ];
  expect(trackFigures(samples).averagePowerW).toBe(150);
});

test('with no heights and no power meter, both are unknown', () => {
  expect(trackFigures(LINE)).toMatchObject({
    gainM: null,
    profile: [],
    averagePowerW: null,
  });
});

test('the running totals are no bigger in the tenth hour than in the first', () => {
  const sizeAfter = (count: number) =>
    JSON.stringify(record(points(0, count))).length;
  expect(sizeAfter(7200)).toBeLessThan(1.5 * sizeAfter(60));
});

test('the running totals agree with those of the whole track', () => {
  const flaw = fc.constantFrom(
    {},
    {},
    {},
    { lat: 0 },
    { lng: 8.007 },
    { accuracyM: 80 },
    { lat: 50 }
  );
  fc.assert(
    fc.property(fc.array(flaw, { maxLength: 60, size: 'max' }), flaws => {
      const samples = flaws.map((changes, index) => p(index, changes));
      expect(trackTotals(cleanSamples(samples, LATER))).toMatchObject(
        totalsSoFar(record(samples))
      );
    }),
    { seed: 1 }
  );
});
