// A route's line as a map draws it: blue where it is ridden, and thin and grey
// across a gap.

import { indexAlong, type LatLng, type RouteNote } from '@softpedal/shared';
import type { Line } from '../map/MapCanvas';

interface RouteShape {
  points: LatLng[];
  distances: number[];
  notes?: RouteNote[];
}

export function routeLines({
  points,
  distances,
  notes = [],
}: RouteShape): Line[] {
  const lines: Line[] = [];
  let start = 0;
  for (const { kind, alongM, distanceM } of notes) {
    if (kind !== 'gap') continue;
    const next = indexAlong(distances, alongM + distanceM / 2) + 1;
    const ends = points.slice(next - 1, next + 1);
    lines.push(
      { id: `route-${start}`, points: points.slice(start, next) },
      { id: `gap-${start}`, points: ends, color: 'quiet', width: 1.5 }
    );
    start = next;
  }
  return [...lines, { id: 'route', points: points.slice(start) }];
}
