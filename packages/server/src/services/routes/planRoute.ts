// Plans a line through a rider's waypoints, knowing which are stops or villages.

import {
  DEFAULT_ROADS,
  metresBetween,
  type LatLng,
  type PlanRequest,
  type RoutePlan,
  type Waypoint,
} from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { RoutingPoint } from '../maps/engine/planning/snap';
import { stopsByIds } from '../stops/stops';

type WithDatabase = Pick<Context, 'db'>;

/** Only a place that was picked by name lies exactly on one of these. */
function settlementsAt(
  { db }: WithDatabase,
  points: LatLng[]
): Promise<LatLng[]> {
  const spots = points.map(({ lat, lng }) => `(${lng},${lat})`);
  return db
    .selectFrom(['places', sql`unnest(${spots}::point[])`.as('spot')])
    .select(['lat', 'lng'])
    .where(sql<boolean>`point(lng, lat) ~= spot`)
    .where('kind', 'in', ['town', 'village', 'district'])
    .execute();
}

export async function toRoutingPoints(
  context: WithDatabase,
  waypoints: Waypoint[]
): Promise<RoutingPoint[]> {
  const [stops, settlements] = await Promise.all([
    stopsByIds(
      context,
      waypoints.flatMap(({ poiId }) => poiId ?? [])
    ),
    settlementsAt(context, waypoints),
  ]);
  return waypoints.map(({ lat, lng, poiId }) => {
    if (poiId) {
      const name = stops.find(({ id }) => id === poiId)?.name ?? '';
      return { lat, lng, stop: { poiId, name } };
    }
    const isSettlement = settlements.some(
      place => metresBetween(place, { lat, lng }) < 1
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
