// Both ends of a child process that answers the server's calls. It is a process
// and not a thread because sharp and Valhalla would otherwise fill the thread
// pool that checks tokens, and a crash in them would end every live ride.

import { fork, type ChildProcess } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';
import path from 'node:path';
import { MINUTE_MS } from '@softpedal/shared';
import { openCalls, type Call, type Calls } from './calls';
import type { ApiError } from './errors';
import type { Log } from './log';

const STUCK_AFTER_MS = 2 * MINUTE_MS;
/** Without these, V8 and glibc keep hundreds of megabytes that a task has freed. */
const MALLOC_OPTIONS = { MALLOC_MMAP_THRESHOLD_: '1000000' };
const HEAP_OPTIONS = [
  '--max-old-space-size=320',
  '--max-semi-space-size=8',
  '--heap-growing-percent=50',
];

export interface ChildOptions {
  /** What the log calls it. */
  name: string;
  /** A module that calls `serveParent`. */
  entry: string;
  /** Libraries of many files, which load three times as fast before tsx as through it. */
  preload?: string[];
  environment: Record<string, string>;
  /** What its callers are told if it ends before it has answered them. */
  whenEnded: ApiError;
  /** Answers the calls that the child makes in turn. */
  answer?(call: Call): Promise<unknown>;
}

export interface Child {
  call: Calls['make'];
  isRunning(): boolean;
  /** Ends the process once it has answered what it was asked. */
  stop(): Promise<void>;
  /** Ends it at once. */
  kill(): Promise<void>;
}

/** When cores are short, this process goes ahead of the child. */
export function lowerPriority({ pid }: ChildProcess): void {
  // Only root may raise a priority, and ours may be low already.
  const { PRIORITY_BELOW_NORMAL } = constants.priority;
  if (pid) setPriority(pid, Math.max(getPriority(), PRIORITY_BELOW_NORMAL));
}

export function startChild(options: ChildOptions, log: Log): Child {
  const { name, entry, preload = [], environment, whenEnded, answer } = options;
  const imports = [...preload, 'tsx'].map(library => `--import=${library}`);
  const child = fork(entry, {
    cwd: path.dirname(entry),
    env: { ...process.env, ...MALLOC_OPTIONS, ...environment },
    execArgv: [...imports, ...HEAP_OPTIONS],
    serialization: 'advanced',
    // Valhalla prints positions to its standard output.
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  lowerPriority(child);
  log.info({ childPid: child.pid }, `The ${name} is starting`);

  const calls = openCalls(
    message => child.send(message),
    async call => answer?.(call)
  );
  let unanswered = 0;
  let isStopping = false;

  function stopIfIdle(): void {
    if (isStopping && unanswered === 0) child.kill('SIGKILL');
  }

  const ended = new Promise<void>(resolve => {
    child.on('close', (code, signal) => {
      if (!isStopping) log.warn({ code, signal }, `The ${name} ended`);
      calls.failAll(whenEnded);
      resolve();
    });
  });
  child.on('error', err => log.warn({ err }, `The ${name} is unreachable`));
  child.on('message', calls.receive);

  return {
    async call(call) {
      const watchdog = setTimeout(() => child.kill('SIGKILL'), STUCK_AFTER_MS);
      unanswered += 1;
      try {
        return await calls.make(call);
      } finally {
        clearTimeout(watchdog);
        unanswered -= 1;
        stopIfIdle();
      }
    },
    isRunning: () => child.connected && !isStopping,
    stop() {
      isStopping = true;
      stopIfIdle();
      return ended;
    },
    kill() {
      isStopping = true;
      child.kill('SIGKILL');
      return ended;
    },
  };
}

/** For the child's entry. Gives the function with which it calls the server. */
export function serveParent(
  answer: (call: Call) => Promise<unknown>
): Calls['make'] {
  const calls = openCalls(message => process.send?.(message), answer);
  process.on('message', calls.receive);
  // Ctrl-C and supervisors signal children too, while the server still needs them.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => null);
  // The channel closes however the server ends, also when it is killed.
  for (const event of ['disconnect', 'error'])
    process.on(event, () => process.exit());
  return calls.make;
}
