import fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeLine, type LatLng } from '../../geometry';
import { gpsNoise, range } from '../../tracks/__tests__/line';
import { matchToRoute, type RouteMatch } from '../matching';
import { passesNear, prepareRoute } from '../preparedRoute';
import {
  FIGURE_OF_EIGHT,
  LOOP,
  OUT_AND_BACK,
  place,
  roadThrough,
  type Road,
} from '../../live/__tests__/roads';

function stretch(road: Road, fromM: number, toM: number) {
  const count = Math.ceil(Math.abs(toM - fromM) / 40);
  return range(0, count).map(step =>
    road.at(fromM + ((toM - fromM) * step) / count)
  );
}

/** Where the fixes lead, in km. A number among them is seconds of silence. */
function kmAfter(road: Road, ...fixes: (LatLng | LatLng[] | number)[]) {
  let match: RouteMatch | null = null;
  let t = 0;
  for (const fix of fixes.flat()) {
    t += 1000 * (typeof fix === 'number' ? fix : 5);
    if (typeof fix !== 'number')
      match = matchToRoute(road.route, match, { ...fix, t });
  }
  return match && match.alongM / 1000;
}

test('a rider who has not reached the route has no place on it', () => {
  expect(kmAfter(LOOP, place(-60, 1000))).toBeNull();
});

test('a rider can join part of the way round', () => {
  expect(kmAfter(LOOP, place(1000, 3100), LOOP.at(4000))).toBeCloseTo(4);
});

test('a rider waiting at the start of a loop is at 0', () => {
  const waiting = range(1, 40).map(() => place(10, 0));
  fc.assert(
    fc.property(fc.nat(), seed => {
      expect(kmAfter(LOOP, waiting.map(gpsNoise(seed)))).toBeLessThan(0.05);
    }),
    { seed: 1, numRuns: 30 }
  );
});

test("coming to the start along a loop's last road is not arriving", () => {
  expect(kmAfter(LOOP, stretch(LOOP, 10_000, 12_000))).toBeCloseTo(0);
});

test('riding the whole loop ends at its end', () => {
  expect(kmAfter(LOOP, stretch(LOOP, 0, 12_000))).toBeCloseTo(12);
});

test('the way back of an out-and-back is told from the way out', () => {
  expect(
    kmAfter(OUT_AND_BACK, stretch(OUT_AND_BACK, 9000, 10_120))
  ).toBeCloseTo(10.12);
});

test('turning for home early moves the rider to the way back', () => {
  expect(
    kmAfter(
      OUT_AND_BACK,
      stretch(OUT_AND_BACK, 0, 5000),
      stretch(OUT_AND_BACK, 5000, 4700)
    )
  ).toBeCloseTo(15.3);
});

test('with no history, a second fix tells which way a rider is going', () => {
  expect(
    kmAfter(OUT_AND_BACK, stretch(OUT_AND_BACK, 12_000, 12_040))
  ).toBeCloseTo(12.04);
});

test('a rider who turned during a long silence is found on the way back', () => {
  expect(
    kmAfter(
      OUT_AND_BACK,
      stretch(OUT_AND_BACK, 7000, 8000),
      600,
      stretch(OUT_AND_BACK, 12_000, 12_040)
    )
  ).toBeCloseTo(12.04);
});

test('a rider on a detour keeps their last place', () => {
  expect(kmAfter(LOOP, stretch(LOOP, 0, 2000), place(150, 2100))).toBeCloseTo(
    2
  );
});

test('a rider back from a detour is placed at once', () => {
  expect(
    kmAfter(LOOP, stretch(LOOP, 0, 2000), place(150, 2100), 200, LOOP.at(4000))
  ).toBeCloseTo(4);
});

test('a stop just up the crossing road does not skip half the route', () => {
  const crossingM = FIGURE_OF_EIGHT.route.lengthM / 4;
  const stop = range(1, 200).map(() => FIGURE_OF_EIGHT.at(3 * crossingM + 90));
  const km = kmAfter(
    FIGURE_OF_EIGHT,
    stretch(FIGURE_OF_EIGHT, 0, crossingM),
    stop.map(gpsNoise(1))
  );
  expect(km).toBeCloseTo(crossingM / 1000, 1);
});

test('laps of one circuit are counted', () => {
  const lap = [
    [0, 500],
    [500, 500],
    [500, 0],
    [0, 0],
  ];
  const laps = roadThrough([[0, 0], ...range(1, 10).flatMap(() => lap)]);
  expect(kmAfter(laps, stretch(laps, 0, 16_700))).toBeCloseTo(16.7);
});

test('a route may cross the date line', () => {
  const polyline = encodeLine([
    { lat: 0, lng: 179.99 },
    { lat: 0, lng: -179.99 },
  ]);
  const [pass] = passesNear(prepareRoute({ polyline, steps: [] }), {
    lat: 0,
    lng: -179.9999,
  });
  expect(pass!.alongM).toBeCloseTo(1123, 0);
});
