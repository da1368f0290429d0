// Ride reminders. What is due is read from the rides themselves, so a reminder
// moves with its ride and one missed during a restart goes out after it.

import { OVER_STATES, RIDE_REMINDER_LEAD_MS } from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import { fromNow } from '../../helpers/clock';
import { notify } from './notify';

interface DueReminder {
  rideId: string;
  rideTitle: string;
  startsAt: Date;
  timeZone: string;
  userIds: string[];
}

/** Of two instances that run this at once, only one gets each reminder. */
async function claimDueReminders({
  db,
  clock,
}: Context): Promise<DueReminder[]> {
  const { rows } = await sql<DueReminder>`
    with claimed as (
      insert into sent_reminders (ride_id, user_id, starts_at)
      select rides.id, attendees.user_id, rides.starts_at
      from rides join attendees on attendees.ride_id = rides.id
      where rides.starts_at > ${clock.now()}
        and rides.starts_at <= ${fromNow(clock, RIDE_REMINDER_LEAD_MS)}
        and rides.state <> all(${OVER_STATES}) and not rides.solo
        and attendees.rsvp = 'going' and attendees.phase = 'waiting'
      order by rides.id, attendees.user_id
      on conflict do nothing
      returning ride_id, user_id
    )
    select rides.id as ride_id, rides.title as ride_title, rides.starts_at,
      rides.time_zone, array_agg(claimed.user_id) as user_ids
    from claimed join rides on rides.id = claimed.ride_id
    group by rides.id
  `.execute(db);
  return rows;
}

export function sendRideReminders(context: Context): Promise<void> {
  return inTransaction(context, async transaction => {
    const reminders = await claimDueReminders(transaction);
    for (const { userIds, startsAt, ...ride } of reminders) {
      await notify(transaction, userIds, {
        kind: 'rideReminder',
        startsAt: startsAt.toISOString(),
        ...ride,
      });
    }
  });
}

export async function forgetPastReminders({
  db,
  clock,
}: Context): Promise<void> {
  await db
    .deleteFrom('sentReminders')
    .where('startsAt', '<', clock.now())
    .execute();
}
