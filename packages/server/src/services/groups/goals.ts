// How far a group has ridden in a week, and each rider's share of it.

import {
  idField,
  type Contribution,
  type GroupGoal,
  type GroupGoalQuery,
} from '@softpedal/shared';
import { addWeeks } from 'date-fns/addWeeks';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { notFound } from '../../helpers/errors';
import { weekStart } from '../../helpers/weeks';
import { riderIn } from '../accounts/riders';
import { blockedEitherWay } from '../safety/blocks';
import { requireMember } from './access';

interface Tally {
  totalKm: number;
  myKm: number;
  riders: Contribution[];
}

/** A member counts from the week in which they joined. */
function kmByMember(
  groupId: string,
  from: Date,
  until: Date
): RawBuilder<unknown> {
  return sql`
    select user_id, round(sum(visible_distance_m) / 1000.0)::integer as km
    from memberships join tracks using (user_id)
    where group_id = ${groupId} and joined_at < ${until}
      and started_at >= ${from} and started_at < ${until}
      and not exists (select from rides where id = tracks.ride_id and not saved)
    group by user_id`;
}

/** The totals count everyone. The page leaves out riders who are blocked. */
function tally(
  { db }: Context,
  userId: string,
  ridden: RawBuilder<unknown>,
  cursor: string | undefined
): Promise<Tally> {
  const after = readCursor(cursor, z.tuple([z.int32(), idField]));
  return db
    .with('ridden', () => sql`(${ridden})`)
    .selectFrom('ridden')
    .select([
      sql<number>`coalesce(sum(km), 0)`.as('totalKm'),
      sql<number>`coalesce(sum(km) filter (where user_id = ${userId}), 0)`.as(
        'myKm'
      ),
      sql<Contribution[]>`array(
        select json_build_object('rider', ${riderIn('page.userId')}, 'km', km)
        from ridden page
        where not ${blockedEitherWay(userId, sql.ref('page.userId'))}
          and ${after ? sql`(km, user_id) < (${sql.join(after)})` : true}
        order by km desc, user_id desc
        limit ${PAGE_LIMIT}
      )`.as('riders'),
    ])
    .executeTakeFirstOrThrow();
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
  const { riders, ...totals } = await tally(context, userId, ridden, cursor);

  return {
    groupId,
    weekStartsAt: from.toISOString(),
    weekEndsAt: until.toISOString(),
    goalKm: weeklyGoalKm,
    ...totals,
    contributions: toPage(riders, ({ km, rider }) => [km, rider.id]),
  };
}
