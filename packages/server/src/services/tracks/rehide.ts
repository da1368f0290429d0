// A new security zone covers a rider's old tracks too.

import { isInsideZone, type Circle } from '@softpedal/shared';
import { sql, type RawBuilder } from 'kysely';
import type { Context, TaskContext } from '../../context';
import { boundsAround } from '../places/bounds';
import { listZones } from '../safety/zones';
import type { TrackKey } from './samples';
import { writeTrackTotals } from './totals';

/**
 * With several tracks in hand, the worker, PostgreSQL and the map engine run side
 * by side. Together they are less work than one long track, which goes alone.
 */
const AT_ONCE = { tracks: 8, samples: 30_000 };

interface ExposedTrack extends TrackKey {
  sampleCount: number;
}

/** A condition for a query that has `samples`. */
function isShownNear(zones: Circle[]): RawBuilder<boolean> {
  const boxes = zones.map(zone => {
    const { south, west, north, east } = boundsAround([zone], zone.radiusM + 1);
    const wrapsAround = west < -180 || east > 180;
    return sql`(
      lat between ${south} and ${north}
      and (${wrapsAround} or lng between ${west} and ${east})
    )`;
  });
  return sql`(not hidden and (${sql.join([sql`false`, ...boxes], sql` or `)}))`;
}

/**
 * A task. Gives the tracks of which a zone may hold samples that are not hidden.
 * Posted ones come first, since a feed shows their stored thumbnails.
 */
export async function findExposedTracks(
  context: TaskContext,
  userId: string
): Promise<ExposedTrack[]> {
  const zones = await listZones(context, userId);
  const isOfTrack = sql<boolean>`ride_id = attendees.ride_id and user_id = ${userId}`;
  const samples = context.db.selectFrom('samples').where(isOfTrack);
  const count = samples.select(({ fn }) => fn.countAll<number>().as('count'));
  return context.db
    .selectFrom('attendees')
    .select(['rideId', 'userId', count.$asScalar().as('sampleCount')])
    .where('userId', '=', userId)
    .where(({ exists }) => exists(samples.where(isShownNear(zones))))
    .orderBy(
      ({ exists, selectFrom }) =>
        exists(
          selectFrom('posts')
            .whereRef('posts.rideId', '=', 'attendees.rideId')
            .where('authorId', '=', userId)
        ),
      'desc'
    )
    .execute();
}

/** What it hides stays hidden when the zone is removed. */
async function hideInZones(
  context: TaskContext,
  { rideId, userId }: TrackKey
): Promise<void> {
  const { db } = context;
  const zones = await listZones(context, userId);
  const near = await db
    .selectFrom('samples')
    .select(['t', 'lat', 'lng'])
    .where(sample => sample.and({ rideId, userId }))
    .where(isShownNear(zones))
    .execute();
  const times = near.filter(fix => isInsideZone(fix, zones)).map(({ t }) => t);
  if (times.length === 0) return;

  // Totals first: if this is cut short, a repeat still finds what is left.
  const hasTotals = await db
    .selectFrom('tracks')
    .select('rideId')
    .where(track => track.and({ rideId, userId }))
    .executeTakeFirst();
  if (hasTotals) await writeTrackTotals(context, { rideId, userId });

  // No join: on rows that it has not analysed yet, PostgreSQL makes that quadratic.
  await db
    .updateTable('samples')
    .set({ hidden: true })
    .where(sample => sample.and({ rideId, userId }))
    .where(sql<boolean>`t = any(${times}::bigint[])`)
    .execute();
}

/** A task. */
export async function hideTracksInZones(
  context: TaskContext,
  tracks: TrackKey[]
): Promise<void> {
  await Promise.all(tracks.map(track => hideInZones(context, track)));
}

export function inBatches(tracks: ExposedTrack[]): ExposedTrack[][] {
  const fits = (batch: ExposedTrack[]): boolean =>
    batch.length <= AT_ONCE.tracks &&
    batch.reduce((sum, track) => sum + track.sampleCount, 0) <= AT_ONCE.samples;
  const batches: ExposedTrack[][] = [];
  for (const track of tracks) {
    const batch = batches.at(-1);
    if (batch && fits([...batch, track])) batch.push(track);
    else batches.push([track]);
  }
  return batches;
}

export async function rehideTracks(
  { liveWriter, workers }: Context,
  userId: string
): Promise<void> {
  await liveWriter.flush();
  const tracks = await workers.run('findExposedTracks', userId, userId);
  for (const batch of inBatches(tracks)) {
    await workers.run('hideTracksInZones', batch, userId);
  }
}
