// Has Valhalla's tools turn an extract into a network for each choice of roads.

import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { ROAD_CHOICES, type RoadChoice } from '@softpedal/shared';
import { create as createTar } from 'tar';
import { lowerPriority } from '../../../helpers/childProcess';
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
  const running = run(
    path.join(stdout.trim(), tool),
    ['--inline-config', config, path.resolve(extract)],
    { cwd: folder, maxBuffer: Infinity }
  );
  lowerPriority(running.child);
  await running.catch(({ stderr }: { stderr: string }) => {
    const cause = stderr.trim().split('\n').at(-1) || 'it gave no reason';
    throw new OperatorError(
      `Valhalla could not build roads from the extract: ${cause}`
    );
  });
}

function retaggedIn(folder: string, roads: RoadChoice): string {
  return path.join(folder, `${roads}.osm.pbf`);
}

/** If one fails, the others still end before their folder is removed. */
async function sideBySide(steps: Promise<void>[]): Promise<void> {
  await Promise.allSettled(steps);
  await Promise.all(steps);
}

async function buildNetwork(folder: string, roads: RoadChoice): Promise<void> {
  await runTool(
    'valhalla_build_tiles',
    retaggedIn(folder, roads),
    folder,
    roads
  );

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

/**
 * The folder gets only whole archives, also when two instances build at once.
 * `meanwhile` runs once Valhalla has all that it needs from this process.
 */
export async function buildRoutingTiles(
  extract: string,
  folder: string,
  meanwhile: () => Promise<void> = async () => undefined
): Promise<void> {
  const workshop = await mkdtemp(path.join(folder, 'building-'));
  try {
    await sideBySide([
      runTool('valhalla_build_admins', extract, workshop, 'direct'),
      ...ROAD_CHOICES.map(roads =>
        retagExtract(extract, retaggedIn(workshop, roads), ROUTING_TAGS[roads])
      ),
    ]);
    await sideBySide([
      ...ROAD_CHOICES.map(roads => buildNetwork(workshop, roads)),
      meanwhile(),
    ]);
    for (const roads of ROAD_CHOICES) {
      await rename(
        valhallaPaths(workshop)[roads],
        valhallaPaths(folder)[roads]
      );
    }
  } finally {
    await rm(workshop, { recursive: true, force: true });
  }
}
