// A track is its owner's alone until they share it to a group. Its members
// then see the part outside the owner's zones, within their scope.

import {
  cleanSamples,
  trackLines,
  visibleSamples,
  type Sample,
  type Scope,
  type Track,
} from '@softpedal/shared';
import type { Context } from '../../context';
import { notFound } from '../../helpers/errors';
import { scopeOnPostedTrack } from '../groups/postedTrack';
import { findAttendee } from '../rides/attendees';
import { toGpxFile, type GpxFile } from '../routes/gpxFile';
import { blockedEitherWay } from '../safety/blocks';
import { listZones } from '../safety/zones';
import { loadSamples, type TrackKey } from './samples';
import { totalsOf } from './totals';

/** Speed is left out for a viewer whose scope denies it. */
type ScopedSample = Omit<Sample, 'speedKmh'> & { speedKmh?: number };
type ScopedTrack = Omit<Track, 'samples'> & { samples: ScopedSample[] };

async function scopeOnTrack(
  { db }: Context,
  viewerId: string,
  { rideId, userId }: TrackKey
): Promise<Scope | null> {
  const share = await db
    .selectFrom('posts')
    .innerJoin('memberships', 'memberships.groupId', 'posts.groupId')
    .leftJoin('follows', join =>
      join.on('followerId', '=', viewerId).on('followeeId', '=', userId)
    )
    .select(['follows.status', 'follows.scope'])
    .select(blockedEitherWay(viewerId, userId).as('isBlocked'))
    .where('posts.rideId', '=', rideId)
    .where('posts.authorId', '=', userId)
    .where('memberships.userId', '=', viewerId)
    .limit(1)
    .executeTakeFirst();
  return scopeOnPostedTrack({
    isSelf: viewerId === userId,
    seesPost: share !== undefined && !share.isBlocked,
    isFollower: share?.status === 'accepted',
    grantedScope: share?.scope ?? null,
  });
}

async function samplesFor(
  context: Context,
  viewerId: string,
  key: TrackKey
): Promise<{ samples: Sample[]; scope: Scope }> {
  const scope = await scopeOnTrack(context, viewerId, key);
  const rider = await findAttendee(context, key.rideId, key.userId);
  if (!rider || !scope?.location) throw notFound('track');

  await context.liveWriter.flush();
  const stored = await loadSamples(context, key);
  if (stored.length === 0 && rider.phase === 'waiting') throw notFound('track');
  const clean = cleanSamples(stored, context.clock.now().getTime());
  if (viewerId === key.userId) return { samples: clean, scope };
  const zones = await listZones(context, key.userId);
  return { samples: visibleSamples(clean, zones), scope };
}

export async function trackFor(
  context: Context,
  viewerId: string,
  rideId: string,
  userId: string
): Promise<ScopedTrack> {
  const key = { rideId, userId };
  const { samples, scope } = await samplesFor(context, viewerId, key);
  return {
    ...key,
    ...(await totalsOf(context, samples)),
    samples: samples.map(sample => ({
      ...sample,
      speedKmh: scope.speed ? sample.speedKmh : undefined,
      powerW: scope.power ? sample.powerW : undefined,
    })),
  };
}

/** A file gets passed on, so even the owner's leaves hidden samples out. */
export async function trackAsGpx(
  context: Context,
  viewerId: string,
  rideId: string,
  userId: string
): Promise<GpxFile> {
  const key = { rideId, userId };
  const { samples, scope } = await samplesFor(context, viewerId, key);
  const { title: name } = await context.db
    .selectFrom('rides')
    .select('title')
    .where('id', '=', rideId)
    .executeTakeFirstOrThrow(() => notFound('ride'));
  const shown = visibleSamples(samples, await listZones(context, userId)).map(
    sample => (scope.power ? sample : { ...sample, powerW: undefined })
  );
  return toGpxFile({ name, segments: trackLines(shown) });
}
