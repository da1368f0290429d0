import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  startStillnessWatch,
  stoppedSince,
  takeReminder,
  watchFix,
  type Sample,
} from '..';
import {
  gpsNoise,
  JITTER_FOR_20_MINUTES,
  LINE,
  p,
  points,
  range,
  START,
} from './line';

const LONG_STOP = [...LINE, ...points(13, 240, { lat: p(12).lat })];

/** Each reminder of a 20-minute recording, with the second at which it came. */
function remindersOf(fixes: Sample[]) {
  const reminders: [string, number][] = [];
  let watch = startStillnessWatch(START);
  for (const { t } of points(0, 240)) {
    const fix = fixes.find(each => each.t === t);
    const taken = takeReminder(fix ? watchFix(watch, fix, t) : watch, t);
    watch = taken.watch;
    if (taken.reminder) reminders.push([taken.reminder, (t - START) / 1000]);
  }
  return reminders;
}

function atKmh(kmh: number) {
  return range(0, 240).map(index =>
    p(index, { lat: p((index * kmh) / 24).lat })
  );
}

function remindersFrom(second: number) {
  return [
    ['pause', second + 180],
    ['finish', second + 900],
  ];
}

test('jitter on the spot is a stop after three minutes', () => {
  expect(remindersOf(JITTER_FOR_20_MINUTES)).toEqual(remindersFrom(0));
});

test('reminders count from when movement ceased', () => {
  expect(remindersOf(LONG_STOP)).toEqual(remindersFrom(60));
});

test('a rider whose fixes cease has stopped', () => {
  expect(remindersOf(LINE)).toEqual(remindersFrom(60));
});

test('a rider who never had a fix has stood still since the start', () => {
  expect(stoppedSince(startStillnessWatch(START), START + 180_000)).toBe(START);
});

test('creeping below 2 km/h is one long stop', () => {
  expect(remindersOf(atKmh(1.5)).map(([kind]) => kind)).toEqual([
    'pause',
    'finish',
  ]);
});

test('walking at 3 km/h is no stop', () => {
  expect(remindersOf(atKmh(3))).toEqual([]);
});

test.each([8.001, 8.007])(
  'a stray fix at longitude %d does not end a stop',
  lng => {
    expect(
      remindersOf(LONG_STOP.with(100, { ...LONG_STOP[100]!, lng }))
    ).toEqual(remindersFrom(60));
  }
);

test('a second stop gets its own reminder', () => {
  const ridingOn = range(13, 24).map(index => p(index, { t: p(index + 60).t }));
  expect(remindersOf([...LINE, ...ridingOn])).toEqual([
    ['pause', 240],
    ['pause', 600],
  ]);
});

test('10 m of noise neither repeats a reminder nor shifts it much', () => {
  fc.assert(
    fc.property(fc.nat(), seed => {
      const reminders = remindersOf(LONG_STOP.map(gpsNoise(seed)));
      expect(reminders.map(([kind]) => kind)).toEqual(['pause', 'finish']);
      expect(Math.abs(reminders[0]![1] - 240)).toBeLessThanOrEqual(30);
    }),
    { seed: 1, numRuns: 20 }
  );
});
