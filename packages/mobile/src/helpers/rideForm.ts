// The ride editor's fields, their rules and their first values.

import {
  MINUTE_MS,
  newRide,
  type Group,
  type LatLng,
  type RideSummary,
} from '@softpedal/shared';
import type { z } from 'zod';
import { meetingPointOf } from './rides';

export interface Meeting extends LatLng {
  /** Empty when the place has no name. */
  label: string;
}

const fields = newRide.pick({
  title: true,
  startsAt: true,
  visibility: true,
  groupId: true,
  paceBand: true,
  routeId: true,
});
export type RideForm = z.infer<typeof fields>;

/** A ride for right now is still in time when it has been typed in. */
const LEEWAY_MS = 30 * MINUTE_MS;
export const USUAL_HOUR = 9;

/** A ride may keep a start that has passed, but cannot be moved to one. */
export function rideFormSchema(
  now: () => number,
  savedStart?: string
): typeof fields {
  return fields
    .refine(
      ({ startsAt }) =>
        startsAt === savedStart || Date.parse(startsAt) > now() - LEEWAY_MS,
      { path: ['startsAt'] }
    )
    .refine(({ visibility, groupId }) => visibility !== 'group' || groupId, {
      path: ['groupId'],
    });
}

/** Tomorrow morning, and seen by nobody until the organizer says otherwise. */
export function blankRideForm(
  nowMs: number,
  {
    groupId = null,
    routeId = null,
    startsAt,
  }: Partial<Pick<RideForm, 'groupId' | 'routeId' | 'startsAt'>>
): RideForm {
  const start = new Date(nowMs);
  start.setDate(start.getDate() + 1);
  start.setHours(USUAL_HOUR, 0, 0, 0);
  return {
    title: '',
    startsAt: startsAt ?? start.toISOString(),
    visibility: groupId ? 'group' : 'private',
    groupId,
    paceBand: null,
    routeId,
  };
}

export function rideFormOf(ride: RideSummary): RideForm {
  return fields.parse(ride);
}

export function meetingOf(ride: RideSummary): Meeting | null {
  const point = meetingPointOf(ride);
  return point && { ...point, label: ride.meetLabel };
}

export type GroupChoice = Pick<Group, 'id' | 'name' | 'paceBands'>;

/** A saved ride keeps its group and its copy of a band, whatever became of them. */
export function groupChoices(mine: Group[], ride?: RideSummary): GroupChoice[] {
  if (!ride?.groupId) return mine;
  const { groupId: id, groupName, pace, paceBand } = ride;
  const kept = pace && paceBand ? [{ ...pace, name: paceBand }] : [];
  const offered = mine.find(group => group.id === id)?.paceBands ?? [];
  const paceBands = [
    ...kept,
    ...offered.filter(({ name }) => name !== paceBand),
  ];
  return [
    { id, name: groupName ?? '', paceBands },
    ...mine.filter(group => group.id !== id),
  ];
}
