// What a rider has ridden this week and in the weeks before.

import type { DayTotals, WeeklyProgress, WeekTotals } from '@softpedal/shared';
import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import type { Context } from '../../context';
import { notFound } from '../../helpers/errors';
import { localDate, weekStart } from '../../helpers/weeks';

const PAST_WEEKS = 12;

type Figure = 'distanceM' | 'gainM' | 'movingSeconds';
type Ridden = Record<Figure, number | null> & { startedAt: Date };

function savedTracksSince(
  { db }: Context,
  userId: string,
  since: Date
): Promise<Ridden[]> {
  return db
    .selectFrom('tracks')
    .innerJoin('rides', 'rides.id', 'tracks.rideId')
    .select([
      'tracks.startedAt',
      'tracks.distanceM',
      'tracks.gainM',
      'tracks.movingSeconds',
    ])
    .where('tracks.userId', '=', userId)
    .where('tracks.startedAt', '>=', since)
    .where('tracks.distanceM', '>', 0)
    .where('rides.saved', '=', true)
    .execute();
}

function begunBetween(tracks: Ridden[], from: Date, until: Date): Ridden[] {
  return tracks.filter(
    ({ startedAt }) => startedAt >= from && startedAt < until
  );
}

function total(tracks: Ridden[], figure: Figure): number {
  return tracks.reduce((sum, track) => sum + (track[figure] ?? 0), 0);
}

export async function getProgress(
  context: Context,
  userId: string
): Promise<WeeklyProgress> {
  const { timeZone, weeklyGoalKm } = await context.db
    .selectFrom('users')
    .select(['timeZone', 'weeklyGoalKm'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => notFound('rider'));
  const now = context.clock.now();
  const monday = weekStart(now, timeZone);
  const tracks = await savedTracksSince(
    context,
    userId,
    addWeeks(monday, -PAST_WEEKS)
  );

  function dayFrom(start: Date): DayTotals {
    const ridden = begunBetween(tracks, start, addDays(start, 1));
    return {
      date: localDate(start, timeZone),
      distanceM: total(ridden, 'distanceM'),
    };
  }

  function weekFrom(start: Date): WeekTotals {
    const ridden = begunBetween(tracks, start, addWeeks(start, 1));
    return {
      startsOn: localDate(start, timeZone),
      distanceM: total(ridden, 'distanceM'),
      gainM: total(ridden, 'gainM'),
      movingSeconds: total(ridden, 'movingSeconds'),
      rides: ridden.length,
    };
  }

  return {
    weeklyGoalKm,
    today: localDate(now, timeZone),
    days: Array.from({ length: 7 }, (_, day) => dayFrom(addDays(monday, day))),
    thisWeek: weekFrom(monday),
    pastWeeks: Array.from({ length: PAST_WEEKS }, (_, index) =>
      weekFrom(addWeeks(monday, -1 - index))
    ),
  };
}
