import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addToTotals,
  applyEdits,
  cleanSamples,
  isCarriedNow,
  NEW_RUNNING_TOTALS,
  riddenSamples,
  totalsSoFar,
  trackLines,
  trackTotals,
  UNEDITED,
  type Sample,
  type TrackEdits,
} from '..';
import { travel, type Leg } from '../../../dev/travel';
import { gpsNoise, p, range } from './line';

// A minute by bike is 400 m.
const bike = (minutes: number): Leg => ({ kmh: 24, minutes });
const stop = (minutes: number): Leg => ({ kmh: 0, minutes });
const town = (minutes: number): Leg => ({ kmh: 30, minutes });
const car = (minutes: number): Leg => ({ kmh: 90, minutes });
const FERRY: Leg = { kmh: 20, minutes: 30, fixes: 'none' };
const DRIVE_HOME = travel([bike(25), stop(5), car(20)]);

function edited(samples: Sample[], edits: Partial<TrackEdits> = {}) {
  return applyEdits(cleanSamples(samples, Date.now()), {
    ...UNEDITED,
    ...edits,
  });
}

const riddenM = (samples: Sample[], edits?: Partial<TrackEdits>) =>
  trackTotals(riddenSamples(edited(samples, edits))).distanceM;

const record = (samples: Sample[]) =>
  samples.reduce(
    (running, sample) => addToTotals(running, sample, Date.now()),
    NEW_RUNNING_TOTALS
  );

describe.each<[string, Leg[], number, number?]>([
  ['a ride and the drive home', [bike(25), stop(5), car(20)], 10_000],
  ['a ferry with no pause', [bike(1), FERRY, bike(1)], 800],
  [
    'a ferry with a frozen fix',
    [bike(1), { ...FERRY, fixes: 'frozen' }, bike(1)],
    800,
  ],
  [
    'a tunnel with no fixes',
    [bike(1), { ...bike(5), fixes: 'none' }, bike(1)],
    2800,
  ],
  [
    'a tunnel with a frozen fix',
    [bike(1), { ...bike(5), fixes: 'frozen' }, bike(1)],
    2800,
  ],
  [
    '70 km/h down 7%',
    [bike(1), { kmh: 70, minutes: 4, gradient: -7 }],
    5067,
    900,
  ],
  [
    '70 km/h down 2%',
    [bike(1), { kmh: 70, minutes: 4, gradient: -2 }],
    400,
    900,
  ],
  ['70 km/h with no heights', [bike(1), { kmh: 70, minutes: 4 }], 5067],
  ['three minutes by car', [bike(1), car(3), bike(1)], 800],
  ['less than three minutes by car', [bike(1), car(2.75), bike(1)], 4925],
  [
    'a drive with a town and a stop at each end',
    [bike(5), stop(1), town(9), car(5), town(9), stop(1), bike(5)],
    4000,
  ],
  [
    'a drive whose stops are over ten minutes away',
    [stop(2), bike(11), car(5), bike(11), stop(2)],
    8800,
  ],
  [
    'a drive after half a minute at the lights',
    [bike(5), stop(0.5), bike(2), car(5)],
    2800,
  ],
  [
    'a drive that slows for a roundabout',
    [bike(1), car(2), town(0.25), car(2)],
    400,
  ],
])('%s', (_, legs, metres, ele) => {
  const samples = travel(legs, { ele });

  test(`is ${metres} m of riding`, () => {
    expect(riddenM(samples)).toBe(metres);
  });

  test('is the same while it is recorded', () => {
    expect(totalsSoFar(record(samples)).distanceM).toBeCloseTo(metres, -0.5);
  });
});

test('a train too fast for good fixes is left out from station to station', () => {
  const express = [car(1), { kmh: 250, minutes: 6 }, car(1)];
  const legs = [bike(5), stop(3), ...express, stop(3), bike(5)];
  expect(riddenM(travel(legs))).toBe(4000);
});

test('a drive is left out to its end when the rider parks and finishes at once', () => {
  expect(riddenM(travel([bike(5), car(5), town(3), stop(0.5)]))).toBe(2000);
});

test('a drive is left out to its end when Finish is pressed at town speed', () => {
  const legs = [bike(5), car(5), { kmh: 45, minutes: 2 }];
  expect(riddenM(travel(legs))).toBe(2000);
});

test('a noisy fix every second does not make a bike a car', () => {
  const samples = range(0, 1800)
    .map(second => p(second / 5, { ele: 100 }))
    .map(gpsNoise(1));
  expect(edited(samples).carried).toEqual([]);
});

test('the track says what was left out', () => {
  expect(edited(DRIVE_HOME).carried).toEqual([
    {
      kind: 'vehicle',
      fromT: DRIVE_HOME[360]!.t,
      toT: DRIVE_HOME[600]!.t,
      distanceM: 30_000,
    },
  ]);
});

test('the rider can count it after all', () => {
  expect(riddenM(DRIVE_HOME, { countsCarried: true })).toBe(40_000);
});

test('no line crosses what was left out', () => {
  const track = edited(travel([bike(1), FERRY, bike(1)]));
  expect(trackLines(riddenSamples(track))).toHaveLength(2);
});

test('the door at which a drive began and ended is no part of the ride', () => {
  const legs = [
    stop(5),
    car(10),
    stop(2),
    bike(20),
    stop(2),
    car(10),
    stop(30),
  ];
  expect(trackLines(riddenSamples(edited(travel(legs))))).toHaveLength(1);
});

test('a trim keeps what lies between its ends', () => {
  const trim = { fromT: DRIVE_HOME[12]!.t, toT: DRIVE_HOME[72]!.t };
  expect(edited(DRIVE_HOME, trim)).toMatchObject({
    samples: DRIVE_HOME.slice(12, 73),
    carried: [],
  });
});

test('a trim that ends a minute into a drive counts none of it', () => {
  expect(riddenM(DRIVE_HOME, { toT: DRIVE_HOME[372]!.t })).toBe(10_000);
});

test.each<[string, Leg[], boolean]>([
  ['two minutes into a drive', [car(2)], false],
  ['three minutes into a drive', [car(3)], true],
  ['in the town at its end', [car(5), town(5)], true],
  ['parked at home', [car(5), stop(60)], true],
  ['riding off from the station', [car(5), stop(2), bike(0.5)], false],
  ['having ridden on for eleven minutes', [car(5), bike(11)], false],
  ['having left a ferry', [FERRY, bike(0.5)], false],
])('whether a rider is being carried, %s', (_, legs, isCarried) => {
  expect(isCarriedNow(record(travel([bike(1), ...legs])))).toBe(isCarried);
});

test('every metre is either ridden or left out', () => {
  const leg = fc.constantFrom(
    bike(2),
    bike(12),
    stop(2),
    car(1),
    car(4),
    FERRY
  );
  fc.assert(
    fc.property(fc.array(leg, { maxLength: 8 }), legs => {
      const samples = travel(legs);
      const accountedM = edited(samples).carried.reduce(
        (sum, { distanceM }) => sum + distanceM,
        riddenM(samples)
      );
      expect(accountedM).toBeCloseTo(trackTotals(samples).distanceM, -1);
    }),
    { seed: 1 }
  );
});
