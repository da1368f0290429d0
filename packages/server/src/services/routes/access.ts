// Who may see or use a route. The conditions are for a query that has `routes`.

import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { rideVisibleTo } from '../rides/access';
import { blockedEitherWay } from '../safety/blocks';

export function routeIsPublicTo(userId: string): RawBuilder<boolean> {
  return sql<boolean>`(
    routes.visibility = 'public'
    and not ${blockedEitherWay(userId, sql.ref('routes.ownerId'))}
  )`;
}

export function routeIsOfGroupOf(userId: string): RawBuilder<boolean> {
  return sql<boolean>`(
    routes.group_id in (select group_id from memberships where user_id = ${userId})
    and not ${blockedEitherWay(userId, sql.ref('routes.ownerId'))}
  )`;
}

function routeIsSharedWith(userId: string): RawBuilder<boolean> {
  return sql`(${routeIsPublicTo(userId)} or ${routeIsOfGroupOf(userId)})`;
}

export function routeVisibleTo(userId: string): RawBuilder<boolean> {
  return sql<boolean>`(
    (
      routes.deleted_at is null
      and (routes.owner_id = ${userId} or ${routeIsSharedWith(userId)})
    )
    or exists (
      select from rides
      where rides.route_id = routes.id and ${rideVisibleTo(userId)}
    )
  )`;
}

/** A ride shows its route to all who see it, so seeing one is not enough. */
export async function mayPlanOnRoute(
  { db }: Context,
  userId: string,
  routeId: string | null
): Promise<boolean> {
  if (!routeId) return false;
  const route = await db
    .selectFrom('routes')
    .select('id')
    .where('id', '=', routeId)
    .where(
      sql<boolean>`(
        routes.owner_id = ${userId}
        or (routes.deleted_at is null and ${routeIsSharedWith(userId)})
      )`
    )
    .executeTakeFirst();
  return route !== undefined;
}
