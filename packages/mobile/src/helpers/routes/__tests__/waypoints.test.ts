import { LIMITS } from '@softpedal/shared';
import {
  HILL,
  MILL,
  planThrough,
  SQUARE,
} from '../../../../dev/testing/records/routes';
import {
  addWaypoint,
  closeLoop,
  insertStop,
  moveWaypoint,
  removeWaypoint,
  traceWaypoints,
} from '../waypoints';

const OPEN = [SQUARE, MILL, HILL];
const LOOP = [SQUARE, MILL, HILL, SQUARE];
const BY_FIRST_LEG = { lat: 50.05, lng: 7.999 };
const CAFE = { id: 'cafe', ...BY_FIRST_LEG };

test('a tap adds to the end of an open route', () => {
  expect(addWaypoint(OPEN, OPEN, BY_FIRST_LEG)).toEqual([
    ...OPEN,
    BY_FIRST_LEG,
  ]);
});

test("a tap goes into a loop's nearest leg", () => {
  expect(addWaypoint(LOOP, LOOP, BY_FIRST_LEG)).toEqual([
    SQUARE,
    BY_FIRST_LEG,
    MILL,
    HILL,
    SQUARE,
  ]);
});

test('a stop goes into the nearest leg, not at the end', () => {
  expect(insertStop(OPEN, OPEN, CAFE)[1]).toEqual({
    ...BY_FIRST_LEG,
    poiId: 'cafe',
  });
});

test('a stop is added only once', () => {
  const once = insertStop(OPEN, OPEN, CAFE);
  expect(insertStop(once, OPEN, CAFE)).toEqual(once);
});

test('closing a loop twice closes it once', () => {
  expect(closeLoop(closeLoop(OPEN))).toEqual(LOOP);
});

test("moving a loop's start moves its finish too", () => {
  expect(moveWaypoint(LOOP, 0, BY_FIRST_LEG)).toEqual([
    BY_FIRST_LEG,
    MILL,
    HILL,
    BY_FIRST_LEG,
  ]);
});

test('a waypoint dragged off its stop is no longer that stop', () => {
  const withCafe = insertStop(OPEN, OPEN, CAFE);
  expect(moveWaypoint(withCafe, 1, HILL)[1]).toEqual(HILL);
});

test("removing a loop's start makes the next waypoint the start", () => {
  expect(removeWaypoint(LOOP, 0)).toEqual([MILL, HILL, MILL]);
});

test('a loop with one waypoint left is just that waypoint', () => {
  expect(removeWaypoint([SQUARE, MILL, SQUARE], 1)).toEqual([SQUARE]);
});

test('a traced line keeps its two ends', () => {
  const traced = traceWaypoints(planThrough(OPEN));
  expect([traced[0], traced.at(-1)]).toEqual([SQUARE, HILL]);
});

test('tracing the longest line leaves room for more waypoints', () => {
  const longest = planThrough([SQUARE, { lat: 58.9, lng: 8 }]);
  expect(traceWaypoints(longest).length).toBeLessThan(LIMITS.waypoints);
});

test('tracing puts no waypoint out on a ferry', () => {
  const plan = planThrough([SQUARE, MILL]);
  const notes = [{ kind: 'ferry', alongM: 0, distanceM: plan.distanceM }];
  expect(traceWaypoints({ ...plan, notes })).toEqual([SQUARE, MILL]);
});
