// A saved route as a file for a bike computer, in the rider's language.

import type { FileFormat } from '@softpedal/shared';
import type { Context } from '../../context';
import type { GzippedFile } from '../../helpers/gzipped';
import { getUser } from '../accounts/users';
import { getRoute } from '../routes/library';
import { stopsByIds } from '../stops/stops';

export async function exportRoute(
  context: Context,
  userId: string,
  routeId: string,
  format: FileFormat
): Promise<GzippedFile> {
  const route = await getRoute(context, userId, routeId);
  const stopIds = new Set([
    ...route.waypoints.flatMap(({ poiId }) => poiId ?? []),
    ...route.steps.flatMap(({ stop }) => stop?.poiId ?? []),
  ]);
  const found = await stopsByIds(context, [...stopIds]);
  const stops = found.map(({ id, name, category, lat, lng }) => ({
    id,
    name,
    category,
    lat,
    lng,
  }));
  const { language } = await getUser(context, userId);
  return context.workers.run(
    'routeAsFile',
    { route, stops, language, format },
    userId
  );
}
