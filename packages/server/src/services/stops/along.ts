// The stops beside a line, in riding order, each as the riders will find it.

import {
  climbsAlong,
  distancesAlong,
  nearestSpot,
  type LatLng,
  type LineSpot,
  type Poi,
  type StopsAlongRequest,
} from '@softpedal/shared';
import Flatbush from 'flatbush';
import { sql } from 'kysely';
import type { TaskContext } from '../../context';
import { readGivenLine } from '../maps/engine/givenLine';
import { boundsAround, boundsOf, toBox } from '../places/bounds';
import { arrivalAfter, type Outing } from './outing';
import { withRecommendations } from './recommend';
import { selectListed, toPoi, type StopFilter } from './stops';

const REACH_M = 500;
const STRETCH_M = 2000;

export type Line = Pick<StopsAlongRequest, 'polyline' | 'elevations'>;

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
      boxes.push(toBox(boundsAround(points.slice(start, index + 1), REACH_M)));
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
    const reachM = Math.min(atMostM, REACH_M) + 1;
    const { west, south, east, north } = boundsAround([point], reachM);
    const candidates = segments.search(west, south, east, north);
    return nearestSpot(
      points,
      point,
      candidates.sort((a, b) => a - b)
    );
  };
}

/** Reads a running total part of the way between two points. */
function totalAt(totals: number[], position: number): number {
  const from = totals[Math.floor(position)] ?? 0;
  const to = totals[Math.ceil(position)] ?? from;
  return Math.round(from + (to - from) * (position % 1));
}

/** A task. */
export async function findStopsAlong(
  { db }: TaskContext,
  { userId, filter, line, outing }: StopSearch
): Promise<Poi[]> {
  const points = readGivenLine(line);
  const distances = distancesAlong(points);
  const rows = await selectListed(db, userId, filter)
    .where(
      sql<boolean>`id in (
        select id from pois, unnest(${boxesAlong(points, distances)}::text[]) area
        where point(lng, lat) <@ area::box
      )`
    )
    .orderBy('id')
    .execute();

  const climbs = climbsAlong(line.elevations ?? []);
  const spotOf = indexLine(points);
  const stops = rows
    .map(row => ({ row, ...spotOf(row) }))
    .filter(({ offLineM }) => offLineM <= REACH_M)
    .sort((a, b) => a.position - b.position)
    .map(({ row, position, offLineM }) => {
      const alongM = totalAt(distances, position);
      const gainM = totalAt(climbs, position);
      const arrival = arrivalAfter(outing, { distanceM: alongM, gainM });
      const offRouteM = Math.round(offLineM);
      return { ...toPoi(row, arrival, outing.timeZone), alongM, offRouteM };
    });
  return withRecommendations(stops, distances.at(-1));
}
