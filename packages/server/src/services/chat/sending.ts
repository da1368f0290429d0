// Stores a new message, and tells the channel of it.

import type { Message, NewMessage } from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { idTaken } from '../../helpers/errors';
import { notify } from '../notifications/notify';
import { requireChannel, type ChannelRow } from './access';
import { prepareAttachment } from './attachments';
import { broadcastMessage } from './broadcast';
import { requireReachablePeer } from './conversations';
import { getMessage } from './history';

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
  await prepareAttachment(context, userId, channel, draft);

  const inserted = await context.db
    .insertInto('messages')
    .values({
      ...draft,
      channelId: channel.id,
      senderId: userId,
      sentAt: context.clock.now(),
    })
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  return Boolean(inserted) || storeOnce(context, userId, channel, draft);
}

async function notifyOfMessage(
  context: Context,
  message: Message,
  viewerIds: string[]
): Promise<void> {
  const channel = await context.db
    .selectFrom('channels')
    .leftJoin('groups', 'groups.id', 'channels.groupId')
    .leftJoin('rides', 'rides.id', 'channels.rideId')
    .select(
      sql<
        string | null
      >`coalesce(rides.title, groups.name || ' · ' || channels.name)`.as(
        'title'
      )
    )
    .where('channels.id', '=', message.channelId)
    .executeTakeFirst();

  await notify(
    context,
    viewerIds.filter(viewerId => viewerId !== message.senderId),
    {
      kind: 'message',
      message,
      riderName: message.sender?.displayName ?? '',
      channelTitle: channel?.title ?? null,
    }
  );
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

  const [viewerIds, message] = await Promise.all([
    broadcastMessage(context, draft.id, 'message'),
    getMessage(context, userId, draft.id),
  ]);
  await notifyOfMessage(context, message, viewerIds);
  return message;
}
