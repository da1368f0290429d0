// The server's dev entry: a database, a region and a demo club, made if missing.

import { mkdir } from 'node:fs/promises';
import { readStorageSettings } from '../src/config/settings';
import { JOBS } from '../src/jobs/schedule';
import { currentRegion } from '../src/services/maps/region';
import { createDatabaseIfMissing } from './databases';
import { seedDemo } from './demo/seedDemo';
import { importSampleRegion } from './sampleRegion';
import { startStandInServer } from './standInServer';
import { startDevTools } from './tools';
import { createDemoTools } from './tools/demoTools';

export interface DevServer {
  url: string;
  toolsUrl: string;
  stop(): Promise<void>;
}

export async function startDevServer(
  environment: Record<string, string | undefined>
): Promise<DevServer> {
  const { DATABASE_URL, DATA_DIR } = readStorageSettings();
  await createDatabaseIfMissing(DATABASE_URL);
  await mkdir(DATA_DIR, { recursive: true });
  const server = await startStandInServer(environment, {}, JOBS);
  server.mail.onMail(({ to, subject }) =>
    console.log(`Mail to ${to}: ${subject}`)
  );

  let region: { name: string } | null = await currentRegion(server.context);
  if (!region) {
    console.log('Importing the invented sample region…');
    region = await importSampleRegion(server.context);
  }
  console.log(`Gathering the demo club on ${region.name}…`);
  // Anyone can change the club through the app, and the server must still start.
  const loop = await seedDemo(server).catch(error => {
    console.warn(
      'The demo is incomplete. A new database brings it back.',
      error
    );
    return null;
  });
  const demo = createDemoTools(server, loop);
  const tools = await startDevTools(server, demo.router);

  return {
    url: server.url,
    toolsUrl: tools.url,
    async stop() {
      tools.stop();
      await demo.bringHome();
      await server.stop();
    },
  };
}
