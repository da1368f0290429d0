// Turn-by-turn: what the rider should do next, for the screen and for the voice.

import { bearingBetween, degreesTurned } from '../geometry/bearing';
import { metresBetween } from '../geometry/distance';
import type { RouteStep } from '../routes/contracts';
import {
  hasReached,
  isOnLine,
  type Destination,
  type FollowedLine,
  type Guide,
  type TakenDetour,
} from './guide';
import { ARRIVED_WITHIN_M } from './matching';
import { hasLostGps, type Motion } from './motion';
import type { PreparedRoute } from './preparedRoute';
import { isWrongWay, stopAt } from './routeProgress';
import { leadsBack } from './wayBack';

const MAX_CUES = 5;
/** A cue stays up until the turn is surely behind the rider. */
const TURN_TAKEN_M = 15;
/** By then a rider who was told to turn round has done so. */
const TURNED_ROUND_M = 30;

const SIDES = ['ahead', 'right', 'behind', 'left'] as const;
const COMPASS_POINTS = ['north', 'east', 'south', 'west'] as const;

/** From the rider's heading, or by the compass before they have one. */
export type Direction = (typeof SIDES | typeof COMPASS_POINTS)[number];

export interface TurnCue {
  step: RouteStep;
  inM: number;
  /** The rider is in the junction already. */
  isReached: boolean;
}

export interface Pointer {
  destination: Destination;
  distanceM: number;
  direction: Direction;
}

export type Guidance =
  | {
      kind:
        | 'notJoined'
        | 'offRoute'
        | 'wrongWay'
        | 'turnRound'
        | 'noGps'
        | 'goingHome'
        | 'arrived';
    }
  | { kind: 'atStop'; name: string }
  | ({ kind: 'pointer' } & Pointer)
  /** `cues` has the next few steps. An imported line may have none. */
  | { kind: 'onLine'; remainingM: number; cues: TurnCue[] };

/** `alongM` is negative while the line still lies ahead. */
function cuesAhead(
  { steps }: PreparedRoute,
  alongM: number,
  furthestM: number
): TurnCue[] {
  const reachedM = Math.max(alongM, furthestM);
  const first = steps.findIndex(
    step =>
      step.manoeuvre !== 'start' &&
      (step.followedBy ?? step).alongM + TURN_TAKEN_M > reachedM
  );
  if (first < 0) return [];
  return steps.slice(first, first + MAX_CUES).map(step => ({
    step,
    inM: Math.max(0, step.alongM - alongM),
    isReached: step.alongM <= reachedM,
  }));
}

function alongRoute(
  { line, match, progress }: FollowedLine,
  { fix }: Motion
): Guidance {
  if (!match) return { kind: 'notJoined' };
  const remainingM = line.lengthM - match.alongM;
  const isOff = progress.offRouteSince !== null;
  if (remainingM <= ARRIVED_WITHIN_M || match.hasArrived) {
    return { kind: 'arrived' };
  }
  if (isOff) {
    const step = stopAt(line, fix);
    if (step) return { kind: 'atStop', name: step.stop?.name ?? '' };
    return { kind: 'offRoute' };
  }
  if (isWrongWay(progress)) return { kind: 'wrongWay' };
  const cues = cuesAhead(line, match.alongM, progress.furthestM);
  return { kind: 'onLine', remainingM, cues };
}

function pointAt(
  { destination, target }: TakenDetour,
  { fix, heading }: Motion
): Guidance {
  const degrees = degreesTurned(heading ?? 0, bearingBetween(fix, target));
  const quarter = Math.round(degrees / 90);
  const names = heading === null ? COMPASS_POINTS : SIDES;
  return {
    kind: 'pointer',
    destination,
    distanceM: metresBetween(fix, target),
    direction: names.at(quarter) ?? names[0],
  };
}

function alongDetour(
  detour: TakenDetour,
  route: FollowedLine | null,
  motion: Motion
): Guidance {
  const { followed, rejoinM, destination } = detour;
  if (hasReached(detour, motion.fix)) return { kind: 'arrived' };
  if (!isOnLine(followed)) return pointAt(detour, motion);

  const { line, match, progress } = followed;
  const facesAway =
    match.alongM < TURNED_ROUND_M && leadsBack(line, motion.heading);
  if (facesAway || isWrongWay(progress)) {
    return { kind: 'turnRound' };
  }
  const remainingM = line.lengthM - match.alongM;
  const cues = cuesAhead(line, match.alongM, progress.furthestM);
  const turns = cues.filter(
    ({ step }) => step.manoeuvre !== 'arrive' || destination.kind === 'finish'
  );
  // The way back runs on into the route's own turns.
  const beyond =
    destination.kind === 'route' && route && rejoinM !== null
      ? cuesAhead(route.line, rejoinM - remainingM, rejoinM)
      : [];
  return {
    kind: 'onLine',
    remainingM,
    cues: [...turns, ...beyond].slice(0, MAX_CUES),
  };
}

/** Null with nothing to follow. */
export function guidanceOf(
  { route, detour, motion, isGoingHome }: Guide,
  now: number
): Guidance | null {
  if (motion && hasLostGps(motion, now)) return { kind: 'noGps' };
  if (!route && !detour) return null;
  if (!motion) return { kind: 'notJoined' };
  if (detour) return alongDetour(detour, route, motion);
  if (isGoingHome) return { kind: 'goingHome' };
  return route && alongRoute(route, motion);
}
