// The only code that writes attendance: answers, roles, invitations and bars.
// Call it with the ride locked, and `rebalanceEvent` once places have changed.

import type { RideRole, Rsvp } from '@softpedal/shared';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Context } from '../../../context';
import type { RideRow } from '../access';
import type { AttendeeRow } from '../attendees';

export type Invitation = Pick<AttendeeRow, 'invitedBy' | 'wasInvited'>;

const NO_ANSWER = {
  rsvp: null,
  role: null,
  waitingOrder: null,
  askedAgain: false,
};

/**
 * What an answer does away with on the event's other pace groups. A rider
 * keeps their place on one while they only wait for another.
 */
const REPLACES: Record<Rsvp, Rsvp[]> = {
  going: ['going', 'waitlisted', 'invited', 'declined'],
  waitlisted: ['waitlisted', 'invited', 'declined'],
  declined: ['invited', 'declined'],
  invited: ['declined'],
};

function isReplacedBy(ride: RideRow, rsvp: Rsvp): RawBuilder<boolean> {
  return sql`rsvp = any(${REPLACES[rsvp]}) and ride_id in (
    select id from rides where event_id = ${ride.eventId} and id <> ${ride.id}
  )`;
}

export async function writeAnswer(
  { db }: Context,
  ride: RideRow,
  userId: string,
  rsvp: Exclude<Rsvp, 'invited'>
): Promise<void> {
  const replaced = await db
    .updateTable('attendees')
    .set(NO_ANSWER)
    .where('userId', '=', userId)
    .where(isReplacedBy(ride, rsvp))
    .returning(['invitedBy', 'wasInvited'])
    .execute();
  const answer = {
    // An invitation is to the whole event, so it moves with the rider.
    ...replaced.find(row => row.wasInvited || row.invitedBy),
    rsvp,
    role: rsvp === 'going' ? undefined : null,
    waitingOrder:
      rsvp === 'waitlisted' ? sql<number>`nextval('waiting_order')` : null,
    askedAgain: false,
    barred: false,
  };
  await db
    .insertInto('attendees')
    .values({ rideId: ride.id, userId, ...answer })
    .onConflict(conflict =>
      conflict.columns(['rideId', 'userId']).doUpdateSet(answer)
    )
    .execute();
}

/** For a rider who has set out with one pace group, and so waits for no other. */
export async function stopWaiting(
  { db }: Context,
  { eventId }: RideRow,
  userId: string
): Promise<void> {
  const groups = db
    .selectFrom('rides')
    .select('id')
    .where('eventId', '=', eventId);
  await db
    .updateTable('attendees')
    .set(NO_ANSWER)
    .where('userId', '=', userId)
    .where('rsvp', '=', 'waitlisted')
    .where('rideId', 'in', groups)
    .execute();
}

/** For riders who have no place on the event, and wait for none. */
export async function writeInvitations(
  { db }: Context,
  ride: RideRow,
  userIds: string[],
  invitation: Invitation
): Promise<void> {
  if (userIds.length === 0) return;
  await db
    .updateTable('attendees')
    .set(NO_ANSWER)
    .where('userId', 'in', userIds)
    .where(isReplacedBy(ride, 'invited'))
    .execute();
  const answer = { ...invitation, rsvp: 'invited', barred: false } as const;
  await db
    .insertInto('attendees')
    .values(userIds.map(userId => ({ rideId: ride.id, userId, ...answer })))
    .onConflict(conflict =>
      conflict.columns(['rideId', 'userId']).doUpdateSet(answer)
    )
    .execute();
}

/** Leaves these riders as if they had never been invited, nor answered. */
export async function clearAnswers(
  { db }: Context,
  rideIds: string[],
  whose: Expression<SqlBool>
): Promise<void> {
  await db
    .updateTable('attendees')
    .set({ ...NO_ANSWER, invitedBy: null, wasInvited: false })
    .where(sql<boolean>`ride_id = any(${rideIds})`)
    .where(whose)
    .execute();
}

/** For a rider whose answer has been cleared. */
export async function writeBar(
  { db }: Context,
  rideId: string,
  userId: string
): Promise<void> {
  await db
    .updateTable('attendees')
    .set({ barred: true })
    .where(row => row.and({ rideId, userId }))
    .execute();
}

/** Changes what goes with a place, for those of these riders who have one. */
export async function updatePlaces(
  { db }: Context,
  rideIds: string[],
  userIds: string[],
  changes: { role: RideRole | null } | { askedAgain: boolean }
): Promise<void> {
  await db
    .updateTable('attendees')
    .set(changes)
    .where(
      sql<boolean>`ride_id = any(${rideIds}) and user_id = any(${userIds})`
    )
    .where('rsvp', '=', 'going')
    .execute();
}
