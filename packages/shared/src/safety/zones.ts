// Security zones: circles inside which a rider's position is theirs alone.

import { z } from 'zod';
import { idField, latField, lngField, nameField } from '../common/fields';
import {
  metresBetween,
  moveBy,
  offsetBetween,
  type LatLng,
} from '../geometry/distance';
import { projectOnto } from '../geometry/projection';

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

/** A long straight can cross a zone with neither of its ends inside. */
export function touchesZone(line: LatLng[], zones: Circle[]): boolean {
  return line.some((point, index) => {
    const stretch = offsetBetween(point, line[index + 1] ?? point);
    return zones.some(
      zone =>
        projectOnto(stretch, offsetBetween(point, zone)).offM <= zone.radiusM
    );
  });
}

/**
 * Where to centre a new zone: anywhere within half its radius of the pressed
 * point, because a circle centred on a door gives the door away. `draws` are
 * two random numbers from 0 to 1. Keep them while the radius is adjusted, and
 * the circle grows without jumping about.
 */
export function shiftZoneCentre(
  pressed: LatLng,
  radiusM: number,
  draws: readonly [number, number]
): LatLng {
  const angle = 2 * Math.PI * draws[0];
  // The root spreads centres evenly, where they would crowd around the door.
  const shiftM = (Math.sqrt(draws[1]) * radiusM) / 2;
  return moveBy(pressed, {
    eastM: shiftM * Math.sin(angle),
    northM: shiftM * Math.cos(angle),
  });
}
