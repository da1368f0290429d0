// Reactions: each rider has at most one on a message.

import type { Message } from '@softpedal/shared';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/database';
import { notFound } from '../../../helpers/errors';
import { lockChannelOf } from '../access';
import { broadcastMessage } from './broadcast';
import { getMessage } from './history';

/** Null takes the rider's reaction back. */
export async function setReaction(
  context: Context,
  userId: string,
  messageId: string,
  emoji: string | null
): Promise<Message> {
  await inTransaction(context, async transaction => {
    await lockChannelOf(transaction, messageId);
    const { deleted } = await getMessage(transaction, userId, messageId);
    if (deleted) throw notFound('message');

    await transaction.db
      .deleteFrom('reactions')
      .where('messageId', '=', messageId)
      .where('userId', '=', userId)
      .execute();
    if (!emoji) return;
    await transaction.db
      .insertInto('reactions')
      .values({ messageId, userId, emoji })
      .execute();
  });
  await broadcastMessage(context, messageId, 'reaction');
  return getMessage(context, userId, messageId);
}
