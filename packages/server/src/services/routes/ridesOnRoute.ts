// What a change to a route does to the rides that use it.

import { randomUUID } from 'node:crypto';
import { decodeLine, INTERESTED_RSVPS, metresBetween } from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { announceChange } from '../announce';
import { boundsAround, toBox } from '../places/bounds';
import { labelAt } from '../places/label';
import type { RideRow } from '../rides/access';
import { notifyOfPlans, type PlanNotice } from '../rides/planning/planNotices';

const AT_START_M = 150;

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

/** Moves rides, and others' series, to a copy of the route that only they lead to. */
export async function moveRidesToRouteCopy(
  { db, clock }: Context,
  ownerId: string,
  routeId: string,
  rides: RideRow[]
): Promise<void> {
  if (rides.length === 0) return;
  const copyId = randomUUID();
  await db
    .insertInto('routes')
    .columns([...COPIED, 'id', 'originalId', 'visibility', 'deletedAt'])
    .expression(
      db
        .selectFrom('routes')
        .select(COPIED)
        .select(({ val }) => [
          val(copyId).as('id'),
          'id as originalId',
          val('private').as('visibility'),
          val(clock.now()).as('deletedAt'),
        ])
        .where('id', '=', routeId)
    )
    .execute();
  await db
    .updateTable('series')
    .set({ routeId: copyId })
    .where('routeId', '=', routeId)
    .where('organizerId', '!=', ownerId)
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

interface LineChange {
  routeId: string;
  from: string;
  to: string;
}

/** Those who met at the old start now meet at the new. Gives the rides that do. */
async function moveMeetingPoints(
  transaction: Context,
  ownerId: string,
  { routeId, from, to }: LineChange
): Promise<RideRow[]> {
  const [[oldStart], [start]] = [decodeLine(from), decodeLine(to)];
  if (!oldStart || !start || metresBetween(oldStart, start) <= AT_START_M)
    return [];

  const meeting = {
    meetLat: start.lat,
    meetLng: start.lng,
    meetLabel: (await labelAt(transaction, start)) ?? '',
  };
  const around = toBox(boundsAround([oldStart], AT_START_M));
  const metAtStart = sql<boolean>`route_id = ${routeId} and organizer_id = ${ownerId}
    and point(meet_lng, meet_lat) <@ ${around}::box`;
  const { db } = transaction;
  await db.updateTable('series').set(meeting).where(metAtStart).execute();
  return db
    .updateTable('rides')
    .set(meeting)
    .where(metAtStart)
    .returningAll()
    .execute();
}

/** For the rides that are still on the route once its line has changed. */
export async function followNewLine(
  transaction: Context,
  ownerId: string,
  change: LineChange,
  rides: RideRow[]
): Promise<void> {
  const moved = await moveMeetingPoints(transaction, ownerId, change);
  const notices = rides.map((ride): PlanNotice => {
    const meetLabel = moved.find(({ id }) => id === ride.id)?.meetLabel;
    return { ride, news: { kind: 'rideChanged', newRoute: true, meetLabel } };
  });
  await notifyOfPlans(transaction, notices, ownerId);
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
