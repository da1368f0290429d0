// The ride editor's fields, their rules and their first values.

import {
  LIMITS,
  MINUTE_MS,
  newRide,
  type Group,
  type LatLng,
  type PaceGroup,
  type Rider,
  type RideSummary,
} from '@softpedal/shared';
import { v7 as timeOrderedId } from 'uuid';
import { z } from 'zod';
import { managesEvent } from './paceGroups';
import { meetingPointOf, repeatOf, REPEATS } from './rides';

export interface Meeting extends LatLng {
  /** Empty when the place has no name. */
  label: string;
}

const paceGroupFields = z.object({
  id: z.string(),
  isSaved: z.boolean(),
  routeId: z.string().nullable(),
  paceBand: z.string().nullable(),
  /** As typed. Empty for no limit. */
  places: z
    .string()
    .trim()
    .regex(/^(0*[1-9]\d*)?$/, 'riderCount')
    .refine(text => Number(text) <= LIMITS.attendees, 'tooLarge'),
  /** Only until it is saved. From then on, roles are given in its list of riders. */
  leader: z.custom<Rider>().nullable(),
});
export type PaceGroupForm = z.infer<typeof paceGroupFields>;

const fields = newRide
  .pick({
    title: true,
    notes: true,
    startsAt: true,
    visibility: true,
    groupId: true,
  })
  .extend({
    repeat: z.enum(REPEATS),
    /** A simple ride has one. The ride that the editor is about comes first. */
    paceGroups: z.array(paceGroupFields),
  });
export type RideForm = z.infer<typeof fields>;

/** A ride for right now is still in time when it has been typed in. */
const LEEWAY_MS = 30 * MINUTE_MS;
export const USUAL_HOUR = 9;

/**
 * A ride may keep a start that has passed, but cannot be moved to one. It may
 * also keep a group that is hidden from a leader who is no member.
 */
export function rideFormSchema(
  now: () => number,
  saved?: RideSummary
): typeof fields {
  return fields
    .refine(
      ({ startsAt }) =>
        startsAt === saved?.startsAt ||
        Date.parse(startsAt) > now() - LEEWAY_MS,
      { path: ['startsAt'] }
    )
    .refine(
      ({ visibility, groupId }) =>
        visibility !== 'group' || groupId || saved?.visibility === 'group',
      { path: ['groupId'] }
    );
}

/** Its id sorts after the earlier ones, so groups with no band keep their numbers. */
export function blankPaceGroup(values: Partial<PaceGroupForm>): PaceGroupForm {
  return {
    routeId: null,
    paceBand: null,
    places: '',
    leader: null,
    ...values,
    id: timeOrderedId(),
    isSaved: false,
  };
}

/** Tomorrow morning, and seen by nobody until the organizer says otherwise. */
export function blankRideForm(
  nowMs: number,
  me: Rider,
  {
    groupId,
    routeId,
    startsAt,
  }: { groupId?: string; routeId?: string; startsAt?: string }
): RideForm {
  const start = new Date(nowMs);
  start.setDate(start.getDate() + 1);
  start.setHours(USUAL_HOUR, 0, 0, 0);
  return {
    title: '',
    notes: '',
    startsAt: startsAt ?? start.toISOString(),
    visibility: groupId ? 'group' : 'private',
    groupId: groupId ?? null,
    repeat: 'never',
    paceGroups: [blankPaceGroup({ routeId: routeId ?? null, leader: me })],
  };
}

function paceGroupFormOf({
  id,
  routeId,
  paceBand,
  maxRiders,
}: PaceGroup): PaceGroupForm {
  return {
    id,
    isSaved: true,
    routeId,
    paceBand,
    places: String(maxRiders ?? ''),
    leader: null,
  };
}

export function rideFormOf(ride: RideSummary, userId: string): RideForm {
  const { title, notes, startsAt, visibility, groupId } = ride;
  const others = managesEvent(ride, userId)
    ? ride.paceGroups.filter(({ id }) => id !== ride.id)
    : [];
  return {
    title,
    notes,
    startsAt,
    visibility,
    groupId,
    repeat: repeatOf(ride),
    paceGroups: [ride, ...others].map(paceGroupFormOf),
  };
}

export function meetingOf(ride: RideSummary): Meeting | null {
  const point = meetingPointOf(ride);
  return point && { ...point, label: ride.meetLabel };
}

export type GroupChoice = Pick<Group, 'id' | 'name' | 'paceBands' | 'myRole'>;

/** A saved ride keeps its group and its copies of bands, whatever became of them. */
export function groupChoices(mine: Group[], ride?: RideSummary): GroupChoice[] {
  if (!ride?.groupId) return mine;
  const { groupId: id, groupName } = ride;
  const own = mine.find(group => group.id === id);
  const kept = [ride, ...ride.paceGroups].flatMap(({ pace, paceBand }) =>
    pace && paceBand ? [{ ...pace, name: paceBand }] : []
  );
  const byName = new Map(
    [...(own?.paceBands ?? []), ...kept].map(band => [band.name, band])
  );
  return [
    {
      id,
      name: groupName ?? '',
      paceBands: [...byName.values()],
      myRole: own?.myRole ?? null,
    },
    ...mine.filter(group => group.id !== id),
  ];
}
