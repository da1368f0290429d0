// A saved route as a GPX file, with the stops that it was planned through.

import { decodeLine, type PoiCategory } from '@softpedal/shared';
import type { Context } from '../../context';
import { translator } from '../../i18n';
import { getUser } from '../accounts/users';
import { stopsByIds } from '../stops/stops';
import { toGpxFile, type GpxFile } from './gpxFile';
import { getRoute } from './library';

/** Garmin's names for its icons, which other makers follow. */
const SYMBOLS: Record<PoiCategory, string> = {
  cafe: 'Restaurant',
  restaurant: 'Restaurant',
  water: 'Drinking Water',
  bikeShop: 'Shopping Center',
  rest: 'Picnic Area',
};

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
  const stopIds = route.waypoints.flatMap(({ poiId }) => poiId ?? []);
  const stops = await stopsByIds(context, stopIds);
  const { language } = await getUser(context, userId);
  const t = translator(language);
  return toGpxFile({
    name: route.name,
    segments: [line],
    stops: stops.map(({ name, category, lat, lng }) => ({
      name: name || t(`names.stops.${category}`),
      symbol: SYMBOLS[category],
      lat,
      lng,
    })),
  });
}
