// Pieces of SQL for tables that have `lat` and `lng`.

import { METRES_PER_DEGREE, type LatLng } from '@softpedal/shared';
import { sql, type RawBuilder } from 'kysely';
import { boundsAround, toBox } from './bounds';

/** Within the square around the point. */
export function liesAround(point: LatLng, reachM: number): RawBuilder<boolean> {
  return sql`point(lng, lat) <@ ${toBox(boundsAround([point], reachM))}::box`;
}

/** As if the earth were flat, which is near enough to sort by. */
export function metresFrom({ lat, lng }: LatLng): RawBuilder<number> {
  const shrink = Math.cos((lat * Math.PI) / 180);
  return sql`${METRES_PER_DEGREE} *
    (point(lng * ${shrink}, lat) <-> point(${lng * shrink}, ${lat}))`;
}
