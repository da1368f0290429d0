// How one rider has been moving, and so where they are between two fixes.

import { HOUR_MS, SECOND_MS } from '../common/time';
import { bearingBetween } from '../geometry/bearing';
import { metresBetween, pointBetween, type LatLng } from '../geometry/distance';
import { secondsAt } from '../geometry/speed';
import { averageKmh } from '../routes/estimate';
import { SAMPLE_INTERVAL_MS } from '../tracks/contracts';
import { kmhBetween, type TimedPoint } from '../tracks/fixes';
import { forwardMedian } from '../common/median';

/** A heading over less time than this is mostly noise. */
const HEADING_MS = 2 * SAMPLE_INTERVAL_MS;
const LONGEST_GUESS_MS = 12 * SECOND_MS;
const CRUMB_SPACING_M = 100;
const MAX_CRUMBS = 20;
const CRUMBS_FOR_PACE = 6;
const RIDING_KMH = { min: 5, max: 100 };
const STANDING_KMH = 3;
const WALKING_KMH = 7;
/** GPS noise stays within this of a rider who stands still. */
const REST_RADIUS_M = 50;
const HEADING_M = 15;
const STALE_AFTER_MS = 30 * SECOND_MS;

interface Rest {
  since: number;
  place: LatLng;
}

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
  /** All the riding that was seen, with the stops left out. */
  ridden: Ridden;
  /** In degrees from north. A rider who stops keeps it. */
  heading: number | null;
  /** Null while the rider is moving. */
  rest: Rest | null;
}

type LastFix = Pick<Motion, 'fixedAt' | 'speedKmh'>;

export interface Ridden {
  distanceM: number;
  movingSeconds: number;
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

function riddenAfter(ridden: Ridden, trail: TimedPoint[]): Ridden {
  const [from, to] = trail.slice(-2);
  if (!from || !to || kmhBetween(from, to) < RIDING_KMH.min) return ridden;
  return {
    distanceM: ridden.distanceM + metresBetween(from, to),
    movingSeconds: ridden.movingSeconds + (to.t - from.t) / SECOND_MS,
  };
}

function headingAt(fix: TimedPoint, earlier: TimedPoint[]): number | null {
  const from = [...earlier]
    .reverse()
    .find(point => metresBetween(point, fix) >= HEADING_M);
  return from ? bearingBetween(from, fix) : null;
}

/** One fix with a speed may be noise, so it takes two to end a rest. */
function isStillResting(
  motion: Motion,
  fix: TimedPoint,
  speedKmh: number
): boolean {
  if (!motion.rest || (speedKmh > 0 && motion.speedKmh > 0)) return false;
  return metresBetween(motion.rest.place, fix) <= REST_RADIUS_M;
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
  const speedKmh = kmh < RIDING_KMH.min ? 0 : Math.min(kmh, RIDING_KMH.max);
  const isStanding = (reportedKmh ?? speedKmh) < STANDING_KMH;
  const newRest = isStanding ? { since: fixedAt, place: fix } : null;
  const heading = speedKmh > 0 ? headingAt(fix, earlier) : null;
  const trail = trailAfter(motion?.trail ?? [], fix);
  const isSameTrail = trail === motion?.trail;
  const ridden = motion?.ridden ?? { distanceM: 0, movingSeconds: 0 };
  return {
    fix,
    fixedAt,
    speedKmh,
    earlier,
    trail,
    paceKmh: isSameTrail ? motion.paceKmh : paceAlong(trail),
    ridden: isSameTrail ? ridden : riddenAfter(ridden, trail),
    heading: heading ?? motion?.heading ?? null,
    rest:
      motion && isStillResting(motion, fix, speedKmh) ? motion.rest : newRest,
  };
}

export function isPedalling({ speedKmh }: Motion): boolean {
  return speedKmh > WALKING_KMH;
}

export function isFixStale({ fixedAt }: LastFix, now: number): boolean {
  return now - fixedAt >= STALE_AFTER_MS;
}

/** Fixes also stop for a phone that lies still, which has lost nothing. */
export function hasLostGps(last: LastFix, now: number): boolean {
  return last.speedKmh >= RIDING_KMH.min && isFixStale(last, now);
}

export function restedMs({ rest }: Motion, now: number): number {
  return rest ? now - rest.since : 0;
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
  return Math.round(secondsAt(kmh, metres));
}
