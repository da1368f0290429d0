// Tiny maps for tests, drawn in metres and passed through the real import.

import type { LatLng, Region } from '@softpedal/shared';
import {
  newDrawing,
  positionOf,
  type Drawing,
} from '../../sampleRegion/drawing';
import {
  importDrawnMap,
  type DrawnMap,
  type Terrain,
} from '../../sampleRegion/mapFiles';
import type { StandInServer } from '../../standInServer';

const ORIGIN = { lat: 50.5, lng: 8.5 };

/** Where a spot of a tiny map lies on the globe. */
export function at(eastM: number, northM: number): LatLng {
  return positionOf(ORIGIN, [eastM, northM]);
}

export function tinyMap(
  draw: (map: Drawing) => void,
  terrain: Terrain = () => 100
): DrawnMap {
  const drawing = newDrawing(ORIGIN);
  draw(drawing);
  return { name: 'tiny-vale', drawing, terrain };
}

export function importTinyMap(
  server: StandInServer,
  draw: (map: Drawing) => void,
  terrain?: Terrain
): Promise<Region> {
  return importDrawnMap(server.context, tinyMap(draw, terrain));
}
