// What a change to a route does to the rides that use it.

import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import { announceChange } from '../announce';
import { notify } from '../notifications/notify';

const COPIED = [
  'ownerId',
  'name',
  'waypoints',
  'polyline',
  'thumbnail',
  'elevations',
  'steps',
  'notes',
  'distanceM',
  'gainM',
  'riderCount',
  'createdAt',
] as const;

export interface RideOnRoute {
  id: string;
  title: string;
  organizerId: string | null;
  state: string;
}

/** Moves rides to a copy of the route, which only they lead to. */
export async function moveRidesToRouteCopy(
  { db, clock }: Context,
  routeId: string,
  rides: RideOnRoute[]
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

async function ridersOf(
  { db }: Context,
  rides: RideOnRoute[]
): Promise<string[]> {
  const rideIds = rides.map(ride => ride.id);
  const attendees = await db
    .selectFrom('attendees')
    .select('userId')
    .distinct()
    .where(eb => eb('rideId', '=', eb.fn.any(eb.val(rideIds))))
    .where('rsvp', 'in', ['going', 'invited'])
    .execute();
  return attendees.map(attendee => attendee.userId);
}

export async function notifyOfNewLine(
  transaction: Context,
  userId: string,
  rides: RideOnRoute[]
): Promise<void> {
  for (const ride of rides) {
    const riderIds = await ridersOf(transaction, [ride]);
    await notify(
      transaction,
      riderIds.filter(riderId => riderId !== userId),
      { kind: 'rideChanged', rideId: ride.id, rideTitle: ride.title }
    );
  }
}

export async function announceToRiders(
  context: Context,
  rides: RideOnRoute[]
): Promise<void> {
  if (rides.length === 0) return;
  const riderIds = await ridersOf(context, rides);
  await announceChange(context, riderIds, 'rides', 'routes');
}
