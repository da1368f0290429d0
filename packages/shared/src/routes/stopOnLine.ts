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

/** Reads a running total, such as of distance or climb, at a spot's position. */
export function totalAt(totals: number[], position: number): number {
  const from = totals[Math.floor(position)] ?? 0;
  const to = totals[Math.ceil(position)] ?? from;
  return Math.round(from + (to - from) * (position % 1));
}

interface Placing {
  errorM: number;
  position: number;
  /** That of the waypoint before. */
  earlier?: Placing;
}

/**
 * The position of each waypoint but the first and last. A line may pass one more
 * than once, so they are placed together, in order and as near the line as can be.
 */
export function viaPositions(line: LatLng[], waypoints: LatLng[]): number[] {
  // For each segment, the best placing that ends by there.
  let placings: Placing[] = line.map(() => ({ errorM: 0, position: 0 }));
  for (const waypoint of waypoints.slice(1, -1)) {
    let best: Placing = { errorM: Infinity, position: 0 };
    placings = placings.map((earlier, index) => {
      const { position, offLineM } = spotOnSegment(line, index, waypoint);
      const errorM = earlier.errorM + offLineM;
      if (position >= earlier.position && errorM < best.errorM - TIE_M) {
        best = { errorM, position, earlier };
      }
      return best;
    });
  }
  const positions: number[] = [];
  for (let last = placings.at(-1); last?.earlier; last = last.earlier) {
    positions.unshift(last.position);
  }
  return positions;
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
  const { position } = nearestSpot(path, point);
  const passed = viaPositions(path, waypoints).filter(via => via <= position);
  return 1 + passed.length;
}
