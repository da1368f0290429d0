// How closely a map looks at one place.

import type { LatLng } from '@softpedal/shared';
import type { MapCamera } from './map';

/** Near enough to tell one street from the next. */
export function townCamera(center: LatLng): MapCamera {
  return { center, zoom: 13 };
}

/** Near enough to see which corner it is. */
export function streetCamera(center: LatLng): MapCamera {
  return { center, zoom: 15 };
}
