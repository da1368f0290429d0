// Tells open apps and live maps of a change to rides, once it has committed.

import { OWN_LISTS, UNDERWAY_STATES } from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { selectValue } from '../../db/selectValue';
import { announceChange, announceChangeTo } from '../announce';
import { channelMembers } from '../chat/access';

/** To everyone on these rides' events, and to `otherIds`. */
export async function announceRides(
  context: Context,
  rideIds: string[],
  otherIds: string[] = []
): Promise<void> {
  if (rideIds.length === 0) return;
  const { rows } = await sql<{
    id: string;
    isUnderway: boolean;
    userIds: string[];
  }>`
    select id, state = any(${UNDERWAY_STATES}) as is_underway, array(
      select user_id from attendees where ride_id = rides.id and rsvp is not null
      union select organizer_id where organizer_id is not null
    ) as user_ids
    from rides
    where event_id in (select event_id from rides where id = any(${rideIds}))
  `.execute(context.db);

  const underwayIds = rows.filter(row => row.isUnderway).map(row => row.id);
  await Promise.all(
    [...new Set([...rideIds, ...underwayIds])].map(rideId =>
      context.bus.publish({ kind: 'rideChanged', rideId })
    )
  );
  const userIds = new Set([...rows.flatMap(row => row.userIds), ...otherIds]);
  // Several rides may have different riders, who must not learn each other's ids.
  if (rideIds.length > 1) return announceChange(context, [...userIds], 'rides');
  const ids = new Set([...rideIds, ...rows.map(row => row.id), OWN_LISTS]);
  await announceChangeTo(context, [...userIds], 'rides', [...ids]);
}

/** Also to those who see the rides in their group, or on a card in a chat. */
export async function announcePlans(
  context: Context,
  rideIds: string[],
  otherIds: string[] = []
): Promise<void> {
  const onlookers = sql<string[]>`array(
    select user_id from memberships where group_id in (
      select group_id from rides
      where id = any(${rideIds}) and visibility <> 'private'
    )
    union
    select member.user_id from channels cross join lateral ${channelMembers} member
    where channels.id in (
      select channel_id from messages where messages.ride_id = any(${rideIds})
    )
  )`;
  const onlookerIds = await selectValue(context.db, onlookers);
  await announceRides(context, rideIds, [...onlookerIds, ...otherIds]);
}
