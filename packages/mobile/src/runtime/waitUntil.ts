// Waits for the state to meet a condition, but only so long.

import type { Core } from '../services/core';
import type { RootState } from '../store/reducer';

export function waitUntil(
  { device, store }: Core,
  longestMs: number,
  isMet: (state: RootState) => boolean
): Promise<void> {
  return new Promise(resolve => {
    const stops = [store.subscribe(check), device.clock.after(longestMs, end)];
    function end(): void {
      stops.forEach(stop => stop());
      resolve();
    }
    function check(): void {
      if (isMet(store.getState())) end();
    }
    check();
  });
}
