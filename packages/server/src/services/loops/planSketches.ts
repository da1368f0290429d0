// Routes sketched loops just as the builder will, and scores what comes of each.

import {
  climbsAlong,
  decodeLine,
  distancesAlong,
  indexAlong,
  metresBetween,
  pointAlong,
  type Loop,
  type Poi,
  type RoutePlan,
} from '@softpedal/shared';
import type { TaskContext } from '../../context';
import { toRoutingPoints } from '../routes/planRoute';
import type { StopRow } from '../stops/stops';
import { appealOf, stopAt } from './cafes';
import { withoutExcursions } from './excursions';
import { footprintOf } from './footprint';
import { takesFerry } from './links';
import { shapeScore, type Sketch } from './sketchLoops';
import { goesRound, loopScore, type Wish } from './wish';

export interface PlannedLoop extends Sketch {
  loop: RoutePlan & Pick<Loop, 'waypoints' | 'stop'>;
  /** By how much its score is worse than its sketch's. */
  letdown: number;
}

function stopOn(plan: RoutePlan, cafe: StopRow, wish: Wish): Poi | null {
  const { alongM = 0 } = plan.steps.find(step => step.stop) ?? {};
  const line = decodeLine(plan.polyline);
  const distances = distancesAlong(line);
  const gainM =
    climbsAlong(plan.elevations)[indexAlong(distances, alongM)] ?? 0;
  const stop = stopAt(cafe, { distanceM: alongM, gainM }, plan.distanceM, wish);
  const offRouteM = metresBetween(cafe, pointAlong(line, distances, alongM));
  return stop && { ...stop, alongM, offRouteM: Math.round(offRouteM) };
}

function judge(
  sketch: Sketch,
  plan: RoutePlan,
  wish: Wish
): PlannedLoop | null {
  const { start } = wish;
  const { cafe } = sketch;
  const footprint = footprintOf(plan, start);
  const { tally } = footprint;
  const stop = cafe ? stopOn(plan, cafe, wish) : null;
  if (takesFerry(plan) || !goesRound(tally) || (cafe && !stop)) return null;
  const score =
    loopScore(tally, wish) +
    shapeScore(start, sketch.waypoints, tally.distanceM) -
    (cafe && stop ? appealOf(cafe, stop.opening.state) : 0);
  const waypoints = [start, ...sketch.waypoints, start];
  return {
    ...sketch,
    footprints: [footprint],
    tally,
    score,
    letdown: score - sketch.score,
    loop: { ...plan, waypoints, stop },
  };
}

async function plansOf(
  context: TaskContext,
  sketches: Sketch[],
  { start }: Wish
): Promise<[Sketch, RoutePlan][]> {
  const requests = await Promise.all(
    sketches.map(async ({ waypoints }) => ({
      waypoints: await toRoutingPoints(context, [start, ...waypoints, start]),
      roads: 'quiet' as const,
    }))
  );
  const plans = await context.askMaps('planEach', requests);
  return sketches.flatMap((sketch, index) => {
    const plan = plans[index];
    return plan ? [[sketch, plan]] : [];
  });
}

/** Leaves out those that turn out not to do. */
export async function planSketches(
  context: TaskContext,
  sketches: Sketch[],
  wish: Wish
): Promise<PlannedLoop[]> {
  const firstTries = await plansOf(context, sketches, wish);
  const mended = firstTries.map(([sketch, plan]) => ({
    ...sketch,
    waypoints: withoutExcursions(
      sketch.waypoints,
      footprintOf(plan, wish.start).steps
    ),
  }));
  // The engine remembers its legs, so only those beside a moved waypoint cost time.
  const planned = await plansOf(context, mended, wish);
  return planned.flatMap(([sketch, plan]) => judge(sketch, plan, wish) ?? []);
}
