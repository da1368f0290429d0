// A worker's process. It runs one task at a time, on a database connection of
// its own, so that heavy queries never take one that an SOS needs.

import { MINUTE_MS } from '@softpedal/shared';
import { readStorageSettings } from '../config/settings';
import { connectDatabase } from '../db/connect';
import type { Calls } from '../helpers/calls';
import { serveParent } from '../helpers/childProcess';
import { createLog } from '../helpers/log';
import { runTask } from './runTask';

const settings = readStorageSettings();
const log = createLog(settings.LOG_LEVEL, process.stderr);
const { db } = connectDatabase(settings.DATABASE_URL, log, {
  connections: 1,
  queryMs: MINUTE_MS,
});

const callServer: Calls['make'] = serveParent(call =>
  runTask({ settings, log, db }, call, callServer)
);
