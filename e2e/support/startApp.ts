// Runs once before the checks: the real server on a new database, with the
// sample region (or the one in E2E_MAP_DIR), behind a build of the preview.

import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, mergeConfig, preview } from 'vite';
import { previewConfig } from '../../packages/mobile/dev/preview/viteConfig.mts';
import { createScratchDatabase } from '../../packages/server/dev/databases';
import { importSampleRegion } from '../../packages/server/dev/sampleRegion';
import { startStandInServer } from '../../packages/server/dev/standInServer';
import { startDevTools } from '../../packages/server/dev/tools';
import { importRegion } from '../../packages/server/src/services/maps/import/importRegion';

async function freePort() {
  const probe = createServer().listen(0, 'localhost');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

export default async function startApp(project) {
  const port = await freePort();
  const url = `http://localhost:${port}`;
  const folder = await mkdtemp(path.join(tmpdir(), 'softpedal-'));
  const database = await createScratchDatabase();
  const server = await startStandInServer({
    DATABASE_URL: database.url,
    DATA_DIR: folder,
    PORT: '0',
    PUBLIC_URL: url,
  });
  const tools = await startDevTools(server);

  // Vitest's own value would have Vite build React's slow development version.
  process.env.NODE_ENV = 'production';
  const config = mergeConfig(
    previewConfig({ port, serverUrl: server.url, devToolsUrl: tools.url }),
    {
      build: { outDir: path.join(folder, 'preview') },
    }
  );
  const { E2E_MAP_DIR } = process.env;
  await Promise.all([
    build(config),
    E2E_MAP_DIR
      ? importRegion(server.context, E2E_MAP_DIR, console.log)
      : importSampleRegion(server.context),
  ]);
  const pages = await preview(config);
  project.provide('url', url);

  return async () => {
    await pages.close();
    tools.stop();
    // Stopping cuts short the work that closed pages had asked for.
    server.context.log.level = 'silent';
    await server.stop();
    await database.drop();
    await rm(folder, { recursive: true });
  };
}
