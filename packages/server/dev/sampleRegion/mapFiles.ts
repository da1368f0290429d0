// Turns a drawn map into the files that an operator would download, and passes
// them through the real import.

import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { offsetBetween, type LatLng, type Region } from '@softpedal/shared';
import { importRegion } from '../../src/services/maps/import/importRegion';
import {
  COARSE_SIDE,
  tileNameAt,
  VOID,
} from '../../src/services/maps/import/terrain';
import type { DatabaseHolder } from '../../src/db/database';
import type { Drawing, Spot } from './drawing';
import { encodePbf } from './encodePbf';

/** The height in metres, or null for a void. */
export type Terrain = (spot: Spot) => number | null;

export interface DrawnMap {
  /** The extract's file name, without `.osm.pbf`. */
  name: string;
  drawing: Drawing;
  terrain: Terrain;
}

/** The terrain tile that holds the origin. */
export function encodeHgt(
  origin: LatLng,
  terrain: Terrain,
  side = COARSE_SIDE
): Buffer {
  const tile = Buffer.alloc(side * side * 2);
  for (let row = 0; row < side; row++) {
    const lat = Math.floor(origin.lat) + 1 - row / (side - 1);
    const middle = { lat, lng: origin.lng };
    const west = { lat, lng: Math.floor(origin.lng) };
    const { northM } = offsetBetween(origin, middle);
    const westM = offsetBetween(middle, west).eastM;
    const widthM = offsetBetween(west, { lat, lng: west.lng + 1 }).eastM;
    for (let column = 0; column < side; column++) {
      const eastM = westM + (widthM * column) / (side - 1);
      const height = Math.round(terrain([eastM, northM]) ?? VOID);
      tile.writeInt16BE(height, (row * side + column) * 2);
    }
  }
  return tile;
}

export async function writeMapFiles(
  folder: string,
  { name, drawing, terrain }: DrawnMap
): Promise<void> {
  await writeFile(path.join(folder, `${name}.osm.pbf`), encodePbf(drawing));
  await writeFile(
    path.join(folder, `${tileNameAt(drawing.origin)}.hgt`),
    encodeHgt(drawing.origin, terrain)
  );
}

export async function importDrawnMap(
  store: DatabaseHolder,
  map: DrawnMap
): Promise<Region> {
  const folder = await mkdtemp(path.join(tmpdir(), 'softpedal-map-'));
  try {
    await writeMapFiles(folder, map);
    return await importRegion(store, folder, () => undefined);
  } finally {
    await rm(folder, { recursive: true });
  }
}
