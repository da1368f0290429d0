// When a turn is called: about 20 and about 6 seconds before it, by my speed,
// or once if turns come fast.

import { MINUTE_MS } from '../common/time';
import { secondsAt } from '../geometry/speed';
import type { TurnCue } from '../guidance/guidance';
import type { Motion } from '../guidance/motion';
import type { PreparedRoute } from '../guidance/preparedRoute';
import { stopAt } from '../guidance/routeProgress';
import type { RouteStep } from '../routes/contracts';
import type { Occasion, Scene, WasSaid } from './calls';

const EARLY_SECONDS = 20.5;
const AT_TURN_SECONDS = 6.5;
/** Any nearer, and the two calls would run into each other. */
const ROOM_FOR_TWO_SECONDS = 12;
const TOO_SOON_SECONDS = 8;
/** Someone pulling away from a stop will soon be doing at least this. */
const SLOWEST_KMH = 9;
/** After a wait at a junction, or a second time round, it is news again. */
const FORGOTTEN_AFTER_MS = 2 * MINUTE_MS;
const WAY_OUT_M = 30;
const STAY_MS = 3 * MINUTE_MS;

function keyOf({ alongM, manoeuvre, roadName }: RouteStep): string {
  return `turn ${alongM} ${manoeuvre} ${roadName}`;
}

/** Called on the way in, such a turn would send the rider past the door. */
function isWayOutOf(stop: RouteStep, step: RouteStep): boolean {
  const pastM = step.alongM - stop.alongM;
  return (
    stop.manoeuvre === 'stop' &&
    step !== stop &&
    pastM >= 0 &&
    pastM <= WAY_OUT_M
  );
}

/** The trail gains a point each 100 m, so an old last point means a stay. */
function callsOfWayOut(
  line: PreparedRoute,
  { fix, trail }: Motion
): Occasion[] {
  const stayedSince = trail.at(-1)?.t ?? fix.t;
  const stop = fix.t - stayedSince > STAY_MS && stopAt(line, fix);
  const step = stop && line.steps.find(one => isWayOutOf(stop, one));
  if (!step) return [];
  const call = {
    kind: 'turn',
    step,
    inM: null,
    isReminder: false,
    next: null,
  } as const;
  return [{ call, key: `${keyOf(step)} ${stayedSince}` }];
}

function callsOfNextTurn(
  cues: TurnCue[],
  speedKmh: number,
  wasSaid: WasSaid
): Occasion[] {
  const [cue, following] = cues.filter(({ isReached }) => !isReached);
  if (!cue) return [];
  const { step, inM } = cue;
  const kmh = Math.max(speedKmh, SLOWEST_KMH);
  const seconds = secondsAt(kmh, inM);
  if (seconds > EARLY_SECONDS) return [];

  const name = keyOf(step);
  const early = { key: `${name} early`, againAfterMs: FORGOTTEN_AFTER_MS };
  const atTurn = { key: name, againAfterMs: FORGOTTEN_AFTER_MS };
  const lengthM = (step.followedBy ?? step).alongM - step.alongM;
  const isCrowded =
    following &&
    (secondsAt(kmh, following.inM - inM - lengthM) < TOO_SOON_SECONDS ||
      isWayOutOf(step, following.step));
  const turn = {
    kind: 'turn',
    step,
    next: isCrowded ? following.step : null,
  } as const;

  if (seconds <= AT_TURN_SECONDS) {
    const call = { ...turn, inM: null, isReminder: wasSaid(early) };
    return [{ ...atTurn, call, covers: [early.key] }];
  }
  // Between the two halves of a turn, the next one would be taken for the second.
  const isMidTurn = cues.some(
    earlier =>
      earlier.isReached &&
      (earlier.step.followedBy?.alongM ?? 0) > step.alongM - inM
  );
  if (isMidTurn) return [];
  const covers = seconds < ROOM_FOR_TWO_SECONDS ? [atTurn.key] : [];
  return [{ ...early, call: { ...turn, inM, isReminder: false }, covers }];
}

/** None while I stand or go back, nor from the first fix that lies off the line. */
export function turnOccasions(
  { guide, guidance }: Scene,
  wasSaid: WasSaid
): Occasion[] {
  const { motion, detour, route } = guide;
  const followed = detour ? detour.followed : route;
  const isRolling = motion && motion.speedKmh > 0 && !motion.rest;
  if (!isRolling || followed?.progress.strayFixes !== 0) return [];
  if (guidance?.kind !== 'onLine' || followed.progress.turnedBack) return [];
  const { line } = followed;
  const next = guidance.cues.find(({ isReached }) => !isReached);
  const isWayOut = next && line.stops.some(stop => isWayOutOf(stop, next.step));
  return [
    ...callsOfWayOut(line, motion),
    ...(isWayOut
      ? []
      : callsOfNextTurn(guidance.cues, motion.speedKmh, wasSaid)),
  ];
}
