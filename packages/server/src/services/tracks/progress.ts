// How far a rider who is out has come along their ride's route, and at what pace.

import {
  isRecordingPhase,
  matchToRoute,
  metresBetween,
  outlookAt,
  paceSoFarKmh,
  prepareRoute,
  riddenSamples,
  STOP_REACH_M,
  trackTotals,
  UNTRIMMED,
  visibleSamples,
  type Outlook,
  type RouteMatch,
} from '@softpedal/shared';
import type { TaskContext } from '../../context';
import { listZones } from '../safety/zones';
import { loadTrack } from './loadTrack';
import type { TrackKey } from './samples';

interface ProgressOnRoute {
  outlook: Outlook;
  speedKmh: number;
}

/**
 * Follows the whole track, since a route may pass the same place twice. Null for
 * a rider further off than a café beside it, who may be going anywhere.
 */
export async function progressOnRoute(
  context: TaskContext,
  track: TrackKey
): Promise<ProgressOnRoute | null> {
  const plan = await context.db
    .selectFrom('rides')
    .innerJoin('routes', 'routes.id', 'routeId')
    .innerJoin('attendees', 'attendees.rideId', 'rides.id')
    .select(['polyline', 'steps', 'paceBand', 'phase'])
    .where('rides.id', '=', track.rideId)
    .where('attendees.userId', '=', track.userId)
    .executeTakeFirst();
  if (!plan || !isRecordingPhase(plan.phase)) return null;

  const route = prepareRoute(plan);
  const edited = await loadTrack(context, track, UNTRIMMED);
  const zones = await listZones(context, track.userId);
  const samples = visibleSamples(edited.samples, zones);
  let match: RouteMatch | null = null;
  for (const sample of samples) match = matchToRoute(route, match, sample);
  const last = samples.at(-1);
  if (!match || !last || metresBetween(match.fix, last) > STOP_REACH_M)
    return null;

  const ridden = visibleSamples(riddenSamples(edited), zones);
  return {
    outlook: outlookAt(route, match.hasArrived ? route.lengthM : match.alongM),
    speedKmh: paceSoFarKmh(trackTotals(ridden), plan.paceBand),
  };
}
