// A clock that can skip ahead, running each timer on the way at its own time.

import type { Clock } from '../../src/device/clock';
import { join, type World } from './world';

interface Timer {
  dueAt: number;
  intervalMs?: number;
  run(): void;
}

export interface SkippingClock extends Clock {
  skip(ms: number): Promise<void>;
  /** Runs the timers that real time has caught up with. */
  runDue(): void;
}

/** `settle` waits until the work that a timer started has had its turn. */
export function createSkippingClock(
  world: World,
  realNow: () => number,
  settle: () => Promise<void>
): SkippingClock {
  const timers = new Set<Timer>();
  const now = (): number => realNow() + world.get().skippedMs;

  function runDue(): void {
    for (const timer of [...timers]) {
      if (timer.dueAt > now() || !timers.has(timer)) continue;
      if (timer.intervalMs)
        timer.dueAt = Math.max(timer.dueAt + timer.intervalMs, now() + 1);
      else timers.delete(timer);
      timer.run();
    }
  }

  return {
    now,
    runDue,
    after: (delayMs, run) =>
      join(timers, { dueAt: now() + Math.ceil(delayMs), run }),
    every: (intervalMs, run) =>
      join(timers, { dueAt: now() + intervalMs, intervalMs, run }),
    async skip(ms) {
      const end = now() + ms;
      do {
        const next = Math.min(end, ...[...timers].map(({ dueAt }) => dueAt));
        world.set({
          skippedMs: world.get().skippedMs + Math.max(0, next - now()),
        });
        runDue();
        await settle();
      } while (now() < end);
    },
  };
}
