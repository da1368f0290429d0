// Logs the errors that nothing caught. A release build would otherwise end on a
// thrown one with no trace, and pass over a rejected promise in silence.

import type { Log } from '../log';

interface Hermes {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
    onHandled(id: number): void;
  }): void;
}

export function logUncaughtErrors(log: Log): void {
  const { HermesInternal } = globalThis as { HermesInternal?: Hermes };
  HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, error) => log.error('uncaught rejection', error),
    onHandled: () => undefined,
  });

  const crash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    log.error('uncaught error', error);
    // A read takes its turn after the write, which the crash would cut short.
    void log.read().finally(() => crash(error, isFatal));
  });
}
