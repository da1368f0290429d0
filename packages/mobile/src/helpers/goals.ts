// Rounds a distance and its goal for a card, so that the two figures meet
// exactly when the goal is reached.

import type { Units } from '@softpedal/shared';
import { METRES_PER_UNIT } from './units';

interface GoalFigures {
  isReached: boolean;
  riddenM: number;
  goalM: number;
}

/** The answers are in metres, and round figures in the rider's units. */
export function goalFigures(
  riddenM: number,
  goalM: number,
  units: Units,
  decimals = 0
): GoalFigures {
  const stepM = METRES_PER_UNIT[units] / 10 ** decimals;
  const goalSteps = Math.max(1, Math.round(goalM / stepM));
  const riddenSteps = Math.floor(riddenM / stepM);
  const isReached = riddenM >= goalM;
  const shownSteps = isReached
    ? Math.max(riddenSteps, goalSteps)
    : Math.min(riddenSteps, goalSteps - 1);
  return { isReached, riddenM: shownSteps * stepM, goalM: goalSteps * stepM };
}

/** A rider's own goal may have been typed with a decimal. */
export function goalDecimals(goalM: number, units: Units): number {
  const tenths = Math.round((10 * goalM) / METRES_PER_UNIT[units]);
  return tenths % 10 === 0 ? 0 : 1;
}

/** Rounded down like the group's total, which it must never seem to exceed. */
export function contributionM(km: number, units: Units): number {
  const stepM = METRES_PER_UNIT[units];
  return Math.floor((km * METRES_PER_UNIT.km) / stepM) * stepM;
}
