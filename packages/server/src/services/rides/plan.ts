// Checks the route, group and pace band that an organizer chose for a ride.

import type { PaceBand, RideChanges } from '@softpedal/shared';
import type { Context } from '../../context';
import { invalidField, notFound } from '../../helpers/errors';
import { routeVisibleTo } from '../routes/access';
import type { RideRow } from './access';

async function bandsOfOwnGroup(
  { db }: Context,
  userId: string,
  groupId: string
): Promise<PaceBand[]> {
  const { paceBands } = await db
    .selectFrom('groups')
    .innerJoin('memberships', 'memberships.groupId', 'groups.id')
    .select('paceBands')
    .where('groups.id', '=', groupId)
    .where('memberships.userId', '=', userId)
    .executeTakeFirstOrThrow(() => notFound('group'));
  return paceBands;
}

async function chooseBand(
  context: Context,
  userId: string,
  plan: RideChanges,
  before?: RideRow
): Promise<PaceBand | null> {
  const { groupId = before?.groupId } = plan;
  const isSameGroup = groupId === before?.groupId;
  const kept = (isSameGroup && before?.paceBand) || null;
  const { paceBand: name = kept?.name } = plan;
  if (isSameGroup && !name) return null;
  if (kept && name === kept.name) return kept;

  const bands = groupId ? await bandsOfOwnGroup(context, userId, groupId) : [];
  const band = bands.find(candidate => candidate.name === name);
  if (name && !band)
    throw invalidField('paceBand', "not one of the group's bands");
  return band ?? null;
}

/**
 * Gives the ride's copy of its band, ready to store. What the ride had
 * `before` stays valid, even if the organizer could not choose it today.
 */
export async function checkPlan(
  context: Context,
  userId: string,
  plan: RideChanges,
  before?: RideRow
): Promise<{ paceBand: string | null }> {
  const { visibility = before?.visibility, groupId = before?.groupId } = plan;
  const isAsBefore =
    visibility === before?.visibility && groupId === before?.groupId;
  if (visibility === 'group' && !groupId && !isAsBefore) {
    throw invalidField('groupId', 'required');
  }
  if (plan.routeId) {
    await context.db
      .selectFrom('routes')
      .select('id')
      .where('id', '=', plan.routeId)
      .where(routeVisibleTo(userId))
      .executeTakeFirstOrThrow(() => notFound('route'));
  }
  const band = await chooseBand(context, userId, plan, before);
  return { paceBand: band && JSON.stringify(band) };
}
