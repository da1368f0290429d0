// Distances and directions on the globe.

export interface LatLng {
  lat: number;
  lng: number;
}

// With no JIT, as on a phone, `Math` would be looked up at every call.
const { asin, cos, min, round, sin, sqrt } = Math;

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;

export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** The great-circle distance. */
export function metresBetween(from: LatLng, to: LatLng): number {
  const sinLat = sin(((to.lat - from.lat) * RADIANS) / 2);
  const sinLng = sin(((to.lng - from.lng) * RADIANS) / 2);
  const cosines = cos(from.lat * RADIANS) * cos(to.lat * RADIANS);
  const haversine = sinLat * sinLat + cosines * sinLng * sinLng;
  return 2 * EARTH_RADIUS_M * asin(min(1, sqrt(haversine)));
}

/** Metres east and north of an origin. Accurate over some tens of km. */
export interface Offset {
  eastM: number;
  northM: number;
}

/** Brings a longitude, or a difference of two, back across the date line. */
function wrapDegrees(degrees: number): number {
  return degrees - 360 * round(degrees / 360);
}

export function metresPerDegreeEast(lat: number): number {
  return METRES_PER_DEGREE * cos(lat * RADIANS);
}

export function offsetBetween(origin: LatLng, point: LatLng): Offset {
  return {
    eastM:
      wrapDegrees(point.lng - origin.lng) * metresPerDegreeEast(origin.lat),
    northM: (point.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

export function moveBy(origin: LatLng, { eastM, northM }: Offset): LatLng {
  return {
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lng: wrapDegrees(origin.lng + eastM / metresPerDegreeEast(origin.lat)),
  };
}

/** The point that lies `share` (0 to 1) of the way from one to the other. */
export function pointBetween(from: LatLng, to: LatLng, share: number): LatLng {
  const { eastM, northM } = offsetBetween(from, to);
  return moveBy(from, { eastM: eastM * share, northM: northM * share });
}
