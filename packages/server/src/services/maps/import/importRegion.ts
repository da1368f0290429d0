// Imports a region. Its files are built in a new folder and one transaction
// then switches to it, so a failure leaves the region in use whole.

import { randomUUID } from 'node:crypto';
import { copyFile, mkdir, rm } from 'node:fs/promises';
import type { Region } from '@softpedal/shared';
import { sql } from 'kysely';
import { inLongTransaction, type DatabaseHolder } from '../../../db/database';
import { OperatorError } from '../../../helpers/errors';
import { surveyExtract, type Survey } from '../../places/extract/survey';
import {
  dropStopsOffMap,
  loadFeatures,
  type LogProgress,
} from '../../places/loadFeatures';
import { storeMiniRoundabouts } from '../miniRoundabouts';
import { extractIn, regionFolder, toRegion } from '../region';
import { valhallaPaths } from '../valhallaConfig';
import { buildRoutingTiles } from './routingTiles';
import { findSources, type Sources } from './sources';
import { installTile, tileNameAt } from './terrain';

/** Open sea and a ferry's far end need none. */
async function installTerrain(
  { tiles }: Sources,
  { roadSquares }: Survey,
  folder: string,
  logProgress: LogProgress
): Promise<void> {
  const needed = roadSquares.map(tileNameAt).sort();
  const missing = needed.filter(name => !tiles.has(name));
  if (missing.length > 0) {
    const files = missing.map(name => `${name}.hgt`).join(', ');
    throw new OperatorError(
      `Terrain is missing for some of the roads: add ${files} to the folder.`
    );
  }
  for (const [name, file] of tiles) {
    if (!needed.includes(name)) continue;
    logProgress(`Preparing terrain ${name}`);
    await installTile(name, file, valhallaPaths(folder).terrain);
  }
}

/** Loads the rows while the roads are built. Gives the replaced region's id. */
function switchRegion(
  store: DatabaseHolder,
  id: string,
  survey: Survey,
  logProgress: LogProgress
): Promise<string | undefined> {
  return inLongTransaction(store, async ({ db }) => {
    // Imports take turns, while readers carry on.
    await sql`lock table region in exclusive mode`.execute(db);
    logProgress('Building the road network');
    await buildRoutingTiles(survey.pbfPath, regionFolder(store, id), () =>
      loadFeatures(db, survey, logProgress)
    );
    await dropStopsOffMap(db);
    const replaced = await db
      .deleteFrom('region')
      .returning('id')
      .executeTakeFirst();
    await db
      .insertInto('region')
      .values({ id, name: survey.name, bounds: JSON.stringify(survey.bounds) })
      .execute();
    return replaced?.id;
  });
}

export async function importRegion(
  store: DatabaseHolder,
  sourceFolder: string,
  logProgress: LogProgress
): Promise<Region> {
  const sources = await findSources(sourceFolder);
  logProgress('Checking the extract');
  const survey = await surveyExtract(sources.extract);
  const id = randomUUID();
  const folder = regionFolder(store, id);
  let unusedId: string | undefined = id;
  try {
    await mkdir(folder, { recursive: true });
    await installTerrain(sources, survey, folder, logProgress);
    await copyFile(sources.extract, extractIn(folder));
    await storeMiniRoundabouts(folder, survey.miniRoundabouts);
    unusedId = await switchRegion(store, id, survey, logProgress);
    return toRegion(survey);
  } finally {
    if (unusedId) {
      await rm(regionFolder(store, unusedId), { recursive: true, force: true });
    }
  }
}
