// Brings a region that release 1.0 imported up to date, from its own extract.

import { rm } from 'node:fs/promises';
import path from 'node:path';
import type { Log } from '../../../helpers/log';
import { extractIn, type StoredRegion } from '../region';
import { buildRoutingTiles, hasRoutingTiles } from './routingTiles';

const OLD_NETWORK = 'tiles.tar';

export async function upgradeRegion(
  { name, folder }: StoredRegion,
  log: Log
): Promise<void> {
  if (hasRoutingTiles(folder)) return;
  log.info(`Building the Quiet and Direct road networks of ${name}, once`);
  await buildRoutingTiles(extractIn(folder), folder);
  await rm(path.join(folder, OLD_NETWORK), { force: true });
}
