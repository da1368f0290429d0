// One switch that several users hold on at once, such as keeping the screen awake.

import type { Unsubscribe } from '@softpedal/shared';

/** Each call of the result adds a hold. The switch is on while any is left. */
export function countHolds(
  setSwitch: (isOn: boolean) => void
): () => Unsubscribe {
  const holds = new Set<symbol>();
  return () => {
    const hold = Symbol();
    holds.add(hold);
    if (holds.size === 1) setSwitch(true);
    return () => {
      if (holds.delete(hold) && holds.size === 0) setSwitch(false);
    };
  };
}
