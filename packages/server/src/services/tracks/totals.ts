// Works out a track's totals, and keeps them for goals and the feed.

import {
  distancesAlong,
  encodeLine,
  riddenSamples,
  simplifyLine,
  trackLines,
  trackTotals,
  visibleSamples,
  type Sample,
  type TrackTotals,
} from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context, TaskContext } from '../../context';
import { announceChange } from '../announce';
import { announceGoals } from '../groups/announceToGroup';
import { heightsAt } from '../maps/terrain';
import { listZones } from '../safety/zones';
import { loadTrack } from './loadTrack';
import type { TrackKey } from './samples';

/** A thumbnail keeps the bends that are larger than this share of the track. */
const THUMBNAIL_DETAIL = 1 / 1000;
const GPS_NOISE_M = 5;
const LARGEST_INTEGER = 2 ** 31 - 1;

function totalsOf(
  samples: Sample[],
  heightByTime: Map<number, number | null | undefined>
): TrackTotals {
  const terrain = samples.map(({ t }) => heightByTime.get(t) ?? null);
  const { gainM, ...totals } = trackTotals(samples, terrain);
  // Heights are the phone's word, and nonsense must not overflow a column.
  return { ...totals, gainM: gainM && Math.min(gainM, LARGEST_INTEGER) };
}

function thumbnailLines(samples: Sample[], distanceM: number): string[] {
  const detailM = Math.max(GPS_NOISE_M, distanceM * THUMBNAIL_DETAIL);
  return trackLines(samples)
    .filter(line => distancesAlong(line).some(alongM => alongM > detailM))
    .map(line => encodeLine(simplifyLine(line, detailM)));
}

/** A task. Writes the Track from the samples that are stored now. */
export async function writeTrackTotals(
  context: TaskContext,
  { rideId, userId }: TrackKey
): Promise<void> {
  const { db, clock } = context;
  const { revision, startedAt } = await db
    .insertInto('tracks')
    .values({ rideId, userId, startedAt: clock.now() })
    .onConflict(conflict =>
      conflict
        .columns(['rideId', 'userId'])
        .doUpdateSet({ revision: sql`tracks.revision + 1` })
    )
    .returning(['revision', 'startedAt'])
    .executeTakeFirstOrThrow();

  const ridden = riddenSamples(await loadTrack(context, { rideId, userId }));
  const visible = visibleSamples(ridden, await listZones(context, userId));
  const heights = await heightsAt(context, ridden);
  const heightByTime = new Map(
    ridden.map(({ t }, index) => [t, heights[index]])
  );
  const own = totalsOf(ridden, heightByTime);
  const shown =
    visible.length === ridden.length ? own : totalsOf(visible, heightByTime);

  await db
    .updateTable('tracks')
    .set({
      startedAt: ridden[0] ? new Date(ridden[0].t) : startedAt,
      ...own,
      visibleDistanceM: shown.distanceM,
      visibleMovingSeconds: shown.movingSeconds,
      visibleGainM: shown.gainM,
      visibleLines: JSON.stringify(thumbnailLines(visible, shown.distanceM)),
    })
    .where('rideId', '=', rideId)
    .where('userId', '=', userId)
    .where('revision', '=', revision)
    .execute();
}

export async function storeTrackTotals(
  context: Context,
  { rideId, userId }: TrackKey
): Promise<void> {
  await context.workers.run('writeTrackTotals', { rideId, userId }, userId);
  await announceChange(context, [userId], 'tracks');
  await announceGoals(context, userId);
}
