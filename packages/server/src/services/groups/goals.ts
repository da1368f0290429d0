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

function toKm(metres: RawBuilder<unknown>): RawBuilder<number> {
  return sql`(floor(coalesce(${metres}, 0) / 100.0) / 10)::double precision`;
}

/** A week counts those who were members at its end, or are so far. */
function riddenByMember(
  groupId: string,
  from: Date,
  until: Date
): RawBuilder<unknown> {
  return sql`
    select user_id, sum(visible_distance_m) as metres,
      ${toKm(sql`sum(visible_distance_m)`)} as km
    from (
      select user_id from memberships
      where group_id = ${groupId} and joined_at < ${until}
      union all
      select user_id from past_memberships
      where group_id = ${groupId} and joined_at < ${until} and left_at >= ${until}
    ) members
    join tracks using (user_id)
    where started_at >= ${from} and started_at < ${until}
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
  const after = readCursor(cursor, z.tuple([z.number(), idField]));
  return db
    .with('ridden', () => sql`(${ridden})`)
    .selectFrom('ridden')
    .select([
      toKm(sql`sum(metres)`).as('totalKm'),
      toKm(sql`sum(metres) filter (where user_id = ${userId})`).as('myKm'),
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

/** Undefined if the target has not been changed since. */
async function findTargetAt(
  { db }: Context,
  groupId: string,
  moment: Date
): Promise<number | undefined> {
  const replaced = await db
    .selectFrom('pastTargets')
    .select('weeklyGoalKm')
    .where('groupId', '=', groupId)
    .where('replacedAt', '>=', moment)
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  return replaced?.weeklyGoalKm;
}

/** Call under `lockGroup`, before the target changes. */
export async function keepPastTarget(
  { db, clock }: Context,
  groupId: string
): Promise<void> {
  const weeklyGoalKm = db
    .selectFrom('groups')
    .select('weeklyGoalKm')
    .where('id', '=', groupId);
  await db
    .insertInto('pastTargets')
    .values({ groupId, weeklyGoalKm, replacedAt: clock.now() })
    .execute();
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
  const ridden = riddenByMember(groupId, from, until);
  const { riders, ...totals } = await tally(context, userId, ridden, cursor);

  return {
    groupId,
    weekStartsAt: from.toISOString(),
    weekEndsAt: until.toISOString(),
    goalKm: (await findTargetAt(context, groupId, until)) ?? weeklyGoalKm,
    ...totals,
    contributions: toPage(riders, ({ km, rider }) => [km, rider.id]),
  };
}
