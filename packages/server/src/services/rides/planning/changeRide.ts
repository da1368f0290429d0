// Applies an edit to one ride, with all that follows for its state and riders.

import { UNDERWAY_STATES, type PlanChanges } from '@softpedal/shared';
import type { Context } from '../../../context';
import { localDate } from '../../../helpers/weeks';
import { fitsRide, tierLimit } from '../../plans/quota';
import { isOver, rideOver, type RideRow } from '../access';
import { rebalanceEvent } from '../attendance/places';
import { dropDeclinedOutsiders } from '../attendance/removal';
import { updatePlaces } from '../attendance/writer';
import { attendeeIds } from '../attendees';
import { clearHomeTicks } from '../riding/everyoneHome';
import { resetRecordings } from '../riding/recordings';
import { clearSignals } from '../riding/signals';
import { checkPlan, hasSameAudience } from './plan';
import { planNews, type PlanNotice } from './planNotices';

export interface Edit {
  userId: string;
  changes: Omit<PlanChanges, 'startsAt'>;
  startsAt: Date;
  reason?: string;
  following?: boolean;
  /** A new date brings back a ride that is cancelled or finished. */
  revives: boolean;
}

/** A ride that took place is history, unlike one finished before its time. */
async function requireRevivable(
  transaction: Context,
  ride: RideRow,
  userId: string
): Promise<void> {
  if (ride.state === 'cancelled') {
    const isCounted = ride.organizerId === userId && !ride.inherited;
    if (isCounted && !(await fitsRide(transaction, userId, ride.eventId))) {
      throw tierLimit('rides');
    }
    return;
  }
  const rodeOnTheDay = await transaction.db
    .selectFrom('attendees')
    .select('userId')
    .where('rideId', '=', ride.id)
    .where('phase', '!=', 'waiting')
    .where('phaseAt', '>=', ride.startsAt)
    .executeTakeFirst();
  if (rodeOnTheDay) throw rideOver();
}

/** Call with the ride locked. Gives what its riders should hear, if anything. */
export async function changeRide(
  transaction: Context,
  before: RideRow,
  { userId, changes, startsAt, reason, following, revives }: Edit
): Promise<PlanNotice[]> {
  const { db, clock } = transaction;
  const { id: rideId } = before;
  const startsAfresh =
    startsAt.getTime() !== before.startsAt.getTime() &&
    startsAt > clock.now() &&
    !UNDERWAY_STATES.includes(before.state) &&
    (revives || !isOver(before));
  if (startsAfresh && isOver(before)) {
    await requireRevivable(transaction, before, userId);
  }

  const ride = await db
    .updateTable('rides')
    .set({
      ...changes,
      ...(await checkPlan(transaction, userId, changes, before)),
      ...(startsAfresh && { state: 'planned', crewNotified: false }),
      startsAt,
    })
    .where('id', '=', rideId)
    .returningAll()
    .executeTakeFirstOrThrow();
  const goingIds = await attendeeIds(transaction, rideId, ['going']);
  if (startsAfresh) {
    await resetRecordings(transaction, rideId, goingIds);
    await clearSignals(transaction, rideId);
    await clearHomeTicks(transaction, rideId);
  }
  if (!hasSameAudience(before, ride)) {
    await dropDeclinedOutsiders(transaction, rideId);
  }
  await rebalanceEvent(transaction, ride.eventId);

  const news = planNews(before, ride);
  if (!news) return [];
  await db
    .updateTable('rides')
    .set({ reason: reason ?? '' })
    .where('id', '=', rideId)
    .execute();
  const asksAgain =
    news.time === 'backOn' ||
    localDate(before.startsAt, ride.timeZone) !==
      localDate(startsAt, ride.timeZone);
  if (asksAgain) {
    const askedIds = goingIds.filter(riderId => riderId !== userId);
    await updatePlaces(transaction, [rideId], askedIds, { askedAgain: true });
  }
  const kind = 'rideChanged';
  return [{ ride, news: { kind, ...news, reason, following, asksAgain } }];
}
