// The lists of stops: along a route or an unsaved line, near a point, and saved.

import {
  metresBetween,
  optionalPoint,
  plannedStopsOf,
  type LatLng,
  type Poi,
  type StopListQuery,
  type StopsAlongRequest,
} from '@softpedal/shared';
import type { Context } from '../../context';
import { ApiError, notFound } from '../../helpers/errors';
import { liesAround, metresFrom } from '../places/spatial';
import { routeVisibleTo } from '../routes/access';
import type { Line } from './along';
import { exactlyAt } from './hours';
import { planOuting, type Outing } from './outing';
import { withRecommendations } from './recommend';
import { selectListed, toPoi, type StopSelection } from './stops';

const NEARBY_M = 25_000;
const MAX_NEARBY = 50;

async function lineOfRoute(
  { db }: Context,
  userId: string,
  routeId: string
): Promise<Line> {
  const { steps, ...line } = await db
    .selectFrom('routes')
    .select(['polyline', 'elevations', 'waypoints', 'steps'])
    .where('id', '=', routeId)
    .where(routeVisibleTo(userId))
    .executeTakeFirstOrThrow(() => notFound('route'));
  return { ...line, plannedStops: plannedStopsOf(steps) };
}

async function nearestFirst(
  selection: StopSelection,
  point: LatLng,
  { startsAt, riderCount }: Outing
): Promise<Poi[]> {
  const rows = await selection.orderBy(metresFrom(point)).execute();
  return rows.map(row => ({
    ...toPoi(row, exactlyAt(startsAt), riderCount),
    distanceM: Math.round(metresBetween(point, row)),
  }));
}

export async function listStops(
  context: Context,
  userId: string,
  query: StopListQuery
): Promise<Poi[]> {
  const outing = await planOuting(context, userId, query);
  const selection = selectListed(context.db, userId, query);
  const askedPoint = optionalPoint(query);
  const routeId = query.routeId ?? (askedPoint ? null : outing.routeId);
  const point = askedPoint ?? outing.meetingPoint;

  if (routeId) {
    const line = await lineOfRoute(context, userId, routeId);
    const search = { userId, filter: query, line, outing };
    return context.workers.run('findStopsAlong', search, userId);
  }
  if (query.saved) {
    if (point) return nearestFirst(selection, point, outing);
    const rows = await selection.orderBy('name').execute();
    return rows.map(row => toPoi(row, exactlyAt(outing.startsAt)));
  }
  if (!point) {
    throw new ApiError(
      'invalid_input',
      'Give routeId, lat and lng, or saved=true.'
    );
  }
  const nearby = selection.where(liesAround(point, NEARBY_M)).limit(MAX_NEARBY);
  return withRecommendations(await nearestFirst(nearby, point, outing));
}

export async function listStopsAlongLine(
  context: Context,
  userId: string,
  { polyline, elevations, plannedStops, ...options }: StopsAlongRequest
): Promise<Poi[]> {
  const outing = await planOuting(context, userId, options);
  const line = { polyline, elevations, plannedStops };
  const search = { userId, filter: options, line, outing };
  return context.workers.run('findStopsAlong', search, userId);
}
