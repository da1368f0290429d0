// Rides, their attendees and their regroup points.

import { z } from 'zod';
import type { Rider } from '../accounts/users';
import {
  dateTimeField,
  idField,
  latField,
  lngField,
  nameField,
  textField,
  timeZoneField,
} from '../common/fields';
import { LIMITS } from '../common/limits';
import { pageQuery } from '../common/lists';
import type { RouteOutline } from '../routes/contracts';
import type { SpeedRange } from '../routes/estimate';

export const RIDE_VISIBILITIES = ['public', 'private', 'group'] as const;
export type RideVisibility = (typeof RIDE_VISIBILITIES)[number];
export type RideState =
  'planned' | 'active' | 'paused' | 'finished' | 'cancelled';
export type Rsvp = 'invited' | 'going' | 'declined';
export type LiveState = 'idle' | 'riding' | 'stopped' | 'sos';

/** Where one rider is with Start, Pause and Finish. */
export type RiderPhase =
  'waiting' | 'out' | 'paused' | 'finished' | 'goneSilent';

export const MEET_LABEL_CHARACTERS = 200;

export const newRide = z.object({
  id: idField,
  title: nameField,
  startsAt: dateTimeField,
  timeZone: timeZoneField.optional(),
  visibility: z.enum(RIDE_VISIBILITIES),
  meetLat: latField,
  meetLng: lngField,
  meetLabel: textField(MEET_LABEL_CHARACTERS),
  routeId: idField.nullish(),
  groupId: idField.nullish(),
  /** The name of one of the group's bands. */
  paceBand: nameField.nullish(),
  /** Started on the spot. It never meets the Paywall, and hides where it began. */
  solo: z.boolean().optional(),
});
export type NewRide = z.infer<typeof newRide>;

export const rideChanges = newRide.omit({ id: true, solo: true }).partial();
export type RideChanges = z.infer<typeof rideChanges>;

export const rsvpRequest = z.object({ rsvp: z.enum(['going', 'declined']) });
export type RsvpRequest = z.infer<typeof rsvpRequest>;

export const invitationRequest = z.object({
  userIds: z.array(idField).max(LIMITS.attendees).default([]),
  groupIds: z.array(idField).max(20).default([]),
});
export type InvitationRequest = z.infer<typeof invitationRequest>;

/** `at` is when the button was pressed, which offline can be long ago. */
export const pressRequest = z
  .object({ at: dateTimeField.optional() })
  .default({});

export const NEARBY_RIDES_M = 50_000;

/** `forMe` is mine, those I am invited to, and my groups' unanswered ones. */
export const rideListQuery = pageQuery.extend({
  scope: z
    .enum(['mine', 'invited', 'nearby', 'group', 'forMe'])
    .default('mine'),
  when: z.enum(['upcoming', 'past']).default('upcoming'),
  lat: z.coerce.number().pipe(latField).optional(),
  lng: z.coerce.number().pipe(lngField).optional(),
  groupId: idField.optional(),
});
export type RideListQuery = z.infer<typeof rideListQuery>;

export const newRegroupPoint = z.object({
  id: idField,
  lat: latField,
  lng: lngField,
  note: textField(LIMITS.nameCharacters).default(''),
});
export type NewRegroupPoint = z.infer<typeof newRegroupPoint>;

export interface RegroupPoint extends NewRegroupPoint {
  rideId: string;
  creatorId: string;
}

export interface Attendee extends Omit<Rider, 'id'> {
  rideId: string;
  userId: string;
  rsvp: Rsvp;
  liveState: LiveState;
  phase: RiderPhase;
}

export interface RideSummary {
  id: string;
  /** Null once the organizer has deleted the ride or their account. */
  organizerId: string | null;
  groupId: string | null;
  groupName: string | null;
  routeId: string | null;
  /** Its `estSeconds` is at this ride's pace. */
  route: RouteOutline | null;
  title: string;
  startsAt: string;
  timeZone: string;
  /** Null, with an empty label, on someone else's solo ride. */
  meetLat: number | null;
  meetLng: number | null;
  meetLabel: string;
  visibility: RideVisibility;
  paceBand: string | null;
  pace: SpeedRange | null;
  state: RideState;
  solo: boolean;
  /** False for a solo ride past the free limit. */
  saved: boolean;
  goingCount: number;
  myRsvp: Rsvp | null;
  /** The length of the caller's own track, or null when they have none. */
  myDistanceM: number | null;
}

export interface Ride extends RideSummary {
  attendees: Attendee[];
  regroupPoints: RegroupPoint[];
}

export type HomeStatus = 'notStarted' | 'out' | 'silent' | 'finished';

/** One line of the organizer's "Everyone home". It holds no position. */
export interface HomeCheck extends Omit<Rider, 'id'> {
  userId: string;
  status: HomeStatus;
  sos: boolean;
  /** When they finished, or else when they were last heard from. */
  at: string | null;
}
