// Finds the extract and the terrain tiles in the operator's folder.

import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { OperatorError } from '../../../helpers/errors';

const EXTRACT = /^[^.].*\.pbf$/i;
const TILE = /^([NS]\d{2}[EW]\d{3})(\.\w+)?\.hgt(\.gz)?$/i;

export interface Sources {
  extract: string;
  /** Each file by its tile's name. */
  tiles: Map<string, string>;
}

export function brokenFile(file: string, cause: string): OperatorError {
  return new OperatorError(
    `Cannot read ${path.basename(file)} (${cause}). Download it again.`
  );
}

export async function findSources(folder: string): Promise<Sources> {
  const names = await readdir(folder).catch(() => {
    throw new OperatorError(`${folder} is not a folder that can be read.`);
  });
  const extracts = names.filter(name => EXTRACT.test(name));
  const [extract] = extracts;
  if (!extract || extracts.length > 1) {
    throw new OperatorError(
      `${folder} must hold one .osm.pbf file, but holds ${extracts.join(' and ') || 'none'}.`
    );
  }
  const tiles = new Map<string, string>();
  for (const name of names) {
    const tile = TILE.exec(name)?.[1];
    if (tile) tiles.set(tile.toUpperCase(), path.join(folder, name));
  }
  return { extract: path.join(folder, extract), tiles };
}
