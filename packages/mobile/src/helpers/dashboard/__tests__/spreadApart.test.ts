import { spreadApart } from '../spreadApart';

const spread = (places, gap) =>
  spreadApart(
    places.map(at => ({ at })),
    gap
  ).map(({ at }) => at);

test('marks with room stay where they are', () => {
  expect(spread([0, 0.5, 1], 0.25)).toEqual([0, 0.5, 1]);
});

test('a crowd at the end moves back along the line', () => {
  expect(spread([0, 0.98, 0.99, 1], 0.125)).toEqual([0, 0.75, 0.875, 1]);
});

test('more marks than fit share the line evenly', () => {
  expect(spread([0, 0, 0, 0], 0.5)).toEqual([0, 0.25, 0.5, 0.75]);
});
