// Creates and edits rides, within the organizer's tier.

import type { NewRide, Ride, RideChanges } from '@softpedal/shared';
import type { Context } from '../../context';
import { inTransaction } from '../../db/database';
import { idTaken } from '../../helpers/errors';
import { announceChange } from '../announce';
import { fitsAllowance, tierLimit } from '../plans/quota';
import {
  isOver,
  lockVisibleRide,
  requireOrganizer,
  type RideRow,
} from './access';
import { removeDeclinedStrangers } from './attendance';
import { attendeeIds } from './attendees';
import { getRide } from './detail';
import { announceRide, notifyOfPlan } from './news';
import { checkPlan } from './plan';

async function insertRide(
  context: Context,
  userId: string,
  plan: NewRide
): Promise<void> {
  const { db } = context;
  // First, because its lock also makes a repeat wait for the original.
  const fitsPlan = await fitsAllowance(context, userId, 'rides');
  const existing = await db
    .selectFrom('rides')
    .select('organizerId')
    .where('id', '=', plan.id)
    .executeTakeFirst();
  if (existing?.organizerId === userId) return;
  if (!fitsPlan && !plan.solo) throw tierLimit('rides');

  await db
    .insertInto('rides')
    .values({
      ...plan,
      ...(await checkPlan(context, userId, plan)),
      organizerId: userId,
      startsAt: new Date(plan.startsAt),
      timeZone:
        plan.timeZone ??
        db.selectFrom('users').select('timeZone').where('id', '=', userId),
      saved: fitsPlan,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => idTaken('ride'));
  await db
    .insertInto('attendees')
    .values({ rideId: plan.id, userId, rsvp: 'going' })
    .execute();
}

export async function createRide(
  context: Context,
  userId: string,
  plan: NewRide
): Promise<Ride> {
  await inTransaction(context, inner => insertRide(inner, userId, plan));
  await announceChange(context, [userId], 'rides');
  return getRide(context, userId, plan.id);
}

function movesTimePlaceOrRoute(before: RideRow, after: RideRow): boolean {
  return (
    before.startsAt.getTime() !== after.startsAt.getTime() ||
    before.meetLat !== after.meetLat ||
    before.meetLng !== after.meetLng ||
    before.routeId !== after.routeId
  );
}

export async function updateRide(
  context: Context,
  userId: string,
  rideId: string,
  changes: RideChanges
): Promise<Ride> {
  const { before, after } = await inTransaction(context, async inner => {
    const before = await lockVisibleRide(inner, userId, rideId);
    requireOrganizer(before, userId);
    const after = await inner.db
      .updateTable('rides')
      .set({
        ...changes,
        ...(await checkPlan(inner, userId, changes, before)),
        startsAt: new Date(changes.startsAt ?? before.startsAt),
      })
      .where('id', '=', rideId)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (after.visibility !== before.visibility) {
      await removeDeclinedStrangers(inner, rideId);
    }
    return { before, after };
  });

  await announceRide(context, rideId);
  if (!isOver(after) && movesTimePlaceOrRoute(before, after)) {
    const userIds = await attendeeIds(context, rideId, ['going', 'invited']);
    await notifyOfPlan(context, after, userIds, 'rideChanged');
  }
  return getRide(context, userId, rideId);
}

/** Keeps a solo ride that was ridden past the limit, once there is room. */
export async function saveRide(
  context: Context,
  userId: string,
  rideId: string
): Promise<Ride> {
  await inTransaction(context, async inner => {
    const fitsPlan = await fitsAllowance(inner, userId, 'rides');
    const ride = await lockVisibleRide(inner, userId, rideId);
    if (ride.saved) return;
    requireOrganizer(ride, userId);
    if (!fitsPlan) throw tierLimit('rides');
    await inner.db
      .updateTable('rides')
      .set({ saved: true })
      .where('id', '=', rideId)
      .execute();
  });
  await announceChange(context, [userId], 'rides', 'tracks');
  return getRide(context, userId, rideId);
}
