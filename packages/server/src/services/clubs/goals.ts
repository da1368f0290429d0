// How far a group has ridden in a week, and each rider's share of it.

import {
  idField,
  type Contribution,
  type GroupGoal,
  type GroupGoalQuery,
  type Page,
} from '@softpedal/shared';
import { addWeeks } from 'date-fns/addWeeks';
import { sql, type AliasedRawBuilder } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { notFound } from '../../helpers/errors';
import { weekStart } from '../../helpers/weeks';
import { riderIn } from '../accounts/riders';
import { blockedEitherWay } from '../safety/blocks';
import { requireMember } from './access';

type Ridden = AliasedRawBuilder<{ userId: string; km: number }, 'ridden'>;

/** A member counts from the week in which they joined. */
function kmByMember(groupId: string, from: Date, until: Date): Ridden {
  return sql<{ userId: string; km: number }>`(
    select user_id, round(sum(visible_distance_m) / 1000.0)::integer as km
    from memberships
    join tracks using (user_id)
    join rides on rides.id = tracks.ride_id
    where memberships.group_id = ${groupId} and joined_at < ${until}
      and started_at >= ${from} and started_at < ${until} and rides.saved
    group by user_id
  )`.as('ridden');
}

async function listContributions(
  { db }: Context,
  userId: string,
  ridden: Ridden,
  cursor: string | undefined
): Promise<Page<Contribution>> {
  let query = db
    .selectFrom(ridden)
    .select([riderIn('ridden.userId').as('rider'), 'km'])
    .where(row => row.not(blockedEitherWay(userId, row.ref('ridden.userId'))))
    .orderBy('km', 'desc')
    .orderBy('userId', 'desc')
    .limit(PAGE_LIMIT);
  const after = readCursor(cursor, z.tuple([z.int32(), idField]));
  if (after) {
    query = query.where(sql<boolean>`(km, user_id) < (${sql.join(after)})`);
  }
  return toPage(await query.execute(), ({ km, rider }) => [km, rider.id]);
}

export async function getGroupGoal(
  context: Context,
  userId: string,
  groupId: string,
  { at, cursor }: GroupGoalQuery
): Promise<GroupGoal> {
  const { db, clock } = context;
  await requireMember(context, userId, groupId);
  const { timeZone, weeklyGoalKm } = await db
    .selectFrom('groups')
    .select(['timeZone', 'weeklyGoalKm'])
    .where('id', '=', groupId)
    .executeTakeFirstOrThrow(() => notFound('group'));

  const monday = weekStart(at ? new Date(at) : clock.now(), timeZone);
  const from = new Date(monday);
  const until = new Date(addWeeks(monday, 1));
  const ridden = kmByMember(groupId, from, until);
  const totals = await db
    .selectFrom(ridden)
    .select([
      sql<number>`coalesce(sum(km), 0)`.as('totalKm'),
      sql<number>`coalesce(sum(km) filter (where user_id = ${userId}), 0)`.as(
        'myKm'
      ),
    ])
    .executeTakeFirstOrThrow();

  return {
    groupId,
    weekStartsAt: from.toISOString(),
    weekEndsAt: until.toISOString(),
    goalKm: weeklyGoalKm,
    ...totals,
    contributions: await listContributions(context, userId, ridden, cursor),
  };
}
