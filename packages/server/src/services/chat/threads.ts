// A rider's own conversations: the list, one of them, and muting.

import type { Channel, Page, Thread, UnreadSummary } from '@softpedal/shared';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { dateAndId, PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { notFound } from '../../helpers/errors';
import { announceChange } from '../announce';
import { blockedEitherWay } from '../safety/blocks';
import { channelIdsOf, channelMemberIds, requireChannel } from './access';
import { describeThreads, peerIdOf, unreadCountOf } from './threadView';

/** A direct or ride conversation is listed from its first message on. */
function isListedFor(userId: string): RawBuilder<boolean> {
  return sql`channels.id in ${channelIdsOf(userId)}
    and (channels.kind = 'group' or channels.last_seq > 0)
    and not ${blockedEitherWay(userId, peerIdOf(userId))}`;
}

export async function listThreads(
  context: Context,
  userId: string,
  cursor?: string
): Promise<Page<Thread>> {
  let latest = context.db
    .selectFrom('channels')
    .select('id')
    .where(isListedFor(userId))
    .orderBy('activeAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_LIMIT);

  const last = readCursor(cursor, dateAndId);
  if (last) {
    latest = latest.where(sql<boolean>`(active_at, id) < (${sql.join(last)})`);
  }
  const threads = await describeThreads(
    context,
    userId,
    await latest.execute()
  );
  return toPage(threads, thread => [thread.activeAt, thread.id]);
}

export function summarizeUnread(
  { db }: Context,
  userId: string
): Promise<UnreadSummary> {
  const muted = db
    .selectFrom('channelMarks')
    .select('channelId')
    .where('userId', '=', userId)
    .where('muted', '=', true);
  const hasUnread = sql<boolean>`${unreadCountOf(userId, 1)} > 0`;
  return db
    .selectFrom('channels')
    .select(db.fn.countAll<number>().filterWhere(hasUnread).as('threadCount'))
    .where(isListedFor(userId))
    .where('id', 'not in', muted)
    .executeTakeFirstOrThrow();
}

export async function getChannel(
  context: Context,
  userId: string,
  channelId: string
): Promise<Channel> {
  const channel = await requireChannel(context, userId, channelId);
  const [thread] = await describeThreads(context, userId, [channel]);
  if (!thread) throw notFound('channel');
  return { ...thread, memberIds: await channelMemberIds(context, channelId) };
}

export async function setMuted(
  context: Context,
  userId: string,
  channelId: string,
  muted: boolean
): Promise<Channel> {
  await requireChannel(context, userId, channelId);
  await context.db
    .insertInto('channelMarks')
    .values({ channelId, userId, muted })
    .onConflict(conflict =>
      conflict.columns(['channelId', 'userId']).doUpdateSet({ muted })
    )
    .execute();
  await announceChange(context, [userId], 'threads');
  return getChannel(context, userId, channelId);
}
