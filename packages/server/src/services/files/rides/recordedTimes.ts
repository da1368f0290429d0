// The times that a rider's tracks hold already. A file adds only the rest, so
// nothing counts twice and nothing that was recorded is ever replaced.

import {
  MAX_SEGMENT,
  MINUTE_MS,
  SECOND_MS,
  type Sample,
} from '@softpedal/shared';
import { sql } from 'kysely';
import type { TaskContext } from '../../../context';
import type { TimeSpan } from './importedTimes';

/** A longer silence is a hole, which a file may fill. */
const HOLE_MS = MINUTE_MS;

/** Samples of one track with no hole between them. */
export interface RecordedSpan extends TimeSpan {
  rideId: string;
}

/** Those within `span`, earliest first. */
export async function findRecordedSpans(
  { db }: TaskContext,
  userId: string,
  { fromT, toT }: TimeSpan
): Promise<RecordedSpan[]> {
  const { rows } = await sql<RecordedSpan>`
    select ride_id, from_t, to_t
    from attendees cross join lateral (
      select min(t) as from_t, max(t) as to_t
      from (
        select t, count(*) filter (where is_after_hole) over (order by t) as holes
        from (
          select t, t - lag(t) over (order by t) > ${HOLE_MS} as is_after_hole
          from samples
          where ride_id = attendees.ride_id and user_id = ${userId}
            and recorded and t between ${fromT - HOLE_MS} and ${toT + HOLE_MS}
        ) marked
      ) counted
      group by holes
    ) spans
    where user_id = ${userId} and from_t <= ${toT} and to_t >= ${fromT}
    order by from_t
  `.execute(db);
  return rows;
}

/** They are numbered anew from `segment` on, so that no line crosses what is left out. */
export function samplesOutside(
  spans: TimeSpan[],
  samples: Sample[],
  segment: number
): Sample[] {
  const spansToCome = spans.toReversed();
  const outside: Sample[] = [];
  let previous: Sample | undefined;
  for (const sample of samples) {
    while ((spansToCome.at(-1)?.toT ?? Infinity) <= sample.t - SECOND_MS)
      spansToCome.pop();
    const isRecorded =
      (spansToCome.at(-1)?.fromT ?? Infinity) < sample.t + SECOND_MS;
    if (!isRecorded) {
      const startsAnew =
        outside.length > 0 && sample.segment !== previous?.segment;
      if (startsAnew) segment += 1;
      outside.push({ ...sample, segment: segment % MAX_SEGMENT });
    }
    previous = isRecorded ? undefined : sample;
  }
  return outside;
}
