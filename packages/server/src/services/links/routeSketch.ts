// The bare shape of a ride's routes, which says nothing of where they lie.

import { decodeLine, offsetBetween } from '@softpedal/shared';
import { boundsOf, centreOf } from '../places/bounds';
import type { LinkedPaceGroup } from './linkedRide';

/** An SVG path that reaches 100 from its centre at 0,0. Empty with no route. */
export function sketchRoutes(groups: LinkedPaceGroup[]): string {
  const lines = groups.flatMap(({ thumbnail }) =>
    thumbnail ? [decodeLine(thumbnail)] : []
  );
  const centre = centreOf(boundsOf(lines.flat()));
  const offsets = lines.map(line =>
    line.map(point => offsetBetween(centre, point))
  );
  const reachM = Math.max(
    1,
    ...offsets
      .flat()
      .flatMap(({ eastM, northM }) => [eastM, northM].map(Math.abs))
  );
  const scale = (metres: number): string =>
    ((100 * metres) / reachM).toFixed(1);
  return offsets
    .map(
      line =>
        `M${line.map(({ eastM, northM }) => `${scale(eastM)},${scale(-northM)}`).join(' ')}`
    )
    .join('');
}
