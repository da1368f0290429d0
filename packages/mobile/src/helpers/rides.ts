// What a ride's record means for the rider who is looking at it.

import {
  HOUR_MS,
  OVER_STATES,
  UNDERWAY_STATES,
  type InvitationRequest,
  type LatLng,
  type Poi,
  type RideSummary,
  type Waypoint,
} from '@softpedal/shared';

export type RideBadge =
  'cancelled' | 'notSaved' | 'underWay' | 'going' | 'invited' | 'declined';

/** How long after its start a latecomer is offered a finished ride. */
const LATECOMER_MS = 12 * HOUR_MS;

export function isOver({ state }: RideSummary): boolean {
  return OVER_STATES.includes(state);
}

export function isUnderWay({ state }: RideSummary): boolean {
  return UNDERWAY_STATES.includes(state);
}

/** A solo ride has none: it just began somewhere. */
export function meetingPointOf(ride: RideSummary): LatLng | null {
  const { solo, meetLat: lat, meetLng: lng } = ride;
  return solo || lat === null || lng === null ? null : { lat, lng };
}

/** The one thing to know about a ride in a list, if there is one. */
export function rideBadgeOf(ride: RideSummary): RideBadge | null {
  if (ride.state === 'cancelled') return 'cancelled';
  if (isUnderWay(ride)) return 'underWay';
  if (!ride.saved) return 'notSaved';
  return ride.state === 'finished' ? null : ride.myRsvp;
}

/** Nobody new joins a finished ride, but a latecomer's Start reopens it. */
export function mayStart(ride: RideSummary, nowMs: number): boolean {
  if (!isOver(ride)) return true;
  return (
    ride.state === 'finished' &&
    ride.myRsvp === 'going' &&
    nowMs < Date.parse(ride.startsAt) + LATECOMER_MS
  );
}

/** Anyone may pass on a public ride, but only the organizer a closed one. */
export function mayInvite(ride: RideSummary, myId: string): boolean {
  if (ride.solo || isOver(ride)) return false;
  return ride.visibility === 'public' || ride.organizerId === myId;
}

export function mayChat({ solo, myRsvp }: RideSummary): boolean {
  return !solo && (myRsvp === 'going' || myRsvp === 'invited');
}

export interface RideStops {
  stops: Poi[];
  /** False when the route calls at none, and the best one is only suggested. */
  arePlanned: boolean;
}

export function stopsOfRide(along: Poi[], waypoints: Waypoint[]): RideStops {
  const plannedIds = new Set(waypoints.slice(1).map(({ poiId }) => poiId));
  const planned = along.filter(stop => plannedIds.has(stop.id));
  if (planned.length > 0) return { stops: planned, arePlanned: true };
  const best = along.filter(stop => stop.recommendation?.rank === 1);
  return { stops: best, arePlanned: false };
}

export const NOBODY: InvitationRequest = { userIds: [], groupIds: [] };

export function countInvitees({
  userIds,
  groupIds,
}: InvitationRequest): number {
  return userIds.length + groupIds.length;
}
