// Adds and removes security zones.

import { LIMITS, type NewZone, type SecurityZone } from '@softpedal/shared';
import type { Context } from '../../context';
import { notFound } from '../../helpers/errors';
import { announceChange, announcePrivacyChange } from '../announce';
import { rehideTracks } from '../tracks/rehide';
import { addToList, removeFromList, type LimitedList } from './limitedLists';
import { listZones } from './zones';

const ZONES: LimitedList = {
  table: 'zones',
  most: LIMITS.zones,
  whenFull: { code: 'zone_limit', message: 'Maximum five zones' },
};

export async function addZone(
  context: Context,
  userId: string,
  zone: NewZone
): Promise<SecurityZone> {
  await addToList(context, ZONES, { ...zone, userId });
  await announcePrivacyChange(context, userId);
  await rehideTracks(context, userId);
  await announceChange(context, [userId], 'zones', 'tracks');
  const zones = await listZones(context, userId);
  const saved = zones.find(({ id }) => id === zone.id);
  if (!saved) throw notFound('zone');
  return saved;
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
