// Security zones: circles inside which a rider's position is theirs alone.

import { z } from 'zod';
import { idField, latField, lngField, nameField } from '../common/fields';
import { metresBetween, type LatLng } from '../geometry/distance';

export const ZONE_RADIUS_M = { min: 100, usual: 200, max: 1000 } as const;

export const newZone = z.object({
  id: idField,
  name: nameField,
  lat: latField,
  lng: lngField,
  radiusM: z
    .int()
    .min(ZONE_RADIUS_M.min)
    .max(ZONE_RADIUS_M.max)
    .default(ZONE_RADIUS_M.usual),
});
export type NewZone = z.infer<typeof newZone>;

export interface SecurityZone extends NewZone {
  userId: string;
}

export interface Circle extends LatLng {
  radiusM: number;
}

export function isInsideZone(point: LatLng, zones: Circle[]): boolean {
  return zones.some(zone => metresBetween(point, zone) <= zone.radiusM);
}
