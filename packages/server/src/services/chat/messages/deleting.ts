// Deleting a message. It keeps its place in the channel, empty, so that every
// phone learns of it and a late repeat cannot bring it back.

import { sql } from 'kysely';
import type { Context, BaseContext } from '../../../context';
import { inTransaction } from '../../../db/database';
import { ApiError, notFound } from '../../../helpers/errors';
import type { MediaStore } from '../../media/files';
import { releaseMedia } from '../../media/removal';
import { channelVisibleTo, lockChannelOf, moderates } from '../access';
import { broadcastMessage } from './broadcast';

/** Whoever sent it: the operator's way to act on a report. */
export async function removeMessage(
  context: MediaStore & Pick<BaseContext, 'bus'>,
  messageId: string
): Promise<void> {
  const { mediaId } = await inTransaction(context, async ({ db }) => {
    await lockChannelOf({ db }, messageId);
    const attached = await db
      .selectFrom('messages')
      .select('mediaId')
      .where('id', '=', messageId)
      .executeTakeFirstOrThrow();
    await db
      .updateTable('messages')
      .set({ deleted: true })
      .where('id', '=', messageId)
      .execute();
    return attached;
  });
  await broadcastMessage(context, messageId, 'message');
  if (mediaId) await releaseMedia(context, mediaId);
}

/** For its sender, an admin of the group or a leader of the ride. */
export async function deleteMessage(
  context: Context,
  userId: string,
  messageId: string
): Promise<void> {
  const { senderId, ...channel } = await context.db
    .selectFrom('messages')
    .innerJoin('channels', 'channels.id', 'messages.channelId')
    .select(['messages.senderId', 'channels.groupId', 'channels.rideId'])
    .where('messages.id', '=', messageId)
    .where(channelVisibleTo(userId))
    .executeTakeFirstOrThrow(() => notFound('message'));

  if (userId !== senderId && !(await moderates(context, userId, channel))) {
    throw new ApiError('forbidden', 'You can delete only your own messages.');
  }
  await removeMessage(context, messageId);
}

/**
 * For deleting an account. Each channel hands out its revisions at once, since
 * a row gets slower with every update that one transaction makes to it.
 */
export async function eraseMessagesOf(
  { db }: Context,
  userId: string
): Promise<void> {
  await sql`
    with own as (
      select id, channel_id,
        row_number() over (partition by channel_id order by seq desc) - 1 as later
      from messages where sender_id = ${userId}
    ), revised as (
      update channels set revision = revision + counted.count
      from (select channel_id, count(*) from own group by channel_id) counted
      where channels.id = counted.channel_id
      returning channels.id, revision
    )
    update messages set sender_id = null, revision = revised.revision - own.later
    from own join revised on revised.id = own.channel_id
    where messages.id = own.id
  `.execute(db);
}
