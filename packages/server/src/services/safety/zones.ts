// A rider's security zones.

import type { SecurityZone } from '@softpedal/shared';
import type { Context } from '../../context';

export function listZones(
  { db }: Pick<Context, 'db'>,
  userId: string
): Promise<SecurityZone[]> {
  return db
    .selectFrom('zones')
    .select(['id', 'userId', 'name', 'lat', 'lng', 'radiusM'])
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
}
