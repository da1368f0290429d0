// Café loops for the demo club, found in whichever region is imported.

import {
  metresBetween,
  moveBy,
  type LatLng,
  type Offset,
  type Region,
  type Route,
  type Waypoint,
} from '@softpedal/shared';
import type { StandInServer } from '../standInServer';
import type { TestRider } from '../testing/riders';
import { demoId } from './riders';

export interface Loop {
  name: string;
  /** From the middle of the region. The loop calls at the café nearest each. */
  corners: Offset[];
}

export const CAFE_LOOP: Loop = {
  name: 'Café loop',
  corners: [
    { eastM: 0, northM: 3500 },
    { eastM: -8000, northM: 500 },
    { eastM: -5000, northM: -4000 },
    { eastM: 500, northM: -5000 },
  ],
};

export const SHORT_LOOP: Loop = {
  name: 'Short way round',
  corners: [
    { eastM: 0, northM: 3500 },
    { eastM: 4700, northM: -900 },
    { eastM: 500, northM: -800 },
  ],
};

/** Null where the region has too few cafés, or no road between them. */
export async function saveLoop(
  { context }: StandInServer,
  { api }: TestRider,
  { name, corners }: Loop
): Promise<Route | null> {
  const region: Region = (await api.get('/region')).body;
  const cafes = await context.db
    .selectFrom('pois')
    .select(['id as poiId', 'lat', 'lng'])
    .where('category', '=', 'cafe')
    .where('onMap', '=', true)
    .execute();
  const nearestCafe = (point: LatLng): Waypoint | undefined =>
    cafes.toSorted(
      (one, other) => metresBetween(point, one) - metresBetween(point, other)
    )[0];

  const [first, ...stops] = corners.map(corner =>
    nearestCafe(moveBy(region.centre, corner))
  );
  const start = { ...first, poiId: undefined };
  const saved = await api.post('/routes').send({
    id: demoId(region.name, name),
    name,
    visibility: 'public',
    waypoints: [start, ...stops, start],
  });
  return saved.ok ? saved.body : null;
}
