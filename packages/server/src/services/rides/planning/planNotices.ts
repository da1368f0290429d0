// Tells riders of a new, changed or cancelled plan. However many rides one call
// reaches, each rider hears once, about the first that they are on.

import type { PlanNews, RideNews } from '@softpedal/shared';
import type { Context } from '../../../context';
import { memberIdsOf } from '../../groups/access';
import { isGroupRide, isOver, type RideRow } from '../access';
import { attendeeIds, interestedIds } from '../attendees';
import { notifyOfRide } from '../news';

export interface PlanNotice {
  ride: RideRow;
  news: Extract<RideNews, { kind: 'rideChanged' | 'rideCancelled' }>;
}

/** Null when nothing that riders plan their day by has changed. */
export function planNews(before: RideRow, after: RideRow): PlanNews | null {
  if (isOver(after)) return null;
  const news: PlanNews = {};
  if (before.startsAt.getTime() !== after.startsAt.getTime()) {
    news.time = isOver(before) ? 'backOn' : 'moved';
    news.formerStartsAt = before.startsAt.toISOString();
  }
  if (before.meetLat !== after.meetLat || before.meetLng !== after.meetLng) {
    news.meetLabel = after.meetLabel;
  }
  if (before.routeId !== after.routeId) news.newRoute = true;
  return Object.keys(news).length > 0 ? news : null;
}

export async function notifyOfPlans(
  transaction: Context,
  notices: PlanNotice[],
  causedBy: string | null
): Promise<void> {
  const told = new Set<string>();
  async function tell(
    userIds: string[],
    { ride, news }: PlanNotice
  ): Promise<void> {
    const untold = userIds.filter(userId => !told.has(userId));
    untold.forEach(userId => told.add(userId));
    await notifyOfRide(transaction, ride, untold, news, causedBy);
  }

  const byDate = notices.toSorted(
    (a, b) => a.ride.startsAt.getTime() - b.ride.startsAt.getTime()
  );
  for (const { ride, news } of byDate) {
    const everyone = await interestedIds(transaction, ride);
    if (news.kind === 'rideChanged' && news.asksAgain) {
      const goingIds = await attendeeIds(transaction, ride.id, ['going']);
      await tell(goingIds, { ride, news });
      await tell(everyone, { ride, news: { ...news, asksAgain: false } });
    } else {
      await tell(everyone, { ride, news });
    }
  }
}

export async function notifyGroupOfRide(
  transaction: Context,
  ride: RideRow,
  causedBy: string,
  everyWeeks?: 1 | 2
): Promise<void> {
  const isAhead = !isOver(ride) && ride.startsAt > transaction.clock.now();
  if (!isGroupRide(ride) || !isAhead) return;
  const memberIds = await memberIdsOf(transaction, ride.groupId);
  const news = { kind: 'newGroupRide', everyWeeks } as const;
  await notifyOfRide(transaction, ride, memberIds, news, causedBy);
}
