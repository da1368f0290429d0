// Who may see a ride, and who may change it.

import { OVER_STATES } from '@softpedal/shared';
import { sql, type Expression, type RawBuilder, type Selectable } from 'kysely';
import type { Context } from '../../context';
import type { Tables } from '../../db/tables';
import { ApiError, notFound } from '../../helpers/errors';
import { blockedEitherWay } from '../safety/blocks';

export type RideRow = Selectable<Tables['rides']>;

/** They need no invitation. A condition for a query that has `rides`. */
export function rideOpenTo(
  userId: string | Expression<unknown>
): RawBuilder<boolean> {
  return sql<boolean>`((
    rides.visibility = 'public'
    or (rides.visibility = 'group' and rides.group_id in (
      select group_id from memberships where user_id = ${userId}
    ))
  ) and not ${blockedEitherWay(userId, sql.ref('rides.organizerId'))})`;
}

/** A condition for a query that has the `rides` table. */
export function rideVisibleTo(
  userId: string | Expression<unknown>
): RawBuilder<boolean> {
  return sql<boolean>`coalesce(
    (
      select own.rsvp <> 'removed' from attendees own
      where own.ride_id = rides.id and own.user_id = ${userId}
    ),
    rides.deleted_at is null and ${rideOpenTo(userId)},
    false
  )`;
}

/** Every change to a ride or its attendees takes this lock first. */
export function lockRide({ db }: Context, rideId: string): Promise<RideRow> {
  return db
    .selectFrom('rides')
    .selectAll()
    .where('id', '=', rideId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('ride'));
}

export function findVisibleRide(
  { db }: Context,
  userId: string,
  rideId: string
): Promise<RideRow> {
  return db
    .selectFrom('rides')
    .selectAll()
    .where('id', '=', rideId)
    .where(rideVisibleTo(userId))
    .executeTakeFirstOrThrow(() => notFound('ride'));
}

export async function lockVisibleRide(
  context: Context,
  userId: string,
  rideId: string
): Promise<RideRow> {
  await lockRide(context, rideId);
  return findVisibleRide(context, userId, rideId);
}

/** A solo ride begins where its rider stood, which is often their door. */
export function seesMeetingPoint(ride: RideRow, userId: string): boolean {
  return !ride.solo || ride.organizerId === userId;
}

export function requireOrganizer(ride: RideRow, userId: string): void {
  if (ride.organizerId !== userId) {
    throw new ApiError('forbidden', 'Only the organizer can do that.');
  }
}

export function isOver({ state }: RideRow): boolean {
  return OVER_STATES.includes(state);
}

export function rideOver(): ApiError {
  return new ApiError('ride_over', 'This ride is finished or cancelled.');
}
