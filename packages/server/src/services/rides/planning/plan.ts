// A ride's plan: what a series copies, and the checks on a chosen route, group
// and pace band.

import type { PaceBand, PlanChanges } from '@softpedal/shared';
import type { Insertable, Selectable } from 'kysely';
import type { Context } from '../../../context';
import type { PlanColumns } from '../../../db/tables/rides';
import { ApiError, invalidField, notFound } from '../../../helpers/errors';
import { mayPlanOnRoute, routeVisibleTo } from '../../routes/access';

type Plan = Selectable<PlanColumns>;
type Audience = Pick<Plan, 'visibility' | 'groupId'>;
type MaybeSolo = { solo?: boolean };

/** From a ride or a series, ready to store in another. */
export function planOf(source: Plan): Insertable<PlanColumns> {
  return {
    groupId: source.groupId,
    routeId: source.routeId,
    title: source.title,
    titledBy: source.titledBy,
    notes: source.notes,
    timeZone: source.timeZone,
    meetLat: source.meetLat,
    meetLng: source.meetLng,
    meetLabel: source.meetLabel,
    visibility: source.visibility,
    paceBand: source.paceBand && JSON.stringify(source.paceBand),
    maxRiders: source.maxRiders,
  };
}

export function hasSameAudience(one: Audience, other: Audience): boolean {
  return one.visibility === other.visibility && one.groupId === other.groupId;
}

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
  plan: PlanChanges,
  before?: Plan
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

/** Seeing a route on someone's ride is enough to ride it alone, not to share it. */
async function checkRoute(
  context: Context,
  userId: string,
  plan: PlanChanges & MaybeSolo,
  before?: Plan & MaybeSolo
): Promise<void> {
  const { routeId, solo, visibility } = { ...before, ...plan };
  const opensSoloRide = solo && visibility !== before?.visibility;
  if (!routeId || (routeId === before?.routeId && !opensSoloRide)) return;
  if (await mayPlanOnRoute(context, userId, routeId)) return;
  await context.db
    .selectFrom('routes')
    .select('id')
    .where('id', '=', routeId)
    .where(routeVisibleTo(userId))
    .executeTakeFirstOrThrow(() => notFound('route'));
  if (!solo || visibility !== 'private') {
    throw new ApiError(
      'route_not_shared',
      'Its owner has not shared this route.'
    );
  }
}

/**
 * Gives the columns that differ from the request's fields. What the plan had
 * `before` stays valid, even if the caller could not choose it today.
 */
export async function checkPlan(
  context: Context,
  userId: string,
  plan: PlanChanges & MaybeSolo,
  before?: Plan & MaybeSolo
): Promise<{ paceBand: string | null; titledBy?: string }> {
  const { visibility, groupId, title } = { ...before, ...plan };
  const isAsBefore =
    visibility === before?.visibility && groupId === before?.groupId;
  if (visibility === 'group' && !groupId && !isAsBefore) {
    throw invalidField('groupId', 'required');
  }
  await checkRoute(context, userId, plan, before);
  const band = await chooseBand(context, userId, plan, before);
  return {
    paceBand: band && JSON.stringify(band),
    titledBy: title === before?.title ? undefined : userId,
  };
}
