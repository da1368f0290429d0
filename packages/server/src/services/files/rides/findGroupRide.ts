// Finds the ride that a rider was going on at a recording's time and place.

import { HOUR_MS, metresBetween, type Sample } from '@softpedal/shared';
import type { TaskContext } from '../../../context';
import { spanOf } from './importedTimes';

/** A bike computer is often started late, or needs a while for its first fix. */
const NEAR_MEETING_M = 1000;
const NEAR_START_MS = 2 * HOUR_MS;

export async function findGroupRide(
  { db }: TaskContext,
  userId: string,
  samples: Sample[]
): Promise<string | undefined> {
  const { fromT, toT } = spanOf(samples);
  const rides = await db
    .selectFrom('attendees')
    .innerJoin('rides', 'rides.id', 'attendees.rideId')
    .select(['id', 'startsAt', 'meetLat as lat', 'meetLng as lng'])
    .where(row => row.and({ userId, rsvp: 'going', solo: false }))
    .where('state', '<>', 'cancelled')
    .where('deletedAt', 'is', null)
    .where('startsAt', '>=', new Date(fromT - NEAR_START_MS))
    .where('startsAt', '<=', new Date(toT))
    .execute();

  let bestId: string | undefined;
  let bestMs = NEAR_START_MS;
  for (const { id, startsAt, ...meetingPoint } of rides) {
    for (const sample of samples) {
      const offMs = Math.abs(sample.t - startsAt.getTime());
      if (
        offMs > bestMs ||
        metresBetween(sample, meetingPoint) > NEAR_MEETING_M
      )
        continue;
      bestId = id;
      bestMs = offMs;
    }
  }
  return bestId;
}
