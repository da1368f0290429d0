// Fills the ride editor from a past ride, for "Ride this again".

import type { Group, Ride, Rider } from '@softpedal/shared';
import { blankPaceGroup, rideFormOf, type RideForm } from './rideForm';

/** The same weekday and time by the phone's clock, in the first week still to come. */
function nextWeekly(startsAt: string, nowMs: number): string {
  const start = new Date(startsAt);
  start.setSeconds(0, 0);
  do start.setDate(start.getDate() + 7);
  while (start.getTime() <= nowMs);
  return start.toISOString();
}

/** It leaves out a group, a band or a route that I can no longer use. */
export function againRideForm(
  nowMs: number,
  me: Rider,
  past: Ride,
  myGroups: Group[]
): RideForm {
  const form = rideFormOf(past, me.id);
  const group = myGroups.find(({ id }) => id === past.groupId);
  return {
    ...form,
    startsAt: nextWeekly(past.startsAt, nowMs),
    visibility:
      past.visibility === 'group' && !group ? 'private' : past.visibility,
    groupId: group?.id ?? null,
    repeat: 'never',
    paceGroups: form.paceGroups.map(({ routeId, paceBand, places }, index) =>
      blankPaceGroup({
        routeId: past.mayReuseRoute ? routeId : null,
        paceBand:
          group?.paceBands.find(({ name }) => name === paceBand)?.name ?? null,
        places,
        leader: index === 0 ? me : null,
      })
    ),
  };
}
