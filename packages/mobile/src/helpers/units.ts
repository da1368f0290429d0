// The size of each unit that riders see, in metres.

import type { Units } from '@softpedal/shared';

export const METRES_PER_UNIT = {
  km: 1000,
  mi: 1609.344,
  m: 1,
  ft: 0.3048,
} as const;

/** The unit for heights and short distances. */
export const SHORT_UNIT = { km: 'm', mi: 'ft' } as const;

/** Kilometres, or km/h, as the rider counts them. */
export function fromKm(km: number, units: Units): number {
  return (km * METRES_PER_UNIT.km) / METRES_PER_UNIT[units];
}

export function toKm(amount: number, units: Units): number {
  return (amount * METRES_PER_UNIT[units]) / METRES_PER_UNIT.km;
}
