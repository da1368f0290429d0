// The lists of stops: along a route or an unsaved line, near a point, and saved.

import {
  decodeLine,
  metresBetween,
  optionalPoint,
  type LatLng,
  type Poi,
  type StopListQuery,
  type StopsAlongRequest,
} from '@softpedal/shared';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { ApiError, notFound } from '../../helpers/errors';
import { readGivenLine } from '../maps/engine/givenLine';
import { liesAround, metresFrom } from '../places/spatial';
import { routeVisibleTo } from '../routes/access';
import { findStopsAlong, type Line } from './along';
import { planOuting, type Outing } from './outing';
import { withRecommendations } from './recommend';
import { selectStops, toPoi, type StopSelection } from './stops';

const NEARBY_M = 25_000;
const MAX_NEARBY = 50;

/** A stop that has left the map is listed only for those who saved it. */
function selectListed(
  { db }: Context,
  userId: string,
  { category, saved }: Pick<StopListQuery, 'category' | 'saved'>
): StopSelection {
  const isSaved = sql<boolean>`id in (
    select poi_id from saved_pois where user_id = ${userId}
  )`;
  const stops = selectStops(db, userId).where(
    saved ? isSaved : sql<boolean>`(on_map or ${isSaved})`
  );
  return category ? stops.where('category', '=', category) : stops;
}

async function lineOfRoute(
  { db }: Context,
  userId: string,
  routeId: string
): Promise<Line> {
  const { polyline, elevations } = await db
    .selectFrom('routes')
    .select(['polyline', 'elevations'])
    .where('id', '=', routeId)
    .where(routeVisibleTo(userId))
    .executeTakeFirstOrThrow(() => notFound('route'));
  return { points: decodeLine(polyline), elevations };
}

async function nearestFirst(
  selection: StopSelection,
  point: LatLng,
  { startsAt, timeZone }: Outing
): Promise<Poi[]> {
  const rows = await selection.orderBy(metresFrom(point)).execute();
  return rows.map(row => ({
    ...toPoi(row, startsAt, timeZone),
    distanceM: Math.round(metresBetween(point, row)),
  }));
}

export async function listStops(
  context: Context,
  userId: string,
  query: StopListQuery
): Promise<Poi[]> {
  const outing = await planOuting(context, userId, query);
  const selection = selectListed(context, userId, query);
  const askedPoint = optionalPoint(query);
  const routeId = query.routeId ?? (askedPoint ? null : outing.routeId);
  const point = askedPoint ?? outing.meetingPoint;

  if (routeId) {
    const line = await lineOfRoute(context, userId, routeId);
    return findStopsAlong(selection, line, outing);
  }
  if (query.saved) {
    if (point) return nearestFirst(selection, point, outing);
    const rows = await selection.orderBy('name').execute();
    return rows.map(row => toPoi(row, outing.startsAt, outing.timeZone));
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
  request: StopsAlongRequest
): Promise<Poi[]> {
  const line = {
    points: readGivenLine(request),
    elevations: request.elevations ?? [],
  };
  const outing = await planOuting(context, userId, request);
  return findStopsAlong(selectListed(context, userId, request), line, outing);
}
