// What the holder of a follow-me link may see: one rider, outside their zones.

import {
  isRecordingPhase,
  MINUTE_MS,
  SECOND_MS,
  type RiderPhase,
  type SosPosition,
  type Units,
} from '@softpedal/shared';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import { fromNow } from '../../helpers/clock';
import { notFound } from '../../helpers/errors';
import { latestFix } from '../live/snapshot';
import { labelAt } from '../places/label';
import type { TrackKey } from '../tracks/samples';
import { isOutlived } from './followLinks';
import type { WayLeft } from './wayLeft';

const ESTIMATE_EVERY_MS = 30 * SECOND_MS;
/** An older position says too little of when a moving rider will be back. */
const FRESH_MS = 10 * MINUTE_MS;

export interface FollowView {
  riderName: string;
  units: Units;
  timeZone: string;
  phase: RiderPhase;
  /** Null inside a zone too, which so looks like having no signal yet. */
  position: SosPosition | null;
  outlook: { remainingM: number; backAt: Date } | null;
}

type Estimate = Promise<WayLeft | null>;

/** However many watch, the track is read only as the rider moves on. */
const estimates = new LRUCache<string, Estimate, () => Estimate>({
  max: 1000,
  memoMethod: (_key, _stale, { context: estimate }) => estimate(),
});

async function outlookOf(
  context: Context,
  track: TrackKey,
  fixT: number
): Promise<FollowView['outlook']> {
  const key = JSON.stringify([track, Math.floor(fixT / ESTIMATE_EVERY_MS)]);
  const left = await estimates.memo(key, {
    context: () =>
      context.workers
        .run('estimateWayLeft', track, track.userId)
        .catch((err: unknown) => {
          context.log.warn({ err }, 'A way left could not be estimated');
          return null;
        }),
  });
  return (
    left && {
      remainingM: left.metres,
      backAt: fromNow(context.clock, left.seconds * SECOND_MS),
    }
  );
}

export async function viewFollowed(
  context: Context,
  token: string
): Promise<FollowView> {
  const { rideId, userId, hasEnded, sosActive, ...rider } = await context.db
    .selectFrom('followLinks')
    .innerJoin('users', 'users.id', 'followLinks.userId')
    .innerJoin('attendees', join =>
      join
        .onRef('attendees.rideId', '=', 'followLinks.rideId')
        .onRef('attendees.userId', '=', 'followLinks.userId')
    )
    .select(['attendees.rideId', 'attendees.userId', isOutlived.as('hasEnded')])
    .select(['displayName as riderName', 'units', 'timeZone'])
    .select(['phase', 'sosActive'])
    .where('token', '=', token)
    .where('suspended', '=', false)
    .executeTakeFirstOrThrow(() => notFound('link'));

  const phase = hasEnded ? 'finished' : rider.phase;
  const view = { ...rider, phase, position: null, outlook: null };
  if (!isRecordingPhase(phase)) return view;
  const fix = await latestFix(context, rideId, userId);
  if (!fix || fix.hidden || (fix.inVehicle && !sosActive)) return view;

  const ageMs = Math.max(0, context.clock.now().getTime() - fix.t);
  const isOnTheWay = !sosActive && (phase === 'paused' || ageMs < FRESH_MS);
  return {
    ...view,
    position: {
      lat: fix.lat,
      lng: fix.lng,
      ageMs,
      address: await labelAt(context, fix),
    },
    outlook: isOnTheWay
      ? await outlookOf(context, { rideId, userId }, fix.t)
      : null,
  };
}
