// How far a rider has to go along their ride's route, and how long that takes.

import {
  cleanSamples,
  matchToRoute,
  metresBetween,
  outlookAt,
  paceSoFarKmh,
  prepareRoute,
  secondsToFinish,
  trackTotals,
  visibleSamples,
  type RouteMatch,
} from '@softpedal/shared';
import type { TaskContext } from '../../context';
import { listZones } from '../safety/zones';
import { loadSamples, type TrackKey } from '../tracks/samples';

/** Room for a café beside the route. Further off, they may be going anywhere. */
const NEAR_ROUTE_M = 500;

export interface WayLeft {
  metres: number;
  seconds: number;
}

/** Follows the whole track, since a route may pass the same place twice. */
export async function estimateWayLeft(
  context: TaskContext,
  track: TrackKey
): Promise<WayLeft | null> {
  const plan = await context.db
    .selectFrom('rides')
    .innerJoin('routes', 'routes.id', 'routeId')
    .select(['polyline', 'steps', 'paceBand'])
    .where('rides.id', '=', track.rideId)
    .executeTakeFirst();
  if (!plan) return null;

  const route = prepareRoute(plan);
  const samples = visibleSamples(
    cleanSamples(
      await loadSamples(context, track),
      context.clock.now().getTime()
    ),
    await listZones(context, track.userId)
  );
  let match: RouteMatch | null = null;
  for (const sample of samples) match = matchToRoute(route, match, sample);
  const last = samples.at(-1);
  if (!match || !last || metresBetween(match.fix, last) > NEAR_ROUTE_M)
    return null;

  const outlook = outlookAt(
    route,
    match.hasArrived ? route.lengthM : match.alongM
  );
  const kmh = paceSoFarKmh(trackTotals(samples), plan.paceBand);
  return { metres: outlook.remainingM, seconds: secondsToFinish(outlook, kmh) };
}
