// Sends a message, as each of them may see it, to the members of its channel.

import { sql, type RawBuilder } from 'kysely';
import type { BaseContext } from '../../../context';
import { sendFrame } from '../../announce';
import { idsBlockedEitherWay } from '../../safety/blocks';
import { channelMembers } from '../access';
import {
  rideCardFor,
  selectMessages,
  toMessage,
  type MessageRow,
} from './messageView';

/** For each rider, those of the message's sender and reactors whom a block hides. */
function hiddenAuthors(messageId: string): RawBuilder<unknown> {
  return sql`(
    select blocked.id as user_id, array_agg(author.id order by author.id) as author_ids
    from (
      select sender_id as id from messages where id = ${messageId}
      union select user_id from reactions where message_id = ${messageId}
    ) author
    cross join lateral (${idsBlockedEitherWay(sql.ref('author.id'))}) blocked
    group by blocked.id
  )`;
}

export async function broadcastMessage(
  context: Pick<BaseContext, 'db' | 'bus'>,
  messageId: string,
  type: 'message' | 'reaction'
): Promise<void> {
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
      left join ${hiddenAuthors(messageId)} hidden on hidden.user_id = member.user_id
      where messages.id = ${messageId}
      group by member.user_id = messages.sender_id, hidden.author_ids,
        ${rideCardFor(sql.ref('member.userId'))}
    ) audience
    cross join lateral ${view} seen
  `.execute(context.db);

  await Promise.all(
    rows.map(({ userIds, ...row }) =>
      sendFrame(context, userIds, { type, message: toMessage(row) })
    )
  );
}
