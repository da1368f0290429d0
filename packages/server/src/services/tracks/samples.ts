// Stores samples and reads them back. A sample is known by its time, so the
// order of arrival and repeats change nothing.

import { LIMITS, type Sample } from '@softpedal/shared';
import { sql } from 'kysely';
import type { BaseContext } from '../../context';

type WithDb = Pick<BaseContext, 'db'>;

/** One a second for the longest track: five times what a phone records. */
const MAX_SAMPLES = LIMITS.trackHours * 3600;

export interface TrackKey {
  rideId: string;
  userId: string;
}

export interface SampleEntry extends TrackKey {
  sample: Sample;
  /** False for a position sent while paused. */
  recorded: boolean;
}

/** Any number of riders' samples, in one statement. */
export async function storeSamples(
  { db }: WithDb,
  entries: SampleEntry[]
): Promise<void> {
  if (entries.length === 0) return;
  const rows = entries.map(({ rideId, userId, recorded, sample }) => ({
    ride_id: rideId,
    user_id: userId,
    t: sample.t,
    lat: sample.lat,
    lng: sample.lng,
    speed_kmh: sample.speedKmh,
    power_w: sample.powerW,
    ele: sample.ele,
    accuracy_m: sample.accuracyM,
    segment: sample.segment,
    hidden: sample.hidden,
    carried: sample.carried,
    recorded,
  }));
  await sql`
    insert into samples
    select distinct on (ride_id, user_id, t) *
    from json_populate_recordset(null::samples, ${JSON.stringify(rows)}) given
    where (
      select true from attendees
      where ride_id = given.ride_id and user_id = given.user_id
    )
    order by ride_id, user_id, t, hidden desc, recorded desc
    on conflict (ride_id, user_id, t) do update
    set hidden = samples.hidden or excluded.hidden,
      recorded = samples.recorded or excluded.recorded
    where excluded.hidden > samples.hidden or excluded.recorded > samples.recorded
  `.execute(db);
}

/** A list for each field, all in one order. With no rows, each is null. */
export type SampleColumns = {
  [Field in keyof Sample]-?: (Sample[Field] | null)[] | null;
};

/**
 * Gathers the rows of a query named `picked`. Column by column costs a third of
 * an object for each row, and half of plain rows.
 */
export const pickedColumns = sql<SampleColumns>`json_build_object(
  't', json_agg(picked.t),
  'lat', json_agg(picked.lat),
  'lng', json_agg(picked.lng),
  'speedKmh', json_agg(picked.speed_kmh),
  'hidden', json_agg(picked.hidden),
  'powerW', json_agg(picked.power_w),
  'ele', json_agg(picked.ele),
  'accuracyM', json_agg(picked.accuracy_m),
  'segment', json_agg(picked.segment),
  'carried', json_agg(picked.carried)
)`;

/** Oldest first. */
export function samplesIn(columns: SampleColumns): Sample[] {
  const samples = (columns.t ?? []).map((t, row) => ({
    t: Number(t),
    lat: Number(columns.lat?.[row]),
    lng: Number(columns.lng?.[row]),
    speedKmh: Number(columns.speedKmh?.[row]),
    hidden: Boolean(columns.hidden?.[row]),
    powerW: columns.powerW?.[row] ?? undefined,
    ele: columns.ele?.[row] ?? undefined,
    accuracyM: columns.accuracyM?.[row] ?? undefined,
    segment: columns.segment?.[row] ?? undefined,
    carried: columns.carried?.[row] ?? undefined,
  }));
  return samples.sort((a, b) => a.t - b.t);
}

/** As they were recorded, bad fixes included. */
export async function loadSamples(
  { db }: WithDb,
  { rideId, userId }: TrackKey
): Promise<Sample[]> {
  const picked = db
    .selectFrom('samples')
    .selectAll()
    .where('rideId', '=', rideId)
    .where('userId', '=', userId)
    .where('recorded', '=', true)
    .orderBy('t')
    .limit(MAX_SAMPLES);
  const { columns } = await db
    .selectFrom(picked.as('picked'))
    .select(pickedColumns.as('columns'))
    .executeTakeFirstOrThrow();
  return samplesIn(columns);
}
