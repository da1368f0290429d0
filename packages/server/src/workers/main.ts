// A worker's process. It runs one task at a time, on a database connection of
// its own, so that heavy queries never take one that an SOS needs.

import { MINUTE_MS } from '@softpedal/shared';
import { readStorageSettings } from '../config/settings';
import type { TaskContext } from '../context';
import { connectDatabase } from '../db/connect';
import { serveParent } from '../helpers/childProcess';
import { createLog } from '../helpers/log';
import type { Output } from '../services/maps/engine/messages';
import { TASKS, type Task, type TaskName } from './tasks';

const settings = readStorageSettings();
const log = createLog(settings.LOG_LEVEL, process.stderr);
const { db } = connectDatabase(settings.DATABASE_URL, log, {
  connections: 1,
  queryMs: MINUTE_MS,
});

const callServer = serveParent(async call => {
  const context: TaskContext = {
    settings,
    log,
    db,
    clock: { now: () => new Date(call.now) },
    askMaps: async (task, input) =>
      (await callServer({ ...call, task, input })) as Output<typeof task>,
  };
  const task: Task = await TASKS[call.task as TaskName]();
  return task(context, call.input as never);
});
