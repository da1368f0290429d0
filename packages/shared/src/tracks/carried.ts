// Notices, one fix at a time, that a rider is being carried by a car, a train
// or a ferry.

import { MINUTE_MS, SECOND_MS } from '../common/time';
import { metresBetween } from '../geometry/distance';
import { kmhOver } from '../geometry/speed';
import type { CarriedStretch, Sample } from './contracts';
import { RIDDEN_OFF_M, SLOWEST_MOVING_KMH } from './fixCluster';
import { kmhBetween } from './fixes';
import { isSameSegment } from './steps';

const FAST_KMH = 55;
/** With no heights, anything slower may have been a descent. */
const FAST_WITHOUT_HEIGHTS_KMH = 80;
const FAST_FOR_MS = 3 * MINUTE_MS;
const DESCENT_GRADIENT = 0.03;
const STOP = { radiusM: 30, lastsMs: MINUTE_MS, withinMs: 10 * MINUTE_MS };
const HOP = { overM: 1000, afterMs: 10 * MINUTE_MS };
/** Over a shorter time, a fix's noise passes for speed. */
const SHORTEST_STEP_MS = 4 * SECOND_MS;

export interface Journey<Fix> {
  kind: CarriedStretch['kind'];
  from: Fix;
  to: Fix;
}

interface FastStep<Fix> {
  from: Fix;
  alongM: number;
  /** Where a journey that holds this step began. */
  boardedAt: Fix;
}

export interface CarriedWatch<Fix extends Sample = Sample> {
  last: Fix;
  alongM: number;
  /** The first fix at the place where the rider now is. */
  arrival: Fix;
  lastStop: Fix | null;
  /** Those of the last three minutes, and the one before them. */
  fastSteps: FastStep<Fix>[];
  journeys: Journey<Fix>[];
  /** `setDown` is still at the stop where the last journey ended. */
  phase: 'riding' | 'aboard' | 'setDown';
}

function startAt<Fix extends Sample>(fix: Fix): CarriedWatch<Fix> {
  return {
    last: fix,
    alongM: 0,
    arrival: fix,
    lastStop: null,
    fastSteps: [],
    journeys: [],
    phase: 'riding',
  };
}

/** With no riding in between, it carries the last journey on. */
function withJourney<Fix extends Sample>(
  { journeys, phase }: CarriedWatch<Fix>,
  journey: Journey<Fix>
): Journey<Fix>[] {
  const latest = journeys.at(-1);
  if (!latest || (phase === 'riding' && latest.to.t < journey.from.t))
    return [...journeys, journey];
  const kind = latest.kind === 'vehicle' ? latest.kind : journey.kind;
  return [...journeys.slice(0, -1), { ...journey, kind, from: latest.from }];
}

/** A long way with no fix, as on a train or a ferry. */
export function isHop(stepM: number, stepMs: number): boolean {
  return stepM > HOP.overM && stepMs >= HOP.afterMs;
}

function isTooFastForABike(from: Sample, to: Sample, metres: number): boolean {
  const kmh = kmhOver(metres, (to.t - from.t) / SECOND_MS);
  if (from.ele === undefined || to.ele === undefined)
    return kmh > FAST_WITHOUT_HEIGHTS_KMH;
  return kmh > FAST_KMH && (from.ele - to.ele) / metres < DESCENT_GRADIENT;
}

/** The three minutes begin and end fast. Between, their average decides. */
function afterFastStep<Fix extends Sample>(
  watch: CarriedWatch<Fix>,
  fix: Fix,
  stepM: number
): Partial<CarriedWatch<Fix>> {
  const { last, lastStop, alongM } = watch;
  const boardedAt =
    lastStop && last.t - lastStop.t <= STOP.withinMs ? lastStop : last;
  const steps = [...watch.fastSteps, { from: last, alongM, boardedAt }];
  const first = steps.filter(step => fix.t - step.from.t >= FAST_FOR_MS).at(-1);
  if (!first) return { fastSteps: steps };

  const fastSteps = steps.slice(steps.indexOf(first));
  if (!isTooFastForABike(first.from, fix, alongM + stepM - first.alongM))
    return { fastSteps };
  const journey = { kind: 'vehicle', from: first.boardedAt, to: fix } as const;
  return { fastSteps, journeys: withJourney(watch, journey), phase: 'aboard' };
}

/** Ends the journey, if there is one, at the last fix. */
export function setDown<Fix extends Sample>(
  watch: CarriedWatch<Fix>
): Pick<CarriedWatch<Fix>, 'journeys' | 'phase'> {
  const { journeys, phase, last } = watch;
  if (phase !== 'aboard') return { journeys, phase };
  const journey = { kind: 'vehicle', from: last, to: last } as const;
  return { journeys: withJourney(watch, journey), phase: 'setDown' };
}

function isRidingAgain(
  { journeys, phase, arrival }: CarriedWatch,
  fix: Sample
): boolean {
  const end = journeys.at(-1)?.to;
  if (!end || phase === 'riding') return true;
  return phase === 'aboard'
    ? arrival.t - end.t > STOP.withinMs
    : metresBetween(end, fix) > RIDDEN_OFF_M;
}

function afterStep<Fix extends Sample>(
  watch: CarriedWatch<Fix>,
  fix: Fix,
  stepM: number
): Partial<CarriedWatch<Fix>> {
  const { last, arrival } = watch;
  const stepMs = fix.t - last.t;
  if (!isSameSegment(last, fix) && stepMs >= STOP.lastsMs)
    return { ...setDown(watch), lastStop: fix, fastSteps: [] };
  if (isHop(stepM, stepMs)) {
    const hop = { kind: 'hop', from: last, to: fix } as const;
    return { journeys: withJourney(watch, hop), fastSteps: [] };
  }
  const hasStopped =
    fix.t - arrival.t >= STOP.lastsMs &&
    kmhBetween(arrival, fix) < SLOWEST_MOVING_KMH;
  const seen = hasStopped
    ? { ...watch, ...setDown(watch), lastStop: last }
    : watch;
  const phase = isRidingAgain(seen, fix) ? 'riding' : seen.phase;
  const isFast = kmhBetween(last, fix) > FAST_KMH;
  return {
    lastStop: seen.lastStop,
    journeys: seen.journeys,
    phase,
    ...(isFast && afterFastStep(seen, fix, stepM)),
  };
}

/** Takes good fixes, in order of time. */
export function watchCarried<Fix extends Sample>(
  watch: CarriedWatch<Fix> | null,
  fix: Fix
): CarriedWatch<Fix> {
  if (!watch) return startAt(fix);
  const { last, arrival, alongM } = watch;
  if (fix.t - last.t < SHORTEST_STEP_MS) return watch;
  const stepM = metresBetween(last, fix);
  const changed = afterStep(watch, fix, stepM);
  // Spelled out, since spreading a spread object is several times as slow.
  return {
    last: fix,
    alongM: alongM + stepM,
    arrival: metresBetween(arrival, fix) > STOP.radiusM ? fix : arrival,
    lastStop: changed.lastStop ?? watch.lastStop,
    fastSteps: changed.fastSteps ?? watch.fastSteps,
    journeys: changed.journeys ?? watch.journeys,
    phase: changed.phase ?? watch.phase,
  };
}

/** It lasts until the rider moves on, since a drive often ends at their door. */
export function isCarried(watch: CarriedWatch | null): boolean {
  return watch !== null && watch.phase !== 'riding';
}
