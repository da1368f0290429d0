// Directions, in degrees clockwise from north.

import { offsetBetween, type LatLng } from './distance';

export function bearingBetween(from: LatLng, to: LatLng): number {
  const { eastM, northM } = offsetBetween(from, to);
  return ((Math.atan2(eastM, northM) * 180) / Math.PI + 360) % 360;
}

/** From -180 to 180. A turn to the right is positive. */
export function degreesTurned(fromBearing: number, toBearing: number): number {
  return ((toBearing - fromBearing + 540) % 360) - 180;
}
