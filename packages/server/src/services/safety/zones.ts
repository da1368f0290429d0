// A rider's security zones.

import { LIMITS, type NewZone, type SecurityZone } from '@softpedal/shared';
import type { Context } from '../../context';
import { notFound } from '../../helpers/errors';
import { announceChange, announcePrivacyChange } from '../announce';
import { addToList, removeFromList, type ShortList } from './shortLists';

const ZONES: ShortList = {
  table: 'zones',
  most: LIMITS.zones,
  whenFull: { code: 'zone_limit', message: 'Maximum five zones' },
};

const FIELDS = ['id', 'userId', 'name', 'lat', 'lng', 'radiusM'] as const;

export function listZones(
  { db }: Context,
  userId: string
): Promise<SecurityZone[]> {
  return db
    .selectFrom('zones')
    .select(FIELDS)
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
}

export async function addZone(
  context: Context,
  userId: string,
  zone: NewZone
): Promise<SecurityZone> {
  await addToList(context, ZONES, { ...zone, userId });
  await announcePrivacyChange(context, userId);
  await announceChange(context, [userId], 'zones', 'tracks');
  return context.db
    .selectFrom('zones')
    .select(FIELDS)
    .where('id', '=', zone.id)
    .executeTakeFirstOrThrow(() => notFound('zone'));
}

export async function removeZone(
  context: Context,
  userId: string,
  zoneId: string
): Promise<void> {
  await removeFromList(context, ZONES, userId, zoneId);
  await announcePrivacyChange(context, userId);
  await announceChange(context, [userId], 'zones');
}
