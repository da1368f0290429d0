// What is left of a ride: the distance, the next stop, and when it will end.

import { kmhOver, secondsAt } from '../geometry/speed';
import { averageKmh, STOP_SECONDS, type SpeedRange } from '../routes/estimate';
import type { RouteStep } from '../routes/contracts';
import { isOnLine, type Guide } from './guide';
import type { Ridden } from './motion';
import type { PreparedRoute } from './preparedRoute';
import { AT_STOP_M } from './routeProgress';

/** Any less says more of the way out of town than of the ride. */
const ENOUGH_FOR_PACE_M = 3000;

export interface Outlook {
  /** My place on the route, or where my detour joins it. */
  alongM: number;
  remainingM: number;
  /** Those that I have yet to leave, the nearest first. */
  stops: { name: string; alongM: number; inM: number }[];
}

/** The pace ridden so far, or the ride's band until there is enough of it. */
export function paceSoFarKmh(
  { distanceM, movingSeconds }: Ridden,
  band?: SpeedRange | null
): number {
  if (distanceM < ENOUGH_FOR_PACE_M || movingSeconds === 0) {
    return averageKmh(band);
  }
  return kmhOver(distanceM, movingSeconds);
}

export function stopsAhead(route: PreparedRoute, alongM: number): RouteStep[] {
  return route.stops.filter(stop => stop.alongM + AT_STOP_M > alongM);
}

/** `approachM` is the riding that it takes to get to `alongM`. */
export function outlookAt(
  route: PreparedRoute,
  alongM: number,
  approachM = 0
): Outlook {
  return {
    alongM,
    remainingM: approachM + route.lengthM - alongM,
    stops: stopsAhead(route, alongM).map(step => ({
      name: step.stop?.name ?? '',
      alongM: step.alongM,
      inM: approachM + Math.max(0, step.alongM - alongM),
    })),
  };
}

/** Null with no route to follow. Before I join it, all of it is left. */
export function outlookOf({
  route,
  detour,
  isGoingHome,
}: Guide): Outlook | null {
  if (!route) return null;
  const { line, match } = route;
  if (detour && detour.rejoinM !== null && isOnLine(detour.followed)) {
    const { followed } = detour;
    const approachM = followed.line.lengthM - followed.match.alongM;
    return outlookAt(line, detour.rejoinM, approachM);
  }
  if (isGoingHome) return null;
  return outlookAt(
    line,
    match?.hasArrived ? line.lengthM : (match?.alongM ?? 0)
  );
}

/** Each stop takes half an hour, less what has been spent at the one reached. */
export function secondsToFinish(
  { remainingM, stops }: Outlook,
  kmh: number,
  restedSeconds = 0
): number {
  const isAtStop = stops.some(({ inM }) => inM <= AT_STOP_M);
  const spent = isAtStop ? Math.min(restedSeconds, STOP_SECONDS) : 0;
  return secondsAt(kmh, remainingM) + stops.length * STOP_SECONDS - spent;
}
