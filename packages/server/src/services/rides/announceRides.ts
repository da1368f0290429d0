// Tells open apps and live maps of a change to rides, once it has committed.

import { OWN_LISTS, UNDERWAY_STATES, type RideCounts } from '@softpedal/shared';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { selectValue } from '../../db/selectValue';
import { announceChange, announceChangeTo, sendFrame } from '../announce';
import { channelMembers } from '../chat/access';
import { idsBlockedEitherWay } from '../safety/blocks';
import { belongsToGroup } from './access';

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

/** Those who see the rides in their group, or on a card in a chat. */
export function onlookersOf(
  { db }: Context,
  rideIds: string[]
): Promise<string[]> {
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
  return selectValue(db, onlookers);
}

/** As `announceRides`, and to the onlookers too. */
export async function announcePlans(
  context: Context,
  rideIds: string[],
  otherIds: string[] = []
): Promise<void> {
  const onlookerIds = await onlookersOf(context, rideIds);
  await announceRides(context, rideIds, [...onlookerIds, ...otherIds]);
}

/** A condition on `rides`: the pace groups of this ride, if it is a group's. */
function isInGroupEventOf(rideId: string): RawBuilder<boolean> {
  return sql`${belongsToGroup} and (event_id, group_id) = (
    select event_id, group_id from rides where id = ${rideId}
  )`;
}

/** Members of the ride's group who see all of its event, and have no part in it. */
function undecidedMemberIds(rideId: string): RawBuilder<string[]> {
  return sql`array(
    with event as (select * from rides where ${isInGroupEventOf(rideId)})
    select user_id from memberships where group_id in (select group_id from event)
    except select user_id from event join attendees on ride_id = event.id
      where rsvp is not null or barred
    except select blocked.id from event
      cross join lateral (${idsBlockedEitherWay(sql.ref('event.organizerId'))}) blocked
  )`;
}

/**
 * For a rider's answer. The rest of a group may be thousands, so they are sent
 * the new counts and need not fetch their lists again.
 */
export async function announceAnswer(
  context: Context,
  rideId: string
): Promise<void> {
  await announceRides(context, [rideId]);
  const memberIds = await selectValue(context.db, undecidedMemberIds(rideId));
  if (memberIds.length === 0) return;

  const { rows: rides } = await sql<RideCounts>`
    select id, count(*) filter (where rsvp = 'going') as going_count,
      count(waiting_order) as waiting_count
    from rides left join attendees on ride_id = rides.id
    where ${isInGroupEventOf(rideId)}
    group by id
  `.execute(context.db);
  await sendFrame(context, memberIds, { type: 'places', rides });
}
