// Turns the ride editor's fields into what the server takes.

import type {
  NewPaceGroup,
  NewRide,
  PlanChanges,
  Ride,
  RideChanges,
} from '@softpedal/shared';
import type { FormState } from 'react-hook-form';
import { editedFields } from '../editedFields';
import { managesEvent } from './paceGroups';
import type { Meeting, PaceGroupForm, RideForm } from './rideForm';

type EventPlan = Omit<NewRide, keyof NewPaceGroup>;
type MeetingFields = Pick<NewRide, 'meetLat' | 'meetLng' | 'meetLabel'>;

export interface RidePlan {
  event: EventPlan;
  paceGroups: NewPaceGroup[];
  repeat: NewRide['repeat'];
}

export interface RideEdits {
  event: PlanChanges;
  /** The saved pace groups whose route, band or places were edited. */
  changed: (PlanChanges & { id: string })[];
  added: NewPaceGroup[];
  /** Absent unless it was edited. */
  repeat?: RideChanges['repeat'];
}

/** What to ask before a ride is changed or cancelled. */
export interface ScopeQuestions {
  dates: boolean;
  groups: boolean;
  reason: boolean;
}

const REPEAT_REQUESTS = {
  never: null,
  weekly: { everyWeeks: 1 },
  fortnightly: { everyWeeks: 2 },
} as const;

export function hasFields(changes: PlanChanges): boolean {
  return Object.keys(changes).length > 0;
}

function meetingFields({ lat, lng, label }: Meeting): MeetingFields {
  return { meetLat: lat, meetLng: lng, meetLabel: label };
}

function paceGroupPlan({
  id,
  routeId,
  paceBand,
  places,
  leader,
}: PaceGroupForm): NewPaceGroup {
  return {
    id,
    routeId,
    paceBand,
    maxRiders: Number(places) || null,
    leaderId: leader?.id ?? null,
  };
}

export function ridePlanOf(
  { paceGroups, repeat, ...event }: RideForm,
  meeting: Meeting
): RidePlan {
  return {
    event: { ...event, ...meetingFields(meeting) },
    paceGroups: paceGroups.map(paceGroupPlan),
    repeat: REPEAT_REQUESTS[repeat],
  };
}

/** Only what was edited, since each field sent spreads to every ride in reach. */
export function rideEditsOf(
  { paceGroups, repeat, ...event }: RideForm,
  dirty: FormState<RideForm>['dirtyFields'],
  newMeeting: Meeting | undefined
): RideEdits {
  const changed = paceGroups.flatMap((group, index) => {
    const { routeId, paceBand, places } = dirty.paceGroups?.[index] ?? {};
    const changes = editedFields(paceGroupPlan(group), {
      routeId,
      // Another group's band may have the same name.
      paceBand: paceBand || dirty.groupId,
      maxRiders: places,
    });
    return group.isSaved && hasFields(changes)
      ? [{ ...changes, id: group.id }]
      : [];
  });
  return {
    event: {
      ...editedFields(event, dirty),
      ...(newMeeting && meetingFields(newMeeting)),
    },
    changed,
    added: paceGroups.filter(({ isSaved }) => !isSaved).map(paceGroupPlan),
    repeat: dirty.repeat ? REPEAT_REQUESTS[repeat] : undefined,
  };
}

export function questionsAbout(
  { event, changed, added }: RideEdits,
  ride: Ride,
  userId: string
): ScopeQuestions {
  const isInSeries = ride.seriesId !== null;
  const isInEvent = ride.paceGroups.length > 0;
  // Who can see a ride is always the same for all of its pace groups.
  const { visibility, groupId, ...mayDiffer } = event;
  const isNews =
    'startsAt' in event ||
    'meetLat' in event ||
    changed.some(group => 'routeId' in group);
  const hasCompany =
    isInSeries ||
    isInEvent ||
    ride.attendees.some(rider => rider.userId !== userId);
  return {
    dates:
      isInSeries && (hasFields(event) || changed.length + added.length > 0),
    groups: isInEvent && managesEvent(ride, userId) && hasFields(mayDiffer),
    reason: isNews && hasCompany,
  };
}
