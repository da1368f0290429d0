// What a rider can ask of a loop, and what one is called.

import type { Loop, LoopRequest, Units } from '@softpedal/shared';
import type { TFunction } from 'i18next';
import { USUAL_HOUR } from '../rides/rideForm';
import { METRES_PER_UNIT } from '../units';

export type LoopOptions = Required<
  Pick<LoopRequest, 'distanceM' | 'hills' | 'startsAt' | 'withStop'>
>;

const LENGTHS = {
  km: [20, 30, 40, 50, 60, 70, 80, 90, 100, 120, 150, 200],
  mi: [10, 15, 20, 25, 30, 35, 40, 50, 60, 75, 100, 125],
};
const USUAL_LENGTH = { km: 50, mi: 30 };
const SATURDAY = 6;

/** Round figures in the rider's units. */
export function loopLengthsM(units: Units): number[] {
  return LENGTHS[units].map(length => length * METRES_PER_UNIT[units]);
}

/** A café ride next Saturday morning. */
export function usualLoop(nowMs: number, units: Units): LoopOptions {
  const start = new Date(nowMs);
  start.setHours(USUAL_HOUR, 0, 0, 0);
  while (start.getDay() !== SATURDAY || start.getTime() < nowMs) {
    start.setDate(start.getDate() + 1);
  }
  return {
    distanceM: USUAL_LENGTH[units] * METRES_PER_UNIT[units],
    hills: 'rolling',
    startsAt: start.toISOString(),
    withStop: true,
  };
}

/** "South by Godshill" */
export function loopName(t: TFunction, { direction, via }: Loop): string {
  const heading = t(`loops.directions.${direction}`);
  return via ? t('loops.name', { heading, via }) : heading;
}
