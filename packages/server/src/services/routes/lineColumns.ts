// Works out everything that is stored about a route's line. No figure is taken
// from the caller.

import {
  decodeLine,
  distancesAlong,
  encodeLine,
  pointAlong,
  simplifyLine,
  type RouteChanges,
  type RoutePlan,
  type Waypoint,
} from '@softpedal/shared';
import type { Insertable } from 'kysely';
import type { Context } from '../../context';
import type { Tables } from '../../db/tables';

const THUMBNAIL_SAMPLES = 400;

export type LineColumns = Pick<
  Insertable<Tables['routes']>,
  | Exclude<keyof RoutePlan, 'estSeconds' | 'stretches'>
  | 'waypoints'
  | 'thumbnail'
>;

function thumbnailOf({ polyline, distanceM }: RoutePlan): string {
  const points = decodeLine(polyline);
  const distances = distancesAlong(points);
  const gapM = distanceM / THUMBNAIL_SAMPLES;
  const samples = Array.from({ length: THUMBNAIL_SAMPLES + 1 }, (_, index) =>
    pointAlong(points, distances, index * gapM)
  );
  return encodeLine(simplifyLine(samples, gapM));
}

function toColumns(plan: RoutePlan, waypoints: Waypoint[]): LineColumns {
  return {
    waypoints: JSON.stringify(waypoints),
    polyline: plan.polyline,
    thumbnail: thumbnailOf(plan),
    elevations: JSON.stringify(plan.elevations),
    steps: JSON.stringify(plan.steps),
    notes: JSON.stringify(plan.notes),
    distanceM: plan.distanceM,
    gainM: plan.gainM,
  };
}

/** Null when the request has neither waypoints nor a line. */
export async function lineColumns(
  { maps }: Context,
  userId: string,
  { waypoints, polyline, elevations }: RouteChanges
): Promise<LineColumns | null> {
  if (waypoints?.length)
    return toColumns(await maps.plan(waypoints, userId), waypoints);
  if (!polyline) return null;
  return toColumns(
    await maps.describeLine({ polyline, elevations }, userId),
    []
  );
}
