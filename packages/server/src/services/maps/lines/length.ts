// How long a line is, and may be.

import { distancesAlong, LIMITS, type LatLng } from '@softpedal/shared';
import { ApiError } from '../../../helpers/errors';

export function lengthOf(points: LatLng[]): number {
  return distancesAlong(points).at(-1) ?? 0;
}

export function refuseIfTooLong(distanceM: number): void {
  if (distanceM <= LIMITS.routeM) return;
  throw new ApiError(
    'route_too_long',
    `A route can be at most ${LIMITS.routeM / 1000} km long.`
  );
}
