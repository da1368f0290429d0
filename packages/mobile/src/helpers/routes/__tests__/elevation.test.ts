import { moveBy } from '@softpedal/shared';
import { axisMarks, effortOf, profileOf, sampleIndexAt } from '../elevation';
import { asRibbon, sideOn, wallPaths } from '../elevationShapes';

const CANVAS = { width: 280, height: 170 };

function northwards(heights, stepM = 1000) {
  const line = heights.map((_, index) =>
    moveBy({ lat: 50, lng: 8 }, { eastM: 0, northM: index * stepM })
  );
  return profileOf(line, heights);
}

test.each([
  [500, 'easy'],
  [1500, 'hard'],
  [2500, 'steep'],
  [3500, 'easy'],
])(
  'over slopes of 1, 5, 10 and -12 per cent, metre %i is %s',
  (alongM, effort) => {
    const profile = northwards([0, 10, 60, 160, 40]);
    const { gradient } = profile.samples[sampleIndexAt(profile, alongM)];
    expect(effortOf(gradient)).toBe(effort);
  }
);

test('a 1,000 km route is drawn from as few samples as a short one', () => {
  const heights = Array.from({ length: 50_000 }, (_, index) => index % 300);
  expect(northwards(heights, 20).samples).toHaveLength(
    northwards([0, 10]).samples.length
  );
});

test('a few metres of rise stay low on the chart', () => {
  const tops = sideOn(northwards([3, 8, 3]), CANVAS).map(({ top }) => top);
  expect(Math.min(...tops)).toBeGreaterThan(CANVAS.height * 0.8);
});

test('a route of no length can still be drawn', () => {
  const { columns } = asRibbon(northwards([5, 5], 0), CANVAS, 0);
  expect(wallPaths(columns, 'easy').wall).toMatch(/^[MLZ\d. ]+$/);
});

test.each([0, 1, 2, 3, 4, 5])(
  'turned by %i radians, the ribbon stays on its canvas',
  radians => {
    const { columns } = asRibbon(northwards([900, 0, 900]), CANVAS, radians);
    const outside = columns.filter(
      ({ x, y, top }) =>
        x < 0 || x > CANVAS.width || top < 0 || y > CANVAS.height
    );
    expect(outside).toEqual([]);
  }
);

test('a quarter turn lays a northward route out to the left', () => {
  const { columns } = asRibbon(northwards([0, 0]), CANVAS, Math.PI / 2);
  expect(columns[0].x - columns.at(-1).x).toBeGreaterThan(CANVAS.width / 2);
});

test.each([
  [0.8, []],
  [25.1, [10]],
  [105, [25, 50, 75]],
  [1000, [250, 500]],
])('an axis of %d has marks at %j', (length, marks) => {
  expect(axisMarks(length)).toEqual(marks);
});
