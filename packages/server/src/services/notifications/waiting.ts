// Notifications that no phone of the rider's has taken yet.

import {
  NOTIFICATION_BATCH,
  SOS_KINDS,
  type Notice,
  type PushPayload,
} from '@softpedal/shared';
import { sql, type RawBuilder } from 'kysely';
import type { BaseContext } from '../../context';
import { channelVisibleTo } from '../chat/access';
import { notHiddenFrom } from '../chat/messageView';
import { rideVisibleTo } from '../rides/access';
import { blockedEitherWay } from '../safety/blocks';
import { markSosTaken } from '../safety/sosRecipients';
import { expiryOf, isSosNotice, referencesOf } from './notices';

export async function keepWaiting(
  { db }: BaseContext,
  userIds: string[],
  payload: PushPayload,
  { notice, queuedAt }: { notice: Notice; queuedAt: Date }
): Promise<void> {
  const expiresAt = payload.expiresAt ?? expiryOf(notice, queuedAt);
  const { messageId, riderId } = referencesOf(notice);
  await sql`
    insert into waiting_notifications
      (user_id, id, payload, message_id, ride_id, rider_id, expires_at)
    select users.id, ${payload.id}, ${JSON.stringify(payload)}, ${messageId},
      ${payload.rideId ?? null}, ${riderId}, ${expiresAt}
    from users where users.id = any(${userIds})
    on conflict do nothing
  `.execute(db);
  if (!isSosNotice(notice)) return;
  // A phone that comes back is told how the SOS stands, and not its history.
  await sql`
    delete from waiting_notifications
    where user_id = any(${userIds}) and id <> ${payload.id}
      and ride_id = ${notice.rideId} and rider_id = ${riderId}
      and payload ->> 'kind' = any(${SOS_KINDS})
  `.execute(db);
}

function isUnreadMessageOf(userId: string): RawBuilder<boolean> {
  return sql<boolean>`exists (
    select from messages
    join channels on channels.id = messages.channel_id
    left join channel_marks mark
      on mark.channel_id = channels.id and mark.user_id = ${userId}
    where messages.id = waiting.message_id
      and not messages.deleted
      and messages.seq > coalesce(mark.read_seq, 0)
      and ${channelVisibleTo(userId)}
      and ${notHiddenFrom(userId)}
  )`;
}

/** A rider must learn that a ride is deleted, or that they were removed from it. */
function mayHearOfRide(userId: string): RawBuilder<boolean> {
  return sql<boolean>`(
    rides.id is null or ${rideVisibleTo(userId)}
    or waiting.payload->>'kind' = 'removedFromRide'
    or (rides.deleted_at is not null and waiting.payload->>'kind' = 'rideCancelled')
  )`;
}

// A reminder expires at the start that it names, so a moved ride shows there.
const isNoStaleReminder = sql<boolean>`(
  waiting.payload->>'kind' <> 'rideReminder'
  or (rides.starts_at = waiting.expires_at and rides.state <> 'cancelled')
)`;

const causedBy = sql`(waiting.payload->>'riderId')::uuid`;

/** Oldest first. Access is checked now, since it may have ended meanwhile. */
export async function listWaiting(
  { db, clock }: BaseContext,
  userId: string
): Promise<PushPayload[]> {
  const newest = await db
    .selectFrom('waitingNotifications as waiting')
    .leftJoin('rides', 'rides.id', 'waiting.rideId')
    .select('waiting.payload')
    .where('waiting.userId', '=', userId)
    .where('waiting.expiresAt', '>', clock.now())
    .where(mayHearOfRide(userId))
    .where(eb =>
      eb('waiting.messageId', 'is', null).or(isUnreadMessageOf(userId))
    )
    .where(isNoStaleReminder)
    .where(blockedEitherWay(userId, causedBy), '=', false)
    .orderBy('waiting.position', 'desc')
    .limit(NOTIFICATION_BATCH)
    .execute();
  return newest.map(row => row.payload).reverse();
}

export async function acknowledgeNotifications(
  context: BaseContext,
  userId: string,
  ids: string[]
): Promise<void> {
  await markSosTaken(context, userId, ids);
  await context.db
    .deleteFrom('waitingNotifications')
    .where('userId', '=', userId)
    .where(eb => eb('id', '=', eb.fn.any(eb.val(ids))))
    .execute();
}

export async function dropExpiredNotifications({
  db,
  clock,
}: BaseContext): Promise<void> {
  await db
    .deleteFrom('waitingNotifications')
    .where('expiresAt', '<=', clock.now())
    .execute();
}
