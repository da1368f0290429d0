// The points of a route's line, decoded once.

import { decodeLine, type LatLng } from '@softpedal/shared';
import { useMemo } from 'react';

export function useLine(polyline = ''): LatLng[] {
  return useMemo(() => decodeLine(polyline), [polyline]);
}
