// Saves a new route, within the rider's allowance.

import type { NewRoute, Route } from '@softpedal/shared';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import { idTaken, invalidField } from '../../helpers/errors';
import { announceChange } from '../announce';
import { fitsAllowance, tierLimit } from '../plans/quota';
import { getRoute } from './library';
import { lineColumns } from './lineColumns';

export async function saveRoute(
  context: Context,
  userId: string,
  request: NewRoute
): Promise<Route> {
  const { id, name, visibility } = request;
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
        visibility,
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
  await announceChange(context, [userId], 'routes');
  return getRoute(context, userId, id);
}
