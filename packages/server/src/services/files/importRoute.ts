// Makes a plan of the route in a file. Nothing is saved.

import type { ErrorCode, ImportedRoute, Waypoint } from '@softpedal/shared';
import type { Context } from '../../context';
import { ApiError } from '../../helpers/errors';
import { planRoute } from '../routes/planRoute';
import type { FileToImport } from './readRouteFile';

const OFF_OUR_MAP: ErrorCode[] = ['no_map', 'waypoint_off_map', 'no_route'];

/** Direct, since that stays closest to what the file's maker had in mind. */
async function planThrough(
  context: Context,
  userId: string,
  waypoints: Waypoint[]
): Promise<ImportedRoute> {
  const request = { waypoints, roads: 'direct' as const };
  try {
    return { ...request, ...(await planRoute(context, userId, request)) };
  } catch (error) {
    if (!(error instanceof ApiError && OFF_OUR_MAP.includes(error.code)))
      throw error;
    throw new ApiError(
      'gpx_only_waypoints',
      `The file holds only waypoints, and our map has no way through them. Export it as a track. ${error.message}`
    );
  }
}

export async function importRoute(
  context: Context,
  userId: string,
  upload: FileToImport
): Promise<ImportedRoute> {
  const { line, waypoints, ...about } = await context.workers.run(
    'readRouteFile',
    upload,
    userId
  );
  const plan = waypoints
    ? await planThrough(context, userId, waypoints)
    : await context.maps.describeLine(line, userId);
  return { ...plan, ...about };
}
