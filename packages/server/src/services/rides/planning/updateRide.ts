// Edits a ride, and on request its later dates and the other pace groups too.

import { TZDate } from '@date-fns/tz';
import type { PlanChanges, Ride, RideChanges } from '@softpedal/shared';
import { set } from 'date-fns/set';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/database';
import { ApiError } from '../../../helpers/errors';
import { localDate } from '../../../helpers/weeks';
import { lockAccount } from '../../accounts/locks';
import {
  findRideAccess,
  findVisibleRide,
  isGroupRide,
  isOver,
  type RideRow,
} from '../access';
import { announcePlans, onlookersOf } from '../announceRides';
import { getRide } from '../detail';
import { lockRide } from '../locks';
import { setRepeat } from '../series/repeating';
import { startOfOccurrence, updateSeries } from '../series/series';
import { changeRide, type Edit } from './changeRide';
import { checkPlan, hasSameAudience } from './plan';
import {
  notifyGroupOfRide,
  notifyOfPlans,
  type PlanNotice,
} from './planNotices';
import { lockManagedGroups, type RideDates } from './scope';

/** The day of `day` at the time of `time`, by the clock of that zone. */
function atTimeOf(day: Date, time: Date, timeZone: string): Date {
  const clock = new TZDate(time, timeZone);
  const timeOfDay = { hours: clock.getHours(), minutes: clock.getMinutes() };
  return new Date(set(new TZDate(day, timeZone), timeOfDay));
}

/** A new time alone leaves each date on its day, since one may have been moved. */
async function changeDates(
  transaction: Context,
  { ride, laterRides, series }: RideDates,
  edit: Edit
): Promise<PlanNotice[]> {
  if (!series) return changeRide(transaction, ride, edit);
  const { userId, changes, startsAt } = edit;
  const moves = startsAt.getTime() !== ride.startsAt.getTime();
  const { timeZone, occurrence } = ride;
  const keepsDays =
    localDate(startsAt, timeZone) === localDate(ride.startsAt, timeZone);
  const seriesStart = keepsDays
    ? atTimeOf(startOfOccurrence(series, occurrence), startsAt, timeZone)
    : startsAt;
  const updated = await updateSeries(transaction, series.id, {
    ...changes,
    ...(await checkPlan(transaction, userId, changes, series)),
    ...(moves && { startsAt: seriesStart, occurrence }),
  });
  const newStartOf = (later: RideRow): Date =>
    keepsDays
      ? atTimeOf(later.startsAt, startsAt, timeZone)
      : startOfOccurrence(updated, later.occurrence);

  const forAll = { ...edit, following: true };
  const notices = await changeRide(transaction, ride, forAll);
  for (const later of laterRides) {
    const laterNotices = await changeRide(transaction, later, {
      ...forAll,
      revives: false,
      startsAt: moves ? newStartOf(later) : later.startsAt,
    });
    notices.push(...laterNotices);
  }
  return notices;
}

/** A route, a band and a number of places belong to one pace group alone. */
function forWholeEvent(changes: Edit['changes']): Edit['changes'] {
  const { routeId, paceBand, maxRiders, ...shared } = changes;
  return shared;
}

/** Groups that leave ten minutes apart still do so after a move. */
function movedStart(
  ride: RideRow,
  edited: RideRow,
  newStart: PlanChanges['startsAt']
): Date {
  if (!newStart) return ride.startsAt;
  const headStartMs = edited.startsAt.getTime() - ride.startsAt.getTime();
  return new Date(Date.parse(newStart) - headStartMs);
}

/** Gives the ids of the rides that it changed or made. */
async function applyChanges(
  transaction: Context,
  userId: string,
  rideId: string,
  { following, allGroups, reason, repeat, startsAt, ...changes }: RideChanges
): Promise<string[]> {
  await lockAccount(transaction, userId);
  // Pace groups always share who may see them.
  const seen = await findVisibleRide(transaction, userId, rideId);
  const groups = await lockManagedGroups(transaction, userId, rideId, {
    following,
    allGroups: allGroups || !hasSameAudience(seen, { ...seen, ...changes }),
  });
  const [{ ride: before }] = groups;

  const notices: PlanNotice[] = [];
  const rideIds: string[] = [];
  for (const dates of groups) {
    const { ride, laterRides } = dates;
    const groupNotices = await changeDates(transaction, dates, {
      userId,
      reason,
      changes: ride.id === rideId ? changes : forWholeEvent(changes),
      startsAt: movedStart(ride, before, startsAt),
      revives: isOver(before),
    });
    notices.push(...groupNotices);
    rideIds.push(ride.id, ...laterRides.map(({ id }) => id));
    if (repeat === undefined) continue;
    const changed = await lockRide(transaction, ride.id);
    rideIds.push(...(await setRepeat(transaction, userId, changed, repeat)));
  }

  await notifyOfPlans(transaction, notices, userId);
  const after = await findRideAccess(transaction, userId, rideId);
  if (!after)
    throw new ApiError('forbidden', 'That would close the ride to you.');
  if (!isGroupRide(before) || before.groupId !== after.groupId) {
    await notifyGroupOfRide(transaction, after, userId);
  }
  return rideIds;
}

export async function updateRide(
  context: Context,
  userId: string,
  rideId: string,
  changes: RideChanges
): Promise<Ride> {
  // An edit may take the ride away from them.
  const formerOnlookerIds = await onlookersOf(context, [rideId]);
  const rideIds = await inTransaction(context, transaction =>
    applyChanges(transaction, userId, rideId, changes)
  );
  await announcePlans(context, rideIds, formerOnlookerIds);
  return getRide(context, userId, rideId);
}
