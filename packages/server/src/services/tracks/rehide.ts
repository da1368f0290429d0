// A new security zone covers a rider's old tracks too.

import {
  isInsideZone,
  METRES_PER_DEGREE,
  type Circle,
} from '@softpedal/shared';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import { listZones } from '../safety/zones';
import { storeTrackTotals } from './totals';

/** So that PostgreSQL, the map engine and this process work side by side. */
const TRACKS_AT_ONCE = 4;

async function findTracksInZone(
  { db }: Context,
  userId: string,
  zone: Circle
): Promise<{ rideId: string; t: number }[]> {
  const reach = (zone.radiusM + 1) / METRES_PER_DEGREE;
  const near = await db
    .selectFrom('attendees')
    .innerJoin('samples', join =>
      join
        .onRef('samples.rideId', '=', 'attendees.rideId')
        .onRef('samples.userId', '=', 'attendees.userId')
    )
    .select(['samples.rideId', 't', 'lat', 'lng'])
    .where('attendees.userId', '=', userId)
    .where('hidden', '=', false)
    .where('lat', '>=', zone.lat - reach)
    .where('lat', '<=', zone.lat + reach)
    .execute();
  return near.filter(sample => isInsideZone(sample, [zone]));
}

/** What it hides stays hidden when the zone is removed. */
export async function rehideTracks(
  context: Context,
  userId: string
): Promise<void> {
  await context.liveWriter.flush();
  for (const zone of await listZones(context, userId)) {
    const exposed = await findTracksInZone(context, userId, zone);
    if (exposed.length === 0) continue;
    const rideIds = exposed.map(sample => sample.rideId);

    // Totals first: if this is cut short, a repeat still finds what is left.
    const tracks = await context.db
      .selectFrom('tracks')
      .select(['rideId', 'userId'])
      .where('userId', '=', userId)
      .where('rideId', 'in', [...new Set(rideIds)])
      .execute();
    const inTurn = pLimit(TRACKS_AT_ONCE);
    await Promise.all(
      tracks.map(track => inTurn(storeTrackTotals, context, track))
    );

    await sql`
      update samples set hidden = true
      where user_id = ${userId} and (ride_id, t) in (
        select * from unnest(
          ${rideIds}::uuid[], ${exposed.map(sample => sample.t)}::bigint[]
        )
      )
    `.execute(context.db);
  }
}
