import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cleanSamples, trackLines, trackTotals, visibleSamples } from '..';
import { LATER, LINE, p, points, range } from './line';

test.each([
  ['at (0, 0)', { lat: 0, lng: 0 }],
  ['500 m to the side', { lng: 8.007 }],
  ['less accurate than 50 m', { accuracyM: 51 }],
  ['dated over an hour ahead', { t: LATER + 3_600_001 }],
])('a fix %s is dropped wherever it falls', (_, flaw) => {
  for (const bad of range(0, 12)) {
    const samples = LINE.with(bad, p(bad, flaw));
    expect(cleanSamples(samples, LATER)).toEqual(LINE.toSpliced(bad, 1));
  }
});

test.each([{ lat: 0, lng: 0 }, { lng: 8.007 }])(
  'a bad fix at %o leaves the distance as it was',
  flaw => {
    const samples = cleanSamples(LINE.with(6, p(6, flaw)), LATER);
    expect(trackTotals(samples).distanceM).toBe(400);
  }
);

test('three bad fixes in a row are dropped wherever they fall', () => {
  for (const first of range(0, 10)) {
    const samples = LINE.toSpliced(
      first,
      3,
      ...points(first, first + 2, { lng: 8.007 })
    );
    expect(cleanSamples(samples, LATER)).toEqual(LINE.toSpliced(first, 3));
  }
});

test('a track that carries on elsewhere is kept, without the jump', () => {
  const elsewhere = points(13, 25, { lng: 9 });
  expect(trackLines(cleanSamples([...LINE, ...elsewhere], LATER))).toEqual([
    LINE,
    elsewhere,
  ]);
});

test('batches out of order and sent twice give the same track', () => {
  const batches = [...points(0, 3), ...points(9, 12), ...points(4, 8)];
  expect(cleanSamples([...batches, ...batches], LATER)).toEqual(LINE);
});

test('no order of arrival changes the track', () => {
  const sent = [...LINE, ...LINE, p(3, { hidden: true }), p(13, { lat: 0 })];
  fc.assert(
    fc.property(
      fc.shuffledSubarray(sent, { minLength: sent.length }),
      arrived => {
        expect(cleanSamples(arrived, LATER)).toEqual(
          LINE.with(3, p(3, { hidden: true }))
        );
      }
    ),
    { seed: 1 }
  );
});

test('others get totals from outside a zone only', () => {
  const samples = points(0, 30);
  const visible = visibleSamples(samples, [{ ...p(0), radiusM: 190 }]);
  expect(visible).toEqual(points(6, 30));
  expect(trackTotals(samples).distanceM).toBe(1001);
  expect(trackTotals(visible).distanceM).toBe(801);
});

test('a pause after a hidden stretch still breaks the line', () => {
  const samples = [p(0), p(1, { hidden: true }), p(2), p(3, { segment: 1 })];
  expect(trackLines(visibleSamples(samples, []))).toHaveLength(3);
});

test('a hidden stretch breaks the line though a new Start numbers segments afresh', () => {
  const samples = [p(0, { segment: 1 }), p(1, { hidden: true }), p(2)];
  expect(trackLines(visibleSamples(samples, []))).toHaveLength(2);
});

test('no line that others see holds or crosses a hidden sample', () => {
  fc.assert(
    fc.property(
      fc.array(fc.boolean(), { maxLength: 40, size: 'max' }),
      flags => {
        const samples = flags.map((hidden, index) => p(index, { hidden }));
        const lines = trackLines(visibleSamples(samples, []));
        const isCovered = ({ t }: { t: number }) =>
          lines.some(line => line[0]!.t <= t && t <= line.at(-1)!.t);
        expect(samples.map(sample => !isCovered(sample))).toEqual(flags);
      }
    ),
    { seed: 1 }
  );
});

test('a track is thinned to the first sample of each second', () => {
  const burst = range(0, 2999).map(ms => p(0, { t: p(0).t + ms }));
  expect(cleanSamples(burst.toReversed(), LATER)).toEqual([
    burst[0],
    burst[1000],
    burst[2000],
  ]);
});
