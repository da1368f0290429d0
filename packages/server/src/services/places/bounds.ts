// Rectangles of latitude and longitude.

import { METRES_PER_DEGREE, type Bounds, type LatLng } from '@softpedal/shared';

export function boundsOf(points: LatLng[]): Bounds {
  const bounds = { south: 90, west: 180, north: -90, east: -180 };
  for (const { lat, lng } of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lng);
  }
  return bounds;
}

/** Holds everything that lies within `marginM` of any of the points. */
export function boundsAround(points: LatLng[], marginM: number): Bounds {
  const { south, west, north, east } = boundsOf(points);
  const latMargin = marginM / METRES_PER_DEGREE;
  const widestLat = Math.max(Math.abs(south), Math.abs(north));
  const lngMargin = latMargin / Math.cos((widestLat * Math.PI) / 180);
  return {
    south: south - latMargin,
    west: west - lngMargin,
    north: north + latMargin,
    east: east + lngMargin,
  };
}

export function cornersOf({ south, west, north, east }: Bounds): LatLng[] {
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

export function centreOf({ south, west, north, east }: Bounds): LatLng {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** The text of PostgreSQL's `box` type. */
export function toBox({ south, west, north, east }: Bounds): string {
  return `(${west},${south}),(${east},${north})`;
}
