// Saved routes for tests. A route made from a line needs no map.

import { randomUUID } from 'node:crypto';
import { encodeLine, type NewRoute, type Route } from '@softpedal/shared';
import type { TestRider } from './riders';

/** Unless `fields` say otherwise, 11 km due north from (50, 8). */
export function routeRequest(fields: Partial<NewRoute> = {}): NewRoute {
  return {
    id: randomUUID(),
    name: 'Saturday loop',
    visibility: 'private',
    polyline: encodeLine([
      { lat: 50, lng: 8 },
      { lat: 50.1, lng: 8 },
    ]),
    ...fields,
  };
}

export async function savedRoute(
  owner: TestRider,
  fields: Partial<NewRoute> = {}
): Promise<Route> {
  const { body } = await owner.api
    .post('/routes')
    .send(routeRequest(fields))
    .expect(201);
  return body;
}
