// The pace groups of an event, as seen from one of them.

import {
  managesRide,
  type PaceGroup,
  type Ride,
  type RideRole,
  type RideSummary,
} from '@softpedal/shared';
import type { TFunction } from 'i18next';
import { shortName } from '../names';

type Banded = Pick<PaceGroup, 'id' | 'paceBand'>;

/** Its band, with a number where the band does not tell it from the others. */
export function paceGroupName(
  t: TFunction,
  { id, paceBand }: Banded,
  groups: Banded[]
): string {
  const numberAmong = (some: Banded[]): number =>
    some.findIndex(group => group.id === id) + 1;
  if (paceBand === null)
    return t('planning.paceGroups.numbered', { number: numberAmong(groups) });
  const alike = groups.filter(group => group.paceBand === paceBand);
  return alike.length > 1 ? `${paceBand} ${numberAmong(alike)}` : paceBand;
}

/** "Helen leads" and "Tom at the back". Each is empty where nobody has the role. */
export function leadersText(
  t: TFunction,
  { leaders }: PaceGroup
): { front: string; back: string } {
  const everyName = leaders.map(rider => rider.displayName);
  const namesOf = (role: RideRole): string[] =>
    leaders
      .filter(rider => rider.role === role)
      .map(rider => shortName(rider.displayName, everyName));
  const [front, back] = [namesOf('leader'), namesOf('backMarker')];
  return {
    front:
      front.length > 0
        ? t('attendance.leads', {
            count: front.length,
            names: front.join(', '),
          })
        : '',
    back:
      back.length > 0
        ? t('attendance.atTheBack', { names: back.join(', ') })
        : '',
  };
}

/** Cancelled, and so are the other pace groups of its event. */
export function isCalledOff(ride: RideSummary): boolean {
  return [ride, ...ride.paceGroups].every(({ state }) => state === 'cancelled');
}

/** Leading one pace group gives no say over the others. */
export function managesEvent(ride: RideSummary, userId: string): boolean {
  return managesRide({ ...ride, myRole: null }, userId);
}

/** As much of another pace group's page as this ride can tell. */
export function previewOfSibling(
  ride: Ride,
  siblingId: string
): Ride | undefined {
  const sibling = ride.paceGroups.find(({ id }) => id === siblingId);
  return (
    sibling && {
      ...ride,
      ...sibling,
      attendees: [],
      reason: '',
      myRole: null,
      myWaitingPosition: null,
      myDistanceM: null,
      askedAgain: false,
    }
  );
}
