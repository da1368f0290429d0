// What a change to a route does to the rides that use it.

import { randomUUID } from 'node:crypto';
import { INTERESTED_RSVPS } from '@softpedal/shared';
import type { Context } from '../../context';
import { announceChange } from '../announce';
import type { RideRow } from '../rides/access';
import { notifyOfPlans } from '../rides/planning/planNotices';

const COPIED = [
  'ownerId',
  'name',
  'waypoints',
  'roads',
  'polyline',
  'thumbnail',
  'elevations',
  'steps',
  'notes',
  'stretches',
  'distanceM',
  'gainM',
  'riderCount',
  'createdAt',
] as const;

/** Moves rides to a copy of the route, which only they lead to. */
export async function moveRidesToRouteCopy(
  { db, clock }: Context,
  routeId: string,
  rides: RideRow[]
): Promise<void> {
  if (rides.length === 0) return;
  const copyId = randomUUID();
  await db
    .insertInto('routes')
    .columns([...COPIED, 'id', 'visibility', 'deletedAt'])
    .expression(
      db
        .selectFrom('routes')
        .select(COPIED)
        .select(({ val }) => [
          val(copyId).as('id'),
          val('private').as('visibility'),
          val(clock.now()).as('deletedAt'),
        ])
        .where('id', '=', routeId)
    )
    .execute();
  await db
    .updateTable('rides')
    .set({ routeId: copyId })
    .where(
      'id',
      'in',
      rides.map(ride => ride.id)
    )
    .execute();
}

export function notifyOfNewLine(
  transaction: Context,
  userId: string,
  rides: RideRow[]
): Promise<void> {
  const news = { kind: 'rideChanged', newRoute: true } as const;
  const notices = rides.map(ride => ({ ride, news }));
  return notifyOfPlans(transaction, notices, userId);
}

export async function announceToRiders(
  context: Context,
  rides: RideRow[]
): Promise<void> {
  if (rides.length === 0) return;
  const rideIds = rides.map(ride => ride.id);
  const riders = await context.db
    .selectFrom('attendees')
    .select('userId')
    .distinct()
    .where(eb => eb('rideId', '=', eb.fn.any(eb.val(rideIds))))
    .where('rsvp', 'in', INTERESTED_RSVPS)
    .execute();
  const riderIds = riders.map(rider => rider.userId);
  await announceChange(context, riderIds, 'rides', 'routes');
}
