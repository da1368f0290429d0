// JavaScript's timers on the skipping clock. They can be held, as Android
// holds those of a hidden app.

import type { Unsubscribe } from '@softpedal/shared';
import type { Clock } from '../../src/device/clock';

const FRAME_MS = 16;

type Callback = (...args: unknown[]) => void;
type SetTimer = (run: Callback, ms?: number, ...args: unknown[]) => number;

interface Timers {
  globals: object;
  /** Runs the timers that fell due while they were held. */
  runOverdue(): void;
}

function dateOn(clock: Clock): DateConstructor {
  return new Proxy(Date, {
    construct: (RealDate, args) =>
      Reflect.construct(RealDate, args.length > 0 ? args : [clock.now()]),
    get: (RealDate, name) =>
      name === 'now' ? clock.now : Reflect.get(RealDate, name),
  });
}

export function createTimers(clock: Clock, areHeld: () => boolean): Timers {
  const running = new Map<number, Unsubscribe>();
  const overdue = new Map<number, () => void>();
  let lastId = 0;

  function runOverdue(): void {
    for (const [id, run] of overdue) {
      if (areHeld()) return;
      overdue.delete(id);
      run();
    }
  }

  function timerOn(start: Clock['after']): SetTimer {
    return (run, ms = 0, ...args) => {
      const id = ++lastId;
      const stop = start(Math.max(ms, 1), () => {
        overdue.set(id, () => run(...args));
        runOverdue();
      });
      running.set(id, stop);
      return id;
    };
  }

  function clear(id: number): void {
    running.get(id)?.();
    running.delete(id);
    overdue.delete(id);
  }

  const setTimeout = timerOn(clock.after);
  return {
    runOverdue,
    globals: {
      setTimeout,
      setInterval: timerOn(clock.every),
      requestAnimationFrame: (run: Callback) =>
        setTimeout(() => run(clock.now()), FRAME_MS),
      clearTimeout: clear,
      clearInterval: clear,
      cancelAnimationFrame: clear,
      Date: dateOn(clock),
      nativePerformanceNow: clock.now,
    },
  };
}
