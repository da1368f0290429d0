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
import { notHiddenFrom } from '../chat/messages/messageView';
import { rideVisibleTo } from '../rides/access';
import { blockedEitherWay } from '../safety/blocks';
import { markSosTaken } from '../sos/sosRecipients';
import { expiryOf, isSosNotice, mailTimeOf, referencesOf } from './notices';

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
      (user_id, id, payload, message_id, ride_id, rider_id, expires_at, mail_at)
    select users.id, ${payload.id}, ${JSON.stringify(payload)}, ${messageId},
      ${payload.rideId ?? null}, ${riderId}, ${expiresAt},
      ${mailTimeOf(notice, queuedAt)}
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

const isNoLostPlace = sql<boolean>`(
  waiting.payload->>'kind' <> 'placeGiven' or exists (
    select from attendees
    where attendees.ride_id = waiting.ride_id
      and attendees.user_id = waiting.user_id and rsvp = 'going'
  )
)`;

const causedBy = sql`(waiting.payload->>'riderId')::uuid`;

/** Access is checked now, since it may have ended while they waited. */
function isStillFor(userId: string, now: Date): RawBuilder<boolean> {
  return sql<boolean>`(
    waiting.user_id = ${userId} and waiting.expires_at > ${now}
    and ${mayHearOfRide(userId)} and ${isNoLostPlace} and not ${blockedEitherWay(userId, causedBy)}
  )`;
}

/** Oldest first. */
export async function listWaiting(
  { db, clock }: BaseContext,
  userId: string
): Promise<PushPayload[]> {
  const newest = await db
    .selectFrom('waitingNotifications as waiting')
    .leftJoin('rides', 'rides.id', 'waiting.rideId')
    .select('waiting.payload')
    .where(isStillFor(userId, clock.now()))
    .where(eb =>
      eb('waiting.messageId', 'is', null).or(isUnreadMessageOf(userId))
    )
    .where(isNoStaleReminder)
    .orderBy('waiting.position', 'desc')
    .limit(NOTIFICATION_BATCH)
    .execute();
  return newest.map(row => row.payload).reverse();
}

/** Those of these notifications that still wait, oldest first. */
export async function findWaiting(
  { db, clock }: BaseContext,
  userId: string,
  ids: string[]
): Promise<PushPayload[]> {
  const rows = await db
    .selectFrom('waitingNotifications as waiting')
    .leftJoin('rides', 'rides.id', 'waiting.rideId')
    .select('waiting.payload')
    .where(isStillFor(userId, clock.now()))
    .where('waiting.id', 'in', ids)
    .orderBy('waiting.position')
    .execute();
  return rows.map(row => row.payload);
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
