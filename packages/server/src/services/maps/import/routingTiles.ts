// Has Valhalla's tools turn an extract into a network for each choice of roads.

import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { ROAD_CHOICES, type RoadChoice } from '@softpedal/shared';
import { create as createTar } from 'tar';
import { OperatorError } from '../../../helpers/errors';
import { looseTilesIn, valhallaConfig, valhallaPaths } from '../valhallaConfig';
import { retagExtract } from './retagExtract';
import { ROUTING_TAGS } from './routingTags';

const run = promisify(execFile);

// The package's `valhalla` command, which is on the PATH only under npm.
const COMMAND = path.join(
  createRequire(import.meta.url).resolve('@valhallajs/valhallajs'),
  '../bin/valhalla-cli.js'
);

// The command could run the tools too, but reports a crashed one as a success.
let toolsFolder: Promise<{ stdout: string }> | undefined;

async function runTool(
  tool: string,
  extract: string,
  folder: string,
  roads: RoadChoice
): Promise<void> {
  const config = JSON.stringify(valhallaConfig(folder, roads));
  toolsFolder ??= run(process.execPath, [COMMAND, 'print_bin_path']);
  const { stdout } = await toolsFolder;
  await run(
    path.join(stdout.trim(), tool),
    ['--inline-config', config, path.resolve(extract)],
    { cwd: folder, maxBuffer: Infinity }
  ).catch(({ stderr }: { stderr: string }) => {
    const cause = stderr.trim().split('\n').at(-1) || 'it gave no reason';
    throw new OperatorError(
      `Valhalla could not build roads from the extract: ${cause}`
    );
  });
}

async function buildNetwork(
  extract: string,
  folder: string,
  roads: RoadChoice
): Promise<void> {
  const retagged = path.join(folder, `${roads}.osm.pbf`);
  await retagExtract(extract, retagged, ROUTING_TAGS[roads]);
  await runTool('valhalla_build_tiles', retagged, folder, roads);

  // An archive is mapped into memory once; loose tiles are loaded per thread.
  const tiles = looseTilesIn(folder, roads);
  const files = await readdir(tiles, { recursive: true });
  await createTar(
    { file: valhallaPaths(folder)[roads], cwd: tiles, portable: true },
    files.filter(file => file.endsWith('.gph'))
  );
}

export function hasRoutingTiles(folder: string): boolean {
  return ROAD_CHOICES.every(roads => existsSync(valhallaPaths(folder)[roads]));
}

/** The folder gets only whole archives, also when two instances build at once. */
export async function buildRoutingTiles(
  extract: string,
  folder: string
): Promise<void> {
  const workshop = await mkdtemp(path.join(folder, 'building-'));
  let builds: Promise<void>[] = [];
  try {
    await runTool('valhalla_build_admins', extract, workshop, 'direct');
    builds = ROAD_CHOICES.map(roads => buildNetwork(extract, workshop, roads));
    await Promise.all(builds);
    for (const roads of ROAD_CHOICES) {
      await rename(
        valhallaPaths(workshop)[roads],
        valhallaPaths(folder)[roads]
      );
    }
  } finally {
    await Promise.allSettled(builds);
    await rm(workshop, { recursive: true, force: true });
  }
}
