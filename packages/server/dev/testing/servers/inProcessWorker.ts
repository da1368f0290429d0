// A worker that runs the real tasks in the test's own process. Starting one of
// its own would take longer than most files' tests.

import { deserialize, serialize } from 'node:v8';
import { runTask } from '../../../src/workers/runTask';
import type { StartWorker } from '../../../src/workers/workers';

/** As it would arrive in another process. */
function copyOf<Value>(value: Value): Value {
  return deserialize(serialize(value));
}

export const startInProcessWorker: StartWorker = (context, callServer) => {
  let latest: Promise<unknown> | undefined;

  async function stop(): Promise<void> {
    await Promise.allSettled([latest]);
  }

  return {
    call(call) {
      latest = runTask(context, copyOf(call), callServer).then(copyOf);
      return latest;
    },
    isRunning: () => true,
    stop,
    kill: stop,
  };
};
