// The demo club's café loops, from the loop finder, in whichever region is imported.

import {
  metresBetween,
  moveBy,
  type LatLng,
  type Loop,
  type LoopRequest,
  type Region,
  type Route,
} from '@softpedal/shared';
import type { StandInServer } from '../standInServer';
import type { TestRider } from '../testing/riders';
import { demoId } from './riders';

/** On the sample island, that is in its town. */
const NORTH_OF_THE_MIDDLE = { eastM: 0, northM: 3500 };

/** The club meets at a café. */
export async function findMeetingPoint(
  { context }: StandInServer,
  { centre }: Region
): Promise<LatLng> {
  const near = moveBy(centre, NORTH_OF_THE_MIDDLE);
  const cafes = await context.db
    .selectFrom('pois')
    .select(['lat', 'lng'])
    .where('category', '=', 'cafe')
    .where('onMap', '=', true)
    .execute();
  cafes.sort((a, b) => metresBetween(near, a) - metresBetween(near, b));
  return cafes[0] ?? centre;
}

/** Saves the best loop, unless an earlier start has. */
export async function saveLoop(
  { api }: TestRider,
  wish: Pick<LoopRequest, 'start' | 'distanceM' | 'startsAt'>
): Promise<Route> {
  const id = demoId(JSON.stringify(wish.start), `${wish.distanceM}`);
  const saved = await api.get(`/routes/${id}`);
  if (saved.ok) return saved.body;

  const found = await api.post('/routes/loops').send(wish).expect(200);
  const [loop]: Loop[] = found.body.items;
  if (!loop) throw new Error('No loop was found from the meeting point.');
  const { name, waypoints } = loop;
  const route = { id, name, waypoints, visibility: 'public' };
  return (await api.post('/routes').send(route).expect(201)).body;
}
