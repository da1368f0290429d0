// Who may see a route. Both conditions are for a query that has `routes`.

import { sql, type RawBuilder } from 'kysely';
import { rideVisibleTo } from '../rides/access';
import { blockedEitherWay } from '../safety/blocks';

export function routeIsPublicTo(userId: string): RawBuilder<boolean> {
  return sql<boolean>`(
    routes.visibility = 'public'
    and not ${blockedEitherWay(userId, sql.ref('routes.ownerId'))}
  )`;
}

export function routeVisibleTo(userId: string): RawBuilder<boolean> {
  return sql<boolean>`(
    (
      routes.deleted_at is null
      and (routes.owner_id = ${userId} or ${routeIsPublicTo(userId)})
    )
    or exists (
      select from rides
      where rides.route_id = routes.id and ${rideVisibleTo(userId)}
    )
  )`;
}
