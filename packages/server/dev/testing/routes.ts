// Saved routes for tests. A route made from a line needs no map.

import { randomUUID } from 'node:crypto';
import {
  encodeLine,
  type FileFormat,
  type LatLng,
  type NewRoute,
  type Route,
} from '@softpedal/shared';
import type { Test } from 'supertest';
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

export function importRoute(rider: TestRider, file: string | Buffer): Test {
  return rider.api.post('/routes/import').type('bin').send(file);
}

export function importRide(rider: TestRider, file: string | Buffer): Test {
  return rider.api.post('/rides/import').type('bin').send(file);
}

export function exportRoute(
  rider: TestRider,
  routeId: string,
  format: FileFormat = 'gpx'
): Test {
  return rider.api.get(`/routes/${routeId}/${format}`).responseType('blob');
}

export function gpxOf(...parts: string[]): string {
  return `<?xml version="1.0"?>\n<gpx version="1.1">\n${parts.join('\n')}\n</gpx>\n`;
}

export function gpxTrack(...segments: (LatLng & { ele?: number })[][]): string {
  const markup = segments.flatMap(points => [
    '<trkseg>',
    ...points.map(
      ({ lat, lng, ele = '' }) =>
        `<trkpt lat="${lat}" lon="${lng}"><ele>${ele}</ele></trkpt>`
    ),
    '</trkseg>',
  ]);
  return `<trk><name>Café run</name>${markup.join('\n')}</trk>`;
}
