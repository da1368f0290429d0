// The way a rider has come, as short lines. A map takes a changed line whole,
// so only the last one ever grows.

import { metresBetween, type LatLng } from '@softpedal/shared';

const CRUMB_SPACING_M = 25;
const POINTS_PER_LINE = 100;

export interface Trail {
  lines: LatLng[][];
  /** The stretch between pauses that the last line belongs to. */
  segment: number | null;
}

export const NO_TRAIL: Trail = { lines: [], segment: null };

/** Gives the same trail for a point that is too near the last to be drawn. */
export function extendTrail(
  trail: Trail,
  { lat, lng }: LatLng,
  segment: number
): Trail {
  const { lines } = trail;
  const point = { lat, lng };
  const line = lines.at(-1) ?? [];
  const last = line.at(-1);
  if (!last || segment !== trail.segment)
    return { segment, lines: [...lines, [point]] };
  if (metresBetween(last, point) < CRUMB_SPACING_M) return trail;
  return line.length < POINTS_PER_LINE
    ? { segment, lines: [...lines.slice(0, -1), [...line, point]] }
    : { segment, lines: [...lines, [last, point]] };
}
