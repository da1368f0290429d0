import { expect, test } from 'vitest';
import { moveBy } from '../../geometry/distance';
import { nearestSpot, waypointIndexFor } from '../stopOnLine';

const km = (east: number, north: number) =>
  moveBy({ lat: 50, lng: 8 }, { eastM: east * 1000, northM: north * 1000 });

test('the nearest spot can lie between two points of the line', () => {
  const spot = nearestSpot([km(0, 0), km(1, 0), km(2, 0)], km(1.25, 0.2));
  expect(spot.position).toBeCloseTo(1.25);
  expect(spot.offLineM).toBeCloseTo(200);
});

test('a road ridden out and back meets a stop on the way out', () => {
  const line = [km(0, 0), km(4, 0), km(0, 0)];
  expect(nearestSpot(line, km(1, 0.1)).position).toBeCloseTo(0.25);
});

test('a stop goes into the nearest leg, not at the end', () => {
  const waypoints = [km(0, 0), km(2, 0), km(4, 0), km(6, 0)];
  expect(waypointIndexFor(waypoints, waypoints, km(3, 0.2))).toBe(2);
});

test('legs are judged by the road that they take', () => {
  const waypoints = [km(0, 0), km(2, 0), km(2, 6)];
  const line = [km(0, 0), km(0, 5), km(1, 5), km(1, 0), km(2, 0), km(2, 6)];
  expect(waypointIndexFor(line, waypoints, km(1.1, 5))).toBe(1);
});

test('a stop beyond the finish does not become the finish', () => {
  const waypoints = [km(0, 0), km(2, 0), km(4, 0)];
  expect(waypointIndexFor(waypoints, waypoints, km(4.3, 0))).toBe(2);
});

test('a waypoint for the way home is not counted on the way out', () => {
  const waypoints = [km(0, 0), km(6, 0), km(1, 0), km(1, 3)];
  const line = [km(0, 0), km(1, 0), km(6, 0), km(1, 0), km(1, 3)];
  expect(waypointIndexFor(line, waypoints, km(3, 0.1))).toBe(1);
});

test('while the line is still being planned, straight legs stand for it', () => {
  const waypoints = [km(0, 0), km(2, 0), km(4, 0)];
  expect(waypointIndexFor([], waypoints, km(3, 0.2))).toBe(2);
});

test('before there is a leg, a stop goes at the end', () => {
  expect(waypointIndexFor([], [km(0, 0)], km(1, 1))).toBe(1);
});
