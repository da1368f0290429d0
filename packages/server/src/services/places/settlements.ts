// The towns, villages and districts that stand at or near some points.

import type { LatLng, Place } from '@softpedal/shared';
import type { BaseContext } from '../../context';
import { liesAround } from './spatial';

/** Those within the square around any of the points. */
export function settlementsAround(
  { db }: Pick<BaseContext, 'db'>,
  points: LatLng[],
  reachM: number
): Promise<Place[]> {
  return (
    db
      .selectFrom('places')
      .select(['label', 'kind', 'lat', 'lng'])
      // These kinds have an index of their own.
      .where('kind', 'in', ['town', 'village', 'district'])
      .where(({ or }) => or(points.map(point => liesAround(point, reachM))))
      .execute()
  );
}
