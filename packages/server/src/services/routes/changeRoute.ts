// Edits and deletes routes. Only the owner's own planned rides follow an edit;
// every other ride keeps the route as it was.

import { isDeepStrictEqual } from 'node:util';
import type { Route, RouteChanges } from '@softpedal/shared';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import { ApiError, notFound } from '../../helpers/errors';
import { announceChange } from '../announce';
import type { RideRow } from '../rides/access';
import { getRoute } from './library';
import { lineColumns } from './lineColumns';
import {
  announceToRiders,
  moveRidesToRouteCopy,
  notifyOfNewLine,
} from './ridesOnRoute';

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
): Promise<Pick<Route, 'polyline' | 'visibility'> & { rides: RideRow[] }> {
  const route = await db
    .selectFrom('routes')
    .select(['polyline', 'visibility'])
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
  const { polyline, elevations, notes, steps, roads = before.roads } = changes;
  const { waypoints = polyline ? [] : before.waypoints } = changes;
  if (waypoints.length === 0)
    return { polyline, elevations, notes, steps, roads };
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
    const { rides, ...route } = await lockRoute(transaction, routeId);
    const { name, visibility = route.visibility } = changes;
    const lineChanges = line !== null && line.polyline !== route.polyline;
    const keepsOld = ({ organizerId, state }: RideRow): boolean =>
      organizerId === userId
        ? lineChanges && state !== 'planned'
        : lineChanges || visibility === 'private';

    await moveRidesToRouteCopy(transaction, routeId, rides.filter(keepsOld));
    await transaction.db
      .updateTable('routes')
      .set({ name, visibility, ...line })
      .where('id', '=', routeId)
      .execute();
    const rerouted = rides.filter(ride => lineChanges && !keepsOld(ride));
    await notifyOfNewLine(transaction, userId, rerouted);
    return rides;
  });

  await announceChange(context, [userId], 'routes');
  await announceToRiders(context, rides);
  return getRoute(context, userId, routeId);
}

/** A route that rides use leaves the library, and stays for them. */
export async function deleteRoute(
  context: Context,
  userId: string,
  routeId: string
): Promise<void> {
  await getOwnRoute(context, userId, routeId);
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
  await announceChange(context, [userId], 'routes');
}
