// The shapes that make a drawn map look surveyed rather than ruled.

import type { Spot } from './drawing';

const SPACING_M = 50;

export function spotFrom(
  [east, north]: Spot,
  angle: number,
  distanceM: number
): Spot {
  return [
    east + distanceM * Math.cos(angle),
    north + distanceM * Math.sin(angle),
  ];
}

/** In radians, anticlockwise from east. */
export function angleTo(from: Spot, to: Spot): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0]);
}

/** The spot `share` (0 to 1) of the way along, and `leftM` to the side. */
export function spotBeside(
  from: Spot,
  to: Spot,
  share: number,
  leftM: number
): Spot {
  const onLine: Spot = [
    from[0] + (to[0] - from[0]) * share,
    from[1] + (to[1] - from[1]) * share,
  ];
  return spotFrom(onLine, angleTo(from, to) + Math.PI / 2, leftM);
}

/** A line through the spots that sways by a share of the gap between them. */
export function winding(through: Spot[], sway: number): Spot[] {
  return through.flatMap((from, index) => {
    const to = through[index + 1];
    if (!to) return [from];
    const lengthM = Math.hypot(to[0] - from[0], to[1] - from[1]);
    const count = Math.ceil(lengthM / SPACING_M);
    const phase = from[0] + 2 * to[1];
    return Array.from({ length: count }, (_, step) => {
      const share = step / count;
      const bends =
        Math.sin(phase + share * 7) +
        0.3 * Math.sin(phase * 3 + (share * lengthM) / 130);
      const leftM = sway * lengthM * bends * Math.sin(Math.PI * share) ** 2;
      return spotBeside(from, to, share, leftM);
    });
  });
}

/** A closed, clockwise ring that starts due north of its centre. */
export function ring(centre: Spot, radiusM: number, corners: number): Spot[] {
  return Array.from({ length: corners + 1 }, (_, corner) =>
    spotFrom(centre, Math.PI / 2 - (2 * Math.PI * corner) / corners, radiusM)
  );
}

/** A closed, anticlockwise outline with bays and bulges. */
export function blob(centre: Spot, radiusM: number): Spot[] {
  const phase = centre[0] + 2 * centre[1];
  return Array.from({ length: 61 }, (_, corner) => {
    const angle = (2 * Math.PI * corner) / 60;
    const bulge =
      0.28 * Math.sin(2 * angle) +
      Math.cos(angle) *
        (0.25 * Math.sin(phase + 3 * angle) +
          0.09 * Math.sin(phase + 8 * angle));
    return spotFrom(centre, angle, radiusM * (1 + bulge));
  });
}
