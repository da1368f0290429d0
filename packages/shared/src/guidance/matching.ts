// Follows a rider along a route. Where the route passes more than once, each
// pass is a guess, and the one that best explains the rider's movement leads.

import { SECOND_MS } from '../common/time';
import { metresBetween } from '../geometry/distance';
import type { TimedPoint } from '../tracks/fixes';
import { passesNear, type Pass, type PreparedRoute } from './preparedRoute';

const MAX_GUESSES = 6;
/** How far a rider must go before we accept that they skipped along the route. */
const JUMP_COST_M = 300;
/** A guess stays likely until about 100 m of riding has gone against it. */
const DOUBT_M = 200;
/** With nothing else to go by, the pass that needs the least riding wins. */
const WHOLE_ROUTE_COST_M = 30;
const BRISK_METRES_PER_SECOND = 14;
const SILENCE_MS = 30 * SECOND_MS;
const NEARBY_M = 100;
export const ARRIVED_WITHIN_M = 30;

interface Guess extends Pass {
  /** The metres of movement that it explains worse than the best guess does. */
  costM: number;
}

export interface RouteMatch {
  alongM: number;
  /** Null while the rider is away from the route. `alongM` then stands still. */
  offM: number | null;
  /** The last fix on the route. */
  fix: TimedPoint;
  guesses: Guess[];
  /** How much of the route the rider was seen to ride. */
  followedM: number;
  /** The last fix put the rider on another part of the route. */
  hasSkipped: boolean;
  hasArrived: boolean;
}

function skipCost(route: PreparedRoute, skippedM: number): number {
  const weight = skippedM < 0 ? -2 : 1;
  return (weight * WHOLE_ROUTE_COST_M * skippedM) / route.lengthM;
}

function costOfReaching(
  route: PreparedRoute,
  match: RouteMatch,
  pass: Pass,
  movedM: number,
  silentMs: number
): number {
  const unseenM =
    silentMs > SILENCE_MS
      ? (silentMs / SECOND_MS) * BRISK_METRES_PER_SECOND
      : 0;
  const costs = match.guesses.map(guess => {
    const gainedM = pass.alongM - guess.alongM;
    const wasRiddenUnseen = gainedM >= movedM && gainedM <= unseenM;
    const unexplainedM = wasRiddenUnseen ? 0 : Math.abs(gainedM - movedM);
    const isSkip = wasRiddenUnseen || unexplainedM > JUMP_COST_M;
    return (
      guess.costM +
      Math.min(unexplainedM, JUMP_COST_M) +
      (isSkip ? skipCost(route, gainedM) : 0)
    );
  });
  return Math.min(...costs);
}

/** Nearness only breaks ties: added up, it would pull a waiting rider onto a crossing road. */
function byLikelihood(a: Guess, b: Guess): number {
  return a.costM - b.costM + (a.offM - b.offM) / 2;
}

/** Where a loop's ends meet, someone who has not ridden it is at its start. */
function preferStart(route: PreparedRoute, guesses: Guess[]): Guess[] {
  const [best] = guesses;
  const start = guesses.find(guess => guess.alongM < NEARBY_M);
  if (!best || !start || best.alongM < route.lengthM - NEARBY_M) return guesses;
  return [
    { ...start, costM: best.costM },
    ...guesses.filter(guess => guess !== start),
  ];
}

/** Null until the rider joins the route. */
export function matchToRoute(
  route: PreparedRoute,
  match: RouteMatch | null,
  fix: TimedPoint
): RouteMatch | null {
  const movedM = match ? metresBetween(match.fix, fix) : 0;
  const ranked = passesNear(route, fix)
    .map(pass => ({
      alongM: pass.alongM,
      offM: pass.offM,
      costM: match
        ? costOfReaching(route, match, pass, movedM, fix.t - match.fix.t)
        : skipCost(route, pass.alongM),
    }))
    .sort(byLikelihood);
  const followedM = match?.followedM ?? 0;
  const hasRiddenIt = followedM > route.lengthM / 2;
  const guesses = (hasRiddenIt ? ranked : preferStart(route, ranked)).slice(
    0,
    MAX_GUESSES
  );
  const [best] = guesses;

  const carriesOn = ({ alongM }: Guess): boolean =>
    !match || Math.abs(alongM - match.alongM) <= 2 * movedM + NEARBY_M;
  const isBesideAnotherPart = movedM < JUMP_COST_M && !guesses.some(carriesOn);
  if (!best || isBesideAnotherPart) return match && { ...match, offM: null };

  const gainedM = match && carriesOn(best) ? best.alongM - match.alongM : 0;
  const isAtEnd = route.lengthM - best.alongM <= ARRIVED_WITHIN_M;
  return {
    alongM: best.alongM,
    offM: best.offM,
    fix,
    guesses: guesses.map(guess => ({
      ...guess,
      costM: guess.costM - best.costM,
    })),
    followedM: followedM + gainedM,
    hasSkipped: !carriesOn(best),
    hasArrived: (match?.hasArrived ?? false) || (hasRiddenIt && isAtEnd),
  };
}

/** Of the places where the rider may well be, the one nearest to `targetM`. */
export function likelyPlaceNear(match: RouteMatch, targetM: number): number {
  return match.guesses.reduce(
    (nearestM, { alongM, costM }) =>
      costM <= DOUBT_M &&
      Math.abs(alongM - targetM) < Math.abs(nearestM - targetM)
        ? alongM
        : nearestM,
    match.alongM
  );
}
