// One ride with its attendees, as one rider may see it.

import { liveStateOf, type Attendee, type Ride } from '@softpedal/shared';
import type { Context } from '../../context';
import { notFound } from '../../helpers/errors';
import { liveSnapshot } from '../live/snapshot';
import { attendeesSeenBy } from './attendees';
import { regroupPointsFor } from './regroupPoints';
import { loadSummaries } from './summaries';

async function listAttendees(
  context: Context,
  viewerId: string,
  rideId: string,
  viewerIsGoing: boolean
): Promise<Attendee[]> {
  const rows = await attendeesSeenBy(context, viewerId, rideId);
  // A stop is news of a position, so it passes the same gate.
  const live =
    viewerIsGoing && rows.some(row => row.stopped)
      ? await liveSnapshot(context, viewerId, rideId)
      : [];
  const stoppedIds = new Set(
    live
      .filter(({ status }) => status === 'stopped')
      .map(({ userId }) => userId)
  );

  return rows.map(({ userId, displayName, photoUrl, rsvp, ...row }) => {
    const showsLive =
      userId === viewerId || (viewerIsGoing && rsvp === 'going');
    const stopped = stoppedIds.has(userId);
    return {
      rideId,
      userId,
      displayName,
      photoUrl,
      rsvp,
      phase: showsLive ? row.phase : 'waiting',
      liveState: showsLive ? liveStateOf({ ...row, stopped }) : 'idle',
    };
  });
}

export async function findRide(
  context: Context,
  userId: string,
  rideId: string
): Promise<Ride | null> {
  const [summary] = await loadSummaries(
    context.db.selectFrom('rides').where('id', '=', rideId),
    userId
  );
  if (!summary) return null;
  const isGoing = summary.myRsvp === 'going';
  return {
    ...summary,
    attendees: await listAttendees(context, userId, rideId, isGoing),
    regroupPoints: isGoing
      ? await regroupPointsFor(context, userId, rideId)
      : [],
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
