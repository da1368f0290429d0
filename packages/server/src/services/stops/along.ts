// The stops beside a line, in riding order, each as the riders will find it.

import {
  distancesAlong,
  metresBetween,
  nearestSpot,
  pointAlong,
  STOP_REACH_M,
  totalAt,
  viaPositions,
  type LatLng,
  type LineSpot,
  type PlannedStop,
  type Poi,
  type StopsAlongRequest,
  type Waypoint,
} from '@softpedal/shared';
import Flatbush from 'flatbush';
import { sql } from 'kysely';
import type { TaskContext } from '../../context';
import { readGivenLine } from '../maps/lines/givenLine';
import { boundsAround, boundsOf, toBox } from '../places/bounds';
import type { Outing } from './outing';
import { withRecommendations } from './recommend';
import { selectListed, toPoi, type StopFilter, type StopRow } from './stops';
import { makeTimetable } from './timetable';

const STRETCH_M = 2000;

export type Line = Pick<
  StopsAlongRequest,
  'polyline' | 'elevations' | 'plannedStops'
> & { waypoints?: Waypoint[] };

type Placement = Required<Pick<Poi, 'alongM' | 'offRouteM' | 'planned'>>;

interface StopSearch {
  userId: string;
  filter: StopFilter;
  line: Line;
  outing: Outing;
}

/** One box around a whole loop would take in all the country inside it. */
function boxesAlong(points: LatLng[], distances: number[]): string[] {
  const boxes: string[] = [];
  let start = 0;
  distances.forEach((alongM, index) => {
    const isStretchFull = alongM - (distances[start] ?? 0) >= STRETCH_M;
    if (isStretchFull || index === points.length - 1) {
      boxes.push(
        toBox(boundsAround(points.slice(start, index + 1), STOP_REACH_M))
      );
      start = index;
    }
  });
  return boxes;
}

/** Finds the line's nearest spot without trying every segment. */
function indexLine(points: LatLng[]): (point: LatLng) => LineSpot {
  const segments = new Flatbush(points.length);
  points.forEach((_, index) => {
    const { west, south, east, north } = boundsOf(
      points.slice(index, index + 2)
    );
    segments.add(west, south, east, north);
  });
  segments.finish();

  return point => {
    const nearestBox = segments.neighbors(point.lng, point.lat, 1);
    const atMostM = nearestSpot(points, point, nearestBox).offLineM;
    const reachM = Math.min(atMostM, STOP_REACH_M) + 1;
    const { west, south, east, north } = boundsAround([point], reachM);
    const candidates = segments.search(west, south, east, north);
    return nearestSpot(
      points,
      point,
      candidates.sort((a, b) => a - b)
    );
  };
}

/** Release 1.0 made no steps of a route's stops, so their waypoints tell. */
function stopsAmong(
  waypoints: Waypoint[],
  points: LatLng[],
  distances: number[]
): PlannedStop[] {
  if (!waypoints.some(({ poiId }) => poiId)) return [];
  return viaPositions(points, waypoints).flatMap((position, index) => {
    const poiId = waypoints[index + 1]?.poiId;
    return poiId ? { poiId, alongM: totalAt(distances, position) } : [];
  });
}

/** A task. */
export async function findStopsAlong(
  context: TaskContext,
  { userId, filter, line, outing }: StopSearch
): Promise<Poi[]> {
  const points = readGivenLine(line);
  const distances = distancesAlong(points);
  const plannedStops = line.plannedStops?.length
    ? line.plannedStops
    : stopsAmong(line.waypoints ?? [], points, distances);
  const plannedIds = plannedStops.map(({ poiId }) => poiId);
  const rows = await selectListed(context.db, userId, filter, plannedIds)
    .where(
      sql<boolean>`id in (
        select id from pois, unnest(${boxesAlong(points, distances)}::text[]) area
        where point(lng, lat) <@ area::box
        union select unnest(${plannedIds}::uuid[])
      )`
    )
    .orderBy('id')
    .execute();

  const spotOf = indexLine(points);
  // A line may pass a stop twice, and it is the planned pass that counts.
  function place(row: StopRow): Placement {
    const { alongM } = plannedStops.find(({ poiId }) => poiId === row.id) ?? {};
    if (alongM !== undefined) {
      const offM = metresBetween(row, pointAlong(points, distances, alongM));
      return { alongM, offRouteM: Math.round(offM), planned: true };
    }
    const { position, offLineM } = spotOf(row);
    return {
      alongM: totalAt(distances, position),
      offRouteM: Math.round(offLineM),
      planned: false,
    };
  }

  const profile = { distances, elevations: line.elevations, plannedStops };
  const arrivalAt = await makeTimetable(context, userId, outing, profile);
  const stops = rows
    .map(row => ({ row, ...place(row) }))
    .filter(({ planned, offRouteM }) => planned || offRouteM <= STOP_REACH_M)
    .sort((a, b) => a.alongM - b.alongM)
    .map(({ row, ...placement }) => {
      const stop = toPoi(row, arrivalAt(placement.alongM), outing.riderCount);
      return Object.assign(stop, placement);
    });
  return withRecommendations(stops, distances.at(-1));
}
