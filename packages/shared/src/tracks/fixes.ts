// Tells good position fixes from bad ones, one fix at a time. A fix is compared
// with its neighbours, so later fixes can show that the first ones were wrong.

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../common/time';
import { metresBetween, type LatLng } from '../geometry/distance';
import { kmhOver } from '../geometry/speed';

const WORST_ACCURACY_M = 50;
const FASTEST_KMH = 150;
/** This many fixes that agree with each other are the truth, wherever they are. */
const FIXES_TO_CONFIRM = 5;
const MAX_RUNS = 5;
const CLOCK_SLIP_MS = 10 * MINUTE_MS;

export interface TimedPoint extends LatLng {
  t: number;
  accuracyM?: number;
}

export interface FixFilter<Fix extends TimedPoint = TimedPoint> {
  lastConfirmed: Fix | null;
  /** Runs of fixes that agree with each other but not with it, longest first. */
  runs: Fix[][];
}

export interface FilterStep<Fix extends TimedPoint> {
  filter: FixFilter<Fix>;
  movesMarker: boolean;
  /** The fixes that this one has proved good, oldest first. */
  confirmed: Fix[];
}

export const NEW_FIX_FILTER: FixFilter<never> = {
  lastConfirmed: null,
  runs: [],
};

export function kmhBetween(from: TimedPoint, to: TimedPoint): number {
  return kmhOver(metresBetween(from, to), (to.t - from.t) / SECOND_MS);
}

export function isReachable(from: TimedPoint, to: TimedPoint): boolean {
  return to.t > from.t && kmhBetween(from, to) <= FASTEST_KMH;
}

/** Such a fix had a wrong clock, and counts for nothing. */
export function isDatedAhead({ t }: TimedPoint, now: number): boolean {
  return t > now + HOUR_MS;
}

/** The best guess at a track that is still too short to be confirmed. */
export function unconfirmedFixes<Fix extends TimedPoint>(
  filter: FixFilter<Fix>
): Fix[] {
  return filter.lastConfirmed ? [] : (filter.runs[0] ?? []);
}

function nearestReachable<Fix extends TimedPoint>(
  ends: (Fix | null | undefined)[],
  fix: Fix
): Fix | undefined {
  return ends
    .filter((end): end is Fix => !!end && isReachable(end, fix))
    .sort((a, b) => metresBetween(a, fix) - metresBetween(b, fix))[0];
}

function confirm<Fix extends TimedPoint>(
  earlier: Fix[],
  fix: Fix
): FilterStep<Fix> {
  const filter = { lastConfirmed: fix, runs: [] };
  return { filter, movesMarker: true, confirmed: [...earlier, fix] };
}

function placeFix<Fix extends TimedPoint>(
  { lastConfirmed, runs }: FixFilter<Fix>,
  fix: Fix
): FilterStep<Fix> {
  // Nearly every fix follows on from a good one, with no other to choose from.
  if (runs.length === 0 && lastConfirmed && isReachable(lastConfirmed, fix))
    return confirm([], fix);

  const ends = [lastConfirmed, ...runs.map(run => run.at(-1))];
  const neighbour = nearestReachable(ends, fix);
  const joined = runs.find(run => run.at(-1) === neighbour) ?? [];
  const grown = [...joined, fix];
  if (neighbour === lastConfirmed || grown.length >= FIXES_TO_CONFIRM)
    return confirm(joined, fix);

  const others = runs.filter(run => run !== joined).slice(0, MAX_RUNS - 1);
  const ranked = [...others, grown].sort((a, b) => b.length - a.length);
  const filter = { lastConfirmed, runs: ranked };
  return {
    filter,
    movesMarker: unconfirmedFixes(filter) === grown,
    confirmed: [],
  };
}

/** Judges the next fix. Keep the `filter` it answers, also for a bad fix. */
export function filterFix<Fix extends TimedPoint>(
  filter: FixFilter<Fix>,
  fix: Fix,
  now: number
): FilterStep<Fix> {
  const ignored = { filter, movesMarker: false, confirmed: [] };
  if ((fix.accuracyM ?? 0) > WORST_ACCURACY_M) return ignored;
  if (isDatedAhead(fix, now)) return ignored;
  const marker = filter.lastConfirmed ?? unconfirmedFixes(filter).at(-1);
  if (!marker || fix.t > marker.t) return placeFix(filter, fix);
  // One fix from a clock that ran ahead must not freeze the marker until then.
  const clockWasSetBack =
    marker.t - Math.max(now, fix.t) > CLOCK_SLIP_MS && now - fix.t < MINUTE_MS;
  return clockWasSetBack ? placeFix<Fix>(NEW_FIX_FILTER, fix) : ignored;
}
