// Where a rider last was, and when they were last heard from.

import {
  filterFix,
  isCarried,
  NEW_FIX_FILTER,
  SECOND_MS,
  watchCarried,
  type CarriedWatch,
  type FixFilter,
  type Sample,
} from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import {
  pickedColumns,
  samplesIn,
  type SampleColumns,
} from '../tracks/samples';

/** Enough of the newest fixes to tell good from bad, and a car from a bike. */
export const FIXES_FOR_MARKER = 40;
/** While samples flow their times show contact, so `heardAt` may lag by this. */
export const CONTACT_LAG_MS = 60 * SECOND_MS;

export interface Marker {
  filter: FixFilter<Sample>;
  /** The newest good fix, which may be a hidden one. */
  fix: Sample | null;
  watch: CarriedWatch | null;
  heardAt: number | null;
  stopped: boolean;
}

export function newMarker(): Marker {
  return {
    filter: NEW_FIX_FILTER,
    fix: null,
    watch: null,
    heardAt: null,
    stopped: false,
  };
}

export function updateMarker(
  marker: Marker,
  sample: Sample,
  now: number
): void {
  const { filter, movesMarker } = filterFix(marker.filter, sample, now);
  marker.filter = filter;
  const hidesFix = sample.hidden && sample.t === marker.fix?.t;
  if (movesMarker || hidesFix) marker.fix = sample;
  if (movesMarker) marker.watch = watchCarried(marker.watch, sample);
}

/** The phone, which has the whole track, marks such a fix. We check again. */
export function isInVehicle({ fix, watch }: Marker): boolean {
  return fix?.carried === true || isCarried(watch);
}

/** Where a rider was before an earlier Finish is no marker of theirs now. */
export async function loadMarkers(
  context: Context,
  rideId: string,
  userIds: string[]
): Promise<Map<string, Marker>> {
  const markers = new Map<string, Marker>();
  if (userIds.length === 0) return markers;
  await context.liveWriter.flush();
  const riders = await context.db
    .selectFrom('attendees')
    .select(['userId', 'heardAt', 'stopped'])
    .select(
      sql<SampleColumns>`(
        select ${pickedColumns} from (
          select * from samples
          where ride_id = attendees.ride_id and user_id = attendees.user_id
            and t >= coalesce(extract(epoch from restarted_at) * 1000, 0)::bigint
          order by t desc limit ${FIXES_FOR_MARKER}
        ) picked
      )`.as('columns')
    )
    .where('rideId', '=', rideId)
    .where('userId', 'in', userIds)
    .execute();

  const now = context.clock.now().getTime();
  for (const { userId, heardAt, stopped, columns } of riders) {
    const newest = samplesIn(columns);
    const marker = { ...newMarker(), stopped };
    for (const sample of newest) updateMarker(marker, sample, now);
    if (heardAt) {
      const latestPossible = Math.min(now, heardAt.getTime() + CONTACT_LAG_MS);
      const sampledAt = Math.min(newest.at(-1)?.t ?? 0, latestPossible);
      marker.heardAt = Math.max(heardAt.getTime(), sampledAt);
    }
    markers.set(userId, marker);
  }
  return markers;
}
