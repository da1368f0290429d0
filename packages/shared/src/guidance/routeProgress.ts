// Whether a rider is keeping to a line, and how far along it they have been.

import type { RouteStep } from '../routes/contracts';
import { metresBetween, type LatLng } from '../geometry/distance';
import { pointAlong } from '../geometry/lines';
import type { RouteMatch } from './matching';
import type { PreparedRoute } from './preparedRoute';

const STRAY_FIXES_TO_WARN = 3;
const BACK_ON_WITHIN_M = 30;
/** Slipping back by less than this is noise, and brings no old cue back. */
const TURNED_BACK_M = 70;
const TURNED_FORWARD_M = 30;
const WRONG_WAY_M = 40;
/** A café's door, garden and bike rack lie within this of its place on the line. */
export const AT_STOP_M = 150;

export interface RouteProgress {
  /** In the direction that the rider is going. */
  furthestM: number;
  lastM: number | null;
  strayFixes: number;
  /** The times here are those of fixes. */
  offRouteSince: number | null;
  /** Where the rider first seemed to be going against the line. */
  turnedBack: { t: number; alongM: number } | null;
  lastAbsence: { since: number; until: number } | null;
}

export const NO_ROUTE_PROGRESS: RouteProgress = {
  furthestM: 0,
  lastM: null,
  strayFixes: 0,
  offRouteSince: null,
  turnedBack: null,
  lastAbsence: null,
};

/** It takes two fixes in a row, since one can be a long way out. */
function directionAfter(
  { furthestM, lastM, turnedBack }: RouteProgress,
  alongM: number,
  t: number
): Pick<RouteProgress, 'furthestM' | 'turnedBack'> {
  const atLeastM = Math.min(alongM, lastM ?? alongM);
  const atMostM = Math.max(alongM, lastM ?? alongM);
  if (turnedBack === null) {
    return furthestM - atMostM > TURNED_BACK_M
      ? { furthestM: alongM, turnedBack: { t, alongM } }
      : { furthestM: Math.max(furthestM, atLeastM), turnedBack };
  }
  return atLeastM - furthestM > TURNED_FORWARD_M
    ? { furthestM: alongM, turnedBack: null }
    : { furthestM: Math.min(furthestM, atMostM), turnedBack };
}

export function updateRouteProgress(
  progress: RouteProgress,
  { alongM, offM, hasSkipped }: RouteMatch,
  t: number
): RouteProgress {
  if (offM === null) {
    const strayFixes = progress.strayFixes + 1;
    const strayedAt = strayFixes >= STRAY_FIXES_TO_WARN ? t : null;
    const offRouteSince = progress.offRouteSince ?? strayedAt;
    return { ...progress, strayFixes, offRouteSince };
  }
  const since = progress.offRouteSince;
  const isBackOn = since !== null && offM <= BACK_ON_WITHIN_M;
  const { furthestM, turnedBack } = hasSkipped
    ? { furthestM: alongM, turnedBack: null }
    : directionAfter(progress, alongM, t);
  return {
    furthestM,
    turnedBack,
    lastM: alongM,
    strayFixes: 0,
    offRouteSince: isBackOn ? null : since,
    lastAbsence: isBackOn ? { since, until: t } : progress.lastAbsence,
  };
}

/** On a tight loop the match can jump back once, so the rider must keep going back. */
export function isWrongWay({ turnedBack, furthestM }: RouteProgress): boolean {
  return turnedBack !== null && turnedBack.alongM - furthestM > WRONG_WAY_M;
}

/** The planned stop that a point belongs to. Being there is not being off route. */
export function stopAt(
  { stops, points, distances }: PreparedRoute,
  point: LatLng
): RouteStep | undefined {
  return stops.find(
    ({ alongM }) =>
      metresBetween(pointAlong(points, distances, alongM), point) <= AT_STOP_M
  );
}
