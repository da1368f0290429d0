// Start, Pause, Resume and Finish, which may arrive long after the press. The
// phone's clock orders the rider's own presses, and never wins them a place.

import {
  isClosedPhase,
  liveStateOf,
  phaseAfter,
  type RidePress,
} from '@softpedal/shared';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/database';
import { notFound } from '../../../helpers/errors';
import { announceChange, sendFrame } from '../../announce';
import { storeTrackTotals } from '../../tracks/totals';
import type { RideRow } from '../access';
import { announceAnswer, announcePlans } from '../announceRides';
import { attendeeIds, findAttendee, type AttendeeRow } from '../attendees';
import { lockRide } from '../locks';
import { updateRideState } from '../state';
import { openRecording, writePhase } from './recordings';
import { countRouteRider, joinByStarting, notifyOfStart } from './starting';

export interface PhaseChange {
  rider: AttendeeRow;
  changesState: boolean;
  changesAnswer: boolean;
}

/** A press with no date, or one in the future, counts as the rider's latest. */
function timeOfPress({ clock }: Context, last: Date | null, at?: string): Date {
  const now = clock.now();
  if (at && new Date(at) <= now) return new Date(at);
  return last && last > now ? last : now;
}

/** Call last in the transaction, with the ride and rider as they were before. */
export async function applyPhaseToRide(
  transaction: Context,
  ride: RideRow,
  before: AttendeeRow
): Promise<PhaseChange> {
  const { state } = await updateRideState(transaction, ride.id);
  const rider = await findAttendee(transaction, ride.id, before.userId);
  if (!rider) throw notFound('ride');
  return {
    rider,
    changesState: state !== ride.state,
    changesAnswer: rider.rsvp !== before.rsvp,
  };
}

/** Call once the change is committed. */
export async function completePhase(
  context: Context,
  { rider, changesState, changesAnswer }: PhaseChange
): Promise<void> {
  const { rideId, userId, phase } = rider;
  if (changesState) {
    await announcePlans(context, [rideId]);
  } else if (changesAnswer) {
    await announceAnswer(context, rideId);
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
  transaction: Context,
  userId: string,
  rideId: string,
  press: RidePress,
  at?: string
): Promise<PhaseChange> {
  const ride = await lockRide(transaction, rideId);
  const rider =
    press === 'start'
      ? await openRecording(transaction, rideId, userId)
      : await findAttendee(transaction, rideId, userId);
  if (!rider) throw notFound('ride');

  const phase = phaseAfter(rider.phase, press);
  const phaseAt = timeOfPress(transaction, rider.phaseAt, at);
  // "Gone silent" was the server's guess, so any word from the rider beats it.
  const lastPressAt = rider.phase === 'goneSilent' ? null : rider.phaseAt;
  const isOutdated = lastPressAt !== null && phaseAt < lastPressAt;
  // A second Finish with a date of its own may have overtaken its Start.
  const isRepeatedFinish = !at && phase === 'finished' && rider.phase === phase;
  if (!phase || isOutdated || isRepeatedFinish) {
    return { rider, changesState: false, changesAnswer: false };
  }

  const heardAt = transaction.clock.now();
  await writePhase(transaction, rider, { phase, phaseAt, heardAt });
  if (press === 'start') {
    await joinByStarting(transaction, ride, rider, phaseAt);
    await countRouteRider(transaction, ride, userId);
    await notifyOfStart(transaction, ride, userId);
  }
  return applyPhaseToRide(transaction, ride, rider);
}

export async function pressButton(
  context: Context,
  userId: string,
  rideId: string,
  press: RidePress,
  at?: string
): Promise<void> {
  const change = await inTransaction(context, transaction =>
    applyPress(transaction, userId, rideId, press, at)
  );
  await completePhase(context, change);
}
