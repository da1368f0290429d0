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

/** Gathers the rows of a query named `picked` into a list, oldest first. */
export const pickedSamples = sql<Sample[]>`coalesce(
  json_strip_nulls(json_agg(json_build_object(
    't', picked.t, 'lat', picked.lat, 'lng', picked.lng,
    'speedKmh', picked.speed_kmh, 'hidden', picked.hidden,
    'powerW', picked.power_w, 'ele', picked.ele,
    'accuracyM', picked.accuracy_m, 'segment', picked.segment,
    'carried', picked.carried
  ) order by picked.t)),
  '[]'
)`;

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
  const { samples } = await db
    .selectFrom(picked.as('picked'))
    .select(pickedSamples.as('samples'))
    .executeTakeFirstOrThrow();
  return samples;
}
