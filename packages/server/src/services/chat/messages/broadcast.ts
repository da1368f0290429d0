// Sends a message, as each of them may see it, to the members of its channel.

import { sql } from 'kysely';
import type { BaseContext } from '../../../context';
import { sendFrame } from '../../announce';
import { channelMembers } from '../access';
import {
  blocksDigest,
  rideCardFor,
  selectMessages,
  toMessage,
  type MessageRow,
} from './messageView';

export async function broadcastMessage(
  context: Pick<BaseContext, 'db' | 'bus'>,
  messageId: string,
  type: 'message' | 'reaction'
): Promise<void> {
  const member = sql.ref('member.userId');
  const view = selectMessages(context.db, sql`audience.user_ids[1]`).where(
    'messages.id',
    '=',
    messageId
  );

  // Most members see the same thing, so it is built once for each audience.
  const { rows } = await sql<MessageRow & { userIds: string[] }>`
    select audience.user_ids, seen.*
    from (
      select array_agg(member.user_id) as user_ids
      from messages
      join channels on channels.id = messages.channel_id
      cross join lateral ${channelMembers} member
      where messages.id = ${messageId}
      group by member.user_id = messages.sender_id,
        ${blocksDigest(member)}, ${rideCardFor(member)}
    ) audience
    cross join lateral ${view} seen
  `.execute(context.db);

  await Promise.all(
    rows.map(({ userIds, ...row }) =>
      sendFrame(context, userIds, { type, message: toMessage(row) })
    )
  );
}
