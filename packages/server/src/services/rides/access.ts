// Who may see a ride.

import { sql, type RawBuilder } from 'kysely';
import { blockedEitherWay } from '../safety/blocks';

/** A condition for a query that has the `rides` table. */
export function rideVisibleTo(userId: string): RawBuilder<boolean> {
  const isOpenToThem = sql`(
    rides.visibility = 'public'
    or (rides.visibility = 'group' and rides.group_id in (
      select group_id from memberships where user_id = ${userId}
    ))
  ) and not ${blockedEitherWay(userId, sql.ref('rides.organizerId'))}`;

  return sql<boolean>`coalesce(
    (
      select own.rsvp <> 'removed' from attendees own
      where own.ride_id = rides.id and own.user_id = ${userId}
    ),
    ${isOpenToThem},
    false
  )`;
}
