// The release entry: builds the real parts and listens.

import { logCrashes, runMain, stopOnSignal } from './helpers/process';
import { releaseParts } from './releaseParts';
import { startServer } from './startServer';

await runMain(async () => {
  const parts = releaseParts();
  logCrashes(parts.log);
  const server = await startServer(parts);
  stopOnSignal(server.stop);
  parts.log.info({ port: server.port }, 'Softpedal is listening');
});
