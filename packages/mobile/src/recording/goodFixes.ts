// The recorder's one location watch. It passes on only the fixes that can be
// believed, each with a speed.

import {
  filterFix,
  kmhBetween,
  metresBetween,
  NEW_FIX_FILTER,
  SAMPLE_INTERVAL_MS,
  type FixFilter,
  type Unsubscribe,
} from '@softpedal/shared';
import type { Device } from '../device';
import type { Fix } from '../device/location';

const FIXES_FOR_SPEED = 4;

export interface GoodFix extends Fix {
  speedKmh: number;
}

/** Android reports an unknown speed as zero, so the ground covered decides. */
function speedOf(fix: Fix, earlier?: Fix): number {
  if (fix.speedKmh) return fix.speedKmh;
  if (!earlier || earlier.t >= fix.t) return 0;
  const hasMoved = metresBetween(earlier, fix) > fix.accuracyM;
  return hasMoved ? kmhBetween(earlier, fix) : 0;
}

export function watchGoodFixes(
  { clock, location }: Device,
  onFix: (fix: GoodFix) => void
): Unsubscribe {
  const freshFrom = clock.now() - SAMPLE_INTERVAL_MS;
  let filter: FixFilter<Fix> = NEW_FIX_FILTER;
  let recent: Fix[] = [];

  return location.watch(fix => {
    // A watch may open with the phone's last known place, from hours ago.
    if (recent.length === 0 && fix.t < freshFrom) return;
    const step = filterFix(filter, fix, clock.now());
    filter = step.filter;
    if (!step.movesMarker) return;
    const speedKmh = speedOf(fix, recent[0]);
    recent = [...recent, fix].slice(-FIXES_FOR_SPEED);
    onFix({ ...fix, speedKmh });
  });
}
