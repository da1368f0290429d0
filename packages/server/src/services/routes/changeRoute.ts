// Edits and deletes routes. Only the owner's own planned rides follow an edit;
// every other ride keeps the route as it was.

import { isDeepStrictEqual } from 'node:util';
import type { Route, RouteChanges } from '@softpedal/shared';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import { ApiError, notFound } from '../../helpers/errors';
import type { RideRow } from '../rides/access';
import { getRoute } from './library';
import { lineColumns } from './lineColumns';
import {
  announceToRiders,
  followNewLine,
  moveRidesToRouteCopy,
} from './ridesOnRoute';
import { announceRoute, checkAudience } from './sharing';

async function getOwnRoute(
  context: Context,
  userId: string,
  routeId: string
): Promise<Route> {
  const route = await getRoute(context, userId, routeId);
  if (route.ownerId === userId) return route;
  throw new ApiError('forbidden', 'Only its owner can change a route.');
}

/** While it is locked, no further ride can take the route. */
async function lockRoute(
  { db }: Context,
  routeId: string
): Promise<{
  name: string;
  polyline: string;
  groupId: string | null;
  rides: RideRow[];
}> {
  const route = await db
    .selectFrom('routes')
    .select(['name', 'polyline', 'groupId'])
    .where('id', '=', routeId)
    .where('deletedAt', 'is', null)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound('route'));
  const rides = await db
    .selectFrom('rides')
    .selectAll()
    .where('routeId', '=', routeId)
    .execute();
  return { ...route, rides };
}

/** Empty if nothing moves, since a newer map could give another line. */
function newShapeOf(before: Route, changes: RouteChanges): RouteChanges {
  const { polyline, roads = before.roads } = changes;
  const { waypoints = polyline ? [] : before.waypoints } = changes;
  if (waypoints.length === 0) return { ...changes, roads };
  const isSame =
    roads === before.roads && isDeepStrictEqual(waypoints, before.waypoints);
  return isSame ? {} : { waypoints, roads };
}

export async function updateRoute(
  context: Context,
  userId: string,
  routeId: string,
  changes: RouteChanges
): Promise<Route> {
  const before = await getOwnRoute(context, userId, routeId);
  const line = await lineColumns(context, userId, newShapeOf(before, changes));

  const rides = await inTransaction(context, async transaction => {
    const audience = await checkAudience(transaction, userId, {
      visibility: changes.visibility ?? before.visibility,
      groupId: changes.groupId ?? before.group?.id,
    });
    const { rides, ...route } = await lockRoute(transaction, routeId);
    const lineChanges = line !== null && line.polyline !== route.polyline;
    const isWithdrawn =
      audience.visibility === 'private' ||
      (audience.visibility === 'group' && audience.groupId !== route.groupId);
    const keepsOld = ({ organizerId, state }: RideRow): boolean =>
      organizerId === userId
        ? lineChanges && state !== 'planned'
        : lineChanges || isWithdrawn;

    await moveRidesToRouteCopy(
      transaction,
      userId,
      routeId,
      rides.filter(keepsOld)
    );
    const namesAudience = changes.visibility ?? changes.groupId;
    await transaction.db
      .updateTable('routes')
      .set({
        name: changes.name ?? route.name,
        ...(namesAudience && audience),
        ...line,
      })
      .where('id', '=', routeId)
      .execute();
    if (lineChanges) {
      const change = { routeId, from: route.polyline, to: line.polyline };
      const following = rides.filter(ride => !keepsOld(ride));
      await followNewLine(transaction, userId, change, following);
    }
    return rides;
  });

  const route = await getRoute(context, userId, routeId);
  await announceRoute(context, userId, before.group?.id, route.group?.id);
  await announceToRiders(context, rides);
  return route;
}

/** A route that rides use leaves the library, and stays for them. */
export async function deleteRoute(
  context: Context,
  userId: string,
  routeId: string
): Promise<void> {
  const { group } = await getOwnRoute(context, userId, routeId);
  await inTransaction(context, async transaction => {
    const { db, clock } = transaction;
    const { rides } = await lockRoute(transaction, routeId);
    if (rides.length === 0) {
      await db.deleteFrom('routes').where('id', '=', routeId).execute();
      return;
    }
    await db
      .updateTable('routes')
      .set({ deletedAt: clock.now() })
      .where('id', '=', routeId)
      .execute();
  });
  await announceRoute(context, userId, group?.id);
}
