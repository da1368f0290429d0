// What a rider wants of a loop, and how far a given loop falls short of it.

import type { Hills, LoopRequest } from '@softpedal/shared';
import type { Outing } from '../stops/outing';

export interface Wish extends LoopRequest {
  userId: string;
  outing: Outing;
}

/** Metres of each kind along a loop, or a part of one. */
export interface Tally {
  distanceM: number;
  gainM: number;
  mainRoadM: number;
  roughM: number;
  /** Ridden for a second time, in either direction. */
  repeatedM: number;
}

const LENGTH_FITS_WITHIN = 0.1;
/** With more, it is a ride out and back. */
const MOST_REPEATED = 0.35;
const ROLLING_M_PER_KM = 11;

const HILL_FLAWS: Record<Hills, (climbMPerKm: number) => number> = {
  flat: climb => 0.04 * climb,
  rolling: climb => 0.01 * Math.abs(climb - ROLLING_M_PER_KM),
  hilly: climb => -0.04 * climb,
};

/** Each flaw counts a little, and steeply past the share that riders put up with. */
function flawOf(share: number, bearable: number): number {
  return 2 * share + 10 * Math.max(0, share - bearable);
}

function lengthError({ distanceM }: Tally, aim: Wish | Tally): number {
  return Math.abs(distanceM / aim.distanceM - 1);
}

export function fitsLength(tally: Tally, aim: Wish | Tally): boolean {
  return lengthError(tally, aim) <= LENGTH_FITS_WITHIN;
}

export function goesRound({ repeatedM, distanceM }: Tally): boolean {
  return repeatedM / distanceM <= MOST_REPEATED;
}

/** Lower is better, here and in every score. It suits a half-built loop too. */
export function roadsScore(tally: Tally, { hills }: Wish): number {
  const { distanceM, gainM, mainRoadM, roughM, repeatedM } = tally;
  return (
    flawOf(repeatedM / distanceM, 0.07) +
    flawOf(mainRoadM / distanceM, 0.05) +
    flawOf(roughM / distanceM, 0.01) +
    HILL_FLAWS[hills]((gainM / distanceM) * 1000)
  );
}

export function loopScore(tally: Tally, wish: Wish): number {
  return roadsScore(tally, wish) + flawOf(lengthError(tally, wish), 0.03);
}
