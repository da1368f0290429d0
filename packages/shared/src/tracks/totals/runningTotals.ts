// A track's totals while it is recorded.

import { isCarried, watchCarried, type CarriedWatch } from '../carried';
import type { Sample } from '../contracts';
import {
  filterFix,
  NEW_FIX_FILTER,
  unconfirmedFixes,
  type FixFilter,
} from '../fixes';
import {
  advanceOdometer,
  readOdometer,
  type Odometer,
  type TotalsSoFar,
} from './odometer';
import { isRepeat, wasFrozen } from '../steps';

interface Count {
  odometer: Odometer;
  /** Its fixes hold the odometer's reading, so a journey can be taken off again. */
  watch: CarriedWatch<Sample & { reading: TotalsSoFar }>;
}

interface Counts {
  latest: Count;
  /** At the first fix in the latest position. A frozen fix goes back to it. */
  firstHere: Count;
}

/** Plain data that does not grow as the ride goes on. */
export interface RunningTotals {
  filter: FixFilter<Sample>;
  counts: Counts | null;
}

export const NEW_RUNNING_TOTALS: RunningTotals = {
  filter: NEW_FIX_FILTER,
  counts: null,
};

function advance(count: Count | null, sample: Sample): Count {
  const odometer = advanceOdometer(count && count.odometer, sample);
  const fix = { reading: readOdometer(odometer), ...sample };
  return { odometer, watch: watchCarried(count && count.watch, fix) };
}

function countSample(counts: Counts | null, sample: Sample): Counts {
  if (counts && isRepeat(counts.latest.odometer.last, sample))
    return { ...counts, latest: advance(counts.latest, sample) };
  const latest = advance(counts && countBefore(counts, sample), sample);
  return { latest, firstHere: latest };
}

function countBefore({ firstHere, latest }: Counts, sample: Sample): Count {
  const [first, last] = [firstHere.odometer.last, latest.odometer.last];
  return wasFrozen(first, last, sample) ? firstHere : latest;
}

/** Takes samples as they are recorded, bad fixes included. */
export function addToTotals(
  running: RunningTotals,
  sample: Sample,
  now: number
): RunningTotals {
  const { filter, confirmed } = filterFix(running.filter, sample, now);
  return { filter, counts: confirmed.reduce(countSample, running.counts) };
}

/** Without the stretches on which the rider was carried. */
export function totalsSoFar({ filter, counts }: RunningTotals): TotalsSoFar {
  const count = unconfirmedFixes(filter).reduce(countSample, counts)?.latest;
  const totals = readOdometer(count?.odometer ?? null);
  for (const { from, to } of count?.watch.journeys ?? []) {
    totals.distanceM -= to.reading.distanceM - from.reading.distanceM;
    totals.movingSeconds -=
      to.reading.movingSeconds - from.reading.movingSeconds;
  }
  return totals;
}

export function isCarriedNow({ counts }: RunningTotals): boolean {
  return isCarried(counts && counts.latest.watch);
}
