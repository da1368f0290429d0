import { afterEach, expect, test, vi } from 'vitest';
import { stopOnSignal } from '../process';

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

test('a signal ends the process even if stopping never finishes', async () => {
  vi.useFakeTimers();
  const listen = vi.spyOn(process, 'on').mockReturnThis();
  const exit = vi.spyOn(process, 'exit').mockReturnValue();
  vi.spyOn(console, 'error').mockReturnValue();

  stopOnSignal(() => new Promise(() => undefined));
  new Map(listen.mock.calls).get('SIGTERM')();
  await vi.runAllTimersAsync();
  expect(exit).toHaveBeenCalledWith(1);
});
