import { expect, test } from 'vitest';
import { summarizeStrip } from '..';
import { range } from '../../tracks/__tests__/line';
import { dashboardOn, STRAIGHT } from './roads';

test('nine together, two at a minute, one may need help', () => {
  const phone = dashboardOn(STRAIGHT);
  const nine = Object.fromEntries(
    range(0, 8).map(index => [index, 5000 + 10 * index])
  );
  phone.hear({ ...nine, ana: 4600, ben: 4590, tom: 3700 }, { speedKmh: 24 });
  expect(phone.view().strip.bunches).toMatchObject([
    { kind: 'riders', isMain: true, userIds: { length: 9 }, at: 1 },
    {
      kind: 'riders',
      userIds: ['ana', 'ben'],
      gapSeconds: -60,
      at: expect.closeTo(0.67),
    },
    { kind: 'help', userIds: ['tom'], at: 0 },
  ]);
});

test('a rider up the road is ahead of the main bunch', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.hear({ ana: 1800, ben: 1000, cy: 990 }, { speedKmh: 24 });
  expect(phone.view().strip.bunches).toMatchObject([
    { isMain: false, gapSeconds: 120 },
    { isMain: true },
  ]);
});

test('a group that is all together sits in the middle', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.hear({ ana: 1000, ben: 990 });
  expect(phone.view().strip.bunches).toMatchObject([{ at: 0.5 }]);
});

test('the strip reaches to the regroup point ahead', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.hear({ ana: 1000 });
  phone.dropPoints(3000);
  expect(phone.view().strip).toMatchObject({
    bunches: [{ at: 0 }],
    regroupAt: 1,
  });
});

test('a regroup point that everyone has passed leaves the strip', () => {
  const phone = dashboardOn(STRAIGHT);
  phone.hear({ ana: 1000 });
  phone.dropPoints(500);
  expect(phone.view().strip.regroupAt).toBeNull();
});

test('many small bunches become one part of the sentence', () => {
  const phone = dashboardOn(STRAIGHT);
  const front = { ana: 5000, ben: 5000, cy: 5000, di: 5000 };
  phone.hear({ ...front, ed: 4800, flo: 4600, gus: 4200 }, { speedKmh: 24 });
  expect(summarizeStrip(phone.view().strip)).toEqual([
    { kind: 'together', count: 4, gapSeconds: 0 },
    { kind: 'scatteredBehind', count: 3, gapSeconds: 120 },
  ]);
});
