// What Start does besides changing the rider's phase.

import { HOUR_MS } from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { fromNow } from '../../helpers/clock';
import { notFound, type ApiError } from '../../helpers/errors';
import { rideOpenTo, rideOver, type RideRow } from './access';
import { refusalToAdd, writeRsvp } from './attendance';
import { attendeeIds, type AttendeeRow } from './attendees';
import { notifyFromRider } from './news';

async function isOpenTo(
  { db }: Context,
  ride: RideRow,
  userId: string
): Promise<boolean> {
  const open = await db
    .selectFrom('rides')
    .select('id')
    .where('id', '=', ride.id)
    .where('solo', '=', false)
    .where(rideOpenTo(userId))
    .executeTakeFirst();
  return open !== undefined;
}

async function wasOverAt(
  { db }: Context,
  ride: RideRow,
  at: Date
): Promise<boolean> {
  if (ride.state !== 'finished') return ride.state === 'cancelled';
  const stillOut = await db
    .selectFrom('attendees')
    .select('userId')
    .where('rideId', '=', ride.id)
    .where('phaseAt', '>', at)
    .limit(1)
    .executeTakeFirst();
  return stillOut === undefined;
}

/** Start also means "going". Gives the rider's row, or why they cannot go. */
export async function joinByStarting(
  context: Context,
  ride: RideRow,
  userId: string,
  own: AttendeeRow | undefined,
  pressedAt: Date
): Promise<AttendeeRow | ApiError> {
  if (own?.rsvp === 'going' && ride.state !== 'cancelled') return own;
  const isWelcome = own
    ? own.rsvp !== 'removed'
    : await isOpenTo(context, ride, userId);
  if (!isWelcome) return notFound('ride');

  const refusal = (await wasOverAt(context, ride, pressedAt))
    ? rideOver()
    : await refusalToAdd(context, ride, [userId]);
  if (!refusal) return writeRsvp(context, ride.id, userId, 'going');

  // They may have ridden it offline, and their track needs a row to hang on.
  const rsvp = ride.deletedAt ? 'removed' : 'declined';
  if (!own) await writeRsvp(context, ride.id, userId, rsvp);
  return refusal;
}

/** A route's popularity is the number of different riders who started it. */
export async function countRouteRider(
  { db }: Context,
  { routeId }: RideRow,
  userId: string
): Promise<void> {
  if (!routeId) return;
  await sql`
    with newcomer as (
      insert into route_riders (route_id, user_id)
      values (${routeId}, ${userId})
      on conflict do nothing
      returning route_id
    )
    update routes set rider_count = rider_count + 1
    where id in (select route_id from newcomer)
  `.execute(db);
}

export async function notifyFirstStart(
  context: Context,
  ride: RideRow,
  { userId, phaseAt }: AttendeeRow
): Promise<void> {
  const isNews = phaseAt && phaseAt > fromNow(context.clock, -HOUR_MS);
  if (ride.crewNotified || !isNews) return;
  const isFirst = await context.db
    .updateTable('rides')
    .set({ crewNotified: true })
    .where('id', '=', ride.id)
    .where('crewNotified', '=', false)
    .returning('id')
    .executeTakeFirst();
  if (!isFirst) return;
  const crew = await attendeeIds(context, ride.id, ['going'], userId);
  await notifyFromRider(context, ride, userId, crew, 'crewStarting');
}
