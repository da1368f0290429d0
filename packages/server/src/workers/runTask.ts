// A worker's answer to one call of the server's.

import type { TaskContext } from '../context';
import type { Call, Calls } from '../helpers/calls';
import type { Output } from '../services/maps/engine/messages';
import { TASKS, type Task, type TaskName } from './tasks';

export async function runTask(
  { settings, log, db }: Pick<TaskContext, 'settings' | 'log' | 'db'>,
  call: Call,
  callServer: Calls['make']
): Promise<unknown> {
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
}
