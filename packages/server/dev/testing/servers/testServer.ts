// A server of its own for one test file, on a database made for it.

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, inject } from 'vitest';
import type { Parts } from '../../../src/context';
import { createLog } from '../../../src/helpers/log';
import { createScratchDatabase } from '../../databases';
import { startStandInServer, type StandInServer } from '../../standInServer';
import { startInProcessWorker } from './inProcessWorker';

/** Await it at the top of a test file. It cleans up after the last test. */
export async function startTestServer(
  parts: Partial<Parts> = {},
  environment: Record<string, string> = {}
): Promise<StandInServer> {
  const database = await createScratchDatabase(inject('templateDatabase'));
  const dataDir = await mkdtemp(path.join(tmpdir(), 'softpedal-'));
  const server = await startStandInServer(
    {
      DATABASE_URL: database.url,
      DATA_DIR: dataDir,
      PORT: '0',
      ...environment,
    },
    {
      // On the console, which Vitest shows with a test that fails.
      log: createLog('error', { write: line => console.error(line) }),
      startWorker: startInProcessWorker,
      ...parts,
    }
  );
  afterAll(async () => {
    await server.stop();
    await database.drop();
    await rm(dataDir, { recursive: true });
  });
  return server;
}
