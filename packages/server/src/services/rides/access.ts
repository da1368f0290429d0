// Who may see a ride, and what they may do with it.

import {
  OVER_STATES,
  ridePermissions,
  type GroupRole,
  type RideFacts,
  type RidePermissions,
} from '@softpedal/shared';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Context } from '../../context';
import type { Tables } from '../../db/tables';
import { ApiError, notFound } from '../../helpers/errors';
import { blockedEitherWay, type RiderId } from '../safety/blocks';

export type RideRow = Selectable<Tables['rides']>;

/** What `ridePermissions` needs besides the ride's own columns. */
export type CallerFacts = Omit<RideFacts, keyof RideRow>;

/** A ride, and how one rider stands to it. */
export type RideAccess = RideRow & CallerFacts & { may: RidePermissions };

/** A private or solo ride may borrow a group's bands, and is not the group's. */
export function isGroupRide(
  ride: RideRow
): ride is RideRow & { groupId: string } {
  return ride.groupId !== null && ride.visibility !== 'private' && !ride.solo;
}

// The pieces of SQL below are for a query that has the `rides` table.

export const belongsToGroup = sql<boolean>`(
  rides.visibility <> 'private' and not rides.solo and rides.deleted_at is null
)`;

function groupRoleOf(userId: RiderId): RawBuilder<GroupRole | null> {
  return sql`(
    select own.role from memberships own
    where own.group_id = rides.group_id and own.user_id = ${userId}
      and ${belongsToGroup}
  )`;
}

/** They need no invitation. */
export function rideOpenTo(userId: RiderId): RawBuilder<boolean> {
  return sql<boolean>`((
    rides.visibility = 'public'
    or (rides.visibility = 'group' and rides.group_id in (
      select group_id from memberships where user_id = ${userId}
    ))
  ) and not ${blockedEitherWay(userId, sql.ref('rides.organizerId'))})`;
}

/** An invitation to one pace group opens the others too. */
export function rideVisibleTo(userId: RiderId): RawBuilder<boolean> {
  const ownRow = sql`select from attendees own
    where own.ride_id = rides.id and own.user_id = ${userId}`;
  return sql<boolean>`(case
    when exists (${ownRow} and own.rsvp is not null) then true
    when rides.deleted_at is not null then false
    when rides.organizer_id = ${userId} or ${groupRoleOf(userId)} = 'admin' then true
    when exists (${ownRow} and own.barred) then false
    when ${rideOpenTo(userId)} then true
    else exists (
      select from rides sibling join attendees own on own.ride_id = sibling.id
      where sibling.event_id = rides.event_id
        and own.user_id = ${userId} and own.rsvp is not null
    )
  end)`;
}

/** They organize it, or have an answer or an invitation for it. */
export function involves(userId: string): RawBuilder<boolean> {
  return sql`rides.id in (
    select id from rides where organizer_id = ${userId}
    union select ride_id from attendees where user_id = ${userId} and rsvp is not null
  )`;
}

export function factsFor(userId: string): RawBuilder<CallerFacts> {
  const riders = sql`from attendees where ride_id = rides.id`;
  return sql`json_build_object(
    'myRsvp', (select rsvp ${riders} and user_id = ${userId}),
    'myRole', (select role ${riders} and user_id = ${userId}),
    'myGroupRole', ${groupRoleOf(userId)},
    'needsLeader', rides.state <> all(${OVER_STATES})
      and not exists (select ${riders} and role = 'leader'),
    'leaderStarted', exists (
      select ${riders} and rsvp = 'going' and phase <> 'waiting'
        and (role = 'leader' or user_id = rides.organizer_id)
    )
  )`;
}

/** Null if the rider cannot see the ride. */
export async function findRideAccess(
  { db, clock }: Context,
  userId: string,
  rideId: string
): Promise<RideAccess | null> {
  const row = await db
    .selectFrom('rides')
    .selectAll()
    .select(factsFor(userId).as('facts'))
    .where('id', '=', rideId)
    .where(rideVisibleTo(userId))
    .executeTakeFirst();
  if (!row) return null;
  const { facts, ...ride } = row;
  const may = ridePermissions(
    { ...ride, ...facts, startsAt: ride.startsAt.toISOString() },
    userId,
    clock.now().getTime()
  );
  return { ...ride, ...facts, may };
}

export async function findVisibleRide(
  context: Context,
  userId: string,
  rideId: string
): Promise<RideAccess> {
  const ride = await findRideAccess(context, userId, rideId);
  if (!ride) throw notFound('ride');
  return ride;
}

/** A solo ride begins where its rider stood, which is often their door. */
export function seesMeetingPoint(ride: RideRow, userId: string): boolean {
  return !ride.solo || ride.organizerId === userId;
}

export function leadersOnly(): ApiError {
  return new ApiError('forbidden', 'Only the ride’s leaders can do that.');
}

export function requireManager(ride: RideAccess | null): RideAccess {
  if (!ride?.may.manage) throw leadersOnly();
  return ride;
}

export function isOver({ state }: RideRow): boolean {
  return OVER_STATES.includes(state);
}

export function rideOver(): ApiError {
  return new ApiError('ride_over', 'This ride is finished or cancelled.');
}

/** Why `may.join` is false. */
export function closedToRiders(ride: RideRow): ApiError {
  return ride.solo
    ? new ApiError('forbidden', 'This is a solo ride.')
    : rideOver();
}
