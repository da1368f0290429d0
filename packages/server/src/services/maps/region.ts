// Which region is in use. PostgreSQL names it, and DATA_DIR holds its files.

import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Bounds, LatLng, Region } from '@softpedal/shared';
import type { StorageSettings } from '../../config/settings';
import type { Database } from '../../db/database';
import { ApiError } from '../../helpers/errors';
import { boundsAround, centreOf, cornersOf } from '../places/bounds';

/** Room for a fix that falls just beside the outermost road. */
const MARGIN_M = 200;

export interface RegionStore {
  db: Database;
  settings: Pick<StorageSettings, 'DATA_DIR'>;
}

export interface StoredRegion {
  name: string;
  bounds: Bounds;
  folder: string;
}

export function regionFolder({ settings }: RegionStore, id: string): string {
  return path.join(settings.DATA_DIR, 'regions', id);
}

/** The copy of the extract that a region was built from. */
export function extractIn(folder: string): string {
  return path.join(folder, 'extract.osm.pbf');
}

/** Null until a region is imported, and also when its files are gone. */
export async function currentRegion(
  store: RegionStore
): Promise<StoredRegion | null> {
  const row = await store.db
    .selectFrom('region')
    .selectAll()
    .executeTakeFirst();
  if (!row) return null;
  const { id, name, bounds } = row;
  const folder = regionFolder(store, id);
  return existsSync(folder) ? { name, bounds, folder } : null;
}

export function toRegion({
  name,
  bounds,
}: Pick<Region, 'name' | 'bounds'>): Region {
  return { name, bounds, centre: centreOf(bounds) };
}

export function isInside({ bounds }: StoredRegion): (point: LatLng) => boolean {
  const { south, west, north, east } = boundsAround(
    cornersOf(bounds),
    MARGIN_M
  );
  return ({ lat, lng }) =>
    lat >= south && lat <= north && lng >= west && lng <= east;
}

export function refuseWithoutMap(): never {
  throw new ApiError('no_map', 'This server has no map yet.');
}
