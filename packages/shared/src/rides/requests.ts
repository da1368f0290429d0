// What the API takes for planning, joining and riding a ride.

import { z } from 'zod';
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
import { RIDE_ROLES, RIDE_VISIBILITIES } from './contracts';

export const MEET_LABEL_CHARACTERS = 200;
export const REASON_CHARACTERS = 200;

/** What the pace groups of one event have in common. */
const eventFields = z.object({
  title: nameField,
  notes: textField(LIMITS.descriptionCharacters).optional(),
  startsAt: dateTimeField,
  timeZone: timeZoneField.optional(),
  visibility: z.enum(RIDE_VISIBILITIES),
  groupId: idField.nullish(),
  meetLat: latField,
  meetLng: lngField,
  meetLabel: textField(MEET_LABEL_CHARACTERS),
});

const paceGroupFields = z.object({
  routeId: idField.nullish(),
  /** The name of one of the group's bands. */
  paceBand: nameField.nullish(),
  maxRiders: z.int().min(1).max(LIMITS.attendees, 'tooLarge').nullish(),
});

const repeatField = z.object({ everyWeeks: z.literal([1, 2]) }).nullish();
const reasonField = textField(REASON_CHARACTERS).optional();

const rideScope = z.object({
  /** Also the later dates of its series. */
  following: z.boolean().optional(),
  /** Also the other pace groups of its event. */
  allGroups: z.boolean().optional(),
});
export type RideScope = z.infer<typeof rideScope>;

const paceGroupPlan = paceGroupFields.extend({
  id: idField,
  /** The organizer, unless given. Null leaves the ride in need of a leader. */
  leaderId: idField.nullish(),
});

export const newRide = eventFields.extend({
  ...paceGroupPlan.shape,
  /** Started on the spot. It never meets the Paywall, and hides where it began. */
  solo: z.boolean().optional(),
  eventId: idField.nullish(),
  /** More pace groups, which are saved with this one or not at all. */
  otherGroups: z
    .array(paceGroupPlan)
    .max(LIMITS.paceGroups - 1)
    .optional(),
  repeat: repeatField,
});
export type NewRide = z.infer<typeof newRide>;

/** One more group for a ride that is planned already. */
export const newPaceGroup = paceGroupPlan.extend({
  following: rideScope.shape.following,
});
export type NewPaceGroup = z.infer<typeof newPaceGroup>;

const planChanges = eventFields.extend(paceGroupFields.shape).partial();
export type PlanChanges = z.infer<typeof planChanges>;

export const rideChanges = planChanges.extend({
  ...rideScope.shape,
  reason: reasonField,
  /** Makes a lone ride repeat. Null adds no more dates to its series. */
  repeat: repeatField,
});
export type RideChanges = z.infer<typeof rideChanges>;

export const cancelRequest = rideScope
  .extend({ reason: reasonField })
  .default({});
export type CancelRequest = z.infer<typeof cancelRequest>;

export const rsvpRequest = z.object({ rsvp: z.enum(['going', 'declined']) });
export type RsvpRequest = z.infer<typeof rsvpRequest>;

export const attendeeChanges = z.object({
  role: z.enum(RIDE_ROLES).nullish(),
  /** Lets a waiting rider in, even past the ride's places. */
  rsvp: z.literal('going').optional(),
  /** The role holds for the later dates of the series too. */
  following: z.boolean().optional(),
});
export type AttendeeChanges = z.infer<typeof attendeeChanges>;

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

/**
 * `unanswered` is my groups' rides that I have no answer or invitation for.
 * `forMe` is those, mine, and those I am invited to.
 */
export const rideListQuery = pageQuery.extend({
  scope: z
    .enum(['mine', 'invited', 'nearby', 'group', 'unanswered', 'forMe'])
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
