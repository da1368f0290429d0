// Delivery and read receipts. A rider has one mark a channel, not one a message,
// and the channel hears only when a message has reached everyone.

import type { DeliveryReceipts } from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { announceChange, sendFrame } from '../../announce';
import {
  channelMemberIds,
  channelMembers,
  channelVisibleTo,
  requireChannel,
  type ChannelRow,
} from '../access';
import { notHiddenFrom } from './messageView';

// One absent member can hold the tick back for years, so it catches up in steps.
const endOfStep = sql<number>`channels.delivered_seq + 500`;

// A group waits for no member who joined later, or who may not see the message.
const firstUndeliveredSeq = sql<number | null>`(
  select messages.seq from messages
  cross join lateral (
    select from ${channelMembers} member
    where member.user_id <> messages.sender_id
      and member.joined_at <= messages.sent_at
      and member.user_id not in (
        select user_id from channel_marks mark
        where mark.channel_id = channels.id and mark.delivered_seq >= messages.seq
      )
      and (channels.kind = 'direct' or ${notHiddenFrom(sql.ref('member.userId'))})
    limit 1
  ) awaited
  where messages.channel_id = channels.id and not messages.deleted
    and messages.seq > channels.delivered_seq and messages.seq <= ${endOfStep}
  order by messages.seq limit 1
)`;

// With nobody to wait for, a message has not been delivered either.
const lastReceivedSeq = sql<number | null>`(
  select messages.seq from messages
  cross join lateral (
    select from channel_marks mark
    where mark.channel_id = channels.id and mark.delivered_seq >= messages.seq
      and mark.user_id <> messages.sender_id
      and ${notHiddenFrom(sql.ref('mark.userId'))}
    limit 1
  ) receiver
  where messages.channel_id = channels.id
    and messages.seq > channels.delivered_seq
  order by messages.seq desc limit 1
)`;

/** Moves the second tick on, never back, and returns where. */
export async function updateDeliveredMark(
  context: Context,
  channel: ChannelRow
): Promise<number> {
  if (channel.deliveredSeq === channel.lastSeq) return channel.deliveredSeq;
  const {
    rows: [moved],
  } = await sql<{ deliveredSeq: number }>`
    with reached as materialized (
      select least(
        ${firstUndeliveredSeq} - 1, coalesce(${lastReceivedSeq}, 0), ${endOfStep}
      ) as seq
      from channels where id = ${channel.id}
    )
    update channels set delivered_seq = reached.seq from reached
    where id = ${channel.id} and delivered_seq < reached.seq
    returning delivered_seq
  `.execute(context.db);
  if (!moved) return channel.deliveredSeq;

  await sendFrame(context, await channelMemberIds(context, channel.id), {
    type: 'delivered',
    channelId: channel.id,
    deliveredSeq: moved.deliveredSeq,
  });
  return moved.deliveredSeq;
}

async function raiseMark(
  context: Context,
  userId: string,
  channel: ChannelRow,
  reached: { deliveredSeq: number; readSeq: number }
): Promise<void> {
  await context.db
    .insertInto('channelMarks')
    .values({
      channelId: channel.id,
      userId,
      deliveredSeq: Math.min(reached.deliveredSeq, channel.lastSeq),
      readSeq: Math.min(reached.readSeq, channel.lastSeq),
    })
    .onConflict(conflict =>
      conflict.columns(['channelId', 'userId']).doUpdateSet({
        deliveredSeq: sql`greatest(channel_marks.delivered_seq, excluded.delivered_seq)`,
        readSeq: sql`greatest(channel_marks.read_seq, excluded.read_seq)`,
      })
    )
    .execute();
  await updateDeliveredMark(context, channel);
}

/** A channel that the rider has since left is skipped, so the rest still count. */
export async function markDelivered(
  context: Context,
  userId: string,
  { receipts }: DeliveryReceipts
): Promise<void> {
  const channelIds = receipts.map(receipt => receipt.channelId);
  const channels = await context.db
    .selectFrom('channels')
    .selectAll()
    .where(sql<boolean>`id = any(${channelIds})`)
    .where(channelVisibleTo(userId))
    .execute();

  for (const channel of channels) {
    const seqs = receipts
      .filter(receipt => receipt.channelId === channel.id)
      .map(receipt => receipt.seq);
    await raiseMark(context, userId, channel, {
      deliveredSeq: Math.max(...seqs),
      readSeq: 0,
    });
  }
}

export async function markRead(
  context: Context,
  userId: string,
  channelId: string,
  seq: number
): Promise<void> {
  const channel = await requireChannel(context, userId, channelId);
  await raiseMark(context, userId, channel, {
    deliveredSeq: seq,
    readSeq: seq,
  });
  await announceChange(context, [userId], 'threads');
}
