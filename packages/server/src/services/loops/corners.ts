// The places that a loop may turn at: cafés and points on lanes, spread evenly
// over whatever country lies within reach of the start.

import { decodeLine, metresBetween, type LatLng } from '@softpedal/shared';
import { sql } from 'kysely';
import type { TaskContext } from '../../context';
import { thin } from '../maps/lines/points';
import { boundsAround, toBox } from '../places/bounds';
import type { StopRow } from '../stops/stops';
import { cafesAround, mayBeOpen } from './cafes';
import type { Wish } from './wish';

/** Each corner costs the routing of two or three legs. */
const CORNER_COUNT = 24;
const CAFE_COUNT = 10;
const GRID_SIDE = 20;
/** As shares of the reach. */
const SPACINGS = [0.45, 0.38, 0.32, 0.26, 0.21, 0.17, 0.13, 0.1, 0.07];
const BEST_ROADS_FIRST = ['minor', 'cycleway', 'street', 'major'] as const;

export interface Corner extends LatLng {
  cafe?: StopRow;
}

/** One road from each square of a grid, so that a town gets no more than a field. */
async function pointsOnRoads(
  { db }: TaskContext,
  centre: LatLng,
  reachM: number,
  seed: number
): Promise<LatLng[]> {
  const area = boundsAround([centre], reachM);
  const side = (area.north - area.south) / GRID_SIDE;
  const { rows } = await sql<{ polyline: string }>`
    select polyline from (
      select distinct on (east, north) polyline,
        floor((center(bounds))[0] / ${side}) as east,
        floor((center(bounds))[1] / ${side}) as north,
        array_position(${BEST_ROADS_FIRST}::text[], road_class) as rank,
        hashtextextended(polyline, ${seed}) as lot
      from streets
      where bounds && ${toBox(area)}::box and road_class = any(${BEST_ROADS_FIRST})
      order by east, north, rank, lot
    ) roads order by rank, lot`.execute(db);
  return rows.flatMap(({ polyline }) =>
    thin(decodeLine(polyline), reachM / GRID_SIDE)
  );
}

/** The start comes first. */
export async function cornersAround(
  context: TaskContext,
  start: LatLng,
  reachM: number,
  wish: Wish
): Promise<Corner[]> {
  const corners: Corner[] = [start];

  /** Fills the widest gaps first. */
  function spread(candidates: Corner[], untilCount: number): void {
    const inReach = candidates.filter(
      candidate => metresBetween(start, candidate) <= reachM
    );
    for (const spacing of SPACINGS) {
      for (const candidate of inReach) {
        if (corners.length >= untilCount) return;
        const hasRoom = corners.every(
          corner => metresBetween(corner, candidate) >= spacing * reachM
        );
        const { cafe } = candidate;
        if (hasRoom && (!cafe || mayBeOpen(cafe, wish)))
          corners.push(candidate);
      }
    }
  }

  if (wish.withStop) {
    const cafes = await cafesAround(context, start, reachM, wish);
    spread(
      cafes.map(cafe => ({ lat: cafe.lat, lng: cafe.lng, cafe })),
      CAFE_COUNT
    );
  }
  spread(await pointsOnRoads(context, start, reachM, wish.seed), CORNER_COUNT);
  return corners;
}
