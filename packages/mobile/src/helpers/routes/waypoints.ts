// The edits that the builder makes to a route's waypoints. A loop ends on a copy
// of its first waypoint, and stays a loop through every edit.

import {
  decodeLine,
  distancesAlong,
  plannedStopsOf,
  pointAlong,
  waypointIndexFor,
  type LatLng,
  type Poi,
  type RoutePlan,
  type Waypoint,
} from '@softpedal/shared';
import { isWithinNote } from './routes';

const TRACED_LEG_M = 2000;
/** Leaves room under the limit for the rider's own waypoints. */
const MAX_TRACED_LEGS = 80;

export function isLoop(waypoints: Waypoint[]): boolean {
  const [first, last] = [waypoints[0], waypoints.at(-1)];
  return (
    waypoints.length > 2 && first?.lat === last?.lat && first?.lng === last?.lng
  );
}

export function openLoop(waypoints: Waypoint[]): Waypoint[] {
  return isLoop(waypoints) ? waypoints.slice(0, -1) : waypoints;
}

export function closeLoop(waypoints: Waypoint[]): Waypoint[] {
  const open = openLoop(waypoints);
  return open.length < 2 ? open : [...open, ...open.slice(0, 1)];
}

function keepingLoop(before: Waypoint[], after: Waypoint[]): Waypoint[] {
  return isLoop(before) ? closeLoop(after) : after;
}

/** Into the leg whose part of `line` passes nearest. */
export function insertWaypoint(
  waypoints: Waypoint[],
  line: LatLng[],
  point: Waypoint
): Waypoint[] {
  const index = waypointIndexFor(line, waypoints, point);
  return [...waypoints.slice(0, index), point, ...waypoints.slice(index)];
}

/** A stop that the route already calls at is left where it is. */
export function insertStop(
  waypoints: Waypoint[],
  line: LatLng[],
  { id: poiId, lat, lng }: Pick<Poi, 'id' | 'lat' | 'lng'>
): Waypoint[] {
  if (waypoints.some(waypoint => waypoint.poiId === poiId)) return waypoints;
  return insertWaypoint(waypoints, line, { lat, lng, poiId });
}

/** At the end. A loop has none, so there it goes into the nearest leg. */
export function addWaypoint(
  waypoints: Waypoint[],
  line: LatLng[],
  point: Waypoint
): Waypoint[] {
  return isLoop(waypoints)
    ? insertWaypoint(waypoints, line, point)
    : [...waypoints, point];
}

export function moveWaypoint(
  waypoints: Waypoint[],
  index: number,
  to: LatLng
): Waypoint[] {
  const moved = openLoop(waypoints).map((old, at) => (at === index ? to : old));
  return keepingLoop(waypoints, moved);
}

export function removeWaypoint(
  waypoints: Waypoint[],
  index: number
): Waypoint[] {
  const rest = openLoop(waypoints).filter((_, at) => at !== index);
  return keepingLoop(waypoints, rest);
}

export function reverseWaypoints(waypoints: Waypoint[]): Waypoint[] {
  return [...waypoints].reverse();
}

/** An imported line's stops, and waypoints at even steps but not out on a ferry. */
export function traceWaypoints({
  polyline,
  notes,
  steps,
}: RoutePlan): Waypoint[] {
  const line = decodeLine(polyline);
  const distances = distancesAlong(line);
  const lengthM = distances.at(-1) ?? 0;
  const legs = Math.min(Math.ceil(lengthM / TRACED_LEG_M) + 2, MAX_TRACED_LEGS);
  const marks = Array.from({ length: legs }, (_, leg) => (lengthM * leg) / legs)
    .filter(atM => !isWithinNote(notes, 'ferry', atM))
    .map(alongM => ({ alongM }));
  const onTheWay = [...marks, ...plannedStopsOf(steps)]
    .sort((a, b) => a.alongM - b.alongM)
    .map(({ alongM, ...stop }) => ({
      ...pointAlong(line, distances, alongM),
      ...stop,
    }));
  return [...onTheWay, ...line.slice(-1)];
}
