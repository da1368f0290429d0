// How a command starts and ends.

import { SECOND_MS } from '@softpedal/shared';
import pTimeout from 'p-timeout';
import { OperatorError } from './errors';
import type { Log } from './log';

/** Twice the time that open requests are given to finish. */
const STOP_WITHIN_MS = 20 * SECOND_MS;

export async function runMain(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
}

/** Node's own report would print the error's message, and the values in it. */
export function logCrashes(log: Log): void {
  process.on('uncaughtException', err => {
    log.fatal({ err }, 'The server crashed');
    process.exit(1);
  });
}

export function stopOnSignal(stop: () => Promise<void>): void {
  async function stopAndExit(): Promise<void> {
    await pTimeout(stop(), {
      milliseconds: STOP_WITHIN_MS,
      message: new OperatorError(
        'Gave up on an orderly stop. The database may be unreachable.'
      ),
    });
    process.exit(0);
  }

  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= runMain(stopAndExit);
    });
  }
}
