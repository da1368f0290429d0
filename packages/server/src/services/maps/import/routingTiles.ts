// Has Valhalla's tools turn an extract into routing tiles.

import { execFile } from 'node:child_process';
import { readdir, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { create as createTar } from 'tar';
import { OperatorError } from '../../../helpers/errors';
import { valhallaConfig, valhallaPaths } from '../valhallaConfig';

const run = promisify(execFile);

// The package's `valhalla` command, which is on the PATH only under npm.
const COMMAND = path.join(
  createRequire(import.meta.url).resolve('@valhallajs/valhallajs'),
  '../bin/valhalla-cli.js'
);

export async function buildRoutingTiles(
  extract: string,
  folder: string
): Promise<void> {
  const config = JSON.stringify(valhallaConfig(folder));
  // The command could run the tools too, but reports a crashed one as a success.
  const { stdout } = await run(process.execPath, [COMMAND, 'print_bin_path']);
  for (const tool of ['valhalla_build_admins', 'valhalla_build_tiles']) {
    await run(
      path.join(stdout.trim(), tool),
      ['--inline-config', config, path.resolve(extract)],
      { cwd: folder, maxBuffer: Infinity }
    ).catch(({ stderr }: { stderr: string }) => {
      const cause = stderr.trim().split('\n').at(-1) || 'it gave no reason';
      throw new OperatorError(
        `Valhalla could not build roads from ${path.basename(extract)}: ${cause}`
      );
    });
  }

  // An archive is mapped into memory once; loose tiles are loaded per thread.
  const { tiles, archive, admins } = valhallaPaths(folder);
  const files = await readdir(tiles, { recursive: true });
  await createTar(
    { file: archive, cwd: tiles, portable: true },
    files.filter(file => file.endsWith('.gph'))
  );
  await rm(tiles, { recursive: true });
  await rm(admins, { force: true });
}
