// What a ride's record means for the rider who is looking at it.

import {
  isEarly,
  OVER_STATES,
  UNDERWAY_STATES,
  type InvitationRequest,
  type LatLng,
  type PaceGroup,
  type RideSummary,
  type Rsvp,
  type RsvpRequest,
} from '@softpedal/shared';

export function isOver({ state }: PaceGroup): boolean {
  return OVER_STATES.includes(state);
}

export function isUnderWay({ state }: PaceGroup): boolean {
  return UNDERWAY_STATES.includes(state);
}

/** In the order of the weeks between two dates. */
export const REPEATS = ['never', 'weekly', 'fortnightly'] as const;
export type Repeat = (typeof REPEATS)[number];

export function repeatOf({ repeat }: RideSummary): Repeat {
  return REPEATS[repeat?.everyWeeks ?? 0];
}

/** So far ahead that a Start is likely not meant for it. */
export function isFarAhead(ride: RideSummary, nowMs: number): boolean {
  return !ride.solo && isEarly(nowMs, Date.parse(ride.startsAt));
}

/** Null with no limit. Leaders can let riders in past it. */
export function freePlaces({
  maxRiders,
  goingCount,
}: PaceGroup): number | null {
  return maxRiders === null ? null : Math.max(maxRiders - goingCount, 0);
}

/** A solo ride has none: it just began somewhere. */
export function meetingPointOf(ride: RideSummary): LatLng | null {
  const { solo, meetLat: lat, meetLng: lng } = ride;
  return solo || lat === null || lng === null ? null : { lat, lng };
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
  const isFull = freePlaces(ride) === 0;
  const mustWait = answer === 'going' && ride.myRsvp !== 'going' && isFull;
  return mustWait ? 'waitlisted' : answer;
}

export const NOBODY: InvitationRequest = { userIds: [], groupIds: [] };

export function countInvitees({
  userIds,
  groupIds,
}: InvitationRequest): number {
  return userIds.length + groupIds.length;
}
