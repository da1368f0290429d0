// Checks and rounds a line's points, and spaces them closer or wider.

import { metresBetween, pointBetween, type LatLng } from '@softpedal/shared';

/** One for each point of a line, and null where it is unknown. */
export type Heights = (number | null)[];

export function isOnEarth({ lat, lng }: LatLng): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

/** As a polyline holds it, so that our distances are the phone's too. */
export function roundToPolyline({ lat, lng }: LatLng): LatLng {
  return { lat: Math.round(lat * 1e5) / 1e5, lng: Math.round(lng * 1e5) / 1e5 };
}

/** Adds points until none is over `gapM` from the next, and drops repeats. */
export function densify(points: LatLng[], gapM: number): LatLng[] {
  const dense: LatLng[] = [];
  points.forEach((to, index) => {
    const from = points[index - 1] ?? to;
    const count = Math.ceil(metresBetween(from, to) / gapM);
    for (let step = 0; step < count; step++) {
      dense.push(roundToPolyline(pointBetween(from, to, step / count)));
    }
  });
  return [...dense, ...points.slice(-1)];
}

/** Keeps both ends, and between them points at least `gapM` apart. */
export function thin<Point extends LatLng>(
  points: Point[],
  gapM: number
): Point[] {
  let kept: Point | undefined;
  return points.filter((point, index) => {
    const isLast = index === points.length - 1;
    if (kept && !isLast && metresBetween(kept, point) < gapM) return false;
    kept = point;
    return true;
  });
}
