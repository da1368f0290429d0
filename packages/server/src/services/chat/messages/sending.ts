// Stores a new message, and tells the channel of it.

import {
  DAY_MS,
  type Message,
  type NewMessage,
  type Notice,
} from '@softpedal/shared';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/database';
import { idTaken, notFound } from '../../../helpers/errors';
import { notify } from '../../notifications/notify';
import {
  idsInChannel,
  requireChannel,
  requireMessageIn,
  type ChannelRow,
} from '../access';
import { prepareAttachment } from './attachments';
import { broadcastMessage } from './broadcast';
import { requireReachablePeer } from '../conversations';
import { getMessage } from './history';

const LONGEST_WAIT_MS = 7 * DAY_MS;

/** Null unless the phone's clock can be believed. */
function whenWritten({ writtenAt }: NewMessage, now: Date): Date | null {
  if (!writtenAt) return null;
  const waitedMs = now.getTime() - Date.parse(writtenAt);
  return waitedMs > 0 && waitedMs <= LONGEST_WAIT_MS
    ? new Date(writtenAt)
    : null;
}

async function isRepeat(
  { db }: Context,
  userId: string,
  channelId: string,
  messageId: string
): Promise<boolean> {
  const stored = await db
    .selectFrom('messages')
    .select(['senderId', 'channelId'])
    .where('id', '=', messageId)
    .executeTakeFirst();
  if (!stored) return false;
  if (stored.senderId === userId && stored.channelId === channelId) return true;
  throw idTaken('message');
}

async function noticeOf(
  { db }: Context,
  userId: string,
  channelId: string,
  { id, type, body }: NewMessage
): Promise<Notice> {
  const title = sql<
    string | null
  >`coalesce(rides.title, groups.name || ' · ' || channels.name)`;
  const names = await db
    .selectFrom('channels')
    .innerJoin('users', join => join.on('users.id', '=', userId))
    .leftJoin('groups', 'groups.id', 'channels.groupId')
    .leftJoin('rides', 'rides.id', 'channels.rideId')
    .select([title.as('channelTitle'), 'users.displayName as riderName'])
    .where('channels.id', '=', channelId)
    .executeTakeFirstOrThrow(() => notFound('channel'));
  const message = { id, channelId, type, body };
  return { kind: 'message', message, riderId: userId, ...names };
}

function otherMemberIds(
  channelId: string,
  userId: string
): RawBuilder<string[]> {
  return sql`array_remove(${idsInChannel(channelId)}, ${userId})`;
}

/** False when it was stored before, even by a request that is still running. */
async function storeOnce(
  context: Context,
  userId: string,
  channel: ChannelRow,
  draft: NewMessage
): Promise<boolean> {
  if (await isRepeat(context, userId, channel.id, draft.id)) return false;
  if (channel.kind === 'direct') {
    await requireReachablePeer(context, userId, channel);
  }
  if (draft.replyToId)
    await requireMessageIn(context, channel.id, draft.replyToId);
  await prepareAttachment(context, userId, channel, draft);
  // Read first, since the channel is locked from the insert to the commit.
  const notice = await noticeOf(context, userId, channel.id, draft);

  const isStored = await inTransaction(context, async transaction => {
    const inserted = await transaction.db
      .insertInto('messages')
      .values({
        ...draft,
        channelId: channel.id,
        senderId: userId,
        sentAt: context.clock.now(),
        writtenAt: whenWritten(draft, context.clock.now()),
      })
      .onConflict(conflict => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!inserted) return false;
    await notify(transaction, otherMemberIds(channel.id, userId), notice);
    return true;
  });
  return isStored || storeOnce(context, userId, channel, draft);
}

export async function sendMessage(
  context: Context,
  userId: string,
  channelId: string,
  draft: NewMessage
): Promise<Message> {
  const channel = await requireChannel(context, userId, channelId);
  const isNew = await storeOnce(context, userId, channel, draft);
  if (!isNew) return getMessage(context, userId, draft.id);

  const [, message] = await Promise.all([
    broadcastMessage(context, draft.id, 'message'),
    getMessage(context, userId, draft.id),
  ]);
  return message;
}
