// Reads saved routes: one, a rider's own, their groups' or the community's.

import {
  estimateSeconds,
  idField,
  type Page,
  type Rider,
  type Route,
  type RouteListQuery,
  type RouteSummary,
} from '@softpedal/shared';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context';
import { dateKey, PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { notFound } from '../../helpers/errors';
import { riderIn } from '../accounts/riders';
import { routeIsOfGroupOf, routeIsPublicTo, routeVisibleTo } from './access';

const SUMMARY = [
  'id',
  'name',
  'ownerId',
  'visibility',
  'thumbnail',
  'distanceM',
  'gainM',
  'riderCount',
  'createdAt',
  riderIn('routes.ownerId').$castTo<Rider | null>().as('owner'),
] as const;

const SCOPES = {
  mine: (userId: string): RawBuilder<boolean> =>
    sql`routes.owner_id = ${userId}`,
  groups: routeIsOfGroupOf,
  community: routeIsPublicTo,
};

const SORTS = {
  newest: { column: 'createdAt', direction: 'desc', key: dateKey },
  distance: { column: 'distanceM', direction: 'asc', key: z.int32() },
  popularity: { column: 'riderCount', direction: 'desc', key: z.int32() },
} as const;

const FILTERS = [
  ['distanceM', '>=', 'minDistanceM'],
  ['distanceM', '<=', 'maxDistanceM'],
  ['gainM', '>=', 'minGainM'],
  ['gainM', '<=', 'maxGainM'],
] as const;

type SummaryRow = Omit<RouteSummary, 'estSeconds' | 'createdAt'> & {
  createdAt: Date;
};

function groupSeenBy(userId: string): RawBuilder<RouteSummary['group']> {
  return sql`(
    select json_build_object('id', groups.id, 'name', groups.name)
    from groups join memberships own on own.group_id = groups.id
    where groups.id = routes.group_id and own.user_id = ${userId}
  )`;
}

function isOnRidesOf(userId: string): RawBuilder<boolean> {
  return sql`exists (
    select from rides
    where route_id = routes.id and organizer_id = ${userId}
      and state = 'planned' and rides.deleted_at is null
    union all
    select from series
    where route_id = routes.id and organizer_id = ${userId} and status <> 'ended'
  )`;
}

function toSummary(row: SummaryRow): RouteSummary {
  return {
    ...row,
    estSeconds: estimateSeconds(row),
    createdAt: row.createdAt.toISOString(),
  };
}

export async function getRoute(
  { db }: Context,
  userId: string,
  routeId: string
): Promise<Route> {
  const row = await db
    .selectFrom('routes')
    .select(SUMMARY)
    .select(['waypoints', 'roads', 'polyline', 'elevations'])
    .select(['steps', 'notes', 'stretches'])
    .select([
      groupSeenBy(userId).as('group'),
      isOnRidesOf(userId).as('onMyRides'),
      sql<boolean>`deleted_at is not null`.as('deleted'),
    ])
    .where('id', '=', routeId)
    .where(routeVisibleTo(userId))
    .executeTakeFirstOrThrow(() => notFound('route'));
  return { ...row, ...toSummary(row), stretches: row.stretches ?? undefined };
}

export async function listRoutes(
  { db }: Context,
  userId: string,
  asked: RouteListQuery
): Promise<Page<RouteSummary>> {
  const { column, direction, key } = SORTS[asked.sort];
  let query = db
    .selectFrom('routes')
    .select(SUMMARY)
    .select(groupSeenBy(userId).as('group'))
    .where('deletedAt', 'is', null)
    .where(SCOPES[asked.scope](userId))
    .orderBy(column, direction)
    .orderBy('id', direction)
    .limit(PAGE_LIMIT);

  for (const [figure, comparison, filter] of FILTERS) {
    const bound = asked[filter];
    if (bound !== undefined) query = query.where(figure, comparison, bound);
  }
  const after = readCursor(asked.cursor, z.tuple([key, idField]));
  if (after) {
    query = query.where(
      sql`(${sql.ref(column)}, id)`,
      direction === 'asc' ? '>' : '<',
      sql`(${sql.join(after)})`
    );
  }

  const rows = await query.execute();
  return toPage(rows.map(toSummary), route => [route[column], route.id]);
}
