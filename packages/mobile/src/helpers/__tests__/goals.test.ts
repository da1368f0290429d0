import { goalDecimals, goalFigures } from '../goals';

test('9.85 km of 10 reads 9, and is not reached', () => {
  expect(goalFigures(9850, 10_000, 'km')).toEqual({
    isReached: false,
    riddenM: 9000,
    goalM: 10_000,
  });
});

test('98.8 km of 100 reads 98', () => {
  expect(goalFigures(98_800, 100_000, 'km').riddenM).toBe(98_000);
});

test('a reached goal of 310.7 miles does not read 310 of 311', () => {
  const { riddenM, goalM } = goalFigures(500_000, 500_000, 'mi');
  expect(riddenM).toBe(goalM);
});

test('a missed goal of 62.1 miles does not read 62 of 62', () => {
  const { riddenM, goalM } = goalFigures(99_900, 100_000, 'mi');
  expect(riddenM).toBeLessThan(goalM);
});

test('a goal of 0.4 km keeps its decimal', () => {
  expect(goalFigures(0, 400, 'km', goalDecimals(400, 'km')).goalM).toBe(400);
});
