// The latest failures on this phone, in one small file that the rider can send
// to Support. It holds no position, token or text of the rider's.

import { LOG_CHARACTERS, MINUTE_MS } from '@softpedal/shared';
import { isFailure, toFailure } from '../helpers/failure';
import { createSerialQueue } from '../helpers/async/serialQueue';
import type { Clock } from './clock';
import type { Files } from './files';

const LOG_FILE = 'log.txt';
const STACK_FRAMES = 6;
/** A failure that keeps repeating would push all the others out. */
const REPEAT_AFTER_MS = 10 * MINUTE_MS;

/** `task` says what was being done, in fixed words such as `prune files`. */
export interface Log {
  error(task: string, error: unknown): void;
  /** A handler for `promise.catch` that logs the error and gives null. */
  errorIn(task: string): (error: unknown) => null;
  /** Oldest first, one failure a line. */
  read(): Promise<string>;
}

/** Leaves the message out, since it can quote a link, a place or a text. */
function describe(error: unknown): string {
  if (isFailure(error)) return `${error.code} (${error.status})`;
  if (!(error instanceof Error)) return `a thrown ${typeof error}`;
  const code = 'code' in error ? ` ${error.code}` : '';
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .map(line => line.trim())
    .filter(line => line.startsWith('at '));
  return [error.name + code, ...frames.slice(0, STACK_FRAMES)].join(' ');
}

function newestLines(text: string): string {
  const excess = text.length - LOG_CHARACTERS;
  return excess > 0 ? text.slice(text.indexOf('\n', excess) + 1) : text;
}

/** `onError` gets each error whole, for a developer's console. */
export function createLog(
  files: Files,
  clock: Clock,
  onError?: Log['error']
): Log {
  const inTurn = createSerialQueue();
  const loggedAt = new Map<string, number>();
  let unwritten = '';

  async function read(): Promise<string> {
    return newestLines(((await files.read(LOG_FILE)) ?? '') + unwritten);
  }

  async function append(line: string): Promise<void> {
    unwritten = newestLines(unwritten + line);
    try {
      await files.write(LOG_FILE, await read());
      unwritten = '';
    } catch {
      // On a full disk the lines stay in memory, where `read` finds them.
    }
  }

  function error(task: string, thrown: unknown): void {
    // Having no signal is no fault.
    if (toFailure(thrown).code === 'unreachable') return;
    const entry = `${task}: ${describe(thrown)}`;
    const now = clock.now();
    if (now - (loggedAt.get(entry) ?? 0) < REPEAT_AFTER_MS) return;
    loggedAt.set(entry, now);
    onError?.(task, thrown);
    void inTurn(() => append(`${new Date(now).toISOString()} ${entry}\n`));
  }

  return {
    error,
    errorIn: task => thrown => {
      error(task, thrown);
      return null;
    },
    read: () => inTurn(read),
  };
}
