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

export async function tellAttendees(
  context: Context,
  userId: string,
  rides: RideOnRoute[],
  rerouted: RideOnRoute[]
): Promise<void> {
  if (rides.length === 0) return;
  const attendees = await context.db
    .selectFrom('attendees')
    .select(['rideId', 'userId'])
    .where(
      'rideId',
      'in',
      rides.map(ride => ride.id)
    )
    .where('rsvp', 'in', ['going', 'invited'])
    .execute();
  const everyone = new Set(attendees.map(attendee => attendee.userId));
  await announceChange(context, [...everyone], 'rides', 'routes');
  for (const { id: rideId, title: rideTitle } of rerouted) {
    const others = attendees
      .filter(attendee => attendee.rideId === rideId)
      .map(attendee => attendee.userId)
      .filter(id => id !== userId);
    await notify(context, others, { kind: 'rideChanged', rideId, rideTitle });
  }
}
