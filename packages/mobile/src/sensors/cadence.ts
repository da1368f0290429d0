// Works out cadence from a power meter's crank counters.

import { SECOND_MS } from '@softpedal/shared';
import type { Revolutions } from './powerPacket';

const TICKS_PER_MINUTE = 60 * 1024;
const COUNTERS_WRAP_AT = 65_536;
const CLOCK_WRAPS_AFTER_MS = 64 * SECOND_MS;
const COASTING_AFTER_MS = 3 * SECOND_MS;

function since(earlier: number, later: number): number {
  return (later - earlier + COUNTERS_WRAP_AT) % COUNTERS_WRAP_AT;
}

/** One for each connection. It gives null until the cranks have turned once. */
export function createCadence(): (
  crank: Revolutions,
  now: number
) => number | null {
  let lastTurn: (Revolutions & { heardAt: number }) | null = null;
  let rpm: number | null = null;

  return (crank, now) => {
    lastTurn ??= { ...crank, heardAt: now };
    const ticks = since(lastTurn.lastAt, crank.lastAt);
    const restMs = now - lastTurn.heardAt;
    if (restMs >= COASTING_AFTER_MS) rpm = 0;
    if (ticks === 0) return rpm;

    const turns = since(lastTurn.count, crank.count);
    if (restMs < CLOCK_WRAPS_AFTER_MS)
      rpm = Math.round((TICKS_PER_MINUTE * turns) / ticks);
    lastTurn = { ...crank, heardAt: now };
    return rpm;
  };
}
