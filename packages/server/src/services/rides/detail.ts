// One ride with its attendees, as one rider may see it.

import {
  liveStateOf,
  managesRide,
  UNDERWAY_STATES,
  type Attendee,
  type Ride,
  type RideSummary,
} from '@softpedal/shared';
import type { Context } from '../../context';
import { notFound } from '../../helpers/errors';
import { findStrangers } from '../live/roster';
import { liveSnapshot } from '../live/snapshot';
import { mayPlanOnRoute } from '../routes/access';
import { namedAttendees } from './attendees';
import { regroupPointsFor } from './riding/regroupPoints';
import { loadSummaries } from './summaries';

/** A stop is news of a position, so it passes the same gate. */
async function stoppedRiderIds(
  context: Context,
  viewerId: string,
  rideId: string
): Promise<string[]> {
  const live = await liveSnapshot(context, viewerId, rideId);
  return live
    .filter(({ status }) => status === 'stopped')
    .map(({ userId }) => userId);
}

async function listAttendees(
  context: Context,
  viewerId: string,
  ride: RideSummary
): Promise<Attendee[]> {
  if (ride.trackOnly) return [];
  const rows = await namedAttendees(context, viewerId, ride.id);
  const viewerIsGoing = ride.myRsvp === 'going';
  const viewerManages = managesRide(ride, viewerId);
  const seesEveryAnswer =
    viewerManages ||
    ride.myGroupRole !== null ||
    rows.some(row => row.userId === viewerId && row.wasInvited);
  const stoppedIds =
    viewerIsGoing && rows.some(row => row.stopped)
      ? await stoppedRiderIds(context, viewerId, ride.id)
      : [];

  return rows.flatMap(({ userId, rsvp, isBlocked, ...row }) => {
    const isSelf = userId === viewerId;
    const isShown = isSelf || rsvp === 'going' || seesEveryAnswer;
    // A leader still sees a blocked rider's name, so as to remove them.
    if (!rsvp || !isShown || (isBlocked && !viewerManages)) return [];
    const showsLive =
      isSelf || (viewerIsGoing && rsvp === 'going' && !isBlocked);
    const showsSignal = isSelf || (showsLive && row.phase === 'waiting');
    const stopped = stoppedIds.includes(userId);
    return {
      rideId: ride.id,
      userId,
      displayName: row.displayName,
      photoUrl: row.photoUrl,
      rsvp,
      role: row.role,
      phase: showsLive ? row.phase : 'waiting',
      liveState: showsLive ? liveStateOf({ ...row, stopped }) : 'idle',
      signal: showsSignal ? row.signal : null,
    };
  });
}

export async function findRide(
  context: Context,
  userId: string,
  rideId: string
): Promise<Ride | null> {
  const [ride] = await loadSummaries(context, userId, [rideId]);
  if (!ride) return null;
  const isGoing = ride.myRsvp === 'going';
  const strangers =
    isGoing && UNDERWAY_STATES.includes(ride.state)
      ? await findStrangers(context, rideId, userId)
      : { strangerIds: [], strangerToIds: [] };
  return {
    ...ride,
    ...strangers,
    attendees: await listAttendees(context, userId, ride),
    regroupPoints: isGoing
      ? await regroupPointsFor(context, userId, rideId)
      : [],
    mayReuseRoute: await mayPlanOnRoute(context, userId, ride.routeId),
  };
}

export async function getRide(
  context: Context,
  userId: string,
  rideId: string
): Promise<Ride> {
  const ride = await findRide(context, userId, rideId);
  if (!ride) throw notFound('ride');
  return ride;
}
