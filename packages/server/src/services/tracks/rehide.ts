// A new security zone covers a rider's old tracks too.

import { isInsideZone, type Circle } from '@softpedal/shared';
import { sql, type RawBuilder } from 'kysely';
import type { Context, TaskContext } from '../../context';
import { boundsAround } from '../places/bounds';
import { listZones } from '../safety/zones';
import type { TrackKey } from './samples';
import { writeTrackTotals } from './totals';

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
 * A task. Gives the rides on which a zone may hold samples that are not hidden.
 * Posted ones come first, since a feed shows their stored thumbnails.
 */
export async function findExposedTracks(
  context: TaskContext,
  userId: string
): Promise<string[]> {
  const zones = await listZones(context, userId);
  const tracks = await context.db
    .selectFrom('attendees')
    .select('rideId')
    .where('userId', '=', userId)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('samples')
          .whereRef('samples.rideId', '=', 'attendees.rideId')
          .where('samples.userId', '=', userId)
          .where(isShownNear(zones))
      )
    )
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
  return tracks.map(track => track.rideId);
}

/** A task. What it hides stays hidden when the zone is removed. */
export async function hideTrackInZones(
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

export async function rehideTracks(
  { liveWriter, workers }: Context,
  userId: string
): Promise<void> {
  await liveWriter.flush();
  for (const rideId of await workers.run('findExposedTracks', userId, userId)) {
    await workers.run('hideTrackInZones', { rideId, userId }, userId);
  }
}
