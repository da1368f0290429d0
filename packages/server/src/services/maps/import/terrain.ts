// Terrain tiles (.hgt): one degree square, as rows of 16-bit heights from north
// to south. Valhalla reads only the fine grid, so coarse tiles are resampled.

import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { LatLng } from '@softpedal/shared';
import { brokenFile } from './sources';

export const FINE_SIDE = 3601;
export const COARSE_SIDE = 1201;
export const VOID = -32_768;

const FINE_PER_COARSE = 3;

/** A tile is named for its south-west corner, as in N50W002. */
export function tileNameAt({ lat, lng }: LatLng): string {
  const digits = (degrees: number, width: number): string =>
    String(Math.abs(Math.floor(degrees))).padStart(width, '0');
  return `${lat < 0 ? 'S' : 'N'}${digits(lat, 2)}${lng < 0 ? 'W' : 'E'}${digits(lng, 3)}`;
}

/** Beside a void the known height stands: a void is not a depth. */
function blend(from: number, to: number, share: number): number {
  if (from === VOID) return to;
  return to === VOID ? from : from + (to - from) * share;
}

function refine(tile: Buffer): Buffer {
  const coarse = new DataView(tile.buffer, tile.byteOffset, tile.length);
  const fine = new DataView(new ArrayBuffer(FINE_SIDE ** 2 * 2));
  const alongRow = (row: number, column: number): number =>
    blend(
      coarse.getInt16((row * COARSE_SIDE + Math.floor(column)) * 2),
      coarse.getInt16((row * COARSE_SIDE + Math.ceil(column)) * 2),
      column - Math.floor(column)
    );
  for (let fineRow = 0; fineRow < FINE_SIDE; fineRow++) {
    const row = fineRow / FINE_PER_COARSE;
    const above = Math.floor(row);
    const below = Math.ceil(row);
    for (let fineColumn = 0; fineColumn < FINE_SIDE; fineColumn++) {
      const column = fineColumn / FINE_PER_COARSE;
      const height = blend(
        alongRow(above, column),
        alongRow(below, column),
        row - above
      );
      fine.setInt16((fineRow * FINE_SIDE + fineColumn) * 2, Math.round(height));
    }
  }
  return Buffer.from(fine.buffer);
}

async function readFineTile(file: string): Promise<Buffer> {
  const bytes = await readFile(file);
  const tile = /\.gz$/i.test(file) ? gunzipSync(bytes) : bytes;
  if (tile.length === FINE_SIDE ** 2 * 2) return tile;
  if (tile.length === COARSE_SIDE ** 2 * 2) return refine(tile);
  throw new Error(`it is not ${COARSE_SIDE} or ${FINE_SIDE} heights square`);
}

/** Stores a tile where, and as, Valhalla looks for it. */
export async function installTile(
  name: string,
  file: string,
  terrainFolder: string
): Promise<void> {
  const tile = await readFineTile(file).catch((error: Error) => {
    throw brokenFile(file, error.message);
  });
  const band = path.join(terrainFolder, name.slice(0, 3));
  await mkdir(band, { recursive: true });
  await writeFile(path.join(band, `${name}.hgt`), tile);
}
