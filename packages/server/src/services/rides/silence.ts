// Riders who are no longer heard from: the organizer's "Everyone home", and
// closing recordings that nobody will finish.

import {
  GONE_SILENT_AFTER_MS,
  isRecordingPhase,
  MINUTE_MS,
  RECORDING_PHASES,
  type HomeCheck,
  type HomeStatus,
} from '@softpedal/shared';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import { fromNow } from '../../helpers/clock';
import { findVisibleRide, lockRide, requireOrganizer } from './access';
import { attendeesSeenBy, findAttendee, type AttendeeRow } from './attendees';
import { completePhase, writePhase } from './presses';

/** Longer than a valley with no signal, and soon enough to go and look. */
const WORRY_AFTER_MS = 15 * MINUTE_MS;

function isSilentSince({ phase, heardAt }: AttendeeRow, since: Date): boolean {
  return isRecordingPhase(phase) && heardAt !== null && heardAt < since;
}

function homeStatusOf(rider: AttendeeRow, worryBefore: Date): HomeStatus {
  if (rider.phase === 'waiting') return 'notStarted';
  if (rider.phase === 'finished') return 'finished';
  if (rider.phase === 'goneSilent') return 'silent';
  return isSilentSince(rider, worryBefore) ? 'silent' : 'out';
}

export async function whoIsHome(
  context: Context,
  userId: string,
  rideId: string
): Promise<HomeCheck[]> {
  requireOrganizer(await findVisibleRide(context, userId, rideId), userId);
  const worryBefore = fromNow(context.clock, -WORRY_AFTER_MS);
  const riders = await attendeesSeenBy(context, userId, rideId);
  return riders
    .filter(rider => rider.rsvp === 'going')
    .map(rider => {
      const at = rider.phase === 'finished' ? rider.phaseAt : rider.heardAt;
      return {
        userId: rider.userId,
        displayName: rider.displayName,
        photoUrl: rider.photoUrl,
        status: homeStatusOf(rider, worryBefore),
        sos: rider.sosActive,
        at: at?.toISOString() ?? null,
      };
    });
}

export async function closeSilentRecordings(context: Context): Promise<void> {
  const closeBefore = fromNow(context.clock, -GONE_SILENT_AFTER_MS);
  const silent = await context.db
    .selectFrom('attendees')
    .select(['rideId', 'userId'])
    .where('phase', 'in', RECORDING_PHASES)
    .where('heardAt', '<', closeBefore)
    .execute();

  for (const { rideId, userId } of silent) {
    const change = await inTransaction(context, async inner => {
      const ride = await lockRide(inner, rideId);
      const rider = await findAttendee(inner, rideId, userId);
      if (!rider || !isSilentSince(rider, closeBefore)) return null;
      return writePhase(inner, ride, rider, {
        phase: 'goneSilent',
        phaseAt: context.clock.now(),
      });
    });
    if (change) await completePhase(context, change);
  }
}
