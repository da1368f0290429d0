// The other riders' side of an SOS: who is alerted, whose phone has taken the
// alert, and which alerts a rider is shown.

import { DAY_MS, RECORDING_PHASES, type SosAlert } from '@softpedal/shared';
import { sql, type RawBuilder } from 'kysely';
import type { BaseContext } from '../../context';
import { fromNow } from '../../helpers/clock';
import { announceChange } from '../announce';
import { blockedEitherWay } from '../safety/blocks';
import { isOffRide, type RiderOnRide } from './sosAlerts';

/** Those who are going, unless there is a block between them and the rider. */
export function fellowIdsOf({
  rideId,
  userId,
}: RiderOnRide): RawBuilder<string[]> {
  return sql`array(
    select fellow.user_id from attendees fellow
    where fellow.ride_id = ${rideId} and fellow.user_id <> ${userId}
      and fellow.rsvp = 'going'
      and not ${blockedEitherWay(userId, sql.ref('fellow.userId'))}
  )`;
}

export async function recipientIds(
  { db }: BaseContext,
  alertId: string
): Promise<string[]> {
  const recipients = await db
    .selectFrom('sosRecipients')
    .select('userId')
    .where('alertId', '=', alertId)
    .execute();
  return recipients.map(({ userId }) => userId);
}

export async function addRecipients(
  { db }: BaseContext,
  alertId: string,
  userIds: string[]
): Promise<void> {
  // An account that is being deleted must neither delay the SOS nor fail it.
  await sql`
    insert into sos_recipients (alert_id, user_id)
    select ${alertId}, id from users where id = any(${userIds})
    for key share skip locked
    on conflict do nothing
  `.execute(db);
}

export async function forgetRecipients(
  { db }: BaseContext,
  alertId: string
): Promise<void> {
  await db.deleteFrom('sosRecipients').where('alertId', '=', alertId).execute();
}

/** For each SOS among these waiting notifications, its rider learns that it arrived. */
export async function markSosTaken(
  context: BaseContext,
  userId: string,
  notificationIds: string[]
): Promise<void> {
  const { rows } = await sql<{ riderId: string }>`
    update sos_recipients set taken = true
    from waiting_notifications waiting
    join sos_alerts
      on sos_alerts.ride_id = waiting.ride_id and sos_alerts.user_id = rider_id
    where waiting.user_id = ${userId} and waiting.id = any(${notificationIds})
      and payload ->> 'kind' = 'sos'
      and alert_id = sos_alerts.id and sos_recipients.user_id = ${userId}
    returning rider_id
  `.execute(context.db);
  for (const { riderId } of rows) {
    await announceChange(context, [riderId], 'sos');
  }
}

/** Oldest first. One that is never cleared shows for a day, or while its rider is out. */
export async function listSosAlerts(
  { db, clock }: BaseContext,
  viewerId: string
): Promise<SosAlert[]> {
  const { rows } = await sql<Omit<SosAlert, 'alertedAt'> & { alertedAt: Date }>`
    select ride_id, user_id, display_name, alerted_at
    from attendees
    join sos_alerts using (ride_id, user_id)
    join users on users.id = user_id
    where sos_active and not ${isOffRide}
      and (greatest(raised_at, alerted_at) > ${fromNow(clock, -DAY_MS)}
        or phase = any(${RECORDING_PHASES}))
      and user_id <> ${viewerId}
      and not ${blockedEitherWay(viewerId, sql.ref('attendees.userId'))}
      and exists (
        select from attendees viewer
        where viewer.ride_id = attendees.ride_id
          and viewer.user_id = ${viewerId} and viewer.rsvp = 'going'
      )
    order by alerted_at
  `.execute(db);
  return rows.map(row => ({ ...row, alertedAt: row.alertedAt.toISOString() }));
}
