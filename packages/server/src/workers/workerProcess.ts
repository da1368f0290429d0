// Starts a worker as a process of its own.

import path from 'node:path';
import { startChild } from '../helpers/childProcess';
import { cutShort, type StartWorker } from './workers';

export const startWorkerProcess: StartWorker = ({ settings, log }, answer) => {
  const { DATABASE_URL, DATA_DIR, LOG_LEVEL } = settings;
  return startChild(
    {
      name: 'worker',
      entry: path.join(import.meta.dirname, 'main.ts'),
      preload: ['kysely', 'zod'],
      environment: { DATABASE_URL, DATA_DIR, LOG_LEVEL },
      whenEnded: cutShort(),
      answer,
    },
    log
  );
};
