// Brings a region that an earlier release imported up to date, from its extract.

import { rm } from 'node:fs/promises';
import path from 'node:path';
import type { Log } from '../../../helpers/log';
import { surveyExtract } from '../../places/extract/survey';
import {
  hasMiniRoundaboutList,
  storeMiniRoundabouts,
} from '../miniRoundabouts';
import { extractIn, type StoredRegion } from '../region';
import { buildRoutingTiles, hasRoutingTiles } from './routingTiles';

const OLD_NETWORK = 'tiles.tar';

export async function upgradeRegion(
  { name, folder }: StoredRegion,
  log: Log
): Promise<void> {
  if (!hasRoutingTiles(folder)) {
    log.info(`Building the Quiet and Direct road networks of ${name}, once`);
    await buildRoutingTiles(extractIn(folder), folder);
    await rm(path.join(folder, OLD_NETWORK), { force: true });
  }
  if (!hasMiniRoundaboutList(folder)) {
    log.info(`Listing the mini-roundabouts of ${name}, once`);
    const { miniRoundabouts } = await surveyExtract(extractIn(folder));
    await storeMiniRoundabouts(folder, miniRoundabouts);
  }
}
