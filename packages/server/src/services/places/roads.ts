// The roads around a point, for drawing a plain map.

import { decodeLine, type LatLng, type RoadClass } from '@softpedal/shared';
import { sql } from 'kysely';
import type { BaseContext } from '../../context';
import { boundsAround, toBox } from './bounds';

export interface Road {
  name: string | null;
  town: string | null;
  roadClass: RoadClass;
  points: LatLng[];
}

/** Every road that may cross the square around the point, at full length. */
export async function roadsAround(
  { db }: Pick<BaseContext, 'db'>,
  point: LatLng,
  radiusM: number
): Promise<Road[]> {
  const rows = await db
    .selectFrom('streets')
    .select(['name', 'town', 'roadClass', 'polyline'])
    .where(
      sql<boolean>`bounds && ${toBox(boundsAround([point], radiusM))}::box`
    )
    .execute();
  return rows.map(({ polyline, ...road }) => ({
    ...road,
    points: decodeLine(polyline),
  }));
}
