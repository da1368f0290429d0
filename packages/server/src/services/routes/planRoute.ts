// Plans a line through a rider's waypoints, knowing which are stops or villages.

import {
  DEFAULT_ROADS,
  metresBetween,
  type PlanRequest,
  type RoutePlan,
  type Waypoint,
} from '@softpedal/shared';
import type { Context } from '../../context';
import type { RoutingPoint } from '../maps/engine/planning/snap';
import { settlementsAround } from '../places/settlements';
import { stopsByIds } from '../stops/stops';

/** Only a waypoint that was picked by name lies this near a settlement's point. */
const PICKED_WITHIN_M = 1;

export async function toRoutingPoints(
  context: Pick<Context, 'db'>,
  waypoints: Waypoint[]
): Promise<RoutingPoint[]> {
  const [stops, settlements] = await Promise.all([
    stopsByIds(
      context,
      waypoints.flatMap(({ poiId }) => poiId ?? [])
    ),
    settlementsAround(context, waypoints, PICKED_WITHIN_M),
  ]);
  return waypoints.map(({ lat, lng, poiId }) => {
    if (poiId) {
      const name = stops.find(({ id }) => id === poiId)?.name ?? '';
      return { lat, lng, stop: { poiId, name } };
    }
    const isSettlement = settlements.some(
      place => metresBetween(place, { lat, lng }) < PICKED_WITHIN_M
    );
    return { lat, lng, isSettlement };
  });
}

export async function planRoute(
  context: Context,
  userId: string,
  { waypoints, roads = DEFAULT_ROADS }: PlanRequest
): Promise<RoutePlan> {
  const points = await toRoutingPoints(context, waypoints);
  return context.maps.plan({ waypoints: points, roads }, userId);
}
