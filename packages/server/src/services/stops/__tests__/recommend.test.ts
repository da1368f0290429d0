import { expect, test } from 'vitest';
import { withRecommendations } from '../recommend';

const openCafeAt = alongM => ({
  category: 'cafe',
  alongM,
  offRouteM: 20,
  savedCount: 0,
  notes: [],
  suitsGroup: true,
  opening: { state: 'open', at: '2027-01-09T09:00:00Z', changesAt: null },
});

test('a café at the start is not recommended for a break', () => {
  const stops = withRecommendations(
    [openCafeAt(200), openCafeAt(8000)],
    40_000
  );
  expect(stops.map(stop => stop.recommendation?.rank)).toEqual([undefined, 1]);
});

test('a café at the finish is not recommended for a break', () => {
  const stops = withRecommendations(
    [openCafeAt(8000), openCafeAt(39_900)],
    40_000
  );
  expect(stops.map(stop => stop.recommendation?.rank)).toEqual([1, undefined]);
});
