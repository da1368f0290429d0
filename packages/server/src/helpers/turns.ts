// A queue that is fair between riders: the next turn goes to whoever has had
// the least time, however much the others have asked for.

import { ApiError } from './errors';

export interface TurnLimits {
  atOnce: number;
  atOncePerRider: number;
  /** Work beyond this is refused with a 429. */
  waitingPerRider: number;
}

export type InTurn = <Result>(
  riderId: string,
  work: () => Promise<Result>
) => Promise<Result>;

interface RiderQueue {
  waiting: (() => void)[];
  running: number;
  usedMs: number;
}

function tooMuchAtOnce(): ApiError {
  return new ApiError(
    'rate_limited',
    'Too many of your requests are waiting. Try again in 5 seconds.',
    { retryAfterSeconds: 5 }
  );
}

export function createTurns(limits: TurnLimits): InTurn {
  const queues = new Map<string, RiderQueue>();
  let running = 0;
  // A newcomer starts level with the rider served last, so nobody waits for ever.
  let newcomerMs = 0;
  let nextStart: NodeJS.Immediate | null = null;

  // One start for each round of the event loop keeps the rounds short, and an
  // SOS needs a round for each of its queries.
  function startSoon(): void {
    nextStart ??= setImmediate(startNext);
  }

  function startNext(): void {
    nextStart = null;
    if (running >= limits.atOnce) return;
    let next: RiderQueue | undefined;
    for (const queue of queues.values()) {
      const isReady =
        queue.waiting.length > 0 && queue.running < limits.atOncePerRider;
      if (isReady && queue.usedMs < (next?.usedMs ?? Infinity)) next = queue;
    }
    if (!next) return;
    running += 1;
    next.running += 1;
    newcomerMs = next.usedMs;
    next.waiting.shift()?.();
    startSoon();
  }

  return async (riderId, work) => {
    const queue = queues.get(riderId) ?? {
      waiting: [],
      running: 0,
      usedMs: newcomerMs,
    };
    const most = limits.atOncePerRider + limits.waitingPerRider;
    if (queue.running + queue.waiting.length >= most) throw tooMuchAtOnce();
    queues.set(riderId, queue);
    await new Promise<void>(start => {
      queue.waiting.push(start);
      startSoon();
    });

    const startedAt = performance.now();
    try {
      return await work();
    } finally {
      running -= 1;
      queue.running -= 1;
      queue.usedMs += performance.now() - startedAt;
      if (queue.running + queue.waiting.length === 0) queues.delete(riderId);
      startSoon();
    }
  };
}
