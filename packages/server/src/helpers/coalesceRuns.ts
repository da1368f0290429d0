// Lets many callers share one run of a piece of work.

/**
 * Runs never overlap. A call settles with the first run that begins after it,
 * which it shares with every other call made meanwhile.
 */
export function coalesceRuns(work: () => Promise<void>): () => Promise<void> {
  let previous: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | null = null;
  return () => {
    if (next) return next;
    next = previous.then(() => {
      next = null;
      return work();
    });
    previous = Promise.allSettled([next]);
    return next;
  };
}
