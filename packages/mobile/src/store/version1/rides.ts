// Upgrades rides that storage version 1 kept, by filling in the newer fields.

import type { Attendee, Ride, RideSummary } from '@softpedal/shared';
import type { RouteOutlineV1 } from './routes';

type AttendeeV1 = Pick<
  Attendee,
  | 'rideId'
  | 'userId'
  | 'displayName'
  | 'photoUrl'
  | 'rsvp'
  | 'liveState'
  | 'phase'
>;

function upgradeAttendee(old: AttendeeV1): Attendee {
  return { ...old, role: null, signal: null };
}

type RideSummaryV1 = Pick<
  RideSummary,
  | 'id'
  | 'organizerId'
  | 'groupId'
  | 'groupName'
  | 'routeId'
  | 'title'
  | 'startsAt'
  | 'timeZone'
  | 'meetLat'
  | 'meetLng'
  | 'meetLabel'
  | 'visibility'
  | 'paceBand'
  | 'pace'
  | 'state'
  | 'solo'
  | 'saved'
  | 'goingCount'
  | 'myRsvp'
  | 'myDistanceM'
> & { route: RouteOutlineV1 | null };

export function upgradeRideSummary(old: RideSummaryV1): RideSummary {
  return {
    ...old,
    notes: '',
    reason: '',
    eventId: old.id,
    paceGroups: [],
    seriesId: null,
    repeat: null,
    leaders: [],
    needsLeader: false,
    leaderStarted: old.state !== 'planned',
    maxRiders: null,
    waitingCount: 0,
    myRole: null,
    myGroupRole: null,
    myWaitingPosition: null,
    askedAgain: false,
    trackOnly: false,
  };
}

type RideV1 = RideSummaryV1 &
  Pick<Ride, 'regroupPoints'> & { attendees: AttendeeV1[] };

export function upgradeRide(old: RideV1): Ride {
  return {
    ...old,
    ...upgradeRideSummary(old),
    attendees: old.attendees.map(upgradeAttendee),
    mayReuseRoute: false,
    strangerIds: [],
    strangerToIds: [],
  };
}
