import { extendTrail, NO_TRAIL } from '../trail';

const north = metres => ({ lat: 50 + metres / 111_195, lng: 8 });
const ridden = crumbs =>
  Array.from({ length: crumbs }, (_, index) => north(30 * index)).reduce(
    (trail, point) => extendTrail(trail, point, 0),
    NO_TRAIL
  );

test('after 90 km, a new point changes only one short line', () => {
  const before = ridden(3000);
  const { lines } = extendTrail(before, north(90_000), 0);
  const changed = lines.filter(line => !before.lines.includes(line));
  expect(changed).toHaveLength(1);
  expect(changed[0].length).toBeLessThanOrEqual(100);
});

test('each line begins where the one before it ends', () => {
  const [first, second] = ridden(150).lines;
  expect(second[0]).toEqual(first.at(-1));
});

test('a pause leaves a gap', () => {
  expect(extendTrail(ridden(2), north(500), 1).lines).toEqual([
    [north(0), north(30)],
    [north(500)],
  ]);
});

test('a point a few metres on changes nothing', () => {
  const trail = ridden(2);
  expect(extendTrail(trail, north(40), 0)).toBe(trail);
});
