// What a ride's record means for the rider who is looking at it.

import {
  OVER_STATES,
  UNDERWAY_STATES,
  type InvitationRequest,
  type LatLng,
  type Poi,
  type RideSummary,
  type Rsvp,
  type RsvpRequest,
  type Waypoint,
} from '@softpedal/shared';

export type RideBadge = 'cancelled' | 'notSaved' | 'underWay' | Rsvp;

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

/** Not a solo ride, nor one of which only the rider's track is left. */
export function hasPlan({ solo, trackOnly }: RideSummary): boolean {
  return !solo && !trackOnly;
}

/** What an answer will most likely come to: a full ride has only a waiting list. */
export function expectedRsvp(
  ride: RideSummary,
  answer: RsvpRequest['rsvp']
): Rsvp {
  const isFull = ride.maxRiders !== null && ride.goingCount >= ride.maxRiders;
  const mustWait = answer === 'going' && ride.myRsvp !== 'going' && isFull;
  return mustWait ? 'waitlisted' : answer;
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
