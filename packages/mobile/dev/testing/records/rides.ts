// Sample rides for the app's tests.

import type { Attendee, Ride, Rider } from '@softpedal/shared';
import { MAYA, NOW } from '../testPhone';

export const RIDE_ID = '00000000-0000-4000-8000-00000000a001';

/** For a ride whose Start must not ask whether it is too early. */
export const STARTING_NOW = { startsAt: new Date(NOW).toISOString() };

export const TOM: Rider = {
  id: '00000000-0000-4000-8000-000000000002',
  displayName: 'Tom Baker',
  photoUrl: null,
};

export function sampleAttendee(
  { id, displayName, photoUrl }: Rider,
  changes: Partial<Attendee> = {}
): Attendee {
  return {
    rideId: RIDE_ID,
    userId: id,
    displayName,
    photoUrl,
    rsvp: 'going',
    role: null,
    liveState: 'idle',
    phase: 'waiting',
    signal: null,
    ...changes,
  };
}

/** A private ride with no route, two days away. Maya organizes and Tom goes. */
export function sampleRide(changes: Partial<Ride> = {}): Ride {
  return {
    id: RIDE_ID,
    organizerId: MAYA.id,
    groupId: null,
    groupName: null,
    routeId: null,
    route: null,
    title: 'Saturday café loop',
    startsAt: '2027-01-09T09:00:00.000Z',
    timeZone: 'UTC',
    meetLat: 50,
    meetLng: 8,
    meetLabel: 'Market Square',
    visibility: 'private',
    paceBand: null,
    pace: null,
    state: 'planned',
    solo: false,
    saved: true,
    goingCount: 2,
    myRsvp: 'going',
    myDistanceM: null,
    notes: '',
    reason: '',
    eventId: RIDE_ID,
    paceGroups: [],
    seriesId: null,
    repeat: null,
    leaders: [],
    needsLeader: false,
    leaderStarted: false,
    maxRiders: null,
    waitingCount: 0,
    myRole: null,
    myGroupRole: null,
    myWaitingPosition: null,
    askedAgain: false,
    trackOnly: false,
    mayReuseRoute: false,
    strangerIds: [],
    strangerToIds: [],
    attendees: [sampleAttendee(MAYA), sampleAttendee(TOM)],
    regroupPoints: [],
    ...changes,
  };
}
