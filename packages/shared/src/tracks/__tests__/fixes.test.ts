import { expect, test } from 'vitest';
import { filterFix, NEW_FIX_FILTER, type FixFilter, type Sample } from '..';
import { p, points } from './line';

function markerMoves(fixes: Sample[]) {
  let filter: FixFilter = NEW_FIX_FILTER;
  return fixes.filter(fix => {
    const step = filterFix(filter, fix, p(12).t);
    filter = step.filter;
    return step.movesMarker;
  });
}

test('a bad fix moves no marker', () => {
  expect(markerMoves([p(0), p(1, { lng: 8.007 }), p(2)])).toEqual([p(0), p(2)]);
});

test('old and repeated fixes move no marker', () => {
  const batches = [...points(0, 3), ...points(9, 12), ...points(4, 8)];
  expect(markerMoves([...batches, ...batches])).toEqual([
    ...points(0, 3),
    ...points(9, 12),
  ]);
});

test('two good fixes outvote a bad first one', () => {
  expect(markerMoves([p(0, { lat: 0 }), p(1), p(2)]).at(-1)).toEqual(p(2));
});

test('a fix dated half an hour ahead does not freeze the marker', () => {
  expect(markerMoves([p(10), p(11, { t: p(360).t }), p(12)]).at(-1)).toEqual(
    p(12)
  );
});
