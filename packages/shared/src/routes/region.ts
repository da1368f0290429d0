// The area that the server has roads, stops and terrain for.

import type { LatLng } from '../geometry/distance';

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface Region {
  name: string;
  bounds: Bounds;
  centre: LatLng;
}
