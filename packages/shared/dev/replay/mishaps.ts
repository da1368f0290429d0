// What goes wrong on the replayed ride. Raj is late, Tom punctures and Ana stays
// with him, Maya misses a turn, and Ivy goes home early.

import {
  bearingBetween,
  degreesTurned,
  encodeLine,
  pointBetween,
  prepareRoute,
  type FindWays,
  type Guide,
  type PreparedRoute,
} from '../../src';
import { passesNear } from '../../src/guidance/preparedRoute';
import type { Random } from './noise';
import { pointOn, type Peloton, type SimulatedRider } from './peloton';

const LATE_SECONDS = 12 * 60;
const REPAIR_SECONDS = 6 * 60;
const FINDS_BUTTON_SECONDS = 10;
const FRONT_STOPS_AFTER_SECONDS = 70;
const TURNS_BACK_AFTER_M = 220;

export interface Mishaps {
  /** The second at which each happened. */
  times: { punctured?: number; pressed?: number; strayed?: number };
  /** Answers whether the front must wait for somebody. */
  strike(second: number, mayasGuide: Guide): boolean;
}

interface WrongRoad {
  atM: number;
  line: PreparedRoute;
}

/** A real road that goes straight on where the route turns. */
async function findWrongRoad(
  route: PreparedRoute,
  fromM: number,
  findWays: FindWays
): Promise<WrongRoad> {
  for (const { alongM } of route.steps.filter(step => step.alongM > fromM)) {
    const before = pointOn(route, alongM - 30);
    const from = pointOn(route, alongM);
    const targets = [pointBetween(before, from, 20)];
    const [way] = await findWays({ from, targets });
    if (!way || way.distanceM < 2 * TURNS_BACK_AFTER_M) continue;
    const line = prepareRoute(way);
    const turned = degreesTurned(
      bearingBetween(before, from),
      bearingBetween(from, pointOn(line, 30))
    );
    const leavesRoute = [100, TURNS_BACK_AFTER_M, 400].every(
      metres => passesNear(route, pointOn(line, metres)).length === 0
    );
    if (leavesRoute && Math.abs(turned) < 45) return { atM: alongM, line };
  }
  throw new Error('The route has no turn to miss.');
}

/** She rides on for a while, and then does as her phone says. */
function steerBack(maya: SimulatedRider, wrong: WrongRoad, guide: Guide): void {
  const { ownRoad } = maya;
  const { followed, rejoinM } = guide.detour ?? {};
  if (!ownRoad) return;
  if (ownRoad.line !== wrong.line) {
    if (ownRoad.alongM >= ownRoad.line.lengthM) maya.ownRoad = null;
  } else if (
    ownRoad.alongM > TURNS_BACK_AFTER_M &&
    followed?.match &&
    rejoinM
  ) {
    if ((followed.match.offM ?? Infinity) > 25) return;
    maya.ownRoad = { line: followed.line, alongM: followed.match.alongM };
    maya.alongM = rejoinM;
  }
}

function roadHome(route: PreparedRoute, alongM: number): PreparedRoute {
  const from = pointOn(route, alongM);
  const home = pointBetween(from, pointOn(route, route.lengthM / 3), 0.15);
  return prepareRoute({ polyline: encodeLine([from, home]), steps: [] });
}

export async function planMishaps(
  route: PreparedRoute,
  { riders, headM }: Peloton,
  random: Random,
  options: { findWays: FindWays; pressesButton: boolean }
): Promise<Mishaps> {
  const { Tom: tom, Ana: ana, Maya: maya, Ivy: ivy, Raj: raj } = riders;
  const placeAt = (share: number): number =>
    route.lengthM * (share + 0.1 * random());
  const punctureM = placeAt(0.65);
  const leavingM = placeAt(0.8);
  const wrong = await findWrongRoad(route, placeAt(0.15), options.findWays);
  const times: Mishaps['times'] = {};
  const isMissed = (
    rider: SimulatedRider,
    since: number,
    second: number
  ): boolean =>
    second - since > FRONT_STOPS_AFTER_SECONDS &&
    (rider.ownRoad !== null || headM() - rider.alongM > 80);
  Object.assign(raj, { isAbsent: true, signal: 'late' });

  function strike(second: number, mayasGuide: Guide): boolean {
    if (second === LATE_SECONDS) raj.isAbsent = false;

    if (!times.punctured && tom.alongM >= punctureM) {
      times.punctured = second;
      tom.standsUntil = ana.standsUntil = second + REPAIR_SECONDS;
    }
    const pressesAt = (times.punctured ?? NaN) + FINDS_BUTTON_SECONDS;
    if (options.pressesButton && second === pressesAt) {
      times.pressed = second;
      tom.signal = 'mechanical';
    }

    if (!times.strayed && maya.alongM >= wrong.atM) {
      times.strayed = second;
      maya.ownRoad = { line: wrong.line, alongM: 0 };
    }
    steerBack(maya, wrong, mayasGuide);

    if (!ivy.ownRoad && ivy.alongM >= leavingM) {
      ivy.signal = 'goingHome';
      ivy.ownRoad = { line: roadHome(route, ivy.alongM), alongM: 0 };
    }
    if (ivy.ownRoad)
      ivy.isAbsent = ivy.ownRoad.alongM >= ivy.ownRoad.line.lengthM;

    return (
      isMissed(tom, times.punctured ?? Infinity, second) ||
      isMissed(maya, times.strayed ?? Infinity, second)
    );
  }

  return { times, strike };
}
