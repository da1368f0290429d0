// Everything that decides who may see whom on one ride.

import {
  isRecordingPhase,
  staysBehind,
  UNDERWAY_STATES,
  visibleScope,
  type Circle,
  type Ride,
  type RiderPhase,
  type Scope,
  type ShareDefault,
  type Signal,
} from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Tables } from '../../db/tables';
import { isOffRide } from '../sos/sosAlerts';

interface FollowRow {
  status: Tables['follows']['status'];
  scope: Scope | null;
}

export interface RosterRider {
  userId: string;
  phase: RiderPhase;
  sosActive: boolean;
  isGoing: boolean;
  /** Their positions are still stored, for their SOS links alone. */
  isOffRide: boolean;
  signal: Signal | null;
  heardAt: Date | null;
  /** The organizer, someone with a role, or someone whom a leader invited. */
  isVouchedFor: boolean;
  /** The ride's start time. */
  startsAt: Date;
  shareDefault: ShareDefault;
  zones: Circle[];
  groupIds: string[];
  /** By the id of the other rider, who follows, once followed or is blocked. */
  followers: Record<string, FollowRow>;
}

/** The riders who are going or in SOS, by id. */
export type Roster = Map<string, RosterRider>;

/**
 * One statement, so that it is all true of the same instant. `is true` has
 * PostgreSQL hash the attendees once, and not join them again for each rider.
 */
export async function loadRoster(
  { db }: Pick<Context, 'db'>,
  rideId: string
): Promise<Roster> {
  const { rows } = await sql<RosterRider>`
    select user_id, phase, sos_active, signal, heard_at, share_default, starts_at,
      (user_id = organizer_id or role is not null or was_invited) is true
        as is_vouched_for,
      (rsvp = 'going') is true as is_going, ${isOffRide} as is_off_ride,
      array(
        select json_build_object('lat', lat, 'lng', lng, 'radiusM', radius_m)
        from zones where zones.user_id = attendees.user_id order by id
      ) as zones,
      array(
        select group_id from memberships
        where memberships.user_id = attendees.user_id
      ) as group_ids,
      (
        select coalesce(json_object_agg(
          follower_id, json_build_object('status', status, 'scope', scope)
        ), '{}')
        from follows
        where followee_id = attendees.user_id and (follower_id in (
          select user_id from attendees where ride_id = ${rideId}
        )) is true
      ) as followers
    from attendees join settings using (user_id)
    join rides on rides.id = ride_id
    where ride_id = ${rideId} and (rsvp = 'going' or sos_active)
  `.execute(db);
  return new Map(rows.map(rider => [rider.userId, rider]));
}

function sharesGroup(one: RosterRider, other: RosterRider): boolean {
  return one.groupIds.some(id => other.groupIds.includes(id));
}

function isStrangerTo(viewer: RosterRider, rider: RosterRider): boolean {
  return (
    viewer.userId !== rider.userId &&
    !viewer.isVouchedFor &&
    rider.followers[viewer.userId]?.status !== 'accepted' &&
    viewer.followers[rider.userId]?.status !== 'accepted' &&
    !sharesGroup(viewer, rider)
  );
}

export async function findStrangers(
  context: Context,
  rideId: string,
  userId: string
): Promise<Pick<Ride, 'strangerIds' | 'strangerToIds'>> {
  const roster = await loadRoster(context, rideId);
  const riders = [...roster.values()].filter(rider => rider.isGoing);
  const self = riders.find(rider => rider.userId === userId);
  return {
    strangerIds: riders
      .filter(rider => self && isStrangerTo(rider, self))
      .map(rider => rider.userId),
    strangerToIds: riders
      .filter(rider => isRecordingPhase(rider.phase))
      .filter(rider => self && isStrangerTo(self, rider))
      .map(rider => rider.userId),
  };
}

export function scopeBetween(
  viewer: RosterRider,
  rider: RosterRider,
  now: number
): Scope | null {
  const follow = rider.followers[viewer.userId];
  return visibleScope({
    isSelf: viewer.userId === rider.userId,
    viewerIsGoing: viewer.isGoing && !rider.isOffRide,
    blockedEitherWay:
      follow?.status === 'blocked' ||
      viewer.followers[rider.userId]?.status === 'blocked',
    isStranger: isStrangerTo(viewer, rider),
    viewerStaysBehind: staysBehind(
      viewer.phase,
      viewer.startsAt.getTime(),
      now
    ),
    shareDefault: rider.shareDefault,
    riderInSos: rider.sosActive,
    sharesGroup: sharesGroup(viewer, rider),
    isFollower: follow?.status === 'accepted',
    grantedScope: follow?.scope ?? null,
  });
}

export async function underwayRideIds(
  { db }: Context,
  userId: string
): Promise<string[]> {
  const rides = await db
    .selectFrom('attendees')
    .innerJoin('rides', 'rides.id', 'attendees.rideId')
    .select('rides.id')
    .where('userId', '=', userId)
    .where('rsvp', '=', 'going')
    .where('state', 'in', UNDERWAY_STATES)
    .execute();
  return rides.map(ride => ride.id);
}
