// Start, Pause, Resume and Finish, which may arrive long after the press.

import {
  isClosedPhase,
  liveStateOf,
  phaseAfter,
  type RidePress,
  type RiderPhase,
} from '@softpedal/shared';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import { ApiError, notFound } from '../../helpers/errors';
import { announceChange, sendFrame } from '../announce';
import { storeTrackTotals } from '../tracks/totals';
import { lockRide, type RideRow } from './access';
import { attendeeIds, findAttendee, type AttendeeRow } from './attendees';
import { announceRide } from './news';
import { clampPressTime } from './pressTime';
import { countRouteRider, joinByStarting, notifyFirstStart } from './starting';
import { updateRideState } from './state';

export interface PhaseChange {
  ride: RideRow;
  rider: AttendeeRow;
  /** The ride's state or its list of riders changed too. */
  changesRide: boolean;
}

/** A press with no believable time counts as the rider's latest. */
function timeOfPress({ clock }: Context, last: Date | null, at?: string): Date {
  const now = clock.now();
  return clampPressTime(clock, at) ?? (last && last > now ? last : now);
}

/** Call with the ride locked. */
export async function writePhase(
  context: Context,
  ride: RideRow,
  before: AttendeeRow,
  change: { phase: RiderPhase; phaseAt: Date; heardAt?: Date }
): Promise<PhaseChange> {
  const restarts = isClosedPhase(before.phase) && !isClosedPhase(change.phase);
  const rider = await context.db
    .updateTable('attendees')
    .set({
      ...change,
      stopped: false,
      restartedAt: restarts ? change.phaseAt : before.restartedAt,
    })
    .where('rideId', '=', ride.id)
    .where('userId', '=', before.userId)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('ride'));
  const state = await updateRideState(context, ride);
  return { ride, rider, changesRide: state !== ride.state };
}

/** Call once the change is committed. */
export async function completePhase(
  context: Context,
  { rider, changesRide }: PhaseChange
): Promise<void> {
  const { rideId, userId, phase } = rider;
  if (changesRide) {
    await announceRide(context, rideId);
  } else {
    // The others need only the frame below, and not to fetch the ride again.
    await context.bus.publish({ kind: 'rideChanged', rideId });
    await announceChange(context, [userId], 'rides');
  }
  if (rider.rsvp === 'going') {
    const viewerIds = await attendeeIds(context, rideId, ['going'], userId);
    await sendFrame(context, viewerIds, {
      type: 'liveState',
      rideId,
      userId,
      phase,
      liveState: liveStateOf({ ...rider, stopped: false }),
    });
  }
  if (isClosedPhase(phase)) {
    await context.liveWriter.flush();
    await storeTrackTotals(context, rider);
  }
}

async function applyPress(
  context: Context,
  userId: string,
  rideId: string,
  press: RidePress,
  at?: string
): Promise<PhaseChange | ApiError> {
  const ride = await lockRide(context, rideId);
  const own = await findAttendee(context, rideId, userId);
  const phaseAt = timeOfPress(context, own?.phaseAt ?? null, at);
  const joins = press === 'start' && own?.rsvp !== 'going';
  const rider =
    press === 'start'
      ? await joinByStarting(context, ride, userId, own, phaseAt)
      : (own ?? notFound('ride'));
  if (rider instanceof ApiError) return rider;

  const phase = phaseAfter(rider.phase, press);
  // "Gone silent" was the server's guess, so any word from the rider beats it.
  const lastPressAt = rider.phase === 'goneSilent' ? null : rider.phaseAt;
  const isOutdated = lastPressAt !== null && phaseAt < lastPressAt;
  // A second Finish with a date of its own may have overtaken its Start.
  const isRepeatedFinish = !at && phase === 'finished' && rider.phase === phase;
  if (!phase || isOutdated || isRepeatedFinish) {
    return { ride, rider, changesRide: joins };
  }
  const change = await writePhase(context, ride, rider, {
    phase,
    phaseAt,
    heardAt: context.clock.now(),
  });
  if (press === 'start') await countRouteRider(context, ride, userId);
  return { ...change, changesRide: change.changesRide || joins };
}

export async function pressButton(
  context: Context,
  userId: string,
  rideId: string,
  press: RidePress,
  at?: string
): Promise<void> {
  const change = await inTransaction(context, inner =>
    applyPress(inner, userId, rideId, press, at)
  );
  // Thrown only now, so that what a refused Start leaves behind is committed.
  if (change instanceof ApiError) throw change;
  await completePhase(context, change);
  if (press === 'start')
    await notifyFirstStart(context, change.ride, change.rider);
}
