// Runs the map engine in a child process, so that a long route, a large file or
// a crash in Valhalla never touches a live ride.

import { fork } from 'node:child_process';
import path from 'node:path';
import { MINUTE_MS } from '@softpedal/shared';
import { ApiError } from '../../helpers/errors';
import type { Log } from '../../helpers/log';
import type { Answer, Input, Output, Task } from './engine/messages';
import type { StoredRegion } from './region';

const STUCK_AFTER_MS = 2 * MINUTE_MS;

export interface Engine {
  region: StoredRegion | null;
  isRunning(): boolean;
  ask<Name extends Task>(task: Name, input: Input<Name>): Promise<Output<Name>>;
  /** Ends the process once it has answered what it was asked. */
  stop(): Promise<void>;
}

export function startEngine(region: StoredRegion | null, log: Log): Engine {
  const child = fork(
    path.join(import.meta.dirname, 'engine/main.ts'),
    [JSON.stringify(region)],
    {
      cwd: import.meta.dirname,
      execArgv: ['--import', 'tsx'],
      serialization: 'advanced',
      // Valhalla prints positions to its standard output.
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    }
  );
  log.info({ enginePid: child.pid }, 'The map engine is starting');

  const waiting = new Map<number, (answer?: Answer) => void>();
  let lastId = 0;
  let isStopping = false;

  function stopIfIdle(): void {
    if (isStopping && waiting.size === 0) child.kill('SIGKILL');
  }

  const ended = new Promise<void>(resolve => {
    child.on('close', (code, signal) => {
      if (!isStopping) log.warn({ code, signal }, 'The map engine ended');
      for (const settle of waiting.values()) settle();
      resolve();
    });
  });
  child.on('error', err => log.warn({ err }, 'The map engine is unreachable'));
  child.on('message', (answer: Answer) => waiting.get(answer.id)?.(answer));

  async function ask<Name extends Task>(
    task: Name,
    input: Input<Name>
  ): Promise<Output<Name>> {
    const id = ++lastId;
    const watchdog = setTimeout(() => child.kill('SIGKILL'), STUCK_AFTER_MS);
    const answer = await new Promise<Answer | undefined>(resolve => {
      waiting.set(id, resolve);
      child.send({ id, task, input });
    });
    clearTimeout(watchdog);
    waiting.delete(id);
    stopIfIdle();

    if (!answer) {
      throw new ApiError(
        'routing_unavailable',
        'Routing is restarting. Try again.'
      );
    }
    if ('output' in answer) return answer.output as Output<Name>;
    if ('fault' in answer) throw answer.fault;
    const { code, message, details } = answer.refusal;
    throw new ApiError(code, message, details);
  }

  return {
    region,
    ask,
    isRunning: () => child.connected,
    stop() {
      isStopping = true;
      stopIfIdle();
      return ended;
    },
  };
}
