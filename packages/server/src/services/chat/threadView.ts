// A channel as one of its members sees it: its name, its last message and how
// much of it they have not read. Nothing here reads a whole history.

import {
  MAX_UNREAD_COUNT,
  type Language,
  type MessagePreview,
  type Thread,
} from '@softpedal/shared';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { translator } from '../../i18n';
import { riderIn } from '../accounts/riders';
import { rideTitleFor } from '../rides/titles';
import { notHiddenFrom } from './messages/messageView';

type ThreadRow = Omit<Thread, 'activeAt'> & {
  activeAt: Date;
  language: Language;
};

/** What was said before the rider joined counts as read. */
function readSeqOf(userId: string): RawBuilder<number> {
  return sql`greatest(
    0,
    (
      select read_seq from channel_marks
      where channel_id = channels.id and user_id = ${userId}
    ),
    (
      select earlier.seq from messages earlier
      where earlier.channel_id = channels.id and earlier.sent_at < (
        select joined_at from memberships
        where group_id = channels.group_id and user_id = ${userId}
      )
      order by earlier.sent_at desc, earlier.seq desc limit 1
    )
  )`;
}

/** For a query that has the `channels` table. */
export function unreadCountOf(
  userId: string,
  limit: number
): RawBuilder<number> {
  return sql`(
    select count(*) from (
      select from messages
      where messages.channel_id = channels.id
        and messages.seq > ${readSeqOf(userId)}
        and messages.sender_id <> ${userId} and not messages.deleted
        and ${notHiddenFrom(userId)}
      order by messages.seq desc limit ${limit}
    ) unread
  )`;
}

/** The other rider of a direct conversation, for a query that has `channels`. */
export function peerIdOf(userId: string): RawBuilder<string | null> {
  return sql`coalesce(
    nullif(channels.first_user_id, ${userId}),
    nullif(channels.second_user_id, ${userId})
  )`;
}

/** The channel's newest message that meets the condition. */
function previewFor(
  userId: string,
  condition: RawBuilder<unknown>
): RawBuilder<MessagePreview | null> {
  return sql`(
    select json_build_object(
      'id', id, 'seq', seq, 'sender', ${riderIn('messages.senderId')},
      'type', type, 'body', body, 'deleted', deleted,
      'sentAt', coalesce(written_at, sent_at)
    )
    from messages
    where messages.channel_id = channels.id and ${notHiddenFrom(userId)}
      and ${condition}
    order by seq desc limit 1
  )`;
}

const isPinned = sql`messages.id = channels.pinned_message_id and not deleted`;

function nameOf({ kind, name, peer, language }: ThreadRow): string {
  if (kind !== 'direct') return name;
  return peer?.displayName ?? translator(language)('names.formerRider');
}

/** PostgreSQL writes a date in JSON with an offset, and the API uses `Z`. */
function toPreview(row: MessagePreview | null): MessagePreview | null {
  return row && { ...row, sentAt: new Date(row.sentAt).toISOString() };
}

function toThread(row: ThreadRow): Thread {
  const { activeAt, language, ...thread } = row;
  return {
    ...thread,
    name: nameOf(row),
    activeAt: activeAt.toISOString(),
    lastMessage: toPreview(row.lastMessage),
    pinnedMessage: toPreview(row.pinnedMessage),
  };
}

/** In the order given. The caller checks that the rider is in each. */
export async function describeThreads(
  { db }: Context,
  userId: string,
  channels: { id: string }[]
): Promise<Thread[]> {
  const ids = channels.map(channel => channel.id);
  const { rows } = await sql<ThreadRow>`
    select channels.id, channels.kind, channels.group_id, channels.ride_id,
      channels.last_seq, channels.delivered_seq, channels.active_at,
      coalesce(${rideTitleFor(userId)}, channels.name) as name,
      groups.name as group_name,
      ${riderIn('peer.id')} as peer,
      coalesce(mark.muted, false) as muted,
      coalesce(mark.delivered_seq, 0) as received_seq,
      ${readSeqOf(userId)} as read_seq,
      ${unreadCountOf(userId, MAX_UNREAD_COUNT)} as unread_count,
      ${previewFor(userId, sql`true`)} as last_message,
      ${previewFor(userId, isPinned)} as pinned_message,
      (select language from users where id = ${userId}) as language
    from channels
    cross join lateral (select ${peerIdOf(userId)} as id) peer
    left join groups on groups.id = channels.group_id
    left join rides on rides.id = channels.ride_id
    left join channel_marks mark
      on mark.channel_id = channels.id and mark.user_id = ${userId}
    where channels.id = any(${ids})
    order by array_position(${ids}, channels.id)
  `.execute(db);
  return rows.map(toThread);
}
