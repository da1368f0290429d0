// Turn-by-turn: the step that comes next, and when the rider is off the route.

import type { RouteStep } from '../routes/contracts';
import { ARRIVED_WITHIN_M, type RouteMatch } from './matching';
import type { PreparedRoute } from './preparedRoute';

const STRAY_FIXES_TO_WARN = 3;
const BACK_ON_WITHIN_M = 30;
const MAX_CUES = 5;
/** A cue stays up until the turn is surely behind the rider. */
const TURN_TAKEN_M = 15;
/** Slipping back by less than this is noise, and brings no old cue back. */
const TURNED_BACK_M = 50;

export interface RouteProgress {
  furthestM: number;
  strayFixes: number;
  isOffRoute: boolean;
}

export const NO_ROUTE_PROGRESS: RouteProgress = {
  furthestM: 0,
  strayFixes: 0,
  isOffRoute: false,
};

export interface TurnCue {
  step: RouteStep;
  inM: number;
}

export type Guidance =
  | { kind: 'notJoined' | 'offRoute' | 'arrived' }
  /** `cues` has the next few steps. An imported line has none. */
  | { kind: 'onRoute'; alongM: number; remainingM: number; cues: TurnCue[] };

export function updateRouteProgress(
  progress: RouteProgress,
  { alongM, offM }: RouteMatch
): RouteProgress {
  if (offM === null) {
    const strayFixes = progress.strayFixes + 1;
    const isOffRoute = progress.isOffRoute || strayFixes >= STRAY_FIXES_TO_WARN;
    return { ...progress, strayFixes, isOffRoute };
  }
  const hasTurnedBack = progress.furthestM - alongM > TURNED_BACK_M;
  return {
    furthestM: hasTurnedBack ? alongM : Math.max(progress.furthestM, alongM),
    strayFixes: 0,
    isOffRoute: progress.isOffRoute && offM > BACK_ON_WITHIN_M,
  };
}

export function guidanceFor(
  route: PreparedRoute,
  match: RouteMatch | null,
  progress: RouteProgress
): Guidance {
  if (!match) return { kind: 'notJoined' };
  const { alongM, hasArrived } = match;
  const remainingM = route.lengthM - alongM;
  if (remainingM <= ARRIVED_WITHIN_M) return { kind: 'arrived' };
  if (progress.isOffRoute) return { kind: hasArrived ? 'arrived' : 'offRoute' };
  const cues = route.steps
    .filter(
      step =>
        step.manoeuvre !== 'start' &&
        step.alongM + TURN_TAKEN_M > progress.furthestM
    )
    .slice(0, MAX_CUES)
    .map(step => ({ step, inM: Math.max(0, step.alongM - alongM) }));
  return { kind: 'onRoute', alongM, remainingM, cues };
}
