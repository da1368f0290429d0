// The one thing to know about a ride or a pace group, if there is one.

import { isEarly, type PaceGroup, type RideSummary } from '@softpedal/shared';
import type { TFunction } from 'i18next';
import { joinFacts } from '../../helpers/facts';
import { freePlaces, isOver, isUnderWay } from '../../helpers/rides/rides';
import type { Tone } from '../../theme/tones';

interface RideBadge {
  label: string;
  tone: Tone;
}

const STANDING_TONES = {
  cancelled: 'danger',
  notSaved: 'warning',
  finished: 'quiet',
  askedAgain: 'warning',
  underWay: 'warning',
  going: 'good',
  waitlisted: 'warning',
  invited: 'accent',
  declined: 'quiet',
} as const;

function standingBadge(
  t: TFunction,
  standing: keyof typeof STANDING_TONES
): RideBadge {
  return {
    label: t(`rides.standings.${standing}`),
    tone: STANDING_TONES[standing],
  };
}

export function placesBadge(t: TFunction, group: PaceGroup): RideBadge | null {
  const free = freePlaces(group);
  if (free === null || isOver(group)) return null;
  if (free > 0)
    return { label: t('attendance.places', { count: free }), tone: 'accent' };
  const { waitingCount: count } = group;
  return {
    label: joinFacts([
      t('attendance.full'),
      count > 0 && t('attendance.waiting', { count }),
    ]),
    tone: 'warning',
  };
}

export function paceGroupBadge(
  t: TFunction,
  group: PaceGroup,
  nowMs: number
): RideBadge | null {
  if (group.state === 'finished') return standingBadge(t, 'finished');
  if (group.state === 'cancelled') return standingBadge(t, 'cancelled');
  // One rider trying it out days before is not the ride.
  if (isUnderWay(group) && !isEarly(nowMs, Date.parse(group.startsAt)))
    return standingBadge(t, 'underWay');
  if (group.myRsvp) return standingBadge(t, group.myRsvp);
  if (group.needsLeader)
    return { label: t('attendance.needsLeader'), tone: 'warning' };
  return placesBadge(t, group);
}

export function rideBadge(
  t: TFunction,
  ride: RideSummary,
  nowMs: number
): RideBadge | null {
  if (!ride.saved && !isUnderWay(ride)) return standingBadge(t, 'notSaved');
  // A list of past rides has no need to say so.
  if (ride.state === 'finished') return null;
  if (ride.askedAgain && ride.state === 'planned')
    return standingBadge(t, 'askedAgain');
  if (ride.paceGroups.length === 0) return paceGroupBadge(t, ride, nowMs);
  // One pace group's places say nothing of the whole event.
  const needsLeader = ride.paceGroups.some(group => group.needsLeader);
  return paceGroupBadge(t, { ...ride, needsLeader, maxRiders: null }, nowMs);
}
