// Runs once before the server's tests. It migrates one database, and each test
// file takes a copy.

import type { TestProject } from 'vitest/node';
import { openDatabase } from '../../../src/db/database';
import { createLog } from '../../../src/helpers/log';
import { createScratchDatabase } from '../../databases';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabase: string;
  }
}

export default async function createTemplateDatabase(
  project: TestProject
): Promise<() => Promise<void>> {
  const template = await createScratchDatabase();
  const { db } = await openDatabase(template.url, createLog('error'));
  await db.destroy();
  project.provide('templateDatabase', template.name);
  return template.drop;
}
