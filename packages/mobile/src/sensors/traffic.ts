// The vehicles behind the rider. Each is kept for a moment after the radar last
// named it, so a frame that comes in two packets needs no joining.

import { SECOND_MS } from '@softpedal/shared';
import type { Vehicle } from './radarPacket';

const KEPT_MS = 2 * SECOND_MS;
/** Some radars flip this bit of an id while they follow one vehicle. */
const UNSTEADY_ID_BIT = 0x40;
const SAME_PLACE_M = 15;

interface Traffic {
  /** Nearest first. */
  distancesM: number[];
  hasNewcomer: boolean;
}

function isRenamed(earlier: Vehicle, later: Vehicle): boolean {
  return (
    (earlier.id ^ later.id) === UNSTEADY_ID_BIT &&
    Math.abs(earlier.distanceM - later.distanceM) <= SAME_PLACE_M
  );
}

function isSame(earlier: Vehicle, later: Vehicle): boolean {
  return earlier.id === later.id || isRenamed(earlier, later);
}

export function createTraffic(): (seen: Vehicle[], now: number) => Traffic {
  let known: (Vehicle & { seenAt: number })[] = [];

  return (seen, now) => {
    const recent = known.filter(({ seenAt }) => now - seenAt < KEPT_MS);
    known = [
      ...recent.filter(earlier => !seen.some(later => isSame(earlier, later))),
      ...seen.map(vehicle => ({ ...vehicle, seenAt: now })),
    ];
    return {
      distancesM: known.map(({ distanceM }) => distanceM).sort((a, b) => a - b),
      hasNewcomer: seen.some(
        later => !recent.some(earlier => isSame(earlier, later))
      ),
    };
  };
}
