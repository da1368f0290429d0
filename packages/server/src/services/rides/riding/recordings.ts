// Where a rider is with their own recording of a ride. It is theirs whether or
// not they have a place, so none of this reads or writes attendance.

import { isClosedPhase, type RiderPhase } from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { notFound } from '../../../helpers/errors';
import { rideOpenTo, rideVisibleTo } from '../access';
import { findAttendee, type AttendeeRow } from '../attendees';

/** A condition for a query that has the `attendees` table. */
export const hasRidden = sql<boolean>`(phase <> 'waiting' or exists (
  select from samples
  where samples.ride_id = attendees.ride_id and samples.user_id = attendees.user_id
))`;

/**
 * The row that a rider's presses and samples hang on. A phone with no signal
 * may hold a ride that has since been deleted, or whose group its rider has left.
 */
export async function openRecording(
  context: Context,
  rideId: string,
  userId: string
): Promise<AttendeeRow> {
  const existing = await findAttendee(context, rideId, userId);
  if (existing) return existing;
  await sql`
    insert into attendees (ride_id, user_id)
    select id, ${userId} from rides
    where id = ${rideId} and not solo and (
      ${rideVisibleTo(userId)} or ${rideOpenTo(userId)}
      or (visibility = 'group' and group_id in (
        select group_id from past_memberships
        where user_id = ${userId} and left_at > rides.created_at
      ))
    )
    on conflict do nothing
  `.execute(context.db);
  const opened = await findAttendee(context, rideId, userId);
  if (!opened) throw notFound('ride');
  return opened;
}

/** It would cut off all that the rider goes on to record. */
async function undoEndTrim(
  { db }: Pick<Context, 'db'>,
  { rideId, userId }: AttendeeRow
): Promise<void> {
  await db
    .updateTable('tracks')
    .set({ toT: null })
    .where(track => track.and({ rideId, userId }))
    .execute();
}

/** Call with the ride locked, and `updateRideState` afterwards. */
export async function writePhase(
  { db }: Context,
  before: AttendeeRow,
  change: { phase: RiderPhase; phaseAt: Date; heardAt?: Date }
): Promise<void> {
  const restarts = isClosedPhase(before.phase) && !isClosedPhase(change.phase);
  const setsOut = change.phase === 'out' && before.phase !== 'out';
  await db
    .updateTable('attendees')
    .set({
      ...change,
      stopped: false,
      restartedAt: restarts ? change.phaseAt : before.restartedAt,
      signal: isClosedPhase(change.phase) ? null : before.signal,
      homeTick: setsOut ? null : before.homeTick,
    })
    .where('rideId', '=', before.rideId)
    .where('userId', '=', before.userId)
    .execute();
  if (restarts) await undoEndTrim({ db }, before);
}

/**
 * Those who finished a ride that is still to come have not started it. They
 * keep their tracks, and no press or position from before counts any more.
 */
export async function resetRecordings(
  { db, clock }: Context,
  rideId: string,
  userIds: string[]
): Promise<void> {
  const now = clock.now();
  await db
    .updateTable('attendees')
    .set({ phase: 'waiting', phaseAt: now, restartedAt: now, heardAt: null })
    .where('rideId', '=', rideId)
    .where(sql<boolean>`user_id = any(${userIds})`)
    .where('phase', 'in', ['finished', 'goneSilent'])
    .execute();
}
