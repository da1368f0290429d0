// Spurs: where a route goes up a road to a waypoint, and comes back the same way.

import { metresBetween, pointBetween, type LatLng } from '@softpedal/shared';
import { lengthOf } from '../../lines/length';
import type { RoutingPoint } from './snap';

/** Rounding leaves two lines along one road this far apart. */
const SAME_LINE_M = 1.5;
const NEEDLESS_SPUR_M = 300;
/** A village has been reached well before its middle. */
export const NEEDLESS_VILLAGE_SPUR_M = 800;

/** The way to a waypoint from the one before it. */
export interface Leg {
  points: LatLng[];
  to: RoutingPoint;
}

export interface SpurCut {
  /** One way. Zero where there is no spur. */
  spurM: number;
  arriving: LatLng[];
  leaving: LatLng[];
}

/** Shortens two lines that meet at a point, until they no longer run together. */
export function cutSpur(arriving: LatLng[], leaving: LatLng[]): SpurCut {
  let [tip] = leaving;
  if (!tip) return { spurM: 0, arriving, leaving };
  let behind = arriving.length - 2;
  let ahead = 1;
  let spurM = 0;
  for (;;) {
    const before = arriving[behind];
    const after = leaving[ahead];
    if (!before || !after) break;
    const backM = metresBetween(tip, before);
    const onM = metresBetween(tip, after);
    const [near, far]: [LatLng, LatLng] =
      backM < onM ? [before, after] : [after, before];
    const share = Math.min(backM, onM) / (Math.max(backM, onM) || 1);
    if (metresBetween(near, pointBetween(tip, far, share)) > SAME_LINE_M) break;
    spurM += Math.min(backM, onM);
    tip = near;
    if (backM <= onM) behind -= 1;
    if (onM <= backM) ahead += 1;
  }
  return {
    spurM,
    arriving: [...arriving.slice(0, behind + 1), tip],
    leaving: [tip, ...leaving.slice(ahead)],
  };
}

export function turnsBack(arriving: LatLng[], leaving: LatLng[]): boolean {
  return cutSpur(arriving, leaving).spurM > SAME_LINE_M;
}

function isNeedless(
  spurM: number,
  { stop, isSettlement }: RoutingPoint
): boolean {
  const limitM = isSettlement ? NEEDLESS_VILLAGE_SPUR_M : NEEDLESS_SPUR_M;
  return !stop && spurM > SAME_LINE_M && spurM < limitM;
}

export function withoutSpurs(legs: Leg[]): Leg[] {
  const kept: Leg[] = [];
  for (const { points, to } of legs) {
    const leg = { points, to };
    for (let last = kept.at(-1); last; last = kept.at(-1)) {
      const { spurM, arriving, leaving } = cutSpur(last.points, leg.points);
      if (!isNeedless(spurM, last.to)) break;
      last.points = arriving;
      leg.points = leaving;
      // With two waypoints up one spur, it goes on in the leg before.
      if (arriving.length === 1) kept.pop();
    }
    if (leg.points.length > 1 || to.stop) kept.push(leg);
  }
  // A short ride out and back is no spur, but the whole route.
  return kept.some(leg => lengthOf(leg.points) > SAME_LINE_M) ? kept : legs;
}
