// How a command starts and ends.

import { OperatorError } from './errors';
import type { Log } from './log';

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
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= stop().then(() => process.exit(0));
    });
  }
}
