// Adds a pace group to a ride that is planned already, and to its later dates.

import { randomUUID } from 'node:crypto';
import type { NewPaceGroup, Ride } from '@softpedal/shared';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/database';
import { lockAccount } from '../../accounts/locks';
import { fitsRide, tierLimit } from '../../plans/quota';
import {
  closedToRiders,
  findRideAccess,
  isOver,
  type RideRow,
} from '../access';
import { announcePlans } from '../announceRides';
import { rebalanceEvent } from '../attendance/places';
import { giveRole } from '../attendance/roles';
import { getRide } from '../detail';
import { insertSeries } from '../series/repeating';
import { seriesRoles, type SeriesRow } from '../series/series';
import { appointFirstLeader, insertRide } from './createRide';
import { checkPlan, planOf } from './plan';
import { lockManagedGroups } from './scope';

/** The columns in which the new group differs from the rest of its event. */
interface GroupColumns {
  organizerId: string;
  routeId: string | null;
  paceBand: string | null;
  maxRiders: number | null;
}

async function insertBeside(
  transaction: Context,
  sibling: RideRow,
  group: GroupColumns & { id: string; seriesId?: string }
): Promise<RideRow> {
  const { eventId, startsAt, occurrence } = sibling;
  if (!(await fitsRide(transaction, group.organizerId, eventId))) {
    throw tierLimit('rides');
  }
  return insertRide(transaction, {
    ...planOf(sibling),
    ...group,
    eventId,
    startsAt,
    occurrence,
  });
}

/** Gives the new group a series in step with `model`, and its later dates. */
async function repeatBeside(
  transaction: Context,
  first: RideRow,
  group: GroupColumns,
  { model, laterRides }: { model: SeriesRow; laterRides: RideRow[] }
): Promise<void> {
  const { id: seriesId } = await insertSeries(transaction, first, {
    ...model,
    ...group,
    id: randomUUID(),
    inherited: false,
  });
  const roles = await seriesRoles(transaction, seriesId);
  for (const sibling of laterRides.filter(ride => !isOver(ride))) {
    const columns = { ...group, id: randomUUID(), seriesId };
    const ride = await insertBeside(transaction, sibling, columns);
    for (const { userId, role } of roles) {
      await giveRole(transaction, ride, userId, role);
    }
    await rebalanceEvent(transaction, ride.eventId);
  }
}

export async function addPaceGroup(
  context: Context,
  userId: string,
  rideId: string,
  { id, leaderId, following, ...fields }: NewPaceGroup
): Promise<Ride> {
  const rideIds = await inTransaction(context, async transaction => {
    await lockAccount(transaction, userId);
    const [{ ride: sibling, laterRides, series: model }] =
      await lockManagedGroups(transaction, userId, rideId, { following });
    const original = await findRideAccess(transaction, userId, id);
    if (original?.eventId === sibling.eventId) return [id];
    if (!sibling.may.join) throw closedToRiders(sibling);

    const plan = { ...fields, groupId: sibling.groupId };
    const { paceBand } = await checkPlan(transaction, userId, plan);
    const { routeId = null, maxRiders = null } = fields;
    const group = { organizerId: userId, routeId, paceBand, maxRiders };
    const first = await insertBeside(transaction, sibling, { ...group, id });
    await appointFirstLeader(transaction, first, userId, leaderId);
    if (model) {
      await repeatBeside(transaction, first, group, { model, laterRides });
    }
    return [first, ...laterRides].map(ride => ride.id);
  });
  await announcePlans(context, rideIds);
  return getRide(context, userId, id);
}
