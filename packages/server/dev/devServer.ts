// The server's dev entry: a database, a region and a demo club, made if missing.

import { mkdir } from 'node:fs/promises';
import { readStorageSettings } from '../src/config/settings';
import { currentRegion } from '../src/services/maps/region';
import { createDatabaseIfMissing } from './databases';
import { seedDemo } from './demo/seedDemo';
import { importSampleRegion } from './sampleRegion';
import { startStandInServer, type StandInServer } from './standInServer';
import { startDevTools, type DevTools } from './tools';
import { demoTools } from './tools/demoTools';

export async function startDevServer(
  environment: Record<string, string | undefined>
): Promise<{ server: StandInServer; tools: DevTools }> {
  const { DATABASE_URL, DATA_DIR } = readStorageSettings();
  await createDatabaseIfMissing(DATABASE_URL);
  await mkdir(DATA_DIR, { recursive: true });
  const server = await startStandInServer(environment);
  server.mail.onMail(({ to, subject }) =>
    console.log(`Mail to ${to}: ${subject}`)
  );

  let region: { name: string } | null = await currentRegion(server.context);
  if (!region) {
    console.log('Importing the invented sample region…');
    region = await importSampleRegion(server.context);
  }
  console.log(`Gathering the demo club on ${region.name}…`);
  const nextRide = await seedDemo(server);
  return {
    server,
    tools: await startDevTools(server, demoTools(server, nextRide)),
  };
}
