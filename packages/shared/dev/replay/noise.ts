// Seeded chance, and the errors of a phone's GPS.

import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import { moveBy, type LatLng } from '../../src';

const DRIFT_M = 6;
/** How much of the drift is still there a second later. */
const DRIFT_KEPT = 0.95;
const JITTER_M = 2;
const SPIKE = { chance: 0.002, metres: 25 };
const SPEED_ERROR_KMH = 0.8;

export type Random = () => number;

export interface Reading extends LatLng {
  speedKmh: number;
}

export function seededRandom(seed: number): Random {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

function normal(random: Random): number {
  const size = Math.sqrt(-2 * Math.log(1 - random()));
  return size * Math.cos(2 * Math.PI * random());
}

/** One phone's receiver. Call it once a second with the truth. */
export function createReceiver(random: Random): (truth: Reading) => Reading {
  const freshM = DRIFT_M * Math.sqrt(1 - DRIFT_KEPT ** 2);
  let drift = { eastM: 0, northM: 0 };
  return ({ speedKmh, ...point }) => {
    drift = {
      eastM: drift.eastM * DRIFT_KEPT + freshM * normal(random),
      northM: drift.northM * DRIFT_KEPT + freshM * normal(random),
    };
    const jitterM = random() < SPIKE.chance ? SPIKE.metres : JITTER_M;
    return {
      ...moveBy(point, {
        eastM: drift.eastM + jitterM * normal(random),
        northM: drift.northM + jitterM * normal(random),
      }),
      speedKmh: Math.abs(speedKmh + SPEED_ERROR_KMH * normal(random)),
    };
  };
}
