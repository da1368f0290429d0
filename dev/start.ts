// `npm run dev`: the server with its stand-ins and a demo club, Metro for a
// phone, and the browser preview.

import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createServer } from 'vite';
import {
  PREVIEW_PATH,
  previewConfig,
} from '../packages/mobile/dev/preview/viteConfig.mjs';
import { startDevServer } from '../packages/server/dev/devServer';
import { readEnvironment } from '../packages/server/src/config/settings';
import { OperatorError } from '../packages/server/src/helpers/errors';
import { runMain, stopOnSignal } from '../packages/server/src/helpers/process';

function startMetro(port: string): ChildProcess {
  const manifest = createRequire(import.meta.url).resolve(
    'react-native/package.json'
  );
  const cli = path.join(path.dirname(manifest), 'cli.js');
  return spawn(
    process.execPath,
    [cli, 'start', '--port', port, '--no-interactive'],
    {
      cwd: path.resolve(import.meta.dirname, '../packages/mobile'),
      // Its banner would push our addresses off the screen.
      stdio: ['ignore', 'ignore', 'inherit'],
    }
  );
}

await runMain(async () => {
  const environment = readEnvironment();
  const { PREVIEW_PORT = '5173', METRO_PORT = '8081' } = environment;
  const origin = `http://localhost:${PREVIEW_PORT}`;

  const server = await startDevServer({
    PUBLIC_URL: origin,
    ...environment,
  });
  const preview = await createServer(
    previewConfig({
      port: Number(PREVIEW_PORT),
      serverUrl: server.url,
      devToolsUrl: server.toolsUrl,
    })
  );
  await preview.listen().catch((error: Error) => {
    throw new OperatorError(`Cannot listen on PREVIEW_PORT: ${error.message}.`);
  });
  const metro = startMetro(METRO_PORT);
  process.on('exit', () => metro.kill());

  stopOnSignal(server.stop);

  console.log(`
Softpedal is running.

  Preview  ${origin}${PREVIEW_PATH}
  Server   ${server.url}
  Metro    http://localhost:${METRO_PORT}

Open the preview and sign in as Maya Reed in the panel, or in the app with any
address: its code appears in the panel and here. Ctrl-C stops everything.
`);
});
