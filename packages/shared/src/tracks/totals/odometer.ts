// Counts distance and moving time over clean samples. It measures in legs that
// are longer than a fix wanders, so that standing still adds nothing.

import { SECOND_MS } from '../../common/time';
import { metresBetween } from '../../geometry/distance';
import type { Sample, TrackTotals } from '../contracts';
import { kmhBetween } from '../fixes';
import { isUnbroken } from '../steps';
import {
  isLingering,
  SLOWEST_MOVING_KMH,
  addFixToCluster,
  type FixCluster,
} from '../fixCluster';

const SHORTEST_LEG_M = 12;
/** Slow riding heads somewhere; noise gains far less than it wanders. */
const STEADY_SHARE = 0.8;

export type TotalsSoFar = Omit<TrackTotals, 'gainM'>;

export interface Odometer {
  startedAt: number;
  distanceM: number;
  movingMs: number;
  last: Sample;
  cluster: FixCluster;
  /** Where the leg that is not counted yet began. */
  legStart: Sample;
  legMovingMs: number;
  /** The leg measured through every fix, noise and all. */
  legPathM: number;
  /** The pace of the last leg that was ridden without a stop. */
  msPerMetre: number;
}

function startAt(sample: Sample): Odometer {
  return {
    startedAt: sample.t,
    distanceM: 0,
    movingMs: 0,
    last: sample,
    cluster: addFixToCluster(null, sample),
    legStart: sample,
    legMovingMs: 0,
    legPathM: 0,
    msPerMetre: 0,
  };
}

/** Counts the leg up to the last sample, unless it is only noise. */
function closeLeg(odometer: Odometer): Odometer {
  const { startedAt, last, cluster, legStart, legMovingMs, msPerMetre } =
    odometer;
  const legM = metresBetween(legStart, last);
  const wasRidden =
    legM > 0 && kmhBetween(legStart, last) >= SLOWEST_MOVING_KMH;
  if (!wasRidden && legM < SHORTEST_LEG_M) return odometer;
  // A leg with a stop in it is timed at the pace from before the stop.
  const legMs = wasRidden ? legMovingMs : legM * msPerMetre;
  // Spelled out, since spreading a spread object is three times as slow in V8.
  return {
    startedAt,
    distanceM: odometer.distanceM + legM,
    movingMs: odometer.movingMs + legMs,
    last,
    cluster,
    legStart: last,
    legMovingMs: 0,
    legPathM: 0,
    msPerMetre: legMs / legM,
  };
}

export function advanceOdometer(
  odometer: Odometer | null,
  sample: Sample
): Odometer {
  if (!odometer) return startAt(sample);
  const { last, legStart } = odometer;
  if (!isUnbroken(last, sample)) {
    const { startedAt, distanceM, movingMs } = closeLeg(odometer);
    return { ...startAt(sample), startedAt, distanceM, movingMs };
  }
  const cluster = addFixToCluster(odometer.cluster, sample);
  const hasMoved = kmhBetween(last, sample) >= SLOWEST_MOVING_KMH;
  const legMovingMs = odometer.legMovingMs + (hasMoved ? sample.t - last.t : 0);
  const legPathM = odometer.legPathM + metresBetween(last, sample);
  const advanced = {
    ...odometer,
    last: sample,
    cluster,
    legMovingMs,
    legPathM,
  };

  const legM = metresBetween(legStart, sample);
  const isSteady = last.t > legStart.t && legM >= STEADY_SHARE * legPathM;
  const isUnderWay = isSteady || !isLingering(cluster, sample.t);
  return isUnderWay && legM >= SHORTEST_LEG_M ? closeLeg(advanced) : advanced;
}

export function readOdometer(odometer: Odometer | null): TotalsSoFar {
  if (!odometer) return { distanceM: 0, movingSeconds: 0, elapsedSeconds: 0 };
  const { distanceM, movingMs, startedAt, last } = closeLeg(odometer);
  return {
    distanceM: Math.round(distanceM),
    movingSeconds: Math.round(movingMs / SECOND_MS),
    elapsedSeconds: Math.round((last.t - startedAt) / SECOND_MS),
  };
}
