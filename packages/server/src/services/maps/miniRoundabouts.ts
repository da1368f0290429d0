// Where a region's mini-roundabouts are. The map draws each as one point, which
// Valhalla takes for an ordinary junction, so the region keeps a list of them.

import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { LatLng } from '@softpedal/shared';
import Flatbush from 'flatbush';
import { boundsAround } from '../places/bounds';

/** Valhalla keeps fewer digits of a position than the map does. */
const SAME_POINT_M = 1;

function listIn(folder: string): string {
  return path.join(folder, 'mini-roundabouts.json');
}

export function hasMiniRoundaboutList(folder: string): boolean {
  return existsSync(listIn(folder));
}

/** The folder gets only a whole list, also when two instances write at once. */
export async function storeMiniRoundabouts(
  folder: string,
  points: LatLng[]
): Promise<void> {
  const draft = path.join(folder, randomUUID());
  await writeFile(draft, JSON.stringify(points));
  await rename(draft, listIn(folder));
}

/** Gives a test of whether a point is one of them. */
export function loadMiniRoundabouts(
  folder: string
): (point: LatLng) => boolean {
  const points: LatLng[] = JSON.parse(readFileSync(listIn(folder), 'utf8'));
  if (points.length === 0) return () => false;
  const index = new Flatbush(points.length);
  for (const { lat, lng } of points) index.add(lng, lat);
  index.finish();

  return point => {
    const { west, south, east, north } = boundsAround([point], SAME_POINT_M);
    return index.search(west, south, east, north).length > 0;
  };
}
