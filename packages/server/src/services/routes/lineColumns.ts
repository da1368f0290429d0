// Works out everything that is stored about a route's line. No figure is taken
// from the caller.

import {
  decodeLine,
  DEFAULT_ROADS,
  type RoadChoice,
  type RouteChanges,
  type RoutePlan,
  type Waypoint,
} from '@softpedal/shared';
import type { Insertable } from 'kysely';
import type { Context } from '../../context';
import type { Tables } from '../../db/tables';
import { planRoute } from './planRoute';
import { thumbnailOf } from './thumbnail';

export type LineColumns = Pick<
  Insertable<Tables['routes']>,
  Exclude<keyof RoutePlan, 'estSeconds'> | 'roads' | 'waypoints' | 'thumbnail'
>;

function toColumns(
  plan: RoutePlan,
  waypoints: Waypoint[],
  roads: RoadChoice
): LineColumns {
  return {
    roads,
    waypoints: JSON.stringify(waypoints),
    polyline: plan.polyline,
    thumbnail: thumbnailOf(decodeLine(plan.polyline)),
    elevations: JSON.stringify(plan.elevations),
    steps: JSON.stringify(plan.steps),
    notes: JSON.stringify(plan.notes),
    stretches: JSON.stringify(plan.stretches),
    distanceM: plan.distanceM,
    gainM: plan.gainM,
  };
}

/** Null when the request has neither waypoints nor a line. */
export async function lineColumns(
  context: Context,
  userId: string,
  {
    waypoints,
    roads = DEFAULT_ROADS,
    polyline,
    elevations,
    notes,
    steps,
    stopIds,
  }: RouteChanges
): Promise<LineColumns | null> {
  if (waypoints?.length) {
    const plan = await planRoute(context, userId, { waypoints, roads });
    return toColumns(plan, waypoints, roads);
  }
  if (!polyline) return null;
  const line = { polyline, elevations, notes, steps };
  const plan = await context.maps.describeLine(line, userId);
  const withStops = stopIds?.length
    ? await context.workers.run('addStopsToLine', { plan, stopIds }, userId)
    : plan;
  return toColumns(withStops, [], roads);
}
