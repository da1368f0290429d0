// Creates a ride or an event of pace groups, within the organizer's tier.

import { randomUUID } from 'node:crypto';
import { LIMITS, type NewRide, type Ride } from '@softpedal/shared';
import type { Insertable } from 'kysely';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/database';
import type { Tables } from '../../../db/tables';
import { ApiError, idTaken, invalidField } from '../../../helpers/errors';
import { lockAccount } from '../../accounts/locks';
import { getUser } from '../../accounts/users';
import { fitsRide, tierLimit } from '../../plans/quota';
import { findRideAccess, type RideRow } from '../access';
import { announcePlans } from '../announceRides';
import { rebalanceEvent } from '../attendance/places';
import { appoint } from '../attendance/roles';
import { findPlaceInEvent } from '../attendees';
import { getRide } from '../detail';
import { lockEvent } from '../locks';
import { setRepeat } from '../series/repeating';
import { checkPlan, hasSameAudience } from './plan';
import { notifyGroupOfRide } from './planNotices';

/** Call with the event locked. */
export async function insertRide(
  transaction: Context,
  values: Insertable<Tables['rides']>
): Promise<RideRow> {
  const ride = await transaction.db
    .insertInto('rides')
    .values(values)
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => idTaken('ride'));
  const groups = await lockEvent(transaction, ride.eventId);
  if (!groups.every(group => hasSameAudience(group, ride))) {
    throw invalidField('visibility', 'not that of the other pace groups');
  }
  const limit = LIMITS.paceGroups;
  if (groups.length > limit) {
    throw new ApiError('pace_group_limit', `At most ${limit} pace groups.`, {
      limit,
    });
  }
  return ride;
}

/** With none given the organizer leads, unless they ride with another group. */
export async function appointFirstLeader(
  transaction: Context,
  ride: RideRow,
  userId: string,
  leaderId: string | null | undefined
): Promise<void> {
  if (leaderId === null) return;
  if (!leaderId && (await findPlaceInEvent(transaction, ride, userId))) return;
  const riderId = leaderId ?? userId;
  await appoint(transaction, ride, userId, { riderId, role: 'leader' });
  await rebalanceEvent(transaction, ride.eventId);
}

/** An event that exists takes more groups only from someone who manages one. */
async function requireOwnEvent(
  transaction: Context,
  userId: string,
  groups: RideRow[]
): Promise<void> {
  if (groups.length === 0) return;
  for (const { id } of groups) {
    const ride = await findRideAccess(transaction, userId, id);
    if (ride?.may.manage && !ride.solo) return;
  }
  throw idTaken('event');
}

/** Gives the ids of the rides that it made. */
async function planEvent(
  transaction: Context,
  userId: string,
  request: NewRide
): Promise<string[]> {
  const { id, leaderId, routeId, paceBand, maxRiders, ...rest } = request;
  const { otherGroups = [], repeat, ...event } = rest;
  const groups = [
    { id, leaderId, routeId, paceBand, maxRiders },
    ...otherGroups,
  ];
  const hasCompany =
    event.eventId || groups.length > 1 || leaderId !== undefined;
  if (event.solo && hasCompany) {
    throw invalidField('solo', 'has no leader and no pace groups');
  }

  const eventId = event.eventId ?? randomUUID();
  const earlierGroups = await lockEvent(transaction, eventId);
  await requireOwnEvent(transaction, userId, earlierGroups);
  const saved = await fitsRide(transaction, userId, eventId);
  if (!saved && !event.solo) throw tierLimit('rides');
  const timeZone =
    event.timeZone ?? (await getUser(transaction, userId)).timeZone;

  const rides: RideRow[] = [];
  for (const { leaderId, ...group } of groups) {
    const plan = { ...event, ...group };
    const ride = await insertRide(transaction, {
      ...plan,
      ...(await checkPlan(transaction, userId, plan)),
      organizerId: userId,
      startsAt: new Date(event.startsAt),
      timeZone,
      eventId,
      saved,
    });
    if (earlierGroups.length === 0 && ride.id === id) {
      await notifyGroupOfRide(transaction, ride, userId, repeat?.everyWeeks);
    }
    await appointFirstLeader(transaction, ride, userId, leaderId);
    rides.push(ride);
  }

  const rideIds = rides.map(ride => ride.id);
  if (!repeat) return rideIds;
  for (const ride of rides) {
    rideIds.push(...(await setRepeat(transaction, userId, ride, repeat)));
  }
  return rideIds;
}

export async function createRide(
  context: Context,
  userId: string,
  request: NewRide
): Promise<Ride> {
  const rideIds = await inTransaction(context, async transaction => {
    // First, so that a repeated call waits for the original.
    await lockAccount(transaction, userId);
    const original = await transaction.db
      .selectFrom('rides')
      .select('id')
      .where(ride => ride.and({ id: request.id, organizerId: userId }))
      .executeTakeFirst();
    return original ? [original.id] : planEvent(transaction, userId, request);
  });
  const [ride] = await Promise.all([
    getRide(context, userId, request.id),
    announcePlans(context, rideIds),
  ]);
  return ride;
}
