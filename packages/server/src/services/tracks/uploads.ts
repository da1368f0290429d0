// Takes a batch of a rider's own samples, however late it comes. Most batches
// hold only what the socket has stored already, and cost one query.

import { isInsideZone, isRecordingPhase, type Sample } from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { notFound } from '../../helpers/errors';
import { withoutImportedTimes } from '../files/rides/importedTimes';
import { FIXES_FOR_MARKER } from '../live/markers';
import type { AttendeeRow } from '../rides/attendees';
import { openRecording } from '../rides/riding/recordings';
import { listZones } from '../safety/zones';
import { storeSamples, type TrackKey } from './samples';
import { refuseLongTrack, STRAY_MS, withBelievableTimes } from './times';
import { storeTrackTotals } from './totals';

type Recording = TrackKey & Pick<AttendeeRow, 'phase' | 'restartedAt'>;

/** For the time of each stored sample, whether it is hidden. */
type StoredTimes = Partial<Record<number, boolean>>;

/** It reads no more samples than the batch has. One that it misses is stored again. */
async function findRecording(
  context: Context,
  { rideId, userId }: TrackKey,
  batch: Sample[]
): Promise<Recording & { stored: StoredTimes }> {
  const stored = sql<StoredTimes>`(
    select coalesce(json_object_agg(t, hidden), '{}') from (
      select t, hidden from samples
      where ride_id = ${rideId} and user_id = ${userId}
        and recorded and t >= ${batch[0]?.t ?? 0}
      order by t limit ${batch.length}
    ) found
  )`;
  const recording = await context.db
    .selectFrom('attendees')
    .select(['rideId', 'userId', 'phase', 'restartedAt', stored.as('stored')])
    .where('rideId', '=', rideId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (recording) return recording;
  await openRecording(context, rideId, userId);
  return findRecording(context, { rideId, userId }, batch);
}

function isNews({ t, hidden }: Sample, stored: StoredTimes): boolean {
  return stored[t] === undefined || (hidden && !stored[t]);
}

/** Reads only the two ends of the track. A fresh Start begins the count anew. */
async function refuseIfTooLong(
  { db }: Context,
  { rideId, userId, restartedAt }: Recording,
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
  refuseLongTrack(Math.max(...times) - Math.min(...times));
}

/** Gives the rider's phase as it is once the samples are stored. */
async function addSamples(
  context: Context,
  recording: Recording,
  given: Sample[]
): Promise<Recording['phase']> {
  const { rideId, userId } = recording;
  const heardAt = context.clock.now();
  const zones = await listZones(context, userId);
  const unimported = await withoutImportedTimes(context, userId, given);
  const samples = unimported.map(sample => ({
    ...sample,
    hidden: sample.hidden || isInsideZone(sample, zones),
  }));

  await refuseIfTooLong(context, recording, samples);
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
  return phase;
}

export async function uploadSamples(
  context: Context,
  userId: string,
  rideId: string,
  given: Sample[]
): Promise<void> {
  const batch = withBelievableTimes(given, context.clock.now());
  const recording = await findRecording(context, { rideId, userId }, batch);
  if (batch.length === 0) return;

  const news = batch.filter(sample => isNews(sample, recording.stored));
  const phase =
    news.length > 0
      ? await addSamples(context, recording, news)
      : recording.phase;
  // Also with no news: this may repeat a call that was cut off before its totals.
  if (!isRecordingPhase(phase)) await storeTrackTotals(context, recording);
}
