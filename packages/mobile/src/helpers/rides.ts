// What a ride's record means for the rider who is looking at it.

import {
  UNDERWAY_STATES,
  type LatLng,
  type RideSummary,
} from '@softpedal/shared';

export type RideStanding =
  'cancelled' | 'notSaved' | 'underWay' | 'going' | 'invited' | 'declined';

export function isOver({ state }: RideSummary): boolean {
  return state === 'finished' || state === 'cancelled';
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
export function standingOf(ride: RideSummary): RideStanding | null {
  if (ride.state === 'cancelled') return 'cancelled';
  if (isUnderWay(ride)) return 'underWay';
  if (!ride.saved) return 'notSaved';
  return ride.state === 'finished' ? null : ride.myRsvp;
}
