// Takes a rider's report of something that they can see.

import type { NewReport, AbuseReport, ReportKind } from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { RateLimit } from '../../db/rateLimiter';
import { idTaken, notFound } from '../../helpers/errors';
import { channelVisibleTo } from '../chat/access';
import { postMediaIds } from '../groups/feed';
import { rideVisibleTo } from '../rides/access';
import { routeVisibleTo } from '../routes/access';
import { mailReport } from './reportMail';

const REPORTING: RateLimit = { name: 'report', tries: 30, perSeconds: 3600 };

interface Evidence {
  authorId: string | null;
  quotedText: string;
  mediaIds: string[];
}

const noMedia = sql<string[]>`'{}'::uuid[]`.as('mediaIds');

/** Blocks are ignored here: riders often block first and report afterwards. */
function findEvidence(
  { db }: Context,
  userId: string,
  kind: ReportKind,
  targetId: string
): Promise<Evidence> {
  const ownGroupIds = sql`select group_id from memberships where user_id = ${userId}`;
  const queries = {
    message: db
      .selectFrom('messages')
      .innerJoin('channels', 'channels.id', 'messages.channelId')
      .innerJoin('users', 'users.id', 'messages.senderId')
      .select(['users.id as authorId', 'body as quotedText'])
      .select(sql<string[]>`array_remove(array[media_id], null)`.as('mediaIds'))
      .where('messages.id', '=', targetId)
      .where('deleted', '=', false)
      .where(channelVisibleTo(userId)),
    post: db
      .selectFrom('posts')
      .innerJoin('memberships', 'memberships.groupId', 'posts.groupId')
      .select([
        'authorId',
        'caption as quotedText',
        postMediaIds.as('mediaIds'),
      ])
      .where('posts.id', '=', targetId)
      .where('memberships.userId', '=', userId),
    rider: db
      .selectFrom('users')
      .select(['id as authorId', 'displayName as quotedText'])
      .select(sql<string[]>`array_remove(array[photo_id], null)`.as('mediaIds'))
      .where('id', '=', targetId),
    ride: db
      .selectFrom('rides')
      .select(['organizerId as authorId', noMedia])
      .select(
        sql<string>`concat_ws(' | ', title, meet_label, notes)`.as('quotedText')
      )
      .where('id', '=', targetId)
      .where(
        sql<boolean>`(visibility = 'public' or (visibility = 'group' and group_id in (${ownGroupIds})) or ${rideVisibleTo(userId)})`
      ),
    group: db
      .selectFrom('groups')
      .select(['ownerId as authorId', noMedia])
      .select(sql<string>`concat_ws(' | ', name, description)`.as('quotedText'))
      .where('id', '=', targetId)
      .where(sql<boolean>`(visibility = 'public' or id in (${ownGroupIds}))`),
    route: db
      .selectFrom('routes')
      .select(['ownerId as authorId', 'name as quotedText', noMedia])
      .where('id', '=', targetId)
      .where(
        sql<boolean>`(visibility = 'public' or ${routeVisibleTo(userId)})`
      ),
  };
  return queries[kind].executeTakeFirstOrThrow(() => notFound(kind));
}

export async function createReport(
  context: Context,
  reporterId: string,
  report: NewReport
): Promise<AbuseReport> {
  const { db, clock, rateLimiter } = context;
  const { id, kind, targetId } = report;
  await rateLimiter.spend(REPORTING, reporterId);
  const evidence = await findEvidence(context, reporterId, kind, targetId);
  await db
    .insertInto('reports')
    .values({ ...report, ...evidence, reporterId, createdAt: clock.now() })
    .onConflict(conflict => conflict.doNothing())
    .execute();

  const stored = await db
    .selectFrom('reports')
    .select(['id', 'kind', 'targetId', 'reason', 'note', 'createdAt'])
    .where(same => same.and({ id, reporterId, kind, targetId }))
    .executeTakeFirstOrThrow(() => idTaken('report'));
  await mailReport(context, id);
  return { ...stored, createdAt: stored.createdAt.toISOString() };
}
