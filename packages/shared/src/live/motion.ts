// How one rider has been moving, and so where they are between two fixes.

import { HOUR_MS, SECOND_MS } from '../common/time';
import { metresBetween, pointBetween, type LatLng } from '../geometry/distance';
import { averageKmh } from '../routes/estimate';
import { SAMPLE_INTERVAL_MS } from '../tracks/contracts';
import { kmhBetween, type TimedPoint } from '../tracks/fixes';
import { forwardMedian } from './median';

/** A heading over less time than this is mostly noise. */
const HEADING_MS = 2 * SAMPLE_INTERVAL_MS;
const LONGEST_GUESS_MS = 12 * SECOND_MS;
const CRUMB_SPACING_M = 100;
const MAX_CRUMBS = 20;
const CRUMBS_FOR_PACE = 6;
const RIDING_KMH = { min: 5, max: 100 };

export interface Motion {
  fix: TimedPoint;
  /** When the fix was taken, by this phone's clock. */
  fixedAt: number;
  speedKmh: number;
  /** The fixes shortly before it, oldest first. */
  earlier: TimedPoint[];
  /** A fix for about every 100 m of the last 2 km, oldest first. */
  trail: TimedPoint[];
  /** The recent pace along the trail, which one red light does not change. */
  paceKmh: number | undefined;
}

function trailAfter(trail: TimedPoint[], fix: TimedPoint): TimedPoint[] {
  const crumb = trail.at(-1);
  if (crumb && metresBetween(crumb, fix) < CRUMB_SPACING_M) return trail;
  return [...trail.slice(1 - MAX_CRUMBS), fix];
}

function paceAlong(trail: TimedPoint[]): number | undefined {
  const crumbs = trail.slice(-CRUMBS_FOR_PACE);
  const speeds = crumbs
    .slice(1)
    .map((crumb, index) => kmhBetween(crumbs[index] ?? crumb, crumb))
    .filter(kmh => kmh >= RIDING_KMH.min);
  return forwardMedian(speeds);
}

export function updateMotion(
  motion: Motion | null,
  fix: TimedPoint,
  fixedAt: number,
  reportedKmh?: number
): Motion {
  const earlier = motion
    ? [
        ...motion.earlier.filter(({ t }) => fix.t - t <= HEADING_MS),
        motion.fix,
      ].filter(({ t }) => t < fix.t)
    : [];
  const kmh = reportedKmh ?? (earlier[0] ? kmhBetween(earlier[0], fix) : 0);
  const trail = trailAfter(motion?.trail ?? [], fix);
  return {
    fix,
    fixedAt,
    speedKmh: kmh < RIDING_KMH.min ? 0 : Math.min(kmh, RIDING_KMH.max),
    earlier,
    trail,
    paceKmh: trail === motion?.trail ? motion.paceKmh : paceAlong(trail),
  };
}

/** How far the rider has gone since the fix. A stale fix is left where it is. */
export function metresSinceFix(
  { fixedAt, speedKmh }: Motion,
  now: number
): number {
  const ageMs = Math.max(0, now - fixedAt);
  return ageMs > LONGEST_GUESS_MS ? 0 : speedKmh * 1000 * (ageMs / HOUR_MS);
}

/** The point `metres` beyond the fix, on the rider's heading. */
export function pointBeyondFix(
  { fix, earlier }: Motion,
  metres: number
): LatLng {
  const from = earlier[0] ?? fix;
  const headingM = metres > 0 ? metresBetween(from, fix) : 0;
  if (headingM === 0) return { lat: fix.lat, lng: fix.lng };
  return pointBetween(from, fix, 1 + metres / headingM);
}

export function secondsToRide(motion: Motion, metres: number): number {
  const kmh = motion.paceKmh ?? (motion.speedKmh || averageKmh());
  return Math.round((metres / 1000 / kmh) * (HOUR_MS / SECOND_MS));
}
