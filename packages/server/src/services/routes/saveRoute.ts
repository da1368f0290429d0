// Saves a new route, within the rider's allowance.

import type { NewRoute, Route } from '@softpedal/shared';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import { idTaken, invalidField } from '../../helpers/errors';
import { fitsAllowance, tierLimit } from '../plans/quota';
import { getRoute } from './library';
import { lineColumns } from './lineColumns';
import { announceRoute, checkAudience } from './sharing';

export async function saveRoute(
  context: Context,
  userId: string,
  request: NewRoute
): Promise<Route> {
  const { id, name } = request;
  const line = await lineColumns(context, userId, request);
  if (!line) {
    throw invalidField('waypoints', 'give these or a polyline');
  }

  await inTransaction(context, async transaction => {
    const { db, clock } = transaction;
    const fitsPlan = await fitsAllowance(transaction, userId, 'routes');
    const inserted = await db
      .insertInto('routes')
      .values({
        id,
        ownerId: userId,
        name,
        ...(await checkAudience(transaction, userId, request)),
        createdAt: clock.now(),
        ...line,
      })
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (inserted && !fitsPlan) throw tierLimit('routes');
    await db
      .selectFrom('routes')
      .select('id')
      .where('id', '=', id)
      .where('ownerId', '=', userId)
      .where('deletedAt', 'is', null)
      .executeTakeFirstOrThrow(() => idTaken('route'));
  });
  const route = await getRoute(context, userId, id);
  await announceRoute(context, userId, route.group?.id);
  return route;
}
