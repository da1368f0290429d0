// A saved route as a GPX file, with the stops that it was planned through.

import { decodeLine, type PoiCategory, type Route } from '@softpedal/shared';
import type { Context } from '../../context';
import { toGpxFile, type GpxContent, type GpxFile } from './gpxFile';
import { getRoute } from './library';

/** Garmin's names for its icons, which other makers follow. */
const SYMBOLS: Record<PoiCategory, string> = {
  cafe: 'Restaurant',
  restaurant: 'Restaurant',
  water: 'Drinking Water',
  bikeShop: 'Shopping Center',
  rest: 'Picnic Area',
};

async function stopsOf(
  { db }: Context,
  route: Route
): Promise<GpxContent['stops']> {
  const ids = route.waypoints.flatMap(({ poiId }) => poiId ?? []);
  if (ids.length === 0) return [];
  const stops = await db
    .selectFrom('pois')
    .select(['id', 'name', 'category', 'lat', 'lng'])
    .where('id', 'in', ids)
    .execute();
  return stops
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map(({ name, category, lat, lng }) => {
      const symbol = SYMBOLS[category];
      return { name: name || symbol, symbol, lat, lng };
    });
}

export async function exportRoute(
  context: Context,
  userId: string,
  routeId: string
): Promise<GpxFile> {
  const route = await getRoute(context, userId, routeId);
  const line = decodeLine(route.polyline).map((point, index) => ({
    ...point,
    ele: route.elevations[index],
  }));
  return toGpxFile({
    name: route.name,
    segments: [line],
    stops: await stopsOf(context, route),
  });
}
