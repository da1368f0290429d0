// Where a stop lies on a route's line, and so between which of its waypoints.

import { offsetBetween, type LatLng } from '../geometry/distance';
import { projectOnto } from '../geometry/projection';

export interface LineSpot {
  /** The index of the segment's first point, plus the share of the way on. */
  position: number;
  offLineM: number;
}

const NOWHERE: LineSpot = { position: 0, offLineM: Infinity };

// So that rounding never prefers the way home on a road that is ridden twice.
const TIE_M = 0.5;

function spotOnSegment(line: LatLng[], index: number, point: LatLng): LineSpot {
  const start = line[index];
  if (!start) return NOWHERE;
  const { share, offM } = projectOnto(
    offsetBetween(start, line[index + 1] ?? start),
    offsetBetween(start, point)
  );
  return { position: index + share, offLineM: offM };
}

/** The first of the nearest spots. `segments` narrows the search, in order. */
export function nearestSpot(
  line: LatLng[],
  point: LatLng,
  segments: number[] = line.map((_, index) => index)
): LineSpot {
  return segments
    .map(index => spotOnSegment(line, index, point))
    .reduce(
      (best, spot) => (spot.offLineM < best.offLineM - TIE_M ? spot : best),
      NOWHERE
    );
}

/**
 * The index at which "Add as waypoint" inserts a point: into the leg whose part
 * of the line passes nearest. Before there is a leg, at the end.
 */
export function waypointIndexFor(
  line: LatLng[],
  waypoints: LatLng[],
  point: LatLng
): number {
  if (waypoints.length < 2) return waypoints.length;
  const path = line.length < 2 ? waypoints : line;
  const stop = nearestSpot(path, point);

  // A line may pass a waypoint more than once, so they are placed together, in
  // order and as near the line as can be. For each segment this holds the best
  // placing that ends by there, and how many waypoints it puts before the point.
  const start = { errorM: 0, position: 0, before: 1 };
  let placings = path.map(() => start);
  for (const waypoint of waypoints.slice(1, -1)) {
    let best = { ...start, errorM: Infinity };
    placings = placings.map((soFar, index) => {
      const { position, offLineM } = spotOnSegment(path, index, waypoint);
      const errorM = soFar.errorM + offLineM;
      if (position >= soFar.position && errorM < best.errorM - TIE_M) {
        const before = soFar.before + (position <= stop.position ? 1 : 0);
        best = { errorM, position, before };
      }
      return best;
    });
  }
  return placings[path.length - 1]?.before ?? 1;
}
