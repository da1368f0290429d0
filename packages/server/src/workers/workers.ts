// Runs heavy work in a few child processes, which riders take turns on. One
// rider never has more than one of them, and each starts at its first use.

import type { BaseContext } from '../context';
import type { Calls } from '../helpers/calls';
import type { Child } from '../helpers/childProcess';
import { ApiError } from '../helpers/errors';
import { createTurns } from '../helpers/turns';
import type { Task as MapTask } from '../services/maps/engine/messages';
import type { Maps } from '../services/maps/maps';
import type { TaskInput, TaskName, TaskOutput } from './tasks';

const WORKER_COUNT = 2;

/** `answer` takes the calls that the worker makes on the server. */
export type StartWorker = (
  context: BaseContext,
  answer: Calls['make']
) => Child;

export interface Workers {
  /**
   * Runs a task of `tasks.ts` in this rider's turn. Never call it inside a
   * transaction: the task cannot see it, and may have to wait.
   */
  run<Name extends TaskName>(
    task: Name,
    input: TaskInput<Name>,
    riderId: string
  ): Promise<TaskOutput<Name>>;
  close(): Promise<void>;
}

export function cutShort(): ApiError {
  return new ApiError('unavailable', 'The work was cut short. Try again.');
}

export function openWorkers(context: BaseContext, maps: Maps): Workers {
  const inTurn = createTurns({
    atOnce: WORKER_COUNT,
    atOncePerRider: 1,
    waitingPerRider: 32,
  });
  const busy = new Set<Child>();
  let workers: Child[] = [];
  let isClosed = false;

  function idleWorker(): Child {
    if (isClosed) throw cutShort();
    workers = workers.filter(worker => worker.isRunning());
    const idle = workers.find(worker => !busy.has(worker));
    if (idle) return idle;
    const started = context.startWorker(context, ({ task, input, riderId }) =>
      maps[task as MapTask](input as never, riderId)
    );
    workers.push(started);
    return started;
  }

  return {
    run: (task, input, riderId) =>
      inTurn(riderId, async () => {
        const worker = idleWorker();
        const now = context.clock.now().getTime();
        busy.add(worker);
        const output = await worker
          .call({ task, input, riderId, now })
          .finally(() => busy.delete(worker));
        return output as TaskOutput<typeof task>;
      }),
    async close() {
      isClosed = true;
      await Promise.all(workers.map(worker => worker.kill()));
    },
  };
}
