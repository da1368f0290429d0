// A rider trims their own track, has its carried stretches counted, or deletes it.

import type { TrackEdits } from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { ApiError, invalidField } from '../../helpers/errors';
import { announceChange } from '../announce';
import { announceGoals } from '../groups/announceToGroup';
import { findAttendee } from '../rides/attendees';
import { loadEdits } from './loadTrack';
import type { TrackKey } from './samples';
import { storeTrackTotals } from './totals';
import { requireOwnTrack } from './tracks';

async function refuseEmptyTrim(
  { db }: Context,
  key: TrackKey,
  { fromT, toT }: TrackEdits
): Promise<void> {
  if (fromT === null && toT === null) return;
  const kept = await db
    .selectFrom('samples')
    .select('t')
    .where(sample => sample.and({ ...key, recorded: true }))
    .where('t', '>=', fromT ?? 0)
    .where('t', '<=', toT ?? Number.MAX_SAFE_INTEGER)
    .limit(2)
    .execute();
  if (kept.length < 2) {
    const field = toT === null ? 'fromT' : 'toT';
    throw invalidField(field, 'the trim would leave nothing of the track');
  }
}

export async function editTrack(
  context: Context,
  userId: string,
  key: TrackKey,
  changes: Partial<TrackEdits>
): Promise<void> {
  await requireOwnTrack(context, userId, key);
  const edits = { ...(await loadEdits(context, key)), ...changes };
  await refuseEmptyTrim(context, key, edits);
  await context.db
    .insertInto('tracks')
    .values({ ...key, ...edits, startedAt: context.clock.now() })
    .onConflict(same => same.columns(['rideId', 'userId']).doUpdateSet(edits))
    .execute();
  await storeTrackTotals(context, key);
  await announceChange(context, [userId], 'rides');
}

/** The ride stays, and so do the words and photos of posts that shared the track. */
export async function deleteTrack(
  context: Context,
  userId: string,
  key: TrackKey
): Promise<void> {
  const { rideId } = key;
  await requireOwnTrack(context, userId, key);
  // Its samples are all that an SOS has of the rider's position.
  if ((await findAttendee(context, rideId, userId))?.sosActive)
    throw new ApiError('ride_in_sos', 'Your SOS on this ride is still open.');
  await sql`
    with totals as (
      delete from tracks where ride_id = ${rideId} and user_id = ${userId}
    ), shares as (
      update posts set ride_id = null
      where ride_id = ${rideId} and author_id = ${userId}
    )
    delete from samples where ride_id = ${rideId} and user_id = ${userId}
  `.execute(context.db);
  await announceChange(context, [userId], 'rides', 'tracks');
  await announceGoals(context, userId);
}
