// The one message that stays at the top of a channel.

import type { Channel } from '@softpedal/shared';
import type { Context } from '../../context';
import { ApiError } from '../../helpers/errors';
import { announceChange } from '../announce';
import {
  channelMemberIds,
  moderates,
  requireChannel,
  requireMessageIn,
} from './access';
import { getChannel } from './threads';

export async function pinMessage(
  context: Context,
  userId: string,
  channelId: string,
  messageId: string | null
): Promise<Channel> {
  const channel = await requireChannel(context, userId, channelId);
  if (
    channel.kind !== 'direct' &&
    !(await moderates(context, userId, channel))
  ) {
    throw new ApiError('forbidden', 'Only an admin or a leader can pin here.');
  }
  if (messageId) await requireMessageIn(context, channelId, messageId);
  await context.db
    .updateTable('channels')
    .set({ pinnedMessageId: messageId })
    .where('id', '=', channelId)
    .execute();
  const memberIds = await channelMemberIds(context, channelId);
  await announceChange(context, memberIds, 'threads');
  return getChannel(context, userId, channelId);
}
