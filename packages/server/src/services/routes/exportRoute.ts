// A saved route as a GPX file, with the stops that it was planned through.

import type { PoiCategory } from '@softpedal/shared';
import type { Context } from '../../context';
import type { GzippedFile } from '../../helpers/gzipped';
import { translator } from '../../i18n';
import { getUser } from '../accounts/users';
import { stopsByIds } from '../stops/stops';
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
): Promise<GzippedFile> {
  const route = await getRoute(context, userId, routeId);
  const stopIds = route.waypoints.flatMap(({ poiId }) => poiId ?? []);
  const stops = await stopsByIds(context, stopIds);
  const { language } = await getUser(context, userId);
  const t = translator(language);
  const content = {
    name: route.name,
    polyline: route.polyline,
    elevations: route.elevations,
    stops: stops.map(({ name, category, lat, lng }) => ({
      name: name || t(`names.stops.${category}`),
      symbol: SYMBOLS[category],
      lat,
      lng,
    })),
  };
  return context.workers.run('routeAsGpx', content, userId);
}
