// Takes a batch of a rider's own samples, however late it comes.

import {
  DAY_MS,
  HOUR_MS,
  isInsideZone,
  isRecordingPhase,
  LIMITS,
  type Sample,
} from '@softpedal/shared';
import type { Context } from '../../context';
import { ApiError, notFound } from '../../helpers/errors';
import { FIXES_FOR_MARKER } from '../live/markers';
import { findAttendee, type AttendeeRow } from '../rides/attendees';
import { listZones } from '../safety/zones';
import { storeSamples } from './samples';
import { storeTrackTotals } from './totals';

/** A fix dated this far from the rest of its batch had a wrong clock. */
const STRAY_MS = 30 * DAY_MS;

function withBelievableTimes(samples: Sample[], now: Date): Sample[] {
  const sorted = samples
    .filter(({ t }) => t <= now.getTime() + HOUR_MS)
    .sort((a, b) => a.t - b.t);
  const middle = sorted[Math.floor(sorted.length / 2)]?.t ?? 0;
  return sorted.filter(({ t }) => Math.abs(t - middle) < STRAY_MS);
}

/** Reads only the two ends of the track. A fresh Start begins the count anew. */
async function refuseIfTooLong(
  { db }: Context,
  { rideId, userId, restartedAt }: AttendeeRow,
  samples: Sample[]
): Promise<void> {
  const believableFrom = (samples[0]?.t ?? 0) - STRAY_MS;
  const stored = db
    .selectFrom('samples')
    .select('t')
    .where('rideId', '=', rideId)
    .where('userId', '=', userId)
    .where('recorded', '=', true)
    .where('t', '>=', Math.max(believableFrom, restartedAt?.getTime() ?? 0))
    .limit(1);
  const { first, last } = await db
    .selectNoFrom([
      stored.orderBy('t', 'asc').as('first'),
      stored.orderBy('t', 'desc').as('last'),
    ])
    .executeTakeFirstOrThrow();
  const times = [first, last, ...samples.map(({ t }) => t)].filter(
    t => t !== null
  );
  if (Math.max(...times) - Math.min(...times) > LIMITS.trackHours * HOUR_MS) {
    throw new ApiError(
      'track_too_long',
      `A track lasts at most ${LIMITS.trackHours} hours.`,
      { hours: LIMITS.trackHours }
    );
  }
}

export async function uploadSamples(
  context: Context,
  userId: string,
  rideId: string,
  given: Sample[]
): Promise<void> {
  const own = await findAttendee(context, rideId, userId);
  if (!own) throw notFound('ride');
  const heardAt = context.clock.now();
  const zones = await listZones(context, userId);
  const samples = withBelievableTimes(given, heardAt).map(sample => ({
    ...sample,
    hidden: sample.hidden || isInsideZone(sample, zones),
  }));
  if (samples.length === 0) return;

  await refuseIfTooLong(context, own, samples);
  await storeSamples(
    context,
    samples.map(sample => ({ rideId, userId, sample, recorded: true }))
  );
  // Read after storing: a Finish that raced with us may have missed the batch.
  const { phase } = await context.db
    .updateTable('attendees')
    .set({ heardAt })
    .where('rideId', '=', rideId)
    .where('userId', '=', userId)
    .returning('phase')
    .executeTakeFirstOrThrow(() => notFound('ride'));

  await context.bus.publish({
    kind: 'updates',
    updates: samples
      .slice(-FIXES_FOR_MARKER)
      .map(sample => ({ rideId, userId, sample, heardAt: heardAt.getTime() })),
  });
  if (!isRecordingPhase(phase)) await storeTrackTotals(context, own);
}
