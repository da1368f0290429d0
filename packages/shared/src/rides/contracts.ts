// Rides, their attendees and their regroup points, as the API gives them.

import type { Rider } from '../accounts/users';
import type { GroupRole } from '../groups/contracts';
import type { RouteOutline } from '../routes/contracts';
import type { SpeedRange } from '../routes/estimate';
import type { Signal } from './signals';

export const RIDE_VISIBILITIES = ['public', 'private', 'group'] as const;
export type RideVisibility = (typeof RIDE_VISIBILITIES)[number];
export type RideState =
  'planned' | 'active' | 'paused' | 'finished' | 'cancelled';
export type LiveState = 'idle' | 'riding' | 'stopped' | 'sos';

export type Rsvp = 'invited' | 'going' | 'waitlisted' | 'declined';
/** Riders with these answers are in the ride's chat and hear of its changes. */
export const INTERESTED_RSVPS: Rsvp[] = ['going', 'waitlisted', 'invited'];

export const RIDE_ROLES = ['leader', 'backMarker'] as const;
export type RideRole = (typeof RIDE_ROLES)[number];

/** Where one rider is with Start, Pause and Finish. */
export type RiderPhase =
  'waiting' | 'out' | 'paused' | 'finished' | 'goneSilent';

export interface RegroupPoint {
  id: string;
  rideId: string;
  creatorId: string;
  lat: number;
  lng: number;
  note: string;
}

export interface Attendee extends Omit<Rider, 'id'> {
  rideId: string;
  userId: string;
  rsvp: Rsvp;
  /** Only a rider who is going has one. */
  role: RideRole | null;
  liveState: LiveState;
  phase: RiderPhase;
  /** Of others, only until they start. From then on it comes in frames. */
  signal: Signal | null;
}

export interface RideLeader extends Omit<Rider, 'id'> {
  userId: string;
  role: RideRole;
}

/** What differs between the rides of one event. */
export interface PaceGroup {
  id: string;
  startsAt: string;
  state: RideState;
  routeId: string | null;
  /** Its `estSeconds` is at this ride's pace. */
  route: RouteOutline | null;
  paceBand: string | null;
  pace: SpeedRange | null;
  /** The leaders and then the back marker, without blocked riders. */
  leaders: RideLeader[];
  needsLeader: boolean;
  maxRiders: number | null;
  goingCount: number;
  waitingCount: number;
  myRsvp: Rsvp | null;
}

export interface RideSummary extends PaceGroup {
  /** Null once it is deleted, or its organizer has left it with no heir. */
  organizerId: string | null;
  /** Both are null for a stranger to a private group. */
  groupId: string | null;
  groupName: string | null;
  title: string;
  notes: string;
  timeZone: string;
  /** Null, with an empty label, on someone else's solo ride. */
  meetLat: number | null;
  meetLng: number | null;
  meetLabel: string;
  visibility: RideVisibility;
  /** Why it was cancelled or last changed. Empty if nobody said. */
  reason: string;
  solo: boolean;
  /** False for a solo ride past the free limit. */
  saved: boolean;
  /** Pace groups share one. A lone ride has one of its own. */
  eventId: string;
  /** The event's rides, this one too, fastest first. Empty for a lone ride. */
  paceGroups: PaceGroup[];
  seriesId: string | null;
  /** Null once the series has ended. */
  repeat: { everyWeeks: 1 | 2 } | null;
  /** Told only to those who manage the ride. */
  leaderStarted: boolean;
  myRole: RideRole | null;
  /** Null unless this is a ride of a group that the caller is in. */
  myGroupRole: GroupRole | null;
  /** 1 for the next rider to get a place. */
  myWaitingPosition: number | null;
  /** The day has changed since the caller said that they are going. */
  askedAgain: boolean;
  /** The length of the caller's own track, or null when they have none. */
  myDistanceM: number | null;
  /** That track's shape outside their zones, as encoded lines. */
  myTrackLines?: string[];
  /** The caller has lost the ride and kept their track, so the plan is blank. */
  trackOnly: boolean;
}

export interface Ride extends RideSummary {
  /** By name, but for the waiting list, which comes last and in its order. */
  attendees: Attendee[];
  regroupPoints: RegroupPoint[];
  /** The caller could plan a ride of their own on this ride's route. */
  mayReuseRoute: boolean;
  /** While it is under way: those going who are strangers to the caller. */
  strangerIds: string[];
  /** While it is under way: those out to whom the caller is a stranger. */
  strangerToIds: string[];
}
