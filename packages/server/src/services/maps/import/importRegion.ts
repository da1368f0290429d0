// Imports a region. Its files are built in a new folder and one transaction
// then switches to it, so a failure leaves the region in use whole.

import { randomUUID } from 'node:crypto';
import { copyFile, mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Region } from '@softpedal/shared';
import { sql } from 'kysely';
import { inTransaction } from '../../../db/database';
import { OperatorError } from '../../../helpers/errors';
import { loadFeatures } from '../../places/loadFeatures';
import { extractIn, regionFolder, toRegion, type RegionStore } from '../region';
import { valhallaPaths } from '../valhallaConfig';
import { buildRoutingTiles } from './routingTiles';
import { findSources, type Sources } from './sources';
import { installTile } from './terrain';
import { tilesUnderRoads } from './tilesUnderRoads';

type LogProgress = (progress: string) => void;

async function buildFiles(
  { extract, tiles }: Sources,
  folder: string,
  logProgress: LogProgress
): Promise<void> {
  logProgress('Checking the extract');
  const needed = await tilesUnderRoads(extract);
  if (needed.length === 0) {
    throw new OperatorError(`${path.basename(extract)} holds no roads.`);
  }
  const missing = needed.filter(name => !tiles.has(name));
  if (missing.length > 0) {
    const files = missing.map(name => `${name}.hgt`).join(', ');
    throw new OperatorError(
      `Terrain is missing for some of the roads: add ${files} to the folder.`
    );
  }

  await mkdir(folder, { recursive: true });
  for (const [name, file] of tiles) {
    if (!needed.includes(name)) continue;
    logProgress(`Preparing terrain ${name}`);
    await installTile(name, file, valhallaPaths(folder).terrain);
  }
  logProgress('Building the road network');
  await buildRoutingTiles(extract, folder);
  await copyFile(extract, extractIn(folder));
}

function switchRegion(
  store: RegionStore,
  id: string,
  extract: string,
  logProgress: LogProgress
): Promise<{ region: Region; replacedId?: string }> {
  return inTransaction(store, async ({ db }) => {
    // Imports take turns, while readers carry on.
    await sql`lock table region in exclusive mode`.execute(db);
    const { name, bounds } = await loadFeatures(db, extract, logProgress);
    const replaced = await db
      .deleteFrom('region')
      .returning('id')
      .executeTakeFirst();
    await db
      .insertInto('region')
      .values({ id, name, bounds: JSON.stringify(bounds) })
      .execute();
    return { region: toRegion({ name, bounds }), replacedId: replaced?.id };
  });
}

export async function importRegion(
  store: RegionStore,
  sourceFolder: string,
  logProgress: LogProgress
): Promise<Region> {
  const sources = await findSources(sourceFolder);
  const id = randomUUID();
  let unusedId: string | undefined = id;
  try {
    await buildFiles(sources, regionFolder(store, id), logProgress);
    const switched = await switchRegion(
      store,
      id,
      sources.extract,
      logProgress
    );
    unusedId = switched.replacedId;
    return switched.region;
  } finally {
    if (unusedId) {
      await rm(regionFolder(store, unusedId), { recursive: true, force: true });
    }
  }
}
