// Who may see a route.

import { sql, type RawBuilder } from 'kysely';
import { rideVisibleTo } from '../rides/access';

/** A condition for a query that has the `routes` table. */
export function routeVisibleTo(userId: string): RawBuilder<boolean> {
  return sql<boolean>`(
    (
      routes.deleted_at is null
      and (routes.owner_id = ${userId} or routes.visibility = 'public')
    )
    or exists (
      select from rides
      where rides.route_id = routes.id and ${rideVisibleTo(userId)}
    )
  )`;
}
