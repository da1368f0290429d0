// Reads messages: one, a page going backwards, or all that has changed.

import {
  asSinglePage,
  type CatchUp,
  type Checkpoint,
  type Message,
  type Page,
} from '@softpedal/shared';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../../context';
import { PAGE_LIMIT, readCursor, toPage } from '../../../db/paging';
import { selectValue } from '../../../db/selectValue';
import { notFound } from '../../../helpers/errors';
import { channelVisibleTo, requireChannel } from '../access';
import { selectMessages, toMessage } from './messageView';
import { updateDeliveredMark } from './receipts';

/** A phone that has missed more than this starts again from the newest page. */
const MAX_CHANGES = 200;

export async function getMessage(
  { db }: Context,
  userId: string,
  messageId: string
): Promise<Message> {
  const row = await selectMessages(db, userId)
    .innerJoin('channels', 'channels.id', 'messages.channelId')
    .where('messages.id', '=', messageId)
    .where(channelVisibleTo(userId))
    .executeTakeFirstOrThrow(() => notFound('message'));
  return toMessage(row);
}

export async function listMessages(
  context: Context,
  userId: string,
  channelId: string,
  cursor?: string
): Promise<Page<Message>> {
  const { lastSeq } = await requireChannel(context, userId, channelId);
  const rows = await selectMessages(context.db, userId)
    .where('channelId', '=', channelId)
    .where('seq', '<', readCursor(cursor, z.int32()) ?? lastSeq + 1)
    .orderBy('seq', 'desc')
    .limit(PAGE_LIMIT)
    .execute();
  return toPage(rows.map(toMessage), message => message.seq);
}

/** Differs whenever the blocks between this rider and others differ. */
function blocksDigest(userId: string): RawBuilder<string> {
  return sql<string>`(
    select coalesce(md5(string_agg(
      concat(follower_id, followee_id), '' order by follower_id, followee_id
    )), 'none')
    from follows
    where status = 'blocked' and (follower_id = ${userId} or followee_id = ${userId})
  )`;
}

/** Null when there are too many. */
async function changesSince(
  { db }: Context,
  userId: string,
  channelId: string,
  revision: number
): Promise<Page<Message> | null> {
  const rows = await selectMessages(db, userId)
    .where('channelId', '=', channelId)
    .where('revision', '>', revision)
    .orderBy('revision', 'desc')
    .limit(MAX_CHANGES + 1)
    .execute();
  return rows.length > MAX_CHANGES ? null : asSinglePage(rows.map(toMessage));
}

export async function catchUp(
  context: Context,
  userId: string,
  channelId: string,
  { revision = Infinity, blocks }: Partial<Checkpoint>
): Promise<CatchUp> {
  // The checkpoint is read before the messages, so a change that lands between
  // the two is sent twice rather than never.
  const channel = await requireChannel(context, userId, channelId);
  const currentBlocks = await selectValue(context.db, blocksDigest(userId));

  const canResume = revision <= channel.revision && blocks === currentBlocks;
  const changes = canResume
    ? await changesSince(context, userId, channelId, revision)
    : null;
  return {
    ...(changes ?? (await listMessages(context, userId, channelId))),
    startsOver: !changes,
    checkpoint: { revision: channel.revision, blocks: currentBlocks },
    // The member whom everyone was waiting for may have left since.
    deliveredSeq: await updateDeliveredMark(context, channel),
  };
}
